import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Text } from '../../components/Text.js';
import { SHORT_SCREEN_HEIGHT, SPACING } from '../../constants/theme.js';

/** Fen, a headline and a sentence above a form. Fen gives way to the keyboard. */
export function Introduction({ pose, title, message }) {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <View style={styles.introduction}>
      {!isKeyboardVisible && (
        <Mascot pose={pose} size={isShortScreen ? 96 : 150} style={styles.mascot} />
      )}
      {!(isKeyboardVisible && isShortScreen) && (
        <Text variant="headline" role="heading" align="center" maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
      )}
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  mascot: { alignSelf: 'center' },
});
