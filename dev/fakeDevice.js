// Fakes of the small adapters. Each keeps what it was told in a public field.

export const US_LOCALE = { unitVolume: 'oz', unitTemp: 'F', uses24HourClock: false };

export const createFakeLocale = (overrides) => ({
  getDefaults: () => ({
    unitVolume: 'ml',
    unitTemp: 'C',
    decimalSeparator: '.',
    uses24HourClock: true,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...overrides,
  }),
});

/** A clock that moves only through `setTime`. Both take any Date input. */
export function createFakeClock(initialTime) {
  let currentTime = initialTime;
  return {
    now: () => new Date(currentTime),
    setTime(time) {
      currentTime = time;
    },
  };
}

function createFakeAppState() {
  const listeners = new Set();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive(isNowActive) {
      isActive = isNowActive;
      for (const listener of listeners) listener(isActive);
    },
  };
}

function createFakeLinks() {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async (url) => openedUrls.push(url),
    openSettings: async () => openedUrls.push('app-settings:'),
  };
}

function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activeTags,
    activate: async (tag) => activeTags.add(tag),
    deactivate: async (tag) => activeTags.delete(tag),
  };
}

export function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: async (file) => sharedFiles.push(file),
    shareText: async (message) => sharedTexts.push(message),
  };
}

export const createFakeDevice = () => ({
  appearance: { setTheme() {}, setBackgroundColor() {}, hideSplash() {} },
  appState: createFakeAppState(),
  haptics: { confirm() {} },
  keepAwake: createFakeKeepAwake(),
  links: createFakeLinks(),
  locale: createFakeLocale(),
  sharing: createFakeSharing(),
});
