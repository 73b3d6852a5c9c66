import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { CHILD_ID, buildEntry } from './records.js';

/** Builds an entry from `[type, startMinute, endMinute]`, each counted from `origin`. */
const buildTimedEntry = (origin, [type, startMinute, endMinute]) =>
  buildEntry({
    type,
    startAt: addMinutes(origin, startMinute),
    endAt: endMinute === undefined ? undefined : addMinutes(origin, endMinute),
  });

export const buildEntries = (origin, steps) => steps.map((step) => buildTimedEntry(origin, step));

const THREE_HOUR_CYCLE = [
  ['bottle', 5],
  ['diaper', 30],
  ['sleep', 75, 180],
];

/** Repeats `steps` every `cycleMinutes` for `dayCount` days. The last cycle ends at `endAt`. */
export function buildRoutine({
  endAt,
  dayCount = 14,
  steps = THREE_HOUR_CYCLE,
  cycleMinutes = 180,
}) {
  const cycleCount = Math.round((dayCount * 24 * 60) / cycleMinutes);
  return Array.from({ length: cycleCount }, (_, index) =>
    buildEntries(addMinutes(endAt, (index - cycleCount) * cycleMinutes), steps),
  ).flat();
}

export const buildRead = ({ at = '2026-01-01T00:00:00.000Z', ...fields } = {}) => ({
  id: randomUUID(),
  childId: CHILD_ID,
  at: new Date(at).toISOString(),
  durationSec: 6,
  scores: { hungry: 0.54, tired: 0.16, discomfort: 0.14, comfort: 0.11, unsure: 0.05 },
  topLabel: 'hungry',
  reason: 'Hunger is a common reason at this age.',
  tips: ['Offer a feed', 'Look for hunger cues'],
  feedback: 'none',
  contextSnapshot: {},
  updatedAt: new Date(at).toISOString(),
  ...fields,
});

/** The analysis of a clear cry whose sound favors no need. */
export const NEUTRAL_ANALYSIS = {
  isCry: true,
  durationSec: 6,
  needLikelihoods: { hungry: 1, tired: 1, discomfort: 1, comfort: 1 },
  unsureScore: 0.05,
};
