import type { FieldSpec } from '../../constants/fields';
import { stepSchema, type Step } from '../storage/stepSchemas';
import { replaceInvalidFields, type Draft, type FieldValue } from '../units/draft';
import { createStep } from './airHandlerTemplates';
import { getStepDefinition, type StepFieldKey } from './stepDefinitions';

export type StepField = { key: StepFieldKey; spec: FieldSpec; value: FieldValue };

/** The number fields in use: all of them, or only the chosen one if the step has a `target`. */
export function getActiveFields(step: Draft<Step>): StepField[] {
  const values: Partial<Record<StepFieldKey, FieldValue>> = step;
  return getStepDefinition(step.kind)
    .fields.filter(({ key }) => !('target' in step) || step.target === key)
    .map(({ key, spec }) => ({ key, spec, value: values[key] ?? '' }));
}

/** Chooses the other `target`. An invalid value in the field that this hides returns to its default. */
export function switchStepTarget(step: Draft<Step>, target: StepFieldKey): Draft<Step> {
  return {
    ...replaceInvalidFields<Draft<Step>>(stepSchema, step, createStep(step.kind)),
    target,
  } as Draft<Step>;
}
