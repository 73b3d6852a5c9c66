import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { Mascot } from './mascot/Mascot.js';
import { Text } from './Text.js';

/** Fen with a message, for empty, denied and error states. `children` are its buttons. */
export function EmptyState({ pose = 'happy', mascotSize = 150, title, message, children }) {
  return (
    <View style={styles.state}>
      <Mascot pose={pose} size={mascotSize} />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
