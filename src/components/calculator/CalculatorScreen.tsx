import { useCallback, useMemo, type ReactElement } from 'react';
import { useAppState, useAppStore, useFormatter } from '../../hooks/useAppStore';
import { listProperties } from '../../lib/i18n/airText';
import type { ParamKey } from '../../lib/psychrometrics/types';
import { evaluateStateDraft } from '../../lib/units/stateDraft';
import { promoteToInput } from '../../lib/units/stateEditing';
import { selectCalculatorAir, selectContext, selectDraft } from '../../store/selectors';
import { MiniChart } from '../chart/MiniChart';
import { StateFields } from '../fields/StateFields';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { CalculatorFooter, DetailLinks } from './CalculatorActions';
import { PropertyGrid } from './PropertyGrid';

export function CalculatorScreen(): ReactElement {
  const formatter = useFormatter();
  const { getState, actions, services } = useAppStore();
  const context = useAppState(selectContext);
  const draft = useAppState((state) => selectDraft(state, 'calculator').air);
  const feedback = useMemo(
    () => evaluateStateDraft(draft, context, formatter),
    [draft, context, formatter],
  );

  const promoteResult = useCallback(
    (key: ParamKey) => {
      const air = selectCalculatorAir(getState());
      if (air && air[key] !== null)
        actions.setCalculatorInput(
          promoteToInput(selectDraft(getState(), 'calculator').air, key, air),
        );
    },
    [getState, actions],
  );

  const copyResults = useCallback(async () => {
    const air = selectCalculatorAir(getState());
    if (!air) return;
    const pressureLine = `${formatter.translate('property.pressure')} ${formatter.formatQuantity('pressure', context.pressureKPa)}`;
    await services.copyText(
      [...listProperties(air, context.method, formatter), pressureLine].join('\n'),
    );
    actions.setNotice('calculator.copied');
  }, [getState, actions, services, context, formatter]);

  return (
    <Screen
      title={formatter.translate('tab.calculator')}
      footer={<CalculatorFooter isValid={feedback.air !== null} />}
    >
      <ScrollBody secondColumn={<MiniChart point={feedback.air} />}>
        <StateFields
          draft={draft}
          feedback={feedback}
          onChange={actions.setCalculatorInput}
          isLarge
        />
        <PropertyGrid
          air={feedback.air}
          enteredKeys={draft.inputPair}
          onPress={promoteResult}
          onLongPress={copyResults}
        />
        <DetailLinks />
      </ScrollBody>
    </Screen>
  );
}
