import { getMassFlow } from '../processes/load';
import type { AirProperties } from '../psychrometrics/types';
import { stepSchema, type Step } from '../storage/stepSchemas';
import { toolInputsSchema, type InputsOf } from '../storage/toolSchemas';
import type { Draft } from '../units/draft';
import { getStepDefinition, type StepOutput } from './stepDefinitions';
import { resolveSource, type Environment, type LabeledAir } from './summary';

/** A step that ran, with what entered it. */
export type StepRun = {
  step: Step;
  enteringAir: AirProperties;
  massFlow: number;
  secondAir: LabeledAir | null;
  output: StepOutput;
};

export type ChainInputs = Omit<InputsOf<'airHandler'>, 'steps'> & { steps: Draft<Step>[] };

/** The share of the supply flow that passes the steps before Mix; null while that field is invalid. */
function getOutdoorShare(steps: Draft<Step>[]): number | null {
  const fraction = steps.find((step) => step.kind === 'mix')?.outdoorFraction ?? 1;
  return typeof fraction === 'number' && fraction >= 0 && fraction <= 1 ? fraction : null;
}

/**
 * Runs the steps in order. It stops before a step whose inputs are invalid and after one that
 * fails, so the result can be shorter than `inputs.steps`.
 */
export function runChain(
  inputs: ChainInputs,
  startingAir: AirProperties,
  environment: Environment,
): StepRun[] {
  const supplyMassFlow = getMassFlow(
    inputs.airflow,
    inputs.airflowBasis === 'standard' ? 'standard' : startingAir,
  );
  const outdoorShare = getOutdoorShare(inputs.steps);
  if (outdoorShare === null) return [];

  const runs: StepRun[] = [];
  let air = startingAir;
  let massFlow = supplyMassFlow * outdoorShare;
  for (const draft of inputs.steps) {
    const step = stepSchema.safeParse(draft).data;
    if (!step) break;
    const { run, secondAirLabel } = getStepDefinition(step.kind);
    let secondAir: LabeledAir | null = null;
    if ('secondAir' in step && secondAirLabel) {
      secondAir = resolveSource(
        step.secondAir,
        environment.formatter.translate(secondAirLabel),
        environment,
      );
      if (!secondAir) break;
    }
    if (step.kind === 'mix') massFlow = supplyMassFlow;

    const output = run(
      step,
      { air, massFlow, context: environment.context },
      secondAir?.air ?? air,
    );
    runs.push({ step, enteringAir: air, massFlow, secondAir, output });
    if (!output.ok) break;
    air = output.leavingAir;
  }
  return runs;
}

/** Runs a chain that is being edited as far as its inputs are valid. */
export function runDraftChain(
  draft: Draft<InputsOf<'airHandler'>>,
  environment: Environment,
): StepRun[] {
  const inputs = toolInputsSchema.safeParse({ ...draft, steps: [] }).data;
  if (inputs?.kind !== 'airHandler') return [];
  const start = resolveSource(inputs.startingAir, '', environment);
  return start ? runChain({ ...inputs, steps: draft.steps }, start.air, environment) : [];
}
