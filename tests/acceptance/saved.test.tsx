import { fireEvent, screen } from 'expo-router/testing-library';
import { createOfficeSample, createSurveySample } from '../../dev/samples/sampleProjects';
import { createSampleStorage } from '../../dev/samples/sampleStorage';
import { COLORS } from '../../src/constants/theme';
import * as airText from '../../src/lib/i18n/airText';
import {
  expectFigures,
  fillFields,
  getControl,
  getField,
  openTab,
  pressControls,
  renderApp,
  restartApp,
  saveState,
  selectProperty,
  flushUpdates,
  submitField,
} from '../renderApp';

const renderOffice = (options) =>
  renderApp({ url: '/saved', sample: createOfficeSample(), ...options });

async function changePressure(text) {
  await openTab('Settings');
  await fillFields({ Pressure: text });
  await submitField('Pressure');
}

describe('states', () => {
  test('a fresh install shows the empty message', async () => {
    await renderApp({ url: '/saved' });
    expect(
      screen.getByText('No saved states yet — save one from the Calculator.'),
    ).toBeOnTheScreen();
  });

  test('Save is disabled while the input is invalid', async () => {
    await renderApp();
    await fillFields({ 'Relative humidity': '101' });
    expect(getControl('Save state')).toBeDisabled();
  });

  test('a saved state leads to Saved and survives a restart', async () => {
    const { services } = await renderApp();
    await saveState('Dry air', '20', '0');
    expect(screen).toHavePathname('/saved');
    await restartApp(services, { url: '/saved' });
    expectFigures('Dry air, 20.0 °C · 0.0 % RH');
  });

  test.each([
    ['  ', 'Enter at least one character.'],
    ['x'.repeat(41), 'Use at most 40 characters. This has 41.'],
  ])('the label "%s" cannot be saved', async (label, message) => {
    await renderApp();
    await pressControls('Save state');
    await fillFields({ Label: label });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });

  test('closing the label sheet asks before it discards typed text', async () => {
    await renderApp();
    await pressControls('Save state');
    await fillFields({ Note: 'By the window' });
    await pressControls('Close', 'Cancel');
    expect(getField('Note')).toHaveDisplayValue('By the window');
  });

  test('the row menu edits the label', async () => {
    await renderOffice();
    await pressControls('Actions: Outdoor air', 'Edit label and note');
    await fillFields({ Label: 'Roof' });
    await pressControls('Save');
    expectFigures('1, Roof');
  });

  test('numbers close up after a delete by swipe', async () => {
    await renderOffice();
    fireEvent.press(screen.getByLabelText('Delete: Outdoor air', { includeHiddenElements: true }));
    await flushUpdates();
    await pressControls('Delete');
    expectFigures('1, Return air, level 3', '3, Coil leaving');
  });

  test('the detail shows the note and opens the state in the Calculator', async () => {
    await renderOffice();
    await pressControls(/^Outdoor air, /);
    expect(screen.getByText(/North side of the roof/)).toBeOnTheScreen();
    await pressControls('Open in Calculator');
    expect(getField('Dry bulb')).toHaveDisplayValue('35');
  });

  test('a long list can be searched', async () => {
    await renderApp({ url: '/saved', sample: createSurveySample(60) });
    await fillFields({ Search: 'room 158' });
    expect(screen.getAllByRole('checkbox')).toEqual([getControl('58, Room 158')]);
  });

  test('switching units and back leaves the stored states unchanged', async () => {
    const { services } = await renderOffice({ url: '/settings' });
    const expected = services.storage.items.get('dewcurve/states');
    await pressControls('I-P (US)');
    await openTab('Saved');
    expectFigures('Outdoor air, 95.0 °F · 40.0 % RH');
    await openTab('Settings');
    await pressControls('SI (metric)');
    expect(services.storage.items.get('dewcurve/states')).toBe(expected);
  });

  test('typing in the Calculator renders no list row', async () => {
    await renderOffice();
    await openTab('Calculator');
    const summarizeState = jest.spyOn(airText, 'summarizeState');
    await fillFields({ 'Dry bulb': '26' });
    expect(summarizeState).not.toHaveBeenCalled();
  });

  test('a failed write keeps the state on screen, and Retry stores it', async () => {
    const { services } = await renderApp();
    services.storage.remainingWriteCount = 0;
    await saveState('Lobby', '22', '45');
    expectFigures('1, Lobby');
    services.storage.remainingWriteCount = Infinity;
    await pressControls('Retry');
    expect(services.storage.items.get('dewcurve/states')).toContain('Lobby');
  });

  test('a failed read says so, and Retry shows the states', async () => {
    const storage = createSampleStorage('office', 'read');
    await renderApp({ url: '/saved', storage });
    expect(screen.getByText(/^Stored data could not be read \(states\)/)).toBeOnTheScreen();
    storage.unreadableKeys.clear();
    await pressControls('Retry');
    expectFigures('1, Outdoor air');
  });
});

