import { SECONDS_PER_HOUR } from '../../constants/physics';
import { getVaporPressure, getWaterEnthalpy } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import { findFirstRoot } from '../psychrometrics/rootFinder';
import type { AirProperties, CalculationContext } from '../psychrometrics/types';
import { calculateLoad, type AirProcess, type Load } from './load';

/** °C */
const LOWEST_APPARATUS_DEW_POINT = -60;
/** K */
const SCAN_STEP = 0.25;
const SATURATED_HUMIDITY = 1 - 1e-6;

export type CoilAnalysis = Load & {
  /** °C. Null if the coil does not cool or its process line never meets saturation. */
  apparatusDewPoint: number | null;
  bypassFactor: number | null;
  /** K, entering − leaving. */
  temperatureSplit: number;
  /** kW. The total load less the enthalpy of condensate that drains at the leaving temperature. */
  refrigerationLoad: number;
};

/** The first crossing of the extended process line with the saturation curve. */
function findApparatusDewPoint(
  enteringAir: AirProperties,
  leavingAir: AirProperties,
  context: CalculationContext,
): number | null {
  if (leavingAir.tdb >= enteringAir.tdb) return null;
  if (leavingAir.rh >= SATURATED_HUMIDITY) return leavingAir.tdb;

  const { getSaturationPressure } = METHODS[context.method];
  const slope = (enteringAir.w - leavingAir.w) / (enteringAir.tdb - leavingAir.tdb);
  return findFirstRoot(
    (tdb) =>
      getSaturationPressure(tdb) -
      getVaporPressure(leavingAir.w + slope * (tdb - leavingAir.tdb), context.pressureKPa),
    leavingAir.tdb,
    LOWEST_APPARATUS_DEW_POINT,
    SCAN_STEP,
  );
}

export function analyzeCoil(process: AirProcess, context: CalculationContext): CoilAnalysis {
  const { enteringAir, leavingAir } = process;
  const load = calculateLoad(process, context);
  const apparatusDewPoint = findApparatusDewPoint(enteringAir, leavingAir, context);
  return {
    ...load,
    apparatusDewPoint,
    bypassFactor:
      apparatusDewPoint === null
        ? null
        : (leavingAir.tdb - apparatusDewPoint) / (enteringAir.tdb - apparatusDewPoint),
    temperatureSplit: enteringAir.tdb - leavingAir.tdb,
    refrigerationLoad:
      load.qTotal - (load.condensateKgH / SECONDS_PER_HOUR) * getWaterEnthalpy(leavingAir.tdb),
  };
}
