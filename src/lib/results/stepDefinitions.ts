/** One entry for each kind of air-handler step: its number fields, and how it runs and reads. */
import { FIELDS, type FieldSpec } from '../../constants/fields';
import type { TranslationKey } from '../../constants/translations';
import type { Quantity } from '../../constants/units';
import type { ChartArrow } from '../chart/types';
import { coolToTemperature } from '../processes/steps/cooling';
import { coolByEvaporation } from '../processes/steps/evaporative';
import { addHeat, heatToTemperature } from '../processes/steps/heating';
import { mixWithReturnAir } from '../processes/steps/mix';
import { recoverHeat } from '../processes/steps/recovery';
import { absorbRoomGains } from '../processes/steps/room';
import { humidifyToRatio, humidifyToRelativeHumidity } from '../processes/steps/steam';
import type { Inlet, StepResult } from '../processes/steps/step';
import type { AirProperties } from '../psychrometrics/types';

import type { Step, StepKind } from '../storage/stepSchemas';

type StepOf<Kind extends StepKind> = Extract<Step, { kind: Kind }>;
type NumberKey<T> = T extends unknown
  ? { [Key in keyof T]: T[Key] extends number ? Key : never }[keyof T]
  : never;

export type StepFieldKey = NumberKey<Step>;
export type StepFigure = [label: TranslationKey, quantity: Quantity, value: number | null];
type StepAnnotation = { figures: StepFigure[]; notes?: TranslationKey[]; warning?: TranslationKey };
export type StepOutput = StepResult<StepAnnotation>;

export type StepDefinition<S extends Step = Step> = {
  fields: { key: NumberKey<S>; spec: FieldSpec }[];
  /** The name of the step's second state, if it has one. */
  secondAirLabel?: TranslationKey;
  tone: ChartArrow['tone'];
  /** The totals that the step's duty and its water count toward. */
  totals: ('heating' | 'cooling' | 'water' | 'condensate')[];
  /** `secondAir` is the inlet air for a step without a second state. */
  run: (step: S, inlet: Inlet, secondAir: AirProperties) => StepOutput;
};

/** Adds figures and notes to a successful result. */
function annotateResult<Details>(
  result: StepResult<Details>,
  describe: (success: Extract<StepResult<Details>, { ok: true }>) => StepAnnotation,
): StepOutput {
  if (!result.ok) return result;
  const { leavingAir, duty, waterFlow } = result;
  return {
    ok: true,
    leavingAir,
    duty,
    waterFlow,
    ...describe(result as Extract<StepResult<Details>, { ok: true }>),
  };
}

function createRiseFigure({ air }: Inlet, leavingAir: AirProperties): StepFigure {
  return ['step.temperatureRise', 'temperatureDifference', leavingAir.tdb - air.tdb];
}

