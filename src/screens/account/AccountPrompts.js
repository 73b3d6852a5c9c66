import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useAppStore } from '../../hooks/useAppStore.js';

/** Opens the Account flow with `name` as its only screen. */
const openAccountScreen = (navigation, name) =>
  navigation.navigate('Account', { state: { routes: [{ name }] } });

/** Responds to what the server reports at any time: a 401, a restore, a removal from the family. */
export function AccountPrompts() {
  const navigation = useNavigation();
  const shouldOpenSignIn = useAppStore('accountStore', (state) => state.shouldOpenSignIn);
  const acknowledgeSignInPrompt = useAppStore(
    'accountStore',
    (state) => state.acknowledgeSignInPrompt,
  );
  const hasChild = useAppStore('childStore', (state) => state.children.length > 0);
  const isRestoring = useAppStore('syncStore', (state) => state.restoreProgress !== null);
  const hasRemovalNotice = useAppStore('syncStore', (state) => state.hasRemovalNotice);
  const dismissRemovalNotice = useAppStore('syncStore', (state) => state.dismissRemovalNotice);
  const dismissNotice = useAppStore('noticeStore', (state) => state.dismissNotice);

  useEffect(() => {
    if (!shouldOpenSignIn) return;
    openAccountScreen(navigation, 'SignIn');
    acknowledgeSignInPrompt();
  }, [shouldOpenSignIn, acknowledgeSignInPrompt, navigation]);

  useEffect(() => {
    if (isRestoring && !hasChild) openAccountScreen(navigation, 'Restore');
  }, [isRestoring, hasChild, navigation]);

  // An Undo that is still showing would write one of the former family's records.
  useEffect(() => {
    if (hasRemovalNotice) dismissNotice();
  }, [hasRemovalNotice, dismissNotice]);

  if (!hasRemovalNotice) return null;
  return (
    <ConfirmDialog
      title="You’re no longer in that family"
      message="Its children, log and photos were removed from this phone. You can start a log of your own, or join again with a new code."
      confirmLabel="OK"
      onConfirm={dismissRemovalNotice}
    />
  );
}
