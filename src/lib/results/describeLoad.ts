import { KW_PER_TON } from '../../constants/units';
import { EMPTY_CHART_CONTENT } from '../chart/types';
import type { Formatter } from '../i18n/formatter';
import { calculateLoad, type AirProcess, type Load } from '../processes/load';
import type { InputsOf } from '../storage/toolSchemas';
import {
  createFigure,
  resolveSource,
  type Environment,
  type LabeledAir,
  type ResultSummary,
} from './summary';

type ProcessInputs = InputsOf<'load' | 'coil'>;

/** What the two states are called in each tool. */
export const PROCESS_ROLES = {
  load: { entering: 'air.return', leaving: 'air.supply' },
  coil: { entering: 'air.entering', leaving: 'air.leaving' },
} as const;

export function getAirflowBasisLabel(
  { kind, airflowBasis }: Pick<ProcessInputs, 'kind' | 'airflowBasis'>,
  { translate }: Formatter,
): string {
  return translate(
    airflowBasis === 'standard' ? 'air.standard' : PROCESS_ROLES[kind][airflowBasis],
  );
}

export function resolveProcess(
  inputs: ProcessInputs,
  environment: Environment,
): { process: AirProcess; airStates: LabeledAir[] } | null {
  const { translate } = environment.formatter;
  const entering = resolveSource(
    inputs.enteringAir,
    translate(PROCESS_ROLES[inputs.kind].entering),
    environment,
  );
  const leaving = resolveSource(
    inputs.leavingAir,
    translate(PROCESS_ROLES[inputs.kind].leaving),
    environment,
  );
  if (!entering || !leaving) return null;
  return {
    process: {
      enteringAir: entering.air,
      leavingAir: leaving.air,
      airflowM3h: inputs.airflow,
      airflowBasis: inputs.airflowBasis,
    },
    airStates: [entering, leaving],
  };
}

function getHeadlineKey({
  qTotal,
}: Load): 'load.totalCooling' | 'load.totalHeating' | 'load.total' {
  if (qTotal === 0) return 'load.total';
  return qTotal > 0 ? 'load.totalCooling' : 'load.totalHeating';
}

/** The part that Load and Coil have in common. Heating is shown as a positive total. */
export function summarizeLoad(
  inputs: ProcessInputs,
  load: Load,
  airStates: LabeledAir[],
  formatter: Formatter,
): ResultSummary {
  const { translate } = formatter;
  const sign = load.qTotal < 0 ? -1 : 1;
  const showsTons = formatter.unitSettings.system === 'ip' && load.qTotal > 0;
  return {
    headline: createFigure(translate(getHeadlineKey(load)), 'load', sign * load.qTotal),
    headlineDetail: showsTons
      ? translate('load.tons', { value: formatter.formatValue('ratio', load.qTotal / KW_PER_TON) })
      : undefined,
    sensibleShare: load.shr,
    figures: [
      createFigure(translate('load.sensible'), 'load', sign * load.qSens),
      createFigure(translate('load.latent'), 'load', sign * load.qLat),
      createFigure(translate('load.shr'), 'ratio', load.shr),
    ],
    notes: [],
    inputs: [
      createFigure(translate('air.airflow'), 'airflow', inputs.airflow),
      { label: translate('air.measuredAt'), text: getAirflowBasisLabel(inputs, formatter) },
    ],
    airStates,
    chart: EMPTY_CHART_CONTENT,
  };
}

export function describeLoad(
  inputs: InputsOf<'load'>,
  environment: Environment,
): ResultSummary | null {
  const resolved = resolveProcess(inputs, environment);
  if (!resolved) return null;
  const { translate } = environment.formatter;
  const load = calculateLoad(resolved.process, environment.context);
  const summary = summarizeLoad(inputs, load, resolved.airStates, environment.formatter);
  return {
    ...summary,
    figures: [
      ...summary.figures,
      createFigure(
        translate(load.moistureKgH < 0 ? 'load.moistureAdded' : 'load.moistureRemoved'),
        'waterMassFlow',
        Math.abs(load.moistureKgH),
      ),
      createFigure(translate('load.condensate'), 'waterVolumeFlow', load.condensateKgH),
      createFigure(translate('load.massFlow'), 'airMassFlow', load.massFlow),
    ],
  };
}
