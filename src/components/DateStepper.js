import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { addCalendarDays } from '../domain/log/dayInterval.js';
import { parseCalendarDate, toCalendarDate } from '../domain/time.js';
import { useColors } from '../hooks/useColors.js';
import { useServices } from '../hooks/useServices.js';
import { DateTimeDialog } from './DateTimeDialog.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Two arrows around a date picker. `date` is YYYY-MM-DD and never moves past today. */
export function DateStepper({ label, date, stepDays = 1, previousLabel, nextLabel, onChangeDate }) {
  const colors = useColors();
  const now = useServices().clock.now();
  const today = toCalendarDate(now);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeDate(nextDate) {
    setIsPickerOpen(false);
    onChangeDate(nextDate > today ? today : nextDate);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        onPress={() => changeDate(addCalendarDays(date, -stepDays))}
      />
      <Touchable
        label={`Choose a date, ${label}`}
        pressedScale={0.98}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.date, { backgroundColor: colors.surface }]}
      >
        <Icon name="calendar-blank-outline" size={20} color="primary" />
        <Text variant="subtitle" align="center" maxFontSizeMultiplier={1.1} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        isDisabled={date >= today}
        onPress={() => changeDate(addCalendarDays(date, stepDays))}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title="Go to a date"
          mode="date"
          value={parseCalendarDate(date)}
          maximumDate={now}
          onConfirm={(pickedDate) => changeDate(toCalendarDate(pickedDate))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
