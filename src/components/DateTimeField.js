import { useState } from 'react';
import { formatFullDate, formatRelativeDate, formatTime } from '../domain/format.js';
import { usePreferences } from '../hooks/usePreferences.js';
import { useServices } from '../hooks/useServices.js';
import { DateTimeDialog } from './DateTimeDialog.js';
import { FieldRow } from './FieldRow.js';

function formatValue({ mode, value, now, preferences }) {
  if (!value) return 'Choose';
  if (mode === 'date') return formatFullDate(value);
  const timeText = formatTime(value, preferences);
  return mode === 'time' ? timeText : `${formatRelativeDate(value, now)}, ${timeText}`;
}

/** A FieldRow that opens the picker. `value` is a Date or null; `valueText` replaces its text. */
export function DateTimeField({
  label,
  mode,
  value,
  valueText,
  icon,
  error,
  minimumDate,
  maximumDate,
  onChange,
}) {
  const now = useServices().clock.now();
  const preferences = usePreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmValue(pickedValue) {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <FieldRow
        icon={icon ?? (mode === 'date' ? 'calendar-blank-outline' : 'clock-outline')}
        label={label}
        valueText={valueText ?? formatValue({ mode, value, now, preferences })}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={label}
          mode={mode}
          value={value ?? now}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
