import type { Colors } from '../../constants/theme';
import type { Formatter } from '../i18n/formatter';
import type { CalculationContext } from '../psychrometrics/types';
import { drawArrows } from './arrows';
import { createAxisTicks, drawAxes, getPlotBox } from './axes';
import { drawBackground } from './background';
import { getVisibleRegion } from './curves';
import { createLabelLayout } from './labelLayout';
import { drawLegend } from './legend';
import { drawMarkers, placeMarkers, type PlacedMarker } from './markers';
import { createCenteredBox } from './paths';
import { createProjection, projectPoint, type Projection } from './projection';
import { LINE_FAMILIES, drawHumidityCurves, drawIsolines } from './propertyLines';
import type { Scene } from './scene';
import type {
  Box,
  ChartContent,
  ChartLayer,
  ChartLayout,
  ChartPoint,
  ChartView,
  Shape,
  Size,
} from './types';
import { drawZones } from './zones';

export const CURRENT_POINT_SIZE = 18;

export type ChartSpec = {
  size: Size;
  layout: ChartLayout;
  view: ChartView;
  context: CalculationContext;
  formatter: Formatter;
  colors: Colors;
  content: ChartContent;
  /** Selects the optional line families. */
  layers: ChartLayer[];
  /** A compact chart has no axes and no line labels. */
  isCompact: boolean;
  /** A part of the plot that a control covers. */
  coveredBox?: Box;
  /** The current point is drawn above the geometry, which only keeps its position free. */
  currentPoint?: ChartPoint | null;
};

/** Plain data that the screen and the PDF both draw. */
export type ChartGeometry = {
  size: Size;
  plot: Box;
  projection: Projection;
  /** In plot coordinates, in paint order; the renderer clips them to `plot`. */
  plotShapes: Shape[];
  /** In chart coordinates. */
  axisShapes: Shape[];
  markers: PlacedMarker[];
  /** The space taken by every label and marker number, in chart coordinates. */
  labelBoxes: Box[];
};

export function buildChartGeometry(spec: ChartSpec): ChartGeometry {
  const { size, layout, content, isCompact } = spec;
  const plot = isCompact ? { x: 0, y: 0, ...size } : getPlotBox(size, layout);
  const projection = createProjection(layout, spec.view, plot);
  const scene: Scene = {
    projection,
    region: getVisibleRegion(projection, spec.context),
    labels: createLabelLayout({ ...plot, x: 0, y: 0 }),
    colors: spec.colors,
    formatter: spec.formatter,
  };
  if (spec.coveredBox) scene.labels.reserveBox(spec.coveredBox);
  const currentPixel = spec.currentPoint && projectPoint(spec.currentPoint, projection);
  if (currentPixel)
    scene.labels.tryReserveBox(
      createCenteredBox(currentPixel, CURRENT_POINT_SIZE, CURRENT_POINT_SIZE),
    );
  const families = LINE_FAMILIES.filter(({ layer }) => spec.layers.includes(layer));
  const ticks = createAxisTicks(scene);

  // Layers claim label space in this order, so the user's data comes before the scales.
  const markers = placeMarkers(scene, content.markers);
  const arrows = drawArrows(scene, content.arrows);
  const zones = drawZones(scene, content.zones, !isCompact);
  const legend = drawLegend(scene, families);
  const lines = [
    drawHumidityCurves(scene, !isCompact),
    ...families.map((family) => drawIsolines(scene, family)),
  ];
  const background = drawBackground(scene, ticks);
  const axes = isCompact ? { shapes: [], boxes: [] } : drawAxes(scene, ticks, size, plot);

  const plotShapes = [
    ...background.regions,
    ...lines.map(({ line }) => line),
    ...lines.flatMap(({ labels }) => labels),
    ...zones.areas,
    background.saturationCurve,
    ...legend,
    ...arrows.shafts,
    ...zones.labels,
    ...arrows.labels,
    ...drawMarkers(scene, markers),
  ];
  return {
    size,
    plot,
    projection,
    plotShapes: plotShapes.filter((shape) => shape.type === 'text' || shape.d !== ''),
    axisShapes: axes.shapes,
    markers,
    labelBoxes: [
      ...scene.labels.boxes.map((box) => ({ ...box, x: box.x + plot.x, y: box.y + plot.y })),
      ...axes.boxes,
    ],
  };
}
