import { useMemo } from 'react';
import { useAppStore } from './useAppStore.js';

/** Returns the `preferences` argument of the functions in src/domain/format.js. */
export function usePreferences() {
  const unitVolume = useAppStore('settingsStore', (state) => state.settings.unitVolume);
  const unitTemp = useAppStore('settingsStore', (state) => state.settings.unitTemp);
  const decimalSeparator = useAppStore('localeStore', (state) => state.decimalSeparator);
  const uses24HourClock = useAppStore('localeStore', (state) => state.uses24HourClock);
  return useMemo(
    () => ({ unitVolume, unitTemp, decimalSeparator, uses24HourClock }),
    [unitVolume, unitTemp, decimalSeparator, uses24HourClock],
  );
}
