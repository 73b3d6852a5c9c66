import { useState } from 'react';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { Button } from './Button.js';
import { FieldError } from './FieldError.js';
import { ModalSheet } from './ModalSheet.js';
import { Text } from './Text.js';
import { TextField } from './TextField.js';

const CONFIRMATION_WORD = 'delete';

/** Confirms a deletion that cannot be undone, by having the parent type a word. */
export function TypedConfirmationSheet({
  title,
  message,
  failureMessage = 'Couldn’t delete. Please try again.',
  onConfirm,
  onClose,
}) {
  const [typedText, setTypedText] = useState('');
  const deletion = useAsyncAction(onConfirm);
  const isConfirmed = typedText.trim().toLowerCase() === CONFIRMATION_WORD;

  const footer = (
    <Button
      label="Delete forever"
      variant="danger"
      isDisabled={!isConfirmed}
      isLoading={deletion.isRunning}
      onPress={deletion.run}
    />
  );

  return (
    <ModalSheet
      title={title}
      icon="trash-can-outline"
      accent="error"
      footer={footer}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{message}</Text>
      <TextField
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
      <FieldError message={deletion.error && failureMessage} />
    </ModalSheet>
  );
}
