import {
  DATA_CENTER_STANDARD,
  type DataCenterClassName,
  type Envelope,
} from '../../constants/standards';
import type { Formatter } from '../i18n/formatter';
import type { AirProperties } from '../psychrometrics/types';
import {
  ENVELOPE_KEYS,
  getDataCenterEnvelope,
  getDerating,
  isInsideEnvelope,
  measureMargins,
  type BoundMargin,
} from '../room/envelope';
import { PARAM_QUANTITIES, getResolution } from '../units/conversion';
import { getDataCenterClassLabel } from './chartZones';
import { createFigure, type Environment, type ResultSummary } from './summary';

/** The part of a room check's summary that depends on the type of check. */
export type CheckSummary = Pick<
  ResultSummary,
  'headline' | 'headlineDetail' | 'badge' | 'figures' | 'notes' | 'source' | 'inputs'
>;

export function createVerdictBadge(
  isInside: boolean,
  { translate }: Formatter,
): ResultSummary['badge'] {
  return isInside
    ? { text: translate('room.inside'), tone: 'good' }
    : { text: translate('room.outside'), tone: 'bad' };
}

/** "18 °C – 27 °C", "≤ 60 %", or null for a property without bounds. */
function formatBounds(
  key: keyof Envelope,
  envelope: Envelope,
  formatter: Formatter,
): string | null {
  const { minimum, maximum } = envelope[key];
  const formatBound = (bound: number): string =>
    formatter.formatExactQuantity(PARAM_QUANTITIES[key], bound);
  if (minimum === null) return maximum === null ? null : `≤ ${formatBound(maximum)}`;
  return maximum === null
    ? `≥ ${formatBound(minimum)}`
    : `${formatBound(minimum)} – ${formatBound(maximum)}`;
}

export function listEnvelopeFigures(
  envelope: Envelope,
  formatter: Formatter,
): { label: string; text: string }[] {
  return ENVELOPE_KEYS.flatMap((key) => {
    const text = formatBounds(key, envelope, formatter);
    return text === null ? [] : { label: formatter.translate(`property.${key}`), text };
  });
}

function getMarginQuantity({ key }: BoundMargin): 'percentage' | 'temperatureDifference' {
  return key === 'rh' ? 'percentage' : 'temperatureDifference';
}

function describeMargin(bound: BoundMargin, formatter: Formatter): string {
  const { key, side, limit, margin } = bound;
  const quantity = getMarginQuantity(bound);
  const isAbove = (side === 'maximum') === margin < 0;
  // A violation smaller than the last displayed digit must not read as "0.0 K above".
  const distance =
    margin < 0 ? Math.max(-margin, getResolution(formatter.units[quantity])) : margin;
  return formatter.translate(isAbove ? 'room.above' : 'room.below', {
    verdict: formatter.translate(margin < 0 ? 'room.outside' : 'room.inside'),
    property: formatter.translate(`room.${key}`),
    margin: formatter.formatQuantity(quantity, distance),
    limit: formatter.formatExactQuantity(PARAM_QUANTITIES[key], limit),
  });
}

export function describeEnvelopeCheck(
  air: AirProperties,
  name: string,
  envelope: Envelope,
  formatter: Formatter,
): CheckSummary {
  const { translate } = formatter;
  const margins = measureMargins(air, envelope);
  const [deciding] = margins;
  return {
    headline: createFigure(
      translate('room.margin', { name }),
      deciding ? getMarginQuantity(deciding) : 'ratio',
      deciding?.margin ?? null,
    ),
    badge: createVerdictBadge(isInsideEnvelope(air, envelope), formatter),
    figures: [],
    notes: margins
      .filter((bound) => bound === deciding || bound.margin < 0)
      .map((bound) => describeMargin(bound, formatter)),
    inputs: listEnvelopeFigures(envelope, formatter),
  };
}

export function describeDataCenterCheck(
  air: AirProperties,
  className: DataCenterClassName,
  { context, formatter }: Environment,
): CheckSummary {
  const envelope = getDataCenterEnvelope(className, context.pressureKPa);
  const summary = describeEnvelopeCheck(
    air,
    getDataCenterClassLabel(className, formatter),
    envelope,
    formatter,
  );
  const derating = getDerating(className, context.pressureKPa);
  const deratingNotes =
    derating > 0
      ? [
          formatter.translate('room.derated', {
            derating: formatter.formatQuantity('temperatureDifference', derating),
          }),
        ]
      : [];
  return { ...summary, notes: [...summary.notes, ...deratingNotes], source: DATA_CENTER_STANDARD };
}
