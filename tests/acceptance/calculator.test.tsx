import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createFakeEntitlement } from '../../dev/fakes/entitlement';
import * as stateDraft from '../../src/lib/units/stateDraft';
import {
  expectFigures,
  fillFields,
  getControl,
  getField,
  openTab,
  pressControls,
  renderApp,
  restartApp,
  selectProperty,
  flushUpdates,
  submitField,
} from '../renderApp';

describe('Calculator', () => {
  test('25 °C and 50 % give the published properties', async () => {
    await renderApp();
    await fillFields({ 'Dry bulb': '25', 'Relative humidity': '50' });
    expectFigures(
      'Humidity ratio: 9.88 g/kg',
      'Dew point: 13.9 °C',
      'Wet bulb: 17.9 °C',
      'Enthalpy: 50.3 kJ/kg',
    );
  });

  test('dew point is not offered after humidity ratio', async () => {
    await renderApp();
    await selectProperty('Dry bulb', 'Humidity ratio');
    await pressControls('Change property: Relative humidity');
    expect(screen.getAllByRole('radio')).toHaveLength(6);
    expect(screen.queryByText('Dew point')).toBeNull();
  });

  test('95 °C shows a range error and disables Save', async () => {
    await renderApp();
    await fillFields({ 'Dry bulb': '95' });
    expect(screen.getByText('Dry bulb can’t be above 90.0 °C.')).toBeOnTheScreen();
    expect(getControl('Save state')).toBeDisabled();
  });

  test('a dew point above the dry bulb shows an error and no results', async () => {
    await renderApp();
    await selectProperty('Relative humidity', 'Dew point');
    await fillFields({ 'Dry bulb': '15', 'Dew point': '20' });
    expect(screen.getByText('Dew point can’t be above the dry bulb, 15.0 °C.')).toBeOnTheScreen();
    expectFigures('Enthalpy: — kJ/kg');
  });

  test('the sign button starts a negative number without an error', async () => {
    await renderApp();
    await fillFields({ 'Dry bulb': '' });
    await pressControls('Change sign: Dry bulb');
    expect(getField('Dry bulb')).toHaveDisplayValue('−');
    expect(screen.queryByText(/Enter a plain number/)).toBeNull();
  });

  test('changing both selectors keeps the state, and an ill-conditioned pair shows its range', async () => {
    await renderApp();
    await selectProperty('Dry bulb', 'Wet bulb');
    await selectProperty('Relative humidity', 'Enthalpy');
    expectFigures('Dry bulb: 25.0 °C');
    expect(screen.getByText('Dry bulb is only known to ±6.7 °C from this pair.')).toBeOnTheScreen();
  });

  test('tapping a result makes it an input', async () => {
    await renderApp();
    await pressControls('Wet bulb: 17.9 °C');
    expect(getField('Wet bulb')).toHaveDisplayValue('17.9');
  });

  test('a long press copies the results', async () => {
    const copyText = jest.fn();
    await renderApp({ copyText });
    fireEvent(getControl('Wet bulb: 17.9 °C'), 'longPress');
    await flushUpdates();
    expect(copyText).toHaveBeenCalledWith(
      expect.stringMatching(/Wet bulb 17\.9\s°C\n[^]*Pressure 101\.325\skPa/),
    );
  });

  test('RH below freezing names its convention and the other one', async () => {
    await renderApp();
    await fillFields({ 'Dry bulb': '-20' });
    expectFigures('RH over ice: 50.0 %');
    expect(
      screen.getByText(/^Equals 41\.\d % RH over water, as the Magnus method reads it/),
    ).toBeOnTheScreen();
  });

  test('the last inputs survive a restart', async () => {
    const { services } = await renderApp();
    await fillFields({ 'Dry bulb': '31,5' });
    await restartApp(services);
    expect(getField('Dry bulb')).toHaveDisplayValue('31.5');
  });

  test('a rendering error shows the recovery screen, and Retry returns with the inputs', async () => {
    await renderApp();

    const evaluate = jest.spyOn(stateDraft, 'evaluateStateDraft').mockImplementation(() => {
      throw new Error('Simulated rendering error');
    });
    await fillFields({ 'Dry bulb': '30' });
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
    evaluate.mockRestore();
    jest.mocked(console.error).mockClear();
    await pressControls('Retry');
    expectFigures('Dry bulb: 30.0 °C');
  });
});

