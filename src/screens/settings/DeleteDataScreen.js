import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { TypedConfirmationSheet } from '../../components/TypedConfirmationSheet.js';
import { useAppStore } from '../../hooks/useAppStore.js';

const SIGNED_OUT_SCOPES = [
  {
    label: 'Delete all data',
    variant: 'danger',
    message: 'Everything that Fennlet keeps on this phone is deleted. It can’t be undone.',
  },
];

const SIGNED_IN_SCOPES = [
  {
    label: 'Delete from this phone only',
    variant: 'surface',
    message:
      'You are signed out. What has synced stays in your account; changes that haven’t synced are lost.',
  },
  {
    label: 'Delete my account too',
    variant: 'danger',
    includesAccount: true,
    message:
      'Your account is deleted as well. If nobody else is in your family, so are its log and photos on our server. A subscription keeps billing until you cancel it in the store.',
    failureMessage: 'Couldn’t delete your account. Check your connection and try again.',
  },
];

export function DeleteDataScreen({ navigation }) {
  const isSignedIn = useAppStore('accountStore', (state) => state.isSignedIn);
  const deleteAllData = useAppStore('resetStore', (state) => state.deleteAllData);
  const [chosenScope, setChosenScope] = useState(null);

  const footer = (isSignedIn ? SIGNED_IN_SCOPES : SIGNED_OUT_SCOPES).map((scope) => (
    <Button
      key={scope.label}
      label={scope.label}
      variant={scope.variant}
      accent="error"
      onPress={() => setChosenScope(scope)}
    />
  ));

  return (
    <Screen header={<ScreenHeader title="Delete all data" />} footer={footer}>
      <Card title="What is deleted">
        <FeatureRow
          icon="baby-face-outline"
          accent="error"
          title="Every child’s profile and log"
          subtitle="With cry reads and messages"
        />
        <FeatureRow
          icon="image-outline"
          accent="error"
          title="Milestones and their photos"
          subtitle="Your photo library isn’t touched"
        />
        <FeatureRow icon="bell-outline" accent="error" title="Reminders, units and theme" />
      </Card>
      <Card title="What stays">
        <Text color="onSurfaceVariant">
          Your subscription, and the count of free cry reads you’ve used.
        </Text>
        <Button
          label="Keep a copy of the log"
          icon="tray-arrow-up"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('Transfer', { screen: 'Export' })}
        />
      </Card>
      {chosenScope && (
        <TypedConfirmationSheet
          title={`${chosenScope.label}?`}
          message={chosenScope.message}
          failureMessage={chosenScope.failureMessage}
          onConfirm={() => deleteAllData({ includesAccount: chosenScope.includesAccount })}
          onClose={() => setChosenScope(null)}
        />
      )}
    </Screen>
  );
}
