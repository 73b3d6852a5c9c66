import { execFileSync } from 'node:child_process';

/** Returns what Expo's autolinking resolves for a local module. `platform` is apple or android. */
export function resolveLinkedModule(moduleName, platform) {
  const commandPath = require.resolve('expo/bin/autolinking');
  const commandArguments = [commandPath, 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync(process.execPath, commandArguments));
  return modules.find(({ packageName }) => packageName === moduleName);
}
