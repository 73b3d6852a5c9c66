import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { usePreferences } from '../hooks/usePreferences.js';
import { useServices } from '../hooks/useServices.js';
import { Button } from './Button.js';
import { ModalSheet } from './ModalSheet.js';

/** The platform's picker, open while mounted. `mode` is 'date', 'time' or 'datetime'. */
export function DateTimeDialog({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = usePreferences();
  const { dark: isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = {
    mode,
    minimumDate,
    maximumDate,
    uses24HourClock,
    isDark,
    value: draftValue,
  };

  // The Android picker is a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} onChange={onConfirm} onDismiss={onDismiss} />;
  }

  return (
    <ModalSheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(draftValue)} />}
    >
      <View style={styles.picker}>
        <DateTimePicker {...pickerProps} onChange={setDraftValue} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
