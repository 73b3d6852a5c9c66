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

// A row has one line and a fixed height.
const ROW_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.25 };

/** A flagged temperature has a second row for its advice. */
export const getRowHeight = (entry) => (getTemperatureFlag(entry.tempC) ? 2 : 1) * MIN_TOUCH_SIZE;

/** A sleep that began before `date` shows its end, which is the time that belongs to the day. */
function formatRowTime({ startAt, endAt }, date, preferences) {
  if (toCalendarDate(startAt) === date) return formatTime(startAt, preferences);
  return endAt
    ? `to ${formatTime(endAt, preferences)}`
    : `from ${formatTime(startAt, preferences)}`;
}

export const TimelineItem = memo(function TimelineItem({
  entry,
  birthDate,
  date,
  top,
  height,
  depth,
}) {
  const colors = useColors();
  const preferences = usePreferences();
  const { openEntry } = useOpenEntrySheet();

  const advice = getTemperatureAdvice({ tempC: entry.tempC, birthDate, measuredAt: entry.startAt });
  const accent = advice ? 'error' : entry.type;
  const description = describeEntry(entry, preferences);
  const timeText = formatRowTime(entry, date, preferences);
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
          <Icon name={ENTRY_ICONS[entry.type]} size={18} color={accent} />
          <Text variant="label" color={accent} style={styles.fill} {...ROW_TEXT_PROPS}>
            {description}
          </Text>
          {Boolean(entry.note) && <Icon name="note-text-outline" size={16} color={accent} />}
          {entry.syncError && <Icon name="cloud-alert-outline" size={18} color="warning" />}
          <Text variant="caption" color={accent} {...ROW_TEXT_PROPS}>
            {timeText}
          </Text>
        </View>
      </Touchable>
      {advice && (
        <View style={styles.advice}>
          <DoctorLink label={advice.headline} color="error" />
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
  advice: { paddingHorizontal: SPACING.md },
});
