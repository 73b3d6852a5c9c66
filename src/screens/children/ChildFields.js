import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import { DateTimeField } from '../../components/DateTimeField.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { SPACING } from '../../constants/theme.js';
import { getEarliestBirthDate } from '../../domain/childForm.js';
import { MAX_NAME_LENGTH } from '../../domain/recordSchemas.js';
import { parseCalendarDate, toCalendarDate } from '../../domain/time.js';
import { useServices } from '../../hooks/useServices.js';

// Each field takes the `form` that useChildForm returns.

const SEX_OPTIONS = [
  { value: 'female', label: 'Girl' },
  { value: 'male', label: 'Boy' },
  { value: 'unspecified', label: 'Not set' },
];

export function NameField({ form, ...inputProps }) {
  return (
    <TextField
      label="Name"
      placeholder="Name or nickname"
      autoCapitalize="words"
      autoCorrect={false}
      characterLimit={MAX_NAME_LENGTH}
      value={form.values.name}
      error={form.errors.name?.message}
      onChangeText={(name) => form.changeValues({ name })}
      {...inputProps}
    />
  );
}

export function BirthDateField({ form }) {
  const now = useServices().clock.now();
  const { birthDate } = form.values;

  return (
    <DateTimeField
      label="Birth date"
      mode="date"
      icon="cake-variant-outline"
      minimumDate={getEarliestBirthDate(now)}
      maximumDate={now}
      value={birthDate && parseCalendarDate(birthDate)}
      error={form.errors.birthDate?.message}
      onChange={(date) => form.changeValues({ birthDate: toCalendarDate(date) })}
    />
  );
}

/** Copies the birth date of `sibling`, until the form has one. */
export function TwinButton({ form, sibling }) {
  if (!sibling || form.values.birthDate) return null;

  return (
    <Button
      label={`Born the same day as ${sibling.name}`}
      variant="tonal"
      isCompact
      onPress={() => form.changeValues({ birthDate: sibling.birthDate })}
    />
  );
}

export function SexField({ form }) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant">
        Sex (optional)
      </Text>
      <ChoiceButtons
        label="Sex"
        options={SEX_OPTIONS}
        value={form.values.sex}
        onChange={(sex) => form.changeValues({ sex })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
