import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { TRAINING_FOLDS } from './corpus.js';
import { findEqualErrorPoint, roundParameter } from './statistics.js';

const HELD_OUT_FOLDS = TRAINING_FOLDS.slice(0, 3);

async function runTrainingWorker(workerData) {
  const worker = new Worker(new URL('./trainingWorker.js', import.meta.url), { workerData });
  const [result] = await once(worker, 'message');
  return result;
}

/** Trains one network per held-out fold in parallel, and sets the threshold on held-out scores. */
export async function trainDetector(corpusDirectory) {
  const results = await Promise.all(
    HELD_OUT_FOLDS.map((heldOutFold) => runTrainingWorker({ corpusDirectory, heldOutFold })),
  );
  const equalErrorPoint = findEqualErrorPoint(results.flatMap((result) => result.scoredClips));
  console.table([equalErrorPoint]);
  return {
    threshold: roundParameter(equalErrorPoint.threshold),
    networks: results.map((result) => result.network),
  };
}
