import { SCENES, type SceneName } from './scenes';

export type Variant = {
  name: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  scenes: SceneName[];
};

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 1024, height: 768 };

const CORE_SCENES: SceneName[] = ['calculator', 'chart', 'coil', 'compare'];
const MAIN_SCENES: SceneName[] = [
  ...CORE_SCENES,
  'tools',
  'mix',
  'air-handler-steps',
  'room-data-center',
  'saved',
  'report-preview',
  'settings',
];
const LONG_TEXT_SCENES: SceneName[] = [
  'calculator-freezing',
  'chart-freezing',
  'worked-steps',
  'load',
  'outdoor-air',
  'air-handler-frost',
  'room-comfort',
  'saved-results',
  'projects',
  'project-recalculate',
];

export const VARIANTS: Variant[] = [
  {
    name: 'en',
    locale: 'en-GB',
    colorScheme: 'light',
    viewport: PHONE,
    scenes: Object.keys(SCENES) as SceneName[],
  },
  {
    name: 'dark-ip',
    locale: 'en-US',
    colorScheme: 'dark',
    viewport: PHONE,
    scenes: [
      ...MAIN_SCENES,
      'chart-mollier',
      'calculator-error',
      'calculator-save',
      'saved-empty',
      'chart-all-layers',
    ],
  },
  {
    name: 'de-small',
    locale: 'de-DE',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    scenes: [...MAIN_SCENES, ...LONG_TEXT_SCENES],
  },
  {
    name: 'th-small',
    locale: 'th-TH',
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
    scenes: MAIN_SCENES,
  },
  {
    name: 'ja',
    locale: 'ja-JP',
    colorScheme: 'light',
    viewport: PHONE,
    scenes: [...CORE_SCENES, 'worked-steps', 'room-comfort'],
  },
  { name: 'tablet', locale: 'en-GB', colorScheme: 'light', viewport: TABLET, scenes: MAIN_SCENES },
  ...['zh-CN', 'ko-KR', 'vi-VN', 'es-ES'].map((locale): Variant => ({
    name: locale.slice(0, 2),
    locale,
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    scenes: CORE_SCENES,
  })),
];
