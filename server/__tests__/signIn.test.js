import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time.js';
import { createApiClient, createEmail } from './support/apiClient.js';
import { startTestServer } from './support/testServer.js';

const api = await startTestServer();
after(() => api.close());

const requestCode = (email) => createApiClient(api.url).post('/auth/code', { email });
const verifyCode = (body) => api.anonymousClient.post('/auth/verify', body);
const repeatConcurrently = (length, sendRequest) =>
  Promise.all(Array.from({ length }, sendRequest));
const countStatus = (responses, expectedStatus) =>
  responses.filter(({ status }) => status === expectedStatus).length;

async function receiveCode(email = createEmail()) {
  await requestCode(email);
  const code = api.mailSink.getLastCode(email);
  return { email, code, incorrectCode: code === '000000' ? '111111' : '000000' };
}

test('mails a six-digit code', async () => {
  const { code } = await receiveCode();

  assert.match(code, /^\d{6}$/);
});

test('exchanges the mailed code for a 256-bit token', async () => {
  const { email, code } = await receiveCode();

  const { body } = await verifyCode({ email, code });

  assert.equal(Buffer.from(body.token, 'base64url').length, 32);
});

test('answers 204 whether or not the address has an account', async () => {
  const { email } = await api.signIn();

  const responses = [await requestCode(email), await requestCode(createEmail())];

  assert.equal(countStatus(responses, 204), 2);
});

test('treats a padded, uppercase address as the same account', async () => {
  const { email, familyId } = await api.signIn();
  const typedEmail = ` ${email.toUpperCase()} `;
  await requestCode(typedEmail);

  const { body } = await verifyCode({ email: typedEmail, code: api.mailSink.getLastCode(email) });

  assert.equal(body.familyId, familyId);
});

test('accepts a code pasted with spaces', async () => {
  const { email, code } = await receiveCode();

  const { status } = await verifyCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });

  assert.equal(status, 200);
});

for (const email of ['parent', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@x.com']) {
  test(`rejects the address ${JSON.stringify(email)}`, async () => {
    const { status, body } = await requestCode(email);

    assert.equal(status, 400);
    assert.match(body.error.message, /email/);
  });
}

test('rejects an incorrect code', async () => {
  const { email, incorrectCode } = await receiveCode();

  const { status, body } = await verifyCode({ email, code: incorrectCode });

  assert.deepEqual([status, body.error.code], [400, 'invalid_code']);
});

test('rejects a code after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  api.clock.advanceTime(10 * MINUTE_MS);

  const { status } = await verifyCode({ email, code });

  assert.equal(status, 400);
});

test('accepts a code once under concurrent requests', async () => {
  const { email, code } = await receiveCode();

  const responses = await repeatConcurrently(5, () => verifyCode({ email, code }));

  assert.equal(countStatus(responses, 200), 1);
});

for (const [failedAttemptCount, expectedStatus] of [
  [4, 200],
  [5, 400],
]) {
  test(`answers ${expectedStatus} after ${failedAttemptCount} concurrent failed attempts`, async () => {
    const { email, code, incorrectCode } = await receiveCode();
    await repeatConcurrently(failedAttemptCount, () => verifyCode({ email, code: incorrectCode }));

    const { status } = await verifyCode({ email, code });

    assert.equal(status, expectedStatus);
  });
}

test('sends at most 5 codes an hour to one address', async () => {
  const email = createEmail();

  const responses = await repeatConcurrently(8, () => requestCode(email));

  assert.deepEqual([countStatus(responses, 204), countStatus(responses, 429)], [5, 3]);
});

test('sends a code again when the hour has passed', async () => {
  const email = createEmail();
  await repeatConcurrently(6, () => requestCode(email));
  api.clock.advanceTime(HOUR_MS);

  const { status } = await requestCode(email);

  assert.equal(status, 204);
});

test('sends at most 60 codes an hour for one IP address', async () => {
  const client = createApiClient(api.url);

  const responses = await repeatConcurrently(62, () =>
    client.post('/auth/code', { email: createEmail() }),
  );

  assert.equal(countStatus(responses, 429), 2);
});

for (const [timeZone, expectedTimeZone] of [
  ['Europe/Berlin', 'Europe/Berlin'],
  ['Unknown/Zone', 'UTC'],
  [undefined, 'UTC'],
]) {
  test(`stores timeZone ${timeZone} as ${expectedTimeZone}`, async () => {
    const { accountId } = await api.signIn({ timeZone });

    const { rows } = await api.database.query('SELECT time_zone FROM accounts WHERE id = $1', [
      accountId,
    ]);

    assert.equal(rows[0].time_zone, expectedTimeZone);
  });
}