const STEP_DEFINITIONS: { [Kind in StepKind]: StepDefinition<StepOf<Kind>> } = {
  mix: {
    fields: [{ key: 'outdoorFraction', spec: FIELDS.fraction }],
    secondAirLabel: 'air.return',
    tone: 'neutral',
    totals: [],
    run: (step, inlet, returnAir) =>
      annotateResult(mixWithReturnAir(inlet, returnAir, step.outdoorFraction), ({ waterFlow }) =>
        waterFlow < 0
          ? { figures: [['mix.condensed', 'waterMassFlow', -waterFlow]], notes: ['mix.fogNote'] }
          : { figures: [] },
      ),
  },
  heatRecovery: {
    fields: [
      { key: 'sensibleEffectiveness', spec: FIELDS.fraction },
      { key: 'latentEffectiveness', spec: FIELDS.fraction },
    ],
    secondAirLabel: 'air.extract',
    tone: 'neutral',
    totals: [],
    run: (step, inlet, extractAir) =>
      annotateResult(
        recoverHeat(inlet, extractAir, step.sensibleEffectiveness, step.latentEffectiveness),
        (recovery) => ({
          figures: [
            ['step.recovered', 'load', Math.abs(recovery.duty)],
            ['step.exhaustTemperature', 'temperature', recovery.exhaustAir.tdb],
            ['step.exhaustHumidity', 'humidityRatio', recovery.exhaustAir.w],
            ['load.condensate', 'waterMassFlow', recovery.condensateFlow],
          ],
          ...(recovery.hasFrostRisk && { warning: 'step.frostRisk', notes: ['step.frostNote'] }),
        }),
      ),
  },
  heatingCoil: {
    fields: [
      { key: 'leavingTemperature', spec: FIELDS.dryBulb },
      { key: 'duty', spec: FIELDS.duty },
    ],
    tone: 'heating',
    totals: ['heating'],
    run: (step, inlet) =>
      annotateResult(
        step.target === 'duty'
          ? addHeat(inlet, step.duty)
          : heatToTemperature(inlet, step.leavingTemperature),
        ({ duty, leavingAir }) => ({
          figures: [['stepField.duty', 'load', duty], createRiseFigure(inlet, leavingAir)],
        }),
      ),
  },
  coolingCoil: {
    fields: [
      { key: 'leavingTemperature', spec: FIELDS.dryBulb },
      { key: 'bypassFactor', spec: FIELDS.bypassFactor },
    ],
    tone: 'cooling',
    totals: ['cooling', 'condensate'],
    run: (step, inlet) =>
      annotateResult(
        coolToTemperature(inlet, step.leavingTemperature, step.bypassFactor),
        ({ load, apparatusDewPoint, isDry }) => ({
          figures: [
            ['stepField.duty', 'load', load.qTotal],
            ['load.sensible', 'load', load.qSens],
            ['load.latent', 'load', load.qLat],
            ['coil.apparatusDewPoint', 'temperature', apparatusDewPoint],
            ['load.condensate', 'waterMassFlow', load.condensateKgH],
          ],
          notes: isDry ? ['step.dryCoil'] : [],
        }),
      ),
  },
  steamHumidifier: {
    fields: [
      { key: 'targetRh', spec: FIELDS.fraction },
      { key: 'targetRatio', spec: FIELDS.humidityRatio },
    ],
    tone: 'heating',
    totals: ['water'],
    run: (step, inlet) =>
      annotateResult(
        step.target === 'targetRh'
          ? humidifyToRelativeHumidity(inlet, step.targetRh)
          : humidifyToRatio(inlet, step.targetRatio),
        ({ waterFlow, duty, leavingAir }) => ({
          figures: [
            ['step.steamFlow', 'waterMassFlow', waterFlow],
            ['stepField.duty', 'load', duty],
            createRiseFigure(inlet, leavingAir),
          ],
        }),
      ),
  },
  evaporativeCooler: {
    fields: [{ key: 'effectiveness', spec: FIELDS.fraction }],
    tone: 'cooling',
    totals: ['water'],
    run: (step, inlet) =>
      annotateResult(coolByEvaporation(inlet, step.effectiveness), ({ waterFlow }) => ({
        figures: [['step.waterFlow', 'waterMassFlow', waterFlow]],
      })),
  },
  fan: {
    fields: [{ key: 'power', spec: FIELDS.fanPower }],
    tone: 'heating',
    totals: [],
    run: (step, inlet) =>
      annotateResult(addHeat(inlet, step.power), ({ duty, leavingAir }) => ({
        figures: [createRiseFigure(inlet, leavingAir), ['stepField.duty', 'load', duty]],
      })),
  },
  room: {
    fields: [
      { key: 'sensibleGain', spec: FIELDS.gain },
      { key: 'latentGain', spec: FIELDS.gain },
    ],
    tone: 'neutral',
    totals: [],
    run: (step, inlet) =>
      annotateResult(
        absorbRoomGains(inlet, step.sensibleGain, step.latentGain),
        ({ duty, shr }) => ({
          figures: [
            ['load.total', 'load', duty],
            ['load.shr', 'ratio', shr],
          ],
        }),
      ),
  },
};

export const STEP_KINDS = Object.keys(STEP_DEFINITIONS) as StepKind[];

/** TypeScript cannot correlate a step with the entry of its own kind, hence the assertion. */
export function getStepDefinition(kind: StepKind): StepDefinition {
  return STEP_DEFINITIONS[kind] as StepDefinition;
}
