import { synthesizeCry } from '../../../dev/syntheticCry.js';
import { analyzeRecording, splitIntoBuffers } from '../../../scripts/model/analyzeRecording.js';
import { createCryAnalyzer } from '../cryAnalyzer.js';
import { concatenateSamples } from '../math.js';
import { applyGainDb, synthesizeTone } from './signals.js';

const sampleRateHz = 8000;
const cry = synthesizeCry({ durationSec: 10, sampleRateHz });
const shortCry = cry.subarray(0, 3 * sampleRateHz);

const createSilence = (durationSec) => new Float32Array(durationSec * sampleRateHz);
const analyzeSamples = (samples) => analyzeRecording({ samples, sampleRateHz });

describe('detection', () => {
  test.each([8000, 16_000, 44_100, 48_000])('accepts the synthetic cry at %i Hz', (rateHz) => {
    const samples = synthesizeCry({ durationSec: 3, sampleRateHz: rateHz });

    expect(analyzeRecording({ samples, sampleRateHz: rateHz }).isCry).toBe(true);
  });

  test('accepts a cry at a gain of -40 dB', () => {
    expect(analyzeSamples(applyGainDb(shortCry, -40)).isCry).toBe(true);
  });

  test('rejects a cry below the audible level', () => {
    expect(analyzeSamples(applyGainDb(shortCry, -70)).isCry).toBe(false);
  });

  test('accepts a cry that starts after 7 s of silence', () => {
    expect(analyzeSamples(concatenateSamples(createSilence(7), shortCry)).isCry).toBe(true);
  });

  test('rejects silence', () => {
    expect(analyzeSamples(createSilence(3)).isCry).toBe(false);
  });

  test('rejects a recording with no buffers', () => {
    expect(createCryAnalyzer().finish().isCry).toBe(false);
  });

  test.each([
    [440, 1],
    [1000, 1],
    [3000, 1],
    [450, 7],
  ])('rejects a steady %i Hz tone with harmonicCount %i', (frequencyHz, harmonicCount) => {
    const tone = synthesizeTone({ frequencyHz, harmonicCount, durationSec: 4, sampleRateHz });

    expect(analyzeSamples(tone).isCry).toBe(false);
  });
});

describe('completion', () => {
  test('stops early after 6 s of a bout, breaths included', () => {
    const { durationSec } = analyzeSamples(cry);

    expect(durationSec).toBeGreaterThanOrEqual(6);
    expect(durationSec).toBeLessThan(7.5);
  });

  test('stops at 10 s without a cry', () => {
    const progress = createCryAnalyzer().pushSamples(createSilence(12), sampleRateHz);

    expect(progress).toMatchObject({ elapsedSec: 10, usableCrySec: 0, isComplete: true });
  });

  test('ignores buffers after completion', () => {
    const analyzer = createCryAnalyzer();
    analyzer.pushSamples(createSilence(10), sampleRateHz);

    analyzer.pushSamples(cry, sampleRateHz);

    expect(analyzer.finish()).toMatchObject({ isCry: false, durationSec: 10 });
  });
});

describe('progress', () => {
  test('reports a cry while it lasts', () => {
    expect(createCryAnalyzer().pushSamples(shortCry, sampleRateHz).isHearingCry).toBe(true);
  });

  test('reports no cry 4 s after it ends', () => {
    const samples = concatenateSamples(shortCry, createSilence(4));

    expect(createCryAnalyzer().pushSamples(samples, sampleRateHz).isHearingCry).toBe(false);
  });

  test.each([
    [0, 1],
    [-31, 0.5],
    [-80, 0],
  ])('maps a tone at a gain of %i dB to level %d', (gainDb, expectedLevel) => {
    const tone = synthesizeTone({ frequencyHz: 1000, durationSec: 0.1, sampleRateHz });

    const { level } = createCryAnalyzer().pushSamples(applyGainDb(tone, gainDb), sampleRateHz);

    expect(level).toBeCloseTo(expectedLevel);
  });
});

describe('buffers', () => {
  test('reads the sample rate of each buffer', () => {
    const analyzer = createCryAnalyzer();
    analyzer.pushSamples(new Float32Array(48_000), 48_000);

    analyzer.pushSamples(shortCry, sampleRateHz);

    expect(analyzer.finish()).toMatchObject({ isCry: true, durationSec: 4 });
  });

  test('never reads a buffer after pushSamples returns', () => {
    const analyzer = createCryAnalyzer();

    for (const buffer of splitIntoBuffers({ samples: shortCry.slice(), sampleRateHz })) {
      analyzer.pushSamples(buffer, sampleRateHz);
      buffer.fill(NaN);
    }

    expect(analyzer.finish()).toEqual(analyzeSamples(shortCry));
  });

  test.each([0, 4000, 400_000, NaN, undefined])('rejects sampleRateHz %s', (rateHz) => {
    expect(() => createCryAnalyzer().pushSamples(shortCry, rateHz)).toThrow(
      `sampleRateHz must be between 8000 and 192000, received ${rateHz}`,
    );
  });

  test('rejects samples that are not finite', () => {
    const samples = createSilence(1).fill(NaN);

    expect(() => createCryAnalyzer().pushSamples(samples, sampleRateHz)).toThrow('must be finite');
  });
});
