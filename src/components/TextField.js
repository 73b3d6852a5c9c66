import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { FieldError } from './FieldError.js';
import { Text } from './Text.js';

const COUNTER_THRESHOLD_RATIO = 0.8;

// A Portal delivers `value` one commit after the keystroke. TextInput would meanwhile write the old
// text to the native view, which moves the cursor and breaks word composition.
function useImmediateText(value) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

/** A labelled TextInput. `characterLimit` shows a counter near the limit and cuts no text. */
export function TextField({
  label,
  value,
  error,
  characterLimit,
  multiline,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const [text, setText] = useImmediateText(value);
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.surfaceVariant;
  const hasCounter = value.length >= characterLimit * COUNTER_THRESHOLD_RATIO;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
        {hasCounter && (
          <Text
            variant="footnote"
            color={value.length > characterLimit ? 'error' : 'onSurfaceVariant'}
          >
            {value.length}/{characterLimit}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={text}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        onChangeText={(typedText) => {
          setText(typedText);
          onChangeText(typedText);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          {
            color: colors.onSurface,
            backgroundColor: colors.surfaceVariant,
            borderColor: error ? colors.error : idleBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: 52,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
    padding: SPACING.md,
  },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
});
