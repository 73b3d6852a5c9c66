// A long computation is a generator that yields its progress, from 0 to 1, between steps.
// The caller decides whether to let the UI render between them.

export function runToCompletion(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

/** Delegates to `generator`, which is part `partIndex` of `partCount` equal parts of a computation. */
export function* runPart(generator, partIndex, partCount) {
  let step = generator.next();
  while (!step.done) {
    yield (partIndex + step.value) / partCount;
    step = generator.next();
  }
  return step.value;
}
