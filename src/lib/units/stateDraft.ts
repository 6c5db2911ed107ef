import { getHumidityConventionLabel } from '../i18n/airText';
import { describeSolveError, describeTextError } from '../i18n/errorMessages';
import type { Formatter } from '../i18n/formatter';
import { convertHumidityConvention, getOtherMethodName } from '../psychrometrics/freezing';
import { solveAirState } from '../psychrometrics/solveAirState';
import type {
  AirProperties,
  CalculationContext,
  SolveError,
  StateInput,
} from '../psychrometrics/types';
import { estimateDryBulbError } from '../psychrometrics/uncertainty';
import { validateValue } from '../psychrometrics/validation';
import { PARAM_QUANTITIES, getResolution } from './conversion';
import type { Draft } from './draft';

export type StateDraft = Draft<StateInput>;
export type InputIndex = 0 | 1;
export const INPUT_INDEXES: InputIndex[] = [0, 1];

export type StateFeedback = {
  air: AirProperties | null;
  error: { message: string; indexes: InputIndex[] } | null;
  notes: string[];
};

/** K. A pair that fixes dry bulb less closely than this shows its range. */
const NOTABLE_DRY_BULB_ERROR = 0.5;
/** K. An error this large spans the whole dry-bulb range. */
const UNBOUNDED_DRY_BULB_ERROR = 55;

export function completeStateDraft({
  inputPair,
  inputValues: [first, second],
}: StateDraft): StateInput | null {
  return typeof first === 'number' && typeof second === 'number'
    ? { inputPair, inputValues: [first, second] }
    : null;
}

function listNotes(
  input: StateInput,
  air: AirProperties,
  context: CalculationContext,
  formatter: Formatter,
): string[] {
  const { translate, units, formatQuantity } = formatter;
  const notes: string[] = [];
  const getHalfStep = (index: InputIndex): number =>
    getResolution(units[PARAM_QUANTITIES[input.inputPair[index]]]) / 2;
  const dryBulbError = estimateDryBulbError(input, [getHalfStep(0), getHalfStep(1)], context);
  if (dryBulbError > UNBOUNDED_DRY_BULB_ERROR) {
    notes.push(translate('calculator.undetermined'));
  } else if (dryBulbError > NOTABLE_DRY_BULB_ERROR) {
    notes.push(
      translate('calculator.uncertain', {
        range: `${formatter.formatValue('temperatureDifference', dryBulbError)}\u00A0${units.temperature.symbol}`,
      }),
    );
  }
  if (air.tdb < 0 && input.inputPair.includes('rh')) {
    const otherMethod = getOtherMethodName(context.method);
    notes.push(
      translate('calculator.otherConvention', {
        convention: getHumidityConventionLabel(otherMethod, formatter),
        value: formatQuantity('percentage', convertHumidityConvention(air, context.method)),
        method: translate(`method.${otherMethod}`),
      }),
    );
  }
  return notes;
}

function createErrorFeedback(
  error: SolveError,
  { inputPair }: StateDraft,
  formatter: Formatter,
): StateFeedback {
  const faultyIndexes = INPUT_INDEXES.filter((index) => inputPair[index] === error.parameter);
  return {
    air: null,
    notes: [],
    error: {
      message: describeSolveError(error, formatter),
      indexes: faultyIndexes.length > 0 ? faultyIndexes : INPUT_INDEXES,
    },
  };
}

/** The solved air, or the error to show under the fields. Unfinished text gives neither. */
export function evaluateStateDraft(
  draft: StateDraft,
  context: CalculationContext,
  formatter: Formatter,
): StateFeedback {
  for (const index of INPUT_INDEXES) {
    const value = draft.inputValues[index];
    const message = describeTextError(value, formatter);
    if (message) return { air: null, notes: [], error: { message, indexes: [index] } };
    const rangeError = typeof value === 'number' && validateValue(draft.inputPair[index], value);
    if (rangeError) return createErrorFeedback(rangeError, draft, formatter);
  }
  const input = completeStateDraft(draft);
  if (!input) return { air: null, notes: [], error: null };

  const result = solveAirState(input, context);
  if (!result.ok) return createErrorFeedback(result.error, draft, formatter);
  return {
    air: result.properties,
    error: null,
    notes: listNotes(input, result.properties, context, formatter),
  };
}
