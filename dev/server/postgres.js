import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/fennlet';
const CONNECTION_TIMEOUT_MS = 10_000;

export const getDatabaseUrl = () => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one query in the `postgres` maintenance database of the server at `databaseUrl`. */
async function runMaintenanceQuery(databaseUrl, query, values) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause.message || cause.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to the address of a running server.',
    );
  }
  try {
    return await client.query(query, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

/** Creates an empty database beside the one that DATABASE_URL names. Returns `{ url, drop }`. */
export async function createTemporaryDatabase() {
  const databaseName = `fennlet_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => runMaintenanceQuery(url, `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
