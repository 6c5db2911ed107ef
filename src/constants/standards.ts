/** Bounds on a state. A missing bound does not apply. Temperatures are °C and `rh` is 0–1. */
export type Envelope = Record<
  'tdb' | 'rh' | 'tdp',
  { minimum: number | null; maximum: number | null }
>;

export const DATA_CENTER_STANDARD = 'ASHRAE TC 9.9 (2015)';
export const COMFORT_STANDARD = 'ISO 7730:2005';
export const SURFACE_STANDARD = 'ISO 13788:2012';
export const MOIST_AIR_STANDARD = 'ASHRAE Fundamentals (2017)';

export const DATA_CENTER_CLASS_NAMES = ['recommended', 'A1', 'A2', 'A3', 'A4'] as const;
export type DataCenterClassName = (typeof DATA_CENTER_CLASS_NAMES)[number];

type DataCenterClass = {
  envelope: Envelope;
  /** Meters above `DERATING_START_ALTITUDE` per kelvin of lower maximum dry bulb. */
  metersPerKelvin: number;
};

/** m */
export const DERATING_START_ALTITUDE = 900;

function createAllowableEnvelope(
  minimumTdb: number,
  maximumTdb: number,
  maximumRh: number,
  maximumTdp: number,
): Envelope {
  return {
    tdb: { minimum: minimumTdb, maximum: maximumTdb },
    rh: { minimum: 0.08, maximum: maximumRh },
    tdp: { minimum: -12, maximum: maximumTdp },
  };
}

export const DATA_CENTER_CLASSES: Record<DataCenterClassName, DataCenterClass> = {
  recommended: {
    envelope: {
      tdb: { minimum: 18, maximum: 27 },
      rh: { minimum: null, maximum: 0.6 },
      tdp: { minimum: -9, maximum: 15 },
    },
    metersPerKelvin: Infinity,
  },
  A1: { envelope: createAllowableEnvelope(15, 32, 0.8, 17), metersPerKelvin: 300 },
  A2: { envelope: createAllowableEnvelope(10, 35, 0.8, 21), metersPerKelvin: 300 },
  A3: { envelope: createAllowableEnvelope(5, 40, 0.85, 24), metersPerKelvin: 175 },
  A4: { envelope: createAllowableEnvelope(5, 45, 0.9, 24), metersPerKelvin: 125 },
};

/** The comfort zone is |PMV| ≤ this. */
export const PMV_LIMIT = 0.5;

/** Where ISO 7730 allows PMV to be used. */
export const PMV_VALIDITY = {
  tdb: { quantity: 'temperature', minimum: 10, maximum: 30 },
  meanRadiantTemperature: { quantity: 'temperature', minimum: 10, maximum: 40 },
  relativeAirSpeed: { quantity: 'airSpeed', minimum: 0, maximum: 1 },
  met: { quantity: 'metabolicRate', minimum: 0.8, maximum: 4 },
  clo: { quantity: 'clothing', minimum: 0, maximum: 2 },
  vaporPressure: { quantity: 'vaporPressure', minimum: 0, maximum: 2.7 },
  pmv: { quantity: 'ratio', minimum: -2, maximum: 2 },
} as const;

/** clo */
export const CLOTHING_PRESETS = { summer: 0.5, business: 0.7, winter: 1 } as const;

/** met */
export const ACTIVITY_PRESETS = { seated: 1, office: 1.1, standing: 1.6, walking: 2 } as const;

/** Relative humidity at a surface above which mold can grow. */
export const MOLD_SURFACE_HUMIDITY = 0.8;
