import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const pathCandidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : pathCandidates;
  const chromiumPath = candidates.find(existsSync);
  if (!chromiumPath)
    throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  return chromiumPath;
}

/** Returns Playwright's `launchOptions`, with `args` added to Chromium's command line. */
export const getLaunchOptions = (args = []) => ({
  executablePath: findChromiumPath(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});
