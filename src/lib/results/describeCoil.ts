import { EMPTY_CHART_CONTENT, type ChartArrow } from '../chart/types';
import { analyzeCoil } from '../processes/coil';
import type { InputsOf } from '../storage/toolSchemas';
import { resolveProcess, summarizeLoad } from './describeLoad';
import { createFigure, type Environment, type Figure, type ResultSummary } from './summary';

export function describeCoil(
  inputs: InputsOf<'coil'>,
  environment: Environment,
): ResultSummary | null {
  const resolved = resolveProcess(inputs, environment);
  if (!resolved) return null;
  const { formatter, context } = environment;
  const { translate } = formatter;
  const coil = analyzeCoil(resolved.process, context);
  const summary = summarizeLoad(inputs, coil, resolved.airStates, formatter);
  const { ratedCapacity } = inputs;

  const ratedFigures: Figure[] =
    ratedCapacity === null
      ? []
      : [
          createFigure(
            translate('coil.ofRated'),
            'wholePercentage',
            Math.abs(coil.qTotal) / ratedCapacity,
          ),
        ];
  const ratedInputs: Figure[] =
    ratedCapacity === null
      ? []
      : [createFigure(translate('coil.ratedCapacity'), 'load', ratedCapacity)];
  const arrow: ChartArrow = {
    from: resolved.process.enteringAir,
    to: resolved.process.leavingAir,
    tone: coil.qTotal < 0 ? 'heating' : 'cooling',
    text: `${translate('load.shr')} ${formatter.formatValue('ratio', coil.shr)}`,
  };
  return {
    ...summary,
    badge: coil.isDehumidifying
      ? { text: translate('coil.dehumidifying'), tone: 'wet' }
      : { text: translate('coil.notDehumidifying'), tone: 'neutral' },
    figures: [
      ...summary.figures,
      createFigure(translate('load.condensate'), 'waterMassFlow', coil.condensateKgH),
      createFigure(translate('coil.apparatusDewPoint'), 'temperature', coil.apparatusDewPoint),
      createFigure(translate('coil.bypassFactor'), 'ratio', coil.bypassFactor),
      createFigure(
        translate('coil.temperatureSplit'),
        'temperatureDifference',
        Math.abs(coil.temperatureSplit),
      ),
      createFigure(
        translate('coil.refrigerationLoad'),
        'load',
        coil.qTotal > 0 ? coil.refrigerationLoad : null,
      ),
      ...ratedFigures,
    ],
    notes:
      coil.apparatusDewPoint === null
        ? [translate(coil.temperatureSplit > 0 ? 'coil.noCrossing' : 'coil.notCooling')]
        : [],
    inputs: [...summary.inputs, ...ratedInputs],
    chart: { ...EMPTY_CHART_CONTENT, arrows: [arrow] },
  };
}
