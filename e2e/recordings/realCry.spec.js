import { getText, openApp } from '../support/app.js';
import { createHungrySeed, tapListen } from '../support/cry.js';
import { expect, test } from '../support/test.js';
import { getRecordingOptions } from './corpusMicrophone.js';

test.use(getRecordingOptions((clip) => clip.is_cry === 'true'));

test('a real cry at the microphone reaches Cry Result', async ({ page }) => {
  await openApp(page, { seed: createHungrySeed() });

  await tapListen(page);

  await expect(getText(page, 'Did this match?')).toBeVisible();
  await expect(getText(page, '4 free reads left')).toBeVisible();
});
