import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { findFreePort, waitUntil } from './processes.js';

const readOutput = (command, commandArguments) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

function findBinaryDirectory() {
  try {
    return process.env.POSTGRES_BIN_DIRECTORY || readOutput('pg_config', ['--bindir']);
  } catch (cause) {
    throw new Error(
      "This test needs PostgreSQL's initdb and postgres programs. " +
        'Put pg_config on PATH, or set POSTGRES_BIN_DIRECTORY.',
      { cause },
    );
  }
}

// PostgreSQL refuses to run as root.
function getProcessOwner() {
  if (process.getuid() !== 0) {
    return { uid: process.getuid(), gid: process.getgid() };
  }
  return {
    uid: Number(readOutput('id', ['-u', 'postgres'])),
    gid: Number(readOutput('id', ['-g', 'postgres'])),
  };
}

async function listProcessIds(url) {
  const client = new Client(url);
  await client.connect();
  const { rows } = await client.query(
    'SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()',
  );
  await client.end();
  return rows.map((row) => row.pid);
}

function killIfRunning(processId) {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
}

/** Starts a PostgreSQL server of the test's own in a temporary directory, so it can be killed. */
export async function startTemporaryCluster() {
  const binaryDirectory = findBinaryDirectory();
  const dataDirectory = mkdtempSync(join(tmpdir(), 'fennlet-postgres-'));
  const processOptions = { ...getProcessOwner(), cwd: dataDirectory };
  chownSync(dataDirectory, processOptions.uid, processOptions.gid);
  execFileSync(
    join(binaryDirectory, 'initdb'),
    ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync', '.'],
    processOptions,
  );
  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let postmaster;
  let closeEvent;

  async function start() {
    postmaster = spawn(
      join(binaryDirectory, 'postgres'),
      ['-D', dataDirectory, '-h', '127.0.0.1', '-p', port, '-k', ''],
      { ...processOptions, stdio: ['ignore', 'ignore', 'pipe'] },
    );
    // Every backend inherits stderr, so `close` fires only when all of them have exited.
    postmaster.stderr.resume();
    closeEvent = once(postmaster, 'close');
    await waitUntil('PostgreSQL accepts connections', () => listProcessIds(url).catch(() => null));
  }

  /** Sends SIGKILL to the postmaster and to each of its processes. */
  async function kill() {
    const processIds = await listProcessIds(url);
    [postmaster.pid, ...processIds].forEach(killIfRunning);
    await closeEvent;
  }

  async function remove() {
    postmaster.kill('SIGQUIT');
    await closeEvent;
    rmSync(dataDirectory, { recursive: true });
  }

  await start();
  return { url, start, kill, remove };
}
