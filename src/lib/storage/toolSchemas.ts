import { z } from 'zod';
import { FIELDS, type FieldSpec } from '../../constants/fields';
import { MAX_STEP_COUNT } from '../../constants/limits';
import { DATA_CENTER_CLASS_NAMES } from '../../constants/standards';
import { AIRFLOW_BASES } from '../processes/load';
import type { TracerReadings } from '../processes/outdoorAirFraction';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  idSchema,
  stateInputSchema,
  stateSourceSchema,
} from './fieldSchemas';
import { stepSchema } from './stepSchemas';

const airflow = createNumberSchema(FIELDS.airflow);
const optionalTemperature = createOptionalNumberSchema(FIELDS.sensorTemperature);

const processFields = {
  enteringAir: stateSourceSchema,
  leavingAir: stateSourceSchema,
  airflow,
  airflowBasis: z.enum(AIRFLOW_BASES),
};

export const TRACERS = ['temperature', 'carbonDioxide'] as const;
export const TRACER_FIELDS: Record<
  (typeof TRACERS)[number],
  { reading: FieldSpec; accuracy: FieldSpec }
> = {
  temperature: { reading: FIELDS.sensorTemperature, accuracy: FIELDS.temperatureAccuracy },
  carbonDioxide: { reading: FIELDS.concentration, accuracy: FIELDS.concentrationAccuracy },
};

function createReadingsSchema(tracer: (typeof TRACERS)[number]): z.ZodType<TracerReadings> {
  const reading = createNumberSchema(TRACER_FIELDS[tracer].reading);
  return z.object({
    outdoor: reading,
    returned: reading,
    mixed: reading,
    accuracy: createNumberSchema(TRACER_FIELDS[tracer].accuracy),
  });
}

export const ROOM_CHECK_TYPES = [
  'comfort',
  'dataCenter',
  'ownLimits',
  'surface',
  'plants',
] as const;

export const occupancySchema = z.object({
  clo: createNumberSchema(FIELDS.clothing),
  met: createNumberSchema(FIELDS.metabolicRate),
  airSpeed: createNumberSchema(FIELDS.airSpeed),
  radiantTemperature: optionalTemperature,
});

/** The inputs of each tool. A tool with several modes keeps the values of all of them. */
export const toolInputsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('load'), ...processFields }),
  z.object({
    kind: z.literal('coil'),
    ...processFields,
    ratedCapacity: createOptionalNumberSchema(FIELDS.ratedCapacity),
  }),
  z.object({
    kind: z.literal('mix'),
    outdoorAir: stateSourceSchema,
    returnAir: stateSourceSchema,
    proportion: z.enum(['fraction', 'airflows']),
    outdoorFraction: createNumberSchema(FIELDS.fraction),
    outdoorAirflow: airflow,
    returnAirflow: airflow,
  }),
  z.object({
    kind: z.literal('outdoorAir'),
    tracer: z.enum(TRACERS),
    temperature: createReadingsSchema('temperature'),
    carbonDioxide: createReadingsSchema('carbonDioxide'),
    supplyAirflow: createOptionalNumberSchema(FIELDS.airflow),
  }),
  z.object({
    kind: z.literal('airHandler'),
    startingAir: stateSourceSchema,
    airflow,
    airflowBasis: z.enum(['standard', 'entering']),
    steps: z
      .array(stepSchema)
      .max(MAX_STEP_COUNT)
      .refine((steps) => steps.filter(({ kind }) => kind === 'mix').length <= 1),
  }),
  z.object({
    kind: z.literal('roomCheck'),
    air: stateSourceSchema,
    checkType: z.enum(ROOM_CHECK_TYPES),
    occupancy: occupancySchema,
    dataCenterClass: z.enum(DATA_CENTER_CLASS_NAMES),
    limitSetId: idSchema.nullable(),
    surfaceTemperature: optionalTemperature,
    leafTemperature: optionalTemperature,
  }),
]);

/** The inputs of every screen that remembers them. */
export const screenInputsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('calculator'), air: stateInputSchema }),
  ...toolInputsSchema.options,
]);

export type ToolInputs = z.infer<typeof toolInputsSchema>;
export type ToolKind = ToolInputs['kind'];
export type ScreenInputs = z.infer<typeof screenInputsSchema>;
export type ScreenKind = ScreenInputs['kind'];
export type InputsOf<Kind extends ScreenKind> = Extract<ScreenInputs, { kind: Kind }>;
