import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { TypedConfirmationSheet } from '../../components/TypedConfirmationSheet.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';

export function ChildRemovalSection({ child, onDeleted }) {
  const isRemovable = useAppStore('childStore', (state) => state.canRemoveChild(child.id));
  const updateChild = useAppStore('childStore', (state) => state.updateChild);
  const deleteChild = useAppStore('childStore', (state) => state.deleteChild);
  const isSignedIn = useAppStore('accountStore', (state) => state.isSignedIn);
  const showFailure = useFailureNotice();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isRemovable) {
    return (
      <Banner message="To archive or delete this profile, add another child first. “Delete all data” in Settings removes everything." />
    );
  }

  async function confirmDeletion() {
    await deleteChild(child.id);
    onDeleted();
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={child.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          accent="warning"
          title={child.archived ? 'Show on Home again' : 'Archive'}
          subtitle={
            child.archived ? 'Archived, with everything kept' : 'Hide from Home, keep the data'
          }
          onPress={() => updateChild(child.id, { archived: !child.archived }).catch(showFailure)}
        />
        <SettingsRow
          icon="trash-can-outline"
          accent="error"
          title="Delete profile"
          titleColor="error"
          onPress={() => setIsConfirming(true)}
        />
      </SettingsGroup>
      {isConfirming && (
        <TypedConfirmationSheet
          title={`Delete ${child.name}’s profile?`}
          message={`This deletes the log, cry reads, milestones, photos and messages${isSignedIn ? ', for everyone in your family' : ''}. It can’t be undone.`}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
