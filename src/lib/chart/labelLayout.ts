import type { Box, Pixel, TextShape } from './types';

/** Hands out non-overlapping boxes, first come first served. */
export type LabelLayout = {
  /** Reserves `box` if it lies inside the bounds and is free. */
  tryReserveBox: (box: Box) => boolean;
  reserveBox: (box: Box) => void;
  isFree: (box: Box) => boolean;
  boxes: Box[];
};

const CELL_SIZE = 48;
const CELLS_PER_ROW = 1024;

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function listCellKeys({ x, y, width, height }: Box): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE <= y + height; row++) {
    for (let column = Math.floor(x / CELL_SIZE); column * CELL_SIZE <= x + width; column++) {
      keys.push(row * CELLS_PER_ROW + column);
    }
  }
  return keys;
}

/** Boxes are indexed by grid cell, so a test takes constant time however many are reserved. */
export function createLabelLayout(bounds: Box): LabelLayout {
  const cells = new Map<number, Box[]>();
  const boxes: Box[] = [];

  function isFree(box: Box): boolean {
    return !listCellKeys(box).some((key) =>
      cells.get(key)?.some((other) => doBoxesOverlap(box, other)),
    );
  }

  function reserveBox(box: Box): void {
    boxes.push(box);
    for (const key of listCellKeys(box)) cells.set(key, [...(cells.get(key) ?? []), box]);
  }

  function tryReserveBox(box: Box): boolean {
    const isInside =
      box.x >= bounds.x &&
      box.y >= bounds.y &&
      box.x + box.width <= bounds.x + bounds.width &&
      box.y + box.height <= bounds.y + bounds.height;
    if (!isInside || !isFree(box)) return false;
    reserveBox(box);
    return true;
  }

  return { tryReserveBox, reserveBox, isFree, boxes };
}

function estimateCharacterWidth(character: string): number {
  if (/[\u0300-\u036F\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/.test(character)) return 0;
  if (/[\s.,:iIl/]/.test(character)) return 0.36;
  if (/[%MWmw@\u1100-\u11FF\u2E80-\uFFFF]/.test(character)) return 1;
  return /[A-Z]/.test(character) ? 0.74 : 0.64;
}

/** An upper estimate for Inter and the system fallback fonts; the geometry cannot measure text. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    fontSize * [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0)
  );
}

/** Text whose visual center is `center`. */
export function createCenteredText(
  text: string,
  center: Pixel,
  fill: string,
  fontSize: number,
): TextShape {
  return {
    type: 'text',
    text,
    x: center.x,
    y: center.y + 0.36 * fontSize,
    fill,
    fontSize,
    textAnchor: 'middle',
  };
}
