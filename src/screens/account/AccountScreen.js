import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { RejectedRecords } from './RejectedRecords.js';
import { SignOutDialog } from './SignOutDialog.js';
import { SyncCard } from './SyncCard.js';

export function AccountScreen({ navigation }) {
  const account = useAppStore('accountStore', (state) => state.account);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Account" />}>
      <Card>
        <FeatureRow icon="account-circle-outline" title="Signed in as" subtitle={account?.email} />
      </Card>
      <SyncCard />
      <RejectedRecords />
      <SettingsGroup>
        <SettingsRow
          icon="logout"
          accent="sleep"
          title="Sign out"
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <SettingsRow
          icon="account-remove-outline"
          accent="error"
          title="Delete account"
          titleColor="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      {isConfirmingSignOut && <SignOutDialog onCancel={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
