import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { after, beforeEach, test } from 'node:test';
import { CHILD_ID } from '../../test/records.js';
import { createApiClient } from './support/apiClient.js';
import {
  buildTombstone,
  createTwoMemberFamily,
  getLaterTime,
  pullRecords,
  pushRecords,
  RECORD_BUILDERS,
  uploadPhoto,
} from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const PUBLIC_ROUTES = ['GET /health', 'POST /auth/code', 'POST /auth/verify'];
const COLLECTIONS = Object.keys(RECORD_BUILDERS);
const PRIVATE_TEXT = 'Private-family-text';

const registeredRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => registeredRoutes.push(`${method} ${url}`));
});

const api = await startTestServer();
after(() => api.close());

const { inviter: owner } = await createTwoMemberFamily(api);
const photoUri = await uploadPhoto(owner);
const photoBytes = (await owner.get(photoUri)).body;
const privateFields = { name: PRIVATE_TEXT, note: PRIVATE_TEXT, reason: PRIVATE_TEXT, photoUri };
const photoForm = new FormData();
photoForm.append('file', new Blob([photoBytes]), photoUri);

// For each route, the request with which an account of another family targets the owner's data.
const OUTSIDER_REQUESTS = {
  'DELETE /auth/session': {},
  'DELETE /account': {},
  'POST /media': { body: photoForm },
  'GET /media/:id': { path: photoUri },
  'GET /family': {},
  'POST /family/invitations': { body: { familyId: owner.familyId } },
  'POST /family/invitations/preview': { body: { code: '22222222' } },
  'POST /family/members': { body: { code: '22222222', familyId: owner.familyId } },
  'DELETE /family/members/:id': { path: `/family/members/${owner.accountId}` },
  'POST /chat': { body: { childId: CHILD_ID, text: 'She is not breathing', summary: '' } },
  'POST /chat/reports': { body: { text: 'A reply' } },
  'PUT /entitlement': { body: { platform: 'ios', purchaseReceipt: 'receipt' } },
};
for (const collection of COLLECTIONS) {
  const record = RECORD_BUILDERS[collection](privateFields);
  await pushRecords(owner, collection, [record]);
  OUTSIDER_REQUESTS[`GET /${collection}`] = {};
  OUTSIDER_REQUESTS[`PUT /${collection}`] = {
    body: { records: [buildTombstone(record, getLaterTime(1))] },
  };
}

const protectedRoutes = registeredRoutes.filter(
  (route) => !route.startsWith('HEAD') && !PUBLIC_ROUTES.includes(route),
);

function sendRouteRequest(client, route, headers) {
  assert.ok(OUTSIDER_REQUESTS[route], `Add ${route} to OUTSIDER_REQUESTS`);
  const [method, routePath] = route.split(' ');
  const { path = routePath, body } = OUTSIDER_REQUESTS[route];
  return client.sendRequest(method, path, body, headers);
}

async function readOwnerData() {
  const paths = ['/family', photoUri, ...COLLECTIONS.map((collection) => `/${collection}`)];
  return Promise.all(paths.map(async (path) => (await owner.get(path)).body));
}

const expectedOwnerData = await readOwnerData();
const sharedOutsider = await api.signIn();
beforeEach(() =>
  api.database.query('DELETE FROM records WHERE family_id = $1', [sharedOutsider.familyId]),
);

test('finds the registered routes', () => {
  assert.ok(protectedRoutes.includes('PUT /entries'));
});

for (const route of protectedRoutes) {
  test(`${route} answers 401 without a valid token`, async () => {
    for (const token of [undefined, 'unknown-token']) {
      const { status, body } = await sendRouteRequest(createApiClient(api.url, { token }), route);

      assert.deepEqual([status, body.error.code], [401, 'unauthorized']);
    }
  });

  test(`${route} answers 409 for another family's X-Family-Id`, async () => {
    const headers = { 'X-Family-Id': owner.familyId };

    const { status } = await sendRouteRequest(sharedOutsider, route, headers);

    assert.equal(status, 409);
    assert.equal((await sharedOutsider.get('/family')).body.recordCount, 0);
  });

  test(`${route} gives no access to another family's data`, async () => {
    const outsider = route.startsWith('DELETE') ? await api.signIn() : sharedOutsider;

    const { body } = await sendRouteRequest(outsider, route);

    assert.doesNotMatch(
      JSON.stringify(body),
      new RegExp([PRIVATE_TEXT, owner.email, owner.familyId].join('|')),
    );
    assert.notDeepEqual(body, photoBytes);
    assert.deepEqual(await readOwnerData(), expectedOwnerData);
  });
}

test('stores a record under an id that another family uses', async () => {
  const outsider = await api.signIn();
  const child = RECORD_BUILDERS.children({ name: 'Noah' });

  await pushRecords(outsider, 'children', [child]);

  assert.deepEqual(await pullRecords(outsider, 'children'), [child]);
});

test('answers an unknown route in the error format', async () => {
  const { status, body } = await owner.get('/dev/sign-in-code');

  assert.deepEqual([status, body.error.code], [404, 'not_found']);
});
