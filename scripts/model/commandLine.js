import { existsSync } from 'node:fs';
import path from 'node:path';

/** npm runs scripts in the project root and passes the caller's directory as INIT_CWD. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** The corpus directory given on the command line. Exits with the usage text when it is invalid. */
export function getCorpusDirectory(scriptName) {
  const [argument] = process.argv.slice(2);
  const directory = argument && resolveArgumentPath(argument);
  if (!directory || !existsSync(path.join(directory, 'manifest.csv'))) {
    console.error(`Usage: npm run ${scriptName} -- DIRECTORY`);
    console.error(`DIRECTORY must contain manifest.csv, received ${argument ?? 'no argument'}`);
    process.exit(2);
  }
  return directory;
}
