import type { TranslationKey } from '../../constants/translations';
import { getPropertyLabel } from '../i18n/airText';
import type { Formatter } from '../i18n/formatter';
import {
  PARAM_KEYS,
  type AirProperties,
  type CalculationContext,
  type InputPair,
  type MoistureKey,
  type ParamKey,
} from '../psychrometrics/types';
import { PARAM_QUANTITIES } from '../units/conversion';
import { getEquations, type Equation } from './equations';
import {
  TERMS,
  TERM_SYMBOLS,
  formatTerms,
  localizeEquation,
  parenthesizeNegatives,
  type TermKey,
} from './terms';

/** One line of a step: the equation in symbols, the same with numbers, and its result. */
export type WorkedLine = { formula?: string; substitution?: string; result: string };
export type WorkedStep = { title: string; note?: string; isIterated: boolean; lines: WorkedLine[] };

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
    createStep(
      translate('property.saturationPressure'),
      equations.saturationPressure.map(writeEquation),
    ),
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
