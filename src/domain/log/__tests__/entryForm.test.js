import { METRIC_PREFERENCES } from '../../../../test/preferences.js';
import { buildEntry, CHILD_ID } from '../../../../test/records.js';
import {
  createFormValues,
  getDurationChanges,
  getEntryToOpen,
  getTimeChanges,
  listRecentFoods,
} from '../entryForm.js';

const now = new Date('2026-01-10T14:00Z');
const sleepDraft = getEntryToOpen({ childId: CHILD_ID, type: 'sleep', entries: [] });

const getValues = (entry, entries = []) =>
  createFormValues({ entry, entries, preferences: METRIC_PREFERENCES, now });

test('starts a bottle as a repeat of the last one', () => {
  const entries = [
    buildEntry({ type: 'bottle', amountMl: 150, milkKind: 'formula', note: 'Spat up' }),
    buildEntry({ type: 'pumping', amountMl: 60 }),
  ];

  const values = getValues(getEntryToOpen({ childId: CHILD_ID, type: 'bottle', entries }));

  expect(values).toMatchObject({ numberText: '150', milkKind: 'formula', note: '', startAt: null });
});

test('starts a sleep as a timer', () => {
  expect(getValues(sleepDraft).isRunning).toBe(true);
});

test('starts a sleep on an earlier day as finished', () => {
  const entry = getEntryToOpen({ ...sleepDraft, startAt: '2026-01-08T12:00:00.000Z', entries: [] });

  expect(getValues(entry).isRunning).toBe(false);
});

test('opens the running timer instead of a second one', () => {
  const timer = buildEntry({ type: 'sleep', startAt: '2026-01-10T13:00Z' });

  expect(getEntryToOpen({ ...sleepDraft, entries: [timer] })).toBe(timer);
});

test('requires the end of an expired timer', () => {
  const timer = buildEntry({ type: 'sleep', startAt: '2026-01-09T20:00Z' });

  expect(getValues(timer, [timer])).toMatchObject({ isRunning: false, isEndRequired: true });
});

test('counts a duration back from now when no time was picked', () => {
  const changes = getDurationChanges({ values: getValues(sleepDraft), durationMinutes: 45, now });

  expect(changes).toEqual({ startAt: new Date('2026-01-10T13:15Z'), endAt: now });
});

test('counts a duration forward from a picked start', () => {
  const initialValues = getValues(sleepDraft);
  const pickedAt = new Date('2026-01-10T09:00Z');
  const timeChanges = getTimeChanges({ values: initialValues, field: 'startAt', pickedAt, now });
  const values = { ...initialValues, ...timeChanges };

  const changes = getDurationChanges({ values, durationMinutes: 45, now });

  expect(changes).toEqual({ endAt: new Date('2026-01-10T09:45Z') });
});

test.each([
  ['23:50', '2026-01-09T23:50Z'],
  ['00:26', '2026-01-10T00:26Z'],
])('resolves a start of %s picked at 00:20 to %s', (time, expectedAt) => {
  const changes = getTimeChanges({
    values: getValues(sleepDraft),
    field: 'startAt',
    pickedAt: new Date(`2026-01-10T${time}Z`),
    now: new Date('2026-01-10T00:20Z'),
  });

  expect(changes.startAt).toEqual(new Date(expectedAt));
});

test.each([
  ['05:00', '2026-01-10T05:00Z'],
  ['22:00', '2026-01-09T22:00Z'],
])('resolves an end of %s picked for a start of 22:30 to %s', (time, expectedAt) => {
  const values = getValues(buildEntry({ type: 'sleep', startAt: '2026-01-09T22:30Z' }));
  const pickedAt = new Date(`2026-01-09T${time}Z`);

  const changes = getTimeChanges({ values, field: 'endAt', pickedAt, now });

  expect(changes.endAt).toEqual(new Date(expectedAt));
});

test('moves an end of unknown duration with the start', () => {
  const entry = getEntryToOpen({ ...sleepDraft, startAt: '2026-01-08T12:00:00.000Z', entries: [] });
  const pickedAt = new Date('2026-01-08T09:00Z');

  const changes = getTimeChanges({ values: getValues(entry), field: 'startAt', pickedAt, now });

  expect(changes.endAt).toEqual(pickedAt);
});

test('lists each recent food once, latest first', () => {
  const entries = ['Pear', 'Oats', 'Pear', null].map((food) =>
    buildEntry({ type: 'solids', food }),
  );

  expect(listRecentFoods(entries)).toEqual(['Pear', 'Oats']);
});
