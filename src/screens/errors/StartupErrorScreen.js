import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';

export function StartupErrorScreen({ onRetry }) {
  return (
    <Screen>
      <ErrorState
        title="Couldn’t open your log"
        message="Nothing was deleted. Check that your phone has free space and that Fennlet is up to date."
        onRetry={onRetry}
      />
    </Screen>
  );
}
