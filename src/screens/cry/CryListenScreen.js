import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { DoctorLink } from '../../components/DoctorLink.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { getShortName } from '../../domain/childName.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useChild } from '../../hooks/useChild.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useServices } from '../../hooks/useServices.js';
import { ListeningView } from './ListeningView.js';
import { PrivacyNote } from './PrivacyNote.js';
import { useListening } from './useListening.js';

const MESSAGES_BY_STATUS = {
  undetermined: {
    pose: 'listening',
    title: 'May Fen use the microphone?',
    message: 'Fen listens for up to 10 seconds. The sound never leaves your phone.',
  },
  denied: {
    pose: 'discomfort',
    title: 'The microphone is off',
    message: 'Fen needs it to hear a cry. Allow it in Settings, then come back.',
  },
  noCry: {
    pose: 'unsure',
    title: 'Couldn’t hear a cry — try again',
    message: 'Move a little closer, and turn down other sounds. This didn’t count as a read.',
  },
  interrupted: {
    pose: 'unsure',
    title: 'Listening was interrupted',
    message: 'Keep the app open while Fen listens. This didn’t count as a read.',
  },
  microphoneFailed: {
    pose: 'discomfort',
    title: 'Couldn’t use the microphone',
    message: 'A call or another app may be using it. This didn’t count as a read.',
  },
  saveFailed: {
    pose: 'discomfort',
    title: 'Couldn’t save this read',
    message: 'Check that your phone has free space. This didn’t count as a read.',
  },
};

function RecoveryButton({ status, onListen }) {
  const { links } = useServices();
  if (status === 'denied') return <Button label="Open Settings" onPress={links.openSettings} />;
  if (status === 'undetermined') {
    return <Button label="Continue" onPress={() => onListen({ shouldPrompt: true })} />;
  }
  return <Button label="Try again" icon="microphone" onPress={onListen} />;
}

export function CryListenScreen({ navigation, route }) {
  const child = useChild(route.params.childId);
  const { status, startListening } = useListening(child);
  const isShortScreen = useIsShortScreen();
  const statusMessage = MESSAGES_BY_STATUS[status];
  useAnnouncement(statusMessage?.title);

  if (!statusMessage) {
    return (
      <Screen
        header={<ScreenHeader isModal title={`Listening to ${getShortName(child)}`} />}
        footer={<Button label="Cancel" variant="surface" onPress={navigation.goBack} />}
        contentStyle={styles.content}
      >
        {status === 'listening' && (
          <>
            <ListeningView child={child} />
            <PrivacyNote />
          </>
        )}
      </Screen>
    );
  }

  const isAwaitingPermission = status === 'undetermined' || status === 'denied';
  return (
    <Screen
      header={<ScreenHeader isModal title="Listen to cry" />}
      footer={
        <>
          <RecoveryButton status={status} onListen={startListening} />
          <Button label="Not now" variant="text" onPress={navigation.goBack} />
        </>
      }
      contentStyle={styles.content}
    >
      <EmptyState {...statusMessage} mascotSize={isShortScreen ? 120 : 210} />
      {isAwaitingPermission ? (
        <PrivacyNote />
      ) : (
        <DoctorLink isCentered maxFontSizeMultiplier={1.3} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: 0 },
});
