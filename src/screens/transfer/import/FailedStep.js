import { ErrorState } from '../../../components/ErrorState.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { ImportFrame } from './ImportFrame.js';

export function FailedStep() {
  const retryImport = useAppStore('transferStore', (state) => state.retryImport);

  return (
    <ImportFrame>
      <ErrorState
        title="The import didn’t finish"
        message="Check that your phone has free space, then try again. Nothing will be added twice."
        onRetry={retryImport}
      />
    </ImportFrame>
  );
}
