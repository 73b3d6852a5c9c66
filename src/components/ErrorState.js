import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

export function ErrorState({ title, message = 'Nothing is lost. Please try again.', onRetry }) {
  return (
    <EmptyState pose="unsure" title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
