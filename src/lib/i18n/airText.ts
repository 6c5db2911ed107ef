import { getAltitudeAtPressure } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import {
  PARAM_KEYS,
  type AirProperties,
  type MethodName,
  type ParamKey,
} from '../psychrometrics/types';
import type { Project } from '../storage/recordSchemas';
import { PARAM_QUANTITIES } from '../units/conversion';
import type { Formatter } from './formatter';

export function getHumidityConventionLabel(method: MethodName, { translate }: Formatter): string {
  return translate(METHODS[method].hasIcePhase ? 'property.rhOverIce' : 'property.rhOverWater');
}

function hasFrostPoint({ tdp }: AirProperties, method: MethodName): boolean {
  return METHODS[method].hasIcePhase && tdp !== null && tdp < 0;
}

/** Below freezing, RH names its convention and the dew point becomes the frost point. */
export function getPropertyLabel(
  key: ParamKey,
  air: AirProperties | null,
  method: MethodName,
  formatter: Formatter,
): string {
  if (key === 'rh' && air && air.tdb < 0) return getHumidityConventionLabel(method, formatter);
  const isFrostPoint = key === 'tdp' && air !== null && hasFrostPoint(air, method);
  return formatter.translate(isFrostPoint ? 'property.frostPoint' : `property.${key}`);
}

/** For a table, whose column headers cannot change with each row as `getPropertyLabel` does. */
export function listFreezingNotes(
  states: AirProperties[],
  method: MethodName,
  formatter: Formatter,
): string[] {
  const notes: string[] = [];
  if (states.some(({ tdb }) => tdb < 0))
    notes.push(
      formatter.translate('report.freezingLegend', {
        convention: getHumidityConventionLabel(method, formatter),
      }),
    );
  if (states.some((air) => hasFrostPoint(air, method)))
    notes.push(formatter.translate('report.frostLegend'));
  return notes;
}

function formatProperty(key: ParamKey, air: AirProperties, formatter: Formatter): string {
  return formatter.formatQuantity(PARAM_QUANTITIES[key], air[key]);
}

/** "50.0 % RH" */
export function formatHumidity(
  air: AirProperties,
  method: MethodName,
  formatter: Formatter,
): string {
  const humidityLabel =
    air.tdb < 0
      ? getHumidityConventionLabel(method, formatter)
      : formatter.translate('property.rhShort');
  return `${formatProperty('rh', air, formatter)} ${humidityLabel}`;
}

/** "25.0 °C · 50.0 % RH" */
export function summarizeAir(air: AirProperties, method: MethodName, formatter: Formatter): string {
  return `${formatProperty('tdb', air, formatter)} · ${formatHumidity(air, method, formatter)}`;
}

/** One line for each of `keys`. */
export function listProperties(
  air: AirProperties,
  method: MethodName,
  formatter: Formatter,
  keys: readonly ParamKey[] = PARAM_KEYS,
): string[] {
  return keys.map(
    (key) =>
      `${getPropertyLabel(key, air, method, formatter)} ${formatProperty(key, air, formatter)}`,
  );
}

/** The project's pressure the way it was entered: as a pressure or as an altitude. */
export function formatSite(
  { pressureKPa, pressureSource }: Pick<Project, 'pressureKPa' | 'pressureSource'>,
  formatter: Formatter,
): string {
  return pressureSource === 'altitude'
    ? formatter.formatQuantity('altitude', getAltitudeAtPressure(pressureKPa))
    : formatter.formatExactQuantity('pressure', pressureKPa);
}

/** The first project has no stored name, so that its name follows the language. */
export function getProjectName({ name }: Pick<Project, 'name'>, { translate }: Formatter): string {
  return name ?? translate('project.defaultName');
}

export function summarizeState(
  { air }: { air: AirProperties | null },
  method: MethodName,
  formatter: Formatter,
): string {
  return air ? summarizeAir(air, method, formatter) : formatter.translate('saved.noSolution');
}
