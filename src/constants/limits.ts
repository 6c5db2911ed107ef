export type Range = { minimum: number; maximum: number };

/** °C */
export const DRY_BULB_RANGE: Range = { minimum: -20, maximum: 90 };

/** °C. Wider than the dry-bulb range, so that a point at a limit is not on the chart's border. */
export const CHART_TEMPERATURE_RANGE: Range = { minimum: -23, maximum: 93 };

/** kPa */
export const PRESSURE_RANGE: Range = { minimum: 50, maximum: 110 };

/** °C. The validity range of the Hyland–Wexler equations. */
export const SATURATION_RANGE: Range = { minimum: -100, maximum: 200 };

export const MAX_LABEL_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_NUMBER_TEXT_LENGTH = 24;
export const MAX_STEP_COUNT = 20;

/** Android cannot read back an AsyncStorage value above about 2 MB. */
export const MAX_COLLECTION_BYTES = 1_500_000;
export const MAX_PROJECT_FILE_BYTES = 5_000_000;
