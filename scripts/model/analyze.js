import { computeRawScores, POPULATION_NEED_PRIOR } from '../../src/analysis/rawScores.js';
import { analyzeRecording } from './analyzeRecording.js';
import { resolveArgumentPath } from './commandLine.js';
import { readWavFile } from './wavFile.js';

function analyzeFile(filePath) {
  const result = analyzeRecording(readWavFile(resolveArgumentPath(filePath)));
  const rawScores = computeRawScores({ ...result, needPrior: POPULATION_NEED_PRIOR });
  return { filePath, isCry: result.isCry, rawScores };
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s cry:analyze -- FILE.wav...');
  process.exitCode = 2;
}

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(analyzeFile(filePath)));
  } catch (error) {
    console.error(`${filePath}: ${error.message}`);
    process.exitCode = 1;
  }
}
