import type { TranslationKey } from '../../constants/translations';
import { getPropertyLabel } from '../i18n/airText';
import type { Formatter } from '../i18n/formatter';
import { METHODS } from '../psychrometrics/methods';
import {
  PARAM_KEYS,
  type AirProperties,
  type CalculationContext,
  type InputPair,
  type MoistureKey,
  type ParamKey,
} from '../psychrometrics/types';
import { PARAM_QUANTITIES } from '../units/conversion';
import * as equationText from './equationText';
import {
  TERMS,
  TERM_SYMBOLS,
  formatTerms,
  localizeEquation,
  parenthesizeNegatives,
  type TermKey,
  type TermTexts,
} from './terms';

/** One line of a step: the equation in symbols, the same with numbers, and its result. */
export type WorkedLine = { formula?: string; substitution?: string; result: string };
export type WorkedStep = { title: string; note?: string; isIterated: boolean; lines: WorkedLine[] };

/** `term` = `write(...)`, where `write` gets either symbols or numbers. */
type Equation = { term: TermKey; write: (terms: TermTexts) => string };

function getEquations(
  air: AirProperties,
  context: CalculationContext,
): {
  saturationPressure: Equation;
  /** From dry bulb and one property to the vapor pressure. */
  toVaporPressure: Record<MoistureKey, Equation[]>;
  /** From dry bulb and vapor pressure to one property. */
  fromVaporPressure: Record<MoistureKey, Equation[]>;
} {
  const method = METHODS[context.method];
  const fromRatio: Equation = {
    term: 'pw',
    write: (x) => equationText.writeVaporPressure(x.w, x.pressure),
  };
  const dewPoint: Equation = {
    term: 'pw',
    write: (x) => equationText.writeSaturationPressure(x.tdp, air.tdp ?? 0, method),
  };
  const wetBulb: Equation[] = [
    {
      term: 'wetBulbPws',
      write: (x) => equationText.writeSaturationPressure(x.twb, air.twb, method),
    },
    { term: 'wetBulbWs', write: (x) => equationText.writeHumidityRatio(x.wetBulbPws, x.pressure) },
    {
      term: 'w',
      write: (x) => equationText.writeRatioFromWetBulb(x.tdb, x.twb, x.wetBulbWs, air.twb, method),
    },
  ];
  return {
    saturationPressure: {
      term: 'pws',
      write: (x) => equationText.writeSaturationPressure(x.tdb, air.tdb, method),
    },
    toVaporPressure: {
      rh: [{ term: 'pw', write: (x) => `${x.rh} · ${x.pws}` }],
      tdp: [dewPoint],
      w: [fromRatio],
      ah: [
        {
          term: 'pw',
          write: (x) => equationText.writeVaporPressureFromAbsoluteHumidity(x.tdb, x.ah),
        },
      ],
      twb: [...wetBulb, fromRatio],
      h: [{ term: 'w', write: (x) => equationText.writeRatioFromEnthalpy(x.tdb, x.h) }, fromRatio],
      v: [
        { term: 'w', write: (x) => equationText.writeRatioFromVolume(x.tdb, x.v, x.pressure) },
        fromRatio,
      ],
    },
    fromVaporPressure: {
      w: [{ term: 'w', write: (x) => equationText.writeHumidityRatio(x.pw, x.pressure) }],
      rh: [{ term: 'rh', write: (x) => `${x.pw} / ${x.pws}` }],
      h: [{ term: 'h', write: (x) => equationText.writeEnthalpy(x.tdb, x.w) }],
      v: [{ term: 'v', write: (x) => equationText.writeSpecificVolume(x.tdb, x.w, x.pressure) }],
      ah: [{ term: 'ah', write: (x) => `1000 · ${x.w} / ${x.v}` }],
      tdp: [dewPoint],
      twb: wetBulb,
    },
  };
}

/** The order in which the remaining properties follow from the vapor pressure. */
const DERIVATION_ORDER: MoistureKey[] = ['w', 'rh', 'h', 'v', 'ah', 'tdp', 'twb'];

/** The calculation of `air` from `inputPair`, in SI. Every number is the engine's own result. */
export function buildWorkedSteps(
  inputPair: InputPair,
  air: AirProperties,
  context: CalculationContext,
  formatter: Formatter,
): WorkedStep[] {
  const { translate } = formatter;
  const equations = getEquations(air, context);
  const numbers = formatTerms(air, context);
  const operands = parenthesizeNegatives(numbers);
  const getLabel = (key: ParamKey): string => getPropertyLabel(key, air, context.method, formatter);

  const writeSiValue = (key: TermKey): string =>
    localizeEquation(`${numbers[key]} ${TERMS[key].unit}`.trim(), formatter);
  const writeResult = (key: TermKey): WorkedLine => ({
    result: `${TERMS[key].symbol} = ${writeSiValue(key)}`,
  });
  const writeEquation = ({ term, write }: Equation): WorkedLine => ({
    formula: localizeEquation(`${TERMS[term].symbol} = ${write(TERM_SYMBOLS)}`, formatter),
    substitution: localizeEquation(`= ${write(operands)}`, formatter),
    ...writeResult(term),
  });
  const createStep = (
    title: string,
    lines: WorkedLine[],
    iterationNote?: TranslationKey,
  ): WorkedStep => ({
    title,
    lines,
    isIterated: iterationNote !== undefined,
    note: iterationNote && translate(iterationNote),
  });

  const enteredValues = { ...air, pressure: context.pressureKPa };
  const inputLines = [...inputPair, 'pressure' as const].map((key) => ({
    formula: `${translate(`property.${key}`)}: ${formatter.formatExactQuantity(PARAM_QUANTITIES[key], enteredValues[key] ?? 0)}`,
    ...writeResult(key),
  }));
  const moistureKeys = inputPair.filter((key) => key !== 'tdb');
  const derivedSteps = DERIVATION_ORDER.filter((key) => !inputPair.includes(key)).map(
    (key): WorkedStep => {
      const lines = equations.fromVaporPressure[key].map(writeEquation);
      if (key === 'twb')
        return createStep(getLabel(key), [writeResult(key), ...lines], 'workedSteps.wetBulbNote');
      if (key !== 'tdp') return createStep(getLabel(key), lines);
      if (air.tdp === null)
        return { ...createStep(getLabel(key), []), note: translate('workedSteps.noDewPoint') };
      return createStep(
        getLabel(key),
        [writeResult(key), ...lines],
        context.method === 'ashrae' ? 'workedSteps.dewPointNote' : undefined,
      );
    },
  );
  const outputLines = PARAM_KEYS.filter((key) => air[key] !== null).map((key) => ({
    formula: `${getLabel(key)}: ${writeSiValue(key)}`,
    result: `${TERMS[key].symbol} = ${formatter.formatQuantity(PARAM_QUANTITIES[key], air[key])}`,
  }));

  return [
    createStep(translate('workedSteps.inputs'), inputLines),
    ...(inputPair.includes('tdb')
      ? []
      : [createStep(getLabel('tdb'), [writeResult('tdb')], 'workedSteps.dryBulbNote')]),
    createStep(translate('property.saturationPressure'), [
      writeEquation(equations.saturationPressure),
    ]),
    ...moistureKeys.map((key) =>
      createStep(
        `${translate('property.vaporPressure')} ← ${getLabel(key)}`,
        equations.toVaporPressure[key].map(writeEquation),
      ),
    ),
    ...derivedSteps,
    createStep(translate('workedSteps.outputs'), outputLines),
  ];
}
