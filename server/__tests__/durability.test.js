import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { Client } from 'pg';
import { startMailSink } from '../../dev/server/mailSink.js';
import { buildEntry } from '../../test/records.js';
import { signInClient } from './support/apiClient.js';
import { pullRecords } from './support/fixtures.js';
import { startTemporaryCluster } from './support/postgresCluster.js';
import { startServerProcess, waitUntil } from './support/processes.js';

const WRITER_COUNT = 8;
const RETRY_DELAY_MS = 50;

const cluster = await startTemporaryCluster();
const mailSink = await startMailSink();
const environment = { ...mailSink.environment, DATABASE_URL: cluster.url };
after(() => Promise.all([cluster.remove(), mailSink.close()]));

async function startServer(context, port) {
  const server = await startServerProcess({ ...environment, PORT: port });
  context.after(() => server.stop());
  return server;
}

/** Runs `interrupt` between two runs of 100 acknowledged writes and returns the missing ids. */
async function findLostWrites(client, interrupt) {
  const acknowledgedIds = [];
  let isWriting = true;

  async function runWriter() {
    while (isWriting) {
      const entry = buildEntry();
      const response = await client.put('/entries', { records: [entry] }).catch(() => null);
      if (response?.status === 200) {
        acknowledgedIds.push(entry.id);
      } else {
        await delay(RETRY_DELAY_MS);
      }
    }
  }

  function waitForWrites() {
    const expectedCount = acknowledgedIds.length + 100;
    return waitUntil('writes are acknowledged', () => acknowledgedIds.length >= expectedCount);
  }

  const writers = Array.from({ length: WRITER_COUNT }, runWriter);
  try {
    await waitForWrites();
    await interrupt();
    await waitForWrites();
  } finally {
    isWriting = false;
  }
  await Promise.all(writers);

  const storedIds = new Set((await pullRecords(client, 'entries')).map((entry) => entry.id));
  return acknowledgedIds.filter((id) => !storedIds.has(id));
}

test('loses no acknowledged write when the server is killed', async (context) => {
  const server = await startServer(context);
  const client = await signInClient(server.url, mailSink);

  const lostIds = await findLostWrites(client, async () => {
    await server.stop('SIGKILL');
    await startServer(context, server.port);
  });

  assert.deepEqual(lostIds, []);
});

test('loses no acknowledged write when the database is killed', async (context) => {
  const server = await startServer(context);
  const client = await signInClient(server.url, mailSink);

  const lostIds = await findLostWrites(client, async () => {
    await cluster.kill();
    assert.equal((await client.get('/health')).status, 503);
    await cluster.start();
  });

  assert.deepEqual(lostIds, []);
});

test(
  'finishes a request in progress before exiting on SIGTERM',
  { timeout: 60_000 },
  async (context) => {
    const server = await startServer(context);
    const client = await signInClient(server.url, mailSink);
    const lockHolder = new Client(cluster.url);
    await lockHolder.connect();
    await lockHolder.query('BEGIN; LOCK TABLE records');
    const response = client.put('/entries', { records: [buildEntry()] });
    await waitUntil('the write waits for the lock', async () => {
      const { rowCount } = await lockHolder.query('SELECT FROM pg_locks WHERE NOT granted');
      return rowCount > 0;
    });

    const exitCode = server.stop('SIGTERM');
    await waitUntil('the server refuses connections', async () => {
      const health = await client.get('/health').catch(() => null);
      return health === null;
    });
    await lockHolder.end();

    assert.deepEqual([(await response).status, await exitCode], [200, 0]);
  },
);
