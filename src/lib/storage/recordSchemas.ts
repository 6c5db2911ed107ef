import { z } from 'zod';
import { FIELDS, type FieldSpec } from '../../constants/fields';
import { LANGUAGES } from '../../constants/languages';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import type { Envelope } from '../../constants/standards';
import {
  AIRFLOW_UNITS,
  HUMIDITY_RATIO_UNITS,
  PRESSURE_UNITS,
  TEMPERATURE_UNITS,
} from '../../constants/units';
import { CHART_LAYERS, CHART_LAYOUTS } from '../chart/types';
import { METHOD_NAMES } from '../psychrometrics/types';
import {
  createKeySchema,
  createNumberSchema,
  createOptionalNumberSchema,
  idSchema,
  labelSchema,
  stateInputSchema,
} from './fieldSchemas';
import { screenInputsSchema, toolInputsSchema } from './toolSchemas';

const timestampSchema = z.iso.datetime({ offset: true });
const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

export const captionSchema = z.object({ label: labelSchema, note: noteSchema });
export const titleSchema = z.string().trim().max(MAX_TITLE_LENGTH);

const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  units: z.object({
    system: z.enum(['si', 'ip']),
    temperature: createKeySchema(TEMPERATURE_UNITS),
    pressure: createKeySchema(PRESSURE_UNITS),
    humidityRatio: createKeySchema(HUMIDITY_RATIO_UNITS),
    airflow: createKeySchema(AIRFLOW_UNITS),
  }),
  activeProjectId: idSchema.nullable(),
  chartLayout: z.enum(CHART_LAYOUTS),
  chartLayers: z.array(z.enum(CHART_LAYERS)),
  reportAuthor: titleSchema,
  /** The app store's last answer, used while it is unreachable. */
  wasUnlocked: z.boolean(),
});

export const projectSchema = z.object({
  id: idSchema,
  /** Null shows the default name in the current language. */
  name: labelSchema.nullable(),
  client: z.string().trim().max(MAX_LABEL_LENGTH),
  pressureKPa: createNumberSchema(FIELDS.pressure),
  pressureSource: z.enum(['pressure', 'altitude']),
  method: z.enum(METHOD_NAMES),
  createdAt: timestampSchema,
});

const projectRecordSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  createdAt: timestampSchema,
});
const labeledRecordSchema = projectRecordSchema.extend({
  label: labelSchema,
  updatedAt: timestampSchema,
});

export const savedStateSchema = labeledRecordSchema.extend({
  note: noteSchema,
  input: stateInputSchema,
});
export const savedResultSchema = labeledRecordSchema.extend({
  note: noteSchema,
  inputs: toolInputsSchema,
});

export const ENVELOPE_FIELDS: Record<keyof Envelope, FieldSpec> = {
  tdb: FIELDS.dryBulb,
  rh: FIELDS.fraction,
  tdp: FIELDS.sensorTemperature,
};

function createBoundsSchema(spec: FieldSpec): z.ZodType<Envelope['tdb']> {
  const bound = createOptionalNumberSchema(spec);
  return z
    .object({ minimum: bound, maximum: bound })
    .refine(({ minimum, maximum }) => minimum === null || maximum === null || minimum <= maximum);
}

export const envelopeSchema = z
  .object({
    tdb: createBoundsSchema(ENVELOPE_FIELDS.tdb),
    rh: createBoundsSchema(ENVELOPE_FIELDS.rh),
    tdp: createBoundsSchema(ENVELOPE_FIELDS.tdp),
  })
  .refine((envelope) =>
    Object.values(envelope).some(({ minimum, maximum }) => minimum !== null || maximum !== null),
  );

export const limitSetSchema = labeledRecordSchema.extend({ envelope: envelopeSchema });

const reportSchema = projectRecordSchema.extend({
  title: titleSchema.min(1),
  itemCount: z.number().int().positive(),
  fileName: z.string().regex(/^[^/\\]+\.pdf$/),
});

export const COLLECTION_SCHEMAS = {
  settings: settingsSchema,
  lastInputs: screenInputsSchema,
  projects: projectSchema,
  states: savedStateSchema,
  limitSets: limitSetSchema,
  results: savedResultSchema,
  reports: reportSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
export type Collections = {
  [Name in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]>[];
};

export type Caption = z.infer<typeof captionSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Project = z.infer<typeof projectSchema>;
export type SavedState = z.infer<typeof savedStateSchema>;
export type SavedResult = z.infer<typeof savedResultSchema>;
export type LimitSet = z.infer<typeof limitSetSchema>;
export type Report = z.infer<typeof reportSchema>;
