import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import {
  buildWorkedSteps,
  type WorkedLine,
  type WorkedStep,
} from '../../lib/workedSteps/workedSteps';
import { selectCalculatorAir, selectContext, selectDraft } from '../../store/selectors';
import { Button } from '../controls/Button';
import { FormCard } from '../controls/Card';
import { EmptyState } from '../controls/EmptyState';
import { IconTile } from '../controls/IconTile';
import { Message } from '../controls/Message';
import { NumberBadge } from '../controls/NumberBadge';
import { StatusBadge } from '../controls/StatusBadge';
import { Text, textStyles } from '../controls/Text';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';

function EquationLine({ formula, substitution, result }: WorkedLine): ReactElement {
  return (
    <View accessible style={[styles.line, { backgroundColor: useColors().background }]}>
      {formula !== undefined && (
        <Text variant="detail" color="onSurfaceVariant">
          {formula}
        </Text>
      )}
      {substitution !== undefined && <Text variant="detail">{substitution}</Text>}
      <Text variant="strong" selectable style={textStyles.numeric}>
        {result}
      </Text>
    </View>
  );
}

function WorkedStepCard({ step, number }: { step: WorkedStep; number: number }): ReactElement {
  const { translate } = useFormatter();
  return (
    <FormCard
      title={step.title}
      leading={<NumberBadge number={number} />}
      action={
        step.isIterated && <StatusBadge text={translate('workedSteps.iterated')} tone="neutral" />
      }
    >
      {step.note !== undefined && <Message text={step.note} />}
      {step.lines.map((line, index) => (
        <EquationLine key={index} {...line} />
      ))}
    </FormCard>
  );
}

export function WorkedStepsScreen(): ReactElement {
  const formatter = useFormatter();
  const { translate } = formatter;
  const context = useAppState(selectContext);
  const air = useAppState(selectCalculatorAir);
  const inputPair = useAppState((state) => selectDraft(state, 'calculator').air.inputPair);
  const cards =
    air &&
    buildWorkedSteps(inputPair, air, context, formatter).map((step, index) => (
      <WorkedStepCard key={index} step={step} number={index + 1} />
    ));
  const half = Math.ceil((cards?.length ?? 0) / 2);

  return (
    <Screen title={translate('workedSteps.title')} hasBackButton>
      {cards ? (
        <ScrollBody secondColumn={cards.slice(half)}>
          <Message
            text={translate('workedSteps.intro', { method: translate(`method.${context.method}`) })}
          />
          {cards.slice(0, half)}
        </ScrollBody>
      ) : (
        <EmptyState
          picture={<IconTile name="function-variant" size={72} />}
          title={translate('workedSteps.empty')}
        >
          <Button
            label={translate('saved.openCalculator')}
            variant="tonal"
            icon="calculator-variant-outline"
            onPress={router.back}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: 2,
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
