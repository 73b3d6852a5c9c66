import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../../test/contrast.js';
import { DAY_COLORS, NIGHT_COLORS } from '../colors.js';
import { SOUND_TILE_GRADIENTS } from '../soundColors.js';

test.each([
  ['day', DAY_COLORS],
  ['night', NIGHT_COLORS],
])('tile titles have sufficient contrast on every %s gradient', (themeName, colors) => {
  const backgrounds = Object.values(SOUND_TILE_GRADIENTS).flatMap((hue) => hue[themeName]);

  const ratios = backgrounds.map((background) => getContrastRatio(colors.onSurface, background));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
