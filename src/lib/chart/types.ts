export const CHART_LAYOUTS = ['psychrometric', 'mollier'] as const;
export type ChartLayout = (typeof CHART_LAYOUTS)[number];

export const CHART_LAYERS = [
  'savedPoints',
  'coilLines',
  'airHandlers',
  'enthalpy',
  'wetBulb',
  'specificVolume',
  'comfortZone',
  'dataCenterZone',
  'ownZones',
] as const;
export type ChartLayer = (typeof CHART_LAYERS)[number];

/** Dry bulb in °C and humidity ratio in kg/kg. */
export type ChartPoint = { tdb: number; w: number };

/** A position in the plot, from its top left corner. */
export type Pixel = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Pixel & Size;

/**
 * The visible rectangle. `temperature` is the value on the temperature axis: dry bulb in the
 * psychrometric layout, and (h − 2501·W) / 1.006 in the Mollier layout.
 */
export type ChartView = {
  temperatureMin: number;
  temperatureMax: number;
  wMin: number;
  wMax: number;
};

/** A marker without `text` is drawn as a dot. */
export type ChartMarker = { id: string; point: ChartPoint; text?: string };
export type ChartArrow = {
  from: ChartPoint;
  to: ChartPoint;
  tone: 'cooling' | 'heating' | 'neutral';
  text?: string;
};
export type ChartZone = {
  kind: 'comfort' | 'dataCenter' | 'ownLimits';
  outline: ChartPoint[];
  text: string;
};

/** What is drawn above the property lines. */
export type ChartContent = { markers: ChartMarker[]; arrows: ChartArrow[]; zones: ChartZone[] };

export const EMPTY_CHART_CONTENT: ChartContent = { markers: [], arrows: [], zones: [] };

/** The two drawing primitives. Their fields are SVG attributes. */
export type PathShape = {
  type: 'path';
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
};
export type TextShape = Pixel & {
  type: 'text';
  text: string;
  fill: string;
  fontSize: number;
  isBold?: boolean;
  textAnchor: 'start' | 'middle' | 'end';
  transform?: string;
};
export type Shape = PathShape | TextShape;
