import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';

export function PrivacyNote() {
  return (
    <View style={styles.note}>
      <Icon name="lock-outline" size={18} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        Analyzed on this phone. No sound is saved.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
