import { getEntryQueryRange } from '../domain/log/dayInterval.js';
import { useRecords } from './useRecords.js';

/** Follows a child's entries on a range of YYYY-MM-DD dates. `entries` is null until they are read. */
export function useEntryRange({ childId, firstDate, lastDate }) {
  const query = { childId, ...getEntryQueryRange(firstDate, lastDate) };
  const { records, status, reload } = useRecords('entries', query);
  return { entries: status === 'ready' ? records : null, hasFailed: status === 'failed', reload };
}
