import type { TranslationKey } from '../../src/constants/translations';
import type { Driver } from './driver';

/** `url` is a route with the preview's query parameters; the sample defaults to "office". */
export type Scene = { url: string; act?: (driver: Driver) => Promise<unknown> };

type Step = TranslationKey | [...TranslationKey[], string] | { named: string } | { scroll: number };

/** A step presses a control, types its last element into a field, or scrolls. */
function createScene(url: string, ...steps: Step[]): Scene {
  return {
    url,
    async act(driver) {
      for (const step of steps) {
        if (typeof step === 'string') await driver.pressControl(step);
        else if (Array.isArray(step))
          await driver.fillField(
            step.slice(0, -1) as TranslationKey[],
            step[step.length - 1] ?? '',
          );
        else if ('named' in step) await driver.pressControlByName(step.named);
        else await driver.scrollBy(step.scroll);
      }
    },
  };
}

function createChartScene(dryBulb: string, humidity: string, ...steps: Step[]): Scene {
  return createScene(
    '/?sample=empty',
    ['property.rh', humidity],
    ['property.tdb', dryBulb],
    'calculator.showOnChart',
    ...steps,
  );
}

const SELECT_TWO: Step[] = [{ named: '3, Coil' }, { named: '4, Coil' }];
const ALL_LAYERS: Step[] = [
  'chart.more',
  'layer.wetBulb',
  'layer.specificVolume',
  'layer.comfortZone',
  'layer.dataCenterZone',
];

function closeSheetAfter({ url, act }: Scene): Scene {
  return {
    url,
    async act(driver) {
      await act?.(driver);
      // The first control with this name is the backdrop.
      await driver.page
        .getByRole('button', { name: driver.translate('common.close') })
        .last()
        .click();
    },
  };
}

export const SCENES = {
  calculator: createScene('/'),
  'calculator-error': createScene('/', ['property.tdb', '950']),
  'calculator-freezing': createScene('/', ['property.tdb', '-12,5']),
  'calculator-uncertain': createScene('/', 'property.h', 'field.changeProperty', 'property.twb'),
  'calculator-selector': createScene('/', 'field.changeProperty'),
  'calculator-more': createScene('/', 'calculator.moreProperties'),
  'calculator-save': createScene('/', 'calculator.saveState'),
  'worked-steps': createScene('/steps'),
  chart: createScene('/chart'),
  'chart-empty': createScene('/chart?sample=empty'),
  'chart-layers': createScene('/chart', 'chart.more'),
  'chart-all-layers': closeSheetAfter(createScene('/chart', ...ALL_LAYERS)),
  'chart-mollier': closeSheetAfter(
    createScene('/chart?sample=winter', 'chart.more', 'chart.mollier'),
  ),
  'chart-zoomed': createScene('/chart', 'chart.zoomIn', 'chart.zoomIn'),
  'chart-crowded': createScene('/chart?sample=survey'),
  'chart-freezing': createChartScene('-15', '80'),
  'chart-hot-humid': createChartScene('85', '90'),
  'chart-hot-humid-mollier': closeSheetAfter(
    createChartScene('85', '90', 'chart.more', 'chart.mollier'),
  ),
  tools: createScene('/tools'),
  coil: createScene('/tools/coil'),
  'coil-heating': createScene(
    '/tools/coil',
    ['air.leaving', 'property.rh', '20'],
    ['air.leaving', 'property.tdb', '42'],
  ),
  'coil-error': createScene('/tools/coil', ['air.airflow', '0'], { scroll: 600 }),
  'coil-reopened': createScene('/saved?section=results', { named: 'Cooling coil' }),
  'coil-picker': createScene('/tools/coil', 'field.fromSaved'),
  load: createScene('/tools/load'),
  'load-unavailable': createScene('/saved?section=results&sample=winter', {
    named: 'Earlier load',
  }),
  mix: createScene('/tools/mix'),
  'mix-fog': createScene(
    '/tools/mix',
    ['air.outdoor', 'property.tdb', '-20'],
    ['mix.outdoorShare', '50'],
    { scroll: -900 },
  ),
  'outdoor-air': createScene('/tools/outdoor-air', ['air.supplyAirflow', '5000']),
  'outdoor-air-inconclusive': createScene('/tools/outdoor-air', ['air.mixed', '5']),
  'air-handler-empty': createScene('/tools/air-handler'),
  'air-handler': createScene('/tools/air-handler', 'airHandler.summer'),
  'air-handler-steps': createScene('/tools/air-handler', 'airHandler.summer', { scroll: 700 }),
  'air-handler-frost': createScene(
    '/tools/air-handler',
    'airHandler.winter',
    'common.actions',
    'airHandler.moveDown',
    ['air.extract', 'property.rh', '22'],
    { scroll: 200 },
  ),
  'air-handler-unreachable': createScene(
    '/tools/air-handler',
    'airHandler.winter',
    ['air.starting', 'property.tdb', '40'],
    { scroll: 550 },
  ),
  'room-comfort': createScene('/tools/room'),
  'room-comfort-invalid': createScene('/tools/room', ['air.room', 'property.tdb', '34']),
  'room-data-center': createScene('/tools/room', 'checkType.dataCenter', [
    'air.room',
    'property.rh',
    '58',
  ]),
  'room-own-limits': createScene('/tools/room', 'checkType.ownLimits', { named: 'Archive' }),
  'room-new-limits': createScene('/tools/room?sample=empty', 'checkType.ownLimits', 'limits.new'),
  'room-surface': createScene('/tools/room', 'checkType.surface', ['surface.temperature', '15']),
  'room-plants': createScene('/tools/room', 'checkType.plants', ['plants.leafTemperature', '22']),
  saved: createScene('/saved?sample=winter'),
  'saved-empty': createScene('/saved?sample=empty'),
  'saved-long': createScene('/saved?sample=survey'),
  'saved-selected': createScene('/saved', ...SELECT_TWO),
  'saved-state': createScene('/saved', { named: 'Outdoor air' }),
  'saved-unsolvable': createScene('/saved?sample=winter', { named: 'Read at' }),
  'saved-delete': createScene('/saved', 'common.actions', 'common.delete'),
  'saved-results': createScene('/saved?section=results&sample=winter'),
  'saved-results-empty': createScene('/saved?section=results&sample=empty'),
  'saved-reports': createScene('/saved/report', 'report.generate'),
  'saved-reports-empty': createScene('/saved?section=reports'),
  compare: createScene('/saved', ...SELECT_TWO, 'compare.title'),
  report: createScene('/saved/report'),
  'report-preview': createScene('/saved/report', 'report.preview'),
  'report-generating': createScene('/saved/report?printer=slow', 'report.generate'),
  'report-failed': createScene('/saved/report?printer=failing', 'report.generate'),
  projects: createScene('/', 'project.title'),
  'project-form': createScene('/', 'project.title', { named: 'Office AHU' }),
  'project-recalculate': createScene('/settings', 'method.magnus'),
  settings: createScene('/settings'),
  about: createScene('/settings/about'),
  'storage-write-failed': createScene('/saved?fault=write'),
  'storage-unreadable': createScene('/saved?fault=read'),
  'storage-skipped': createScene('/saved?fault=record'),
  locked: createScene('/?store=locked'),
  'locked-refused': createScene('/?store=refused', 'purchase.buy'),
  'locked-unreachable': createScene('/?store=unreachable'),
  'locked-loading': createScene('/?store=slow'),
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;
