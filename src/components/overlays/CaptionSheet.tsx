import { useState, type ReactElement } from 'react';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { captionSchema, type Caption } from '../../lib/storage/recordSchemas';
import { TextField } from '../fields/TextField';
import { FormSheet } from './FormSheet';

type Props = {
  title: string;
  initialCaption: Caption;
  /** Returns false to keep the sheet open. */
  onSave: (caption: Caption) => boolean;
  onSaved?: () => void;
};

/** The label and note of a state or result. */
export function CaptionSheet({ title, initialCaption, onSave, onSaved }: Props): ReactElement {
  const { translate } = useFormatter();
  const overlay = useOverlay();
  const [label, setLabel] = useState(initialCaption.label);
  const [note, setNote] = useState(initialCaption.note);
  const caption = captionSchema.safeParse({ label, note }).data;

  function saveCaption(): void {
    if (!caption || !onSave(caption)) return;
    overlay.close();
    onSaved?.();
  }

  return (
    <FormSheet
      title={title}
      isEdited={label !== initialCaption.label || note !== initialCaption.note}
      isValid={caption !== undefined}
      onSave={saveCaption}
    >
      <TextField
        label={translate('saved.label')}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={saveCaption}
        maxLength={MAX_LABEL_LENGTH}
        error={label.trim() === '' ? translate('field.required') : null}
        autoFocus
        selectTextOnFocus
      />
      <TextField
        label={translate('saved.note')}
        placeholder={translate('field.optional')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
