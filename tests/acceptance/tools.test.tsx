import { fireEvent, screen } from 'expo-router/testing-library';
import { createOfficeSample, createWinterSample } from '../../dev/samples/sampleProjects';
import { createAir, expectWithin, expectWithinPercent } from '../fixtures/air';
import {
  expectFigures,
  fillFields,
  getControl,
  getField,
  listChartTexts,
  openTab,
  pressControls,
  readFigure,
  renderApp,
  restartApp,
  selectProperty,
  flushUpdates,
} from '../renderApp';

const COIL_READINGS = {
  'Entering air, Dry bulb': '27',
  'Entering air, Relative humidity': '50',
  'Leaving air, Dry bulb': '13',
  'Leaving air, Relative humidity': '95',
  Airflow: '5,000',
};

describe('Coil', () => {
  test('one tap and five fields give the worked case', async () => {
    await renderApp({ url: '/tools', locale: 'en-GB' });
    await pressControls('Coil');
    await fillFields(COIL_READINGS);
    expect(screen.getByText('Dehumidifying')).toBeOnTheScreen();
    expectFigures(
      'Total cooling: 32.33 kW',
      'SHR: 0.71',
      'Condensate: 13.21 kg/h',
      'ADP: 11.9 °C',
      'Bypass factor: 0.07',
    );
  });

  test('Add to chart shows the arrow with its SHR', async () => {
    await renderApp({ url: '/tools/coil' });
    await fillFields(COIL_READINGS);
    await pressControls('Add to chart', 'Save');
    expect(screen).toHavePathname('/chart');
    expect(listChartTexts()).toContain('SHR 0.71');
  });

  test('a rated capacity gives the percentage delivered', async () => {
    await renderApp({ url: '/tools/coil' });
    await fillFields({ ...COIL_READINGS, 'Rated capacity': '40' });
    expectFigures('Of rated: 81 %');
  });

  test('a heating coil says that it has no apparatus dew point', async () => {
    await renderApp({ url: '/tools/coil' });
    await fillFields({ 'Leaving air, Dry bulb': '40', 'Leaving air, Relative humidity': '24' });
    expect(screen.getByText(/this coil heats the air/)).toBeOnTheScreen();
  });

  test('an airflow that is zero, negative or absurd gets an error and no result', async () => {
    await renderApp({ url: '/tools/coil' });
    for (const airflow of ['0', '-5', '99999999']) {
      await fillFields({ Airflow: airflow });
      expect(
        screen.getByText('Airflow: Enter a value from 1 m³/h to 2,000,000 m³/h.'),
      ).toBeOnTheScreen();
      expectFigures('Sensible: — kW');
    }
  });

  test('the pair last used survives a restart', async () => {
    const { services } = await renderApp({ url: '/tools/coil' });
    await selectProperty('Entering air, Relative humidity', 'Wet bulb');
    await restartApp(services, { url: '/tools/coil' });
    expect(getField('Entering air, Wet bulb')).toBeOnTheScreen();
  });

  test('typed text is still there after leaving the tool', async () => {
    await renderApp({ url: '/tools/coil' });
    await fillFields({ Airflow: '12abc' });
    await pressControls('Back', 'Coil');
    expect(getField('Airflow')).toHaveDisplayValue('12abc');
  });
});

describe('Load', () => {
  test('saved states can be picked as supply and return', async () => {
    await renderApp({ url: '/tools/load', sample: createOfficeSample() });
    await pressControls(
      'From Saved: Return air',
      'Coil entering',
      'From Saved: Supply air',
      'Coil leaving',
    );
    expectFigures('Total cooling: 32.33 kW', 'Moisture removal: 13.21 kg/h');
  });

  test('warm, humid supply air is heating with moisture addition', async () => {
    await renderApp({ url: '/tools/load' });
    await fillFields({ 'Supply air, Dry bulb': '35', 'Supply air, Relative humidity': '35' });
    expectFigures(/^Total heating: \d/, /^Moisture addition: \d/, 'Condensate: 0.00 L/h');
  });

  test('standard air has a mass flow of 1.204 kg per m³', async () => {
    await renderApp({ url: '/tools/load' });
    await fillFields({ Airflow: '3600' });
    await pressControls('Standard air');
    expectFigures('Dry-air flow: 1.204 kg/s');
  });

  test('the unit toggle converts the airflow and keeps the load', async () => {
    await renderApp({ url: '/tools/load' });
    await fillFields({ Airflow: '1699' });
    const expected = readFigure('Total cooling');
    await pressControls('CFM');
    expect(getField('Airflow')).toHaveDisplayValue('1000');
    expect(readFigure('Total cooling')).toBe(expected);
  });
});

