import { PARAM_QUANTITIES } from '../units/conversion';
import { estimateTextWidth } from './labelLayout';
import { createLinePath } from './paths';
import { getLineStyle, type LineFamily } from './propertyLines';
import { LABEL_FONT_SIZE, type Scene } from './scene';
import type { Shape } from './types';

const SYMBOLS = { h: 'h', twb: 'Twb', v: 'v' };
const ROW_HEIGHT = 17;
const SAMPLE_WIDTH = 22;
const CORNER_OFFSETS = [4, 56];

/** Names each line family and its unit, in the corner beyond the saturation curve. */
export function drawLegend(
  { projection, labels, colors, formatter }: Scene,
  families: LineFamily[],
): Shape[] {
  if (families.length === 0) return [];
  const rows = families.map((family) => ({
    family,
    text: `${SYMBOLS[family.key]}, ${formatter.units[PARAM_QUANTITIES[family.key]].symbol}`,
  }));
  const width =
    SAMPLE_WIDTH + Math.max(...rows.map(({ text }) => estimateTextWidth(text, LABEL_FONT_SIZE)));
  const height = rows.length * ROW_HEIGHT;
  const box = CORNER_OFFSETS.map((offset) =>
    projection.isMollier
      ? { x: projection.width - width - offset, y: projection.height - height - 4, width, height }
      : { x: offset, y: 4, width, height },
  ).find(labels.tryReserveBox);
  if (!box) return [];

  return rows.flatMap(({ family, text }, index): Shape[] => {
    const y = box.y + (index + 0.5) * ROW_HEIGHT;
    return [
      {
        ...getLineStyle(family, colors),
        strokeWidth: 1.2,
        d: createLinePath([
          [
            { x: box.x, y },
            { x: box.x + SAMPLE_WIDTH - 4, y },
          ],
        ]),
      },
      {
        type: 'text',
        text,
        x: box.x + SAMPLE_WIDTH,
        y: y + 4,
        fill: colors[family.color],
        fontSize: LABEL_FONT_SIZE,
        textAnchor: 'start',
      },
    ];
  });
}
