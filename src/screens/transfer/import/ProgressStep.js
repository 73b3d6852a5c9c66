import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useKeepAwake } from '../../../hooks/useKeepAwake.js';
import { ImportFrame } from './ImportFrame.js';

const TITLES = {
  reading: 'Reading your files',
  checking: 'Checking each row',
  writing: 'Adding to the log',
};

// Progress has its own subscriber, so that only the bar renders while the import runs.
function ImportProgressBar({ label }) {
  const progress = useAppStore('transferStore', (state) => state.importProgress);
  return <ProgressBar label={label} progress={progress} trackColor="surface" />;
}

export function ProgressStep({ step }) {
  const closeImport = useAppStore('transferStore', (state) => state.closeImport);
  const isWriting = step === 'writing';
  // Locking the screen suspends JavaScript.
  useKeepAwake();

  return (
    <ImportFrame
      footer={!isWriting && <Button label="Cancel" variant="surface" onPress={closeImport} />}
    >
      <EmptyState
        pose="listening"
        title={`${TITLES[step]}…`}
        message={isWriting ? 'Keep Fennlet open until it’s done.' : 'Nothing is added yet.'}
      >
        <ImportProgressBar label={TITLES[step]} />
      </EmptyState>
    </ImportFrame>
  );
}
