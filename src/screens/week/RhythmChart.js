import { format } from 'date-fns/format';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING, TEXT_STYLES } from '../../constants/theme.js';
import { parseCalendarDate } from '../../domain/time.js';
import { describeDayColumn, listHourLabels } from '../../domain/week/chartText.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { RhythmColumn } from './RhythmColumn.js';
import { RhythmLegend } from './RhythmLegend.js';

const PLOT_HEIGHT = 264;
const COMPACT_PLOT_HEIGHT = 216;
const LABEL_HEIGHT = TEXT_STYLES.footnote.lineHeight;
// Below this window width, seven 44-point columns and the axis need the screen's margins too.
const MIN_INSET_WINDOW_WIDTH = 390;

// Seven labels share the width, so they cannot grow. Each column has a text alternative.
const AxisLabel = ({ color = 'onSurfaceVariant', ...textProps }) => (
  <Text
    variant="footnote"
    color={color}
    maxFontSizeMultiplier={1}
    numberOfLines={1}
    {...textProps}
  />
);

export function RhythmChart({ days, onOpenDay }) {
  const preferences = usePreferences();
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const plotHeight = useIsShortScreen() ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <View style={styles.titleRow}>
        <Text variant="subtitle" role="heading">
          Daily rhythm
        </Text>
        <RhythmLegend />
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={[styles.hourAxis, { height: plotHeight + LABEL_HEIGHT }]}>
          {listHourLabels(preferences).map((label, index) => (
            <AxisLabel key={index} align="right">
              {label}
            </AxisLabel>
          ))}
        </View>
        {days.map((day) => (
          <Touchable
            key={day.date}
            label={describeDayColumn(day, preferences)}
            accessibilityHint="Opens this day"
            pressedScale={0.98}
            onPress={() => onOpenDay(day.date)}
            style={styles.column}
          >
            <View style={[styles.plot, { height: plotHeight }]}>
              <RhythmColumn day={day} />
            </View>
            <AxisLabel align="center" color={day.isComplete ? undefined : 'primary'}>
              {format(parseCalendarDate(day.date), 'EEE')}
            </AxisLabel>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6 },
  fullWidthCard: { marginHorizontal: -SPACING.lg, borderRadius: 0 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
  },
  chart: { flexDirection: 'row' },
  // Half a line at each end centers every label on its hour.
  hourAxis: {
    minWidth: 38,
    marginTop: -LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  column: { flex: 1, gap: SPACING.xs },
  plot: { paddingHorizontal: 5 },
});
