import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Banner } from '../../components/Banner.js';
import { CONNECTION_MESSAGE, describeAccountError } from './describeAccountError.js';
import { Introduction } from './Introduction.js';
import { MemberList } from './MemberList.js';
import { useMembers } from './useMembers.js';

export function FamilyScreen({ navigation }) {
  const { members, error, reload } = useMembers();
  const createInvitation = useAppStore('familyStore', (state) => state.createInvitation);
  const leaveFamily = useAppStore('familyStore', (state) => state.leaveFamily);
  const [isConfirmingDeparture, setIsConfirmingDeparture] = useState(false);
  const invitation = useAsyncAction(async () =>
    navigation.navigate('Invitation', await createInvitation()),
  );
  const header = <ScreenHeader title="Family" />;

  async function confirmDeparture() {
    await leaveFamily();
    setIsConfirmingDeparture(false);
  }

  if (!members) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState
            title="Couldn’t load your family"
            message={describeAccountError(error)}
            onRetry={reload}
          />
        ) : (
          <LoadingState message="Loading your family…" />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      {invitation.error && <Banner tone="error" message={describeAccountError(invitation.error)} />}
      <Button
        label="Invite a caregiver"
        icon="account-plus-outline"
        isLoading={invitation.isRunning}
        onPress={invitation.run}
      />
      {members.length === 1 ? (
        <Button
          label="Join a family with a code"
          variant="text"
          onPress={() => navigation.navigate('JoinFamily')}
        />
      ) : (
        <Button
          label="Leave this family"
          variant="text"
          onPress={() => setIsConfirmingDeparture(true)}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Introduction
        pose="comfort"
        title="One log, every phone"
        message="Everyone here sees and edits the same children, entries and milestones."
      />
      <MemberList members={members} />
      {isConfirmingDeparture && (
        <ConfirmDialog
          title="Leave this family?"
          message="Its children, log and photos are removed from this phone. The others keep everything, including what you logged."
          confirmLabel="Leave"
          failureMessage={CONNECTION_MESSAGE}
          isDestructive
          onConfirm={confirmDeparture}
          onCancel={() => setIsConfirmingDeparture(false)}
        />
      )}
    </Screen>
  );
}
