const SEMITONES_FROM_A = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

const CHORD_TONES = {
  C: ['C4', 'E4', 'G4'],
  F: ['C4', 'F4', 'A4'],
  G: ['B3', 'D4', 'G4'],
  G7: ['B3', 'F4', 'G4'],
};

// Keeps the attack of the first note away from the seam.
const FIRST_BEAT_SEC = 0.2;

function computeFrequencyHz([letter, octave], transposeSemitones) {
  const semitones = SEMITONES_FROM_A[letter] + 12 * (Number(octave) - 4) + transposeSemitones;
  return 440 * 2 ** (semitones / 12);
}

function parseMelody(melody, beatsPerBar) {
  const notes = [];
  let beat = 0;
  for (const token of melody.split(' ')) {
    const [pitch, beatCount = 1] = token.split(':');
    if (pitch !== '-') notes.push({ pitch, beat });
    beat += Number(beatCount);
  }
  if (beat !== beatsPerBar) {
    throw new Error(`melody "${melody}" must have ${beatsPerBar} beats, received ${beat}`);
  }
  return notes;
}

/** Returns the { startSec, frequencyHz } notes of `score`, at the tempo that fills `durationSec`. */
export function listScoreNotes(score, durationSec) {
  const { bars, beatsPerBar, arpeggio, transposeSemitones } = score;
  const beatSec = durationSec / (bars.length * beatsPerBar);
  const createNote = (barIndex, { pitch, beat }) => ({
    startSec: FIRST_BEAT_SEC + (barIndex * beatsPerBar + beat) * beatSec,
    frequencyHz: computeFrequencyHz(pitch, transposeSemitones),
    isDownbeat: beat === 0,
  });
  const melodyNotes = bars.flatMap(([, melody], barIndex) =>
    parseMelody(melody, beatsPerBar).map((note) => createNote(barIndex, note)),
  );
  const accompanimentNotes = bars.flatMap(([chord], barIndex) =>
    arpeggio.map((toneIndex, stepIndex) => {
      const beat = (stepIndex * beatsPerBar) / arpeggio.length;
      return createNote(barIndex, { pitch: CHORD_TONES[chord][toneIndex], beat });
    }),
  );
  return { melodyNotes, accompanimentNotes };
}
