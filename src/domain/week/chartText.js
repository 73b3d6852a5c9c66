import { format } from 'date-fns/format';
import { formatCount, formatDuration, formatVolume } from '../format.js';
import { parseCalendarDate } from '../time.js';

/** Returns five evenly spaced labels from midnight to midnight. */
export const listHourLabels = ({ uses24HourClock }) =>
  uses24HourClock
    ? ['0:00', '6:00', '12:00', '18:00', '24:00']
    : ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM'];

/** Returns the text alternative for one day's column of the rhythm chart. */
export function describeDayColumn(day, preferences) {
  const facts = [
    day.sleepMinutes && `${formatDuration(day.sleepMinutes)} of sleep`,
    day.longestSleepMinutes && `longest stretch ${formatDuration(day.longestSleepMinutes)}`,
    day.feedCount && formatCount(day.feedCount, 'feed'),
    day.bottleMl && `${formatVolume(day.bottleMl, preferences)} by bottle`,
    day.diaperCount && formatCount(day.diaperCount, 'diaper'),
  ].filter(Boolean);
  const dateText = format(parseCalendarDate(day.date), 'EEEE d MMMM');
  return `${dateText}: ${facts.join(', ') || 'no sleep, feeds or diapers logged'}`;
}
