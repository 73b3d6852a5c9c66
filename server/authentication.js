import { ApiError, createFamilyChangedError } from './errors.js';
import { createSessionReader } from './repositories/sessions.js';
import { hashToken } from './secrets.js';

/**
 * Requires a bearer token on every route without `config.isPublic`, and sets `request.account` to
 * `{ id, email, familyId, timeZone }`.
 */
export function requireAuthentication(server, services) {
  const { resumeSession } = createSessionReader(services);
  server.decorateRequest('account', null);
  server.decorateRequest('tokenHash', null);

  server.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) {
      request.tokenHash = hashToken(token);
      request.account = await resumeSession(request.tokenHash);
    }
    if (!request.account) {
      throw new ApiError(401, 'unauthorized', 'The bearer token is missing, revoked or expired', {
        headers: { 'WWW-Authenticate': 'Bearer' },
      });
    }
    const expectedFamilyId = request.headers['x-family-id'];
    if (expectedFamilyId !== undefined && expectedFamilyId !== request.account.familyId) {
      throw createFamilyChangedError();
    }
  });
}
