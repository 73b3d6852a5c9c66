import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** A button for the async `onPress`, with `failureMessage` above it after a rejection. */
export function ActionFooter({ failureMessage, onPress, ...buttonProps }) {
  const action = useAsyncAction(onPress);

  return (
    <>
      {action.error && <Banner tone="error" message={failureMessage} />}
      <Button {...buttonProps} isLoading={action.isRunning} onPress={action.run} />
    </>
  );
}
