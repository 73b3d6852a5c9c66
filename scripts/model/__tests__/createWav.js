import { WaveFile } from 'wavefile';

/** `channels` holds one array of samples per channel, in the range of `bitDepth`. */
export function createWav({ channels, bitDepth, sampleRateHz = 16_000 }) {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, bitDepth, channels);
  return wav;
}
