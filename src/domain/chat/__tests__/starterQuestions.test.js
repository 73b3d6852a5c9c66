import { findPassages } from '../../../../server/chat/knowledge/passages.js';
import { buildChild } from '../../../../test/records.js';
import { classifyQuestion } from '../../chatSafety.js';
import { listStarterQuestions } from '../starterQuestions.js';

const NOW = new Date('2026-01-10T12:00Z');

describe.each(['2026-01-01', '2025-05-01'])('for a child born on %s', (birthDate) => {
  const questions = listStarterQuestions(buildChild({ birthDate, sex: 'unspecified' }), NOW);

  test('no starter question gets a fixed reply', () => {
    expect(questions.filter((text) => classifyQuestion({ text }) !== 'general')).toEqual([]);
  });

  test('every starter question has a passage', () => {
    expect(questions.filter((text) => findPassages({ text }).length === 0)).toEqual([]);
  });
});
