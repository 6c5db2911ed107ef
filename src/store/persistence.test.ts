import * as fc from 'fast-check';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createOfficeSample, createSurveySample } from '../../dev/samples/sampleProjects';
import { storeSample } from '../../dev/samples/sampleStorage';
import { openStore } from '../../tests/fixtures/environment';
import storageVersion1 from '../../tests/fixtures/storageVersion1.json';
import { createHumidityInput } from '../lib/records/defaults';
import { getReferencedIds } from '../lib/records/references';
import { selectLastInputs, selectResults, selectSkippedCount, selectStates } from './selectors';

const STATES_KEY = 'dewcurve/states';
const ROOM_AIR = createHumidityInput(22, 0.45);

const saveState = ({ actions }, label = 'Lobby', note = '') =>
  actions.saveState(ROOM_AIR, { label, note });
const listLabels = ({ getState }) => selectStates(getState()).map(({ label }) => label);

async function restartStore({ actions, storage }) {
  await actions.flushWrites();
  return openStore({ storage: createMemoryStorage(Object.fromEntries(storage.items)) });
}

function openWithItem(key, editText) {
  const storage = storeSample(createOfficeSample());
  storage.items.set(key, editText(storage.items.get(key)));
  return openStore({ storage });
}

test('data stored in format version 1 opens whole', async () => {
  const items = Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]);
  const { getState } = await openStore({ storage: createMemoryStorage(Object.fromEntries(items)) });
  const expected = Object.entries(storageVersion1).map(([key, { records }]) => [
    key.replace('dewcurve/', ''),
    records,
  ]);
  expect(getState().collections).toEqual(Object.fromEntries(expected));
});

describe('a failed write', () => {
  test('is stored by Retry', async () => {
    const store = await openStore();
    store.storage.remainingWriteCount = 0;
    saveState(store);
    await store.actions.flushWrites();
    expect(store.getState().hasWriteFailure).toBe(true);
    store.storage.remainingWriteCount = Infinity;
    expect(listLabels(await restartStore(store))).toEqual(['Lobby']);
  });

  test('does not block a delete that makes room on a full disk', async () => {
    const store = await openStore({ sample: createSurveySample(2) });
    const { setItem } = store.storage;
    const capacity = store.storage.items.get(STATES_KEY).length;
    store.storage.setItem = (key, value) =>
      value.length > capacity
        ? Promise.reject(new Error('The disk is full.'))
        : setItem(key, value);
    saveState(store);
    await store.actions.flushWrites();
    store.actions.deleteState(selectStates(store.getState())[0].id);
    expect(listLabels(await restartStore(store))).toEqual(['Room 102', 'Lobby']);
  });
});

describe.each([
  ['damaged', (text) => text.slice(0, -20)],
  ['newerVersion', (text) => text.replace('"version":1', '"version":2')],
])('a key that is %s', (fault, editText) => {
  test('is reported', async () => {
    expect((await openWithItem(STATES_KEY, editText)).getState().loadFaults).toEqual({
      states: fault,
    });
  });

  test('is not overwritten by a save', async () => {
    const store = await openWithItem(STATES_KEY, editText);
    const expected = store.storage.items.get(STATES_KEY);
    expect(saveState(store)).toBe(false);
    await store.actions.flushWrites();
    expect(store.storage.items.get(STATES_KEY)).toBe(expected);
  });

  test('is replaced after the user confirms', async () => {
    const store = await openWithItem(STATES_KEY, editText);
    store.actions.discardUnloadedData();
    saveState(store);
    expect(listLabels(await restartStore(store))).toEqual(['Lobby']);
  });
});

test('a failed read of the projects writes no default project over them', async () => {
  const storage = storeSample(createOfficeSample());
  storage.unreadableKeys.add('dewcurve/projects');
  const store = await openStore({ storage });
  saveState(store);
  expect(listLabels(await restartStore(store))).toHaveLength(4);
});

test('discarding a damaged project list keeps the states in a recovered project', async () => {
  const store = await openWithItem('dewcurve/projects', () => '{');
  store.actions.discardUnloadedData();
  expect(listLabels(await restartStore(store))).toHaveLength(4);
});

test('damaged settings still let a setting change in memory', async () => {
  const store = await openWithItem('dewcurve/settings', () => '{');
  store.actions.updateSettings({ language: 'de' });
  await store.actions.flushWrites();
  expect([
    store.getState().collections.settings[0].language,
    store.storage.items.get('dewcurve/settings'),
  ]).toEqual(['de', '{']);
});

