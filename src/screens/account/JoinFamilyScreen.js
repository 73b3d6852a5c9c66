import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { INVITATION_CODE } from '../../domain/accountSchemas.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { CodeField } from './CodeField.js';
import { describeAccountError } from './describeAccountError.js';
import { Introduction } from './Introduction.js';
import { OfflineBanner } from './OfflineBanner.js';

// Both keyboards have Latin letters and no word suggestions.
const KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export function JoinFamilyScreen({ navigation }) {
  const hasChild = useAppStore('childStore', (state) => state.children.length > 0);
  const previewInvitation = useAppStore('familyStore', (state) => state.previewInvitation);
  const [code, setCode] = useState('');
  const [submittedCode, setSubmittedCode] = useState(null);
  const isComplete = code.length === INVITATION_CODE.length;

  const preview = useAsyncAction(async () => {
    if (!isComplete) return;
    setSubmittedCode(code);
    navigation.navigate('ConfirmJoin', { code, ...(await previewInvitation(code)) });
  });

  // Settings opens only with a child, so without one the account is reached from here.
  const header = (
    <ScreenHeader>
      {!hasChild && (
        <Button
          label="Account"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('AccountDetails')}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Continue"
          isDisabled={!isComplete}
          isLoading={preview.isRunning}
          onPress={preview.run}
        />
      }
    >
      <Introduction
        pose="comfort"
        title="Join a family"
        message="Ask the other caregiver for a code from Settings › Family."
      />
      <Card>
        <CodeField
          label="Invitation code"
          codeFormat={INVITATION_CODE}
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType={KEYBOARD_TYPE}
          code={code}
          error={submittedCode === code ? describeAccountError(preview.error) : null}
          onChangeCode={setCode}
          onSubmitEditing={preview.run}
        />
        <Text variant="caption" color="onSurfaceVariant">
          Nothing is shared until you confirm.
        </Text>
      </Card>
      <OfflineBanner message="Joining a family needs a connection." />
    </Screen>
  );
}
