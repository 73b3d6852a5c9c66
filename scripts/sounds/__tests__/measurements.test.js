import { fadeEvent } from '../dsp/envelope.js';
import { measureLoudness } from '../dsp/loudness.js';
import { renderSignal, TAU } from '../dsp/signal.js';
import {
  measurePitchErrorCents,
  measureSeamClickRatio,
  measureSeamLevelDb,
} from './measurements.js';

const createSine = (frequencyHz) =>
  renderSignal(1, (timeSec) => Math.sin(TAU * frequencyHz * timeSec));

test('detects a click when a loop ends in the middle of a cycle', () => {
  expect(measureSeamClickRatio(createSine(440.01))).toBeGreaterThan(2);
});

test('detects a gap when a loop ends with 10 ms of silence', () => {
  expect(measureSeamLevelDb(createSine(440).fill(0, -240))).toBe(-Infinity);
});

test('detects a gap when a loop fades at its ends', () => {
  expect(measureSeamLevelDb(fadeEvent(createSine(440), 0.03, 0.03))).toBeLessThan(-12);
});

test('measures the detuning of a sine', () => {
  const note = { startSec: 0, frequencyHz: 440 };

  expect(measurePitchErrorCents(createSine(446), note)).toBeGreaterThan(20);
});

test('measures a full-scale 997 Hz sine as -3 LUFS', () => {
  const { integratedLufs } = measureLoudness(createSine(997));

  expect(Math.abs(integratedLufs + 3)).toBeLessThan(0.15);
});
