import type { ChartArrow, ChartContent } from '../chart/types';
import { describeSolveError } from '../i18n/errorMessages';
import type { Formatter } from '../i18n/formatter';
import type { InputsOf } from '../storage/toolSchemas';
import { runChain, type StepRun } from './airHandlerChain';
import { getStepDefinition, type StepDefinition } from './stepDefinitions';
import { getActiveFields } from './stepFields';
import {
  createFigure,
  resolveSource,
  type Environment,
  type Figure,
  type LabeledAir,
  type ResultSummary,
} from './summary';

/** The figures and notes of a step, or the reason it failed. */
export function describeStepRun(
  { output, enteringAir }: StepRun,
  formatter: Formatter,
): { figures: Figure[]; notes: string[] } {
  const { translate, formatQuantity } = formatter;
  if (output.ok) {
    return {
      figures: output.figures.map(([label, quantity, value]) =>
        createFigure(translate(label), quantity, value),
      ),
      notes: (output.notes ?? []).map((key) => translate(key)),
    };
  }
  const { error } = output;
  const message = translate(`stepError.${error.code}`, {
    cause: error.code === 'noState' ? describeSolveError(error.cause, formatter) : '',
    temperature: formatQuantity('temperature', enteringAir.tdb),
    humidity: `${formatQuantity('percentage', enteringAir.rh)}, ${formatQuantity('humidityRatio', enteringAir.w)}`,
  });
  return { figures: [], notes: [message] };
}

function createChainArrows(runs: StepRun[]): ChartArrow[] {
  return runs.flatMap(({ step, enteringAir, output }) =>
    output.ok
      ? { from: enteringAir, to: output.leavingAir, tone: getStepDefinition(step.kind).tone }
      : [],
  );
}

function sumTotal(
  runs: StepRun[],
  total: StepDefinition['totals'][number],
  field: 'duty' | 'waterFlow',
): number {
  return runs.reduce(
    (sum, { step, output }) =>
      output.ok && getStepDefinition(step.kind).totals.includes(total)
        ? sum + Math.abs(output[field])
        : sum,
    0,
  );
}

export function describeAirHandler(
  inputs: InputsOf<'airHandler'>,
  environment: Environment,
): ResultSummary | null {
  const { formatter } = environment;
  const { translate } = formatter;
  const start = resolveSource(inputs.startingAir, translate('air.starting'), environment);
  if (!start) return null;

  const runs = runChain(inputs, start.air, environment);
  const completedCount = runs.filter(({ output }) => output.ok).length;
  const isComplete = completedCount === inputs.steps.length;
  const createTotal = (
    total: StepDefinition['totals'][number],
    field: 'duty' | 'waterFlow',
  ): Figure =>
    createFigure(
      translate(`airHandler.${total}`),
      field === 'duty' ? 'load' : 'waterMassFlow',
      isComplete ? sumTotal(runs, total, field) : null,
    );
  const heating = createTotal('heating', 'duty');
  const cooling = createTotal('cooling', 'duty');
  const isMainlyHeating = sumTotal(runs, 'heating', 'duty') > sumTotal(runs, 'cooling', 'duty');
  const getTitle = ({ step }: StepRun, index: number): string =>
    `${index + 1}. ${translate(`stepKind.${step.kind}`)}`;

  return {
    headline: isMainlyHeating ? heating : cooling,
    figures: [
      isMainlyHeating ? cooling : heating,
      createTotal('water', 'waterFlow'),
      createTotal('condensate', 'waterFlow'),
    ],
    notes: isComplete ? [] : [translate('airHandler.stopped', { number: completedCount + 1 })],
    inputs: [
      createFigure(translate('air.supplyAirflow'), 'airflow', inputs.airflow),
      {
        label: translate('air.measuredAt'),
        text: translate(inputs.airflowBasis === 'standard' ? 'air.standard' : 'air.starting'),
      },
    ],
    airStates: [
      start,
      ...runs.flatMap((run, index): LabeledAir[] => [
        ...(run.secondAir ? [run.secondAir] : []),
        ...(run.output.ok
          ? [{ label: getTitle(run, index), air: run.output.leavingAir, enteredKeys: [] }]
          : []),
      ]),
    ],
    sections: runs.map((run, index) => ({
      title: getTitle(run, index),
      inputs: getActiveFields(run.step).map(({ key, spec, value }) =>
        createFigure(translate(`stepField.${key}`), spec.quantity, Number(value)),
      ),
      ...describeStepRun(run, formatter),
    })),
    chart: { markers: [], zones: [], arrows: createChainArrows(runs) },
  };
}

/** The path of the air, with the number of each step at its leaving state. */
export function createChainChart(runs: StepRun[]): ChartContent {
  return {
    markers: runs.flatMap(({ step, output }, index) =>
      output.ok ? { id: step.id, text: String(index + 1), point: output.leavingAir } : [],
    ),
    arrows: createChainArrows(runs),
    zones: [],
  };
}
