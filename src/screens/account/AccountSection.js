import { useNavigation } from '@react-navigation/native';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useSyncStatus } from './useSyncStatus.js';

const TITLE = 'Account and family';

export function AccountSection() {
  const navigation = useNavigation();
  const isSignedIn = useAppStore('accountStore', (state) => state.isSignedIn);
  const isExpired = useAppStore('accountStore', (state) => state.expiredEmail !== null);
  const status = useSyncStatus();
  const openScreen = (screen) => navigation.navigate('Account', { screen });

  if (!isSignedIn) {
    return (
      <SettingsGroup title={TITLE}>
        <SettingsRow
          icon={isExpired ? 'cloud-off-outline' : 'account-circle-outline'}
          accent={isExpired ? 'warning' : 'primary'}
          title={isExpired ? 'Sign in again' : 'Sign in'}
          subtitle={isExpired ? 'Sync is paused until you do' : 'Back up and share your log'}
          onPress={() => openScreen('SignIn')}
        />
      </SettingsGroup>
    );
  }

  return (
    <SettingsGroup title={TITLE}>
      <SettingsRow
        icon={status.icon}
        accent={status.accent}
        title="Account"
        subtitle={status.title}
        onPress={() => openScreen('AccountDetails')}
      />
      <SettingsRow
        icon="account-heart-outline"
        accent="breast"
        title="Family"
        subtitle="Caregivers who share your log"
        onPress={() => openScreen('Family')}
      />
    </SettingsGroup>
  );
}
