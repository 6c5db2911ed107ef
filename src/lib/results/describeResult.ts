import { EMPTY_CHART_CONTENT } from '../chart/types';
import { MISSING_VALUE } from '../i18n/formatter';
import type { ToolInputs } from '../storage/toolSchemas';
import { describeAirHandler } from './describeAirHandler';
import { describeCoil } from './describeCoil';
import { describeLoad } from './describeLoad';
import { describeMix } from './describeMix';
import { describeOutdoorAir } from './describeOutdoorAir';
import { describeRoomCheck } from './describeRoomCheck';
import { formatHeadline, type Environment, type ResultSummary } from './summary';

/** Null if a state that `inputs` need is unavailable at the project's pressure. */
export function describeResult(inputs: ToolInputs, environment: Environment): ResultSummary | null {
  switch (inputs.kind) {
    case 'load':
      return describeLoad(inputs, environment);
    case 'coil':
      return describeCoil(inputs, environment);
    case 'mix':
      return describeMix(inputs, environment);
    case 'outdoorAir':
      return describeOutdoorAir(inputs, environment);
    case 'airHandler':
      return describeAirHandler(inputs, environment);
    case 'roomCheck':
      return describeRoomCheck(inputs, environment);
  }
}

/** One line for a list: the headline and the verdict. */
export function summarizeResult(
  inputs: ToolInputs,
  environment: Environment,
): { text: string; isAvailable: boolean } {
  const { formatter } = environment;
  const summary = describeResult(inputs, environment);
  if (!summary) return { text: formatter.translate('saved.unavailable'), isAvailable: false };
  const verdict =
    summary.badge?.tone === 'good' || summary.badge?.tone === 'bad'
      ? `${summary.badge.text} · `
      : '';
  return { text: verdict + formatHeadline(summary, formatter), isAvailable: true };
}

/** The figures of the last valid result without their values, so that the fields below do not move. */
export function describeBlankResult(
  lastInputs: ToolInputs,
  defaultInputs: ToolInputs,
  environment: Environment,
): ResultSummary {
  const template =
    describeResult(lastInputs, environment) ?? describeResult(defaultInputs, environment);
  return {
    headline: { label: environment.formatter.translate('tool.result'), text: MISSING_VALUE },
    sensibleShare: template?.sensibleShare === undefined ? undefined : null,
    figures: (template?.figures ?? []).map((figure) => ({ ...figure, value: null })),
    notes: [],
    inputs: [],
    airStates: [],
    chart: EMPTY_CHART_CONTENT,
  };
}
