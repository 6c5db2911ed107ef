import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { createDeviceLocale, createFakeServices } from '../dev/fakes/fakeServices';
import { storeSample } from '../dev/samples/sampleStorage';
import { AppStoreContext } from '../src/hooks/useAppStore';
import { createAppStore } from '../src/store/createAppStore';

const CHART_SIZE = { width: 390, height: 560 };

/** Runs pending promises and timers, and lays out charts, which Jest does not do by itself. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(50));
  for (const frame of screen.queryAllByTestId('chart-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...CHART_SIZE } } });
  }
}

/** Starts the whole app on fake services, as `registerApp` does on a device. */
export async function renderApp({
  url = '/',
  locale = 'en-GB',
  sample = {},
  onCommit = () => undefined,
  ...overrides
} = {}) {
  const services = createFakeServices({
    storage: storeSample(sample),
    deviceLocales: [createDeviceLocale(locale)],
    ...overrides,
  });
  const store = createAppStore(services);
  await store.actions.hydrateStore();

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppStoreContext.Provider value={store}>
        <Profiler id="app" onRender={onCommit}>
          {children}
        </Profiler>
      </AppStoreContext.Provider>
    ),
  });
  act(() => void store.actions.checkEntitlement());
  await flushUpdates();
  return { services, store };
}

export async function restartApp({ storage }, options = {}) {
  await flushUpdates();
  screen.unmount();
  return renderApp({ storage, ...options });
}

/** Finds a control by its accessibility label or, failing that, its text. The last match is topmost. */
export function getControl(name) {
  return screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
}

export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await flushUpdates();
  }
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates();
}

export function getField(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

/** Types each text into the field with that label. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(getField(label), text);
  await flushUpdates();
}

export async function submitField(label) {
  fireEvent(getField(label), 'submitEditing');
  await flushUpdates();
}

/** Changes the selector that shows `currentLabel`, in the English interface. */
export function selectProperty(currentLabel, propertyName) {
  return pressControls(`Change property: ${currentLabel}`, new RegExp(`^${propertyName}, `));
}

/** Asserts that figures are on screen, each written as "Label: value unit". */
export function expectFigures(...figures) {
  for (const figure of figures) expect(screen.getAllByLabelText(figure)).not.toHaveLength(0);
}

/** The number of the first figure labeled `label`, in the English interface. */
export function readFigure(label) {
  const { props } = screen.getAllByLabelText(new RegExp(`^${label}: [−\\d]`))[0];
  const [number] = (props.accessibilityLabel ?? props['aria-label'])
    .slice(label.length + 2)
    .split(' ');
  return Number(number.replace('−', '-').replace(/,/g, ''));
}

/** The texts that the visible charts draw. */
export function listChartTexts() {
  return screen
    .getAllByTestId('chart-frame')
    .flatMap((frame) => frame.findAll((element) => element.type === 'RNSVGTSpan'))
    .map((element) => element.props.content);
}

export async function saveState(label, dryBulb, humidity) {
  await openTab('Calculator');
  await fillFields({ 'Dry bulb': dryBulb, 'Relative humidity': humidity });
  await pressControls('Save state');
  await fillFields({ Label: label });
  await pressControls('Save');
}
