import { v4 as createId } from 'uuid';
import { createHumidityInput } from '../records/defaults';
import { stepSchema, type Step, type StepKind } from '../storage/stepSchemas';
import type { InputsOf } from '../storage/toolSchemas';

type StepSettings<Kind extends StepKind> = Omit<Extract<Step, { kind: Kind }>, 'id' | 'kind'>;

const DEFAULT_SETTINGS: { [Kind in StepKind]: StepSettings<Kind> } = {
  mix: { secondAir: createHumidityInput(24, 0.5), outdoorFraction: 0.3 },
  heatRecovery: {
    secondAir: createHumidityInput(22, 0.4),
    sensibleEffectiveness: 0.75,
    latentEffectiveness: 0,
  },
  heatingCoil: { target: 'leavingTemperature', leavingTemperature: 22, duty: 10 },
  coolingCoil: { leavingTemperature: 13, bypassFactor: 0.1 },
  steamHumidifier: { target: 'targetRh', targetRh: 0.4, targetRatio: 0.007 },
  evaporativeCooler: { effectiveness: 0.85 },
  fan: { power: 2 },
  room: { sensibleGain: 12, latentGain: 3 },
};

export function createStep<Kind extends StepKind>(
  kind: Kind,
  settings: Partial<StepSettings<Kind>> = {},
): Step {
  return stepSchema.parse({ id: createId(), kind, ...DEFAULT_SETTINGS[kind], ...settings });
}

export const TEMPLATE_NAMES = ['summer', 'winter'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

export function createTemplate(
  name: TemplateName,
): Pick<InputsOf<'airHandler'>, 'startingAir' | 'steps'> {
  if (name === 'summer') {
    return {
      startingAir: createHumidityInput(35, 0.4),
      steps: [
        createStep('mix'),
        createStep('coolingCoil'),
        createStep('heatingCoil', { leavingTemperature: 16 }),
        createStep('fan'),
        createStep('room'),
      ],
    };
  }
  return {
    startingAir: createHumidityInput(-12, 0.9),
    steps: [
      createStep('heatingCoil', { leavingTemperature: -5 }),
      createStep('heatRecovery'),
      createStep('heatingCoil'),
      createStep('steamHumidifier'),
    ],
  };
}
