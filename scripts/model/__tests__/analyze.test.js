import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { synthesizeCry } from '../../../dev/syntheticCry.js';
import { createWav } from './createWav.js';

const directory = mkdtempSync(path.join(tmpdir(), 'fennlet-analyze-'));

function runAnalyze(filePaths) {
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ['scripts/model/analyze.js', ...filePaths],
    { encoding: 'utf8', env: { INIT_CWD: directory } },
  );
  const lines = stdout.split('\n').filter(Boolean);
  return { results: lines.map((line) => JSON.parse(line)), stderr, status };
}

beforeAll(() => {
  const cry = synthesizeCry({ durationSec: 3, sampleRateHz: 22_050 });
  const channels = [Int16Array.from(cry, (sample) => sample * 2 ** 15)];
  const wav = createWav({ channels, bitDepth: '16', sampleRateHz: 22_050 });
  writeFileSync(path.join(directory, 'cry.wav'), wav.toBuffer());
});

afterAll(() => rmSync(directory, { recursive: true }));

test('prints one JSON line for a file relative to the directory of the caller', () => {
  const score = expect.any(Number);
  const rawScores = {
    hungry: score,
    tired: score,
    discomfort: score,
    comfort: score,
    unsure: score,
  };

  expect(runAnalyze(['cry.wav']).results).toEqual([
    { filePath: 'cry.wav', isCry: true, rawScores },
  ]);
});

test('rejects every bundled sleep sound', () => {
  const filePaths = readdirSync('assets/sounds').map((name) => path.resolve('assets/sounds', name));

  const { results } = runAnalyze(filePaths);

  expect(results).toMatchObject(filePaths.map((filePath) => ({ filePath, isCry: false })));
});

test('fails with the name of an unreadable file', () => {
  expect(runAnalyze(['missing.wav'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^missing\.wav: .*no such file/),
  });
});

test('continues after an unreadable file', () => {
  expect(runAnalyze(['missing.wav', 'cry.wav']).results).toMatchObject([{ filePath: 'cry.wav' }]);
});

test('prints the usage without arguments', () => {
  expect(runAnalyze([])).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage') });
});
