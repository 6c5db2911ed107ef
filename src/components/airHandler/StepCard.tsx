import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { summarizeAir } from '../../lib/i18n/airText';
import type { StepRun } from '../../lib/results/airHandlerChain';
import { describeStepRun } from '../../lib/results/describeAirHandler';
import { getStepDefinition } from '../../lib/results/stepDefinitions';
import { getActiveFields, switchStepTarget } from '../../lib/results/stepFields';
import type { Step } from '../../lib/storage/stepSchemas';
import type { Draft } from '../../lib/units/draft';
import { selectEnvironment } from '../../store/selectors';
import { Divider, FormCard } from '../controls/Card';
import { IconButton } from '../controls/IconButton';
import { Message } from '../controls/Message';
import { NumberBadge } from '../controls/NumberBadge';
import { SegmentedControl } from '../controls/SegmentedControl';
import { StatusBadge } from '../controls/StatusBadge';
import { Text, textStyles } from '../controls/Text';
import { FieldGroup } from '../fields/FieldGroup';
import { StateSourceField } from '../fields/StateSourceField';
import { FigureGrid } from '../tools/FigureGrid';

/** `run` is undefined while the step waits for valid inputs or for an earlier step. */
function StepOutcome({ run, title }: { run: StepRun | undefined; title: string }): ReactElement {
  const { formatter, context } = useAppState(selectEnvironment);
  const { translate } = formatter;
  if (!run) return <Message text={translate('airHandler.waiting')} />;

  const { figures, notes } = describeStepRun(run, formatter);
  if (!run.output.ok) return <Message text={notes.join(' ')} isError />;

  const { leavingAir } = run.output;
  const summary = `${summarizeAir(leavingAir, context.method, formatter)} · ${formatter.formatQuantity('humidityRatio', leavingAir.w)}`;
  return (
    <>
      <Divider />
      <Text
        variant="strong"
        color="primary"
        aria-label={`${title}, ${translate('air.leaving')}: ${summary}`}
        style={textStyles.numeric}
      >
        {`→ ${summary}`}
      </Text>
      {figures.length > 0 && <FigureGrid figures={figures} />}
      {run.output.warning && (
        <View style={styles.warning}>
          <StatusBadge text={translate(run.output.warning)} tone="bad" />
        </View>
      )}
      {notes.map((note) => (
        <Message key={note} text={note} />
      ))}
    </>
  );
}

type FieldsProps = { step: Draft<Step>; title: string; onChange: (step: Draft<Step>) => void };

function StepFields({ step, title, onChange }: FieldsProps): ReactElement {
  const { translate } = useFormatter();
  const { fields, secondAirLabel } = getStepDefinition(step.kind);
  return (
    <>
      {'target' in step && (
        <SegmentedControl
          label={title}
          values={fields.map(({ key }) => key)}
          value={step.target}
          getLabel={(key) => translate(`stepField.${key}`)}
          onChange={(key) => onChange(switchStepTarget(step, key))}
        />
      )}
      <FieldGroup
        groupLabel={title}
        fields={getActiveFields(step).map(({ key, spec, value }) => ({
          label: translate(`stepField.${key}`),
          spec,
          value,
          onChange: (newValue) => onChange({ ...step, [key]: newValue }),
        }))}
      />
      {'secondAir' in step && secondAirLabel && (
        <StateSourceField
          label={translate(secondAirLabel)}
          source={step.secondAir}
          onChange={(secondAir) => onChange({ ...step, secondAir })}
        />
      )}
    </>
  );
}

type Props = Omit<FieldsProps, 'title'> & {
  index: number;
  run: StepRun | undefined;
  onOpenMenu: (index: number) => void;
};

export function StepCard({ step, index, run, onChange, onOpenMenu }: Props): ReactElement {
  const { translate } = useFormatter();
  const name = translate(`stepKind.${step.kind}`);
  const title = `${index + 1}. ${name}`;
  return (
    <FormCard
      title={name}
      leading={<NumberBadge number={index + 1} />}
      action={
        <IconButton
          icon="dots-vertical"
          label={`${translate('common.actions')}: ${title}`}
          onPress={() => onOpenMenu(index)}
        />
      }
    >
      <StepFields step={step} title={title} onChange={onChange} />
      <StepOutcome run={run} title={title} />
    </FormCard>
  );
}

const styles = StyleSheet.create({ warning: { alignItems: 'flex-start' } });
