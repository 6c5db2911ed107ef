import { z } from 'zod';
import type { FieldSpec } from '../../constants/fields';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { isValidPair } from '../psychrometrics/pairs';
import { PARAM_KEYS, type StateInput } from '../psychrometrics/types';
import { validateValue } from '../psychrometrics/validation';

export const idSchema = z.uuid();
export const labelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

export function createNumberSchema({ minimum, maximum }: FieldSpec): z.ZodNumber {
  return z.number().min(minimum).max(maximum);
}

/** A blank field is null. */
export function createOptionalNumberSchema(spec: FieldSpec): z.ZodType<number | null> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
    createNumberSchema(spec).nullable(),
  );
}

/** The keys of a table, as an enum. */
export function createKeySchema<Key extends string>(table: Record<Key, unknown>): z.ZodType<Key> {
  return z.enum(Object.keys(table) as [Key, ...Key[]]);
}

function isWithinInputRanges({ inputPair, inputValues }: StateInput): boolean {
  return (
    isValidPair(...inputPair) &&
    !validateValue(inputPair[0], inputValues[0]) &&
    !validateValue(inputPair[1], inputValues[1])
  );
}

/** Checks only what holds at every pressure: a state without a solution stays stored. */
export const stateInputSchema = z
  .object({
    inputPair: z.tuple([z.enum(PARAM_KEYS), z.enum(PARAM_KEYS)]),
    inputValues: z.tuple([z.number(), z.number()]),
  })
  .refine(isWithinInputRanges);

/** A tool's state: a reference to a saved state, or entered readings. */
export const stateSourceSchema = z.union([stateInputSchema, z.object({ stateId: idSchema })]);
export type StateSource = z.infer<typeof stateSourceSchema>;
