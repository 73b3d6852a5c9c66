import * as wavefile from 'wavefile';

// Node puts this package's exports under `default`; Babel, which runs the tests, does not.
const { WaveFile } = wavefile.default ?? wavefile;

const FORMATS = { pcm: 1, float: 3, aLaw: 6, muLaw: 7 };

function parseWav(bytes) {
  try {
    return new WaveFile(bytes);
  } catch (error) {
    throw new Error(`expected a WAV file: ${error.message}`, { cause: error });
  }
}

// wavefile ignores the subformat of WAVE_FORMAT_EXTENSIBLE and would read its floats as integers.
function decodeFloatSamples({ container, data, fmt }) {
  const view = new DataView(data.samples.buffer, data.samples.byteOffset);
  const byteCount = fmt.bitsPerSample / 8;
  const isLittleEndian = container !== 'RIFX';
  return new Float32Array(Math.floor(data.samples.length / byteCount)).map((_, index) =>
    byteCount === 8
      ? view.getFloat64(index * byteCount, isLittleEndian)
      : view.getFloat32(index * byteCount, isLittleEndian),
  );
}

/** Interleaved samples between -1 and 1. */
function decodeSamples(wav) {
  const format = wav.fmt.subformat[0] ?? wav.fmt.audioFormat;
  if (!Object.values(FORMATS).includes(format)) {
    throw new Error(`WAV format must be PCM, float, A-law or mu-law, received code ${format}`);
  }
  if (format === FORMATS.float) return decodeFloatSamples(wav);
  if (format === FORMATS.aLaw) wav.fromALaw();
  if (format === FORMATS.muLaw) wav.fromMuLaw();

  const fullScale = 2 ** (wav.fmt.bitsPerSample - 1);
  const zeroLevel = wav.fmt.bitsPerSample === 8 ? fullScale : 0;
  return wav.getSamples(true, Float32Array).map((sample) => (sample - zeroLevel) / fullScale);
}

function mixToMono(interleavedSamples, channelCount) {
  const samples = new Float32Array(Math.floor(interleavedSamples.length / channelCount));
  for (let index = 0; index < samples.length; index++) {
    for (let channel = 0; channel < channelCount; channel++) {
      samples[index] += interleavedSamples[index * channelCount + channel] / channelCount;
    }
  }
  return samples;
}

/** Decodes the bytes of a WAV file to mono `{ samples, sampleRateHz }`. */
export function decodeWav(bytes) {
  const wav = parseWav(bytes);
  return {
    samples: mixToMono(decodeSamples(wav), wav.fmt.numChannels),
    sampleRateHz: wav.fmt.sampleRate,
  };
}
