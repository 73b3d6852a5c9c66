import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from './testServer.js';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../index.js', import.meta.url));
const WAIT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(description, checkCondition) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Runs the production entry, or `entryPath`, in its own process until /health answers. */
export async function startServerProcess(environment, entryPath = SERVER_ENTRY_PATH) {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const childProcess = spawn(process.execPath, [entryPath], {
    env: { ...process.env, ...TEST_ENVIRONMENT, ...environment, HOST: '127.0.0.1', PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');

  /** Resolves to the exit code. */
  async function stop(signal = 'SIGKILL') {
    childProcess.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  await waitUntil('the server listens', async () => {
    if (childProcess.exitCode !== null) {
      throw new Error(`The server exited with code ${childProcess.exitCode}`);
    }
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  });
  return { url, port, stop };
}
