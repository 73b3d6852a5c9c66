import sharp from 'sharp';
import { ApiError } from './errors.js';

const MAX_INPUT_MEGAPIXELS = 50;
const MAX_OUTPUT_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 85;

// Uploads are untrusted, so every decoder except these three is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Returns an upright JPEG. sharp writes no metadata, so the GPS position is removed. */
export async function encodePhoto(uploadedBytes) {
  try {
    return await sharp(uploadedBytes, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1_000_000 })
      .autoOrient()
      .resize(MAX_OUTPUT_EDGE_PIXELS, MAX_OUTPUT_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    const message = `file must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_MEGAPIXELS} megapixels`;
    throw new ApiError(400, 'invalid_image', message, { cause });
  }
}
