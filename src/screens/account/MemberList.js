import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { IconButton } from '../../components/IconButton.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { formatFullDate } from '../../domain/format.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { CONNECTION_MESSAGE } from './describeAccountError.js';
import { formatEmail } from './formatEmail.js';

const ACCENTS = ['primary', 'breast', 'diaper', 'sleep', 'pumping'];

export function MemberList({ members }) {
  const removeMember = useAppStore('familyStore', (state) => state.removeMember);
  const [selectedMember, setSelectedMember] = useState(null);

  async function confirmRemoval() {
    await removeMember(selectedMember.id);
    setSelectedMember(null);
  }

  return (
    <>
      <SettingsGroup title="Caregivers">
        {members.map((member, index) => (
          <SettingsRow
            key={member.id}
            icon="account-outline"
            accent={ACCENTS[index % ACCENTS.length]}
            title={formatEmail(member.email)}
            subtitle={
              member.isCurrentAccount ? 'You' : `Since ${formatFullDate(new Date(member.joinedAt))}`
            }
          >
            {!member.isCurrentAccount && (
              <IconButton
                icon="account-minus-outline"
                label={`Remove ${member.email}`}
                variant="muted"
                onPress={() => setSelectedMember(member)}
              />
            )}
          </SettingsRow>
        ))}
      </SettingsGroup>
      {selectedMember && (
        <ConfirmDialog
          title="Remove this caregiver?"
          message={`${formatEmail(selectedMember.email)} loses access right away, and the log leaves their phone when it next connects. What they logged stays with you.`}
          confirmLabel="Remove"
          failureMessage={CONNECTION_MESSAGE}
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
