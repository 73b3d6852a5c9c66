import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { FieldError } from './FieldError.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A form row that shows a value and opens its editor. */
export function FieldRow({ icon, label, valueText, error, onPress }) {
  const colors = useColors();
  const borderColor = error ? colors.error : colors.surfaceVariant;

  return (
    <View style={styles.field}>
      <Touchable
        label={valueText ? `${label}, ${valueText}` : label}
        pressedScale={0.98}
        onPress={() => onPress()}
        style={[styles.row, { backgroundColor: colors.surfaceVariant, borderColor }]}
      >
        <Icon name={icon} size={22} color="onSurfaceVariant" />
        <View style={styles.texts}>
          <Text>{label}</Text>
          {Boolean(valueText) && <Text variant="subtitle">{valueText}</Text>}
        </View>
        <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
