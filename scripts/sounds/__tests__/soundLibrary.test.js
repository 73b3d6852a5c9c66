import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import {
  findSoundTrack,
  SOUND_CATEGORIES,
  SOUND_TRACKS,
} from '../../../src/constants/soundCatalog.js';
import { measureLoudness, simulatePhoneSpeaker } from '../dsp/loudness.js';
import { convertDbToGain, SAMPLE_RATE_HZ, scaleSignal } from '../dsp/signal.js';
import { renderTrack, TARGET_LUFS } from '../renderTrack.js';
import { LULLABY_SCORES } from '../tracks/lullabyScores.js';
import { listScoreNotes } from '../tracks/scoreNotes.js';
import {
  measureOctaveSlopesDb,
  measurePeak,
  measurePitchErrorCents,
  measureSeamClickRatio,
  measureSeamLevelDb,
} from './measurements.js';

const SOUNDS_DIRECTORY = 'assets/sounds';

const getFilePath = (track) => path.join(SOUNDS_DIRECTORY, track.assetFile);

function readTrack(trackId) {
  const { data } = new WaveFile(readFileSync(getFilePath(findSoundTrack(trackId))));
  const samples = new Int16Array(new Uint8Array(data.samples).buffer);
  return scaleSignal(new Float64Array(samples), 2 ** -15);
}

test('has one file for each track of the catalog', () => {
  const expectedFileNames = SOUND_TRACKS.map((track) => track.assetFile).sort();

  const fileNames = readdirSync(SOUNDS_DIRECTORY).filter((fileName) => fileName.endsWith('.wav'));

  expect(fileNames.sort()).toEqual(expectedFileNames);
});

test('is at most 40 MB', () => {
  const byteCount = SOUND_TRACKS.reduce((sum, track) => sum + statSync(getFilePath(track)).size, 0);

  expect(byteCount).toBeLessThanOrEqual(40_000_000);
});

test.each(SOUND_CATEGORIES)('has at least three tracks in category $id', ({ id }) => {
  expect(SOUND_TRACKS.filter((track) => track.category === id).length).toBeGreaterThanOrEqual(3);
});

test('regenerates a committed file from its seed', () => {
  const expectedSignal = readTrack('pink-noise');

  const errors = renderTrack('pink-noise').map((sample, index) => sample - expectedSignal[index]);

  expect(measurePeak(errors)).toBeLessThan(2 ** -15);
});

test.each([
  ['white-noise', 0],
  ['pink-noise', -3],
  ['brown-noise', -6],
])('%s is within 0.5 dB of %d dB in every octave', (trackId, expectedSlopeDb) => {
  const slopesDb = measureOctaveSlopesDb(readTrack(trackId));

  expect(measurePeak(slopesDb.map((slopeDb) => slopeDb - expectedSlopeDb))).toBeLessThan(0.5);
});

test.each(Object.keys(LULLABY_SCORES))('%s has every melody note within 5 cents', (trackId) => {
  const signal = readTrack(trackId);
  const { melodyNotes } = listScoreNotes(LULLABY_SCORES[trackId], signal.length / SAMPLE_RATE_HZ);

  const errorsCents = melodyNotes.map((note) => measurePitchErrorCents(signal, note));

  expect(Math.max(...errorsCents)).toBeLessThan(5);
});

describe.each(SOUND_TRACKS)('$id', ({ id }) => {
  let signal;
  let phoneLoudness;

  beforeAll(() => {
    signal = readTrack(id);
    phoneLoudness = measureLoudness(simulatePhoneSpeaker(signal));
  });

  test('has no click at the seam', () => {
    expect(measureSeamClickRatio(signal)).toBeLessThan(1.2);
  });

  test('has no gap at the seam', () => {
    expect(measureSeamLevelDb(signal)).toBeGreaterThan(-10);
  });

  test('peaks below -1 dBFS', () => {
    expect(measurePeak(signal)).toBeLessThan(convertDbToGain(-1));
  });

  test('has the target loudness on a phone speaker', () => {
    expect(phoneLoudness.integratedLufs).toBeCloseTo(TARGET_LUFS, 1);
  });

  test('is at most 5 LU louder on a full-range speaker', () => {
    expect(measureLoudness(signal).integratedLufs).toBeLessThan(TARGET_LUFS + 5);
  });

  test('has no 400 ms block more than 6 LU above the target', () => {
    expect(phoneLoudness.maxMomentaryLufs).toBeLessThan(TARGET_LUFS + 6);
  });
});
