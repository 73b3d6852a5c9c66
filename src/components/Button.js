import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { getControlColors } from './controlColors.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `variant` is primary, danger, tonal, surface, muted or text. `isCompact` gives a 44-point pill. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  accent,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const colors = useColors();
  const { background, foreground } = getControlColors(variant, accent);

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      pressedScale={0.97}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'subtitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 56, borderRadius: RADIUS.button },
  compact: { borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
