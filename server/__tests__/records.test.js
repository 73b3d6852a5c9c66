import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { buildChild, buildEntry } from '../../test/records.js';
import { upsertRecords } from '../repositories/records.js';
import {
  buildTombstone,
  getLaterTime,
  pullRecords,
  pushRecords,
  RECORD_BUILDERS,
} from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const api = await startTestServer();
const client = await api.signIn();
beforeEach(() => api.database.query('DELETE FROM records'));
after(() => api.close());

const pushEntries = (...records) => pushRecords(client, 'entries', records);
const pushChildren = (...records) => pushRecords(client, 'children', records);
const pullEntries = () => pullRecords(client, 'entries');
const buildEntries = (length) => Array.from({ length }, () => buildEntry());

for (const [collection, buildRecord] of Object.entries(RECORD_BUILDERS)) {
  test(`returns pushed ${collection} unchanged`, async () => {
    const record = buildRecord();

    await pushRecords(client, collection, [record]);

    assert.deepEqual(await pullRecords(client, collection), [record]);
  });
}

for (const note of ["'); DROP TABLE records; --", 'a\0b', 'half \ud83d', '{"a","b\\"} 👶']) {
  test(`stores the note ${JSON.stringify(note)} verbatim`, async () => {
    await pushEntries(buildEntry({ note }));

    assert.equal((await pullEntries())[0].note, note);
  });
}

test('drops fields that belong only on the phone', async () => {
  const child = buildChild();

  await pushChildren({ ...child, localPhotoPath: 'photos/a.jpg', isPending: true });

  assert.deepEqual(await pullRecords(client, 'children'), [child]);
});

for (const photoUri of ['file:///photos/a.jpg', `https://example.com/media/${randomUUID()}`]) {
  test(`rejects a photoUri that starts with ${photoUri.slice(0, 5)}`, async () => {
    const { body } = await client.put('/children', { records: [buildChild({ photoUri })] });

    assert.equal(body.rejectedRecords[0].code, 'invalid_photo_uri');
  });
}

test('names the field of a rejected record', async () => {
  const entry = buildEntry({ type: 'bottle', amountMl: 600 });

  const { body } = await client.put('/entries', { records: [entry] });

  assert.equal(body.rejectedRecords[0].id, entry.id);
  assert.match(body.rejectedRecords[0].message, /^amountMl: /);
});

test('stores the valid records of a batch with invalid ones', async () => {
  const entry = buildEntry();

  await client.put('/entries', { records: [null, 7, { id: 'x' }, entry] });

  assert.deepEqual(await pullEntries(), [entry]);
});

test('accepts an entry in the future', async () => {
  await pushEntries(buildEntry({ startAt: '2099-01-01T00:00:00Z' }));

  assert.equal((await pullEntries()).length, 1);
});

test('refuses a batch above 500 records', async () => {
  const { status, body } = await client.put('/entries', { records: buildEntries(501) });

  assert.equal(status, 400);
  assert.match(body.error.message, /500/);
});

for (const sinceRevision of ['-1', 'abc', '1.5', '1e30']) {
  test(`refuses sinceRevision=${sinceRevision}`, async () => {
    const { status } = await client.get(`/entries?sinceRevision=${sinceRevision}`);

    assert.equal(status, 400);
  });
}

for (const [minutes, expectedNote] of [
  [4, 'stored'],
  [5, 'stored'],
  [6, 'incoming'],
]) {
  test(`keeps the ${expectedNote} version when minute ${minutes} is pushed over minute 5`, async () => {
    const entry = buildEntry({ note: 'stored', updatedAt: getLaterTime(5) });
    await pushEntries(entry);

    await pushEntries({ ...entry, note: 'incoming', updatedAt: getLaterTime(minutes) });

    assert.equal((await pullEntries())[0].note, expectedNote);
  });
}

