import { METRIC_PREFERENCES, US_PREFERENCES } from '../../../../test/preferences.js';
import { buildEntry, CHILD_ID } from '../../../../test/records.js';
import { ENTRY_TYPES } from '../../recordSchemas.js';
import { describeEntry } from '../describeEntry.js';
import { describeFormError } from '../describeFormError.js';
import { createFormValues } from '../entryForm.js';
import { parseEntryForm } from '../parseEntryForm.js';
import { getTemperatureAdvice } from '../temperatureAdvice.js';

const NOW = new Date('2026-01-10T14:00Z');

const createDraft = (type) => ({ childId: CHILD_ID, type });
const createInstant = (time) => new Date(`2026-01-10T${time}Z`);

function submitForm(entry, changes = {}, { preferences = METRIC_PREFERENCES, now = NOW } = {}) {
  const values = { ...createFormValues({ entry, entries: [], preferences, now }), ...changes };
  return parseEntryForm({ entry, values, preferences, now });
}

describe('times', () => {
  test('saves the second 01:20 in America/Chicago as 07:20Z', () => {
    setTimeZone('America/Chicago');

    const { entry } = submitForm(createDraft('diaper'), {}, { now: new Date('2026-11-01T07:20Z') });

    expect(entry.startAt).toBe('2026-11-01T07:20:00.000Z');
  });

  test('accepts a start 3 minutes ahead', () => {
    const { entry } = submitForm(createDraft('diaper'), { startAt: createInstant('14:03') });

    expect(entry.startAt).toBe('2026-01-10T14:03:00.000Z');
  });

  test('rejects a start 6 minutes ahead', () => {
    const result = submitForm(createDraft('diaper'), { startAt: createInstant('14:06') });

    expect(result).toEqual({ errorCodes: { startAt: 'inFuture' } });
  });

  test('saves a backdated timer without endAt', () => {
    const { entry } = submitForm(createDraft('sleep'), { startAt: createInstant('13:40') });

    expect(entry).toEqual({ ...createDraft('sleep'), startAt: '2026-01-10T13:40:00.000Z' });
  });

  test('rejects a timer backdated by over 14 hours', () => {
    const result = submitForm(createDraft('sleep'), { startAt: new Date('2026-01-09T23:59Z') });

    expect(result.errorCodes).toEqual({ startAt: 'timerTooLong' });
  });

  test('accepts a sleep of exactly 14 hours', () => {
    const changes = { isRunning: false, startAt: createInstant('00:00') };

    expect(submitForm(createDraft('sleep'), changes).entry.endAt).toBe(NOW.toISOString());
  });

  test.each([
    ['10:00', '09:59', 'endBeforeStart'],
    ['10:00', '14:06', 'inFuture'],
    ['00:00', '14:01', 'sleepTooLong'],
  ])('rejects a sleep from %s to %s with %s', (start, end, errorCode) => {
    const changes = { isRunning: false, startAt: createInstant(start), endAt: createInstant(end) };

    expect(submitForm(createDraft('sleep'), changes).errorCodes).toEqual({ endAt: errorCode });
  });

  test('does not end an expired timer at now by default', () => {
    const timer = buildEntry({ type: 'breast', startAt: '2026-01-09T20:00Z' });

    expect(submitForm(timer).errorCodes).toEqual({ endAt: 'endRequired' });
  });

  test('moves the end of an imported pumping entry with its start', () => {
    const pumping = buildEntry({
      type: 'pumping',
      startAt: createInstant('09:00'),
      endAt: createInstant('09:20'),
    });

    const { entry } = submitForm(pumping, { startAt: createInstant('11:00') });

    expect(entry.endAt).toBe('2026-01-10T11:20:00.000Z');
  });
});

describe('numbers', () => {
  test.each(['1', '500'])('accepts a bottle of %s ml', (numberText) => {
    const { entry } = submitForm(createDraft('bottle'), { numberText });

    expect(entry.amountMl).toBe(Number(numberText));
  });

  test.each([
    ['bottle', '600', 'Enter 1–500 ml.', METRIC_PREFERENCES],
    ['bottle', '', 'Enter 1–500 ml.', METRIC_PREFERENCES],
    ['pumping', '0', 'Enter 1–500 ml.', METRIC_PREFERENCES],
    ['bottle', '17', 'Enter 0.1–16.9 oz.', US_PREFERENCES],
    ['temperature', '43.1', 'Enter 34.0–43.0 °C.', METRIC_PREFERENCES],
    ['temperature', '38.4', 'Enter 93.2–109.4 °F.', US_PREFERENCES],
    ['bottle', '1,000', 'Enter just a number, like 90', METRIC_PREFERENCES],
  ])('rejects a %s of "%s" with "%s"', (type, numberText, expectedMessage, preferences) => {
    const { errorCodes } = submitForm(createDraft(type), { numberText }, { preferences });

    const message = describeFormError({ errorCode: errorCodes.numberText, type, preferences });
    expect(message).toContain(expectedMessage);
  });

  test.each([
    ['38,4', 38.4, METRIC_PREFERENCES],
    ['100.4', 38, US_PREFERENCES],
  ])('saves "%s" at six weeks as an urgent fever of %s °C', (numberText, tempC, preferences) => {
    const { entry } = submitForm(createDraft('temperature'), { numberText }, { preferences });

    const advice = getTemperatureAdvice({ ...entry, birthDate: '2025-11-29', measuredAt: NOW });
    expect(entry.tempC).toBe(tempC);
    expect(advice).toMatchObject({ flag: 'fever', isUrgent: true });
  });

  test('keeps the stored amount of 4 oz through a save in ml', () => {
    const usOptions = { preferences: US_PREFERENCES };
    const created = submitForm(createDraft('bottle'), { numberText: '4' }, usOptions);

    const { entry } = submitForm(buildEntry(created.entry));

    expect(entry.amountMl).toBe(created.entry.amountMl);
    expect(describeEntry(entry, METRIC_PREFERENCES)).toBe('Bottle, 118 ml');
    expect(describeEntry(entry, US_PREFERENCES)).toBe('Bottle, 4 oz');
  });
});

describe('optional fields', () => {
  test.each(ENTRY_TYPES)('saves an imported %s without optional fields unchanged', (type) => {
    const { id, childId, startAt, createdAt, updatedAt } = buildEntry();
    const importedEntry = { id, childId, type, startAt, endAt: startAt, createdAt, updatedAt };

    expect(submitForm(importedEntry).entry).toEqual(importedEntry);
  });

  test('removes a note that was cleared', () => {
    const { entry } = submitForm(buildEntry({ note: 'Rash' }), { note: ' \n' });

    expect(entry).not.toHaveProperty('note');
  });

  test.each([
    ['note', 1001, 'noteTooLong'],
    ['food', 201, 'foodTooLong'],
  ])('rejects a %s of %i characters', (field, length, errorCode) => {
    const result = submitForm(createDraft('solids'), { [field]: 'a'.repeat(length) });

    expect(result.errorCodes).toEqual({ [field]: errorCode });
  });
});
