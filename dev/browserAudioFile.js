import { pickBrowserFiles } from './browserFilePicker.js';

const SAMPLE_RATE_HZ = 48000;
const DURATION_SEC = 10;

/** Resolves to the start of a chosen WAV file as mono `{ samples, sampleRateHz }`, or to null. */
export async function pickBrowserAudio() {
  const [file] = await pickBrowserFiles({ accept: '.wav' });
  if (!file) return null;

  const context = new OfflineAudioContext(1, DURATION_SEC * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
  const buffer = await context.decodeAudioData(await file.arrayBuffer());
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
  const monoBuffer = await context.startRendering();
  return { samples: monoBuffer.getChannelData(0), sampleRateHz: SAMPLE_RATE_HZ };
}
