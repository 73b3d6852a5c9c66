import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { buildChild, CHILD_ID } from '../../test/records.js';
import { createImage } from './support/fixtures.js';
import { createNetworkError, launchPhonePair, syncInOrder } from './support/phone.js';
import { startTestServer } from './support/testServer.js';

const api = await startTestServer();
after(() => api.close());

const updateChild = (phone, changes) => phone.getStore('childStore').updateChild(CHILD_ID, changes);

/** A photo is identified by its width, which the server's re-encoding preserves. */
async function pickPhoto(phone, width) {
  const jpegBytes = await createImage({ width }).jpeg().toBuffer();
  const localPhotoPath = await phone.services.photos.savePhotoBytes(jpegBytes);
  await updateChild(phone, { localPhotoPath, photoUri: null });
}

async function readPhotoWidth(phone) {
  const [child] = await phone.listRecords('children');
  const file = phone.services.photos.files.get(child.localPhotoPath);
  return file && (await sharp(await file.arrayBuffer()).metadata()).width;
}

async function syncWithPhotos(...phones) {
  for (const phone of phones) {
    await phone.sync();
    await phone.getStore('syncStore').syncPhotos();
    await phone.sync();
  }
}

/** The first phone has a photo, 41 pixels wide, that is not uploaded yet. */
async function launchPhones() {
  const phones = await launchPhonePair(api, buildChild());
  await pickPhoto(phones[0], 41);
  return phones;
}

test('caches a photo on the other phone', async () => {
  const [phone, otherPhone] = await launchPhones();

  await syncWithPhotos(phone, otherPhone);

  assert.equal(await readPhotoWidth(otherPhone), 41);
});

test('sends no local file path', async () => {
  const [phone] = await launchPhones();
  const sentBodies = [];
  phone.handleRequest = (config, sendRequest) => {
    if (config.method === 'put') sentBodies.push(config.data);
    return sendRequest();
  };

  await syncWithPhotos(phone);

  assert.match(sentBodies.join(), /"photoUri":"\/media\//);
  assert.doesNotMatch(sentBodies.join(), /localPhotoPath|\.jpg/);
});

test('uploads a photo after a failed attempt', async () => {
  const [phone, otherPhone] = await launchPhones();
  const failRequest = () => Promise.reject(createNetworkError());
  await assert.rejects(
    phone.interceptRequests(failRequest, phone.getStore('syncStore').syncPhotos),
  );
  await phone.relaunch();

  await syncWithPhotos(phone, otherPhone);

  assert.equal(await readPhotoWidth(otherPhone), 41);
});

test('keeps a photo that is not uploaded when a later edit is pulled', async () => {
  const [phone, otherPhone] = await launchPhones();
  await syncInOrder(phone, otherPhone);
  await updateChild(otherPhone, { name: 'Amelia' });

  await syncWithPhotos(otherPhone, phone, otherPhone);

  const [{ name }] = await otherPhone.listRecords('children');
  assert.deepEqual([name, await readPhotoWidth(otherPhone)], ['Amelia', 41]);
});

test('delivers a photo picked while the previous one is uploading', async () => {
  const [phone, otherPhone] = await launchPhones();
  async function pickDuringUpload(config, sendRequest) {
    if (config.url === '/media') await pickPhoto(phone, 42);
    return sendRequest();
  }
  await phone.interceptRequests(pickDuringUpload, () => syncWithPhotos(phone));

  await syncWithPhotos(phone, otherPhone);

  assert.equal(await readPhotoWidth(otherPhone), 42);
});

test('deletes the cached file of a removed photo', async () => {
  const [phone, otherPhone] = await launchPhones();
  await syncWithPhotos(phone, otherPhone);

  await updateChild(phone, { localPhotoPath: null, photoUri: null });
  await syncWithPhotos(phone, otherPhone);

  assert.equal(otherPhone.services.photos.files.size, 0);
});

test('downloads a photo whose file is missing after a backup restore', async () => {
  const [phone] = await launchPhones();
  await syncWithPhotos(phone);
  phone.services.photos.files.clear();

  await syncWithPhotos(phone);

  assert.equal(await readPhotoWidth(phone), 41);
});

test('reports a refused photo without uploading it again', async () => {
  const [phone] = await launchPhones();
  await updateChild(phone, { localPhotoPath: await phone.services.photos.savePhotoBytes('text') });
  let uploadCount = 0;
  phone.handleRequest = (config, sendRequest) => {
    if (config.url === '/media') uploadCount += 1;
    return sendRequest();
  };

  await syncWithPhotos(phone, phone);

  assert.deepEqual([phone.getStore('syncStore').photoErrorCode, uploadCount], ['invalid_image', 1]);
});
