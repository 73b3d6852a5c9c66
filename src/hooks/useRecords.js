import { useEffect, useReducer, useState } from 'react';
import { useServices } from './useServices.js';

const NO_RECORDS = [];

const toDate = (timeMs) => (timeMs === undefined ? undefined : new Date(timeMs));

/**
 * Lists one child's records in time order and follows later writes. `from` and `to` are optional
 * Dates. Returns `{ records, status, reload }`; `status` is 'loading', 'ready' or 'failed'.
 */
export function useRecords(collection, { childId, from, to }) {
  const { database } = useServices();
  const [result, setResult] = useState(null);
  const [attemptCount, reload] = useReducer((count) => count + 1, 0);
  const fromMs = from?.getTime();
  const toMs = to?.getTime();
  const queryKey = [collection, childId, fromMs, toMs, attemptCount].join();

  useEffect(() => {
    let isCurrent = true;

    async function loadRecords() {
      try {
        const query = { childId, from: toDate(fromMs), to: toDate(toMs) };
        const records = await database.listRecords(collection, query);
        if (isCurrent) setResult({ queryKey, records, status: 'ready' });
      } catch {
        if (isCurrent) setResult({ queryKey, records: NO_RECORDS, status: 'failed' });
      }
    }

    loadRecords();
    const unsubscribe = database.subscribe(async (change) => {
      if (change.collection === collection && change.childIds.includes(childId))
        await loadRecords();
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, collection, childId, fromMs, toMs, queryKey]);

  if (result?.queryKey !== queryKey) return { records: NO_RECORDS, status: 'loading', reload };
  return { records: result.records, status: result.status, reload };
}
