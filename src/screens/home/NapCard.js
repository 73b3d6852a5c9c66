import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { formatDuration, formatTime } from '../../domain/format.js';
import { predictNapStart } from '../../domain/napPrediction.js';
import { useColors } from '../../hooks/useColors.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';

const toPercent = (fraction) => `${100 * fraction}%`;

function describeNapStatus({ phase, minutes, windowStartAt, windowEndAt }, preferences) {
  const openingTime = formatTime(windowStartAt, preferences);
  const duration = formatDuration(minutes);
  if (phase === 'before') {
    return { title: `Nap window opens ${openingTime}`, detail: `in ${duration}` };
  }
  if (phase === 'open') {
    const closingTime = formatTime(windowEndAt, preferences);
    return { title: 'Nap window is open', detail: `${openingTime} to ${closingTime}` };
  }
  return { title: `Nap overdue by ${duration}`, detail: `Window opened ${openingTime}` };
}

/** The time awake as a bar that grows toward the nap window at its right end. */
function NapBar({ napStatus }) {
  const colors = useColors();
  const backgroundColor = colors.sleep;
  const windowWidth = toPercent(1 - napStatus.windowStartFraction);

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surface }]}>
      <View style={[styles.bar, styles.window, { width: windowWidth, backgroundColor }]} />
      <View
        style={[styles.bar, { width: toPercent(napStatus.elapsedFraction), backgroundColor }]}
      />
    </View>
  );
}

export function NapCard({ child, entries, napStatus }) {
  const colors = useColors();
  const preferences = usePreferences();
  const isOverdue = napStatus.phase === 'overdue';
  const accent = isOverdue ? 'warning' : 'sleep';
  const textProps = { color: accent, maxFontSizeMultiplier: 1.3 };
  const { title, detail } = describeNapStatus(napStatus, preferences);

  // The prediction depends on the waking, not on the time since, so a tick does not repeat it.
  const wokeAtMs = napStatus.wokeAt.getTime();
  const usualNapStart = useMemo(
    () => predictNapStart({ child, entries, now: new Date(wokeAtMs) }),
    [child, entries, wokeAtMs],
  );

  return (
    <View style={[styles.panel, { backgroundColor: colors[`${accent}Container`] }]}>
      <View style={styles.titleRow}>
        <Text variant="subtitle" {...textProps}>
          {title}
        </Text>
        <Text variant="label" {...textProps}>
          {detail}
        </Text>
      </View>
      {!isOverdue && <NapBar napStatus={napStatus} />}
      {usualNapStart && (
        <Text variant="caption" {...textProps}>
          Usually asleep around {formatTime(usualNapStart, preferences)}
        </Text>
      )}
    </View>
  );
}

export function EmptyNapCard({ child }) {
  const colors = useColors();
  const { openNewEntry } = useOpenEntrySheet();
  const message = 'Log a sleep to see the nap window.';

  return (
    <Touchable
      label={message}
      pressedScale={0.98}
      onPress={() => openNewEntry({ childId: child.id, type: 'sleep' })}
      style={[styles.panel, styles.emptyPanel, { backgroundColor: colors.sleepContainer }]}
    >
      <Icon name={ENTRY_ICONS.sleep} size={20} color="sleep" />
      <Text variant="label" color="sleep" style={styles.emptyMessage}>
        {message}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, borderRadius: RADIUS.field, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bar: { height: 10, minWidth: 10, borderRadius: RADIUS.pill },
  window: { position: 'absolute', right: 0, opacity: 0.35 },
  emptyPanel: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  emptyMessage: { flex: 1 },
});
