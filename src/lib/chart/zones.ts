import { createCenteredText, estimateTextWidth } from './labelLayout';
import { createCenteredBox, createPillPath, createPolygonPath, interpolatePixel } from './paths';
import { projectPoint } from './projection';
import { LABEL_FONT_SIZE, type Scene } from './scene';
import type { ChartZone, Pixel, Shape } from './types';

const ZONE_STYLES = {
  comfort: { color: 'comfortZone', dashes: undefined },
  dataCenter: { color: 'decrease', dashes: '7 3' },
  ownLimits: { color: 'volumeLine', dashes: '2 2.5' },
} as const;

const PILL_HEIGHT = 18;
const LABEL_FRACTIONS = [0.25, 0.12, 0.38, 0.05, 0.45];

/** An outline runs along one edge and back along the other, so opposite indexes span the zone. */
function drawLabel(
  { labels, colors }: Scene,
  pixels: Pixel[],
  text: string,
  color: string,
): Shape[] {
  const width = estimateTextWidth(text, LABEL_FONT_SIZE) + 8;
  for (const crossFraction of [0.5, 0.2, 0.8]) {
    for (const fraction of LABEL_FRACTIONS) {
      const index = Math.floor(fraction * pixels.length);
      const [from, to] = [pixels[index], pixels[pixels.length - 1 - index]];
      if (!from || !to) return [];
      const center = interpolatePixel(from, to, crossFraction);
      const box = createCenteredBox(center, width, PILL_HEIGHT);
      if (!labels.tryReserveBox(box)) continue;
      return [
        {
          type: 'path',
          d: createPillPath(box),
          fill: colors.surface,
          stroke: color,
          strokeWidth: 0.8,
        },
        { ...createCenteredText(text, center, color, LABEL_FONT_SIZE), isBold: true },
      ];
    }
  }
  return [];
}

export function drawZones(
  scene: Scene,
  zones: ChartZone[],
  hasLabels: boolean,
): { areas: Shape[]; labels: Shape[] } {
  const polygons = zones.map(({ kind, outline, text }) => ({
    pixels: outline.map((point) => projectPoint(point, scene.projection)),
    color: scene.colors[ZONE_STYLES[kind].color],
    dashes: ZONE_STYLES[kind].dashes,
    text,
  }));
  return {
    areas: polygons.map(({ pixels, color, dashes }) => ({
      type: 'path',
      d: createPolygonPath(pixels),
      fill: color,
      fillOpacity: 0.13,
      stroke: color,
      strokeWidth: 1.4,
      strokeDasharray: dashes,
    })),
    labels: hasLabels
      ? polygons.flatMap(({ pixels, text, color }) => drawLabel(scene, pixels, text, color))
      : [],
  };
}
