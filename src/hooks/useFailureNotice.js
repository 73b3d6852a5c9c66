import { useAppStore } from './useAppStore.js';

/** Returns a rejection handler for a write that has no form in which to show its error. */
export function useFailureNotice() {
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  return () => showNotice({ text: 'Couldn’t save that. Please try again.' });
}
