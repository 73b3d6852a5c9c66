import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { getControlColors } from './controlColors.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A selectable pill. Use the variant 'muted' on a card or sheet and 'surface' on the gradient. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'radio',
  variant = 'muted',
  accent,
  isSelected,
  isDisabled,
  onPress,
  style,
}) {
  const colors = useColors();
  const { background, foreground } = getControlColors(isSelected ? 'primary' : variant, accent);

  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[background] }, style]}
    >
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
