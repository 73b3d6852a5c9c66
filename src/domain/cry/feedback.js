import { CRY_LABELS } from '../recordSchemas.js';

// Biases are summed in whole steps, so that they carry no floating-point error.
const STEPS_PER_UNIT = 20;
const MAX_STEP_COUNT = 6;

export const hasFeedback = (read) => read.feedback === 'matched' || read.feedback === 'mismatched';

/** Returns the label that the parent confirmed or corrected to, or null. */
export function getConfirmedLabel(read) {
  if (read.feedback === 'matched') return read.topLabel;
  return read.feedback === 'mismatched' ? (read.actualLabel ?? null) : null;
}

/** Returns `read` with the parent's answer. A `confirmedLabel` of null removes the answer. */
export function applyFeedback(read, confirmedLabel) {
  if (confirmedLabel === null) return { ...read, feedback: 'none', actualLabel: null };
  if (confirmedLabel === read.topLabel) return { ...read, feedback: 'matched', actualLabel: null };
  return { ...read, feedback: 'mismatched', actualLabel: confirmedLabel };
}

/**
 * Returns `{ bias, feedbackCount }` for one child's reads. Each answer moves a bias by 0.05 within
 * ±0.3. Clamping depends on the order, so reads are sorted the same way on every phone.
 */
export function computePersonalWeights(reads) {
  const answeredReads = reads
    .filter(hasFeedback)
    .sort((first, second) => (first.at + first.id < second.at + second.id ? -1 : 1));

  const stepCounts = Object.fromEntries(CRY_LABELS.map((label) => [label, 0]));
  const addStep = (label, step) => {
    stepCounts[label] = Math.max(
      -MAX_STEP_COUNT,
      Math.min(MAX_STEP_COUNT, stepCounts[label] + step),
    );
  };
  for (const read of answeredReads) {
    if (read.feedback === 'mismatched') addStep(read.topLabel, -1);
    const confirmedLabel = getConfirmedLabel(read);
    if (confirmedLabel) addStep(confirmedLabel, 1);
  }

  return {
    bias: Object.fromEntries(
      CRY_LABELS.map((label) => [label, stepCounts[label] / STEPS_PER_UNIT]),
    ),
    feedbackCount: answeredReads.length,
  };
}

export const countMatches = (reads) => ({
  answeredCount: reads.filter(hasFeedback).length,
  matchedCount: reads.filter((read) => read.feedback === 'matched').length,
});
