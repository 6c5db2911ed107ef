import { SATURATION_RANGE } from '../../constants/limits';
import { MOIST_AIR } from '../../constants/physics';
import { getVaporEnthalpy } from './equations';
import { iterateNewton } from './rootFinder';
import type { MethodName } from './types';

/** Everything in which the two methods differ. Temperatures are °C and pressures kPa. */
export type CalculationMethod = {
  getSaturationPressure: (temperature: number) => number;
  /** d(ln saturation pressure)/dT, in 1/K. */
  getLogPressureSlope: (temperature: number) => number;
  /** The inverse of `getSaturationPressure`, for `vaporPressure` > 0. */
  getSaturationTemperature: (vaporPressure: number) => number;
  /** kJ/kg of water, for the latent load of air at `temperature`. */
  getLatentHeat: (temperature: number) => number;
  /** Whether saturation below freezing is over ice instead of supercooled water. */
  hasIcePhase: boolean;
};

const { exp, log } = Math;
const { kelvinOffset, vaporizationHeat } = MOIST_AIR;

/** Magnus formula over water, p = a·exp(b·T / (T + c)), with Alduchov and Eskridge's coefficients. */
export const MAGNUS_COEFFICIENTS = { a: 0.61094, b: 17.625, c: 243.04 } as const;
const { a, b, c } = MAGNUS_COEFFICIENTS;

function invertMagnus(vaporPressure: number): number {
  const exponent = log(vaporPressure / a);
  return (c * exponent) / (b - exponent);
}

const magnus: CalculationMethod = {
  getSaturationPressure: (temperature) => a * exp((b * temperature) / (temperature + c)),
  getLogPressureSlope: (temperature) => (b * c) / ((temperature + c) * (temperature + c)),
  getSaturationTemperature: invertMagnus,
  getLatentHeat: () => vaporizationHeat,
  hasIcePhase: false,
};

/** °C. ASHRAE takes saturation over ice up to this temperature and over water above it. */
export const TRIPLE_POINT = 0.01;

/** ln p, with p in Pa. */
function getHylandWexlerLogPressure(temperature: number): number {
  const t = temperature + kelvinOffset;
  if (temperature <= TRIPLE_POINT) {
    const polynomial = -9.677843e-3 + t * (6.2215701e-7 + t * (2.0747825e-9 - t * 9.484024e-13));
    return -5674.5359 / t + 6.3925247 + t * polynomial + 4.1635019 * log(t);
  }
  const polynomial = -4.8640239e-2 + t * (4.1764768e-5 - t * 1.4452093e-8);
  return -5800.2206 / t + 1.3914993 + t * polynomial + 6.5459673 * log(t);
}

/** The derivative of `getHylandWexlerLogPressure`. */
function getHylandWexlerLogSlope(temperature: number): number {
  const t = temperature + kelvinOffset;
  if (temperature <= TRIPLE_POINT) {
    const polynomial =
      -9.677843e-3 + t * (2 * 6.2215701e-7 + t * (3 * 2.0747825e-9 - t * (4 * 9.484024e-13)));
    return (5674.5359 / t + 4.1635019) / t + polynomial;
  }
  const polynomial = -4.8640239e-2 + t * (2 * 4.1764768e-5 - t * (3 * 1.4452093e-8));
  return (5800.2206 / t + 6.5459673) / t + polynomial;
}

/** Hyland and Wexler (1983), as in ASHRAE Handbook, Fundamentals, chapter 1, equations 5 and 6. */
const ashrae: CalculationMethod = {
  getSaturationPressure: (temperature) => exp(getHylandWexlerLogPressure(temperature)) / 1000,
  getLogPressureSlope: getHylandWexlerLogSlope,
  getSaturationTemperature: (vaporPressure) => {
    const logPressure = log(vaporPressure * 1000);
    return iterateNewton(
      (t) => (getHylandWexlerLogPressure(t) - logPressure) / getHylandWexlerLogSlope(t),
      -kelvinOffset,
      SATURATION_RANGE.maximum,
      invertMagnus(vaporPressure),
    );
  },
  getLatentHeat: getVaporEnthalpy,
  hasIcePhase: true,
};

export const METHODS: Record<MethodName, CalculationMethod> = { ashrae, magnus };
