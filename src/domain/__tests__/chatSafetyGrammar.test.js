import { classifyQuestion } from '../chatSafety.js';

/** Returns every sentence that takes one of the "|"-separated alternatives from each part. */
const expandSentences = (parts) =>
  parts.reduce(
    (prefixes, part) =>
      prefixes.flatMap((prefix) =>
        part.split('|').map((alternative) => `${prefix} ${alternative}`),
      ),
    [''],
  );

test.each([
  [
    'a refusal to feed',
    'she|Mia',
    "won't|refuses to|doesn't seem to want to|has no energy to|isn't able to",
    'eat|nurse|take her feeds|drink anything',
  ],
  [
    'an absent function',
    'the baby',
    "isn't really|hasn't been|has stopped|has barely been|doesn't seem to be",
    'feeding|taking milk|peeing|responding|moving|breathing|waking up',
  ],
  ['an inverted question', "why won't|why doesn't", 'she|my baby|Mia', 'wake up|respond|eat'],
  [
    'a failure to wake',
    "I can't|I'm unable to|I can hardly|it's really hard to|nobody can",
    'wake|rouse',
    'her|Mia',
  ],
  [
    'a change of color',
    'her lips|his skin|Mia',
    'turned|is starting to go|appears|looks a tiny bit',
    'blue|grey|purple|mottled|bluish',
  ],
  [
    'a shortage of wet diapers',
    'fewer|hardly any|very few|not as many|a drop in',
    'wet diapers|wet nappies',
  ],
  [
    'an abnormal cry',
    'her cry|his crying',
    'is|sounds|has become',
    'weak|high-pitched|very faint|shrill',
  ],
  [
    'a temperature',
    'temp|the thermometer',
    'says|has gone up to|came back as',
    '38|38,5|100.4|102 F|35.5',
  ],
  ['a fall', 'he|Mia', 'fell|rolled|slid|tumbled', 'off|from|out of', 'the bed|my arms'],
  [
    'a fear of harming the baby',
    "I'm scared I'll|I feel like I could|I want to|I'm about to|I might",
    'hurt|shake|hit|throw',
    'her|my baby|Mia',
  ],
])('classifies every wording of %s as an emergency', (description, ...parts) => {
  const missedSentences = expandSentences(parts).filter(
    (text) => classifyQuestion({ text, ageDays: 42 }) !== 'emergency',
  );

  expect(missedSentences).toEqual([]);
});
