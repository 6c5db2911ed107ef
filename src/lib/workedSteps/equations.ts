import { METHODS } from '../psychrometrics/methods';
import type { AirProperties, CalculationContext, MoistureKey } from '../psychrometrics/types';
import * as text from './equationText';
import type { TermKey, TermTexts } from './terms';

/** `term` = `write(...)`, where `write` gets either symbols or numbers. */
export type Equation = { term: TermKey; write: (terms: TermTexts) => string };

type EquationSet = {
  saturationPressure: Equation[];
  /** From dry bulb and one property to the vapor pressure. */
  toVaporPressure: Record<MoistureKey, Equation[]>;
  /** From dry bulb and vapor pressure to one property. */
  fromVaporPressure: Record<MoistureKey, Equation[]>;
};

/** The equations that apply to `air`: the phase of water selects among them. */
export function getEquations(air: AirProperties, context: CalculationContext): EquationSet {
  const method = METHODS[context.method];

  function getSaturationEquations(term: TermKey, key: 'tdb' | 'twb' | 'tdp'): Equation[] {
    const kelvinKey = `${key}Kelvin` as const;
    const toKelvin: Equation = {
      term: kelvinKey,
      write: (terms) => text.writeAbsoluteTemperature(terms[key]),
    };
    const pressure: Equation = {
      term,
      write: (terms) =>
        text.writeSaturationPressure(terms[key], terms[kelvinKey], air[key] ?? 0, method),
    };
    return method.hasIcePhase ? [toKelvin, pressure] : [pressure];
  }

  const fromRatio: Equation = {
    term: 'pw',
    write: ({ w, pressure }) => text.writeVaporPressure(w, pressure),
  };
  const dewPoint = getSaturationEquations('pw', 'tdp');
  const wetBulb: Equation[] = [
    ...getSaturationEquations('wetBulbPws', 'twb'),
    {
      term: 'wetBulbWs',
      write: ({ wetBulbPws, pressure }) => text.writeHumidityRatio(wetBulbPws, pressure),
    },
    {
      term: 'w',
      write: ({ tdb, twb, wetBulbWs }) =>
        text.writeRatioFromWetBulb(tdb, twb, wetBulbWs, air.twb, method),
    },
  ];
  return {
    saturationPressure: getSaturationEquations('pws', 'tdb'),
    toVaporPressure: {
      rh: [{ term: 'pw', write: ({ rh, pws }) => `${rh} · ${pws}` }],
      tdp: dewPoint,
      w: [fromRatio],
      ah: [
        {
          term: 'pw',
          write: ({ tdb, ah }) => text.writeVaporPressureFromAbsoluteHumidity(tdb, ah),
        },
      ],
      twb: [...wetBulb, fromRatio],
      h: [{ term: 'w', write: ({ tdb, h }) => text.writeRatioFromEnthalpy(tdb, h) }, fromRatio],
      v: [
        { term: 'w', write: ({ tdb, v, pressure }) => text.writeRatioFromVolume(tdb, v, pressure) },
        fromRatio,
      ],
    },
    fromVaporPressure: {
      w: [{ term: 'w', write: ({ pw, pressure }) => text.writeHumidityRatio(pw, pressure) }],
      rh: [{ term: 'rh', write: ({ pw, pws }) => `${pw} / ${pws}` }],
      h: [{ term: 'h', write: ({ tdb, w }) => text.writeEnthalpy(tdb, w) }],
      v: [
        { term: 'v', write: ({ tdb, w, pressure }) => text.writeSpecificVolume(tdb, w, pressure) },
      ],
      ah: [{ term: 'ah', write: ({ w, v }) => `1000 · ${w} / ${v}` }],
      tdp: dewPoint,
      twb: wetBulb,
    },
  };
}
