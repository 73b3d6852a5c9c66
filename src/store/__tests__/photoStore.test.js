import { CHILD_ID, buildChild } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8]);
let services;
let stores;
let savedPath;

const relaunchApp = () =>
  startTestApp({ keyValueStorage: services.keyValueStorage, photos: services.photos });

beforeEach(async () => {
  ({ services, stores } = await startTestApp({
    seed: { children: [buildChild({ photoBase64: '/9g=' })] },
  }));
  [savedPath] = await services.photos.listPhotoPaths();
});

test('deletes the file of a replaced photo', async () => {
  const localPhotoPath = await services.photos.savePhotoBytes(JPEG_BYTES);
  await stores.childStore.getState().updateChild(CHILD_ID, { localPhotoPath });
  expect(await services.photos.listPhotoPaths()).toEqual([localPhotoPath]);
});

test('keeps the photo of an open form when another record changes', async () => {
  const pickedPath = await services.photos.savePhotoBytes(JPEG_BYTES);
  await stores.childStore.getState().updateChild(CHILD_ID, { name: 'Ava' });
  expect(await services.photos.listPhotoPaths()).toContain(pickedPath);
});

test('releases only photos that no record refers to', async () => {
  const pickedPath = await services.photos.savePhotoBytes(JPEG_BYTES);
  await stores.photoStore.getState().releasePhotos([savedPath, pickedPath]);
  expect(await services.photos.listPhotoPaths()).toEqual([savedPath]);
});

test('deletes an unreferenced file at launch', async () => {
  await services.photos.savePhotoBytes(JPEG_BYTES);
  await relaunchApp();
  expect(await services.photos.listPhotoPaths()).toEqual([savedPath]);
});

test('keeps every file when a shard is corrupt', async () => {
  services.keyValueStorage.values.set('fennlet/records/children/all', '[{');
  await relaunchApp();
  expect(await services.photos.listPhotoPaths()).toEqual([savedPath]);
});
