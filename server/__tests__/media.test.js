import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '../../src/domain/time.js';
import { buildChild } from '../../test/records.js';
import { deleteExpiredRows } from '../cleanup.js';
import {
  buildMilestone,
  buildTombstone,
  createImage,
  getLaterTime,
  pushRecords,
  uploadFile,
  uploadPhoto,
} from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const QUOTA_BYTES = 1024 * 1024;

const api = await startTestServer({ environment: { MEDIA_QUOTA_MB: '1' } });
const client = await api.signIn();
after(() => api.close());

const getStatus = async (url) => (await client.get(url)).status;

async function readStoredMetadata(image) {
  const { body } = await uploadFile(client, await image.toBuffer());
  return sharp((await client.get(body.url)).body).metadata();
}

async function runCleanupAfter(dayCount) {
  api.clock.advanceTime(dayCount * DAY_MS);
  await deleteExpiredRows(api);
}

test('re-encodes a PNG as JPEG', async () => {
  const { format } = await readStoredMetadata(createImage().png());

  assert.equal(format, 'jpeg');
});

test('removes the GPS position', async () => {
  const image = createImage().withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

  const { exif } = await readStoredMetadata(image.jpeg());

  assert.equal(exif, undefined);
});

test('applies the EXIF orientation', async () => {
  const image = createImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 });

  const { width, height } = await readStoredMetadata(image.jpeg());

  assert.deepEqual([width, height], [30, 40]);
});

test('scales the longer edge down to 2,048 pixels', async () => {
  const image = createImage({ width: 4096, height: 100 });

  const { width, height } = await readStoredMetadata(image.jpeg());

  assert.deepEqual([width, height], [2048, 50]);
});

const INVALID_FILES = {
  'an empty file': () => '',
  'a text file': () => 'not an image',
  'an SVG': () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  'a truncated JPEG': async () => (await createImage().jpeg().toBuffer()).subarray(0, 200),
  'an image above 50 megapixels': () =>
    createImage({ width: 7100, height: 7100 }).jpeg().toBuffer(),
};

for (const [description, createFile] of Object.entries(INVALID_FILES)) {
  test(`refuses ${description}`, async () => {
    const { status, body } = await uploadFile(client, await createFile());

    assert.deepEqual([status, body.error.code], [400, 'invalid_image']);
  });
}

for (const byteCount of [10 * 1024 * 1024 + 1, 12 * 1024 * 1024]) {
  test(`refuses a file of ${byteCount} bytes`, async () => {
    const { status, body } = await uploadFile(client, Buffer.alloc(byteCount));

    assert.deepEqual([status, body.error.code], [413, 'file_too_large']);
  });
}

test('refuses a form without the file field', async () => {
  const { status } = await uploadFile(client, await createImage().jpeg().toBuffer(), 'photo');

  assert.equal(status, 400);
});

test('refuses a body that is not multipart', async () => {
  const { status } = await client.post('/media', { file: 'photo' });

  assert.equal(status, 400);
});

test('enforces the family quota under concurrent uploads', async () => {
  const owner = await api.signIn();
  const photoByteCount = (await owner.get(await uploadPhoto(owner))).body.length;
  await api.database.query('INSERT INTO media (family_id, content) VALUES ($1, $2)', [
    owner.familyId,
    Buffer.alloc(QUOTA_BYTES - 2 * photoByteCount),
  ]);
  const bytes = await createImage().jpeg().toBuffer();

  const responses = await Promise.all([1, 2, 3].map(() => uploadFile(owner, bytes)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 413, 413]);
});

test("deletes a deleted child's photos", async () => {
  const urls = [await uploadPhoto(client), await uploadPhoto(client)];
  const child = buildChild({ id: crypto.randomUUID(), photoUri: urls[0] });
  const milestone = buildMilestone({ childId: child.id, photoUri: urls[1] });
  await pushRecords(client, 'children', [child]);
  await pushRecords(client, 'milestones', [milestone]);

  await pushRecords(client, 'children', [buildTombstone(child, getLaterTime(1))]);

  assert.deepEqual(await Promise.all(urls.map(getStatus)), [404, 404]);
});

test('keeps a referenced photo after 30 days', async () => {
  const photoUri = await uploadPhoto(client);
  await pushRecords(client, 'milestones', [buildMilestone({ photoUri })]);

  await runCleanupAfter(31);

  assert.equal(await getStatus(photoUri), 200);
});

for (const [dayCount, expectedStatus] of [
  [29, 200],
  [30, 404],
]) {
  test(`answers ${expectedStatus} for a photo unreferenced for ${dayCount} days`, async () => {
    const milestone = buildMilestone({ photoUri: await uploadPhoto(client) });
    await pushRecords(client, 'milestones', [milestone]);
    await runCleanupAfter(40);
    await pushRecords(client, 'milestones', [buildTombstone(milestone, getLaterTime(1))]);
    await runCleanupAfter(0);

    await runCleanupAfter(dayCount);

    assert.equal(await getStatus(milestone.photoUri), expectedStatus);
  });
}
