import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { describeSolveError } from '../../lib/i18n/errorMessages';
import { PARAM_QUANTITIES } from '../../lib/units/conversion';
import { INPUT_INDEXES } from '../../lib/units/stateDraft';
import { selectEnvironment } from '../../store/selectors';
import { PropertyGrid } from '../calculator/PropertyGrid';
import { Button } from '../controls/Button';
import { Message } from '../controls/Message';
import { NumberBadge } from '../controls/NumberBadge';
import { Text } from '../controls/Text';
import { Sheet } from '../overlays/Sheet';

/** A saved state's eight properties and note. */
export function StateSheet({ stateId }: { stateId: string }): ReactNode {
  const { formatter, statesById } = useAppState(selectEnvironment);
  const { setCalculatorInput } = useActions();
  const overlay = useOverlay();
  const { translate } = formatter;
  const state = statesById.get(stateId);
  if (!state) return null;

  const { input } = state;
  const readings = INPUT_INDEXES.map((index) => {
    const key = input.inputPair[index];
    return `${translate(`property.${key}`)} ${formatter.formatExactQuantity(PARAM_QUANTITIES[key], input.inputValues[index])}`;
  });

  function openInCalculator(): void {
    setCalculatorInput(input);
    overlay.close();
    router.navigate('/');
  }

  return (
    <Sheet
      title={state.label}
      leading={<NumberBadge number={state.number} />}
      footer={
        <Button
          label={translate('saved.openInCalculator')}
          icon="calculator-variant-outline"
          onPress={openInCalculator}
        />
      }
    >
      {state.error && (
        <Message
          text={`${translate('saved.noSolution')}. ${describeSolveError(state.error, formatter)} ${translate('saved.kept')}`}
          isError
        />
      )}
      <PropertyGrid air={state.air} enteredKeys={input.inputPair} />
      {state.note !== '' && <Text selectable>{state.note}</Text>}
      <Text variant="detail" color="onSurfaceVariant">
        {[formatter.formatDate(state.createdAt, 'long'), ...readings].join(' · ')}
      </Text>
    </Sheet>
  );
}
