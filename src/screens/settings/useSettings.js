import { useAppStore } from '../../hooks/useAppStore.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';

/** Returns the settings, and `changeSettings(patch)`, which reports a failed write in a notice. */
export function useSettings() {
  const settings = useAppStore('settingsStore', (state) => state.settings);
  const updateSettings = useAppStore('settingsStore', (state) => state.updateSettings);
  const showFailure = useFailureNotice();
  return { settings, changeSettings: (patch) => updateSettings(patch).catch(showFailure) };
}
