import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { SIGN_IN_CODE } from '../../domain/accountSchemas.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { CodeField } from './CodeField.js';
import { Introduction } from './Introduction.js';
import { OfflineBanner } from './OfflineBanner.js';
import { ResendButton } from './ResendButton.js';
import { useCodeVerification } from './useCodeVerification.js';

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const hasChild = useAppStore('childStore', (state) => state.children.length > 0);
  const startSession = useAppStore('accountStore', (state) => state.startSession);
  const discardSession = useAppStore('accountStore', (state) => state.discardSession);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  const [unconfirmedSession, setUnconfirmedSession] = useState(null);

  async function finishSignIn(session) {
    if (session.replacesRecords && hasChild) {
      setUnconfirmedSession(session);
      return;
    }
    await startSession(session);
    if (!navigation.isFocused()) return;
    if (hasChild) {
      navigation.getParent().goBack();
      showNotice({ text: 'You’re signed in' });
    } else {
      navigation.reset({ routes: [{ name: 'Restore' }] });
    }
  }

  function cancelSignIn() {
    discardSession(unconfirmedSession);
    setUnconfirmedSession(null);
    navigation.goBack();
  }

  const { code, sentAt, errorMessage, verification, resending, changeCode } = useCodeVerification({
    email,
    onVerified: finishSignIn,
  });

  const footer = (
    <Button
      label="Continue"
      isDisabled={code.length < SIGN_IN_CODE.length}
      isLoading={verification.isRunning}
      onPress={() => verification.run(code)}
    />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <Introduction
        pose="listening"
        title="Check your email"
        message={`We sent a code to ${email}`}
      />
      <Card>
        <CodeField
          label="6-digit code"
          codeFormat={SIGN_IN_CODE}
          autoComplete="one-time-code"
          inputMode="numeric"
          code={code}
          error={errorMessage}
          onChangeCode={changeCode}
        />
        <Text variant="caption" color="onSurfaceVariant">
          It works for {SIGN_IN_CODE.lifetimeMinutes} minutes. Not there? Look in your spam folder.
        </Text>
        <ResendButton sentAt={sentAt} isLoading={resending.isRunning} onPress={resending.run} />
      </Card>
      <OfflineBanner message="Reconnect, then tap Continue." />
      {unconfirmedSession && (
        <ConfirmDialog
          title="Switch to another family?"
          message="The log on this phone belongs to a different family. Signing in removes it from this phone. What has synced stays with that family; anything that hasn’t is lost."
          confirmLabel="Remove and sign in"
          isDestructive
          onConfirm={() => startSession(unconfirmedSession)}
          onCancel={cancelSignIn}
        />
      )}
    </Screen>
  );
}
