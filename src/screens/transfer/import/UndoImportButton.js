import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { useAppStore } from '../../../hooks/useAppStore.js';

export function UndoImportButton({ child, historyItem, onUndone, ...buttonProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const undoImport = useAppStore('transferStore', (state) => state.undoImport);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);

  async function removeEntries() {
    await undoImport({ childId: child.id, importedAt: historyItem.importedAt });
    showNotice({ text: 'Import undone' });
    onUndone?.();
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Undo this import?"
          message={`This removes the entries it added to ${child.name}’s log, even ones you edited since. Everything else stays.`}
          confirmLabel="Remove entries"
          cancelLabel="Keep them"
          isDestructive
          onConfirm={removeEntries}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
