import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../components/FieldError.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { extractCode } from '../../domain/codeInput.js';
import { useColors } from '../../hooks/useColors.js';

/** One cell per character, under a single input that takes typing, paste and autofill. */
export function CodeField({ label, codeFormat, code, error, onChangeCode, ...inputProps }) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, codeFormat.length - 1) : null;

  function getCellStyle(index) {
    const idleBorderColor = error ? colors.error : colors.outline;
    return {
      backgroundColor: colors.surfaceVariant,
      borderColor: index === activeIndex ? colors.primary : idleBorderColor,
      marginLeft: index === codeFormat.length / 2 ? SPACING.sm : 0,
    };
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: codeFormat.length }, (_, index) => (
            <View key={index} style={[styles.cell, getCellStyle(index)]}>
              <Text variant="title" maxFontSizeMultiplier={1.1}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          autoCorrect={false}
          value={code}
          onChangeText={(text) => onChangeCode(extractCode(text, codeFormat))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.surfaceVariant }]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  cells: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