test('while the keyboard is open, a tool shows its result and Done above it', async () => {
  const keyboardState = jest.mocked(useKeyboardState);
  const closedKeyboard = keyboardState.getMockImplementation();
  keyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 291 }));
  await renderApp({ url: '/tools/coil' });
  keyboardState.mockImplementation(closedKeyboard);
  expect(screen.getByText('Total cooling 32.33 kW')).toBeOnTheScreen();
  expect(getControl('Done')).toBeOnTheScreen();
});

describe('Settings', () => {
  test('°F and atm convert every display', async () => {
    await renderApp({ url: '/settings' });
    await pressControls('Temperature, °C', '°F', 'Pressure, kPa', 'atm');
    await openTab('Calculator');
    expectFigures('Dry bulb: 77.0 °F', 'Dew point: 57.0 °F', 'Project: My project, 1 atm');
  });

  test('a German device starts in German', async () => {
    await renderApp({ locale: 'de-DE' });
    expectFigures('Taupunkt: 13,9 °C');
  });

  test('a US device starts in I-P units', async () => {
    await renderApp({ locale: 'en-US' });
    expectFigures('Humidity ratio: 69.2 gr/lb');
  });

  test('a language change applies at once', async () => {
    await renderApp({ url: '/settings' });
    await pressControls('Language, English', '日本語');
    expect(screen.getByRole('tab', { name: '設定' })).toBeOnTheScreen();
  });

  test('a pressure applies on submitField, not while it is typed', async () => {
    const { store } = await renderApp({ url: '/settings' });
    await fillFields({ Pressure: '82.5' });
    expect(store.getState().collections.projects[0].pressureKPa).toBe(101.325);
    await submitField('Pressure');
    await openTab('Calculator');
    expectFigures('Humidity ratio: 12.18 g/kg');
  });

  test('1013 kPa is a range error and recomputes nothing', async () => {
    await renderApp({ url: '/settings' });
    await fillFields({ Pressure: '1013' });
    await submitField('Pressure');
    expect(screen.getByText('Pressure: Enter a value from 50 kPa to 110 kPa.')).toBeOnTheScreen();
    await openTab('Calculator');
    expectFigures('Humidity ratio: 9.88 g/kg');
  });

  test('About states that no data is collected', async () => {
    await renderApp({ url: '/settings' });
    await pressControls('About');
    expect(screen.getByText('No data is collected')).toBeOnTheScreen();
  });
});

describe('purchase gate', () => {
  test('a purchase unlocks the app', async () => {
    await renderApp({ entitlement: createFakeEntitlement('locked') });
    await pressControls('Unlock');
    expectFigures('Dry bulb: 25.0 °C');
  });

  test('a refused purchase stays locked and shows the reason', async () => {
    await renderApp({ entitlement: createFakeEntitlement('refused') });
    await pressControls('Unlock');
    expect(
      screen.getByText('The store refused the purchase: The payment was declined.'),
    ).toBeOnTheScreen();
  });

  test('an unreachable store keeps the last known state until Retry succeeds', async () => {
    const { services } = await renderApp();
    const entitlement = createFakeEntitlement('unreachable');
    await restartApp(services, { entitlement });
    expect(screen.getByText(/Dewcurve stays unlocked/)).toBeOnTheScreen();
    entitlement.mode = 'unlocked';
    await pressControls('Retry');
    expect(screen.queryByText(/Dewcurve stays unlocked/)).toBeNull();
  });

  test('a store that does not answer counts as unreachable after the timeout', async () => {
    await renderApp({ entitlement: createFakeEntitlement('slow') });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText('The store can’t be reached.')).toBeOnTheScreen();
  });
});
