import { useAppStore } from '../../../hooks/useAppStore.js';
import { ActionFooter } from '../ActionFooter.js';

export function PickFilesButton({ childId, label = 'Choose other files', ...buttonProps }) {
  const pickImportFiles = useAppStore('transferStore', (state) => state.pickImportFiles);

  return (
    <ActionFooter
      {...buttonProps}
      label={label}
      failureMessage="Couldn’t open those files. Download them to your phone, then try again."
      onPress={() => pickImportFiles(childId)}
    />
  );
}
