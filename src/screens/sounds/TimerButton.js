import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';

const TIMER_OPTIONS_MINUTES = [null, 15, 30, 45, 60, 120];

const formatTimerOption = (minutes) => (minutes === null ? 'Off' : `${minutes} min`);

/** Shows the chosen sleep timer, and opens a sheet to change it. */
export function TimerButton() {
  const timerMinutes = useAppStore('soundStore', (state) => state.timerMinutes);
  const setTimerMinutes = useAppStore('soundStore', (state) => state.setTimerMinutes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(minutes) {
    setIsSheetOpen(false);
    setTimerMinutes(minutes);
  }

  return (
    <>
      <Button
        icon="timer-outline"
        label={timerMinutes === null ? 'Timer' : formatTimerOption(timerMinutes)}
        accessibilityLabel={`Sound timer, ${formatTimerOption(timerMinutes)}`}
        variant="muted"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title="Sound timer" icon="timer-outline" onClose={() => setIsSheetOpen(false)}>
          <Text color="onSurfaceVariant">
            The sound fades out gently when the time is up, even with your phone locked.
          </Text>
          <View role="radiogroup" aria-label="Sound timer" style={styles.options}>
            {TIMER_OPTIONS_MINUTES.map((minutes) => (
              <Chip
                key={formatTimerOption(minutes)}
                label={formatTimerOption(minutes)}
                isSelected={minutes === timerMinutes}
                onPress={() => selectOption(minutes)}
                style={styles.option}
              />
            ))}
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 60,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.xs,
  },
});
