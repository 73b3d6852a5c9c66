import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';

/** Returns a press handler that stops `timer` once and reports a failed write. */
export function useStopTimer(timer) {
  const stopTimer = useAppStore('entryStore', (state) => state.stopTimer);
  const showFailure = useFailureNotice();
  return useAsyncAction(() => stopTimer(timer).catch(showFailure)).run;
}
