import { computeDotProduct, concatenateSamples, convertPowerToDb } from '../math.js';
import { createResampler } from '../resampler.js';
import { synthesizeTone } from './signals.js';

const TONE_POWER = 0.125;

function resampleTone(frequencyHz, sampleRateHz) {
  const tone = synthesizeTone({ frequencyHz, durationSec: 0.2, sampleRateHz });
  return createResampler(sampleRateHz, 8000)(tone);
}

function findMaxDifference(first, second) {
  return Math.max(...first.map((sample, index) => Math.abs(sample - second[index])));
}

test.each([11_025, 16_000, 22_050, 44_100, 48_000, 96_000])(
  'preserves a 1 kHz tone sampled at %i Hz',
  (sampleRateHz) => {
    const expected = synthesizeTone({ frequencyHz: 1000, durationSec: 0.2, sampleRateHz: 8000 });

    const output = resampleTone(1000, sampleRateHz);

    expect(findMaxDifference(output.slice(16), expected.slice(16))).toBeLessThan(0.005);
  },
);

test.each([5000, 7000, 15_000])('attenuates a %i Hz tone by more than 45 dB', (frequencyHz) => {
  const output = resampleTone(frequencyHz, 48_000).slice(16);

  const power = computeDotProduct(output, output) / output.length;
  expect(convertPowerToDb(power / TONE_POWER)).toBeLessThan(-45);
});

test.each([0, 1, 37, 4410])('gives the same output when split at sample %i', (splitIndex) => {
  const tone = synthesizeTone({ frequencyHz: 700, durationSec: 0.2, sampleRateHz: 44_100 });
  const resampleBuffer = createResampler(44_100, 8000);

  const output = concatenateSamples(
    resampleBuffer(tone.subarray(0, splitIndex)),
    resampleBuffer(tone.subarray(splitIndex)),
  );

  expect(findMaxDifference(resampleTone(700, 44_100), output)).toBeLessThan(0.001);
});
