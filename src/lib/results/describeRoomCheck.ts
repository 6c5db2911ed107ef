import {
  COMFORT_STANDARD,
  MOIST_AIR_STANDARD,
  PMV_LIMIT,
  PMV_VALIDITY,
  SURFACE_STANDARD,
} from '../../constants/standards';
import { formatRange } from '../i18n/errorMessages';
import type { AirProperties } from '../psychrometrics/types';
import { checkComfort, type Occupancy } from '../room/comfort';
import { getMoldTemperature, getVaporPressureDeficit } from '../room/moisture';
import { calculatePpd } from '../room/pmv';
import type { InputsOf } from '../storage/toolSchemas';
import {
  createVerdictBadge,
  describeDataCenterCheck,
  describeEnvelopeCheck,
  type CheckSummary,
} from './describeEnvelope';
import { createFigure, resolveSource, type Environment, type ResultSummary } from './summary';

function describeComfortCheck(
  air: AirProperties,
  occupancy: Occupancy,
  { context, formatter }: Environment,
): CheckSummary {
  const { translate } = formatter;
  const verdict = checkComfort(air, occupancy, context);
  const inputs = [
    createFigure(translate('comfort.clo'), 'clothing', occupancy.clo),
    createFigure(translate('comfort.met'), 'metabolicRate', occupancy.met),
    createFigure(translate('comfort.airSpeed'), 'airSpeed', occupancy.airSpeed),
    createFigure(
      translate('comfort.meanRadiantTemperature'),
      'temperature',
      occupancy.radiantTemperature ?? air.tdb,
    ),
  ];
  if (verdict.status === 'notApplicable') {
    const { violatedKey } = verdict;
    const range = formatRange(PMV_VALIDITY[violatedKey], formatter);
    return {
      headline: createFigure(translate('comfort.pmv'), 'ratio', null),
      badge: { text: translate('comfort.notApplicable'), tone: 'neutral' },
      figures: [],
      notes: [
        translate('comfort.validity', { property: translate(`comfort.${violatedKey}`), ...range }),
      ],
      source: COMFORT_STANDARD,
      inputs,
    };
  }

  const { pmv } = verdict;
  const isInside = verdict.status === 'inside';
  const outsideKey = pmv > 0 ? 'comfort.tooWarm' : 'comfort.tooCool';
  return {
    headline: createFigure(translate('comfort.pmv'), 'ratio', pmv),
    headlineDetail: `PPD ${formatter.formatQuantity('wholePercentage', calculatePpd(pmv))}`,
    badge: createVerdictBadge(isInside, formatter),
    figures: [],
    notes: [
      translate(isInside ? 'comfort.comfortable' : outsideKey, {
        margin: formatter.formatValue('ratio', Math.abs(Math.abs(pmv) - PMV_LIMIT)),
        limit: formatter.formatDifference('ratio', pmv < 0 ? -PMV_LIMIT : PMV_LIMIT),
      }),
    ],
    source: COMFORT_STANDARD,
    inputs,
  };
}

function describeSurfaceCheck(
  air: AirProperties,
  surfaceTemperature: number | null,
  { context, formatter }: Environment,
): CheckSummary {
  const { translate, formatQuantity } = formatter;
  const moldTemperature = getMoldTemperature(air, context);
  const summary: CheckSummary = {
    headline: createFigure(translate('surface.moldBelow'), 'temperature', moldTemperature),
    figures: [createFigure(translate('surface.condensationBelow'), 'temperature', air.tdp)],
    notes: [],
    source: SURFACE_STANDARD,
    inputs:
      surfaceTemperature === null
        ? []
        : [createFigure(translate('surface.temperature'), 'temperature', surfaceTemperature)],
  };
  if (surfaceTemperature === null || moldTemperature === null || air.tdp === null) return summary;

  const moldStatus = surfaceTemperature < moldTemperature ? 'mold' : 'safe';
  const status = surfaceTemperature < air.tdp ? 'condensation' : moldStatus;
  const limit = status === 'condensation' ? air.tdp : moldTemperature;
  const note = translate(`surface.${status}Note`, {
    margin: formatQuantity('temperatureDifference', Math.abs(surfaceTemperature - limit)),
    limit: formatQuantity('temperature', limit),
  });
  return {
    ...summary,
    badge: { text: translate(`surface.${status}`), tone: status === 'safe' ? 'good' : 'bad' },
    notes: [note],
  };
}

function describePlantCheck(
  air: AirProperties,
  leafTemperature: number | null,
  { context, formatter }: Environment,
): CheckSummary {
  const { translate, formatQuantity } = formatter;
  const leaf = leafTemperature ?? air.tdb;
  const deficit = getVaporPressureDeficit(air, leaf, context);
  const status = deficit > 0 ? 'dry' : 'wet';
  const margin = formatQuantity(
    'temperatureDifference',
    air.tdp === null ? null : Math.abs(leaf - air.tdp),
  );
  return {
    headline: createFigure(
      translate(leafTemperature === null ? 'plants.airDeficit' : 'plants.leafDeficit'),
      'pressureDeficit',
      deficit,
    ),
    badge: { text: translate(`plants.${status}`), tone: status === 'dry' ? 'good' : 'bad' },
    figures:
      leafTemperature === null
        ? []
        : [
            createFigure(
              translate('plants.airDeficit'),
              'pressureDeficit',
              getVaporPressureDeficit(air, air.tdb, context),
            ),
          ],
    notes:
      air.tdp === null
        ? []
        : [
            translate(`plants.${status}Note`, {
              margin,
              limit: formatQuantity('temperature', air.tdp),
            }),
          ],
    source: context.method === 'ashrae' ? MOIST_AIR_STANDARD : translate('method.magnus'),
    inputs:
      leafTemperature === null
        ? []
        : [createFigure(translate('plants.leafTemperature'), 'temperature', leafTemperature)],
  };
}

function describeCheck(
  air: AirProperties,
  inputs: InputsOf<'roomCheck'>,
  environment: Environment,
): CheckSummary | null {
  switch (inputs.checkType) {
    case 'comfort':
      return describeComfortCheck(air, inputs.occupancy, environment);
    case 'dataCenter':
      return describeDataCenterCheck(air, inputs.dataCenterClass, environment);
    case 'ownLimits': {
      const limitSet = environment.limitSets.find(({ id }) => id === inputs.limitSetId);
      return limitSet
        ? describeEnvelopeCheck(air, limitSet.label, limitSet.envelope, environment.formatter)
        : null;
    }
    case 'surface':
      return describeSurfaceCheck(air, inputs.surfaceTemperature, environment);
    case 'plants':
      return describePlantCheck(air, inputs.leafTemperature, environment);
  }
}

export function describeRoomCheck(
  inputs: InputsOf<'roomCheck'>,
  environment: Environment,
): ResultSummary | null {
  const room = resolveSource(inputs.air, environment.formatter.translate('air.room'), environment);
  const summary = room && describeCheck(room.air, inputs, environment);
  if (!room || !summary) return null;
  return {
    ...summary,
    airStates: [room],
    chart: { markers: [{ id: 'room', point: room.air }], arrows: [], zones: [] },
  };
}
