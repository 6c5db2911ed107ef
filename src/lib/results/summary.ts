import type { Quantity } from '../../constants/units';
import type { ChartContent } from '../chart/types';
import type { Formatter } from '../i18n/formatter';
import { solveAirState } from '../psychrometrics/solveAirState';
import type { AirProperties, CalculationContext, ParamKey } from '../psychrometrics/types';
import type { SolvedState } from '../records/solvedStates';
import type { StateSource } from '../storage/fieldSchemas';
import type { LimitSet } from '../storage/recordSchemas';

/** The project and the presentation that a tool's inputs are evaluated in. */
export type Environment = {
  context: CalculationContext;
  formatter: Formatter;
  statesById: Map<string, SolvedState>;
  limitSets: LimitSet[];
};

/** A labeled SI value, or a labeled text. */
export type Figure =
  { label: string; quantity: Quantity; value: number | null } | { label: string; text: string };

export type Tone = 'good' | 'bad' | 'wet' | 'neutral';

export type LabeledAir = {
  label: string;
  air: AirProperties;
  /** The two entered properties; empty for a computed state. */
  enteredKeys: ParamKey[];
};

/** A tool's result in the user's language. The screen, the PDF and the CSV all present this. */
export type ResultSummary = {
  headline: Figure;
  /** Follows the headline's unit: "9.53 tons", "± 3 %". */
  headlineDetail?: string;
  badge?: { text: string; tone: Tone };
  /** 0–1, for the bar under a load. */
  sensibleShare?: number | null;
  figures: Figure[];
  notes: string[];
  /** The standard and edition that a check follows. */
  source?: string;
  inputs: Figure[];
  airStates: LabeledAir[];
  /** The state that the tool computes, which is saved along with the result. */
  resultingAir?: AirProperties;
  /** The steps of an air handler. */
  sections?: { title: string; inputs: Figure[]; figures: Figure[]; notes: string[] }[];
  chart: ChartContent;
};

export function createFigure(label: string, quantity: Quantity, value: number | null): Figure {
  return { label, quantity, value };
}

export function formatFigure(figure: Figure, formatter: Formatter): string {
  return 'text' in figure ? figure.text : formatter.formatQuantity(figure.quantity, figure.value);
}

export function formatHeadline(
  { headline, headlineDetail }: ResultSummary,
  formatter: Formatter,
): string {
  return `${headline.label} ${formatFigure(headline, formatter)}${headlineDetail ? ` (${headlineDetail})` : ''}`;
}

/** Null if the state has no solution, or is a saved state that is not in the project. */
export function resolveSource(
  source: StateSource,
  role: string,
  { context, statesById }: Environment,
): LabeledAir | null {
  if ('stateId' in source) {
    const state = statesById.get(source.stateId);
    return state?.air
      ? { label: `${role}: ${state.label}`, air: state.air, enteredKeys: state.input.inputPair }
      : null;
  }
  const result = solveAirState(source, context);
  return result.ok ? { label: role, air: result.properties, enteredKeys: source.inputPair } : null;
}

/** The value and the unit of a figure, for a layout that sets them in different sizes. */
export function splitFigure(
  figure: Figure,
  { formatValue, units }: Formatter,
): { value: string; unit: string } {
  return 'text' in figure
    ? { value: figure.text, unit: '' }
    : { value: formatValue(figure.quantity, figure.value), unit: units[figure.quantity].symbol };
}
