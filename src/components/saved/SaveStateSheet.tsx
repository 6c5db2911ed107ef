import type { ReactElement } from 'react';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import type { StateInput } from '../../lib/psychrometrics/types';
import { createNumberedLabel } from '../../lib/records/labels';
import { selectStates } from '../../store/selectors';
import { CaptionSheet } from '../overlays/CaptionSheet';

type Props = { input: StateInput; label?: string; onSaved: () => void };

export function SaveStateSheet({ input, label, onSaved }: Props): ReactElement {
  const { translate } = useFormatter();
  const { getState, actions } = useAppStore();
  const states = selectStates(getState());
  return (
    <CaptionSheet
      title={translate('calculator.saveState')}
      initialCaption={{
        label: label ?? createNumberedLabel(translate('saved.state'), states.length + 1, states),
        note: '',
      }}
      onSave={(caption) => actions.saveState(input, caption)}
      onSaved={onSaved}
    />
  );
}
