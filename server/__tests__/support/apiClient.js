import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';

export const createEmail = () => `parent-${randomUUID()}@example.com`;

// Each client claims its own address, so that one test does not consume another's per-IP limit.
const createIpAddress = () => `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;

/** Each method resolves to `{ status, headers, body }`. A non-JSON body is a Buffer. */
export function createApiClient(baseUrl, { token, ipAddress = createIpAddress() } = {}) {
  async function sendRequest(method, path, body, headers) {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        'X-Forwarded-For': ipAddress,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJsonRequest && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJsonRequest ? JSON.stringify(body) : body,
    });
    const isJsonResponse = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonResponse ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    delete: (path, headers) => sendRequest('DELETE', path, undefined, headers),
  };
}

/** Signs in with the mailed code. The client also has `email`, `token` and `familyId`. */
export async function signInClient(baseUrl, mailSink, { email = createEmail(), timeZone } = {}) {
  const anonymousClient = createApiClient(baseUrl);
  await anonymousClient.post('/auth/code', { email });
  const code = mailSink.getLastCode(email);
  const { status, body } = await anonymousClient.post('/auth/verify', { email, code, timeZone });
  assert.equal(status, 200, `sign-in failed: ${JSON.stringify(body)}`);
  return { ...createApiClient(baseUrl, { token: body.token }), ...body, email };
}
