import { parse } from 'papaparse';
import { createDeviceLocale } from '../../../dev/fakes/fakeServices';
import {
  createOfficeSample,
  createSurveySample,
  createWinterSample,
} from '../../../dev/samples/sampleProjects';
import { openStore } from '../../../tests/fixtures/environment';
import { LANGUAGES } from '../../constants/languages';
import {
  selectActiveProject,
  selectEnvironment,
  selectReportData,
  selectResults,
} from '../../store/selectors';
import { createHumidityInput } from '../records/defaults';
import { createProjectCsv } from './csv';
import { createFileName } from './fileName';
import { getPageFormat } from './page';
import { renderReportHtml } from './reportHtml';

function renderHtml({ getState }) {
  return renderReportHtml(
    selectReportData(getState(), new Set()),
    getPageFormat([]),
    selectEnvironment(getState()),
  );
}

function createCsv({ getState }) {
  return createProjectCsv(
    selectActiveProject(getState()),
    selectResults(getState()),
    selectEnvironment(getState()),
  );
}

async function exportStateRow(label, locale) {
  const store = await openStore({ locale });
  store.actions.saveState(createHumidityInput(-5.5, 0.5), { label, note: '' });
  return parse(createCsv(store), { delimiter: locale === 'de-DE' ? ';' : ',' }).data[1];
}

describe('HTML', () => {
  test.each(LANGUAGES)('the %s report has no missing text or value', async (language) => {
    expect(
      renderHtml(await openStore({ sample: createWinterSample(), locale: language })),
    ).not.toMatch(/missing "|missing %|undefined|NaN|%\{/);
  });

  test('it loads nothing and has no script', async () => {
    expect(renderHtml(await openStore({ sample: createWinterSample() }))).not.toMatch(
      /<script|<link|<img|src=|href=|url\(|@import|https?:/,
    );
  });

  test('every text that a user types is escaped', async () => {
    const text = '"><b x>&';
    const sample = JSON.parse(JSON.stringify(createOfficeSample()), (key, value) =>
      ['label', 'note', 'name', 'client'].includes(key) ? text : value,
    );
    const store = await openStore({ sample });
    store.actions.setChartLayer('ownZones', true);
    store.actions.setReportHeading({ title: text, author: text });
    expect(renderHtml(store)).not.toContain('<b x>');
  });

  test('the two entered values of each state are marked', async () => {
    expect(
      renderHtml(await openStore({ sample: createSurveySample(3) })).match(/class="entered"/g),
    ).toHaveLength(6);
  });

  test('a saved room check draws its zone', async () => {
    expect(renderHtml(await openStore({ sample: createOfficeSample() }))).toContain(
      '>Comfort</text>',
    );
  });

  test('a marker keeps its number when other states are left out', async () => {
    const { getState } = await openStore({ sample: createSurveySample(3) });
    const { chart } = selectReportData(getState(), new Set([getState().collections.states[0].id]));
    expect(chart.markers.map(({ text }) => text)).toEqual(['2', '3']);
  });
});

test.each([
  ['en-US', 'letter'],
  ['es-MX', 'letter'],
  ['en-GB', 'A4'],
  ['ja', 'A4'],
])('%s prints on %s', (localeTag, expected) => {
  expect(getPageFormat([createDeviceLocale(localeTag)]).name).toBe(expected);
});

describe('CSV', () => {
  test('it starts with a byte order mark and has units in its headers', async () => {
    expect(createCsv(await openStore({ sample: createOfficeSample() }))).toMatch(
      /^\uFEFF#,Label,Dry bulb \(°C\),/,
    );
  });

  test.each([
    ['en-GB', '-5.5'],
    ['de-DE', '-5,5'],
  ])('%s writes a negative number as %s', async (locale, expected) => {
    expect((await exportStateRow('Roof', locale))[2]).toBe(expected);
  });

  test.each(['=1+1', '+49', '-5', '@name'])('the label %s stays text', async (label) => {
    expect((await exportStateRow(label, 'en-GB'))[1]).toBe(`'${label}`);
  });

  test('a label with delimiters, quotes and CJK text stays one cell', async () => {
    expect((await exportStateRow('外気; "北", 1', 'de-DE'))[1]).toBe('外気; "北", 1');
  });

  test('it includes each step of an air handler', async () => {
    expect(createCsv(await openStore({ sample: createWinterSample() }))).toContain(
      ',2. Heat recovery,75.0,0.0,34.1',
    );
  });
});

test.each([
  ['../../etc/passwd', 'etc passwd'],
  ['Roof: 50% "AHU"?', 'Roof 50 AHU'],
  ['屋上の空調機', '屋上の空調機'],
  ['///', 'Dewcurve'],
  ['x' + '🌡'.repeat(39), 'x' + '🌡'.repeat(29)],
])('the title %s gives the file name stem %s', (title, expected) => {
  expect(createFileName(title, '2027-01-11T12:00:00', 'pdf')).toBe(`${expected} 2027-01-11.pdf`);
});
