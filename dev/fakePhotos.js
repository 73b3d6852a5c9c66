import { v4 as createId } from 'uuid';

/**
 * Photos as Blobs in `files`. `pickBytes()` returns the picked JPEG, or null when cancelled.
 * Set `outcome` to 'denied' or 'failed' to make `pickPhoto` end that way.
 */
export function createFakePhotos({ files = new Map(), pickBytes = async () => null } = {}) {
  const photos = {
    files,
    outcome: 'picked',

    async pickPhoto() {
      if (photos.outcome === 'denied') return { status: 'denied' };
      if (photos.outcome === 'failed') throw new Error('fake photo outcome is failed');
      const jpegBytes = await pickBytes();
      if (!jpegBytes) return { status: 'cancelled' };
      return { status: 'picked', localPhotoPath: await photos.savePhotoBytes(jpegBytes) };
    },

    async savePhotoBytes(jpegBytes) {
      const localPhotoPath = `photos/${createId()}.jpg`;
      files.set(localPhotoPath, new Blob([jpegBytes], { type: 'image/jpeg' }));
      return localPhotoPath;
    },

    getUri: (localPhotoPath) => `file:///${localPhotoPath}`,
    createUploadPart: async (localPhotoPath) => files.get(localPhotoPath),
    listPhotoPaths: async () => [...files.keys()],
    deletePhoto: async (localPhotoPath) => files.delete(localPhotoPath),
  };
  return photos;
}
