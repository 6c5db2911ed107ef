import type { Colors } from '../../constants/theme';
import { buildChartGeometry, type ChartGeometry } from '../chart/geometry';
import type { Size } from '../chart/types';
import { fitView, listContentPoints } from '../chart/view';
import type { Environment } from '../results/summary';
import type { ReportData } from './reportData';

/** The chart fitted to the report's selection; null if the selection has nothing to plot. */
export function buildReportChart(
  { chart, chartLayout, chartLayers }: ReportData,
  size: Size,
  colors: Colors,
  { context, formatter }: Environment,
): ChartGeometry | null {
  const points = listContentPoints(chart);
  if (points.length === 0) return null;
  return buildChartGeometry({
    size,
    layout: chartLayout,
    view: fitView(points, chartLayout, context),
    context,
    formatter,
    colors,
    content: chart,
    layers: chartLayers,
    isCompact: false,
  });
}
