import { z } from 'zod';
import { FIELDS } from '../../constants/fields';
import { createNumberSchema, idSchema, stateSourceSchema } from './fieldSchemas';

const fraction = createNumberSchema(FIELDS.fraction);
const dryBulb = createNumberSchema(FIELDS.dryBulb);
const gain = createNumberSchema(FIELDS.gain);
const stepBase = z.object({ id: idSchema });

/** One step of an air handler. A step with a `target` keeps the values of both alternatives. */
export const stepSchema = z.discriminatedUnion('kind', [
  stepBase.extend({
    kind: z.literal('mix'),
    secondAir: stateSourceSchema,
    outdoorFraction: fraction,
  }),
  stepBase.extend({
    kind: z.literal('heatRecovery'),
    secondAir: stateSourceSchema,
    sensibleEffectiveness: fraction,
    latentEffectiveness: fraction,
  }),
  stepBase.extend({
    kind: z.literal('heatingCoil'),
    target: z.enum(['leavingTemperature', 'duty']),
    leavingTemperature: dryBulb,
    duty: createNumberSchema(FIELDS.duty),
  }),
  stepBase.extend({
    kind: z.literal('coolingCoil'),
    leavingTemperature: dryBulb,
    bypassFactor: createNumberSchema(FIELDS.bypassFactor),
  }),
  stepBase.extend({
    kind: z.literal('steamHumidifier'),
    target: z.enum(['targetRh', 'targetRatio']),
    targetRh: fraction,
    targetRatio: createNumberSchema(FIELDS.humidityRatio),
  }),
  stepBase.extend({ kind: z.literal('evaporativeCooler'), effectiveness: fraction }),
  stepBase.extend({ kind: z.literal('fan'), power: createNumberSchema(FIELDS.fanPower) }),
  stepBase.extend({ kind: z.literal('room'), sensibleGain: gain, latentGain: gain }),
]);

export type Step = z.infer<typeof stepSchema>;
export type StepKind = Step['kind'];
