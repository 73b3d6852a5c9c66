import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { FeatureRow } from './FeatureRow.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A FeatureRow in a SettingsGroup. With `onPress` it is a button that ends in a chevron. */
export function SettingsRow({ onPress, isLoading = false, isDisabled, children, ...rowProps }) {
  const colors = useColors();

  if (!onPress) {
    return (
      <View style={styles.row}>
        <FeatureRow {...rowProps}>{children}</FeatureRow>
      </View>
    );
  }

  return (
    <Touchable
      label={[rowProps.title, rowProps.subtitle].filter(Boolean).join(', ')}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      pressedScale={0.98}
      onPress={isLoading ? undefined : () => onPress()}
      style={styles.row}
    >
      <FeatureRow {...rowProps}>
        {children}
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
        )}
      </FeatureRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
