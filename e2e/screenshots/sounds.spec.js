import { SOUND_CATEGORIES } from '../../src/constants/soundCatalog.js';
import { getText, openTab, tapControl } from '../support/app.js';
import { blockSoundFiles, chooseTimer, openSounds, playFirstSound } from '../support/sounds.js';
import { test } from '../support/test.js';

test.beforeEach(({ page }) => openSounds(page));

test('categories', async ({ page, captureScreen }) => {
  for (const { id, title } of SOUND_CATEGORIES) {
    await openTab(page, title);
    await captureScreen(`sounds-category-${id}`);
  }
});

test('playback', async ({ page, captureScreen }) => {
  await openTab(page, 'Nature');
  await tapControl(page, 'Soft rain');
  await captureScreen('sounds-safety-note');
  await tapControl(page, 'Got it');
  await tapControl(page, /^Sound timer,/);
  await captureScreen('sounds-timer-options');
  await tapControl(page, '30 min', 'radio');
  await page.clock.fastForward('06:00');
  await captureScreen('sounds-playing');
  await tapControl(page, 'Pause Soft rain');
  await captureScreen('sounds-paused');
  await tapControl(page, 'Play Soft rain');
  await page.clock.fastForward('30:00');
  await getText(page, 'Timer ended').waitFor();
  await captureScreen('sounds-timer-ended');
  await blockSoundFiles(page);
  await tapControl(page, 'Ocean waves');
  await getText(page, /^Couldn’t play$/).waitFor();
  await captureScreen('sounds-failed');
});

test('longest texts', async ({ page, captureScreen }) => {
  await openTab(page, 'Ambient');
  await playFirstSound(page, 'Washing machine');
  await chooseTimer(page, '120 min');
  await captureScreen('sounds-longest-texts');
  await openTab(page, 'Home');
  await captureScreen('sounds-compact-bar');
});
