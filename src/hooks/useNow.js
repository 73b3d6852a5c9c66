import { useEffect, useReducer } from 'react';
import { useIsVisible } from './useIsVisible.js';
import { useServices } from './useServices.js';

const DEFAULT_INTERVAL_MS = 10_000;

/**
 * Returns the time of this render. Re-renders the caller every `intervalMs` while it is visible,
 * and as soon as it becomes visible again. Call it in the smallest component that shows the time.
 */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const [, countTick] = useReducer((tickCount) => tickCount + 1, 0);

  useEffect(() => {
    if (!isVisible) return undefined;
    const intervalId = setInterval(countTick, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, isVisible]);

  return clock.now();
}
