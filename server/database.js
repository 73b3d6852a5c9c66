import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

const ignoreEvent = () => {};

/** Returns `{ query, runTransaction, close }`. `query` is that of a pg pool. */
export function createDatabase(databaseUrl) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection rejects its query and leaves the pool. Its error event, if unhandled, would
  // also terminate the process.
  pool.on('error', ignoreEvent);
  pool.on('connect', (client) => client.on('error', ignoreEvent));

  /** Commits when `runQueries(transaction)` resolves and rolls back when it rejects. */
  async function runTransaction(runQueries) {
    const client = await pool.connect();
    try {
      await client.query('BEGIN');
      const result = await runQueries(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      client.release();
    }
  }

  return {
    query: (query, values) => pool.query(query, values),
    runTransaction,
    close: () => pool.end(),
  };
}

/** Instances that start together wait for each other on an advisory lock. */
export async function applyMigrations(databaseUrl) {
  await runMigrations({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    checkOrder: false,
    log: ignoreEvent,
  });
}
