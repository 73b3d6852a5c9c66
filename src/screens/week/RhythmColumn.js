import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';

const FEED_MARK_HEIGHT = 4;

const toPercent = (fraction) => `${100 * fraction}%`;

/** One day from summarizeDays, from midnight at the top to midnight at the bottom. */
export function RhythmColumn({ day }) {
  const colors = useColors();

  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {day.sleepBands.map(({ startFraction, endFraction }, index) => (
        <View
          key={index}
          style={[
            styles.sleepBand,
            {
              top: toPercent(startFraction),
              height: toPercent(endFraction - startFraction),
              backgroundColor: colors.sleepChart,
            },
          ]}
        />
      ))}
      {day.feedFractions.map((fraction, index) => (
        <View
          key={index}
          style={[styles.feedMark, { top: toPercent(fraction), backgroundColor: colors.breast }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: 6, overflow: 'hidden' },
  sleepBand: { position: 'absolute', left: 0, right: 0, minHeight: 2, borderRadius: 5 },
  feedMark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: FEED_MARK_HEIGHT,
    marginTop: -FEED_MARK_HEIGHT / 2,
    borderRadius: FEED_MARK_HEIGHT / 2,
  },
});
