import { createCenteredText, estimateTextWidth } from './labelLayout';
import {
  createCenteredBox,
  createDotPath,
  createLinePath,
  createPillPath,
  createPolygonPath,
  getDistance,
  interpolatePixel,
} from './paths';
import { isInsidePlot, projectPoint } from './projection';
import { LABEL_FONT_SIZE, type Scene } from './scene';
import type { ChartArrow, Pixel, Shape } from './types';

const TONE_COLORS = {
  cooling: 'decrease',
  heating: 'increase',
  neutral: 'onSurfaceVariant',
} as const;
const HEAD_LENGTH = 10;
const HEAD_HALF_WIDTH = 4.5;
const BADGE_CLEARANCE = 12;
const DOT_CLEARANCE = 3;
const PILL_HEIGHT = 20;

/** Positions to try for the label: a fraction of the arrow, and a number of label rows beside it. */
const LABEL_POSITIONS = [-1, 1, -2, 2].flatMap((row) =>
  [0.5, 0.3, 0.7, 0.1, 0.9].map((fraction) => ({ fraction, row })),
);

function getNormal(from: Pixel, to: Pixel): Pixel {
  const length = getDistance(from, to);
  const direction = to.x < from.x ? -1 : 1;
  return { x: (direction * (from.y - to.y)) / length, y: (direction * (to.x - from.x)) / length };
}

function drawShaft({ labels }: Scene, from: Pixel, to: Pixel, color: string): Shape[] {
  const length = getDistance(from, to);
  const clearance = labels.isFree(createCenteredBox(to, 1, 1)) ? DOT_CLEARANCE : BADGE_CLEARANCE;
  const tip = interpolatePixel(to, from, Math.min(clearance / length, 0.5));
  const base = interpolatePixel(to, from, Math.min((clearance + HEAD_LENGTH) / length, 1));
  const normal = getNormal(from, to);
  const corners = [-HEAD_HALF_WIDTH, HEAD_HALF_WIDTH].map((offset) => ({
    x: base.x + normal.x * offset,
    y: base.y + normal.y * offset,
  }));
  return [
    { type: 'path', d: createLinePath([[from, base]]), stroke: color, strokeWidth: 2.2 },
    { type: 'path', d: createPolygonPath([tip, ...corners]), fill: color },
    { type: 'path', d: createDotPath(from, 3) + createDotPath(to, 3), fill: color },
  ];
}

function drawLabel(
  { labels, colors, projection }: Scene,
  from: Pixel,
  to: Pixel,
  text: string,
  color: string,
): Shape[] {
  const width = estimateTextWidth(text, LABEL_FONT_SIZE) + 10;
  const normal = getNormal(from, to);
  const rowDistance = (Math.abs(normal.x) * width + Math.abs(normal.y) * PILL_HEIGHT) / 2 + 3;
  for (const { fraction, row } of LABEL_POSITIONS) {
    const anchor = interpolatePixel(from, to, fraction);
    const center = {
      x: anchor.x + normal.x * rowDistance * row,
      y: anchor.y + normal.y * rowDistance * row,
    };
    const box = createCenteredBox(center, width, PILL_HEIGHT);
    if (isInsidePlot(anchor, projection) && labels.tryReserveBox(box)) {
      return [
        { type: 'path', d: createPillPath(box), fill: color },
        { ...createCenteredText(text, center, colors.onPrimary, LABEL_FONT_SIZE), isBold: true },
      ];
    }
  }
  return [];
}

/** Call after the markers are placed, so that arrowheads stop at their edge. */
export function drawArrows(
  scene: Scene,
  arrows: ChartArrow[],
): { shafts: Shape[]; labels: Shape[] } {
  const segments = arrows
    .map(({ from, to, tone, text }) => ({
      from: projectPoint(from, scene.projection),
      to: projectPoint(to, scene.projection),
      color: scene.colors[TONE_COLORS[tone]],
      text,
    }))
    .filter(({ from, to }) => getDistance(from, to) >= 1);
  return {
    shafts: segments.flatMap(({ from, to, color }) => drawShaft(scene, from, to, color)),
    labels: segments.flatMap(({ from, to, color, text }) =>
      text ? drawLabel(scene, from, to, text, color) : [],
    ),
  };
}
