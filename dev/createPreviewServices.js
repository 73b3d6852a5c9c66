import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createAppState } from '../src/services/appState.js';
import { createSoundPlayer } from '../src/services/soundPlayer.js';
import { getApiUrl } from './apiUrl.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';
import { createBrowserDocuments } from './browserDocuments.js';
import { createBrowserMicrophone } from './browserMicrophone.js';
import { createBrowserPhotos } from './browserPhotos.js';
import { createBrowserSharing } from './browserSharing.js';
import { createBrowserViewCapture } from './browserViewCapture.js';
import { createFakeServices } from './createFakeServices.js';
import { FakeAudioRouteButton } from './FakeAudioRouteButton.js';
import { US_LOCALE, createFakeLocale } from './fakeDevice.js';
import { createFakeMicrophone } from './fakeMicrophone.js';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider.js';
import { seedDatabase } from './seedDatabase.js';

const SEEDED_KEY = 'dev/isSeeded';

async function seedOnce(services, seed) {
  if (await AsyncStorage.getItem(SEEDED_KEY)) return;
  await services.database.open();
  await seedDatabase(services, seed);
  await AsyncStorage.setItem(SEEDED_KEY, 'true');
}

/**
 * The services of the browser preview. A browser test sets `window.fennletOptions` before the
 * page loads, and commands the fakes through `window.fennletServices`.
 */
export async function createPreviewServices() {
  const {
    apiUrl = getApiUrl(window.location.href),
    hasDevelopmentPanel = true,
    locale,
    seed,
  } = window.fennletOptions ?? {};
  const browserLocale = getLocales()[0].regionCode === 'US' ? US_LOCALE : undefined;

  const services = createFakeServices({
    apiUrl,
    hasDevelopmentPanel,
    keyValueStorage: AsyncStorage,
    appState: createAppState(),
    documents: createBrowserDocuments(),
    locale: createFakeLocale(locale ?? browserLocale),
    microphone: createFakeMicrophone({ deviceMicrophone: createBrowserMicrophone() }),
    photos: await createBrowserPhotos(),
    sharing: createBrowserSharing(),
    soundPlayer: createSoundPlayer(),
    viewCapture: createBrowserViewCapture(),
    AudioRouteButton: FakeAudioRouteButton,
    DateTimePicker: BrowserDateTimePicker,
    SafeAreaProvider: FakeSafeAreaProvider,
  });

  window.addEventListener('online', () => services.network.setOnline(true));
  window.addEventListener('offline', () => services.network.setOnline(false));
  if (seed) await seedOnce(services, seed);
  window.fennletServices = services;
  return services;
}
