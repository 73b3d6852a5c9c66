import sharp from 'sharp';
import { DAY_COLORS } from '../../src/constants/colors.js';

const OUTPUT_DIRECTORY = 'assets/icons';
const MASCOT_PATH = `${OUTPUT_DIRECTORY}/fen.svg`;
const SIZE_PX = 1024;
const NOTIFICATION_SIZE_PX = 96;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

// Android masks an adaptive icon, and guarantees only the central 61% of its width.
const ADAPTIVE_MASCOT_SIZE_PX = 540;

/** Returns a PNG of Fen, `mascotSizePx` wide, centered on a transparent square. */
function renderMascot(mascotSizePx) {
  const margin = (SIZE_PX - mascotSizePx) / 2;
  return sharp(MASCOT_PATH, { density: 400 })
    .resize(mascotSizePx)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .png()
    .toBuffer();
}

function renderGradient() {
  const stops = DAY_COLORS.gradient.map(
    (color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}">
    <linearGradient id="gradient" x2="0.5" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#gradient)"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

async function renderSilhouette(mascotSizePx) {
  return sharp({ create: { width: SIZE_PX, height: SIZE_PX, channels: 4, background: 'white' } })
    .composite([{ input: await renderMascot(mascotSizePx), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

const images = {
  icon: renderGradient()
    .composite([{ input: await renderMascot(880) }])
    .removeAlpha(),
  'adaptive-background': renderGradient(),
  'adaptive-foreground': sharp(await renderMascot(ADAPTIVE_MASCOT_SIZE_PX)),
  'adaptive-monochrome': sharp(await renderSilhouette(ADAPTIVE_MASCOT_SIZE_PX)),
  notification: sharp(await renderSilhouette(SIZE_PX)).resize(NOTIFICATION_SIZE_PX),
  splash: sharp(await renderMascot(860)),
};

for (const [name, image] of Object.entries(images)) {
  await image.png().toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
