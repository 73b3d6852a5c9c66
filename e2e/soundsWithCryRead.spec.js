import { buildEntries } from '../test/careLogs.js';
import { buildChild } from '../test/records.js';
import { getText, NOW, openTab, tapControl } from './support/app.js';
import { readSyntheticCry } from './support/cry.js';
import { expectAudioState, openSounds, playFirstSound } from './support/sounds.js';
import { expect, test } from './support/test.js';

const createTiredSeed = () => ({
  children: [buildChild()],
  entries: buildEntries(NOW, [
    ['sleep', -200, -120],
    ['breast', -25, -10],
    ['diaper', -5],
  ]),
});

test.beforeEach(({ page }) => openSounds(page, createTiredSeed()));

test('a sound that a cry read paused resumes at the result', async ({ page }) => {
  await playFirstSound(page, 'Pink noise');
  await openTab(page, 'Home');
  await page.evaluate(() =>
    window.audioElement.addEventListener('pause', () => (window.wasPaused = true)),
  );

  await readSyntheticCry(page);

  expect(await page.evaluate(() => window.wasPaused)).toBe(true);
  await expectAudioState(page, { paused: false, volume: 0.4 });
});

test('a tip starts the first sound with the safety note', async ({ page }) => {
  await openTab(page, 'Home');
  await readSyntheticCry(page);

  await tapControl(page, /^Play/);

  await expect(getText(page, 'Keep the phone 2 m from your baby')).toBeVisible();
  await expectAudioState(page, { src: expect.stringContaining('white-noise'), paused: false });
});
