import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApi } from './api.js';
import { createAppearance } from './appearance.js';
import { createAppState } from './appState.js';
import { AudioRouteButton } from './AudioRouteButton.js';
import { createBilling } from './billing.js';
import { systemClock } from './clock.js';
import { DateTimePicker } from './DateTimePicker.js';
import { createDocuments } from './documents.js';
import { createHaptics } from './haptics.js';
import { createKeepAwake } from './keepAwake.js';
import { createLinks } from './links.js';
import { createLocale } from './locale.js';
import { createMicrophone } from './microphone.js';
import { createNetwork } from './network.js';
import { createNotifier } from './notifier.js';
import { createPhotos } from './photos.js';
import { createSharing } from './sharing.js';
import { createSoundPlayer } from './soundPlayer.js';
import { createDatabase } from './storage/database.js';
import { createTokenStorage } from './tokenStorage.js';
import { createViewCapture } from './viewCapture.js';

export const createPhoneServices = ({ apiUrl }) => ({
  api: createApi(apiUrl),
  appearance: createAppearance(),
  appState: createAppState(),
  billing: createBilling(),
  clock: systemClock,
  createId: randomUUID,
  database: createDatabase({ keyValueStorage: AsyncStorage, clock: systemClock }),
  documents: createDocuments(),
  haptics: createHaptics(),
  keepAwake: createKeepAwake(),
  links: createLinks(),
  locale: createLocale(),
  microphone: createMicrophone(),
  network: createNetwork(),
  notifier: createNotifier(),
  photos: createPhotos({ createId: randomUUID }),
  sharing: createSharing(),
  soundPlayer: createSoundPlayer(),
  tokenStorage: createTokenStorage(),
  viewCapture: createViewCapture(),
  AudioRouteButton,
  DateTimePicker,
  SafeAreaProvider,
});
