import { screen } from 'expo-router/testing-library';
import { createOfficeSample } from '../../dev/samples/sampleProjects';
import {
  expectFigures,
  fillFields,
  getControl,
  openTab,
  pressControls,
  renderApp,
  restartApp,
  saveState,
} from '../renderApp';

async function renderOffice(options) {
  const shareFile = jest.fn(async () => undefined);
  const app = await renderApp({
    url: '/saved',
    sample: createOfficeSample(),
    shareFile,
    ...options,
  });
  return {
    ...app,
    shareFile,
    getSharedContent: () => app.services.contents.get(shareFile.mock.lastCall[0]),
  };
}

const createPickedFile = (text) => ({ byteCount: text.length, readText: async () => text });

describe('PDF report', () => {
  test('two taps create the file and open the share sheet without a network', async () => {
    const accessNetwork = jest.fn(() => {
      throw new Error('The network is unavailable.');
    });
    Object.assign(globalThis, {
      fetch: accessNetwork,
      XMLHttpRequest: accessNetwork,
      WebSocket: accessNetwork,
    });
    const { getSharedContent } = await renderOffice();
    await pressControls('New report', 'Generate PDF');
    expect(getSharedContent()).toContain('Cooling coil CC-1');
    expect(accessNetwork).not.toHaveBeenCalled();
  });

  test('the record is in storage before the share sheet opens', async () => {
    const { services, shareFile } = await renderOffice();
    shareFile.mockImplementation(async () => services.storage.items.get('dewcurve/reports'));
    await pressControls('New report', 'Generate PDF');
    expect(await shareFile.mock.results[0].value).toContain('Psychrometric report');
  });

  test('after a cancelled share the report can be shared again', async () => {
    const { shareFile } = await renderOffice();
    await pressControls('New report', 'Generate PDF', /^Psychrometric report, PDF · 9 items/);
    expect(shareFile.mock.calls[1]).toEqual(shareFile.mock.calls[0]);
  });

  test('a deselected state is left out', async () => {
    const { getSharedContent } = await renderOffice();
    await pressControls('New report', 'Outdoor air', 'Generate PDF');
    expect(getSharedContent()).not.toContain('North side of the roof');
  });

  test('an empty selection disables Generate', async () => {
    await renderOffice({ url: '/saved/report' });
    await pressControls('Select none');
    expect(getControl('Generate PDF')).toBeDisabled();
  });

  test('the preview shows the typed title and author', async () => {
    await renderOffice({ url: '/saved/report' });
    await fillFields({ Title: 'Roof survey', 'Prepared by': 'Field team' });
    await pressControls('Preview');
    expect(screen.getByText('Roof survey')).toBeOnTheScreen();
    expect(screen.getByText('Field team')).toBeOnTheScreen();
  });

  test('a failed file write offers Retry and leaves no record', async () => {
    const { services, store, shareFile } = await renderOffice({ url: '/saved/report' });
    jest.spyOn(services.files, 'storeReport').mockRejectedValueOnce(new Error('The disk is full.'));
    await pressControls('Generate PDF');
    expect(screen.getByText('Could not create report')).toBeOnTheScreen();
    expect(store.getState().collections.reports).toEqual([]);
    await pressControls('Retry');
    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('a failed record write leaves no file', async () => {
    const { services } = await renderOffice({ url: '/saved/report' });
    services.storage.remainingWriteCount = 0;
    await pressControls('Generate PDF');
    expect(screen.getByText('Could not create report')).toBeOnTheScreen();
    expect(services.contents.size).toBe(0);
  });

  test('markup in a label or title stays text', async () => {
    const { getSharedContent } = await renderOffice({ url: '/', sample: {} });
    await saveState('<script>alert(1)</script>', '22', '45');
    await pressControls('New report');
    await fillFields({ Title: '../<img src=x>' });
    await pressControls('Generate PDF');
    expect(getSharedContent()).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(getSharedContent()).not.toMatch(/<script|<img/);
  });

  test('a report whose file is gone says so', async () => {
    const { services } = await renderOffice();
    await pressControls('New report', 'Generate PDF');
    await restartApp(services, { url: '/saved?section=reports' });
    expectFigures('Psychrometric report, File missing');
  });

  test('deleting a report deletes its file', async () => {
    const { services } = await renderOffice();
    await pressControls(
      'New report',
      'Generate PDF',
      'Actions: Psychrometric report',
      'Delete',
      'Delete',
    );
    expect(services.contents.size).toBe(0);
  });

  test('the shortcut in a tool puts its result in the report', async () => {
    const { getSharedContent } = await renderOffice({ url: '/tools/coil', sample: {} });
    await pressControls('New report', 'Generate PDF');
    expect(getSharedContent()).toContain('Coil 1');
  });
});

describe('export and import', () => {
  test('an exported project imports on another phone with its results', async () => {
    const { getSharedContent } = await renderOffice({ url: '/settings' });
    await pressControls('Export project file');
    const file = createPickedFile(getSharedContent());
    screen.unmount();

    await renderApp({ url: '/settings', pickFile: async () => file });
    await pressControls('Import project file');
    await openTab('Saved');
    await pressControls('Results');
    expectFigures(/^Project: Office AHU/, 'Cooling coil CC-1, Total cooling 32.33 kW');
  });

  test('a foreign file gets a message and changes nothing', async () => {
    const { store } = await renderOffice({
      url: '/settings',
      pickFile: async () => createPickedFile('a,b\n1,2'),
    });
    const expected = store.getState().collections;
    await pressControls('Import project file');
    expect(
      screen.getByText('It is not a Dewcurve project file. Nothing was changed.'),
    ).toBeOnTheScreen();
    expect(store.getState().collections).toBe(expected);
  });

  test('the CSV is shared from the project chip', async () => {
    const { getSharedContent } = await renderOffice();
    await pressControls(/^Project: /, 'Export as CSV');
    expect(getSharedContent()).toContain('1,Outdoor air,35.0,40.0,');
  });
});
