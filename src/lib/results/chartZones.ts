import type { DataCenterClassName } from '../../constants/standards';
import type { ChartZone } from '../chart/types';
import type { Formatter } from '../i18n/formatter';
import { traceComfortZone, type Occupancy } from '../room/comfort';
import { getDataCenterEnvelope, traceEnvelope } from '../room/envelope';
import type { LimitSet } from '../storage/recordSchemas';
import type { InputsOf } from '../storage/toolSchemas';
import type { Environment } from './summary';

export function getDataCenterClassLabel(
  className: DataCenterClassName,
  { translate }: Formatter,
): string {
  return className === 'recommended' ? translate('room.recommended') : className;
}

export function createComfortZone(
  occupancy: Occupancy,
  { context, formatter }: Environment,
): ChartZone {
  return {
    kind: 'comfort',
    text: formatter.translate('checkType.comfort'),
    outline: traceComfortZone(occupancy, context),
  };
}

export function createDataCenterZone(
  className: DataCenterClassName,
  { context, formatter }: Environment,
): ChartZone {
  return {
    kind: 'dataCenter',
    text: getDataCenterClassLabel(className, formatter),
    outline: traceEnvelope(getDataCenterEnvelope(className, context.pressureKPa), context),
  };
}

export function createOwnZone({ label, envelope }: LimitSet, { context }: Environment): ChartZone {
  return { kind: 'ownLimits', text: label, outline: traceEnvelope(envelope, context) };
}

/** The zone that a room check tests against, if it has one. Tracing is too slow for each keystroke. */
export function createCheckZones(
  {
    checkType,
    occupancy,
    dataCenterClass,
    limitSetId,
  }: Pick<InputsOf<'roomCheck'>, 'checkType' | 'occupancy' | 'dataCenterClass' | 'limitSetId'>,
  environment: Environment,
): ChartZone[] {
  if (checkType === 'comfort') return [createComfortZone(occupancy, environment)];
  if (checkType === 'dataCenter') return [createDataCenterZone(dataCenterClass, environment)];
  if (checkType !== 'ownLimits') return [];
  return environment.limitSets
    .filter(({ id }) => id === limitSetId)
    .map((limitSet) => createOwnZone(limitSet, environment));
}
