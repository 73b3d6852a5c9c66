import { buildRead } from '../test/careLogs.js';
import { CHILD_ID, buildChild } from '../test/records.js';
import { getControl, getText, listRecords, openApp, readValue, tapControl } from './support/app.js';
import {
  runMicrophoneCommand,
  createHungrySeed,
  dragRowLeft,
  readSyntheticCry,
  setMicrophoneInput,
  tapListen,
} from './support/cry.js';
import { expect, test } from './support/test.js';

const getOpenStreamCount = (page) =>
  page.evaluate(() => window.fennletServices.microphone.state.openStreamCount);

test('acceptance check 2: a cry gives five bars that total 100%, with 4 free reads left', async ({
  page,
}) => {
  await openApp(page, { seed: { children: [buildChild()] } });

  await readSyntheticCry(page);

  const percentTexts = await getText(page, /^\d+%$/).allTextContents();
  expect(percentTexts).toHaveLength(5);
  expect(percentTexts.reduce((sum, text) => sum + parseInt(text, 10), 0)).toBe(100);
  await tapControl(page, 'Skip');
  await expect(getControl(page, 'Listen to cry, 4 free reads left')).toBeVisible();
});

test('acceptance check 3: a denied microphone offers Settings without counting a read', async ({
  page,
}) => {
  await openApp(page, { seed: createHungrySeed() });
  await runMicrophoneCommand(page, 'setPermission', 'denied');

  await tapListen(page);
  await expect(getText(page, 'The microphone is off')).toBeVisible();
  await tapControl(page, 'Open Settings');

  expect(await page.evaluate(() => window.fennletServices.links.openedUrls)).toEqual([
    'app-settings:',
  ]);
  await tapControl(page, 'Not now');
  await expect(getText(page, '5 free reads left')).toBeVisible();
});

test('acceptance check 4: correcting hungry to tired stores a tired bias of 0.05', async ({
  page,
}) => {
  await openApp(page, { seed: createHungrySeed() });
  await readSyntheticCry(page);
  await expect(getControl(page, 'Hungry', 'heading')).toBeVisible();

  await tapControl(page, 'No');
  await tapControl(page, 'Tired', 'radio');

  await expect
    .poll(() => readValue(page, `personalWeights/${CHILD_ID}`))
    .toMatchObject({ bias: { hungry: -0.05, tired: 0.05 } });
});

test('acceptance check 5: Listen opens the Paywall after five reads', async ({ page }) => {
  await openApp(page, { seed: { ...createHungrySeed(), settings: { freeReadsUsed: 4 } } });
  await readSyntheticCry(page);
  await tapControl(page, 'Skip');

  await tapListen(page);

  await expect(getControl(page, 'Fennlet Pro', 'heading')).toBeVisible();
});

test('an explanation precedes the first microphone prompt', async ({ page }) => {
  await openApp(page, { seed: createHungrySeed() });
  await runMicrophoneCommand(page, 'setPermission', 'undetermined');
  await setMicrophoneInput(page);

  await tapListen(page);
  await expect(getText(page, 'The sound never leaves your phone')).toBeVisible();
  await tapControl(page, 'Continue');

  await expect(getText(page, 'Did this match?')).toBeVisible();
});

test('leaving the screen closes the microphone without a read', async ({ page }) => {
  await openApp(page, { seed: createHungrySeed() });
  await setMicrophoneInput(page, { speed: 0.1 });
  await tapListen(page);
  await expect.poll(() => getOpenStreamCount(page)).toBe(1);

  await tapControl(page, 'Cancel');

  await expect.poll(() => getOpenStreamCount(page)).toBe(0);
  await expect(getText(page, '5 free reads left')).toBeVisible();
});

test('context chips rescore a first read', async ({ page }) => {
  await openApp(page, { seed: { children: [buildChild()] } });
  await readSyntheticCry(page);

  await tapControl(page, '15 min', 'radio');
  await tapControl(page, '2 h+', 'radio');

  await expect(getControl(page, 'Tired', 'heading')).toBeVisible();
  await expect(getText(page, 'Her last sleep ended about 2 h ago')).toBeVisible();
});

test('the feed tip starts a timer on the next side', async ({ page }) => {
  await openApp(page, { seed: createHungrySeed() });
  await readSyntheticCry(page);

  await tapControl(page, 'Start breastfeed timer');

  await expect(getText(page, 'The timer is running')).toBeVisible();
  expect((await listRecords(page, 'entries')).at(-1)).toMatchObject({
    type: 'breast',
    side: 'right',
  });
});

test.describe('Cry History', () => {
  test.beforeEach(async ({ page }) => {
    const reads = [
      buildRead({ at: '2026-01-09T08:00Z', feedback: 'matched' }),
      buildRead({ at: '2026-01-09T11:00Z' }),
    ];
    await openApp(page, { seed: { children: [buildChild()], reads } });
    await tapControl(page, 'Cry history');
  });

  test('takes feedback on an earlier read', async ({ page }) => {
    await tapControl(page, 'Hungry, 11:00, Not answered');
    await tapControl(page, 'Yes');
    await tapControl(page, 'Done');

    await expect(getText(page, '2 of 2 answered reads matched')).toBeVisible();
  });

  test('undoes a deletion by swipe', async ({ page }) => {
    const row = getControl(page, 'Hungry, 8:00, Matched');
    await dragRowLeft(page, row, 220);
    await page.mouse.up();
    await expect(getText(page, 'Read deleted. Fen forgets your answer too.')).toBeVisible();
    await expect(row).toBeHidden();

    await tapControl(page, 'Undo');

    await expect(row).toBeVisible();
  });

  test('deletes a read with a button', async ({ page }) => {
    await tapControl(page, 'Hungry, 8:00, Matched');
    await tapControl(page, 'Delete read');

    await expect(getText(page, 'No answers yet')).toBeVisible();
    expect(await listRecords(page, 'reads')).toHaveLength(1);
  });
});
