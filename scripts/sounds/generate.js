// Usage: npm run sounds:generate [-- TRACK_ID...]
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import wavefile from 'wavefile';
import { findSoundTrack, SOUND_TRACKS } from '../../src/constants/soundCatalog.js';
import { SAMPLE_RATE_HZ } from './dsp/signal.js';
import { renderTrack } from './renderTrack.js';

const OUTPUT_DIRECTORY = 'assets/sounds';

function writeWavFile(filePath, signal) {
  const samples = Int16Array.from(signal, (sample) => Math.round(sample * 2 ** 15));
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(filePath, wav.toBuffer());
}

const allTrackIds = SOUND_TRACKS.map((track) => track.id);
const requestedTrackIds = process.argv.slice(2);
const unknownTrackId = requestedTrackIds.find((trackId) => !findSoundTrack(trackId));
if (unknownTrackId !== undefined) {
  console.error(`TRACK_ID must be one of ${allTrackIds.join(', ')}; received ${unknownTrackId}`);
  process.exit(1);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const trackId of requestedTrackIds.length > 0 ? requestedTrackIds : allTrackIds) {
  const filePath = path.join(OUTPUT_DIRECTORY, findSoundTrack(trackId).assetFile);
  writeWavFile(filePath, renderTrack(trackId));
  console.log(filePath);
}
