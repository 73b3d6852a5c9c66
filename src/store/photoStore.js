import { createStore } from 'zustand/vanilla';

const PHOTO_COLLECTIONS = ['children', 'milestones'];

/** Deletes each photo file once no record refers to it. */
export function createPhotoStore({ services: { database, photos } }) {
  let referencedPaths = new Set();

  async function deleteUnreferencedPhotos(candidatePaths) {
    const recordLists = await Promise.all(
      PHOTO_COLLECTIONS.map((collection) => database.listRecords(collection)),
    );
    referencedPaths = new Set(
      recordLists
        .flat()
        .map((record) => record.localPhotoPath)
        .filter(Boolean),
    );
    for (const path of candidatePaths) {
      if (!referencedPaths.has(path)) await photos.deletePhoto(path);
    }
  }

  database.subscribe(async ({ collection }) => {
    if (PHOTO_COLLECTIONS.includes(collection))
      await deleteUnreferencedPhotos([...referencedPaths]);
  });

  return createStore(() => ({
    /** Removes the files of forms that were open when the app was terminated. */
    async load() {
      await deleteUnreferencedPhotos([]);
      // A quarantined shard can refer to any file, so none is known to be unreferenced.
      if (database.quarantine.listKeys().length > 0) return;
      try {
        await deleteUnreferencedPhotos(await photos.listPhotoPaths());
      } catch {
        // A leftover file must not stop the launch. The next launch tries again.
      }
    },

    /** Deletes those of a closed form's picked photos that it did not save. */
    releasePhotos: deleteUnreferencedPhotos,
  }));
}
