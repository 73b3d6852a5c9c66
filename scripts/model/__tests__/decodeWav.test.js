import { decodeWav } from '../decodeWav.js';
import { createWav } from './createWav.js';

const decodeSamples = (wav) => [...decodeWav(wav.toBuffer()).samples];
const createMonoWav = () => createWav({ channels: [[2 ** 14, -(2 ** 13)]], bitDepth: '16' });

test.each([
  ['8', [192, 96]],
  ['16', [2 ** 14, -(2 ** 13)]],
  ['24', [2 ** 22, -(2 ** 21)]],
  ['32', [2 ** 30, -(2 ** 29)]],
  ['32f', [0.5, -0.25]],
  ['64', [0.5, -0.25]],
])('scales bit depth %s to full scale 1', (bitDepth, samples) => {
  expect(decodeSamples(createWav({ channels: [samples], bitDepth }))).toEqual([0.5, -0.25]);
});

test.each(['toALaw', 'toMuLaw'])('expands samples companded by %s', (methodName) => {
  const wav = createMonoWav();
  wav[methodName]();

  expect(decodeSamples(wav)).toEqual([expect.closeTo(0.5, 1), expect.closeTo(-0.25, 1)]);
});

test('reads the float subformat of WAVE_FORMAT_EXTENSIBLE', () => {
  const wav = createWav({ channels: [[0.5], [0.5], [0.5], [0.5]], bitDepth: '32f' });
  wav.fmt.subformat[0] = 3;

  expect(decodeSamples(wav)).toEqual([0.5]);
});

test('averages the channels', () => {
  const leftChannel = [0.5, 0];
  const rightChannel = [0, -1];

  const wav = createWav({ channels: [leftChannel, rightChannel], bitDepth: '32f' });

  expect(decodeSamples(wav)).toEqual([0.25, -0.5]);
});

test('returns the sample rate of the header', () => {
  expect(decodeWav(createMonoWav().toBuffer()).sampleRateHz).toBe(16_000);
});

test('names the code of an unsupported format', () => {
  const bytes = createMonoWav().toBuffer();
  const formatCodeOffset = 20;
  bytes[formatCodeOffset] = 85;

  expect(() => decodeWav(bytes)).toThrow('received code 85');
});

test('rejects bytes that are not a WAV file', () => {
  expect(() => decodeWav(Buffer.from('ID3 and MPEG frames'))).toThrow('expected a WAV file');
});
