import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { FieldRow } from '../../components/FieldRow.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { TextField } from '../../components/TextField.js';
import { MAX_ENTRY_NOTE_LENGTH } from '../../domain/recordSchemas.js';

const MAX_PREVIEW_LENGTH = 60;

function getPreview(note) {
  const characters = [...note.trim().replace(/\s+/g, ' ')];
  const preview = characters.slice(0, MAX_PREVIEW_LENGTH).join('');
  return characters.length > MAX_PREVIEW_LENGTH ? `${preview}…` : preview;
}

/** A row that opens the note's editor. Text goes straight to the form, so closing loses none. */
export function NoteField({ form }) {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const { note } = form.values;
  const closeEditor = () => setIsEditorOpen(false);

  return (
    <>
      <FieldRow
        icon="note-text-outline"
        label={getPreview(note) || 'Add a note'}
        error={form.getError('note')}
        onPress={() => setIsEditorOpen(true)}
      />
      {isEditorOpen && (
        <ModalSheet
          title="Note"
          onClose={closeEditor}
          footer={<Button label="Done" onPress={closeEditor} />}
        >
          <TextField
            label="Anything to remember?"
            value={note}
            characterLimit={MAX_ENTRY_NOTE_LENGTH}
            autoFocus
            multiline
            onChangeText={(text) => form.changeValues({ note: text })}
          />
        </ModalSheet>
      )}
    </>
  );
}
