import { PHOTO_COLLECTIONS } from '../../domain/syncProtocol.js';
import { getApiErrorCode } from './apiErrors.js';

// Repeating a request that got one of these statuses would get the same answer.
const PERMANENT_FAILURE_STATUSES = [400, 404, 413];

export const isAwaitingUpload = (record) => Boolean(record.localPhotoPath) && !record.photoUri;

/** Uploads this phone's new photos and caches those of the other phones. */
export function createPhotoTransfer({ services: { database, photos }, synchronizeRecords }) {
  // Maps the `localPhotoPath` of a refused upload to the API's error code.
  const uploadErrorCodes = new Map();
  const missingPhotoUris = new Set();

  async function listTransfers() {
    const candidates = [];
    for (const collection of PHOTO_COLLECTIONS) {
      const records = await database.listRecords(collection);
      candidates.push(...records.map((record) => ({ collection, record })));
    }
    // A phone restored from a cloud backup has its records without their files.
    const storedPaths = new Set(await photos.listPhotoPaths());
    const hasFile = (record) => storedPaths.has(record.localPhotoPath);
    return {
      uploads: candidates.filter(({ record }) => isAwaitingUpload(record) && hasFile(record)),
      downloads: candidates.filter(({ record }) => record.photoUri && !hasFile(record)),
    };
  }

  async function uploadPhoto(client, { collection, record: { id, localPhotoPath } }) {
    if (uploadErrorCodes.has(localPhotoPath)) return;
    let photoUri;
    try {
      photoUri = await client.uploadPhoto(await photos.createUploadPart(localPhotoPath));
    } catch (error) {
      if (!PERMANENT_FAILURE_STATUSES.includes(error.response?.status)) throw error;
      uploadErrorCodes.set(localPhotoPath, getApiErrorCode(error) ?? 'invalid_image');
      return;
    }
    // Setting `photoUri` is an edit, so it must start from the family's latest version.
    await synchronizeRecords();
    await database.updateRecord(collection, id, (record) =>
      record.localPhotoPath === localPhotoPath ? { ...record, photoUri } : null,
    );
  }

  async function downloadPhoto(client, { collection, record }) {
    if (missingPhotoUris.has(record.photoUri)) return;
    let photoBytes;
    try {
      photoBytes = await client.downloadPhoto(record.photoUri);
    } catch (error) {
      if (!PERMANENT_FAILURE_STATUSES.includes(error.response?.status)) throw error;
      missingPhotoUris.add(record.photoUri);
      return;
    }
    const localPhotoPath = await photos.savePhotoBytes(photoBytes);
    const linkedRecords = await database.linkCachedPhoto(collection, record, localPhotoPath);
    if (linkedRecords.length === 0) await photos.deletePhoto(localPhotoPath);
  }

  return {
    async transferPhotos(client) {
      const { uploads, downloads } = await listTransfers();
      for (const upload of uploads) await uploadPhoto(client, upload);
      for (const download of downloads) await downloadPhoto(client, download);
    },

    async readUploadStatus() {
      const { uploads } = await listTransfers();
      const errorCodes = uploads.map(({ record }) => uploadErrorCodes.get(record.localPhotoPath));
      return {
        pendingPhotoCount: uploads.length,
        photoErrorCode: errorCodes.find(Boolean) ?? null,
      };
    },

    clearFailures() {
      uploadErrorCodes.clear();
      missingPhotoUris.clear();
    },
  };
}
