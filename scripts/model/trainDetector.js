import { createCryDetector } from '../../src/analysis/cryDetector.js';
import { createFeatureExtractor } from '../../src/analysis/features.js';
import { TRAINING_FOLDS } from './corpus.js';
import { findEqualErrorPoint, roundParameter } from './statistics.js';
import { computeVariants } from './trainingExamples.js';
import { trainNetwork } from './trainNetwork.js';

function scoreClip(network, clip) {
  const detector = createCryDetector({ networks: [network], threshold: 0 });
  createFeatureExtractor()(clip.samples).forEach(detector.pushFrame);
  return { isCry: clip.isCry, score: detector.getEvidence().scoreMargin };
}

/** Trains one network per held-out fold, and sets the threshold on the held-out scores. */
export function trainDetector(corpusClips, random) {
  const clips = corpusClips
    .filter((clip) => clip.isCry !== null)
    .map((clip) => ({ ...clip, variants: computeVariants(clip, random) }));
  const networks = [];
  const scoredClips = [];
  for (const fold of TRAINING_FOLDS.slice(0, 1)) {
    console.log(`Training the detector without fold ${fold}`);
    const trainingClips = clips.filter((clip) => clip.fold !== fold);
    const heldOutClips = clips.filter((clip) => clip.fold === fold);
    const network = trainNetwork(trainingClips, random);
    networks.push(network);
    scoredClips.push(...heldOutClips.map((clip) => scoreClip(network, clip)));
  }
  const equalErrorPoint = findEqualErrorPoint(scoredClips);
  console.table([equalErrorPoint]);
  return { threshold: roundParameter(equalErrorPoint.threshold), networks };
}
