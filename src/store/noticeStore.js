import { createStore } from 'zustand/vanilla';

/** The one transient message. A new notice replaces the previous one. */
export function createNoticeStore() {
  return createStore((set) => ({
    notice: null,
    showNotice({ text, actionLabel, onAction }) {
      set({ notice: { text, actionLabel, onAction } });
    },
    dismissNotice: () => set({ notice: null }),
  }));
}
