import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile('.env');

const metroPort = process.env.METRO_PORT ?? '8081';

// The API prints why it cannot start, and the app then runs offline. Metro reads the keyboard.
const apiProcess = spawn(process.execPath, ['dev/server/index.js'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
const metroProcess = spawn(
  process.execPath,
  ['dev/expo.cjs', 'start', 'dev', '--dev-client', '--port', metroPort],
  {
    stdio: 'inherit',
  },
);
console.log(`Browser preview: http://localhost:${metroPort}`);

function stopProcesses() {
  apiProcess.kill();
  metroProcess.kill();
}

process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);
metroProcess.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  stopProcesses();
});
