/** Five jobs, each from a fresh install to the shared report. */
import { fillFields, openTab, pressControls, renderApp, selectProperty } from '../renderApp';

/** Returns a function that gives the text of the report that was shared. */
async function installApp(locale) {
  const shareFile = jest.fn();
  const { services } = await renderApp({ locale, shareFile });
  return () =>
    services.contents
      .get(shareFile.mock.lastCall[0])
      .replace(/<[^>]+>/g, ' ')
      .replace(/\s+/g, ' ');
}

test('a rooftop coil in Denver, in I-P units', async () => {
  const readReport = await installApp('en-US');
  await pressControls(/^Project: /, 'My project', 'Altitude');
  await fillFields({ Name: 'Denver RTU', Altitude: '5,280' });
  await pressControls('Save');
  await openTab('Tools');
  await pressControls('Coil');
  await selectProperty('Entering air, Relative humidity', 'Wet bulb');
  await selectProperty('Leaving air, Relative humidity', 'Wet bulb');
  await fillFields({
    'Entering air, Dry bulb': '80',
    'Entering air, Wet bulb': '63',
    'Leaving air, Dry bulb': '55',
    'Leaving air, Wet bulb': '52',
    Airflow: '4000',
  });
  await pressControls('New report', 'Generate PDF');
  for (const expected of [
    'Total cooling 114,400 Btu/h',
    'Sensible 87,200 Btu/h',
    'ADP 48.9 °F',
    '5,280 ft',
  ])
    expect(readReport()).toContain(expected);
});

test('an outdoor-air check', async () => {
  const readReport = await installApp('en-US');
  await openTab('Tools');
  await pressControls('Outdoor-air fraction');
  await fillFields({ 'Outdoor air': '80', 'Return air': '75', 'Mixed air': '76' });
  await pressControls('Save to report', 'Save', 'New report', 'Generate PDF');
  expect(readReport()).toContain('Outdoor-air fraction 20 % (± 13 %)');
});

test('a German winter air handler on the Mollier chart, typed with decimal commas', async () => {
  const readReport = await installApp('de-DE');
  await openTab('Tools');
  await pressControls('RLT-Anlage', 'Winter: Wärmerückgewinnung mit Befeuchtung');
  await fillFields({
    'Eintrittsluft, Lufttemperatur': '-12,0',
    Zuluftstrom: '5.000',
    '2. Wärmerückgewinnung, Rückwärmzahl': '75,0',
  });
  await pressControls('Ins Diagramm', 'Speichern', 'Ebenen', 'Mollier (h,x)', 'Schließen');
  await openTab('Ablage');
  await pressControls('Neuer Bericht', 'PDF erstellen');
  expect(readReport()).toMatch(/Wassergehalt x, g\/kg Lufttemperatur, °C.*Rückgewinn 34,1\d kW/);
});

test('a data-center inlet', async () => {
  const readReport = await installApp('en-GB');
  await openTab('Tools');
  await pressControls('Room check', 'Data center', 'A1');
  await fillFields({ 'Room air, Dry bulb': '26', 'Room air, Relative humidity': '55' });
  await pressControls('New report', 'Generate PDF');
  expect(readReport()).toContain('Inside: dew point is 0.7 K below 17 °C ASHRAE TC 9.9 (2015)');
});

test('a textbook problem in Japanese, typed in full-width digits', async () => {
  const readReport = await installApp('ja-JP');
  await pressControls(/^湿球温度: /);
  await fillFields({ 乾球温度: '４０', 湿球温度: '２０．０' });
  await pressControls('状態を保存', '保存', '新規レポート', 'PDFを作成');
  // ASHRAE Handbook example 1: RH 14 %, dew point 7 °C, 6.5 g/kg.
  expect(readReport()).toMatch(/状態 1 40\.0 14\.0 20\.0 7\.\d 6\.[45]\d/);
});
