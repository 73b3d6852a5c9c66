import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

export function RhythmLegend() {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.legend}>
      <View style={[styles.sleepSwatch, { backgroundColor: colors.sleepChart }]} />
      <Text variant="footnote" color="onSurfaceVariant">
        Sleep
      </Text>
      <View style={[styles.feedSwatch, { backgroundColor: colors.breast }]} />
      <Text variant="footnote" color="onSurfaceVariant">
        Feeds
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  sleepSwatch: { width: 10, height: 10, borderRadius: 3 },
  feedSwatch: { width: 10, height: 4, borderRadius: 2, marginLeft: SPACING.sm },
});
