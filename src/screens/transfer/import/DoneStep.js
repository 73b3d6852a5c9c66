import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { formatEntryCount } from '../formatEntryCount.js';
import { ImportFrame } from './ImportFrame.js';
import { UndoImportButton } from './UndoImportButton.js';

export function DoneStep({ child, historyItem }) {
  const navigation = useNavigation();
  const closeImport = useAppStore('transferStore', (state) => state.closeImport);
  const title = `${formatEntryCount(historyItem.entryCount)} added`;
  useAnnouncement(title);

  const footer = (
    <>
      <UndoImportButton
        child={child}
        historyItem={historyItem}
        label="Undo import"
        variant="surface"
        onUndone={closeImport}
      />
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );

  return (
    <ImportFrame footer={footer}>
      <EmptyState
        title={title}
        message={`${child.name}’s history is on the Day tab. Cry reads and nap times learn from its recent days.`}
      />
    </ImportFrame>
  );
}
