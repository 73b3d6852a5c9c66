import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

/** `variant` is a key of TEXT_STYLES and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
