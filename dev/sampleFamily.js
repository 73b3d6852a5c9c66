import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { v4 as createUuid } from 'uuid';
import { toCalendarDate } from '../src/domain/time.js';

// Invented data for the preview, the screenshots and the benchmarks.

const SAMPLE_CHILDREN = [
  { name: 'Mia', sex: 'female', ageDays: 63 },
  { name: 'Leo', sex: 'male', ageDays: 790 },
];
const SAMPLE_CHILD_IDS = [
  '11111111-1111-4111-8111-111111111111',
  '22222222-2222-4222-8222-222222222222',
];
const MINUTES_AWAKE_NOW = 38;

// Hermes has no crypto.getRandomValues, which uuid uses by default.
const createId = () =>
  createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });

/** Returns an irregular but repeatable whole number from 0 to `maxValue`. */
const getVariation = (cycleIndex, maxValue) =>
  Math.round(Math.abs(Math.sin(cycleIndex * 12.9898 + maxValue)) * maxValue);

function createEntry(childId, { startAt, endAt, ...fields }) {
  const createdAt = startAt.toISOString();
  const times = {
    startAt: createdAt,
    endAt: endAt?.toISOString(),
    createdAt,
    updatedAt: createdAt,
  };
  return { id: createId(), childId, ...times, ...fields };
}

function createFeed(cycleIndex, startAt) {
  if (cycleIndex % 3 === 1) {
    return { type: 'bottle', startAt, milkKind: 'breastmilk', amountMl: cycleIndex % 2 ? 120 : 90 };
  }
  const endAt = subMinutes(startAt, -10 - getVariation(cycleIndex, 8));
  return { type: 'breast', startAt, endAt, side: cycleIndex % 3 ? 'right' : 'left' };
}

/** Returns `dayCount` days of feed, sleep and diaper cycles that end shortly before `now`. */
export function createSampleEntries({ childId, now, dayCount }) {
  const entries = [];
  let wokeAt = subMinutes(now, MINUTES_AWAKE_NOW);

  for (let cycleIndex = 0; wokeAt > subDays(now, dayCount); cycleIndex++) {
    const isNight = wokeAt.getHours() < 8 || wokeAt.getHours() >= 23;
    const sleptAt = subMinutes(wokeAt, (isNight ? 170 : 65) + getVariation(cycleIndex, 40));
    const fedAt = subMinutes(sleptAt, (isNight ? 22 : 62) + getVariation(cycleIndex, 18));
    entries.push(
      {
        type: 'diaper',
        startAt: subMinutes(wokeAt, -3),
        diaperKind: cycleIndex % 4 === 2 ? 'dirty' : 'wet',
      },
      { type: 'sleep', startAt: sleptAt, endAt: wokeAt },
      createFeed(cycleIndex, fedAt),
    );
    wokeAt = subMinutes(fedAt, 12);
  }
  return entries.reverse().map((fields) => createEntry(childId, fields));
}

/** Returns a seed with two children. The first, 9 weeks old, has a log and milestones. */
export function createSampleFamily(now, { dayCount = 21, childIds = SAMPLE_CHILD_IDS } = {}) {
  const getDate = (daysAgo) => toCalendarDate(subDays(now, daysAgo));
  const children = SAMPLE_CHILDREN.map(({ ageDays, ...fields }, index) => ({
    id: childIds[index],
    ...fields,
    birthDate: getDate(ageDays),
    archived: false,
    createdAt: now.toISOString(),
  }));
  const childId = children[0].id;
  const milestones = [
    {
      kind: 'custom',
      title: 'First walk outside',
      date: getDate(51),
      note: 'Slept through the whole park.',
    },
    {
      kind: 'firstSmile',
      title: 'First smile',
      date: getDate(19),
      note: 'Right after her bath, at Grandpa.',
    },
  ].map((fields) => ({ id: createId(), childId, isBirth: false, ...fields }));

  return { children, milestones, entries: createSampleEntries({ childId, now, dayCount }) };
}
