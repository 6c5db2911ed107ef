export type Range = { minimum: number; maximum: number };

/** °C */
export const DRY_BULB_RANGE: Range = { minimum: -20, maximum: 90 };

/** kPa */
export const PRESSURE_RANGE: Range = { minimum: 50, maximum: 110 };

/** °C. The validity range of the Hyland–Wexler equations. */
export const SATURATION_RANGE: Range = { minimum: -100, maximum: 200 };
