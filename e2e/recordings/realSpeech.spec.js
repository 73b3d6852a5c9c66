import { getText, openApp, tapControl } from '../support/app.js';
import { createHungrySeed, tapListen } from '../support/cry.js';
import { expect, test } from '../support/test.js';
import { getRecordingOptions } from './corpusMicrophone.js';

test.use(getRecordingOptions((clip) => clip.source_label === 'adult_speech'));

test('real speech at the microphone counts no read', async ({ page }) => {
  await openApp(page, { seed: createHungrySeed() });

  await tapListen(page);

  await expect(getText(page, 'Couldn’t hear a cry — try again')).toBeVisible();
  await tapControl(page, 'Not now');
  await expect(getText(page, '5 free reads left')).toBeVisible();
});
