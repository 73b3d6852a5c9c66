import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

const createDefaultPreferences = ({ unitVolume, unitTemp }) => ({
  activeChildId: null,
  unitVolume,
  unitTemp,
  theme: 'automatic',
  remindersOn: false,
  reminderGapHours: 3,
  quietStart: '22:00',
  quietEnd: '07:00',
});

const DEFAULT_SUBSCRIPTION = { freeReadsUsed: 0, isPro: false, proExpiresAt: null };

export function createSettingsStore({ services: { database, locale } }) {
  const mutex = new Mutex();

  return createStore((set, get) => ({
    settings: { ...createDefaultPreferences(locale.getDefaults()), ...DEFAULT_SUBSCRIPTION },

    async load() {
      const storedSettings = await database.readValue('settings');
      set({ settings: { ...get().settings, ...storedSettings } });
    },

    /** `change` is a patch, or a function from the current settings to a patch. */
    updateSettings: (change) =>
      mutex.runExclusive(async () => {
        const patch = typeof change === 'function' ? change(get().settings) : change;
        const settings = { ...get().settings, ...patch };
        await database.writeValue('settings', settings);
        set({ settings });
      }),

    /** Keeps `freeReadsUsed` and the subscription. */
    resetPreferences: () => get().updateSettings(createDefaultPreferences(locale.getDefaults())),
  }));
}
