import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { ModalPortal } from './ModalPortal.js';
import { Sheet } from './Sheet.js';

/** A Sheet above the current screen, open while mounted. The Android back button closes it. */
export function ModalSheet({ onClose, ...sheetProps }) {
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <ModalPortal>
      <Sheet onClose={onClose} {...sheetProps} />
    </ModalPortal>
  );
}
