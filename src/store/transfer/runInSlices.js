// Short enough for a tap to feel immediate, and long enough that rendering stays a small share.
const SLICE_DURATION_MS = 40;

export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Runs a generator (see src/domain/steps.js), letting the UI render between time slices.
 * Resolves to its result. An error thrown by `onProgress` stops it.
 */
export async function runInSlices(generator, onProgress) {
  let sliceStartMs = performance.now();
  let step = generator.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    step = generator.next();
  }
  return step.value;
}
