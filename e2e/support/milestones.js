import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { buildChild } from '../../test/records.js';
import { openApp, openTab, tapControl } from './app.js';

export const PHOTO_BACKGROUND_RGB = [52, 128, 140];

/** Returns a JPEG drawing of a baby on a background of PHOTO_BACKGROUND_RGB. */
function drawPhoto({ width = 900, height = 1200 } = {}) {
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100">
      <ellipse cx="50" cy="110" rx="42" ry="46" fill="#F6EFE2" />
      <circle cx="23" cy="46" r="6" fill="#D9A07A" /><circle cx="77" cy="46" r="6" fill="#D9A07A" />
      <circle cx="50" cy="44" r="28" fill="#E8B48F" />
      <circle cx="34" cy="53" r="5" fill="#EB9784" /><circle cx="66" cy="53" r="5" fill="#EB9784" />
      <path d="M35 44q4-5 8 0M57 44q4-5 8 0M43 56q7 7 14 0M50 17q-7 6 1 9" fill="none"
        stroke="#5A3A28" stroke-width="2" stroke-linecap="round" />
    </svg>`;
  const [r, g, b] = PHOTO_BACKGROUND_RGB;
  return sharp(Buffer.from(drawing)).flatten({ background: { r, g, b } }).jpeg().toBuffer();
}

export const drawPhotoBase64 = async (size) => (await drawPhoto(size)).toString('base64');

export async function openTimeline(page, milestones = [], child = buildChild()) {
  await openApp(page, { seed: { children: [child], milestones } });
  await openTab(page, 'Milestones');
}

export async function choosePhoto(page) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose photo');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto(),
  });
  await page.getByLabel('Chosen photo').waitFor();
}

/** Shares the previewed card, and returns the file that the share sheet received. */
export async function shareCard(page) {
  const downloadPromise = page.waitForEvent('download');
  await tapControl(page, 'Share this card');
  const download = await downloadPromise;
  return readFile(await download.path());
}
