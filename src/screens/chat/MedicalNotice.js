import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';

// Keeps the notice on two lines.
const MAX_NOTICE_FONT_SCALE = 1.3;

export function MedicalNotice() {
  const navigation = useNavigation();
  const textProps = { variant: 'footnote', maxFontSizeMultiplier: MAX_NOTICE_FONT_SCALE };

  return (
    <Touchable
      role="link"
      label="Not medical advice; call a doctor for fever, breathing trouble or worry."
      accessibilityHint="Opens When to call a doctor"
      pressedScale={0.98}
      onPress={() => navigation.navigate('Doctor')}
      style={styles.notice}
    >
      <Text {...textProps} color="onSurfaceVariant" align="center">
        Not medical advice;{' '}
        <Text {...textProps} style={styles.linkText}>
          call a doctor
        </Text>{' '}
        for fever, breathing trouble or worry.
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The 44-point target absorbs the footer's gap and most of its bottom padding.
  notice: {
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  linkText: { textDecorationLine: 'underline' },
});
