import { fireEvent, screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';
import { createOfficeSample } from '../../dev/samples/sampleProjects';
import * as geometry from '../../src/lib/chart/geometry';
import { isInsidePlot, projectPoint } from '../../src/lib/chart/projection';
import { moveFinger, performGesture } from '../chartGestures';
import { createAir, expectWithin } from '../fixtures/air';
import {
  expectFigures,
  fillFields,
  getControl,
  getField,
  listChartTexts,
  openTab,
  pressControls,
  renderApp,
  restartApp,
  saveState,
  flushUpdates,
} from '../renderApp';

const buildChartGeometry = jest.spyOn(geometry, 'buildChartGeometry');

/** The latest geometry of the Chart screen. */
function getGeometry() {
  return buildChartGeometry.mock.results
    .map(({ value }) => value)
    .findLast(({ axisShapes }) => axisShapes.length > 0);
}

const getPixel = (point) => projectPoint(point, getGeometry().projection);
const getView = () => getGeometry().projection.view;
const getTemperatureSpan = () => getView().temperatureMax - getView().temperatureMin;
const readReadout = (label) =>
  screen.getByLabelText(label).props['aria-valuetext'].replace(/\s/, ' ');
const renderChart = (options) => renderApp({ url: '/chart', ...options });

test('a fresh install has no numbered points', async () => {
  await renderChart();
  expect(getGeometry().markers).toEqual([]);
});

test('saved states are numbered in creation order', async () => {
  await renderChart({ sample: createOfficeSample() });
  expect(getGeometry().markers.map(({ text, point }) => [text, point.tdb])).toEqual([
    ['1', 35],
    ['2', 24],
    ['3', 27],
    ['4', 13],
  ]);
});

test.each(['Psychrometric', 'Mollier h-x'])(
  'a drag in the %s layout gives the readout and the Calculator the same numbers',
  async (layout) => {
    await renderChart();
    await pressControls('Layers', layout, 'Close');
    await performGesture('chart-drag', [
      getPixel({ tdb: 26, w: 0.009 }),
      getPixel({ tdb: 30.04, w: 0.006492 }),
    ]);
    expect([readReadout('Dry bulb'), readReadout('Humidity ratio')]).toEqual([
      '30.0 °C',
      '6.49 g/kg',
    ]);
    await openTab('Calculator');
    expect([getField('Dry bulb').props.value, getField('Humidity ratio').props.value]).toEqual([
      '30',
      '6.49',
    ]);
  },
);

test('the readout follows the finger', async () => {
  await renderChart();
  await moveFinger(getPixel({ tdb: 20, w: 0.005 }));
  expect(readReadout('Dry bulb')).toBe('20.0 °C');
});

test('a drag renders no static layer and writes nothing', async () => {
  const { store } = await renderChart({ sample: createOfficeSample() });
  const renderPath = jest.spyOn(Path.prototype, 'render');
  const handleStoreChange = jest.fn();
  store.subscribe(handleStoreChange);
  for (const tdb of [20, 22, 24, 26]) await moveFinger(getPixel({ tdb, w: 0.005 }));
  expect(renderPath).toHaveBeenCalledTimes(0);
  expect(handleStoreChange).toHaveBeenCalledTimes(0);
});

test('a drag beyond saturation stops on the curve with one haptic tick', async () => {
  const playHapticTick = jest.fn();
  await renderChart({ playHapticTick });
  await performGesture(
    'chart-drag',
    [0.005, 0.013, 0.014].map((w) => getPixel({ tdb: 15, w })),
  );
  expectWithin(parseFloat(readReadout('Relative humidity')), 99.95, 0.05);
  expect(playHapticTick).toHaveBeenCalledTimes(1);
});

test('a tap moves the point', async () => {
  await renderChart();
  await performGesture('chart-tap', [getPixel({ tdb: 18, w: 0.004 })]);
  expect(readReadout('Humidity ratio')).toBe('4.00 g/kg');
});

test('a tap on a marker shows its label and values', async () => {
  await renderChart({ sample: createOfficeSample() });
  await performGesture('chart-tap', [getPixel(createAir({ tdb: 35, rh: 0.4 }))]);
  expect(screen.getByText('Outdoor air')).toBeOnTheScreen();
  expectFigures('Relative humidity: 40.0 %');
});

test('a tap on coinciding markers offers each of them', async () => {
  await renderApp();
  await saveState('Morning', '22', '45');
  await saveState('Evening', '22', '45');
  await openTab('Chart');
  await performGesture('chart-tap', [getPixel(createAir({ tdb: 22, rh: 0.45 }))]);
  expectFigures('Morning', 'Evening');
});

test('a pinch zooms on release, and the fit button restores the view', async () => {
  await renderChart();
  const initialSpan = getTemperatureSpan();
  await performGesture(
    'chart-pinch',
    [1, 2].map((scale) => ({ scale, focalX: 150, focalY: 300 })),
  );
  expect(getTemperatureSpan()).toBeCloseTo(initialSpan / 2);
  await pressControls('Fit to data');
  expect(getTemperatureSpan()).toBe(initialSpan);
});

test('a release on the border of a zoomed view keeps the view', async () => {
  await renderChart();
  await pressControls('Zoom in', 'Zoom in');
  const expected = getView();
  for (const x of [-50, 1000])
    await performGesture('chart-drag', [
      { x, y: 1000 },
      { x, y: 1000 },
    ]);
  expect(getView()).toEqual(expected);
});

test('switching a line layer keeps the zoom', async () => {
  await renderChart({ sample: createOfficeSample() });
  await pressControls('Zoom in', 'Zoom in');
  const expected = getView();
  await pressControls('Layers', 'Wet-bulb lines', 'Close');
  expect(getView()).toEqual(expected);
});

test('two fingers pan the view', async () => {
  await renderChart();
  const { temperatureMin } = getView();
  await performGesture(
    'chart-pan',
    [0, -getGeometry().plot.width / 2].map((translationX) => ({ translationX, translationY: 0 })),
  );
  expect(getView().temperatureMin).toBeCloseTo(temperatureMin + getTemperatureSpan() / 2);
});

test('Show on chart brings a distant point into view', async () => {
  await renderChart();
  await openTab('Calculator');
  await fillFields({ 'Dry bulb': '85', 'Relative humidity': '90' });
  await pressControls('Show on chart');
  expect(isInsidePlot(getPixel(createAir({ tdb: 85, rh: 0.9 })), getGeometry().plot)).toBe(true);
});

test('a screen reader can step the point', async () => {
  await renderChart();
  fireEvent(getControl('Dry bulb'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await flushUpdates();
  expect(readReadout('Dry bulb')).toBe('26.0 °C');
});

test('a layer choice survives a restart', async () => {
  const { services } = await renderChart({ sample: createOfficeSample() });
  await pressControls('Coil lines');
  await restartApp(services, { url: '/chart' });
  expect(listChartTexts()).not.toContain('SHR 0.71');
});
