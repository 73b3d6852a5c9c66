import { createSampleSeed, openApp, openTab, tapControl } from './app.js';
import { expect } from './test.js';

/** Opens the Sounds tab. expo-audio's latest media element is exposed as `window.audioElement`. */
export async function openSounds(page, seed = createSampleSeed()) {
  await page.addInitScript(() => {
    window.Audio = class extends window.Audio {
      constructor(source) {
        super(source);
        window.audioElement = this;
      }
    };
  });
  await openApp(page, { seed });
  await openTab(page, 'Sounds');
}

export async function playFirstSound(page, title) {
  await tapControl(page, title);
  await tapControl(page, 'Got it');
}

export async function chooseTimer(page, optionLabel) {
  await tapControl(page, /^Sound timer,/);
  await tapControl(page, optionLabel, 'radio');
}

export const blockSoundFiles = (page) => page.route(/\.wav/, (route) => route.abort());

const readAudioState = (page) =>
  page.evaluate(() => {
    const { src, paused, loop, volume } = window.audioElement;
    return { src, paused, loop, volume };
  });

export const expectAudioState = (page, expectedState) =>
  expect.poll(() => readAudioState(page)).toMatchObject(expectedState);
