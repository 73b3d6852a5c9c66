import { format } from 'date-fns/format';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { SPACING, TEXT_STYLES } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { ADD_BUTTON_CLEARANCE } from './AddEntryButton.js';
import { TimelineItem } from './TimelineItem.js';
import { useTimelineScroll } from './useTimelineScroll.js';

const AXIS_WIDTH = 46;
const MARK_HEIGHT = TEXT_STYLES.footnote.lineHeight;

function AxisMark({ top, label, isNow = false }) {
  const colors = useColors();
  const lineStyle = isNow
    ? { height: 2, backgroundColor: colors.activeTab }
    : { height: 1, backgroundColor: colors.outline };

  return (
    <View aria-hidden style={[styles.mark, { top: top - MARK_HEIGHT / 2 }]}>
      <Text
        variant="footnote"
        color={isNow ? 'activeTab' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.15}
        style={styles.markLabel}
      >
        {label}
      </Text>
      <View style={[styles.fill, lineStyle]} />
    </View>
  );
}

/** Draws a `layout` of computeTimelineLayout. */
export function Timeline({ child, date, layout }) {
  const { items, hourMarks, nowTop, height } = layout;
  const hourPattern = usePreferences().uses24HourClock ? 'H:mm' : 'h a';
  const { scrollRef, handleLayout, isMeasured } = useTimelineScroll(layout);

  const isClearOfNow = ({ top }) => nowTop === null || Math.abs(top - nowTop) >= MARK_HEIGHT;

  return (
    <ScrollView ref={scrollRef} onLayout={handleLayout} contentContainerStyle={styles.content}>
      <View style={{ height, opacity: isMeasured ? 1 : 0 }}>
        {hourMarks.filter(isClearOfNow).map(({ instantMs, top }) => (
          <AxisMark key={instantMs} top={top} label={format(instantMs, hourPattern)} />
        ))}
        <View role="list" aria-label="Entries" style={[styles.fill, styles.items]}>
          {items.map((item) => (
            <TimelineItem key={item.entry.id} birthDate={child.birthDate} date={date} {...item} />
          ))}
        </View>
        {nowTop !== null && <AxisMark top={nowTop} label="Now" isNow />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  fill: { flex: 1 },
  items: { marginLeft: AXIS_WIDTH },
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MARK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  markLabel: { width: AXIS_WIDTH },
});
