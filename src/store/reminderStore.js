import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { planReminders } from '../domain/reminders.js';

export function createReminderStore({ services: { appState, clock, notifier }, stores }) {
  const mutex = new Mutex();
  let scheduledPlanJson = null;

  function planAllReminders() {
    const { settings } = stores.settingsStore.getState();
    const { recentEntriesByChildId } = stores.entryStore.getState();
    const now = clock.now();
    return stores.childStore
      .getState()
      .visibleChildren.flatMap((child) =>
        planReminders({ child, entries: recentEntriesByChildId[child.id] ?? [], settings, now }),
      );
  }

  async function replaceScheduledReminders(reminders) {
    const planJson = JSON.stringify(reminders);
    if (planJson === scheduledPlanJson) return;
    scheduledPlanJson = null;
    await notifier.cancelAll();
    for (const { at, text } of reminders) await notifier.schedule(at, text);
    scheduledPlanJson = planJson;
  }

  return createStore((set, get) => ({
    isPermissionDenied: false,
    hasSchedulingFailed: false,

    rescheduleReminders: () =>
      mutex.runExclusive(async () => {
        try {
          // The permission can be granted or revoked in the system settings at any time.
          if (stores.settingsStore.getState().settings.remindersOn || get().isPermissionDenied) {
            set({ isPermissionDenied: !(await notifier.hasPermission()) });
          }
          await replaceScheduledReminders(get().isPermissionDenied ? [] : planAllReminders());
          set({ hasSchedulingFailed: false });
        } catch {
          set({ hasSchedulingFailed: true });
        }
      }),

    /** Keeps a denied request, so that allowing notifications in the system settings completes it. */
    async setRemindersOn(isRequested) {
      const isGranted = isRequested && (await notifier.requestPermission());
      set({ isPermissionDenied: isRequested && !isGranted });
      await stores.settingsStore.getState().updateSettings({ remindersOn: isRequested });
    },

    start() {
      const reschedule = () => get().rescheduleReminders();
      const sources = [stores.settingsStore, stores.childStore, stores.entryStore, appState];
      const unsubscribeFunctions = sources.map((source) => source.subscribe(reschedule));
      reschedule();
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  }));
}
