import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { Chip } from './Chip.js';

/** Equal-width radio buttons. `options` are `{ value, label }`; `label` names the group. */
export function ChoiceButtons({ label, options, value, onChange, variant, style }) {
  // Yoga resolves a cell's percentage against the row's parent, so that must be as wide as the row.
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <View style={styles.row}>
        {options.map((option) => (
          // A cell is at least its equal share, and wraps to a new row when large text needs more.
          <View
            key={option.value}
            style={[styles.cell, { minWidth: `${Math.floor(100 / options.length)}%` }]}
          >
            <Chip
              label={option.label}
              accessibilityLabel={option.accessibilityLabel}
              variant={variant}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              style={styles.choice}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  choice: { paddingHorizontal: SPACING.sm },
});
