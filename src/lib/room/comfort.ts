import { PMV_LIMIT, PMV_VALIDITY } from '../../constants/standards';
import type { ChartPoint } from '../chart/types';
import { getHumidityRatio, getVaporPressure } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import { findRoot } from '../psychrometrics/rootFinder';
import type { CalculationContext } from '../psychrometrics/types';
import { calculatePmv, getRelativeAirSpeed, type ComfortConditions } from './pmv';

export type Occupancy = {
  clo: number;
  met: number;
  /** m/s, as measured. */
  airSpeed: number;
  /** °C. Null means equal to the air temperature. */
  radiantTemperature: number | null;
};

type ValidityKey = keyof typeof PMV_VALIDITY;

export type ComfortVerdict =
  | { status: 'inside' | 'outside'; pmv: number }
  | { status: 'notApplicable'; violatedKey: ValidityKey };

/** kPa */
const OUTLINE_STEP = 0.1;
/** K. More than the error of the outline's straight segments, so that they stay inside the zone. */
const OUTLINE_INSET = 0.05;

function createConditions(
  tdb: number,
  vaporPressure: number,
  { clo, met, airSpeed, radiantTemperature }: Occupancy,
): ComfortConditions {
  return {
    tdb,
    meanRadiantTemperature: radiantTemperature ?? tdb,
    relativeAirSpeed: getRelativeAirSpeed(airSpeed, met),
    rh: vaporPressure / METHODS.ashrae.getSaturationPressure(tdb),
    met,
    clo,
  };
}

function findViolatedKey(values: Partial<Record<ValidityKey, number>>): ValidityKey | undefined {
  return (Object.keys(PMV_VALIDITY) as ValidityKey[]).find((key) => {
    const value = values[key];
    return (
      value !== undefined &&
      (value < PMV_VALIDITY[key].minimum || value > PMV_VALIDITY[key].maximum)
    );
  });
}

export function checkComfort(
  { tdb, w }: ChartPoint,
  occupancy: Occupancy,
  context: CalculationContext,
): ComfortVerdict {
  const vaporPressure = getVaporPressure(w, context.pressureKPa);
  const conditions = createConditions(tdb, vaporPressure, occupancy);
  const pmv = calculatePmv(conditions);
  const violatedKey = findViolatedKey({ ...conditions, vaporPressure, pmv });
  if (violatedKey) return { status: 'notApplicable', violatedKey };
  return { status: Math.abs(pmv) <= PMV_LIMIT ? 'inside' : 'outside', pmv };
}

/** The dry bulb at which PMV reaches `targetPmv`, limited to the model's range. */
function findComfortBoundary(
  targetPmv: number,
  vaporPressure: number,
  occupancy: Occupancy,
): number {
  const { minimum, maximum } = PMV_VALIDITY.tdb;
  const getResidual = (tdb: number): number =>
    calculatePmv(createConditions(tdb, vaporPressure, occupancy)) - targetPmv;
  return findRoot(getResidual, minimum, maximum) ?? (getResidual(minimum) > 0 ? minimum : maximum);
}

/** The outline of the states for which `checkComfort` gives "inside"; empty if there are none. */
export function traceComfortZone(occupancy: Occupancy, context: CalculationContext): ChartPoint[] {
  if (findViolatedKey(createConditions(PMV_VALIDITY.tdb.minimum, 0, occupancy))) return [];

  const coolEdge: ChartPoint[] = [];
  const warmEdge: ChartPoint[] = [];
  const levelCount = Math.round(PMV_VALIDITY.vaporPressure.maximum / OUTLINE_STEP);
  for (let level = 0; level <= levelCount; level++) {
    const vaporPressure = (PMV_VALIDITY.vaporPressure.maximum * level) / levelCount;
    const dewPoint =
      level === 0 ? -Infinity : METHODS[context.method].getSaturationTemperature(vaporPressure);
    const coolLimit =
      Math.max(dewPoint, findComfortBoundary(-PMV_LIMIT, vaporPressure, occupancy)) + OUTLINE_INSET;
    const warmLimit = findComfortBoundary(PMV_LIMIT, vaporPressure, occupancy) - OUTLINE_INSET;
    if (coolLimit >= warmLimit) continue;
    const w = getHumidityRatio(vaporPressure, context.pressureKPa);
    coolEdge.push({ tdb: coolLimit, w });
    warmEdge.unshift({ tdb: warmLimit, w });
  }
  return [...coolEdge, ...warmEdge];
}
