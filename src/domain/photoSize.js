const MAX_PHOTO_SIDE_PX = 1600;

/** Returns the stored size of a photo: the same aspect ratio, at most 1600 px on each side. */
export function fitPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
