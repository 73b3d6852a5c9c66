import { after, beforeEach } from 'node:test';
import { startFakeModelServer } from '../../../dev/server/fakeModelServer.js';
import { createFakeReceiptVerifiers } from '../../../dev/server/fakeReceiptVerifier.js';
import { startTestServer } from './testServer.js';

/** Starts the API and a fake model server for one test file. Each test starts in normal mode. */
export async function startChatServer() {
  const modelServer = await startFakeModelServer();
  const api = await startTestServer({
    environment: modelServer.environment,
    services: { receiptVerifiers: createFakeReceiptVerifiers() },
  });
  beforeEach(() => {
    modelServer.setMode('normal');
    modelServer.requestBodies.length = 0;
  });
  after(() => Promise.all([modelServer.close(), api.close()]));
  return { api, modelServer };
}
