import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

/** `progress` is between 0 and 1. `color` and `trackColor` are keys of the palette. */
export function ProgressBar({
  label,
  progress,
  color = 'primary',
  trackColor = 'surfaceVariant',
  style,
}) {
  const colors = useColors();
  const percent = Math.round(100 * progress);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
