import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { isRunningTimer } from './entryQueries.js';
import { HOUR_MS } from './time.js';

export const REMINDER_GAP_RANGE_HOURS = { min: 2, max: 12 };

const GAP_MULTIPLES = [1, 2, 3];

export const toTimeOfDay = (instant) => format(instant, 'HH:mm');

/** Returns the local `HH:mm` time on the day of `date`. */
export function parseTimeOfDay(timeOfDay, date) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** `quietStart` is inclusive and `quietEnd` exclusive, both local `HH:mm`. They can cross midnight. */
function isInQuietHours(instant, { quietStart, quietEnd }) {
  const time = toTimeOfDay(instant);
  if (quietStart <= quietEnd) return time >= quietStart && time < quietEnd;
  return time >= quietStart || time < quietEnd;
}

function getLastLoggedMs(entries) {
  let lastLoggedAt = '';
  for (const { startAt, endAt } of entries) {
    const loggedAt = endAt ?? startAt;
    if (loggedAt > lastLoggedAt) lastLoggedAt = loggedAt;
  }
  return Date.parse(lastLoggedAt);
}

function getReminderText(child, entries, elapsedHours) {
  if (entries.some(isRunningTimer)) return `A timer is still running for ${child.name}.`;
  return `Nothing logged for ${child.name} in ${elapsedHours} hours.`;
}

/** Returns one child's reminders as `{ at, text }`: one, two and three gaps after the last entry. */
export function planReminders({ child, entries, settings, now }) {
  if (!settings.remindersOn || entries.length === 0) return [];

  const lastLoggedMs = getLastLoggedMs(entries);
  const reminders = GAP_MULTIPLES.map((multiple) => {
    const elapsedHours = multiple * settings.reminderGapHours;
    const at = new Date(lastLoggedMs + elapsedHours * HOUR_MS);
    return { at, text: getReminderText(child, entries, elapsedHours) };
  });
  return reminders.filter(({ at }) => at > now && !isInQuietHours(at, settings));
}
