import { writeFile } from 'node:fs/promises';
import { buildMilestone } from '../../test/milestones.js';
import { buildChild } from '../../test/records.js';
import { getControl, tapControl } from '../support/app.js';
import { choosePhoto, drawPhotoBase64, openTimeline, shareCard } from '../support/milestones.js';
import { test } from '../support/test.js';

const SHORT_NOTE = 'Right after her bath, at Grandpa.';
const LONG_NAME = 'Alexandria Wilhelmina Montgomery-Okonkwo';
const LONG_TITLE = 'The morning she laughed out loud at the dog shaking his ears';
const LONG_NOTE = 'We were all half asleep in the kitchen when she looked up and grinned at us. '
  .repeat(7)
  .slice(0, 500);
const PORTRAIT = { width: 1200, height: 1600 };
const LANDSCAPE = { width: 1600, height: 1000 };

const CARD_VARIANTS = {
  portrait: { photoSize: PORTRAIT, note: SHORT_NOTE },
  landscape: { photoSize: LANDSCAPE, note: SHORT_NOTE },
  'no-photo': { note: SHORT_NOTE },
  'title-only': { kind: 'firstTooth', title: 'First tooth' },
  'long-title': { photoSize: PORTRAIT, title: LONG_TITLE },
  'long-note': { photoSize: LANDSCAPE, note: LONG_NOTE },
  'all-long': { photoSize: PORTRAIT, name: LONG_NAME, title: LONG_TITLE, note: LONG_NOTE },
  'all-long-no-photo': { name: LONG_NAME, title: LONG_TITLE, note: LONG_NOTE },
  emoji: { photoSize: PORTRAIT, title: 'First giggle 😂💛', note: 'Bubbles! 🛁🫧 We all cried 👨‍👩‍👧' },
  'emoji-only': { photoSize: LANDSCAPE, title: '🎉'.repeat(30), note: '💛'.repeat(250) },
};

test('adding a milestone', async ({ page, captureScreen }) => {
  await openTimeline(page);
  await captureScreen('milestones-born-only');
  await tapControl(page, /^Born,/);
  await captureScreen('milestones-detail-born');
  await tapControl(page, 'Edit');
  await captureScreen('milestones-form-born');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await tapControl(page, 'Add a milestone');
  await captureScreen('milestones-form-empty');
  await tapControl(page, 'Save');
  await captureScreen('milestones-form-error');
  await tapControl(page, 'First smile', 'radio');
  await page.getByLabel('Note').fill(SHORT_NOTE);
  await choosePhoto(page);
  await captureScreen('milestones-form-filled');
  await page.evaluate(() => (window.fennletServices.photos.outcome = 'denied'));
  await tapControl(page, 'Camera');
  await getControl(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureScreen('milestones-form-denied');
});

test('timeline', async ({ page, captureScreen }) => {
  await openTimeline(page, [
    buildMilestone({ note: SHORT_NOTE, photoBase64: await drawPhotoBase64(PORTRAIT) }),
    buildMilestone({
      kind: 'firstWalk',
      title: 'First walk outside',
      date: '2025-11-19',
      note: 'Slept through the whole park.',
    }),
  ]);
  await captureScreen('milestones-timeline');
  await tapControl(page, /^First smile,/);
  await captureScreen('milestones-detail');
  await tapControl(page, 'Delete milestone');
  await captureScreen('milestones-delete-confirmation');
  await page.evaluate(async () => {
    const { database } = window.fennletServices;
    await database.deleteRecords('milestones', await database.listRecords('milestones'));
  });
  await captureScreen('milestones-deleted-on-another-phone');
});

test('long texts with a missing photo', async ({ page, captureScreen }) => {
  const milestone = buildMilestone({
    title: LONG_TITLE,
    note: LONG_NOTE,
    localPhotoPath: 'photos/missing.jpg',
  });
  await openTimeline(page, [milestone], buildChild({ name: LONG_NAME }));
  await captureScreen('milestones-timeline-long');
  await tapControl(page, /^The morning/);
  await captureScreen('milestones-detail-long');
  await tapControl(page, 'Share');
  await captureScreen('milestones-share-missing-photo');
  await page.evaluate(() => {
    window.fennletServices.sharing.shareFile = () => Promise.reject(new Error('share failed'));
  });
  await tapControl(page, 'Share this card');
  await page.getByText('Couldn’t share the card').waitFor();
  await captureScreen('milestones-share-failed');
});

for (const [variantName, { name = 'Mia', photoSize, ...fields }] of Object.entries(CARD_VARIANTS)) {
  test(`share card: ${variantName}`, async ({ page, captureScreen, screenshotDirectory }) => {
    const milestone = buildMilestone({
      ...fields,
      photoBase64: photoSize && (await drawPhotoBase64(photoSize)),
    });
    await openTimeline(page, [milestone], buildChild({ name }));
    await tapControl(page, `Share ${milestone.title}`);
    await captureScreen(`card-preview-${variantName}`);
    await writeFile(`${screenshotDirectory}/card-image-${variantName}.jpg`, await shareCard(page));
  });
}
