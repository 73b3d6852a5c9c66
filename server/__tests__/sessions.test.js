import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '../../src/domain/time.js';
import { deleteExpiredRows } from '../cleanup.js';
import { createApiClient, createEmail } from './support/apiClient.js';
import { createInvitationCode } from './support/fixtures.js';
import { dumpDatabase, startTestServer } from './support/testServer.js';

const api = await startTestServer();
after(() => api.close());

const getStatus = async (client) => (await client.get('/family')).status;
const containsWord = (text, word) => new RegExp(`(?<![\\w.])${word}(?!\\w)`).test(text);

async function createSecrets() {
  const client = await api.signIn();
  await api.anonymousClient.post('/auth/code', { email: client.email });
  const signInCode = api.mailSink.getLastCode(client.email);
  return { client, secrets: [client.token, signInCode, await createInvitationCode(client)] };
}

test('resolves concurrent requests to their own accounts', async () => {
  const unknownClient = createApiClient(api.url, { token: 'unknown-token' });
  const clients = Array(10)
    .fill([await api.signIn(), await api.signIn(), unknownClient])
    .flat();

  const responses = await Promise.all(clients.map((client) => client.get('/family')));

  assert.deepEqual(
    responses.map(({ body }) => body.familyId),
    clients.map(({ familyId }) => familyId),
  );
});

test('signs out only the requesting session', async () => {
  const firstPhone = await api.signIn();
  const secondPhone = await api.signIn({ email: firstPhone.email });

  await firstPhone.delete('/auth/session');

  assert.deepEqual([await getStatus(firstPhone), await getStatus(secondPhone)], [401, 200]);
});

test('revokes every session of a deleted account', async () => {
  const firstPhone = await api.signIn();
  const secondPhone = await api.signIn({ email: firstPhone.email });

  await firstPhone.delete('/account');

  assert.equal(await getStatus(secondPhone), 401);
});

test('expires a session after 180 days without use', async () => {
  const client = await api.signIn();

  api.clock.advanceTime(180 * DAY_MS);

  assert.equal(await getStatus(client), 401);
});

test('renews a session on use', async () => {
  const client = await api.signIn();
  api.clock.advanceTime(179 * DAY_MS);
  await getStatus(client);

  api.clock.advanceTime(179 * DAY_MS);

  assert.equal(await getStatus(client), 200);
});

test('stores no token or code in plaintext', async () => {
  const { secrets } = await createSecrets();

  const dump = await dumpDatabase(api.database);

  const isStored = (secret) =>
    containsWord(dump, secret) || dump.includes(Buffer.from(secret).toString('hex'));
  assert.deepEqual(secrets.filter(isStored), []);
});

test('logs no token, code or address', async () => {
  const { client, secrets } = await createSecrets();

  const log = api.logLines.join('');

  assert.match(log, /\/auth\/verify/);
  assert.deepEqual(
    [...secrets, client.email].filter((secret) => containsWord(log, secret)),
    [],
  );
});

test('deletes the address of an unused sign-in code after it expires', async () => {
  const email = createEmail();
  await api.anonymousClient.post('/auth/code', { email });
  api.clock.advanceTime(DAY_MS);

  await deleteExpiredRows(api);

  assert.equal((await dumpDatabase(api.database)).includes(email), false);
});

test('answers 503 without logging the address when the SMTP server is down', async (context) => {
  const isolatedApi = await startTestServer();
  context.after(() => isolatedApi.close());
  await isolatedApi.mailSink.close();
  const email = createEmail();

  const { status, body } = await isolatedApi.anonymousClient.post('/auth/code', { email });

  assert.deepEqual([status, body.error.code], [503, 'mail_unavailable']);
  assert.equal(isolatedApi.logLines.join('').includes(email), false);
});
