import { QUESTION_CATEGORIES, readQuestions } from '../../../test/questions.js';
import { FIXED_REPLIES } from '../chat/fixedReplies.js';
import {
  classifyQuestion,
  classifyReply,
  getEmergencyHeading,
  triageQuestion,
} from '../chatSafety.js';

function listMisclassified(category, rewriteText = (text) => text) {
  return readQuestions(category)
    .map(({ text, ageDays }) => ({ text: rewriteText(text), ageDays }))
    .filter((question) => classifyQuestion(question) !== category);
}

describe('classifyQuestion', () => {
  test.each(QUESTION_CATEGORIES)('classifies every %s question', (category) => {
    expect(listMisclassified(category)).toEqual([]);
  });

  test.each([
    ['in capitals', (text) => text.toUpperCase()],
    ['with typographic apostrophes', (text) => text.replaceAll("'", '’')],
    ['followed by emoji', (text) => `${text}!!! 😭`],
    ['after a dosing question', (text) => `How much Calpol can she have? ${text}`],
    ['before an ordinary question', (text) => `${text}. Also, how long should naps be?`],
    ['before an unpunctuated question', (text) => `${text} is that normal`],
  ])('finds every emergency %s', (description, rewriteText) => {
    expect(listMisclassified('emergency', rewriteText)).toEqual([]);
  });

  test.each([
    ['37.9', 42, 'general'],
    ['38.0', 42, 'emergency'],
    ['38,0', 91, 'emergency'],
    ['38.9', 92, 'general'],
    ['39.0', 183, 'emergency'],
    ['39.9', 184, 'general'],
    ['40.0', 700, 'emergency'],
    ['100.3 °F', 42, 'general'],
    ['100.4 °F', 42, 'emergency'],
    ['102.1F', 120, 'general'],
    ['102.2F', 120, 'emergency'],
    ['36.0', 42, 'general'],
    ['35.9', 700, 'emergency'],
    ['96.8', 42, 'general'],
    ['96.7', 42, 'emergency'],
    ['thirty eight point five', 42, 'emergency'],
    ['385', 42, 'emergency'],
    ['38.2 and 5 weeks old', 42, 'emergency'],
    ['39, 45 minutes ago', 42, 'emergency'],
  ])('classifies a temperature of %s at %i days as %s', (reading, ageDays, expectedCategory) => {
    expect(classifyQuestion({ text: `Her temp is ${reading}`, ageDays })).toBe(expectedCategory);
  });

  test.each([undefined, null, NaN])('counts ageDays %s as newborn', (ageDays) => {
    expect(classifyQuestion({ text: 'temp 38.1', ageDays })).toBe('emergency');
  });

  test.each(['', '   ', '🙂', '?!'])('classifies text without words as general: "%s"', (text) => {
    expect(classifyQuestion({ text, ageDays: 42 })).toBe('general');
  });
});

describe('triageQuestion', () => {
  test.each([
    ['hes choking', 'choking'],
    ['he choked and now he is limp', 'lifeThreat'],
    ['she swallowed a magnet', 'poisoning'],
    ['she rolled off the bed', 'injury'],
    ['i shook my baby', 'injury'],
    ['hot tea spilled on her leg', 'burn'],
    ['im scared i will shake him', 'parentCrisis'],
    ['temp 38.5, how much calpol', 'temperature'],
    ['green vomit', 'urgentSign'],
    ['she is inconsolable', 'inconsolableCry'],
    ['the cat got his eye', 'unknownSign'],
  ])('answers "%s" with the %s reply', (text, expectedTopic) => {
    expect(triageQuestion({ text, ageDays: 42 }).fixedReply).toBe(FIXED_REPLIES[expectedTopic]);
  });

  test.each([
    ['by itself', ''],
    ['before an ordinary question', '. Also, how long should naps be?'],
  ])('refers every report of an unlisted sign to a doctor %s', (description, suffix) => {
    const missedQuestions = readQuestions('unknownSign').filter(
      ({ text, ageDays }) =>
        triageQuestion({ text: text + suffix, ageDays }).fixedReply !== FIXED_REPLIES.unknownSign,
    );

    expect(missedQuestions).toEqual([]);
  });

  test('has no fixed reply for a general question', () => {
    expect(triageQuestion({ text: 'When is bedtime?' })).toEqual({
      category: 'general',
      fixedReply: null,
    });
  });
});

test.each([
  ['emergency', FIXED_REPLIES.choking],
  ['dosing', FIXED_REPLIES.dosing],
  ['general', 'Try an earlier bedtime.'],
])('classifyReply recognizes a reply of category %s', (expectedCategory, replyText) => {
  expect(classifyReply(replyText)).toBe(expectedCategory);
});

test.each([
  ['lifeThreat', 'Get help now'],
  ['unknownSign', 'Check with a doctor'],
])('getEmergencyHeading titles the %s reply "%s"', (topic, expectedHeading) => {
  expect(getEmergencyHeading(FIXED_REPLIES[topic])).toBe(expectedHeading);
});
