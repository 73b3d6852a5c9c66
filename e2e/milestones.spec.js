import sharp from 'sharp';
import { buildMilestone } from '../test/milestones.js';
import {
  getControl,
  getText,
  listRecords,
  pickDateTime,
  setWritesFailing,
  tapControl,
} from './support/app.js';
import {
  PHOTO_BACKGROUND_RGB,
  choosePhoto,
  drawPhotoBase64,
  openTimeline,
  shareCard,
} from './support/milestones.js';
import { expect, test } from './support/test.js';

const DAY_TEXT_RGB = [0x2e, 0x3a, 0x59];
const MASCOT_FUR_RGB = [0xf7, 0xc9, 0x8f];
const JPEG_CHANNEL_TOLERANCE = 8;

async function countPixels(imageBytes, expectedRgb) {
  const channels = await sharp(imageBytes).raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < channels.length; offset += expectedRgb.length) {
    const isMatch = expectedRgb.every(
      (value, index) => Math.abs(channels[offset + index] - value) <= JPEG_CHANNEL_TOLERANCE,
    );
    if (isMatch) pixelCount++;
  }
  return pixelCount;
}

const getTimelineRows = (page) => getControl(page, /, \d+ \w+ \d{4}/);
const listPhotoPaths = (page) =>
  page.evaluate(() => window.fennletServices.photos.listPhotoPaths());

async function openNewMilestoneForm(page, milestones) {
  await openTimeline(page, milestones);
  await tapControl(page, 'Add a milestone');
  await tapControl(page, 'First smile', 'radio');
}

test('acceptance check 11: a milestone with a photo joins the timeline in date order and is shared as a card', async ({
  page,
}) => {
  await openNewMilestoneForm(page, [
    buildMilestone({ kind: 'custom', title: 'Met Grandma', date: '2026-01-02' }),
    buildMilestone({ kind: 'firstBath', title: 'First bath', date: '2025-11-12' }),
  ]);
  await pickDateTime(page, 'Date', '2025-12-21');
  await choosePhoto(page);
  await tapControl(page, 'Save');

  await expect(getTimelineRows(page)).toHaveText([
    /^Met Grandma/,
    /^First smile21 December 2025 · 6 weeks old/,
    /^First bath/,
    /^Born/,
  ]);
  await expect(page.getByLabel('Photo of First smile', { exact: true })).toBeVisible();

  await tapControl(page, 'Share First smile');
  const cardBytes = await shareCard(page);

  expect(await sharp(cardBytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1350,
  });
  expect(await countPixels(cardBytes, PHOTO_BACKGROUND_RGB)).toBeGreaterThan(150_000);
  expect(await countPixels(cardBytes, DAY_TEXT_RGB)).toBeGreaterThan(5000);
  expect(await countPixels(cardBytes, MASCOT_FUR_RGB)).toBeGreaterThan(300);
});

test('the card is the same image in the night theme', async ({ page }) => {
  await openTimeline(page);
  await tapControl(page, 'Share Born');
  const dayCardBytes = await shareCard(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(getControl(page, 'Share with family', 'heading')).not.toHaveCSS(
    'color',
    `rgb(${DAY_TEXT_RGB.join(', ')})`,
  );

  expect((await shareCard(page)).equals(dayCardBytes)).toBe(true);
});

test('a milestone whose photo file is missing is shared without it', async ({ page }) => {
  await openTimeline(page, [buildMilestone({ localPhotoPath: 'photos/missing.jpg' })]);
  await expect(getText(page, 'This photo isn’t on this phone')).toBeVisible();

  await tapControl(page, 'Share First smile');

  expect(await countPixels(await shareCard(page), DAY_TEXT_RGB)).toBeGreaterThan(5000);
});

test('a suggestion is saved with two taps', async ({ page }) => {
  await openTimeline(page);

  await tapControl(page, 'Add First smile');
  await tapControl(page, 'Save');

  await expect(getControl(page, 'First smile, 9 January 2026 · 9 weeks old')).toBeVisible();
});

test('a title above 60 characters is rejected', async ({ page }) => {
  await openNewMilestoneForm(page);

  await page.getByLabel('Title').fill('a'.repeat(61));
  await tapControl(page, 'Save');

  await expect(getText(page, 'Use at most 60 characters')).toBeVisible();
  expect(await listRecords(page, 'milestones')).toMatchObject([{ title: 'Born' }]);
});

test('a failed save keeps the typed note', async ({ page }) => {
  await openNewMilestoneForm(page);
  await page.getByLabel('Note').fill('After her bath');
  await setWritesFailing(page, true);

  await tapControl(page, 'Save');

  await expect(getText(page, 'Couldn’t save')).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue('After her bath');
});

for (const outcome of ['denied', 'failed']) {
  test(`the form saves without a photo after the picker outcome ${outcome}`, async ({ page }) => {
    await openNewMilestoneForm(page);
    await page.evaluate((value) => (window.fennletServices.photos.outcome = value), outcome);
    await tapControl(page, 'Camera');
    await expect(getText(page, /go on without/)).toBeVisible();

    await tapControl(page, 'Save');

    await expect(getTimelineRows(page)).toHaveText([/^First smile/, /^Born/]);
  });
}

test('discarding the form deletes its photo file', async ({ page }) => {
  await openNewMilestoneForm(page);
  await choosePhoto(page);

  await tapControl(page, 'Back');
  await tapControl(page, 'Discard');

  await expect.poll(() => listPhotoPaths(page)).toEqual([]);
});

test('editing the date of "Born" changes the age of each milestone', async ({ page }) => {
  await openTimeline(page, [buildMilestone({ date: '2025-12-21' })]);
  await tapControl(page, /^Born,/);
  await tapControl(page, 'Edit');

  await pickDateTime(page, 'Birth date', '2025-11-01');
  await tapControl(page, 'Save');
  await getControl(page, 'Born', 'heading').waitFor();
  await tapControl(page, 'Back');

  await expect(getTimelineRows(page)).toHaveText([/7 weeks old/, /1 November 2025/]);
});

test('a milestone is deleted only after confirmation', async ({ page }) => {
  await openTimeline(page, [buildMilestone()]);
  await tapControl(page, /^First smile,/);

  await tapControl(page, 'Delete milestone');
  expect(await listRecords(page, 'milestones')).toHaveLength(2);
  await tapControl(page, 'Delete');

  await expect(getTimelineRows(page)).toHaveText([/^Born/]);
});

test('a timeline of 200 photos mounts fewer than 30 at its end', async ({ page }) => {
  const photoBase64 = await drawPhotoBase64({ width: 160, height: 120 });
  await openTimeline(
    page,
    Array.from({ length: 200 }, () => buildMilestone({ photoBase64 })),
  );
  await getTimelineRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getControl(page, /^Born,/).count()).toBe(1);
  }).toPass({ intervals: [50] });

  expect(await getControl(page, /^Open the photo/).count()).toBeLessThan(30);
});
