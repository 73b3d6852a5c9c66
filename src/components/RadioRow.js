import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { FeatureRow } from './FeatureRow.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** One option of a radiogroup. It takes the props of FeatureRow. */
export function RadioRow({ title, isSelected, onPress, ...rowProps }) {
  return (
    <Touchable
      role="radio"
      label={title}
      isSelected={isSelected}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={styles.row}
    >
      <FeatureRow title={title} {...rowProps}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      </FeatureRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
