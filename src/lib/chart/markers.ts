import { createCenteredText, estimateTextWidth } from './labelLayout';
import {
  createCenteredBox,
  createDotPath,
  createLinePath,
  createPillPath,
  getDistance,
} from './paths';
import { isInsidePlot, projectPoint } from './projection';
import type { Scene } from './scene';
import type { Box, ChartMarker, Pixel, Shape } from './types';

/** `pixel` is the state's position; `badge` is where its number is, if there was room for it. */
export type PlacedMarker = ChartMarker & { pixel: Pixel; badge: Box | null };

const BADGE_HEIGHT = 22;
const BADGE_FONT_SIZE = 12;
const DOT_RADIUS = 3;
const TOUCH_RADIUS = 22;

/** More numbers than this cannot be read at once. The other states stay dots until the user zooms. */
const MAX_BADGE_COUNT = 100;
const MAX_DISPLACED_COUNT = 60;

const DISPLACEMENTS: Pixel[] = [32, 56, 80].flatMap((radius) =>
  [-1, 1, -3, 3, 0, -2, 2, 4].map((eighth) => ({
    x: radius * Math.cos((eighth * Math.PI) / 4),
    y: radius * Math.sin((eighth * Math.PI) / 4),
  })),
);

function getCenter({ x, y, width, height }: Box): Pixel {
  return { x: x + width / 2, y: y + height / 2 };
}

function createBadge(text: string, center: Pixel): Box {
  return createCenteredBox(
    center,
    Math.max(BADGE_HEIGHT, estimateTextWidth(text, BADGE_FONT_SIZE) + 6),
    BADGE_HEIGHT,
  );
}

function findDisplacedBadge({ labels }: Scene, text: string, pixel: Pixel): Box | null {
  const badge = createBadge(text, pixel);
  for (const { x, y } of DISPLACEMENTS) {
    const candidate = { ...badge, x: badge.x + x, y: badge.y + y };
    if (labels.tryReserveBox(candidate)) return candidate;
  }
  return null;
}

/** Puts each number on its state where that is free, then moves the others aside on a leader line. */
export function placeMarkers(scene: Scene, markers: ChartMarker[]): PlacedMarker[] {
  const { projection, labels } = scene;
  const placedMarkers: PlacedMarker[] = markers
    .map((marker) => ({ ...marker, pixel: projectPoint(marker.point, projection), badge: null }))
    .filter(({ pixel }) => isInsidePlot(pixel, projection));

  let badgeCount = 0;
  for (const marker of placedMarkers) {
    if (badgeCount === MAX_BADGE_COUNT) return placedMarkers;
    const badge = marker.text === undefined ? null : createBadge(marker.text, marker.pixel);
    if (badge && labels.tryReserveBox(badge)) {
      marker.badge = badge;
      badgeCount++;
    }
  }
  const blockedMarkers = placedMarkers.filter(({ badge, text }) => !badge && text !== undefined);
  for (const marker of blockedMarkers.slice(0, MAX_DISPLACED_COUNT)) {
    marker.badge = findDisplacedBadge(scene, marker.text ?? '', marker.pixel);
  }
  return placedMarkers;
}

export function drawMarkers({ colors }: Scene, markers: PlacedMarker[]): Shape[] {
  const numbered = markers.flatMap(({ badge, pixel, text }) =>
    badge && text !== undefined ? { badge, pixel, text } : [],
  );
  const leaders = numbered.map(({ badge, pixel }) => [pixel, getCenter(badge)]);
  return [
    { type: 'path', d: createLinePath(leaders), stroke: colors.primary, strokeWidth: 1 },
    {
      type: 'path',
      d: markers.map(({ pixel }) => createDotPath(pixel, DOT_RADIUS)).join(''),
      fill: colors.primary,
    },
    {
      type: 'path',
      d: numbered.map(({ badge }) => createPillPath(badge)).join(''),
      fill: colors.primary,
      stroke: colors.surface,
      strokeWidth: 1.5,
    },
    ...numbered.map(({ badge, text }) => ({
      ...createCenteredText(text, getCenter(badge), colors.onPrimary, BADGE_FONT_SIZE),
      isBold: true,
    })),
  ];
}

/** The ids of the markers within a fingertip of `touch`, nearest first. */
export function findMarkersAt(markers: PlacedMarker[], touch: Pixel): string[] {
  return markers
    .map(({ id, pixel, badge }) => ({
      id,
      distance: Math.min(
        getDistance(touch, pixel),
        badge ? getDistance(touch, getCenter(badge)) : Infinity,
      ),
    }))
    .filter(({ distance }) => distance <= TOUCH_RADIUS)
    .sort((first, second) => first.distance - second.distance)
    .map(({ id }) => id);
}
