import {
  getDryBulbFromEnthalpy,
  getEnthalpy,
  getVaporPressure,
  getWaterEnthalpy,
} from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import { findRoot } from '../psychrometrics/rootFinder';
import {
  createHumidityRatioInput,
  createStateInput,
  solveAirState,
} from '../psychrometrics/solveAirState';
import type { AirProperties, CalculationContext, SolveError } from '../psychrometrics/types';
import { getSaturationHumidityRatio } from '../psychrometrics/vaporPressure';
import { getMassFlow } from './load';

/** `condensedRatio` is kg of liquid water per kg of dry air; it is positive for fog. */
export type EquilibriumResult =
  { ok: true; air: AirProperties; condensedRatio: number } | { ok: false; error: SolveError };

/** kg/kg. A smaller excess over saturation is rounding error. */
const FOG_THRESHOLD = 1e-9;

/** The temperature of saturated air plus liquid water with total enthalpy `h` and total water `w`. */
function findFogTemperature(h: number, w: number, context: CalculationContext): number | null {
  const dewPoint = METHODS[context.method].getSaturationTemperature(
    getVaporPressure(w, context.pressureKPa),
  );
  return findRoot(
    (tdb) => {
      const saturationRatio = getSaturationHumidityRatio(tdb, context);
      return getEnthalpy(tdb, saturationRatio) + (w - saturationRatio) * getWaterEnthalpy(tdb) - h;
    },
    getDryBulbFromEnthalpy(h, w),
    dewPoint,
  );
}

/** The state with total enthalpy `h` and total water `w`. Water beyond saturation condenses as liquid. */
export function solveEquilibrium(
  h: number,
  w: number,
  context: CalculationContext,
): EquilibriumResult {
  const vaporOnlyTdb = getDryBulbFromEnthalpy(h, w);
  const isFog = w > getSaturationHumidityRatio(vaporOnlyTdb, context) + FOG_THRESHOLD;
  const input = isFog
    ? createStateInput('tdb', findFogTemperature(h, w, context) ?? vaporOnlyTdb, 'rh', 1)
    : createHumidityRatioInput({ tdb: vaporOnlyTdb, w });
  const result = solveAirState(input, context);
  if (!result.ok) return result;
  return { ok: true, air: result.properties, condensedRatio: isFog ? w - result.properties.w : 0 };
}

/** Adiabatic mixing. `outdoorFraction` is by dry-air mass, 0–1. */
export function mixAir(
  outdoorAir: AirProperties,
  returnAir: AirProperties,
  outdoorFraction: number,
  context: CalculationContext,
): EquilibriumResult {
  const returnFraction = 1 - outdoorFraction;
  return solveEquilibrium(
    outdoorFraction * outdoorAir.h + returnFraction * returnAir.h,
    outdoorFraction * outdoorAir.w + returnFraction * returnAir.w,
    context,
  );
}

/** The outdoor share by dry-air mass of two airflows in m³/h, each measured at its own state. */
export function getOutdoorMassFraction(
  outdoorAir: AirProperties,
  outdoorAirflow: number,
  returnAir: AirProperties,
  returnAirflow: number,
): number {
  const outdoorMassFlow = getMassFlow(outdoorAirflow, outdoorAir);
  return outdoorMassFlow / (outdoorMassFlow + getMassFlow(returnAirflow, returnAir));
}
