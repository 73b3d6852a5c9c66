import { computeDecayGain, fadeEvent } from '../dsp/envelope.js';
import { addReverb } from '../dsp/reverb.js';
import { addEvent, mixLayers, renderSignal, TAU } from '../dsp/signal.js';
import { listScoreNotes } from './scoreNotes.js';

const MAX_NOTE_SEC = 5;
const ATTACK_SEC = 0.005;
const DAMPING_SEC = 0.06;

// 6.27 is the ratio of a cantilever's second mode, which gives a tine its metallic attack.
const TINE_PARTIALS = [
  { ratio: 1, gain: 0.6, decaySec: 0.85 },
  { ratio: 1, gain: 0.4, decaySec: 0.25 },
  { ratio: 2, gain: 0.14, decaySec: 0.45 },
  { ratio: 3, gain: 0.04, decaySec: 0.3 },
  { ratio: 6.27, gain: 0.05, decaySec: 0.09 },
];

function createTineNote(frequencyHz, durationSec) {
  const note = renderSignal(durationSec, (timeSec) => {
    let sample = 0;
    for (const { ratio, gain, decaySec } of TINE_PARTIALS) {
      const envelope = gain * computeDecayGain(timeSec, ATTACK_SEC, decaySec);
      sample += envelope * Math.sin(TAU * ratio * frequencyHz * timeSec);
    }
    return sample;
  });
  return fadeEvent(note, ATTACK_SEC, DAMPING_SEC);
}

// A tine is damped before it is plucked again. Overlapping notes of one pitch could cancel.
function computeNoteDurationSec(loop, note, notes) {
  const repeatDelaysSec = notes
    .filter((other) => other !== note && other.frequencyHz === note.frequencyHz)
    .map((other) => (other.startSec - note.startSec + loop.durationSec) % loop.durationSec);
  return Math.min(MAX_NOTE_SEC, ...repeatDelaysSec);
}

function createVoice(loop, notes) {
  const voice = new Float64Array(loop.sampleCount);
  for (const note of notes) {
    const samples = createTineNote(note.frequencyHz, computeNoteDurationSec(loop, note, notes));
    const gain = (note.isDownbeat ? 1 : 0.85) * loop.random.drawUniform(0.92, 1);
    addEvent(voice, samples, note.startSec + loop.random.drawUniform(0, 0.012), gain);
  }
  return voice;
}

export function synthesizeLullaby(loop, score) {
  const { melodyNotes, accompanimentNotes } = listScoreNotes(score, loop.durationSec);
  const voices = mixLayers(
    [createVoice(loop, melodyNotes), 0],
    [createVoice(loop, accompanimentNotes), -6],
  );
  return addReverb(loop, voices, { reverbTimeSec: 2, wetLevelDb: -11 });
}
