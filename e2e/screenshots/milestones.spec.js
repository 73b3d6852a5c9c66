import { writeFile } from 'node:fs/promises';
import { buildMilestone } from '../../test/milestones.js';
import { CHILD_ID, buildChild } from '../../test/records.js';
import { createSampleSeed, getControl, openApp, openTab, tapControl } from '../support/app.js';
import { choosePhoto, drawPhotoBase64, openTimeline, shareCard } from '../support/milestones.js';
import { deleteRecord, failRecordQueries } from '../support/storage.js';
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
  emoji: { photoSize: PORTRAIT, title: 'First giggle 😂💛', note: 'Bubbles! 🛁🫧 We all cried 👨‍👩‍👧' },
  'emoji-only': { photoSize: LANDSCAPE, title: '🎉'.repeat(30), note: '💛'.repeat(250) },
};

const LONG_NAME_CARD_VARIANTS = {
  'all-long': { photoSize: PORTRAIT, title: LONG_TITLE, note: LONG_NOTE },
  'all-long-no-photo': { title: LONG_TITLE, note: LONG_NOTE },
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
  const firstSmile = buildMilestone({
    note: SHORT_NOTE,
    photoBase64: await drawPhotoBase64(PORTRAIT),
  });
  await openTimeline(page, [
    firstSmile,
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
  await tapControl(page, 'Share');
  await captureScreen('milestones-share');
  await tapControl(page, 'Back');
  await tapControl(page, 'Delete milestone');
  await captureScreen('milestones-delete-confirmation');
  await deleteRecord(page, 'milestones', firstSmile.id);
  await captureScreen('milestones-deleted-on-another-phone');
});

test('siblings and storage failures', async ({ page, captureScreen }) => {
  await openApp(page, { seed: createSampleSeed({ dayCount: 1 }) });
  await openTab(page, 'Milestones');
  await captureScreen('milestones-siblings');
  await tapControl(page, 'Add a milestone');
  await page.getByLabel('Note').fill(SHORT_NOTE);
  await deleteRecord(page, 'children', CHILD_ID);
  await captureScreen('milestones-child-deleted');
  await tapControl(page, 'Done');
  await getControl(page, /^Born,/).waitFor();
  await failRecordQueries(page);
  await tapControl(page, /^Born,/);
  await captureScreen('milestones-detail-load-failed');
  await page.reload();
  await getControl(page, 'Milestones', 'tab').waitFor();
  await failRecordQueries(page);
  await openTab(page, 'Milestones');
  await captureScreen('milestones-load-failed');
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

for (const [name, variants] of [
  ['Mia', CARD_VARIANTS],
  [LONG_NAME, LONG_NAME_CARD_VARIANTS],
]) {
  test(`share cards of ${name}`, async ({ page, screenshotDirectory }) => {
    const milestones = await Promise.all(
      Object.values(variants).map(async ({ photoSize, ...fields }, index) =>
        buildMilestone({
          ...fields,
          // Descending dates keep the timeline in the order of `variants`.
          date: `2025-12-${21 - index}`,
          photoBase64: photoSize && (await drawPhotoBase64(photoSize)),
        }),
      ),
    );
    await openTimeline(page, milestones, buildChild({ name }));

    for (const [index, variantName] of Object.keys(variants).entries()) {
      await getControl(page, /^Share /)
        .nth(index)
        .click();
      await writeFile(
        `${screenshotDirectory}/card-image-${variantName}.jpg`,
        await shareCard(page),
      );
      await tapControl(page, 'Back');
    }
  });
}