describe('Compare', () => {
  test('an increase is red and a decrease is blue', async () => {
    await renderOffice();
    await pressControls('3, Coil entering', '4, Coil leaving', 'Compare');
    expect(screen.getByText('+45.0')).toHaveStyle({ color: COLORS.light.increase });
    expect(screen.getByText('−14.0')).toHaveStyle({ color: COLORS.light.decrease });
  });

  test('a difference below display resolution is grey', async () => {
    await renderOffice();
    await pressControls('Compare', /^Return air/, /^Coil entering/, 'Compare');
    expect(screen.getByText('0.0')).toHaveStyle({ color: COLORS.light.onSurfaceVariant });
  });

  test('swapping the columns reverses the sign of a difference in °F', async () => {
    await renderOffice({ locale: 'en-US' });
    await pressControls('3, Coil entering', '4, Coil leaving', 'Compare', 'Swap columns');
    expectFigures('Dry bulb, °F: 55.4; 80.6; +25.2');
  });
});

describe('projects', () => {
  test('a new project starts empty at its own altitude', async () => {
    await renderOffice();
    await pressControls(/^Project: /, 'New project', 'Altitude');
    await fillFields({ Name: 'Bogotá', Altitude: '2,640' });
    await pressControls('Save');
    expectFigures('Project: Bogotá, 2,640 m');
    expect(screen.getByText(/^No saved states yet/)).toBeOnTheScreen();
  });

  test('a pressure change says how many records it would change', async () => {
    await renderOffice();
    await changePressure('84');
    expect(screen.getByText(/States: 4, results: 5\./)).toBeOnTheScreen();
  });

  test('a new project instead leaves the first one at its pressure', async () => {
    await renderOffice();
    await changePressure('84');
    await pressControls('Start a new project');
    await openTab('Saved');
    await pressControls('Project: Office AHU (2), 84 kPa', 'Office AHU');
    expectFigures('Project: Office AHU, 101.325 kPa', '1, Outdoor air');
  });

  test('a state without a solution is flagged, and returns with the pressure', async () => {
    await renderApp();
    await selectProperty('Relative humidity', 'Specific volume');
    await pressControls('Save state', 'Save');
    await changePressure('105');
    await pressControls('Recalculate');
    await openTab('Saved');
    expectFigures('State 1, No solution at this pressure');
    await openTab('Settings');
    await pressControls('Reset to sea level', 'Recalculate');
    await openTab('Saved');
    expectFigures('State 1, 25.0 °C · 50.0 % RH');
  });

  test('a duplicate has the same states', async () => {
    await renderOffice();
    await pressControls(/^Project: /, 'Duplicate project', 'Close');
    expectFigures(/^Project: Office AHU \(2\)/, '4, Coil leaving');
  });

  test('deleting says what goes with the project, and the last one cannot be deleted', async () => {
    await renderOffice();
    await pressControls(/^Project: /, 'Delete project');
    expect(screen.getByText(/States: 4, results: 5, own limits: 1, reports: 0/)).toBeOnTheScreen();
    await pressControls('Delete');
    expect(screen.queryByText('Delete project')).toBeNull();
  });
});
