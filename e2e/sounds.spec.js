import { getControl, getText, openTab, tapControl } from './support/app.js';
import {
  blockSoundFiles,
  chooseTimer,
  expectAudioState,
  openSounds,
  playFirstSound,
} from './support/sounds.js';
import { expect, test } from './support/test.js';

const chooseLowestVolume = (page) =>
  getControl(page, 'Volume', 'slider').click({ position: { x: 1, y: 22 } });

test.beforeEach(({ page }) => openSounds(page));

test('a tile loops its file at 40% volume', async ({ page }) => {
  await openTab(page, 'Nature');

  await playFirstSound(page, 'Soft rain');

  await expectAudioState(page, {
    src: expect.stringContaining('rain'),
    paused: false,
    loop: true,
    volume: 0.4,
  });
});

test('playback continues through the end of the file', async ({ page }) => {
  await playFirstSound(page, 'Pink noise');
  await expectAudioState(page, { volume: 0.4 });
  const volumeChanges = await page.evaluateHandle(() => {
    const volumes = [];
    window.audioElement.addEventListener('volumechange', ({ target }) =>
      volumes.push(target.volume),
    );
    return volumes;
  });

  await page.evaluate(() => {
    window.audioElement.playbackRate = 16;
    return new Promise((resolve) => window.audioElement.addEventListener('seeked', resolve));
  });

  await expect(getControl(page, 'Pause Pink noise')).toBeVisible();
  expect(await volumeChanges.jsonValue()).toEqual([]);
});

test('the safety note opens only for the first sound', async ({ page }) => {
  await tapControl(page, 'Pink noise');
  await expect(getText(page, 'Keep the phone 2 m from your baby')).toBeVisible();
  await tapControl(page, 'Got it');

  await page.reload();
  await openTab(page, 'Sounds');
  await tapControl(page, 'Brown noise');

  await expect(getControl(page, 'Pause Brown noise')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the timer counts down to a stop', async ({ page }) => {
  await playFirstSound(page, 'Brown noise');
  await chooseTimer(page, '15 min');

  await page.clock.fastForward('06:00');
  await expect(getText(page, 'Fades out in 9 min')).toBeVisible();
  await page.clock.fastForward('09:00');

  await expect(getText(page, 'Timer ended')).toBeVisible();
  await expectAudioState(page, { paused: true });
});

test('the sound choices survive a relaunch', async ({ page }) => {
  await openTab(page, 'Womb');
  await playFirstSound(page, 'Heartbeat');
  await chooseLowestVolume(page);
  await chooseTimer(page, '45 min');

  await page.reload();
  await openTab(page, 'Sounds');
  await tapControl(page, 'Play Heartbeat');

  await expect(getText(page, 'Fades out in 45 min')).toBeVisible();
  await expectAudioState(page, { paused: false, volume: 0.05 });
});

test('the screen follows a pause from outside the app', async ({ page }) => {
  await playFirstSound(page, 'Pink noise');

  await page.evaluate(() => window.audioElement.pause());

  await expect(getControl(page, 'Pink noise, paused')).toBeVisible();
});

test('the compact bar stops the sound from another tab', async ({ page }) => {
  await playFirstSound(page, 'Pink noise');
  await openTab(page, 'Home');

  await tapControl(page, 'Stop sound');

  await expectAudioState(page, { paused: true });
  await expect(getControl(page, 'Stop sound')).toBeHidden();
});

test('the compact bar opens the category of the playing sound', async ({ page }) => {
  await playFirstSound(page, 'Pink noise');
  await openTab(page, 'Nature');
  await openTab(page, 'Home');

  await tapControl(page, 'Pink noise, playing. Open Sounds');

  await expect(getControl(page, 'Pink noise, playing')).toBeVisible();
});

test('a sound that failed to load plays on the next try', async ({ page }) => {
  await playFirstSound(page, 'Pink noise');
  await blockSoundFiles(page);
  await tapControl(page, 'Brown noise');
  await expect(getText(page, 'Couldn’t play that sound. Try again.')).toBeVisible();
  await page.unrouteAll();

  await tapControl(page, 'Play Brown noise');

  await expectAudioState(page, { paused: false, volume: 0.4 });
});
