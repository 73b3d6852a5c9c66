import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { encodeFakeReceipt } from '../../dev/fakeReceipt.js';
import { billingConfigSchema } from '../billing/config.js';
import { hasActiveEntitlement } from '../billing/entitlements.js';
import { createReceiptVerifiers } from '../billing/receiptVerifiers.js';
import { startMockPlayApi } from './support/mockPlayApi.js';
import { writeTemporaryFile } from './support/temporaryFile.js';
import { startTestServer } from './support/testServer.js';

const PACKAGE_NAME = 'app.fennlet.test';
const FUTURE_INSTANT = '2100-01-01T00:00:00.000Z';
const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

const playApi = await startMockPlayApi({ packageName: PACKAGE_NAME });
const config = billingConfigSchema.parse({
  GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeTemporaryFile(JSON.stringify(playApi.serviceAccountKey)),
});
const receiptVerifiers = createReceiptVerifiers(config, { playApiUrl: playApi.url });
const api = await startTestServer({ services: { receiptVerifiers } });
after(() => Promise.all([api.close(), playApi.close()]));

let client;

beforeEach(async () => {
  client = await api.signIn();
});

/** Returns the purchase token. */
function saveSubscription({
  purchaseToken = randomUUID(),
  state = 'ACTIVE',
  linkedPurchaseToken,
  ...lineItem
} = {}) {
  const body = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    linkedPurchaseToken,
    lineItems: [{ productId: 'fennlet_pro_yearly', expiryTime: FUTURE_INSTANT, ...lineItem }],
  };
  playApi.setResponse(purchaseToken, { status: 200, body });
  return purchaseToken;
}

const sendToken = (purchaseReceipt, sender = client) =>
  sender.put('/entitlement', { platform: 'android', purchaseReceipt });

const isClientPro = () => hasActiveEntitlement(api.database, client.accountId, api.clock.now());

for (const state of ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD']) {
  test(`grants Pro until expiryTime in state ${state}`, async () => {
    const { body } = await sendToken(saveSubscription({ state }));

    assert.deepEqual(body, { isPro: true, expiresAt: FUTURE_INSTANT });
  });
}

for (const [description, fields] of [
  ['on hold', { state: 'ON_HOLD' }],
  ['that is paused', { state: 'PAUSED' }],
  ['that was revoked', { state: 'EXPIRED' }],
  ['with a pending payment', { state: 'PENDING', expiryTime: undefined }],
  ['past its expiryTime', { state: 'CANCELED', expiryTime: PAST_INSTANT }],
]) {
  test(`denies Pro for a subscription ${description}`, async () => {
    const { body } = await sendToken(saveSubscription(fields));

    assert.equal(body.isPro, false);
  });
}

test('rejects a subscription to another product', async () => {
  const { body } = await sendToken(saveSubscription({ productId: 'other_product' }));

  assert.equal(body.error.code, 'invalid_receipt');
});

test('rejects a receipt of the fake store', async () => {
  const { body } = await sendToken(encodeFakeReceipt({ purchaseId: 'fake', isPro: true }));

  assert.equal(body.error.code, 'invalid_receipt');
});

for (const [upstreamStatus, expectedStatus] of [
  [400, 400],
  [410, 400],
  [401, 503],
  [403, 503],
  [429, 503],
  [500, 503],
]) {
  test(`answers ${expectedStatus} when the Play API answers ${upstreamStatus}`, async () => {
    playApi.setResponse('failing-token', { status: upstreamStatus });

    const { status } = await sendToken('failing-token');

    assert.equal(status, expectedStatus);
  });
}

test('keeps Pro while the Play API fails', async () => {
  const purchaseToken = saveSubscription();
  await sendToken(purchaseToken);
  playApi.setResponse(purchaseToken, { status: 500 });

  await sendToken(purchaseToken);

  assert.equal(await isClientPro(), true);
});

test('ends Pro when a resent token has been revoked', async () => {
  const purchaseToken = saveSubscription();
  await sendToken(purchaseToken);

  await sendToken(saveSubscription({ purchaseToken, state: 'EXPIRED' }));

  assert.equal(await isClientPro(), false);
});

test('ends the entitlement of a token that a plan change replaced', async () => {
  const linkedPurchaseToken = saveSubscription();
  await sendToken(linkedPurchaseToken);

  await sendToken(saveSubscription({ linkedPurchaseToken }), await api.signIn());

  assert.equal(await isClientPro(), false);
});

test('keeps the previous purchase while a plan change is pending', async () => {
  const linkedPurchaseToken = saveSubscription();
  await sendToken(linkedPurchaseToken);

  await sendToken(saveSubscription({ linkedPurchaseToken, state: 'PENDING' }));

  assert.equal(await isClientPro(), true);
});

test('reuses the access token', async () => {
  await sendToken(saveSubscription());
  const expectedTokenCount = playApi.accessTokens.size;

  await sendToken(saveSubscription());

  assert.equal(playApi.accessTokens.size, expectedTokenCount);
});

test('replaces an access token that the Play API rejected', async () => {
  await sendToken(saveSubscription());
  playApi.accessTokens.clear();
  await sendToken(saveSubscription());

  const { status } = await sendToken(saveSubscription());

  assert.equal(status, 200);
});

test('logs no purchase token', async () => {
  playApi.setResponse('secret-purchase-token', { status: 500 });

  await sendToken('secret-purchase-token');

  assert.doesNotMatch(api.logLines.join(''), /secret-purchase-token/);
});
