import NetInfo from '@react-native-community/netinfo';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState, Appearance, Linking } from 'react-native';
import { createAppearance } from '../appearance.js';
import { createAppState } from '../appState.js';
import { createHaptics } from '../haptics.js';
import { createKeepAwake } from '../keepAwake.js';
import { createLinks } from '../links.js';
import { createLocale } from '../locale.js';
import { createNetwork } from '../network.js';
import { createSharing } from '../sharing.js';
import { createTokenStorage } from '../tokenStorage.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));

describe('locale', () => {
  test.each([
    [
      { measurementSystem: 'us', temperatureUnit: 'fahrenheit' },
      { unitVolume: 'oz', unitTemp: 'F' },
    ],
    [
      { measurementSystem: 'uk', temperatureUnit: 'celsius' },
      { unitVolume: 'ml', unitTemp: 'C' },
    ],
    [{ decimalSeparator: ',' }, { decimalSeparator: ',' }],
    [{ languageTag: 'en-US' }, { uses24HourClock: true }],
  ])('maps %j on a 24-hour phone to %j', (locale, expectedDefaults) => {
    getLocales.mockReturnValue([locale]);
    getCalendars.mockReturnValue([{ uses24hourClock: true }]);
    expect(createLocale().getDefaults()).toMatchObject(expectedDefaults);
  });
});

describe('network', () => {
  test('polls no host', () => {
    createNetwork();
    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [false, false],
    [null, true],
    [true, true],
  ])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation((onChange) => onChange({ isConnected }));
    createNetwork().subscribe(listener);
    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});

describe('appearance', () => {
  test('keeps the splash screen until it is hidden', () => {
    createAppearance();
    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  test('makes system views dark in the night theme', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    createAppearance().setTheme('night');
    expect(setColorScheme).toHaveBeenCalledWith('dark');
  });
});

test('appState reports the background as not active', () => {
  const listener = jest.fn();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementationOnce((type, onChange) => onChange('background'));
  createAppState().subscribe(listener);
  expect(listener).toHaveBeenCalledWith(false);
});

test('sharing passes both platforms’ file types', async () => {
  await createSharing().shareFile({
    uri: 'file:///card.png',
    mimeType: 'image/png',
    title: 'Card',
  });
  expect(shareAsync).toHaveBeenCalledWith('file:///card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Card',
  });
});

test('tokenStorage keeps the token out of backups', async () => {
  await createTokenStorage().setToken('secret');
  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('haptics resolves on a phone that cannot vibrate', async () => {
  impactAsync.mockRejectedValue(new Error('unavailable'));
  await expect(createHaptics().confirm()).resolves.toBeUndefined();
});

test('keepAwake activates under the caller’s tag', async () => {
  await createKeepAwake().activate('timer');
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('timer');
});

test('links opens the system settings', async () => {
  await createLinks().openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
