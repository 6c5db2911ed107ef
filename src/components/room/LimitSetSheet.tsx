import { useState, type ReactElement } from 'react';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import type { Envelope } from '../../constants/standards';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { ENVELOPE_KEYS } from '../../lib/room/envelope';
import { labelSchema } from '../../lib/storage/fieldSchemas';
import { ENVELOPE_FIELDS, envelopeSchema, type LimitSet } from '../../lib/storage/recordSchemas';
import type { Draft } from '../../lib/units/draft';
import { FormCard } from '../controls/Card';
import { Message } from '../controls/Message';
import { FieldGroup } from '../fields/FieldGroup';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../overlays/FormSheet';

const NO_BOUNDS = { minimum: null, maximum: null };
const BLANK_ENVELOPE: Envelope = { tdb: NO_BOUNDS, rh: NO_BOUNDS, tdp: NO_BOUNDS };

function isReversed({ minimum, maximum }: Draft<Envelope['tdb']>): boolean {
  return typeof minimum === 'number' && typeof maximum === 'number' && minimum > maximum;
}

/** Edits `limitSet` or, without one, creates a set of limits. */
export function LimitSetSheet({
  limitSet,
  onSaved,
}: {
  limitSet?: LimitSet;
  onSaved: (id: string) => void;
}): ReactElement {
  const { translate } = useFormatter();
  const { saveLimitSet, updateLimitSet } = useActions();
  const overlay = useOverlay();
  const initialLabel = limitSet?.label ?? translate('checkType.ownLimits');
  const initialEnvelope = limitSet?.envelope ?? BLANK_ENVELOPE;
  const [labelText, setLabelText] = useState(initialLabel);
  const [draft, setDraft] = useState<Draft<Envelope>>(initialEnvelope);
  const label = labelSchema.safeParse(labelText).data;
  const envelope = envelopeSchema.safeParse(draft).data;

  function saveLimits(): void {
    if (!label || !envelope) return;
    const id = limitSet
      ? updateLimitSet(limitSet.id, label, envelope) && limitSet.id
      : saveLimitSet(label, envelope);
    if (!id) return;
    overlay.close();
    onSaved(id);
  }

  return (
    <FormSheet
      title={translate(limitSet ? 'limits.edit' : 'limits.new')}
      isEdited={labelText !== initialLabel || draft !== initialEnvelope}
      isValid={Boolean(label && envelope)}
      onSave={saveLimits}
    >
      <TextField
        label={translate('project.name')}
        value={labelText}
        onChangeText={setLabelText}
        maxLength={MAX_LABEL_LENGTH}
        error={labelText.trim() === '' ? translate('field.required') : null}
        selectTextOnFocus
      />
      <Message text={translate('limits.hint')} />
      {ENVELOPE_KEYS.map((key) => (
        <FormCard key={key} title={translate(`property.${key}`)}>
          <FieldGroup
            groupLabel={translate(`property.${key}`)}
            fields={(['minimum', 'maximum'] as const).map((side) => ({
              label: translate(`limits.${side}`),
              placeholder: translate('limits.none'),
              spec: ENVELOPE_FIELDS[key],
              value: draft[key][side],
              onChange: (value) => setDraft({ ...draft, [key]: { ...draft[key], [side]: value } }),
            }))}
          />
          {isReversed(draft[key]) && <Message text={translate('limits.reversed')} isError />}
        </FormCard>
      ))}
    </FormSheet>
  );
}
