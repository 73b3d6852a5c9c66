import { createStore } from 'zustand/vanilla';

/** The phone's number and clock format, which can change while the app is in the background. */
export function createLocaleStore({ services: { appState, locale } }) {
  function readFormats() {
    const { decimalSeparator, uses24HourClock } = locale.getDefaults();
    return { decimalSeparator, uses24HourClock };
  }

  return createStore((set) => ({
    ...readFormats(),
    start: () => appState.subscribe(() => set(readFormats())),
  }));
}
