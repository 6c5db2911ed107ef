import { screen } from 'expo-router/testing-library';
import { expectWithinPercent } from '../fixtures/air';
import {
  expectFigures,
  fillFields,
  getControl,
  openTab,
  pressControls,
  readFigure,
  renderApp,
} from '../renderApp';

const renderAirHandler = () => renderApp({ url: '/tools/air-handler' });
const SUMMER = 'Summer cooling with reheat';
const WINTER = 'Winter heat recovery with humidification';

test('the winter air handler, built step by step, gives the worked figures', async () => {
  await renderAirHandler();
  await fillFields({
    'Starting air, Relative humidity': '90',
    'Starting air, Dry bulb': '-12',
    'Supply airflow': '5000',
  });
  await pressControls('Add step', 'Heating coil');
  await fillFields({ '1. Heating coil, Leaving temperature': '-5' });
  expectWithinPercent(readFigure('Duty'), 11.8, 0.5);

  await pressControls('Add step', 'Heat recovery');
  await fillFields({
    '2. Heat recovery, Sensible effectiveness': '75',
    'Extract air, Dry bulb': '22',
    'Extract air, Relative humidity': '40',
  });
  expectWithinPercent(readFigure('Recovered'), 34.1, 0.5);

  await pressControls('Add step', 'Heating coil');
  await fillFields({ '3. Heating coil, Leaving temperature': '22' });
  expectWithinPercent(readFigure('Heating') - readFigure('Duty'), 11.4, 0.5);

  await pressControls('Add step', 'Steam humidifier', 'Target humidity ratio');
  await fillFields({ '4. Steam humidifier, Target humidity ratio': '6.56' });
  expectWithinPercent(readFigure('Steam flow'), 32.3, 0.5);
});

test('an air handler without steps cannot be saved', async () => {
  await renderAirHandler();
  expect(getControl('Add to chart')).toBeDisabled();
});

test('an unreachable target explains itself; earlier steps keep their results and later ones wait', async () => {
  await renderAirHandler();
  await pressControls(SUMMER);
  await fillFields({ '3. Heating coil, Leaving temperature': '10' });
  expect(
    screen.getByText('The air already enters at 13.0 °C. A heating coil can’t cool it.'),
  ).toBeOnTheScreen();
  expectFigures(/^2\. Cooling coil, Leaving air: 13\.0/);
  expect(screen.getAllByText(/^Waiting for valid inputs/)).toHaveLength(2);
});

test('recovery without preheat warns of frost', async () => {
  await renderAirHandler();
  await pressControls(WINTER);
  await fillFields({ '2. Heat recovery, Sensible effectiveness': '90' });
  await pressControls('Actions: 1. Heating coil', 'Delete', 'Delete');
  expect(screen.getByText('Frost risk')).toBeOnTheScreen();
});

test('a step can be moved', async () => {
  await renderAirHandler();
  await pressControls(SUMMER, 'Actions: 4. Fan', 'Move up');
  expectFigures('Actions: 3. Fan', 'Actions: 4. Heating coil');
});

test('a second Mix is not offered', async () => {
  await renderAirHandler();
  await pressControls(SUMMER, 'Add step');
  expect(screen.queryByLabelText('Mix')).toBeNull();
});

test('an intermediate state can be saved', async () => {
  await renderAirHandler();
  await pressControls(SUMMER, 'Actions: 2. Cooling coil', 'Save leaving state', 'Save');
  await openTab('Saved');
  expectFigures(/^Cooling coil, 13\.0/);
});
