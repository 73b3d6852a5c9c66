import { readFileSync } from 'node:fs';

import wavefile from 'wavefile';

function mixToMono(interleavedSamples, channelCount) {
  const samples = new Float32Array(Math.floor(interleavedSamples.length / channelCount));
  for (let index = 0; index < samples.length * channelCount; index++) {
    samples[Math.floor(index / channelCount)] += interleavedSamples[index] / channelCount;
  }
  return samples;
}

/** Reads a WAV file as `{ samples, sampleRateHz }`, mono and between -1 and 1. */
export function readWavFile(filePath) {
  const wav = new wavefile.WaveFile(readFileSync(filePath));
  wav.toBitDepth('32f');
  return {
    samples: mixToMono(wav.getSamples(true, Float32Array), wav.fmt.numChannels),
    sampleRateHz: wav.fmt.sampleRate,
  };
}
