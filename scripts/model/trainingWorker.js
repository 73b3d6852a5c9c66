import { parentPort, workerData } from 'node:worker_threads';

import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';

import { createCryDetector } from '../../src/analysis/cryDetector.js';
import { createFeatureExtractor } from '../../src/analysis/features.js';
import { loadClips, TRAINING_FOLDS } from './corpus.js';
import { createRandom } from './random.js';
import { computeSpectrograms } from './trainingExamples.js';
import { trainNetwork } from './trainNetwork.js';

function scoreClip(network, clip) {
  const detector = createCryDetector({ networks: [network], threshold: 0 });
  createFeatureExtractor()(clip.samples).forEach(detector.pushFrame);
  return { isCry: clip.isCry, score: detector.getEvidence().scoreMargin };
}

const { corpusDirectory, heldOutFold } = workerData;
const random = createRandom(heldOutFold);
const clips = loadClips(corpusDirectory, TRAINING_FOLDS);
const heldOutClips = clips.filter((clip) => clip.fold === heldOutFold && clip.isCry !== null);
const trainingClips = clips
  .filter((clip) => clip.fold !== heldOutFold)
  .map((clip) => ({ ...clip, ...computeSpectrograms(clip, random) }));

await tf.setBackend('wasm');
console.log(`Training a network on ${trainingClips.length} clips, without fold ${heldOutFold}`);
const network = trainNetwork(trainingClips, random);
const scoredClips = heldOutClips.map((clip) => scoreClip(network, clip));
parentPort.postMessage({ network, scoredClips });
