import { createFeatureExtractor } from '../features.js';
import { applyGainDb, synthesizeTone } from './signals.js';

const createTone = (frequencyHz) =>
  synthesizeTone({ frequencyHz, durationSec: 0.1, sampleRateHz: 8000 });
const extractFirstFrame = (samples) => createFeatureExtractor()(samples)[0];

test('measures a half-scale tone at -9 dBFS', () => {
  expect(extractFirstFrame(createTone(1000)).levelDb).toBeCloseTo(-9, 1);
});

test.each([60, 3800])('ignores a %i Hz tone outside the feature band', (frequencyHz) => {
  expect(extractFirstFrame(createTone(frequencyHz)).levelDb).toBeLessThan(-65);
});

test('gives the same bands at a gain of -30 dB', () => {
  const tone = createTone(450);
  const expectedBands = extractFirstFrame(tone).bands.map((value) => expect.closeTo(value, 3));

  expect(extractFirstFrame(applyGainDb(tone, -30)).bands).toEqual(expectedBands);
});

test('gives the same frames when a buffer ends inside a frame', () => {
  const tone = createTone(450);
  const extractFrames = createFeatureExtractor();

  const frames = [...extractFrames(tone.subarray(0, 333)), ...extractFrames(tone.subarray(333))];

  expect(frames).toEqual(createFeatureExtractor()(tone));
});
