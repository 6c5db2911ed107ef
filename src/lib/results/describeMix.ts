import { formatHumidity, getPropertyLabel } from '../i18n/airText';
import { getOutdoorMassFraction, mixAir } from '../processes/mixing';

import type { InputsOf } from '../storage/toolSchemas';
import { PARAM_QUANTITIES } from '../units/conversion';
import { createFigure, resolveSource, type Environment, type ResultSummary } from './summary';

/** The properties besides the two in the headline. */
const FIGURE_KEYS = ['twb', 'tdp', 'w', 'h', 'v', 'ah'] as const;

export function describeMix(
  inputs: InputsOf<'mix'>,
  environment: Environment,
): ResultSummary | null {
  const { context, formatter } = environment;
  const { translate } = formatter;
  const outdoor = resolveSource(inputs.outdoorAir, translate('air.outdoor'), environment);
  const returned = resolveSource(inputs.returnAir, translate('air.return'), environment);
  if (!outdoor || !returned) return null;

  const hasAirflows = inputs.proportion === 'airflows';
  const fraction = hasAirflows
    ? getOutdoorMassFraction(outdoor.air, inputs.outdoorAirflow, returned.air, inputs.returnAirflow)
    : inputs.outdoorFraction;
  const mixture = mixAir(outdoor.air, returned.air, fraction, context);
  if (!mixture.ok) return null;

  const { air, condensedRatio } = mixture;
  const isFog = condensedRatio > 0;
  const fractionFigure = createFigure(translate('mix.outdoorShare'), 'percentage', fraction);
  return {
    headline: createFigure(translate('air.mixed'), 'temperature', air.tdb),
    headlineDetail: formatHumidity(air, context.method, formatter),
    badge: isFog ? { text: translate('mix.fog'), tone: 'wet' } : undefined,
    figures: [
      ...FIGURE_KEYS.map((key) =>
        createFigure(
          getPropertyLabel(key, air, context.method, formatter),
          PARAM_QUANTITIES[key],
          air[key],
        ),
      ),
      ...(hasAirflows ? [fractionFigure] : []),
      ...(isFog ? [createFigure(translate('mix.condensed'), 'humidityRatio', condensedRatio)] : []),
    ],
    notes: isFog ? [translate('mix.fogNote')] : [],
    inputs: hasAirflows
      ? [
          createFigure(translate('mix.outdoorAirflow'), 'airflow', inputs.outdoorAirflow),
          createFigure(translate('mix.returnAirflow'), 'airflow', inputs.returnAirflow),
        ]
      : [fractionFigure],
    airStates: [outdoor, returned, { label: translate('air.mixed'), air, enteredKeys: [] }],
    resultingAir: air,
    chart: {
      markers: [],
      zones: [],
      arrows: [outdoor, returned].map((stream) => ({ from: stream.air, to: air, tone: 'neutral' })),
    },
  };
}
