import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { OutcomeBanner } from './OutcomeBanner.js';
import { useSubscription } from './useSubscription.js';

export function SubscriptionSection() {
  const navigation = useNavigation();
  const { icon, accent, title, detail, canSubscribe, canManage, openManagement } =
    useSubscription();
  const restorePurchases = useAppStore('subscriptionStore', (state) => state.restorePurchases);
  const [outcome, setOutcome] = useState(null);

  const restoration = useAsyncAction(async () => {
    setOutcome(null);
    setOutcome(await restorePurchases());
  });

  function openPaywall() {
    setOutcome(null);
    navigation.navigate('Paywall');
  }

  return (
    <>
      <SettingsGroup title="Subscription">
        <SettingsRow icon={icon} accent={accent} title={title} subtitle={detail} />
        {canSubscribe && (
          <SettingsRow
            icon="star-four-points-outline"
            accent="sleep"
            title="Get Fennlet Pro"
            subtitle="Unlimited cry reads and questions"
            onPress={openPaywall}
          />
        )}
        {canManage && (
          <SettingsRow
            icon="open-in-new"
            accent="sleep"
            title="Manage subscription"
            subtitle="Change or cancel it in the store"
            onPress={openManagement}
          />
        )}
        <SettingsRow
          icon="restore"
          title="Restore purchases"
          isLoading={restoration.isRunning}
          onPress={restoration.run}
        />
      </SettingsGroup>
      <OutcomeBanner outcome={outcome} />
    </>
  );
}
