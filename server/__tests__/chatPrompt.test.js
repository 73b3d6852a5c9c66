import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_QUESTION_LENGTH, MAX_SUMMARY_LENGTH } from '../../src/domain/chat/limits.js';
import { containsMedicineDose } from '../../src/domain/chat/medicineDose.js';
import { findPassages, PASSAGES } from '../chat/knowledge/passages.js';
import { buildPrompt, getPromptLength, MAX_PROMPT_LENGTH } from '../chat/prompt.js';

describe('findPassages', () => {
  for (const [text, expectedTitle, ageDays = 42] of [
    ['Is this much sleep normal?', 'Sleep in the first months'],
    ['Is this much sleep normal?', 'Sleep from 4 months', 200],
    ['Is she feeding enough?', 'Getting enough milk'],
    ['Why the evening fuss?', 'Why babies cry'],
    ['Enough wet diapers?', 'Wet diapers'],
    ['how much formula should he drink', 'How much formula'],
    ['can she sleep on her side', 'A safe place to sleep'],
    ['is cosleeping ok', 'Sharing a bed'],
    ['he wakes every hour at night', 'Waking at night'],
    ['she possets a lot', 'Spitting up and burping'],
    ['hasnt pooed for 3 days', 'Poop'],
    ['what helps nappy rash', 'Changing and diaper rash'],
    ['when do we start solids', 'Starting solids'],
  ]) {
    test(`ranks "${expectedTitle}" first for "${text}"`, () => {
      assert.equal(findPassages({ text, ageDays })[0].title, expectedTitle);
    });
  }

  test('returns no passage for an unrelated question', () => {
    assert.deepEqual(findPassages({ text: 'Who won the match?' }), []);
  });
});

test('no passage triggers the dose filter when a model quotes it', () => {
  assert.deepEqual(
    PASSAGES.filter(({ text }) => containsMedicineDose(text)),
    [],
  );
});

test('every passage cites a page', () => {
  assert.deepEqual(
    PASSAGES.filter(({ source }) => !URL.canParse(source?.url)),
    [],
  );
});

describe('buildPrompt', () => {
  test('takes the passages of a follow-up from the previous question', () => {
    const turns = [{ question: 'When do we start solids?', reply: 'At 6 months.' }];

    const { messages } = buildPrompt({ text: 'And after that?', summary: '', turns });

    assert.match(messages[0].content, /Starting solids \(World Health Organization\)/);
  });

  test('drops the oldest turn first', () => {
    const turns = ['First', 'Second', 'Third'].map((question) => ({
      question,
      reply: 'z'.repeat(3000),
    }));

    const { messages } = buildPrompt({ text: 'Fourth', summary: '', turns });

    assert.equal(messages[1].content, 'Second');
  });

  test('stays within MAX_PROMPT_LENGTH for the largest request', () => {
    const { messages } = buildPrompt({
      text: 'reflux colic formula '.padEnd(MAX_QUESTION_LENGTH, 'z'),
      summary: 'z'.repeat(MAX_SUMMARY_LENGTH),
      turns: [{ question: 'Naps?', reply: 'z'.repeat(3000) }],
    });

    assert.ok(getPromptLength(messages) <= MAX_PROMPT_LENGTH);
  });
});
