import { computeMean, convertDbToPower } from '../../src/analysis/math.js';
import { createResampler } from '../../src/analysis/resampler.js';
import { analyzeRecording } from './analyzeRecording.js';
import { getCorpusDirectory } from './commandLine.js';
import { isCryWithNeed, loadClips, TEST_FOLDS, TRAINING_FOLDS } from './corpus.js';
import { addPinkNoise } from './noise.js';
import { createRandom } from './random.js';
import { computeClassPrior, computeLogLoss } from './statistics.js';

const NOISE_SEED = 2;

function resampleClip(clip, sampleRateHz) {
  return { samples: createResampler(clip.sampleRateHz, sampleRateHz)(clip.samples), sampleRateHz };
}

function attenuateClip(clip, attenuationDb) {
  const gain = Math.sqrt(convertDbToPower(-attenuationDb));
  return { ...clip, samples: clip.samples.map((sample) => sample * gain) };
}

function repeatClip({ samples, sampleRateHz }, durationSec) {
  const output = new Float32Array(durationSec * sampleRateHz);
  return { samples: output.map((_, index) => samples[index % samples.length]), sampleRateHz };
}

const random = createRandom(NOISE_SEED);
const CONDITIONS = {
  'As recorded': (clip) => clip,
  'Pink noise at 10 dB SNR': (clip) => ({
    ...clip,
    samples: addPinkNoise(clip.samples, 10, random),
  }),
  'Input at 16 kHz': (clip) => resampleClip(clip, 16_000),
  'Input at 44.1 kHz': (clip) => resampleClip(clip, 44_100),
  'Input at 48 kHz': (clip) => resampleClip(clip, 48_000),
  '15 dB quieter': (clip) => attenuateClip(clip, 15),
  'Repeated to 10 s': (clip) => repeatClip(clip, 10),
};

function measureAcceptance(clips, transformClip) {
  const acceptedCount = clips.filter((clip) => analyzeRecording(transformClip(clip)).isCry).length;
  return `${((100 * acceptedCount) / clips.length).toFixed(1)}% (${acceptedCount}/${clips.length})`;
}

function evaluateDetector(clips) {
  const cries = clips.filter((clip) => clip.isCry === true);
  const others = clips.filter((clip) => clip.isCry === false);
  return Object.entries(CONDITIONS).map(([condition, transformClip]) => ({
    condition,
    criesAccepted: measureAcceptance(cries, transformClip),
    othersAccepted: measureAcceptance(others, transformClip),
  }));
}

function evaluateNeedClassifier(clips, needPrior) {
  const modelLosses = clips.map((clip) =>
    computeLogLoss({ ...analyzeRecording(clip), need: clip.need, needPrior }),
  );
  const priorLosses = clips.map((clip) => -Math.log(needPrior[clip.need]));
  return {
    clipCount: clips.length,
    needLogLoss: computeMean(modelLosses).toFixed(4),
    classPriorLogLoss: computeMean(priorLosses).toFixed(4),
  };
}

const directory = getCorpusDirectory('model:evaluate');
const testClips = loadClips(directory, TEST_FOLDS);
const classPrior = computeClassPrior(loadClips(directory, TRAINING_FOLDS).filter(isCryWithNeed));

console.table(evaluateDetector(testClips));
console.table([evaluateNeedClassifier(testClips.filter(isCryWithNeed), classPrior)]);
