import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ sentAt, isLoading, onPress }) {
  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(useNow(1000), sentAt);

  if (remainingSeconds > 0) {
    return (
      <Text variant="label" color="onSurfaceVariant" align="center" style={styles.countdown}>
        You can get a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="tonal"
      isCompact
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md },
});
