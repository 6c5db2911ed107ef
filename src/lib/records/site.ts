import { FIELDS } from '../../constants/fields';
import { getAltitudeAtPressure, getPressureAtAltitude } from '../psychrometrics/equations';
import { createNumberSchema } from '../storage/fieldSchemas';
import type { Project } from '../storage/recordSchemas';
import type { FieldValue } from '../units/draft';

export type Site = Pick<Project, 'pressureKPa' | 'pressureSource'>;

/** The number that the site's field shows: its pressure or its altitude. */
export function getSiteValue({ pressureKPa, pressureSource }: Site): number {
  return pressureSource === 'altitude' ? getAltitudeAtPressure(pressureKPa) : pressureKPa;
}

/** The pressure in kPa that a typed pressure or altitude stands for; null if it is invalid. */
export function resolveSitePressure(
  pressureSource: Site['pressureSource'],
  typedValue: FieldValue,
): number | null {
  const value = createNumberSchema(FIELDS[pressureSource]).safeParse(typedValue).data;
  if (value === undefined) return null;
  return pressureSource === 'altitude' ? getPressureAtAltitude(value) : value;
}
