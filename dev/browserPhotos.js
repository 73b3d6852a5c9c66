import { fitPhotoSize } from '../src/domain/photoSize.js';
import { pickBrowserFiles } from './browserFilePicker.js';
import { createFakePhotos } from './fakePhotos.js';

async function pickBytes() {
  const [file] = await pickBrowserFiles({ accept: 'image/*' });
  if (!file) return null;

  const bitmap = await createImageBitmap(file);
  const { width, height } = fitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const jpegBlob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpegBlob.arrayBuffer());
}

/** The fake photos with the browser's file dialog, kept across reloads in the Cache API. */
export async function createBrowserPhotos() {
  const cache = await caches.open('photos');
  const files = new Map();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    files.set(new URL(request.url).pathname.slice(1), await response.blob());
  }

  const photos = createFakePhotos({ files, pickBytes });
  const { savePhotoBytes, deletePhoto } = photos;
  const objectUrls = {};

  return Object.assign(photos, {
    async savePhotoBytes(jpegBytes) {
      const localPhotoPath = await savePhotoBytes(jpegBytes);
      await cache.put(`/${localPhotoPath}`, new Response(files.get(localPhotoPath)));
      return localPhotoPath;
    },

    async deletePhoto(localPhotoPath) {
      await deletePhoto(localPhotoPath);
      await cache.delete(`/${localPhotoPath}`);
    },

    getUri(localPhotoPath) {
      // An empty Blob fails to load, like a missing file.
      objectUrls[localPhotoPath] ??= URL.createObjectURL(files.get(localPhotoPath) ?? new Blob());
      return objectUrls[localPhotoPath];
    },
  });
}
