import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Android has no combined dialog. Most edits stay on one day, so the time dialog comes first. */
function openAndroidDialog(props, dialogMode, value) {
  const { mode, minimumDate, maximumDate, uses24HourClock, onChange, onDismiss } = props;
  const isDateStep = mode === 'datetime' && dialogMode === 'date';
  const isTimeStep = mode === 'datetime' && dialogMode === 'time';

  DateTimePickerAndroid.open({
    mode: dialogMode,
    value,
    minimumDate,
    maximumDate,
    is24Hour: uses24HourClock,
    neutralButton: isTimeStep ? { label: 'Change day' } : undefined,
    onNeutralButtonPress: () => openAndroidDialog(props, 'date', value),
    onValueChange: (event, date) =>
      isDateStep ? openAndroidDialog(props, 'time', date) : onChange(date),
    onDismiss,
    // Otherwise the field would wait for a dialog that never opened, and ignore later taps.
    onError: onDismiss,
  });
}

function AndroidPicker(props) {
  const openDialog = useEffectEvent(() =>
    openAndroidDialog(props, props.mode === 'date' ? 'date' : 'time', props.value),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({ mode, value, minimumDate, maximumDate, isDark, onChange }) {
  return (
    <NativePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

/** Inline wheels on iOS, which call `onChange` on each turn; a dialog on Android, which calls it once. */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
