import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useColors } from '../hooks/useColors.js';
import { Button } from './Button.js';
import { FieldError } from './FieldError.js';
import { ModalPortal } from './ModalPortal.js';
import { Text } from './Text.js';

/** A question, open while mounted. It shows the progress and failure of an async `onConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  failureMessage = 'That didn’t work. Please try again.',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const colors = useColors();
  const confirmation = useAsyncAction(onConfirm);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal>
      <Modal
        visible
        onDismiss={onCancel}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message && <Text color="onSurfaceVariant">{message}</Text>}
          {children}
          <FieldError message={confirmation.error && failureMessage} />
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={confirmation.isRunning}
              onPress={confirmation.run}
            />
            {onCancel && <Button label={cancelLabel} variant="muted" onPress={onCancel} />}
          </View>
        </ScrollView>
      </Modal>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: SPACING.xl, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