describe('Mix', () => {
  const outdoorAir = createAir({ tdb: 35, rh: 0.4 });
  const returnAir = createAir({ tdb: 24, rh: 0.5 });

  test('the mixed humidity ratio is the weighted mean', async () => {
    await renderApp({ url: '/tools/mix' });
    await fillFields({
      'Outdoor air, Dry bulb': '35',
      'Outdoor air, Relative humidity': '40',
      'Outdoor air by mass': '30',
    });
    expectWithin(
      readFigure('Humidity ratio'),
      1000 * (0.3 * outdoorAir.w + 0.7 * returnAir.w),
      0.005,
    );
  });

  test('the slider sets the percentage field', async () => {
    await renderApp({ url: '/tools/mix' });
    fireEvent(screen.getByTestId('outdoor-share-slider'), 'valueChange', 57);
    await flushUpdates();
    expect(getField('Outdoor air by mass')).toHaveDisplayValue('57');
  });

  test('two airflows are converted to dry-air mass', async () => {
    await renderApp({ url: '/tools/mix' });
    await pressControls('Two airflows');
    await fillFields({ 'Outdoor airflow': '1000', 'Return airflow': '1000' });
    expectWithinPercent(
      readFigure('Outdoor air by mass'),
      (100 * returnAir.v) / (outdoorAir.v + returnAir.v),
      0.2,
    );
  });

  test('an error in a hidden field does not block the result', async () => {
    await renderApp({ url: '/tools/mix' });
    await fillFields({ 'Outdoor air by mass': '300' });
    await pressControls('Two airflows');
    expect(getControl('Save mixed state')).toBeEnabled();
  });

  test('fog is a result with its condensed water', async () => {
    await renderApp({ url: '/tools/mix' });
    await fillFields({
      'Outdoor air, Relative humidity': '90',
      'Outdoor air, Dry bulb': '-20',
      'Return air, Relative humidity': '60',
      'Outdoor air by mass': '50',
    });
    expect(screen.getByText('Fog')).toBeOnTheScreen();
    expectFigures('Condensed: 0.79 g/kg');
  });

  test('Save mixed state stores a state and a result', async () => {
    await renderApp({ url: '/tools/mix' });
    await pressControls('Save mixed state', 'Save');
    expectFigures('1, Mix 1');
    await pressControls('Results');
    expectFigures(/^Mix 1, Mixed air 27\.3/);
  });
});

describe('outdoor-air fraction', () => {
  test('95, 75 and 79 °F give 20 ± 3 % and the outdoor airflow', async () => {
    await renderApp({ url: '/tools/outdoor-air', locale: 'en-US' });
    await fillFields({
      'Outdoor air': '95',
      'Return air': '75',
      'Mixed air': '79',
      'Supply airflow': '4,000',
    });
    expectFigures('Outdoor-air fraction: 20 % ± 3 %', 'Outdoor airflow: 800 CFM');
  });

  test('CO₂ readings work as the tracer', async () => {
    await renderApp({ url: '/tools/outdoor-air' });
    await pressControls('CO₂');
    await fillFields({ 'Outdoor air': '400', 'Return air': '1,200', 'Mixed air': '1000' });
    expect(readFigure('Outdoor-air fraction')).toBe(25);
  });

  test('a mixed reading outside the other two says so', async () => {
    await renderApp({ url: '/tools/outdoor-air' });
    await fillFields({ 'Mixed air': '20' });
    expect(screen.getByText(/must lie between the other two/)).toBeOnTheScreen();
  });
});

describe('results in Saved', () => {
  const renderResults = () =>
    renderApp({ url: '/saved?section=results', sample: createOfficeSample() });

  test('a result reopens in its tool and can be updated', async () => {
    await renderResults();
    await pressControls(/^Cooling coil CC-1, /);
    await fillFields({ Airflow: '10000' });
    await pressControls('Update');
    expectFigures(/^Cooling coil CC-1, Total cooling 64\.6/);
  });

  test('a tool opened from the list does not offer to update an earlier result', async () => {
    await renderResults();
    await pressControls(/^Cooling coil CC-1, /, 'Back', 'Coil');
    expect(screen.queryByText('Update')).toBeNull();
  });

  test('a result whose state has no solution shows as unavailable', async () => {
    await renderApp({ url: '/saved?section=results', sample: createWinterSample() });
    expectFigures('Earlier load, Unavailable: one of its states has no solution');
  });

  test('a result can be renamed', async () => {
    await renderResults();
    await pressControls('Actions: Mixing box', 'Edit label and note');
    await fillFields({ Label: 'Economizer' });
    await pressControls('Save');
    expectFigures(/^Economizer, /);
  });

  test('a result can be deleted', async () => {
    await renderResults();
    await pressControls('Actions: Mixing box', 'Delete', 'Delete');
    expect(screen.queryByText('Mixing box')).toBeNull();
  });

  test('deleting a state names its dependents and deletes them too', async () => {
    await renderResults();
    await pressControls('States', 'Actions: Coil leaving', 'Delete');
    expect(screen.getByText(/• Cooling coil CC-1/)).toBeOnTheScreen();
    await pressControls('Delete');
    await openTab('Chart');
    expect(listChartTexts()).not.toContain('SHR 0.71');
  });
});
