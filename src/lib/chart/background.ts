import { findVisibleDryBulb, getVisibleSaturationPoint, traceHumidityCurve } from './curves';
import { createLinePath, createPolygonPath } from './paths';
import { projectPoint } from './projection';
import type { Scene } from './scene';
import type { Tick } from './ticks';
import type { ChartPoint, Pixel, Shape } from './types';

export type AxisTicks = { temperature: Tick[]; ratio: Tick[] };

/** The air region with its grid, the fog region of the Mollier layout, and the saturation curve. */
export function drawBackground(
  { projection, region, colors }: Scene,
  ticks: AxisTicks,
): { regions: Shape[]; saturationCurve: Shape } {
  const { tdb, w } = region;
  const projectAll = (points: ChartPoint[]): Pixel[] =>
    points.map((point) => projectPoint(point, projection));

  const saturationCurve = projectAll(traceHumidityCurve(1, region));
  const boundary = [
    projectPoint(getVisibleSaturationPoint(tdb.minimum, region), projection),
    ...saturationCurve,
    projectPoint(getVisibleSaturationPoint(tdb.maximum, region), projection),
  ];
  const createRegionPath = (edgeRatio: number): string =>
    createPolygonPath([
      ...boundary,
      ...projectAll([
        { tdb: tdb.maximum, w: edgeRatio },
        { tdb: tdb.minimum, w: edgeRatio },
      ]),
    ]);

  const gridLines = [
    ...ticks.temperature.map(({ value }) => [
      { tdb: value, w: w.minimum },
      getVisibleSaturationPoint(value, region),
    ]),
    ...ticks.ratio.map(({ value }) => [
      { tdb: findVisibleDryBulb(value, 1, region), w: value },
      { tdb: tdb.maximum, w: value },
    ]),
  ];

  return {
    regions: [
      {
        type: 'path',
        d: projection.isMollier ? createRegionPath(w.maximum) : '',
        fill: colors.fog,
      },
      { type: 'path', d: createRegionPath(w.minimum), fill: colors.surface },
      {
        type: 'path',
        d: createLinePath(gridLines.map(projectAll)),
        stroke: colors.outlineVariant,
        strokeWidth: 0.7,
      },
    ],
    saturationCurve: {
      type: 'path',
      d: createLinePath([saturationCurve]),
      stroke: colors.onSurface,
      strokeWidth: 2,
    },
  };
}
