import { startMailSink } from '../../../dev/server/mailSink.js';
import { createTemporaryDatabase } from '../../../dev/server/postgres.js';
import { buildServer } from '../../buildServer.js';
import { parseConfig } from '../../config.js';
import { applyMigrations } from '../../database.js';
import { createServices } from '../../services.js';
import { createApiClient, signInClient } from './apiClient.js';

export const TEST_ENVIRONMENT = {
  AUTH_SECRET: 'test-only-secret-0123456789abcdefghij',
  TRUST_PROXY: '127.0.0.1',
};

/** Follows the system clock until `setTime` freezes it. `advanceTime` moves it in either state. */
function createTestClock() {
  let frozenTimeMs = null;
  let offsetMs = 0;
  return {
    now: () => new Date((frozenTimeMs ?? Date.now()) + offsetMs),
    setTime(instant) {
      frozenTimeMs = new Date(instant).getTime();
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/**
 * Starts the API on a loopback port, with a temporary database and an SMTP server.
 * `environment` adds configuration variables, and `services` replaces adapters.
 */
export async function startTestServer({ environment, services: replacedServices } = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  await applyMigrations(temporaryDatabase.url);
  const mailSink = await startMailSink();
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    LOG_LEVEL: 'debug',
    ...mailSink.environment,
    DATABASE_URL: temporaryDatabase.url,
    ...environment,
  });
  const services = { ...createServices(config), clock: createTestClock(), ...replacedServices };
  const { database, clock } = services;
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const server = await buildServer({ config, services, logStream });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function signIn(options) {
    const client = await signInClient(url, mailSink, options);
    const { rows } = await database.query('SELECT id FROM accounts WHERE email = $1', [
      client.email,
    ]);
    return { ...client, accountId: rows[0].id };
  }

  async function close() {
    await Promise.all([server.close(), mailSink.close()]);
    await temporaryDatabase.drop();
  }

  const anonymousClient = createApiClient(url);
  return { url, server, database, clock, mailSink, logLines, anonymousClient, signIn, close };
}

/** Returns every row of every table as text. A bytea value appears in hexadecimal. */
export async function dumpDatabase(database) {
  const tables = await database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const results = await Promise.all(
    tables.rows.map(({ tablename }) => database.query(`SELECT t::text FROM ${tablename} AS t`)),
  );
  return JSON.stringify(results.map((result) => result.rows));
}
