import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
