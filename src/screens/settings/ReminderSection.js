import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../components/DateTimeField.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { FieldError } from '../../components/FieldError.js';
import { IconButton } from '../../components/IconButton.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { REMINDER_GAP_RANGE_HOURS, parseTimeOfDay, toTimeOfDay } from '../../domain/reminders.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from './useSettings.js';

function ReminderSwitch({ isOn, isPermissionDenied, onChange }) {
  const colors = useColors();
  const subtitle = isPermissionDenied
    ? 'Allow notifications in Settings'
    : 'A nudge after a long gap';

  return (
    <Touchable
      role="switch"
      label={`Logging reminders, ${subtitle}`}
      isSelected={isOn}
      pressedScale={0.98}
      onPress={() => onChange(!isOn)}
      style={styles.rows}
    >
      <FeatureRow
        icon="bell-outline"
        accent="warning"
        title="Logging reminders"
        subtitle={subtitle}
        subtitleColor={isPermissionDenied ? 'warning' : undefined}
      >
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? colors.primary : colors.outline },
          ]}
        >
          <View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? colors.onPrimary : colors.onSurfaceVariant },
            ]}
          />
        </View>
      </FeatureRow>
    </Touchable>
  );
}

function ReminderOptions() {
  const now = useServices().clock.now();
  const { settings, changeSettings } = useSettings();
  const hasSchedulingFailed = useAppStore('reminderStore', (state) => state.hasSchedulingFailed);
  const gapHours = settings.reminderGapHours;

  return (
    <View style={styles.rows}>
      <View style={styles.gapRow}>
        <View style={styles.gapText}>
          <Text variant="caption" color="onSurfaceVariant">
            Remind if no log for
          </Text>
          <Text variant="title">{gapHours} hours</Text>
        </View>
        <IconButton
          icon="minus"
          label="One hour less"
          variant="tonal"
          isDisabled={gapHours <= REMINDER_GAP_RANGE_HOURS.min}
          onPress={() => changeSettings({ reminderGapHours: gapHours - 1 })}
        />
        <IconButton
          icon="plus"
          label="One hour more"
          variant="tonal"
          isDisabled={gapHours >= REMINDER_GAP_RANGE_HOURS.max}
          onPress={() => changeSettings({ reminderGapHours: gapHours + 1 })}
        />
      </View>
      <DateTimeField
        label="Quiet from"
        mode="time"
        icon="bell-sleep-outline"
        value={parseTimeOfDay(settings.quietStart, now)}
        onChange={(time) => changeSettings({ quietStart: toTimeOfDay(time) })}
      />
      <DateTimeField
        label="Quiet until"
        mode="time"
        icon="weather-sunset-up"
        value={parseTimeOfDay(settings.quietEnd, now)}
        onChange={(time) => changeSettings({ quietEnd: toTimeOfDay(time) })}
      />
      <FieldError
        message={
          hasSchedulingFailed && 'Couldn’t set the next reminder. Turn reminders off and on again.'
        }
      />
    </View>
  );
}

export function ReminderSection() {
  const { links } = useServices();
  const { settings } = useSettings();
  const isPermissionDenied = useAppStore('reminderStore', (state) => state.isPermissionDenied);
  const setRemindersOn = useAppStore('reminderStore', (state) => state.setRemindersOn);
  const showFailure = useFailureNotice();
  const isOn = settings.remindersOn && !isPermissionDenied;

  return (
    <SettingsGroup title="Reminders">
      <ReminderSwitch
        isOn={isOn}
        isPermissionDenied={isPermissionDenied}
        onChange={(isRequested) => setRemindersOn(isRequested).catch(showFailure)}
      />
      {isPermissionDenied && (
        <SettingsRow icon="cog-outline" title="Open phone settings" onPress={links.openSettings} />
      )}
      {isOn && <ReminderOptions />}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md, paddingVertical: SPACING.md },
  track: { width: 52, height: 32, borderRadius: RADIUS.pill, padding: SPACING.xs },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
  gapRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  gapText: { flex: 1 },
});
