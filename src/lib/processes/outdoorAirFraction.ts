/** Three readings of temperature or of CO₂, each good to ± `accuracy` in the same unit. */
export type TracerReadings = { outdoor: number; returned: number; mixed: number; accuracy: number };

export type FractionEstimate =
  | { status: 'valid'; fraction: number; uncertainty: number }
  | { status: 'tooClose' | 'outsideRange' };

/** An estimate of ±25 percentage points spans half the possible range and decides nothing. */
const MAX_UNCERTAINTY = 0.25;

/** The three sensor errors are independent and combine as the root sum of squares. */
export function estimateOutdoorAirFraction({
  outdoor,
  returned,
  mixed,
  accuracy,
}: TracerReadings): FractionEstimate {
  const span = outdoor - returned;
  if (span === 0) return { status: 'tooClose' };

  const fraction = (mixed - returned) / span;
  if (fraction < 0 || fraction > 1) return { status: 'outsideRange' };

  const uncertainty = (accuracy * Math.hypot(1, fraction, 1 - fraction)) / Math.abs(span);
  return uncertainty > MAX_UNCERTAINTY
    ? { status: 'tooClose' }
    : { status: 'valid', fraction, uncertainty };
}
