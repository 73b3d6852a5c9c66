import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailSink } from '../../dev/server/mailSink.js';
import { createTemporaryDatabase } from '../../dev/server/postgres.js';
import { buildEntry } from '../../test/records.js';
import { createApiClient, createEmail, signInClient } from './support/apiClient.js';
import { pullRecords, pushRecords, uploadPhoto } from './support/fixtures.js';
import { startServerProcess } from './support/processes.js';

// Both processes start together on an empty database, so they also race to apply the migrations.
const database = await createTemporaryDatabase();
const mailSink = await startMailSink();
const environment = { ...mailSink.environment, DATABASE_URL: database.url };
const instances = await Promise.all([
  startServerProcess(environment),
  startServerProcess(environment),
]);
after(async () => {
  await Promise.all([...instances.map((instance) => instance.stop()), mailSink.close()]);
  await database.drop();
});

const createClients = (token) => instances.map(({ url }) => createApiClient(url, { token }));
const signInClients = async () =>
  createClients((await signInClient(instances[0].url, mailSink)).token);

test('verifies a code that the other instance sent', async () => {
  const [first, second] = createClients();
  const email = createEmail();
  await first.post('/auth/code', { email });

  const { status } = await second.post('/auth/verify', {
    email,
    code: mailSink.getLastCode(email),
  });

  assert.equal(status, 200);
});

test('shares the limit of 5 codes an hour', async () => {
  const clients = createClients();
  const email = createEmail();

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) => clients[index % 2].post('/auth/code', { email })),
  );

  assert.equal(responses.filter(({ status }) => status === 204).length, 5);
});

test('refuses a session that ended on the other instance', async () => {
  const [first, second] = await signInClients();
  await second.get('/family');

  await first.delete('/auth/session');

  assert.equal((await second.get('/family')).status, 401);
});

test('returns concurrent writes in the same order on both instances', async () => {
  const clients = await signInClients();

  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      pushRecords(clients[index % 2], 'entries', [buildEntry()]),
    ),
  );

  const firstRecords = await pullRecords(clients[0], 'entries');
  assert.equal(firstRecords.length, 40);
  assert.deepEqual(await pullRecords(clients[1], 'entries'), firstRecords);
});

test('serves a photo uploaded to the other instance', async () => {
  const [first, second] = await signInClients();

  const { status } = await second.get(await uploadPhoto(first));

  assert.equal(status, 200);
});
