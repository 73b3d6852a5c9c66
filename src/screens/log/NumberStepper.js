import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../components/FieldError.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.js';
import { stepMeasurement } from '../../domain/log/measurements.js';
import { useColors } from '../../hooks/useColors.js';

const FONT_SIZE = 54;
const DIGIT_WIDTH = 0.6 * FONT_SIZE;
const SEPARATOR_WIDTH = 0.27 * FONT_SIZE;
const STEP_BUTTON_SIZE = 56;
const PLACEHOLDER = '--';

/** The input is as wide as its text, so that the unit follows the last digit. */
function getInputWidth(text) {
  const digitCount = text.replace(/[.,]/g, '').length;
  return digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH + SPACING.sm;
}

/** The form's number, which can be typed or stepped. `color` is a key of the palette. */
export function NumberStepper({ form, measurement, label, color = 'onSurface', autoFocus }) {
  const colors = useColors();
  const { preferences } = form;
  const text = form.values.numberText;
  const error = form.getError('numberText');
  const unit = measurement.getUnit(preferences);

  const changeText = (numberText) => form.changeValues({ numberText });
  const stepText = (direction) =>
    changeText(stepMeasurement({ text, direction, measurement, preferences }));

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label="Decrease"
          variant="tonal"
          size={STEP_BUTTON_SIZE}
          onPress={() => stepText(-1)}
        />
        <View style={styles.number}>
          <TextInput
            aria-label={`${label} in ${unit}`}
            value={text}
            placeholder={PLACEHOLDER}
            inputMode="decimal"
            autoFocus={autoFocus}
            selectTextOnFocus
            maxFontSizeMultiplier={1}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            onChangeText={changeText}
            style={[
              styles.input,
              text === '' && styles.emptyInput,
              { width: getInputWidth(text || PLACEHOLDER), color: colors[error ? 'error' : color] },
            ]}
          />
          <Text
            variant="title"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
            style={styles.unit}
          >
            {unit}
          </Text>
        </View>
        <IconButton
          icon="plus"
          label="Increase"
          variant="tonal"
          size={STEP_BUTTON_SIZE}
          onPress={() => stepText(1)}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  input: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: 76,
    padding: 0,
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: FONT_SIZE,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: { opacity: 0.7 },
  unit: { marginBottom: SPACING.md },
  error: { justifyContent: 'center' },
});
