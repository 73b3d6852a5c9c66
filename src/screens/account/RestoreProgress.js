import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';

/** `restoreProgress` is null until the first page has arrived. */
export function RestoreProgress({ restoreProgress }) {
  const progress = restoreProgress ? restoreProgress.pulledCount / restoreProgress.totalCount : 0;

  return (
    <View style={styles.progress}>
      <ProgressBar label="Restoring your log" progress={progress} />
      <Text variant="label" color="onSurfaceVariant" align="center">
        {Math.round(100 * progress)}% restored
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
