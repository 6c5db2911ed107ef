import { line } from 'd3-shape';
import type { Box, Pixel } from './types';

const generateLine = line<Pixel>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** One path with a subpath for each of `polylines`. */
export function createLinePath(polylines: Pixel[][]): string {
  return polylines.map((pixels) => generateLine(pixels) ?? '').join('');
}

export function createPolygonPath(pixels: Pixel[]): string {
  return pixels.length > 0 ? `${createLinePath([pixels])}Z` : '';
}

/** A rectangle with semicircular ends; a circle if `box` is square. */
export function createPillPath({ x, y, width, height }: Box): string {
  const radius = height / 2;
  const length = roundCoordinate(width - height);
  const arc = `a${radius},${radius} 0 0 1 0,`;
  return `M${roundCoordinate(x + radius)},${roundCoordinate(y)}h${length}${arc}${height}h${-length}${arc}${-height}Z`;
}

export function createCenteredBox(center: Pixel, width: number, height: number): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function createDotPath(center: Pixel, radius: number): string {
  return createPillPath(createCenteredBox(center, 2 * radius, 2 * radius));
}

export function interpolatePixel(from: Pixel, to: Pixel, fraction: number): Pixel {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getDistance(from: Pixel, to: Pixel): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
