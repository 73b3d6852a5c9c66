import './nativeModules.js';
import './apiMock.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { AppState, Image } from 'react-native';
import { createSampleFamily } from '../../dev/sampleFamily.js';
import { seedDatabase } from '../../dev/seedDatabase.js';
import { systemClock } from '../../src/services/clock.js';
import { createDatabase } from '../../src/services/storage/database.js';
import { resetExpoAudioMock } from '../expoAudio.js';
import { finishTransitions } from './gestures.js';

const NOW = new Date('2026-01-09T13:58');

// Each launch evaluates the entry file again, for new services. Its imports are evaluated once.
const ENTRY_IMPORTS = {
  '../../App.js': require('../../App.js'),
  '../../src/services/createPhoneServices.js': require('../../src/services/createPhoneServices.js'),
};
for (const [modulePath, exports] of Object.entries(ENTRY_IMPORTS)) {
  jest.doMock(modulePath, () => exports);
}

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess) => onSuccess(800, 600));
// expo-notifications reports that iOS has no notification channels.
jest.spyOn(console, 'debug').mockImplementation(() => {});
const logError = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  resetExpoAudioMock();
  AppState.currentState = 'active';
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanup();
  expect(logError).not.toHaveBeenCalled();
});

export async function setAppState(state) {
  AppState.currentState = state;
  await act(() => appStateListeners.forEach((listener) => listener(state)));
}

/** Renders the component that an entry file registered last. */
export async function renderRegisteredApp() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  await render(<RootComponent />);
  await finishTransitions();
}

/** Runs the production entry on a phone without data. Any console.error fails the test. */
export async function launchApp() {
  jest.isolateModules(() => require('../../index.js'));
  await renderRegisteredApp();
}

/** Runs the production entry with Mia, who has three days of entries, and Leo. */
export async function launchAppWithFamily() {
  const database = createDatabase({ keyValueStorage: AsyncStorage, clock: systemClock });
  await database.open();
  await seedDatabase({ database }, createSampleFamily(NOW, { dayCount: 3 }));
  await launchApp();
}
