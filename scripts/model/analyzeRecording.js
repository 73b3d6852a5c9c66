import { createCryAnalyzer } from '../../src/analysis/cryAnalyzer.js';

const BUFFER_SEC = 0.1;

/** Splits a recording as the phone's microphone stream does. */
export function splitIntoBuffers({ samples, sampleRateHz }) {
  const bufferLength = Math.ceil(BUFFER_SEC * sampleRateHz);
  return Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
}

/** Streams a recording through the app's analyzer, with its early stop and its time limit. */
export function analyzeRecording(recording) {
  const analyzer = createCryAnalyzer();
  for (const buffer of splitIntoBuffers(recording)) {
    if (analyzer.pushSamples(buffer, recording.sampleRateHz).isComplete) break;
  }
  return analyzer.finish();
}
