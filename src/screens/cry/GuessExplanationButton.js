import { useState } from 'react';
import { IconButton } from '../../components/IconButton.js';
import { GuessExplanationSheet } from './GuessExplanationSheet.js';

export function GuessExplanationButton({ style }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label="How Fen guesses"
        variant="text"
        accent="onSurfaceVariant"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <GuessExplanationSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
