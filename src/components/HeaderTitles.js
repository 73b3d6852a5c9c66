import { Text } from './Text.js';

// Keeps both lines beside three header buttons.
const MAX_FONT_SCALE = 1.2;

/** A title above a one-line subtitle, for the `center` of a ScreenHeader. */
export function HeaderTitles({ title, subtitle }) {
  return (
    <>
      <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      <Text
        variant="footnote"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {subtitle}
      </Text>
    </>
  );
}
