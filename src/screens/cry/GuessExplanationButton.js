import { useState } from 'react';
import { IconButton } from '../../components/IconButton.js';
import { GuessExplanationSheet } from './GuessExplanationSheet.js';

export function GuessExplanationButton(buttonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label="How Fen guesses"

        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <GuessExplanationSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
