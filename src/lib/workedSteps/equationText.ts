/** The text of each equation. Each function takes symbols or formatted numbers and only arranges them. */
import { MOIST_AIR } from '../../constants/physics';
import {
  MAGNUS_COEFFICIENTS,
  TRIPLE_POINT,
  type CalculationMethod,
} from '../psychrometrics/methods';
import { getBulbPhase } from '../psychrometrics/wetBulb';

const {
  molarMassRatio,
  inverseMolarMassRatio,
  dryAirGasConstant,
  dryAirSpecificHeat,
  vaporSpecificHeat,
  vaporizationHeat,
  kelvinOffset,
} = MOIST_AIR;

/** Hyland–Wexler is written in the absolute temperature, `kelvin`. */
export function writeSaturationPressure(
  t: string,
  kelvin: string,
  temperature: number,
  method: CalculationMethod,
): string {
  if (!method.hasIcePhase) {
    const { a, b, c } = MAGNUS_COEFFICIENTS;
    return `${a} · exp(${b} · ${t} / (${t} + ${c}))`;
  }
  const exponent =
    temperature <= TRIPLE_POINT
      ? '−5674.5359/θ + 6.3925247 − 9.677843e−3·θ + 6.2215701e−7·θ² + 2.0747825e−9·θ³ − 9.484024e−13·θ⁴ + 4.1635019·ln θ'
      : '−5800.2206/θ + 1.3914993 − 4.8640239e−2·θ + 4.1764768e−5·θ² − 1.4452093e−8·θ³ + 6.5459673·ln θ';
  return `exp(${exponent.replace(/θ/g, kelvin)}) / 1000`;
}

export function writeAbsoluteTemperature(t: string): string {
  return `${t} + ${kelvinOffset}`;
}

export function writeHumidityRatio(pw: string, p: string): string {
  return `${molarMassRatio} · ${pw} / (${p} − ${pw})`;
}

export function writeVaporPressure(w: string, p: string): string {
  return `${p} · ${w} / (${molarMassRatio} + ${w})`;
}

export function writeEnthalpy(t: string, w: string): string {
  return `${dryAirSpecificHeat} · ${t} + ${w} · (${vaporizationHeat} + ${vaporSpecificHeat} · ${t})`;
}

export function writeRatioFromEnthalpy(t: string, h: string): string {
  return `(${h} − ${dryAirSpecificHeat} · ${t}) / (${vaporizationHeat} + ${vaporSpecificHeat} · ${t})`;
}

function writeDryAirTerm(t: string): string {
  return `${dryAirGasConstant} · (${t} + ${kelvinOffset})`;
}

export function writeSpecificVolume(t: string, w: string, p: string): string {
  return `${writeDryAirTerm(t)} · (1 + ${inverseMolarMassRatio} · ${w}) / ${p}`;
}

export function writeRatioFromVolume(t: string, v: string, p: string): string {
  return `(${v} · ${p} / (${writeDryAirTerm(t)}) − 1) / ${inverseMolarMassRatio}`;
}

export function writeVaporPressureFromAbsoluteHumidity(t: string, ah: string): string {
  return `${ah} / 1000 · ${writeDryAirTerm(t)} / ${molarMassRatio}`;
}

export function writeRatioFromWetBulb(
  t: string,
  twb: string,
  ws: string,
  wetBulb: number,
  method: CalculationMethod,
): string {
  const { latentHeat, latentSlope, specificHeat } = getBulbPhase(wetBulb, method);
  return `((${latentHeat} − ${latentSlope} · ${twb}) · ${ws} − ${dryAirSpecificHeat} · (${t} − ${twb})) / (${latentHeat} + ${vaporSpecificHeat} · ${t} − ${specificHeat} · ${twb})`;
}
