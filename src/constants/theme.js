// Paper's Babel plugin cannot rewrite an import of MD3DarkTheme, which would bundle all of Paper.
import { DefaultTheme, configureFonts } from 'react-native-paper';
import { DAY_COLORS, NIGHT_COLORS } from './colors.js';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { field: 14, button: 16, card: 20, sheet: 28, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 220;
export const MAX_FONT_SCALE = 2;
// Below this window height, illustrations shrink so that the controls stay in view.
export const SHORT_SCREEN_HEIGHT = 720;

export const FONT_FAMILIES = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 44, lineHeight: 54 },
  headline: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
};

// Each weight is its own font family, so `fontWeight` stays normal.
const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal', letterSpacing: 0 },
});

const createTheme = (colors, { isDark }) => ({
  ...DefaultTheme,
  dark: isDark,
  fonts,
  colors: { ...DefaultTheme.colors, ...colors, outlineVariant: colors.outline },
});

export const DAY_THEME = createTheme(DAY_COLORS, { isDark: false });
export const NIGHT_THEME = createTheme(NIGHT_COLORS, { isDark: true });
