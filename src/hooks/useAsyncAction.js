import { useRef, useState } from 'react';

/**
 * Wraps an async `action` for a button. `run` ignores calls while one is in progress, and a
 * rejection becomes `error`. Returns `{ run, isRunning, error }`.
 */
export function useAsyncAction(action) {
  const [status, setStatus] = useState({ isRunning: false, error: null });
  // State updates are batched, so two taps in one frame would both read `isRunning` as false.
  const isRunningRef = useRef(false);

  async function run(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isRunning: true, error: null });
    try {
      await action(...parameters);
      setStatus({ isRunning: false, error: null });
    } catch (error) {
      setStatus({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, ...status };
}
