import { screen } from 'expo-router/testing-library';
import { createOfficeSample } from '../../dev/samples/sampleProjects';
import { expectWithin } from '../fixtures/air';
import {
  expectFigures,
  fillFields,
  getControl,
  listChartTexts,
  openTab,
  pressControls,
  readFigure,
  renderApp,
  selectProperty,
} from '../renderApp';

async function checkRoom(checkName, dryBulb, humidity, options) {
  await renderApp({ url: '/tools/room', ...options });
  await pressControls(checkName);
  await fillFields({ 'Room air, Dry bulb': dryBulb, 'Room air, Relative humidity': humidity });
}

describe('Room check', () => {
  test('comfort gives the PMV of ISO 7730 and names the standard', async () => {
    await checkRoom('Comfort', '27', '60');
    // 0.04 m/s at 1.2 met is the table's relative air speed of 0.1 m/s.
    await fillFields({ Activity: '1.2', 'Air speed': '0.04' });
    expectWithin(readFigure('PMV'), 0.77, 0.02);
    expect(screen.getByText(/^Too warm: PMV is 0\.2\d above \+0\.50/)).toBeOnTheScreen();
    expect(screen.getByText('ISO 7730:2005')).toBeOnTheScreen();
  });

  test('a clothing preset changes the verdict', async () => {
    await checkRoom('Comfort', '21.5', '50');
    expect(screen.getByText('Outside')).toBeOnTheScreen();
    await pressControls('Winter');
    expect(screen.getByText('Inside')).toBeOnTheScreen();
  });

  test('comfort outside the range of validity says so', async () => {
    await checkRoom('Comfort', '34', '30');
    expect(
      screen.getByText('Air temperature is outside the model’s range of validity, 10 °C to 30 °C.'),
    ).toBeOnTheScreen();
  });

  test('a server inlet at 26 °C and 55 % is outside Recommended on dew point', async () => {
    await checkRoom('Data center', '26', '55');
    expect(screen.getByText('Outside: dew point is 1.3 K above 15 °C')).toBeOnTheScreen();
  });

  test('own limits are created and then decide the verdict', async () => {
    await checkRoom('Own limits', '21', '45');
    await pressControls('New limits');
    await fillFields({ Name: 'Archive', 'Dry bulb, Maximum': '20' });
    await pressControls('Save');
    expect(screen.getByText('Outside: dry bulb is 1.0 K above 20 °C')).toBeOnTheScreen();
  });

  test('a check of another type does not depend on the limits that were selected before', async () => {
    await checkRoom('Own limits', '21', '45', { sample: createOfficeSample() });
    await pressControls('Plants', 'Save to report', 'Save');
    await openTab('Tools');
    await pressControls('Own limits', 'Actions: Archive', 'Delete');
    expect(screen.getByText('This can’t be undone.')).toBeOnTheScreen();
  });

  test('a minimum above the maximum cannot be saved', async () => {
    await checkRoom('Own limits', '21', '45');
    await pressControls('New limits');
    await fillFields({ 'Dry bulb, Minimum': '22', 'Dry bulb, Maximum': '20' });
    expect(getControl('Save')).toBeDisabled();
  });

  test('a surface between the two limits has a mold risk', async () => {
    await checkRoom('Surface', '20', '50');
    await fillFields({ 'Surface temperature': '11' });
    expectFigures('Condensation below: 9.3 °C', 'Mold risk below: 12.6 °C');
    expect(screen.getByText('Mold risk')).toBeOnTheScreen();
  });

  test('a leaf temperature gives the deficit at the leaf', async () => {
    await checkRoom('Plants', '26', '65');
    await fillFields({ 'Leaf temperature': '24' });
    expectFigures('Leaf VPD: 0.80 kPa', 'Air VPD: 1.18 kPa');
  });

  test('the zones are layers of the chart', async () => {
    await renderApp({ url: '/chart', sample: createOfficeSample() });
    await pressControls(
      'Layers',
      'Comfort zone',
      'Data-center zone',
      'Own limits',
      'Mollier h-x',
      'Close',
    );
    expect(listChartTexts()).toEqual(expect.arrayContaining(['Comfort', 'Recommended', 'Archive']));
  });
});

describe('from the Calculator', () => {
  test('More properties gives the saturation pressure of the ASHRAE table', async () => {
    await renderApp();
    await pressControls('More properties');
    expectFigures(/^Saturation pressure: 3\.169/);
  });

  test('the worked steps substitute the entered numbers', async () => {
    await renderApp();
    await pressControls('How this was calculated');
    expect(screen.getByText(/^= 0\.5 · 3\.169\d+$/)).toBeOnTheScreen();
  });

  test('the worked steps say that a pair without dry bulb needs iteration', async () => {
    await renderApp();
    await selectProperty('Dry bulb', 'Enthalpy');
    await pressControls('How this was calculated');
    expect(screen.getByText(/finds the dry bulb at which both inputs/)).toBeOnTheScreen();
  });

  test('the worked steps show the conversion from the entered unit', async () => {
    await renderApp({ url: '/settings' });
    await pressControls('I-P (US)');
    await openTab('Calculator');
    await pressControls('How this was calculated');
    expect(screen.getByText('Dry bulb: 77 °F')).toBeOnTheScreen();
    expect(screen.getByText('T = 25 °C')).toBeOnTheScreen();
  });
});
