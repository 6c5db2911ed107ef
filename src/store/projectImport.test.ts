import projectFileVersion1 from '../../tests/fixtures/projectFileVersion1.json';
import { openStore } from '../../tests/fixtures/environment';
import { describeResult } from '../lib/results/describeResult';
import { selectEnvironment, selectResults } from './selectors';

const FILE_TEXT = JSON.stringify(projectFileVersion1, null, 2);

async function importText(text, byteCount = text.length) {
  const readText = jest.fn(async () => text);
  const store = await openStore({ pickFile: async () => ({ byteCount, readText }) });
  return {
    ...store,
    readText,
    initialCollections: store.getState().collections,
    ...(await store.actions.importProject()),
  };
}

test('every result of a version 1 project file is available after the import', async () => {
  const { getState } = await importText(FILE_TEXT);
  const summaries = selectResults(getState()).map(({ inputs }) =>
    describeResult(inputs, selectEnvironment(getState())),
  );
  expect(summaries.filter(Boolean)).toHaveLength(projectFileVersion1.results.length);
});

test('importing a file twice gives two projects that share no id', async () => {
  const { getState, actions } = await importText(FILE_TEXT);
  await actions.importProject();
  const { states } = getState().collections;
  expect(new Set([...states, ...projectFileVersion1.states].map(({ id }) => id)).size).toBe(
    3 * projectFileVersion1.states.length,
  );
});

test('a file saved by a Windows editor imports', async () => {
  expect((await importText(`\uFEFF${FILE_TEXT.replace(/\n/g, '\r\n')}`)).fault).toBeUndefined();
});

test.each([
  ['foreign', '{"name":"other"}'],
  ['foreign', '%PDF-1.7'],
  ['foreign', 'null'],
  ['truncated', FILE_TEXT.slice(0, 900)],
  ['newerVersion', JSON.stringify({ ...projectFileVersion1, version: 2 })],
  ['invalid', FILE_TEXT.replace(/"pressureKPa": [\d.]+/, '"pressureKPa": 1013')],
  [
    'invalid',
    JSON.stringify({
      ...projectFileVersion1,
      states: [...projectFileVersion1.states, ...projectFileVersion1.states],
    }),
  ],
])('a file that is %s changes nothing', async (expectedFault, text) => {
  const { fault, getState, initialCollections } = await importText(text);
  expect(fault).toBe(expectedFault);
  expect(getState().collections).toBe(initialCollections);
});

test('an invalid value is named by its path', async () => {
  expect((await importText(FILE_TEXT.replace('"Coil entering"', '""'))).path).toBe(
    'states.2.label',
  );
});

test('a file over 5 MB is refused before it is read', async () => {
  const { fault, readText } = await importText(FILE_TEXT, 5_000_001);
  expect(fault).toBe('tooLarge');
  expect(readText).not.toHaveBeenCalled();
});
