import { useCallback, useState } from 'react';
import { createProjection, isInsidePlot, projectPoint } from '../lib/chart/projection';
import type { ChartContent, ChartLayout, ChartPoint, ChartView } from '../lib/chart/types';
import { fitView, listContentPoints } from '../lib/chart/view';
import type { CalculationContext } from '../lib/psychrometrics/types';

export type ChartSubject = {
  layout: ChartLayout;
  content: ChartContent;
  context: CalculationContext;
  currentPoint: ChartPoint | null;
};

type ChartViewControls = {
  view: ChartView;
  setView: (view: ChartView) => void;
  fitData: () => void;
};

/** Large enough that the half-pixel tolerance of `isInsidePlot` is negligible. */
const NOMINAL_SIZE = { width: 1000, height: 1000 };

/** A point released on the border is rounded to display precision, which can move it just outside. */
function addRoundingMargin({ temperatureMin, temperatureMax, wMin, wMax }: ChartView): ChartView {
  return {
    temperatureMin: temperatureMin - 0.1,
    temperatureMax: temperatureMax + 0.1,
    wMin: wMin - 5e-5,
    wMax: wMax + 5e-5,
  };
}

function fitSubject({ layout, content, context, currentPoint }: ChartSubject): ChartView {
  return fitView(
    [...listContentPoints(content), ...(currentPoint ? [currentPoint] : [])],
    layout,
    context,
  );
}

function listAddedPoints(previous: ChartContent, next: ChartContent): ChartPoint[] {
  if (previous === next) return [];
  const getKey = ({ tdb, w }: ChartPoint): string => `${tdb} ${w}`;
  const previousKeys = new Set(listContentPoints(previous).map(getKey));
  return listContentPoints(next).filter((point) => !previousKeys.has(getKey(point)));
}

/** A change of layout or pressure needs a new view; new data needs one only if it is out of view. */
function needsNewView(view: ChartView, previous: ChartSubject, next: ChartSubject): boolean {
  if (previous.layout !== next.layout || previous.context !== next.context) return true;
  const projection = createProjection(next.layout, addRoundingMargin(view), NOMINAL_SIZE);
  const changedPoints = [
    ...listAddedPoints(previous.content, next.content),
    ...(next.currentPoint && previous.currentPoint !== next.currentPoint
      ? [next.currentPoint]
      : []),
  ];
  return changedPoints.some(
    (point) => !isInsidePlot(projectPoint(point, projection), NOMINAL_SIZE),
  );
}

/** The visible range of the chart. `subject` must keep its identity while its fields do. */
export function useChartView(subject: ChartSubject): ChartViewControls {
  const [state, setState] = useState(() => ({ subject, view: fitSubject(subject) }));
  if (state.subject !== subject) {
    setState({
      subject,
      view: needsNewView(state.view, state.subject, subject) ? fitSubject(subject) : state.view,
    });
  }
  const setView = useCallback(
    (view: ChartView) => setState((previous) => ({ ...previous, view })),
    [],
  );
  return { view: state.view, setView, fitData: () => setView(fitSubject(subject)) };
}
