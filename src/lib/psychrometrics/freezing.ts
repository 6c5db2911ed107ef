import { METHODS } from './methods';
import type { AirProperties, MethodName } from './types';

export function getOtherMethodName(methodName: MethodName): MethodName {
  return methodName === 'ashrae' ? 'magnus' : 'ashrae';
}

/** The relative humidity of `air` in the other method's convention: over water instead of ice, or the reverse. */
export function convertHumidityConvention(air: AirProperties, methodName: MethodName): number {
  return (
    (air.rh * METHODS[methodName].getSaturationPressure(air.tdb)) /
    METHODS[getOtherMethodName(methodName)].getSaturationPressure(air.tdb)
  );
}
