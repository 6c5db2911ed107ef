import { EMPTY_CHART_CONTENT } from '../chart/types';
import { estimateOutdoorAirFraction } from '../processes/outdoorAirFraction';
import { TRACER_FIELDS, type InputsOf } from '../storage/toolSchemas';
import { createFigure, type Environment, type ResultSummary } from './summary';

export const READING_LABELS = {
  outdoor: 'air.outdoor',
  returned: 'air.return',
  mixed: 'air.mixed',
} as const;
export const READING_KEYS = ['outdoor', 'returned', 'mixed'] as const;

export function describeOutdoorAir(
  inputs: InputsOf<'outdoorAir'>,
  { formatter }: Environment,
): ResultSummary {
  const { translate } = formatter;
  const { tracer, supplyAirflow } = inputs;
  const readings = inputs[tracer];
  const estimate = estimateOutdoorAirFraction(readings);
  const isValid = estimate.status === 'valid';

  return {
    headline: createFigure(
      translate('outdoorAir.fraction'),
      'wholePercentage',
      isValid ? estimate.fraction : null,
    ),
    headlineDetail: isValid
      ? `± ${formatter.formatQuantity('wholePercentage', estimate.uncertainty)}`
      : undefined,
    badge: isValid ? undefined : { text: translate('outdoorAir.inconclusive'), tone: 'bad' },
    figures:
      supplyAirflow === null
        ? []
        : [
            createFigure(
              translate('mix.outdoorAirflow'),
              'airflow',
              isValid ? estimate.fraction * supplyAirflow : null,
            ),
            createFigure(
              translate('outdoorAir.uncertainty'),
              'airflow',
              isValid ? estimate.uncertainty * supplyAirflow : null,
            ),
          ],
    notes: isValid ? [] : [translate(`outdoorAir.${estimate.status}`)],
    inputs: [
      ...READING_KEYS.map((key) =>
        createFigure(
          translate(READING_LABELS[key]),
          TRACER_FIELDS[tracer].reading.quantity,
          readings[key],
        ),
      ),
      createFigure(
        translate('outdoorAir.accuracy'),
        TRACER_FIELDS[tracer].accuracy.quantity,
        readings.accuracy,
      ),
      ...(supplyAirflow === null
        ? []
        : [createFigure(translate('air.supplyAirflow'), 'airflow', supplyAirflow)]),
    ],
    airStates: [],
    chart: EMPTY_CHART_CONTENT,
  };
}
