import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import { SPACING } from '../../constants/theme.js';
import { getAmountPresets, VOLUME } from '../../domain/log/measurements.js';
import { NumberStepper } from './NumberStepper.js';

export function VolumeField({ form }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const options = getAmountPresets(form.entry.amountMl, form.preferences).map((amountText) => ({
    value: amountText,
    label: amountText,
    accessibilityLabel: `${amountText} ${form.preferences.unitVolume}`,
  }));

  return (
    <View style={styles.field}>
      <NumberStepper form={form} measurement={VOLUME} label="Amount" />
      {!isKeyboardVisible && (
        <ChoiceButtons
          label="Usual amounts"
          options={options}
          value={form.values.numberText}
          onChange={(numberText) => form.changeValues({ numberText })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md, marginBottom: SPACING.sm },
});
