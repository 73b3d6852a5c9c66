// Public-domain melodies, written in C major and transposed by `transposeSemitones`.
// A bar is [chord, melody]. A note is PITCH or PITCH:BEATS, and "-" is a rest.
// `arpeggio` lists the indexes of the chord tones that accompany each bar, evenly spaced.

const TWINKLE_THEME = [
  ['C', 'C5 C5'],
  ['C', 'G5 G5'],
  ['F', 'A5 A5'],
  ['C', 'G5:2'],
  ['F', 'F5 F5'],
  ['C', 'E5 E5'],
  ['G7', 'D5 D5'],
  ['C', 'C5:2'],
];

const TWINKLE_BRIDGE = [
  ['C', 'G5 G5'],
  ['F', 'F5 F5'],
  ['C', 'E5 E5'],
  ['G', 'D5:2'],
];

const FRERE_JACQUES_VERSE = [
  ['C', 'C5 D5 E5 C5'],
  ['C', 'C5 D5 E5 C5'],
  ['C', 'E5 F5 G5:2'],
  ['C', 'E5 F5 G5:2'],
  ['C', 'G5:0.5 A5:0.5 G5:0.5 F5:0.5 E5 C5'],
  ['C', 'G5:0.5 A5:0.5 G5:0.5 F5:0.5 E5 C5'],
  ['C', 'C5 G4 C5:2'],
  ['C', 'C5 G4 C5:2'],
];

export const LULLABY_SCORES = {
  'brahms-lullaby': {
    beatsPerBar: 3,
    transposeSemitones: 3,
    arpeggio: [0, 1, 2],
    bars: [
      ['C', '-:2 E5:0.5 E5:0.5'],
      ['C', 'G5:1.5 E5:0.5 E5'],
      ['C', 'G5:2 E5:0.5 G5:0.5'],
      ['C', 'C6 B5:1.5 A5:0.5'],
      ['G', 'A5 G5 D5:0.5 E5:0.5'],
      ['G7', 'F5 D5 D5:0.5 E5:0.5'],
      ['G', 'F5:2 D5:0.5 F5:0.5'],
      ['G7', 'B5:0.5 A5:0.5 G5 B5'],
      ['C', 'C6:2 C5:0.5 C5:0.5'],
      ['F', 'C6:2 A5:0.5 F5:0.5'],
      ['C', 'G5:2 E5:0.5 C5:0.5'],
      ['G', 'F5 G5 A5'],
      ['C', 'G5:2 C5:0.5 C5:0.5'],
      ['F', 'C6:2 A5:0.5 F5:0.5'],
      ['C', 'G5:2 E5:0.5 C5:0.5'],
      ['G', 'F5 E5 D5'],
      ['C', 'C5:3'],
    ],
  },
  'twinkle-twinkle': {
    beatsPerBar: 2,
    transposeSemitones: 2,
    arpeggio: [0, 2, 1, 2],
    bars: [
      ...TWINKLE_THEME,
      ...TWINKLE_BRIDGE,
      ...TWINKLE_BRIDGE,
      ...TWINKLE_THEME,
      ['F', '-:2'],
      ['C', '-:2'],
    ],
  },
  'rock-a-bye-baby': {
    beatsPerBar: 3,
    transposeSemitones: -2,
    arpeggio: [0, 1, 2],
    bars: [
      ['C', 'E5:1.5 G5:0.5 E6'],
      ['C', 'D6:2 C6'],
      ['C', 'E5:1.5 G5:0.5 C6'],
      ['G', 'B5:3'],
      ['G', 'F5:1.5 G5:0.5 F6'],
      ['G7', 'E6:2 D6'],
      ['F', 'D6 C6 A5'],
      ['G', 'G5:3'],
      ['C', 'E5:1.5 G5:0.5 E6'],
      ['C', 'D6:2 C6'],
      ['C', 'E5:1.5 G5:0.5 C6'],
      ['G', 'B5:2 A5'],
      ['C', 'G5 C6 F6'],
      ['C', 'E6:2 C6'],
      ['G7', 'D6 A5 B5'],
      ['C', 'C6:3'],
      ['F', '-:3'],
      ['C', '-:3'],
    ],
  },
  'frere-jacques': {
    beatsPerBar: 4,
    transposeSemitones: 5,
    arpeggio: [0, 2, 1, 2],
    bars: [...FRERE_JACQUES_VERSE, ...FRERE_JACQUES_VERSE],
  },
};
