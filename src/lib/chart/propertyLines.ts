import type { Range } from '../../constants/limits';
import type { Colors } from '../../constants/theme';
import { getEnthalpy, getSpecificVolume } from '../psychrometrics/equations';
import { createHumidityRatioInput, solveAirState } from '../psychrometrics/solveAirState';
import { PARAM_QUANTITIES } from '../units/conversion';
import {
  findVisibleDryBulb,
  getVisibleSaturationPoint,
  traceHumidityCurve,
  traceIsoline,
  type IsolineKey,
  type VisibleRegion,
} from './curves';
import { NEAR_END, NEAR_START, drawLabelAlongLine, drawLabelBeforeLine } from './lineLabels';
import { createLinePath } from './paths';
import { isInsidePlot, projectPoint } from './projection';
import type { Scene } from './scene';
import { createTicks } from './ticks';
import type { ChartLayer, PathShape, Shape } from './types';

export type LineFamily = {
  key: IsolineKey;
  layer: ChartLayer;
  color: keyof Colors;
  dashes: string;
};

export const LINE_FAMILIES: LineFamily[] = [
  { key: 'h', layer: 'enthalpy', color: 'enthalpyLine', dashes: '4 3' },
  { key: 'twb', layer: 'wetBulb', color: 'wetBulbLine', dashes: '1.5 2.5' },
  { key: 'v', layer: 'specificVolume', color: 'volumeLine', dashes: '9 3 2 3' },
];

export type DrawnLines = { line: PathShape; labels: Shape[] };

const HUMIDITY_PERCENTAGES = [10, 20, 30, 40, 60, 80, 50, 70, 90];
const ISOLINE_COUNT = 8;

export function getLineStyle({ color, dashes }: LineFamily, colors: Colors): Omit<PathShape, 'd'> {
  return {
    type: 'path',
    stroke: colors[color],
    strokeWidth: 0.8,
    strokeOpacity: 0.8,
    strokeDasharray: dashes,
  };
}

function getVisibleValueRange(key: IsolineKey, region: VisibleRegion): Range {
  const { tdb, w, context } = region;
  const coldest = findVisibleDryBulb(w.minimum, 1, region);
  const wettest = getVisibleSaturationPoint(tdb.maximum, region).w;
  switch (key) {
    case 'h':
      return {
        minimum: getEnthalpy(coldest, w.minimum),
        maximum: getEnthalpy(tdb.maximum, wettest),
      };
    case 'v':
      return {
        minimum: getSpecificVolume(coldest, w.minimum, context.pressureKPa),
        maximum: getSpecificVolume(tdb.maximum, wettest, context.pressureKPa),
      };
    case 'twb':
      return { minimum: coldest, maximum: solveVisibleWetBulb(tdb.maximum, wettest, region) };
  }
}

function solveVisibleWetBulb(tdb: number, w: number, region: VisibleRegion): number {
  const result = solveAirState(createHumidityRatioInput({ tdb, w }), region.context);
  return result.ok ? result.properties.twb : tdb;
}

export function drawHumidityCurves(scene: Scene, hasLabels: boolean): DrawnLines {
  const { projection, region, colors } = scene;
  const curves = HUMIDITY_PERCENTAGES.map((percentage) => ({
    text: `${percentage}%`,
    pixels: traceHumidityCurve(percentage / 100, region).map((point) =>
      projectPoint(point, projection),
    ),
  }));
  return {
    line: {
      type: 'path',
      d: createLinePath(curves.map(({ pixels }) => pixels)),
      stroke: colors.humidityLine,
      strokeWidth: 0.8,
      strokeOpacity: hasLabels ? 0.75 : 0.4,
    },
    labels: (hasLabels ? curves : []).flatMap(({ text, pixels }) =>
      drawLabelAlongLine(
        scene,
        pixels.filter((pixel) => isInsidePlot(pixel, projection)),
        text,
        colors.humidityLine,
        NEAR_END,
      ),
    ),
  };
}

export function drawIsolines(scene: Scene, family: LineFamily): DrawnLines {
  const { projection, region, colors, formatter } = scene;
  const { key } = family;
  const color = colors[family.color];
  const isolines = createTicks(
    PARAM_QUANTITIES[key],
    getVisibleValueRange(key, region),
    ISOLINE_COUNT,
    formatter,
  ).map(({ value, text }) => ({
    text,
    pixels: traceIsoline(key, value, region).map((point) => projectPoint(point, projection)),
  }));
  return {
    line: {
      ...getLineStyle(family, colors),
      d: createLinePath(isolines.map(({ pixels }) => pixels)),
    },
    labels: isolines.flatMap(({ text, pixels }) => {
      // As on a printed chart, enthalpy is read outside the saturation curve where there is room.
      const outerLabel = key === 'h' ? drawLabelBeforeLine(scene, pixels, text, color) : [];
      return outerLabel.length > 0
        ? outerLabel
        : drawLabelAlongLine(scene, pixels, text, color, key === 'v' ? NEAR_END : NEAR_START);
    }),
  };
}
