import { MIN_TEXT_CONTRAST, getContrastRatio } from '../../../test/contrast.js';
import { DAY_COLORS, NIGHT_COLORS } from '../colors.js';

const ACCENTS = Object.keys(DAY_COLORS).filter((key) => `${key}Container` in DAY_COLORS);
const CONTAINERS = ACCENTS.map((accent) => `${accent}Container`);
const SURFACES = ['surface', 'surfaceVariant'];

const BACKGROUNDS_BY_TEXT_COLOR = [
  ['onSurface', [...SURFACES, ...CONTAINERS, 'gradient']],
  ['onSurfaceVariant', [...SURFACES, ...CONTAINERS, 'gradient']],
  ['onPrimary', ['primary']],
  ['onMicrophone', ['microphone']],
  ['onError', ['error']],
  ['onListenGradient', ['listenGradient']],
  ['inverseOnSurface', ['inverseSurface']],
  ['inversePrimary', ['inverseSurface']],
  ...ACCENTS.map((accent) => [accent, [...SURFACES, `${accent}Container`]]),
];

test('gives both palettes the same keys', () => {
  expect(Object.keys(NIGHT_COLORS)).toEqual(Object.keys(DAY_COLORS));
});

describe.each([
  ['day', DAY_COLORS],
  ['night', NIGHT_COLORS],
])('the %s palette', (themeName, colors) => {
  test.each(BACKGROUNDS_BY_TEXT_COLOR)(
    'gives %s a contrast of at least 4.5',
    (textKey, backgroundKeys) => {
      const backgrounds = backgroundKeys.flatMap((key) => colors[key]);
      const ratios = backgrounds.map((background) => getContrastRatio(colors[textKey], background));
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
