import { buildChild, buildEntry } from '../../../test/records.js';
import { planReminders, toTimeOfDay } from '../reminders.js';

const SETTINGS = { remindersOn: true, reminderGapHours: 3, quietStart: '22:00', quietEnd: '07:00' };

function planTimes({ entry, now = entry.startAt, ...settings }) {
  const reminders = planReminders({
    child: buildChild(),
    entries: [buildEntry(entry)],
    settings: { ...SETTINGS, ...settings },
    now: new Date(now),
  });
  return reminders.map(({ at }) => toTimeOfDay(at));
}

test('plans three reminders, one gap apart', () => {
  expect(planTimes({ entry: { startAt: '2026-01-09T08:00' } })).toEqual([
    '11:00',
    '14:00',
    '17:00',
  ]);
});

test('counts from the end of a finished entry', () => {
  const entry = { type: 'sleep', startAt: '2026-01-09T08:00', endAt: '2026-01-09T10:00' };
  expect(planTimes({ entry })).toEqual(['13:00', '16:00', '19:00']);
});

test('skips a time in the past', () => {
  expect(planTimes({ entry: { startAt: '2026-01-09T08:00' }, now: '2026-01-09T14:00' })).toEqual([
    '17:00',
  ]);
});

test('skips local quiet hours that cross midnight', () => {
  setTimeZone('America/Denver');
  expect(planTimes({ entry: { startAt: '2026-01-09T19:00' }, reminderGapHours: 4 })).toEqual([
    '07:00',
  ]);
});

test('skips quiet hours within one day', () => {
  const quietHours = { quietStart: '14:00', quietEnd: '15:00' };
  expect(planTimes({ entry: { startAt: '2026-01-09T08:00' }, ...quietHours })).toEqual([
    '11:00',
    '17:00',
  ]);
});

test('plans nothing when reminders are off', () => {
  expect(planTimes({ entry: { startAt: '2026-01-09T08:00' }, remindersOn: false })).toEqual([]);
});
