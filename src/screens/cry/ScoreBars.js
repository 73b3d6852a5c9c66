import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { rankLabels, roundToPercentages } from '../../domain/cry/scoring.js';
import { CRY_LABELS } from '../../domain/recordSchemas.js';
import { useColors } from '../../hooks/useColors.js';
import { LABEL_TITLES } from './cryLabels.js';

const BAR_HEIGHT = 10;
// A shorter bar is narrower than its rounded ends.
const MIN_BAR_PERCENT = 6;

function ScoreBar({ label, percent }) {
  const colors = useColors();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect {...shape} width="100%" fill={colors.surfaceVariant} />
      <Rect {...shape} width={`${Math.max(MIN_BAR_PERCENT, percent)}%`} fill={colors[label]} />
    </Svg>
  );
}

/** Laid out in columns, so that the bars align at any text size. A screen reader reads it whole. */
export function ScoreBars({ scores }) {
  const percentages = roundToPercentages(scores);
  const summary = CRY_LABELS.map((label) => `${LABEL_TITLES[label]} ${percentages[label]}%`);
  const [highestLabel] = rankLabels(scores, CRY_LABELS);
  const getVariant = (label) => (label === highestLabel ? 'label' : 'caption');

  return (
    <View accessible role="img" aria-label={summary.join(', ')} style={styles.columns}>
      <View style={styles.textColumn}>
        {CRY_LABELS.map((label) => (
          <Text key={label} variant={getVariant(label)}>
            {LABEL_TITLES[label]}
          </Text>
        ))}
      </View>
      <View style={styles.barColumn}>
        {CRY_LABELS.map((label) => (
          <View key={label} style={styles.barCell}>
            <ScoreBar label={label} percent={percentages[label]} />
          </View>
        ))}
      </View>
      <View style={styles.textColumn}>
        {CRY_LABELS.map((label) => (
          <Text key={label} variant={getVariant(label)} align="right">
            {percentages[label]}%
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  textColumn: { gap: 6 },
  barColumn: { flex: 1, gap: 6 },
  barCell: { flex: 1, justifyContent: 'center' },
});
