/** Fanger's comfort model, as ISO 7730 gives it. */
import { METHODS } from '../psychrometrics/methods';
import { findRoot } from '../psychrometrics/rootFinder';

export type ComfortConditions = {
  /** °C */
  tdb: number;
  /** °C */
  meanRadiantTemperature: number;
  /** m/s, including the air movement that activity causes. */
  relativeAirSpeed: number;
  /** 0–1 */
  rh: number;
  met: number;
  clo: number;
};

const WATTS_PER_M2_PER_MET = 58.15;
const M2K_PER_WATT_PER_CLO = 0.155;

export function getRelativeAirSpeed(airSpeed: number, met: number): number {
  return airSpeed + 0.3 * Math.max(0, met - 1);
}

/** Predicted mean vote, from −3 (cold) to +3 (hot), with no external work. */
export function calculatePmv({
  tdb,
  meanRadiantTemperature,
  relativeAirSpeed,
  rh,
  met,
  clo,
}: ComfortConditions): number {
  const metabolism = met * WATTS_PER_M2_PER_MET;
  const insulation = clo * M2K_PER_WATT_PER_CLO;
  const areaFactor = insulation <= 0.078 ? 1 + 1.29 * insulation : 1.05 + 0.645 * insulation;
  const forcedConvection = 12.1 * Math.sqrt(relativeAirSpeed);
  const vaporPressurePa = 1000 * rh * METHODS.ashrae.getSaturationPressure(tdb);
  const skinTemperature = 35.7 - 0.028 * metabolism;

  /** W/m² lost by radiation and convection from clothing at `surface` °C. */
  const getSurfaceLoss = (surface: number): number => {
    const convection = Math.max(forcedConvection, 2.38 * Math.abs(surface - tdb) ** 0.25);
    const radiation = 3.96e-8 * ((surface + 273) ** 4 - (meanRadiantTemperature + 273) ** 4);
    return areaFactor * (radiation + convection * (surface - tdb));
  };
  // The clothing surface lies between the coldest and the warmest of the three temperatures.
  const clothingTemperature = findRoot(
    (surface) => surface - skinTemperature + insulation * getSurfaceLoss(surface),
    Math.min(skinTemperature, tdb, meanRadiantTemperature) - 1,
    Math.max(skinTemperature, tdb, meanRadiantTemperature) + 1,
  );

  const diffusionLoss = 3.05e-3 * (5733 - 6.99 * metabolism - vaporPressurePa);
  const sweatLoss = 0.42 * Math.max(0, metabolism - WATTS_PER_M2_PER_MET);
  const respirationLoss = metabolism * (1.7e-5 * (5867 - vaporPressurePa) + 0.0014 * (34 - tdb));
  const heatBalance =
    metabolism -
    diffusionLoss -
    sweatLoss -
    respirationLoss -
    getSurfaceLoss(clothingTemperature ?? skinTemperature);
  return (0.303 * Math.exp(-0.036 * metabolism) + 0.028) * heatBalance;
}

/** Predicted share of dissatisfied people, 0–1. */
export function calculatePpd(pmv: number): number {
  return 1 - 0.95 * Math.exp(-0.03353 * pmv ** 4 - 0.2179 * pmv ** 2);
}
