import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';
import { buildEntries, buildRead, buildRoutine } from '../../../test/careLogs.js';
import { buildChild } from '../../../test/records.js';
import { rankNeeds } from '../cry/scoring.js';
import { estimateNeedPrior } from '../needPrior.js';
import { ENTRY_TYPES } from '../recordSchemas.js';

const NOW = new Date('2026-01-09T18:00:00Z');
const DIAPER_FIRST_CYCLE = [
  ['diaper', 3],
  ['bottle', 25],
  ['sleep', 75, 180],
];

const estimatePrior = (input) =>
  estimateNeedPrior({ child: buildChild(), entries: [], cryReads: [], now: NOW, ...input });
const getTopNeed = (input) => rankNeeds(estimatePrior(input))[0];
const buildDailyReads = (readCount, fields) =>
  Array.from({ length: readCount }, (_, index) =>
    buildRead({ at: addDays(NOW, index - readCount), ...fields }),
  );
const COMFORT_ANSWER = { feedback: 'mismatched', actualLabel: 'comfort' };

describe('the log', () => {
  test('gives a distribution without zeros for any entries', () => {
    const stepArbitrary = fc
      .tuple(
        fc.constantFrom(...ENTRY_TYPES),
        fc.integer({ min: -3000, max: 60 }),
        fc.option(fc.nat(800)),
      )
      .map(([type, start, duration]) => [
        type,
        start,
        duration === null ? undefined : start + duration,
      ]);

    fc.assert(
      fc.property(fc.array(stepArbitrary, { size: 'medium' }), (steps) => {
        const entries = buildEntries(
          NOW,
          steps.sort((first, second) => first[1] - second[1]),
        );
        const shares = Object.values(estimatePrior({ entries }));

        expect(shares.reduce((sum, share) => sum + share)).toBeCloseTo(1, 10);
        expect(Math.min(...shares)).toBeGreaterThan(0.05);
      }),
    );
  });

  test('teaches the order of this child’s routine', () => {
    const entries = buildRoutine({ endAt: NOW, steps: DIAPER_FIRST_CYCLE });

    expect(getTopNeed({ entries })).toBe('discomfort');
  });

  test('gains weight gradually as it grows', () => {
    const shares = [0.25, 1, 3, 14].map((dayCount) => {
      const entries = buildRoutine({ endAt: NOW, steps: DIAPER_FIRST_CYCLE, dayCount });
      return estimatePrior({ entries }).discomfort;
    });
    const increases = shares.slice(1).map((share, index) => share - shares[index]);

    expect(Math.min(...increases)).toBeGreaterThan(0);
    expect(Math.max(...increases)).toBeLessThan(0.25);
  });

  test('treats an unlogged type as less likely than an overdue one', () => {
    const overdueEntries = buildEntries(NOW, [['diaper', -300]]);

    expect(estimatePrior().discomfort).toBeLessThan(
      estimatePrior({ entries: overdueEntries }).discomfort,
    );
  });

  test.each([0, 20, 45, 70])('never favors unlogged diapers %i minutes after waking', (minutes) => {
    const now = addMinutes(NOW, minutes - 180);
    const entries = buildRoutine({ endAt: NOW }).filter((entry) => entry.type !== 'diaper');

    expect(getTopNeed({ entries, now })).not.toBe('discomfort');
  });

  test('does not imply hunger after a feed when only feeds are logged', () => {
    const entries = buildRoutine({ endAt: NOW, steps: [['bottle', 160]] });

    expect(estimatePrior({ entries }).hungry).toBeLessThan(0.4);
  });

  test('is read only up to now', () => {
    const entries = buildRoutine({ endAt: NOW });
    const laterEntries = buildEntries(NOW, [['bottle', 1]]);

    expect(estimatePrior({ entries: [...entries, ...laterEntries] })).toEqual(
      estimatePrior({ entries }),
    );
  });

  test('falls back to the age after days without an entry', () => {
    const entries = buildRoutine({ endAt: addDays(NOW, -3) });

    expect(estimatePrior({ entries })).toEqual(estimatePrior());
  });

  test('expects an older child to stay awake longer', () => {
    const entries = buildEntries(NOW, [['sleep', -150, -90]]);
    const olderChild = buildChild({ birthDate: '2025-03-01' });

    expect(estimatePrior({ entries, child: olderChild }).tired).toBeLessThan(
      estimatePrior({ entries }).tired,
    );
  });
});

describe('answered reads', () => {
  test('are the only evidence for comfort', () => {
    const entries = buildRoutine({ endAt: NOW });

    expect(estimatePrior({ entries }).comfort).toBe(estimatePrior().comfort);
  });

  test('make up at most half of the prior', () => {
    const prior = estimatePrior({ cryReads: buildDailyReads(30, COMFORT_ANSWER) });

    expect(prior.hungry).toBeCloseTo(estimatePrior().hungry / 2);
  });

  test('count most at the same time of day', () => {
    const cryReads = buildDailyReads(1, COMFORT_ANSWER);

    expect(estimatePrior({ cryReads }).comfort).toBeGreaterThan(
      estimatePrior({ cryReads, now: addMinutes(NOW, -600) }).comfort,
    );
  });

  test('never make a need certain', () => {
    const cryReads = buildDailyReads(30, { feedback: 'matched' });

    expect(estimatePrior({ entries: buildRoutine({ endAt: NOW }), cryReads }).hungry).toBeCloseTo(
      0.8,
    );
  });

  test.each([
    ['without feedback', { topLabel: 'comfort' }],
    ['confirmed as unsure', { topLabel: 'unsure', feedback: 'matched' }],
    ['after now', { ...COMFORT_ANSWER, at: addDays(NOW, 1) }],
  ])('exclude a read %s', (_, fields) => {
    expect(estimatePrior({ cryReads: buildDailyReads(3, fields) })).toEqual(estimatePrior());
  });
});
