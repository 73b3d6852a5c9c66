import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

// Exports the iOS and Android production bundles and checks what they hold.

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_MB = 5.5;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts|server)\//;
// Three weights of Nunito and one icon font.
const EXPECTED_FONT_COUNT = 4;

const readJson = (relativePath) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${relativePath}`));

function listDefects(platform, { bundle, assets }) {
  const bytecodeMb = statSync(`${OUTPUT_DIRECTORY}/${bundle}`).size / 1e6;
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  const { sources } = readJson(`${bundle}.map`);
  console.log(
    `${platform}: ${bytecodeMb.toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  const defects = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle includes ${source}`);
  if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
    defects.push('the source map must list App.js by its path from the repository root');
  }
  if (bytecodeMb > MAX_BYTECODE_MB) defects.push(`the bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  if (fontCount !== EXPECTED_FONT_COUNT) {
    defects.push(`expected ${EXPECTED_FONT_COUNT} fonts, received ${fontCount}`);
  }
  return defects;
}

const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
execFileSync(
  process.execPath,
  ['dev/expo.cjs', ...exportArguments, '--output-dir', OUTPUT_DIRECTORY],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const [platform, files] of Object.entries(readJson('metadata.json').fileMetadata)) {
  for (const defect of listDefects(platform, files)) {
    console.error(`${platform}: ${defect}`);
    process.exitCode = 1;
  }
}
