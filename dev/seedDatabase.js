import { createBirthMilestone } from '../src/domain/birthMilestone.js';

/** Replaces a seed record's `photoBase64`, a JPEG, with the `localPhotoPath` of a stored photo. */
async function storePhoto(photos, { photoBase64, ...record }) {
  if (!photoBase64) return record;
  const jpegBytes = Uint8Array.from(atob(photoBase64), (character) => character.charCodeAt(0));
  return { ...record, localPhotoPath: await photos.savePhotoBytes(jpegBytes) };
}

/** Writes records by collection name into an open database. Each child gets its "Born" milestone. */
export async function seedDatabase(
  { database, photos },
  { settings, children = [], milestones = [], ...otherCollections },
) {
  const birthMilestones = children
    .map(createBirthMilestone)
    .filter(({ id }) => !milestones.some((milestone) => milestone.id === id));
  const collections = {
    children,
    milestones: [...birthMilestones, ...milestones],
    ...otherCollections,
  };

  if (settings) await database.writeValue('settings', settings);
  for (const [collection, records] of Object.entries(collections)) {
    const storedRecords = await Promise.all(records.map((record) => storePhoto(photos, record)));
    await database.saveRecords(collection, storedRecords);
  }
}
