import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { Button } from '../../components/Button.js';
import { useNow } from '../../hooks/useNow.js';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ sentAt, isLoading, onPress }) {
  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(useNow(1000), sentAt);
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="tonal"
      isCompact
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
