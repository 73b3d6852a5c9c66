import { addCalendarDays } from '../../domain/log/dayInterval.js';
import { summarizeDays } from '../../domain/week/summarizeDays.js';
import { useEntryRange } from '../../hooks/useEntryRange.js';

/** Follows the `dayCount` days that end on `lastDate`. They are empty until the entries are read. */
export function useDaySummaries({ childId, lastDate, dayCount, now }) {
  const { entries, hasFailed, reload } = useEntryRange({
    childId,
    firstDate: addCalendarDays(lastDate, 1 - dayCount),
    lastDate: addCalendarDays(lastDate, 1),
  });
  const days = summarizeDays({ entries: entries ?? [], lastDate, dayCount, now });
  return { days, isReady: entries !== null, hasFailed, reload };
}
