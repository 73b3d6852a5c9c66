import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { Text } from './Text.js';

export function LoadingState({ message }) {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
