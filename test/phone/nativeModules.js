import { NativeModules, Platform } from 'react-native';
import { expoAudioMock } from '../expoAudio.js';
import { createStoreBillingMock } from '../storeBilling.js';

// Mocks of the native modules that jest-expo lacks, or whose results or calls a test needs.
// Import this file before any package that reads one of them.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// A view has no native handle in Jest. iOS returns a path, and Android a file URI.
jest.mock('react-native-view-shot', () => ({
  captureRef: async () =>
    process.env.EXPO_OS === 'ios' ? '/cache/card.jpg' : 'file:///cache/card.jpg',
}));

const GRANTED_PERMISSION = { granted: true, status: 'granted', canAskAgain: true };

/** Writes to expo-file-system's in-memory mock and returns the file's URI. */
export async function writeCacheFile(fileName, text) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, fileName);
  await file.write(text);
  return file.uri;
}

const decodedImage = {
  width: 800,
  height: 600,
  saveAsync: async () => ({ uri: await writeCacheFile('encoded.jpg', 'JPEG') }),
  release() {},
};
const imageContext = {
  renderAsync: async () => decodedImage,
  resize: () => imageContext,
  release() {},
};

export const expoModules = {
  AudioRoute: { showOutputSwitcher: jest.fn(async () => {}) },
  ExpoAudio: expoAudioMock,
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoImageManipulator: { manipulate: () => imageContext },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => {} },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => GRANTED_PERMISSION,
    requestPermissionsAsync: async () => GRANTED_PERMISSION,
  },
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: async () => {},
    scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
  },
  ExpoPrint: { printToFileAsync: async () => ({ uri: await writeCacheFile('print.pdf', '%PDF') }) },
  ExpoSecureStore: {
    deleteValueWithKeyAsync: async () => {},
    getValueWithKeyAsync: async () => null,
    setValueWithKeyAsync: jest.fn(async () => {}),
  },
  ExpoSharing: { shareAsync: jest.fn(async () => {}) },
  ExpoSplashScreen: { hide: jest.fn(), preventAutoHideAsync: async () => true },
  ExpoTopicSubscriptionModule: {},
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => ({
      canceled: false,
      assets: [{ uri: await writeCacheFile('picked.heic', 'HEIC') }],
    }),
  },
  StoreBilling: createStoreBillingMock(Platform.OS),
};

const createPickerDialog = () => ({ open: jest.fn(() => new Promise(() => {})) });

export const turboModules = {
  RNCDatePicker: createPickerDialog(),
  RNCTimePicker: createPickerDialog(),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
};

Object.assign(globalThis.expo.modules, expoModules);
for (const [moduleName, value] of Object.entries(turboModules)) {
  Object.defineProperty(NativeModules, moduleName, { value });
}
