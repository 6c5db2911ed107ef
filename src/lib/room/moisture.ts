import { MOLD_SURFACE_HUMIDITY } from '../../constants/standards';
import { getVaporPressure } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import type { AirProperties, CalculationContext } from '../psychrometrics/types';

/** The surface temperature in °C below which mold can grow. Null for air without a dew point. */
export function getMoldTemperature(air: AirProperties, context: CalculationContext): number | null {
  if (air.tdp === null) return null;
  const vaporPressure = getVaporPressure(air.w, context.pressureKPa);
  return METHODS[context.method].getSaturationTemperature(vaporPressure / MOLD_SURFACE_HUMIDITY);
}

/** kPa, between a wet surface at `leafTemperature` and the air. Negative when dew forms. */
export function getVaporPressureDeficit(
  air: AirProperties,
  leafTemperature: number,
  context: CalculationContext,
): number {
  return (
    METHODS[context.method].getSaturationPressure(leafTemperature) -
    getVaporPressure(air.w, context.pressureKPa)
  );
}
