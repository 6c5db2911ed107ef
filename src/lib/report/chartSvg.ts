import type { ChartGeometry } from '../chart/geometry';
import type { Shape } from '../chart/types';
import { createMarkup, type Markup } from './markup';

function renderAttributes(attributes: Record<string, string | number | undefined>): Markup[] {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        createMarkup` ${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}="${value}"`,
    );
}

export function renderShape(shape: Shape): Markup {
  if (shape.type === 'path')
    return createMarkup`<path${renderAttributes({ fill: 'none', ...shape, type: undefined })}/>`;
  const { text, isBold, ...attributes } = shape;
  return createMarkup`<text${renderAttributes({ ...attributes, type: undefined, fontWeight: isBold ? 600 : undefined })}>${text}</text>`;
}

/** The inner svg element clips the plot. */
export function renderChartSvg({ size, plot, plotShapes, axisShapes }: ChartGeometry): Markup {
  return createMarkup`<svg class="chart" viewBox="0 0 ${size.width} ${size.height}"><svg${renderAttributes(plot)}>${plotShapes.map(renderShape)}</svg>${axisShapes.map(renderShape)}</svg>`;
}