describe('one invalid record among valid ones', () => {
  const openWithInvalidRecord = () =>
    openWithItem(STATES_KEY, (text) => text.replace('[35,0.4]', '[95,0.4]'));

  test('is skipped and counted', async () => {
    const store = await openWithInvalidRecord();
    expect([listLabels(store).length, selectSkippedCount(store.getState())]).toEqual([3, 1]);
  });

  test('is still in storage after the next write', async () => {
    const store = await openWithInvalidRecord();
    saveState(store);
    await store.actions.flushWrites();
    expect(store.storage.items.get(STATES_KEY)).toContain('[95,0.4]');
  });
});

test.each([
  ['a state', (store) => store.actions.deleteState(selectStates(store.getState())[1].id)],
  ['a project', (store) => store.actions.deleteProject()],
])(
  'a restart between any two writes of deleting %s leaves no orphan',
  async (_name, deleteRecord) => {
    for (let writeCount = 0; writeCount <= 5; writeCount++) {
      const store = await openStore({ sample: createOfficeSample() });
      store.storage.remainingWriteCount = writeCount;
      deleteRecord(store);
      const { projects, states, limitSets, results } = (await restartStore(store)).getState()
        .collections;
      const existingIds = [...projects, ...states, ...limitSets].map(({ id }) => id);
      const referencedIds = [
        ...[...states, ...limitSets, ...results].map(({ projectId }) => projectId),
        ...getReferencedIds(results),
      ];
      expect(existingIds).toEqual(expect.arrayContaining(referencedIds));
    }
  },
);

test('rapid edits with slow writes store the last edit', async () => {
  const store = await openStore();
  const { setItem } = store.storage;
  let delayMs = 20;
  // Each write is faster than the one before, so overlapping writes would finish out of order.
  store.storage.setItem = (key, value) =>
    new Promise((resolve) => setTimeout(resolve, (delayMs /= 2))).then(() => setItem(key, value));
  for (let tdb = 1; tdb <= 30; tdb++) {
    store.actions.setCalculatorInput(createHumidityInput(tdb, 0.5));
    await Promise.resolve();
  }
  expect(
    selectLastInputs((await restartStore(store)).getState(), 'calculator').air.inputValues[0],
  ).toBe(30);
});

describe('the size limit', () => {
  /** 1.7 kB of UTF-8 for each state, but only 0.8 k characters. */
  function openWithLongNotes(stateCount) {
    const sample = createSurveySample(stateCount);
    return openStore({
      sample: {
        ...sample,
        states: sample.states.map((state) => ({ ...state, note: '湿'.repeat(500) })),
      },
    });
  }

  test('refuses a save before anything changes', async () => {
    const store = await openWithLongNotes(900);
    expect(saveState(store)).toBe(false);
    expect([listLabels(store).length, store.getState().notice]).toEqual([900, 'storage.full']);
  });

  test('allows a delete', async () => {
    const store = await openWithLongNotes(900);
    expect(store.actions.deleteState(selectStates(store.getState())[0].id)).toBe(true);
  });
});

test('after any sequence of actions, reloading gives the same state', async () => {
  const pickRecord = (records, index) => records[index % records.length];
  const pickStateId = ({ getState }, index) => pickRecord(selectStates(getState()), index)?.id;
  const commands = {
    saveState: (store, index) => saveState(store, `State ${index}`, '"\\\n🌡'),
    updateState: (store, index) =>
      store.actions.updateState(pickStateId(store, index), { label: 'Edited', note: '' }),
    deleteState: (store, index) => store.actions.deleteState(pickStateId(store, index)),
    saveResult: (store, index) => {
      const stateId = pickStateId(store, index);
      store.actions.saveResult(
        { ...store.getState().defaultInputs.mix, outdoorAir: stateId ? { stateId } : ROOM_AIR },
        { label: 'Mix', note: '' },
      );
    },
    deleteResult: ({ actions, getState }, index) =>
      actions.deleteResult(pickRecord(selectResults(getState()), index)?.id),
    setPressure: ({ actions }, index) => actions.updateProject({ pressureKPa: 50 + index }),
    duplicateProject: ({ actions }) => actions.duplicateProject(),
    deleteProject: ({ actions }) => actions.deleteProject(),
    switchProject: ({ actions, getState }, index) =>
      actions.updateSettings({
        activeProjectId: pickRecord(getState().collections.projects, index).id,
      }),
    typeReading: ({ actions }, index) =>
      actions.setCalculatorInput(createHumidityInput(2 * index, 0.5)),
    failWrites: ({ storage }, index) => (storage.remainingWriteCount = index % 3),
    flushWrites: ({ actions }) => actions.flushWrites(),
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(commands)), fc.nat(60)), {
        maxLength: 30,
        size: 'max',
      }),
      async (sequence) => {
        const store = await openStore();
        for (const [name, index] of sequence) await commands[name](store, index);
        await store.actions.flushWrites();
        store.storage.remainingWriteCount = Infinity;
        expect((await restartStore(store)).getState().collections).toEqual(
          store.getState().collections,
        );
      },
    ),
    { numRuns: 100 },
  );
});
