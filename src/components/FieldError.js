import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Renders nothing without a `message`. */
export function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <Text variant="label" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flexShrink: 1 },
});
