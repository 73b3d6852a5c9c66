import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { DIAPER_KIND_LABELS, ENTRY_TYPE_LABELS } from '../../domain/log/describeEntry.js';
import { useColors } from '../../hooks/useColors.js';
import { Stopwatch } from './Stopwatch.js';

const START_LABELS_BY_SIDE = { left: 'Start on the left', right: 'Start on the right' };
const DIAPER_ICONS = {
  wet: ['water-outline'],
  dirty: ['emoticon-poop-outline'],
  mixed: ['water-outline', 'emoticon-poop-outline'],
};

function NewDiaperButtons({ form }) {
  const colors = useColors();

  return (
    <>
      <Text variant="label" color="onSurfaceVariant">
        Tap one to save
      </Text>
      <View style={styles.diaperRow}>
        {Object.entries(DIAPER_KIND_LABELS).map(([diaperKind, label]) => (
          <Touchable
            key={diaperKind}
            label={`Save ${diaperKind} diaper`}
            onPress={() => form.saveValues({ diaperKind })}
            style={[styles.diaperButton, { backgroundColor: colors.diaperContainer }]}
          >
            <View style={styles.diaperIcons}>
              {DIAPER_ICONS[diaperKind].map((icon) => (
                <Icon key={icon} name={icon} size={32} color="diaper" />
              ))}
            </View>
            <Text variant="subtitle" color="diaper">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

function RunningTimerButtons({ form }) {
  const { type } = form.entry;

  return (
    <>
      <View>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {type === 'sleep' ? 'Sleeping for' : 'Feeding for'}
        </Text>
        <Stopwatch startAt={form.values.startAt} variant="display" color={type} align="center" />
      </View>
      {form.hasChanges && <Button label="Save and keep running" onPress={form.saveValues} />}
      <Button
        label="Stop timer"
        icon="stop"
        variant={form.hasChanges ? 'tonal' : 'primary'}
        onPress={() => form.saveValues({ isRunning: false, endAt: null })}
      />
    </>
  );
}

export function SaveButtons({ form }) {
  const { type } = form.entry;
  const { isRunning, side } = form.values;
  if (type === 'diaper' && !form.isStored) return <NewDiaperButtons form={form} />;
  if (isRunning && form.isStored) return <RunningTimerButtons form={form} />;

  const startLabel = START_LABELS_BY_SIDE[side] ?? 'Start timer';
  return (
    <Button
      label={isRunning ? startLabel : `Save ${ENTRY_TYPE_LABELS[type].toLowerCase()}`}
      icon={isRunning ? 'play' : undefined}
      isLoading={form.isWriting}
      onPress={form.saveValues}
    />
  );
}

const styles = StyleSheet.create({
  diaperRow: { flexDirection: 'row', gap: SPACING.sm },
  diaperButton: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    paddingVertical: SPACING.xl,
  },
  diaperIcons: { flexDirection: 'row' },
});
