import { createCenteredText, estimateTextWidth } from './labelLayout';
import { createCenteredBox, createLinePath, getDistance, interpolatePixel } from './paths';
import { LABEL_FONT_SIZE, LABEL_HEIGHT, type Scene } from './scene';
import type { Pixel, Shape } from './types';

/** Where along a line its label is tried, as fractions of the line. */
export const NEAR_END = [0.9, 0.82, 0.74, 0.62, 0.5, 0.38, 0.25, 0.12];
export const NEAR_START = NEAR_END.map((fraction) => 1 - fraction);

/** Writes `text` along `pixels`, in a gap in the line, at the first of `fractions` that is free. */
export function drawLabelAlongLine(
  { labels, colors }: Scene,
  pixels: Pixel[],
  text: string,
  color: string,
  fractions: number[],
): Shape[] {
  const length = estimateTextWidth(text, LABEL_FONT_SIZE) + 2;
  for (const fraction of fractions) {
    const position = fraction * (pixels.length - 1);
    const from = pixels[Math.floor(position)];
    const to = pixels[Math.floor(position) + 1];
    if (!from || !to) continue;

    const center = interpolatePixel(from, to, position % 1);
    const angle = Math.atan((to.y - from.y) / (to.x - from.x));
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    const width = length * cosine + LABEL_HEIGHT * Math.abs(sine);
    const height = length * Math.abs(sine) + LABEL_HEIGHT * cosine;
    if (!labels.tryReserveBox(createCenteredBox(center, width, height))) continue;

    const gap = [-length / 2, length / 2].map((offset) => ({
      x: center.x + offset * cosine,
      y: center.y + offset * sine,
    }));
    const rotation = [(angle * 180) / Math.PI, center.x, center.y].map((value) => value.toFixed(1));
    return [
      {
        type: 'path',
        d: createLinePath([gap]),
        stroke: colors.surface,
        strokeWidth: LABEL_FONT_SIZE,
      },
      {
        ...createCenteredText(text, center, color, LABEL_FONT_SIZE),
        transform: `rotate(${rotation.join(' ')})`,
      },
    ];
  }
  return [];
}

/** Writes `text` just beyond the first point of `pixels`, in line with it; empty if that is taken. */
export function drawLabelBeforeLine(
  { labels }: Scene,
  [start, next]: Pixel[],
  text: string,
  color: string,
): Shape[] {
  if (!start || !next) return [];
  const width = estimateTextWidth(text, LABEL_FONT_SIZE);
  // A wide label at the end of a steep line needs more distance to clear the saturation curve.
  const length = getDistance(start, next);
  const steepness = Math.abs(next.y - start.y) / length;
  const center = interpolatePixel(start, next, -(6 + (width / 2) * (1 + steepness)) / length);
  return labels.tryReserveBox(createCenteredBox(center, width, LABEL_HEIGHT))
    ? [createCenteredText(text, center, color, LABEL_FONT_SIZE)]
    : [];
}