test('keeps the later of two versions in one batch', async () => {
  const entry = buildEntry();
  const laterEntry = { ...entry, updatedAt: getLaterTime(1) };

  await pushEntries(laterEntry, entry);

  assert.deepEqual(await pullEntries(), [laterEntry]);
});

test('reports no change after a repeated push', async () => {
  const entry = buildEntry();
  await pushEntries(entry);
  const { revision } = (await client.get('/entries')).body;

  await pushEntries(entry);

  const { body } = await client.get(`/entries?sinceRevision=${revision}`);
  assert.deepEqual(body, { records: [], revision, hasMore: false });
});

test('keeps none of the content in a tombstone', async () => {
  const entry = buildEntry({ note: 'private' });
  const tombstone = buildTombstone(entry, getLaterTime(1));

  await pushEntries(entry, { ...entry, ...tombstone });

  assert.deepEqual(await pullEntries(), [tombstone]);
});

test('ignores a write that is older than the tombstone', async () => {
  const entry = buildEntry();
  const tombstone = buildTombstone(entry, getLaterTime(1));
  await pushEntries(tombstone);

  await pushEntries(entry);

  assert.deepEqual(await pullEntries(), [tombstone]);
});

test('restores a record with a write later than the tombstone', async () => {
  const entry = buildEntry({ updatedAt: getLaterTime(2) });
  await pushEntries(buildTombstone(entry, getLaterTime(1)));

  await pushEntries(entry);

  assert.deepEqual(await pullEntries(), [entry]);
});

test("deletes only the deleted child's records", async () => {
  const siblingEntry = buildEntry({ childId: randomUUID() });
  await pushEntries(buildEntry(), siblingEntry);

  await pushChildren(buildTombstone(buildChild(), getLaterTime(1)));

  assert.deepEqual(await pullEntries(), [siblingEntry]);
});

test('ignores a new record of a deleted child', async () => {
  await pushChildren(buildTombstone(buildChild(), getLaterTime(1)));

  await pushEntries(buildEntry({ updatedAt: getLaterTime(2) }));

  assert.deepEqual(await pullEntries(), []);
});

test('keeps a child deleted regardless of later edits', async () => {
  const tombstone = buildTombstone(buildChild(), getLaterTime(1));
  await pushChildren(buildChild({ updatedAt: getLaterTime(2) }));

  await pushChildren(tombstone);
  await pushChildren(buildChild({ updatedAt: getLaterTime(3) }));

  assert.deepEqual(await pullRecords(client, 'children'), [tombstone]);
});

test('returns at most 1,000 records in a page', async () => {
  await Promise.all([500, 500, 1].map((length) => pushEntries(...buildEntries(length))));

  const firstPage = (await client.get('/entries?sinceRevision=0')).body;
  const secondPage = (await client.get(`/entries?sinceRevision=${firstPage.revision}`)).body;

  assert.deepEqual([firstPage.records.length, firstPage.hasMore], [1000, true]);
  assert.deepEqual([secondPage.records.length, secondPage.hasMore], [1, false]);
});

test('misses no record when pulling during eight concurrent writers', async () => {
  const account = { id: client.accountId, familyId: client.familyId };
  const pulledIds = new Set();
  let sinceRevision = 0;
  let activeWriterCount = 8;
  async function pullChanges() {
    const { body } = await client.get(`/entries?sinceRevision=${sinceRevision}`);
    body.records.forEach((record) => pulledIds.add(record.id));
    sinceRevision = body.revision;
  }
  async function runWriter() {
    for (const entry of buildEntries(25)) {
      // The route would combine these writes; separate instances cannot.
      await upsertRecords(api.database, { account, collection: 'entries', records: [entry] });
    }
    activeWriterCount -= 1;
  }

  const writers = Array.from({ length: activeWriterCount }, runWriter);
  while (activeWriterCount > 0) {
    await pullChanges();
  }
  await Promise.all([...writers, pullChanges()]);

  assert.equal(pulledIds.size, 200);
});
