import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { encodeFakeReceipt } from '../../dev/fakeReceipt.js';
import { billingConfigSchema } from '../billing/config.js';
import { startTestServer } from './support/testServer.js';

const FAKE_RECEIPT = encodeFakeReceipt({ purchaseId: 'fake', isPro: true });

const api = await startTestServer();
const client = await api.signIn();
after(() => api.close());

describe('PUT /entitlement', () => {
  test('requires a session', async () => {
    const receipt = { platform: 'ios', purchaseReceipt: FAKE_RECEIPT };

    const { status } = await api.anonymousClient.put('/entitlement', receipt);

    assert.equal(status, 401);
  });

  for (const platform of ['ios', 'android']) {
    test(`answers 503 for ${platform} when its store is not configured`, async () => {
      const { status } = await client.put('/entitlement', {
        platform,
        purchaseReceipt: FAKE_RECEIPT,
      });

      assert.equal(status, 503);
    });
  }

  for (const [description, receipt] of [
    ['an unknown platform', { platform: 'web', purchaseReceipt: 'receipt' }],
    ['a missing purchaseReceipt', { platform: 'ios', isPro: true }],
    ['an empty purchaseReceipt', { platform: 'ios', purchaseReceipt: '' }],
    ['an oversized purchaseReceipt', { platform: 'ios', purchaseReceipt: 'a'.repeat(20_001) }],
  ]) {
    test(`answers 400 for ${description}`, async () => {
      const { status } = await client.put('/entitlement', receipt);

      assert.equal(status, 400);
    });
  }
});

describe('billing configuration', () => {
  const listInvalidNames = (variables) =>
    billingConfigSchema.safeParse(variables).error.issues.map(({ path }) => path[0]);

  test('names the variables that a partly configured store lacks', () => {
    const invalidNames = listInvalidNames({ APPLE_BUNDLE_ID: 'app.fennlet' });

    assert.deepEqual(invalidNames, ['APPLE_APP_ID', 'APPLE_ROOT_CERTIFICATE_FILE']);
  });

  test('names a variable whose file is missing', () => {
    const invalidNames = listInvalidNames({
      GOOGLE_PLAY_PACKAGE_NAME: 'app.fennlet',
      GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: 'missing.json',
    });

    assert.deepEqual(invalidNames, ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE']);
  });
});
