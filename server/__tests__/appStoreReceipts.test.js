import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { encodeFakeReceipt } from '../../dev/fakeReceipt.js';
import { DAY_MS } from '../../src/domain/time.js';
import { hasActiveEntitlement } from '../billing/entitlements.js';
import { createAppStoreSigner } from './support/appStoreSigner.js';
import { writeTemporaryFile } from './support/temporaryFile.js';
import { startTestServer } from './support/testServer.js';

const BUNDLE_ID = 'app.fennlet.test';
const NOW_MS = Date.parse('2026-03-10T12:00:00.000Z');
const YESTERDAY_MS = NOW_MS - DAY_MS;
const TOMORROW_MS = NOW_MS + DAY_MS;

const signer = createAppStoreSigner();
const api = await startTestServer({
  environment: {
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_APP_ID: '1234567890',
    APPLE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(signer.rootCertificate.raw),
  },
});
after(() => api.close());

let client;
let originalTransactionId;

beforeEach(async () => {
  api.clock.setTime(NOW_MS);
  client = await api.signIn();
  originalTransactionId = randomUUID();
});

const buildTransaction = (fields) => ({
  bundleId: BUNDLE_ID,
  environment: 'Production',
  productId: 'fennlet_pro_monthly',
  originalTransactionId,
  expiresDate: TOMORROW_MS,
  signedDate: YESTERDAY_MS,
  ...fields,
});

const sendReceipt = (receipt, sender = client) =>
  sender.put('/entitlement', { platform: 'ios', ...receipt });

const sendTransaction = async (fields, sender) =>
  sendReceipt({ purchaseReceipt: await signer.signPayload(buildTransaction(fields)) }, sender);

const isAccountPro = ({ accountId }) =>
  hasActiveEntitlement(api.database, accountId, api.clock.now());

function assertInvalidReceipt({ status, body }) {
  assert.deepEqual([status, body.error?.code], [400, 'invalid_receipt']);
}

describe('verification', () => {
  for (const environment of ['Production', 'Sandbox']) {
    test(`grants Pro for a ${environment} transaction`, async () => {
      const { body } = await sendTransaction({ environment });

      assert.deepEqual(body, { isPro: true, expiresAt: '2026-03-11T12:00:00.000Z' });
    });
  }

  for (const [description, fields] of [
    ['an expired', { expiresDate: YESTERDAY_MS }],
    ['a revoked', { revocationDate: YESTERDAY_MS }],
  ]) {
    test(`denies Pro for ${description} transaction`, async () => {
      const { body } = await sendTransaction(fields);

      assert.equal(body.isPro, false);
    });
  }

  for (const [description, fields] of [
    ['of another product', { productId: 'other_product' }],
    ['of another app', { bundleId: 'other.app' }],
    ['without expiresDate', { expiresDate: undefined }],
    ['from the Xcode environment', { environment: 'Xcode' }],
  ]) {
    test(`rejects a transaction ${description}`, async () => {
      assertInvalidReceipt(await sendTransaction(fields));
    });
  }

  test('rejects a transaction signed under another root certificate', async () => {
    const purchaseReceipt = await createAppStoreSigner().signPayload(buildTransaction());

    assertInvalidReceipt(await sendReceipt({ purchaseReceipt }));
  });

  test('rejects a payload that does not match its signature', async () => {
    const expiredReceipt = await signer.signPayload(
      buildTransaction({ expiresDate: YESTERDAY_MS }),
    );
    const [header, , signature] = expiredReceipt.split('.');
    const payload = Buffer.from(JSON.stringify(buildTransaction())).toString('base64url');

    assertInvalidReceipt(
      await sendReceipt({ purchaseReceipt: `${header}.${payload}.${signature}` }),
    );
  });

  test('rejects a receipt of the fake store', async () => {
    const purchaseReceipt = encodeFakeReceipt({ purchaseId: 'fake', isPro: true });

    assertInvalidReceipt(await sendReceipt({ purchaseReceipt }));
  });
});

describe('grace period', () => {
  const sendGracePeriodReceipt = async (renewalFields) =>
    sendReceipt({
      purchaseReceipt: await signer.signPayload(buildTransaction({ expiresDate: YESTERDAY_MS })),
      renewalReceipt: await signer.signPayload({
        environment: 'Production',
        originalTransactionId,
        gracePeriodExpiresDate: TOMORROW_MS,
        signedDate: NOW_MS,
        ...renewalFields,
      }),
    });

  test('grants Pro until gracePeriodExpiresDate', async () => {
    const { body } = await sendGracePeriodReceipt();

    assert.deepEqual(body, { isPro: true, expiresAt: '2026-03-11T12:00:00.000Z' });
  });

  test('rejects the renewal information of another subscription', async () => {
    assertInvalidReceipt(await sendGracePeriodReceipt({ originalTransactionId: 'other' }));
  });
});

describe('stored entitlement', () => {
  const REFUND = { revocationDate: NOW_MS, signedDate: NOW_MS };

  test('ends at expiresDate', async () => {
    await sendTransaction();

    api.clock.setTime(TOMORROW_MS);

    assert.equal(await isAccountPro(client), false);
  });

  test('is extended by a renewal', async () => {
    await sendTransaction();

    await sendTransaction({ expiresDate: TOMORROW_MS + DAY_MS, signedDate: NOW_MS });
    api.clock.setTime(TOMORROW_MS);

    assert.equal(await isAccountPro(client), true);
  });

  test('ends with a refund', async () => {
    await sendTransaction();

    await sendTransaction(REFUND);

    assert.equal(await isAccountPro(client), false);
  });

  test('is not restored by a receipt signed before the refund', async () => {
    await sendTransaction(REFUND);

    const { body } = await sendTransaction();

    assert.equal(body.isPro, false);
  });

  test('moves to the account that last sent the receipt', async () => {
    const otherClient = await api.signIn();
    await sendTransaction();

    await sendTransaction({}, otherClient);

    assert.deepEqual([await isAccountPro(client), await isAccountPro(otherClient)], [false, true]);
  });

  test('is not moved by the receipt of an expired period', async () => {
    await sendTransaction({ signedDate: NOW_MS });

    await sendTransaction({ expiresDate: YESTERDAY_MS }, await api.signIn());

    assert.equal(await isAccountPro(client), true);
  });

  test('belongs to one account after concurrent requests', async () => {
    const clients = [client, await api.signIn(), await api.signIn()];

    await Promise.all(clients.map((sender) => sendTransaction({}, sender)));

    const proFlags = await Promise.all(clients.map(isAccountPro));
    assert.equal(proFlags.filter(Boolean).length, 1);
  });
});
