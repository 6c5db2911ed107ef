import type { z } from 'zod';

/** The content of a number field: its SI value, or its text while that is not a number. */
export type FieldValue = number | string;

/** `T` while it is being edited: any number may be text, and no range has been checked. */
export type Draft<T> = T extends number
  ? FieldValue
  : T extends object
    ? { [Key in keyof T]: Draft<T[Key]> }
    : T;

/**
 * `draft` with each invalid top-level field taken from `fallback`.
 * Call it before hiding fields, so that a hidden error cannot block the result.
 */
export function replaceInvalidFields<T extends object>(
  schema: z.ZodType,
  draft: T,
  fallback: T,
): T {
  const issues = schema.safeParse(draft).error?.issues ?? [];
  const invalidKeys = new Set(issues.map(({ path }) => path[0]));
  const replacements = Object.entries(fallback).filter(([key]) => invalidKeys.has(key));
  return { ...draft, ...Object.fromEntries(replacements) };
}
