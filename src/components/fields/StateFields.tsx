import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { getPropertyLabel } from '../../lib/i18n/airText';
import { getPartnerKeys } from '../../lib/psychrometrics/pairs';
import { PARAM_KEYS } from '../../lib/psychrometrics/types';
import { INPUT_RANGES } from '../../lib/psychrometrics/validation';
import { PARAM_QUANTITIES } from '../../lib/units/conversion';
import {
  INPUT_INDEXES,
  type InputIndex,
  type StateDraft,
  type StateFeedback,
} from '../../lib/units/stateDraft';
import { changeInputKey, replaceAt } from '../../lib/units/stateEditing';
import { selectContext } from '../../store/selectors';
import { Message } from '../controls/Message';
import { MenuSheet } from '../overlays/MenuSheet';
import { NumberField } from './NumberField';

type Props = {
  draft: StateDraft;
  feedback: StateFeedback;
  onChange: (draft: StateDraft) => void;
  groupLabel?: string;
  isLarge?: boolean;
};

/** Two readings, each with its property selector, and the error or notes that they give. */
export function StateFields({
  draft,
  feedback: { air, error, notes },
  onChange,
  groupLabel,
  isLarge,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { method } = useAppState(selectContext);
  const overlay = useOverlay();
  const { translate, units } = formatter;

  function openSelector(index: InputIndex): void {
    const keys = index === 0 ? PARAM_KEYS : getPartnerKeys(draft.inputPair[0]);
    overlay.open(
      <MenuSheet
        title={translate(index === 0 ? 'field.firstReading' : 'field.secondReading')}
        items={keys.map((key) => ({
          title: translate(`property.${key}`),
          value: units[PARAM_QUANTITIES[key]].symbol,
          selection: { role: 'radio', isChecked: key === draft.inputPair[index] },
          onPress: () => onChange(changeInputKey(draft, index, key, air)),
        }))}
      />,
    );
  }

  return (
    <View style={styles.group}>
      <View style={[styles.row, isLarge && styles.largeRow]}>
        {INPUT_INDEXES.map((index) => {
          const key = draft.inputPair[index];
          return (
            <NumberField
              key={index}
              label={getPropertyLabel(key, air, method, formatter)}
              groupLabel={groupLabel}
              quantity={PARAM_QUANTITIES[key]}
              value={draft.inputValues[index]}
              onChange={(value) =>
                onChange({ ...draft, inputValues: replaceAt(draft.inputValues, index, value) })
              }
              onPressLabel={() => openSelector(index)}
              allowsNegative={INPUT_RANGES[key].minimum < 0}
              hasError={error?.indexes.includes(index)}
              isLarge={isLarge}
            />
          );
        })}
      </View>
      {error && <Message text={error.message} isError />}
      {notes.map((note) => (
        <Message key={note} text={note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  largeRow: { gap: SPACING.md },
});
