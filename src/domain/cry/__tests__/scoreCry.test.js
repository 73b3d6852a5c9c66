import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import {
  NEUTRAL_ANALYSIS,
  buildEntries,
  buildRead,
  buildRoutine,
} from '../../../../test/careLogs.js';
import { buildChild } from '../../../../test/records.js';
import { scoreCry } from '../scoreCry.js';

const NOW = new Date('2026-01-09T19:00:00Z');

const EVENING_COMFORT_READS = [-3, -2, -1].map((dayOffset) =>
  buildRead({
    at: addMinutes(addDays(NOW, dayOffset), 20 * dayOffset + 30),
    feedback: 'mismatched',
    actualLabel: 'comfort',
    contextSnapshot: { minsSinceFeed: 45, minsAwake: 50, minsSinceDiaper: 20 },
  }),
);

const scoreNeutralCry = (input) =>
  scoreCry({
    analysis: NEUTRAL_ANALYSIS,
    child: buildChild(),
    entries: [],
    cryReads: [],
    now: NOW,
    ...input,
  });

/** Returns `dayCount` days of routine, followed by `steps` in minutes from NOW. */
const buildLog = (dayCount, steps) => [
  ...buildRoutine({ endAt: addMinutes(NOW, steps[0][1] - 5), dayCount }),
  ...buildEntries(NOW, steps),
];

const AWAKE_PAST_WINDOW = [
  ['bottle', -280],
  ['sleep', -210, -105],
  ['diaper', -75],
  ['bottle', -20],
];
const JUST_WOKE = [
  ['bottle', -210],
  ['diaper', -185],
  ['sleep', -140, -3],
];
const ALL_NEEDS_MET = [
  ['bottle', -215],
  ['sleep', -145, -40],
  ['bottle', -35],
  ['diaper', -10],
];

describe.each([0, 2, 35])('with %i days of routine', (dayCount) => {
  test('a child fed 20 minutes ago, awake past the window, is tired', () => {
    expect(scoreNeutralCry({ entries: buildLog(dayCount, AWAKE_PAST_WINDOW) }).topLabel).toBe(
      'tired',
    );
  });

  test('a child who just woke, last fed 3.5 hours ago, is hungry', () => {
    expect(scoreNeutralCry({ entries: buildLog(dayCount, JUST_WOKE) }).topLabel).toBe('hungry');
  });

  test('a child with all needs met wants comfort after three such evenings', () => {
    const entries = buildLog(dayCount, ALL_NEEDS_MET);

    expect(scoreNeutralCry({ entries, cryReads: EVENING_COMFORT_READS }).topLabel).toBe('comfort');
  });

  test('evenings of comfort do not hide an overdue feed', () => {
    const entries = buildLog(dayCount, JUST_WOKE);

    const { scores } = scoreNeutralCry({ entries, cryReads: EVENING_COMFORT_READS });

    expect(scores.hungry).toBeGreaterThan(2 * scores.comfort);
  });
});

test('a habit of changing the diaper first does not hide an overdue feed', () => {
  const steps = [
    ['diaper', 3],
    ['bottle', 10],
    ['sleep', 75, 220],
  ];
  const entries = buildRoutine({ endAt: NOW, steps, cycleMinutes: 220 });
  const needLikelihoods = { ...NEUTRAL_ANALYSIS.needLikelihoods, discomfort: 1.1 };
  const analysis = { ...NEUTRAL_ANALYSIS, needLikelihoods };

  expect(scoreNeutralCry({ entries, analysis }).topLabel).toBe('hungry');
});

describe('contextSnapshot', () => {
  test('holds the minutes since each kind of care', () => {
    expect(scoreNeutralCry({ entries: buildLog(0, JUST_WOKE) }).contextSnapshot).toEqual({
      minsSinceFeed: 210,
      minsAwake: 3,
      minsSinceDiaper: 185,
    });
  });

  test('counts a cry during a sleep timer as a waking', () => {
    const entries = buildEntries(NOW, [['sleep', -90]]);

    expect(scoreNeutralCry({ entries }).contextSnapshot.minsAwake).toBe(0);
  });

  test('takes no time awake from an expired sleep timer', () => {
    const entries = buildEntries(NOW, [['sleep', -15 * 60]]);

    expect(scoreNeutralCry({ entries }).contextSnapshot.minsAwake).toBeNull();
  });
});

describe('reason', () => {
  test.each([
    [
      'the child’s own gap',
      { entries: buildLog(14, JUST_WOKE) },
      'Her last feed was 3 h 30 min ago, a little longer than her usual gap.',
    ],
    [
      'the age when history is short',
      { entries: buildLog(0, AWAKE_PAST_WINDOW), child: buildChild({ sex: 'unspecified' }) },
      'Their last sleep ended 1 h 45 min ago, longer than the usual gap at this age.',
    ],
    [
      'the routine when nothing is due',
      { entries: buildLog(14, ALL_NEEDS_MET), now: addMinutes(NOW, 10) },
      'At this point in her routine, sleep usually comes next.',
    ],
    [
      'earlier answers',
      { entries: buildLog(14, ALL_NEEDS_MET), cryReads: EVENING_COMFORT_READS },
      'At moments like this one, you told Fen that Mia wanted comfort.',
    ],
    [
      'an answered question as an estimate',
      { contextAnswers: { minsSinceFeed: 180 } },
      'Her last feed was about 3 h ago, a little longer than the usual gap at this age.',
    ],
    [
      'a need that was just met',
      { entries: buildEntries(NOW, [['bottle', -20]]) },
      'Her last feed was 20 min ago, which makes hunger less likely.',
    ],
    [
      'the closest needs when the log is empty',
      {},
      'Hunger and tiredness are the closest. The log has nothing recent to tell them apart.',
    ],
  ])('names %s', (_, input, expectedReason) => {
    expect(scoreNeutralCry(input).reason).toBe(expectedReason);
  });
});
