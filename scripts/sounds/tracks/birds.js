import { easeProgress, fadeEvent } from '../dsp/envelope.js';
import { createDriftingNoise } from '../dsp/noise.js';
import { integratePhase } from '../dsp/oscillator.js';
import { addReverb } from '../dsp/reverb.js';
import { addEvent, mixLayers, repeatEvents, TAU, toSampleCount } from '../dsp/signal.js';

const MAX_PHRASE_SEC = 5;

// A phrase is a list of syllables. Each glides from `startHz` to `endHz`; `arch` and `vibrato` are
// relative frequency deviations.
function composeWarble({ drawInteger, drawLogUniform, drawUniform }) {
  return Array.from({ length: drawInteger(6, 10) }, () => {
    const startHz = drawLogUniform(1900, 3000);
    return {
      startHz,
      endHz: startHz * drawLogUniform(0.78, 1.28),
      arch: drawUniform(-0.12, 0.2),
      vibrato: drawLogUniform(0.004, 0.09),
      durationSec: drawLogUniform(0.07, 0.26),
      gapSec: drawLogUniform(0.025, 0.16),
    };
  });
}

function composeTrill({ drawInteger, drawUniform }) {
  const startHz = drawUniform(4200, 4900);
  return Array.from({ length: drawInteger(10, 17) }, (_, index) => ({
    startHz: startHz - 45 * index,
    endHz: 0.7 * startHz - 30 * index,
    durationSec: 0.045,
    gapSec: 0.035,
  }));
}

function composeWhistle({ drawUniform }) {
  const startHz = drawUniform(3500, 3700);
  return [
    { startHz, endHz: 0.95 * startHz, durationSec: 0.36, gapSec: 0.1 },
    { startHz: 0.85 * startHz, endHz: 0.84 * startHz, durationSec: 0.4, gapSec: 0 },
  ];
}

function composeChirps({ drawInteger, drawUniform }) {
  return Array.from({ length: drawInteger(2, 5) }, () => ({
    startHz: drawUniform(2900, 3300),
    endHz: drawUniform(3000, 3900),
    arch: 0.3,
    vibrato: 0.03,
    durationSec: drawUniform(0.05, 0.09),
    gapSec: drawUniform(0.14, 0.35),
  }));
}

function composeDoveCall({ drawUniform }) {
  const startHz = drawUniform(500, 530);
  const coo = { startHz, endHz: 0.96 * startHz, arch: 0.03, durationSec: 0.45, gapSec: 0.25 };
  return [{ ...coo, arch: 0.28, durationSec: 0.8 }, coo, coo, coo];
}

const BIRDS = [
  { composePhrase: composeWarble, count: 9, offsetSec: 0.8, levelDb: 0 },
  { composePhrase: composeWarble, count: 9, offsetSec: 3.2, levelDb: -5 },
  { composePhrase: composeWarble, count: 23, offsetSec: 0, levelDb: -14 },
  { composePhrase: composeTrill, count: 6, offsetSec: 2.9, levelDb: -11 },
  { composePhrase: composeWhistle, count: 5, offsetSec: 4.4, levelDb: -12 },
  { composePhrase: composeChirps, count: 14, offsetSec: 2, levelDb: -10 },
  { composePhrase: composeDoveCall, count: 3, offsetSec: 6, levelDb: -9 },
];

function createSyllable(loop, { startHz, endHz, arch = 0, vibrato = 0.003, durationSec }) {
  const vibratoHz = loop.random.drawLogUniform(22, 70);
  const phases = integratePhase(durationSec, (timeSec) => {
    const progress = timeSec / durationSec;
    const glideHz = startHz + (endHz - startHz) * easeProgress(progress);
    const archDeviation = arch * Math.sin(Math.PI * progress);
    return glideHz * (1 + archDeviation + vibrato * Math.sin(TAU * vibratoHz * timeSec));
  });
  const tone = phases.map((phase) => Math.sin(phase) + 0.05 * Math.sin(2 * phase));
  return fadeEvent(tone, 0.3 * durationSec, 0.45 * durationSec);
}

function createPhrase(loop, syllables) {
  const phrase = new Float64Array(toSampleCount(MAX_PHRASE_SEC));
  let startSec = 0;
  for (const syllable of syllables) {
    addEvent(phrase, createSyllable(loop, syllable), startSec, loop.random.drawUniform(0.6, 1));
    startSec += syllable.durationSec + syllable.gapSec;
  }
  return phrase;
}

export function synthesizeBirds(loop) {
  const voices = BIRDS.map(({ composePhrase, count, offsetSec, levelDb }) => {
    const rhythm = { count, offsetSec, jitterSec: 0.6, levelRangeDb: 2 };
    const song = repeatEvents(loop, rhythm, () => createPhrase(loop, composePhrase(loop.random)));
    return [song, levelDb];
  });
  const leaves = createDriftingNoise(
    loop,
    { lowHz: 200, highHz: 4000, dbPerOctave: -4 },
    { ratePerSec: 0.3, depthDb: 2 },
  );
  return mixLayers(
    [addReverb(loop, mixLayers(...voices), { reverbTimeSec: 1.6, wetLevelDb: -7 }), 0],
    [leaves, -11],
  );
}
