// `ageMonths` is the half-open range in which a preset is suggested. It is never shown, and it ends
// early for a developmental step, so that no suggestion implies that a child is late.

const CUSTOM_PRESET = { kind: 'custom', title: '', icon: 'heart-outline', accent: 'comfort' };
const BIRTH_PRESET = { kind: 'born', title: 'Born', icon: 'star-four-points', accent: 'warning' };

// prettier-ignore
const DEVELOPMENT_PRESETS = [
  { kind: 'firstSmile', title: 'First smile', icon: 'emoticon-happy-outline', accent: 'comfort', ageMonths: [1, 3] },
  { kind: 'rollsOver', title: 'Rolls over', icon: 'rotate-right', accent: 'pumping', ageMonths: [4, 7] },
  { kind: 'firstTooth', title: 'First tooth', icon: 'tooth-outline', accent: 'primary', ageMonths: [6, 12] },
  { kind: 'sits', title: 'Sits', icon: 'teddy-bear', accent: 'temperature', ageMonths: [6, 9] },
  { kind: 'crawls', title: 'Crawls', icon: 'baby', accent: 'success', ageMonths: [8, 12] },
  { kind: 'firstWord', title: 'First word', icon: 'chat-outline', accent: 'sleep', ageMonths: [11, 15] },
  { kind: 'firstSteps', title: 'First steps', icon: 'shoe-print', accent: 'primary', ageMonths: [11, 16] },
];

// prettier-ignore
const FAMILY_PRESETS = [
  { kind: 'firstNightHome', title: 'First night at home', icon: 'home-heart', accent: 'sleep', ageMonths: [0, 3] },
  { kind: 'firstBath', title: 'First bath', icon: 'bathtub-outline', accent: 'pumping', ageMonths: [0, 4] },
  { kind: 'firstWalk', title: 'First walk outside', icon: 'baby-carriage', accent: 'success', ageMonths: [0, 4] },
  { kind: 'firstStory', title: 'First bedtime story', icon: 'book-open-page-variant-outline', accent: 'primary', ageMonths: [2, Infinity] },
  { kind: 'firstLaugh', title: 'First laugh', icon: 'emoticon-lol-outline', accent: 'warning', ageMonths: [3, 6] },
  { kind: 'firstTrip', title: 'First trip', icon: 'bag-suitcase-outline', accent: 'temperature', ageMonths: [4, Infinity] },
  { kind: 'firstFood', title: 'First taste of food', icon: 'food-apple-outline', accent: 'warning', ageMonths: [6, 12] },
  { kind: 'firstSwing', title: 'First time on a swing', icon: 'tree-outline', accent: 'success', ageMonths: [9, Infinity] },
  { kind: 'firstBirthday', title: 'First birthday', icon: 'cake-variant-outline', accent: 'comfort', ageMonths: [12, Infinity] },
  { kind: 'firstHaircut', title: 'First haircut', icon: 'content-cut', accent: 'pumping', ageMonths: [15, Infinity] },
  { kind: 'firstDrawing', title: 'First drawing', icon: 'palette-outline', accent: 'sleep', ageMonths: [15, Infinity] },
  { kind: 'firstPlaydate', title: 'First playdate', icon: 'account-heart-outline', accent: 'comfort', ageMonths: [15, Infinity] },
];

export const FORM_PRESETS = [...DEVELOPMENT_PRESETS, CUSTOM_PRESET];
export const SUGGESTED_PRESETS = [...DEVELOPMENT_PRESETS, ...FAMILY_PRESETS];
const ALL_PRESETS = [BIRTH_PRESET, ...SUGGESTED_PRESETS];

/** Returns the custom preset for a `kind` that `presets` does not contain. */
export const findPreset = (kind, presets = ALL_PRESETS) =>
  presets.find((preset) => preset.kind === kind) ?? CUSTOM_PRESET;
