import { act } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { synthesizeCry } from '../../dev/syntheticCry.js';
import { MAX_LISTEN_SEC } from '../../src/analysis/cryAnalyzer.js';
import { expoAudioMock } from '../expoAudio.js';
import { EMAIL } from './apiMock.js';
import { finishTransitions, tapControls, typeText } from './gestures.js';
import { expoModules, writeCacheFile } from './nativeModules.js';

const SAMPLE_RATE_HZ = 48000;
const CRY_SAMPLES = synthesizeCry({ durationSec: MAX_LISTEN_SEC, sampleRateHz: SAMPLE_RATE_HZ });

/** From Home, passes the explanation and the system's microphone prompt. */
export const startListening = () => tapControls(/^Listen to cry/, 'Continue');

/** From Home, feeds a synthetic cry to the native stream and ends on its result. */
export async function readCry() {
  await startListening();
  const [stream] = expoAudioMock.streams;
  for (let offset = 0; offset < CRY_SAMPLES.length; offset += SAMPLE_RATE_HZ) {
    await act(() => stream.emitBuffer(CRY_SAMPLES.subarray(offset, offset + SAMPLE_RATE_HZ)));
  }
  await finishTransitions();
}

/** Starts on the SignIn screen. */
export async function requestSignInCode() {
  await typeText('Email', EMAIL);
  await tapControls('Email me a code');
}

/** Starts on the SignIn screen. */
export async function completeSignIn() {
  await requestSignInCode();
  await typeText('6-digit code', '123456');
}

/** From Home, signs in and ends on Settings. */
export async function signInFromSettings() {
  await tapControls('Settings', /^Sign in/);
  await completeSignIn();
}

/** From Home, picks a file of test/imports for import. */
export async function pickImportFile(name) {
  const uri = await writeCacheFile(name, readFileSync(`test/imports/${name}`, 'utf8'));
  expoModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, uri }],
  });
  await tapControls('Settings', /^Import a log/, 'Choose files');
}

/** From Home, starts a sound and closes the safety note. */
export const playSound = () => tapControls('Sounds', 'Play White noise', 'Got it');
