import { DRY_BULB_RANGE } from '../../constants/limits';
import type { AxisTicks } from './background';
import { createCenteredText, createLabelLayout, estimateTextWidth } from './labelLayout';
import { createCenteredBox } from './paths';
import { projectPoint } from './projection';
import { LABEL_FONT_SIZE, LABEL_HEIGHT, type Scene } from './scene';
import { createTicks } from './ticks';
import type { Box, ChartLayout, Pixel, Shape, Size } from './types';

const MARGINS = { top: 24, bottom: 38, axisSide: 40, freeSide: 12 };
const TICK_SPACING = { across: 44, upward: 44 };
const TICK_GAP = 5;

/** The plot's position in a chart of `size` that has axes. */
export function getPlotBox({ width, height }: Size, layout: ChartLayout): Box {
  return {
    x: layout === 'mollier' ? MARGINS.axisSide : MARGINS.freeSide,
    y: MARGINS.top,
    width: width - MARGINS.axisSide - MARGINS.freeSide,
    height: height - MARGINS.top - MARGINS.bottom,
  };
}

export function createAxisTicks({ projection, region, formatter }: Scene): AxisTicks {
  const acrossCount = Math.min(12, projection.width / TICK_SPACING.across);
  const upwardCount = Math.min(14, projection.height / TICK_SPACING.upward);
  return {
    temperature: createTicks(
      'temperature',
      {
        minimum: Math.max(region.tdb.minimum, DRY_BULB_RANGE.minimum),
        maximum: Math.min(region.tdb.maximum, DRY_BULB_RANGE.maximum),
      },
      projection.isMollier ? upwardCount : acrossCount,
      formatter,
    ),
    ratio: createTicks(
      'humidityRatio',
      region.w,
      projection.isMollier ? acrossCount : upwardCount,
      formatter,
    ),
  };
}

/** Tick labels and axis titles, in the coordinates of the whole chart. */
export function drawAxes(
  { projection, region, colors, formatter }: Scene,
  ticks: AxisTicks,
  size: Size,
  plot: Box,
): { shapes: Shape[]; boxes: Box[] } {
  const { isMollier } = projection;
  const { translate, units } = formatter;
  const fill = colors.onSurfaceVariant;
  const labels = createLabelLayout({ x: 0, y: 0, ...size });

  function drawTickLabel(text: string, { x, y }: Pixel, isAcross: boolean): Shape[] {
    if (!isAcross && (y < -0.5 || y > plot.height + 0.5)) return [];
    // Long values shrink to fit the margin.
    const fontSize = Math.min(
      LABEL_FONT_SIZE,
      (MARGINS.axisSide - TICK_GAP - 1) / estimateTextWidth(text, 1),
    );
    const width = estimateTextWidth(text, fontSize);
    const sideX = isMollier ? -TICK_GAP - width / 2 : plot.width + TICK_GAP + width / 2;
    const center = isAcross
      ? { x: plot.x + x, y: plot.y + plot.height + 13 }
      : { x: plot.x + sideX, y: plot.y + y };
    const box = createCenteredBox(center, isAcross ? width + 4 : width, LABEL_HEIGHT - 2);
    return labels.tryReserveBox(box) ? [createCenteredText(text, center, fill, fontSize)] : [];
  }

  const temperatureTitle = `${translate('property.tdb')}, ${units.temperature.symbol}`;
  const ratioTitle = `${translate('property.w')}, ${units.humidityRatio.symbol}`;
  const shapes: Shape[] = [
    ...ticks.temperature.flatMap(({ value, text }) =>
      drawTickLabel(
        text,
        projectPoint({ tdb: value, w: region.w.minimum }, projection),
        !isMollier,
      ),
    ),
    ...ticks.ratio.flatMap(({ value, text }) =>
      drawTickLabel(text, projectPoint({ tdb: 0, w: value }, projection), isMollier),
    ),
    createCenteredText(
      isMollier ? ratioTitle : temperatureTitle,
      { x: plot.x + plot.width / 2, y: size.height - 9 },
      fill,
      LABEL_FONT_SIZE,
    ),
    {
      type: 'text',
      text: isMollier ? temperatureTitle : ratioTitle,
      x: isMollier ? MARGINS.freeSide : size.width - MARGINS.freeSide,
      y: 13,
      fill,
      fontSize: LABEL_FONT_SIZE,
      textAnchor: isMollier ? 'start' : 'end',
    },
  ];
  return { shapes, boxes: labels.boxes };
}
