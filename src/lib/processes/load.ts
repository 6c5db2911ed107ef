import { SECONDS_PER_HOUR, STANDARD_AIR_DENSITY } from '../../constants/physics';
import { getSpecificHeat } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import type { AirProperties, CalculationContext } from '../psychrometrics/types';

export const AIRFLOW_BASES = ['entering', 'leaving', 'standard'] as const;

/** Where the airflow was measured. */
type AirflowBasis = (typeof AIRFLOW_BASES)[number];

export type AirProcess = {
  enteringAir: AirProperties;
  leavingAir: AirProperties;
  airflowM3h: number;
  airflowBasis: AirflowBasis;
};

/** Differences are entering − leaving, so positive is cooling. Loads are kW. */
export type Load = {
  qTotal: number;
  qSens: number;
  qLat: number;
  /** Null when the total is zero. */
  shr: number | null;
  moistureKgH: number;
  condensateKgH: number;
  isDehumidifying: boolean;
  /** kg/s of dry air */
  massFlow: number;
};

/** kg/kg */
const DEHUMIDIFICATION_THRESHOLD = 1e-6;

/** kJ/kg. A smaller enthalpy difference is solver error, and a ratio to it would be noise. */
const ZERO_ENTHALPY_DIFFERENCE = 1e-5;

/** kg/s of dry air in `airflowM3h` of `air`, or of standard air. */
export function getMassFlow(airflowM3h: number, air: AirProperties | 'standard'): number {
  const dryAirDensity = air === 'standard' ? STANDARD_AIR_DENSITY : 1 / air.v;
  return (airflowM3h / SECONDS_PER_HOUR) * dryAirDensity;
}

export function calculateLoadAtMassFlow(
  enteringAir: AirProperties,
  leavingAir: AirProperties,
  massFlow: number,
  context: CalculationContext,
): Load {
  const enthalpyDifference = enteringAir.h - leavingAir.h;
  const ratioDifference = enteringAir.w - leavingAir.w;
  const qTotal =
    Math.abs(enthalpyDifference) < ZERO_ENTHALPY_DIFFERENCE ? 0 : massFlow * enthalpyDifference;
  const qSens = massFlow * getSpecificHeat(leavingAir.w) * (enteringAir.tdb - leavingAir.tdb);
  const moistureKgH = massFlow * ratioDifference * SECONDS_PER_HOUR;
  return {
    qTotal,
    qSens,
    qLat: massFlow * METHODS[context.method].getLatentHeat(enteringAir.tdb) * ratioDifference,
    shr: qTotal === 0 ? null : qSens / qTotal,
    moistureKgH,
    condensateKgH: Math.max(moistureKgH, 0),
    isDehumidifying: ratioDifference > DEHUMIDIFICATION_THRESHOLD,
    massFlow,
  };
}

export function calculateLoad(
  { enteringAir, leavingAir, airflowM3h, airflowBasis }: AirProcess,
  context: CalculationContext,
): Load {
  const measuredAir = { entering: enteringAir, leaving: leavingAir, standard: 'standard' } as const;
  return calculateLoadAtMassFlow(
    enteringAir,
    leavingAir,
    getMassFlow(airflowM3h, measuredAir[airflowBasis]),
    context,
  );
}
