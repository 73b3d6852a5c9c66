import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoctorLink } from '../../components/DoctorLink.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { formatTime } from '../../domain/format.js';
import { describeEntry } from '../../domain/log/describeEntry.js';
import { getTemperatureAdvice, getTemperatureFlag } from '../../domain/log/temperatureAdvice.js';
import { toCalendarDate } from '../../domain/time.js';
import { useColors } from '../../hooks/useColors.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';

// Row heights are fixed, so text must not grow past them.
const ROW_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.25 };

const ICON_SIZE = 18;
const TEXT_INSET = SPACING.md + ICON_SIZE + SPACING.sm;
const NOTE_HEIGHT = 20;
const MIN_HEIGHT_FOR_WAKE_TIME = 2.5 * MIN_TOUCH_SIZE;

/** A note adds a line, and a flagged temperature adds a row for its advice. */
export function getRowHeight(entry) {
  const noteHeight = entry.note ? NOTE_HEIGHT : 0;
  const adviceHeight = getTemperatureFlag(entry.tempC) ? MIN_TOUCH_SIZE : 0;
  return MIN_TOUCH_SIZE + noteHeight + adviceHeight;
}

function formatStart({ startAt }, date, preferences) {
  const timeText = formatTime(startAt, preferences);
  return toCalendarDate(startAt) === date ? timeText : `from ${timeText}`;
}

export const TimelineItem = memo(function TimelineItem({
  entry,
  birthDate,
  date,
  top,
  height,
  depth,
  isEnclosing,
}) {
  const colors = useColors();
  const preferences = usePreferences();
  const { openEntry } = useOpenEntrySheet();

  const advice = getTemperatureAdvice({ tempC: entry.tempC, birthDate, measuredAt: entry.startAt });
  const accent = advice ? 'error' : entry.type;
  const description = describeEntry(entry, preferences);
  const timeText = formatStart(entry, date, preferences);
  // The first row of a long sleep is often scrolled out of view.
  const hasWakeTime = Boolean(entry.endAt) && height >= MIN_HEIGHT_FOR_WAKE_TIME && !isEnclosing;
  const labelParts = [description, timeText, entry.note, entry.syncError && 'not synced'];
  const blockColors = {
    backgroundColor: colors[`${accent}Container`],
    borderColor: colors.surface,
  };

  return (
    <View role="listitem" style={[styles.item, { top, height, left: depth * SPACING.md }]}>
      <View style={[styles.block, blockColors]} />
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        pressedScale={0.98}
        onPress={() => openEntry(entry)}
        style={styles.fill}
      >
        <View style={styles.row}>
          <Icon name={ENTRY_ICONS[entry.type]} size={ICON_SIZE} color={accent} />
          <Text
            variant="label"
            color={accent}
            style={styles.description}
            {...ROW_TEXT_PROPS}
            numberOfLines={2}
          >
            {description}
          </Text>
          {entry.syncError && <Icon name="cloud-alert-outline" size={ICON_SIZE} color="warning" />}
          <Text variant="footnote" color={accent} {...ROW_TEXT_PROPS}>
            {timeText}
          </Text>
        </View>
        {Boolean(entry.note) && (
          <Text variant="footnote" style={styles.note} {...ROW_TEXT_PROPS}>
            {entry.note}
          </Text>
        )}
        {hasWakeTime && (
          <Text variant="footnote" color={accent} style={styles.wakeTime} {...ROW_TEXT_PROPS}>
            Woke up at {formatTime(entry.endAt, preferences)}
          </Text>
        )}
      </Touchable>
      {advice && (
        <View style={styles.advice}>
          <DoctorLink label={advice.headline} color="error" {...ROW_TEXT_PROPS} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { position: 'absolute', right: 0 },
  block: { position: 'absolute', inset: 0, borderRadius: RADIUS.field, borderWidth: 2 },
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  description: { flex: 1, lineHeight: 16 },
  note: { marginTop: -6, marginLeft: TEXT_INSET, marginRight: SPACING.md },
  wakeTime: { position: 'absolute', left: TEXT_INSET, bottom: SPACING.sm },
  advice: { paddingHorizontal: SPACING.md },
});
