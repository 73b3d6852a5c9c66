import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog.js';

/**
 * Asks before a screen with unsaved input closes, by any button or gesture.
 * Render `discardDialog`, and call `closeScreen` to leave without the question after a save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function closeScreen() {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  }

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardInput}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, closeScreen };
}
