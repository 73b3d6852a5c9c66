import { ApiError } from '../errors.js';

export async function registerHealthRoutes(server, { database }) {
  server.get('/health', { config: { isPublic: true }, logLevel: 'silent' }, async () => {
    try {
      await database.query('SELECT 1');
    } catch (cause) {
      throw new ApiError(503, 'database_unavailable', 'The database does not answer', { cause });
    }
    return { status: 'ok' };
  });
}
