/** Captures every scene into screenshots/. An argument is a regular expression that selects file names. */
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import type { Browser } from 'playwright-core';
import { matchLanguage } from '../../src/lib/i18n/locale';
import { createTranslator } from '../../src/lib/i18n/translator';
import { launchBrowser } from '../browser';
import { createDeviceLocale } from '../fakes/fakeServices';
import { createDriver } from './driver';
import { findOverflowingText } from './overflow';
import { printReports } from './reports';
import { SCENES, type Scene } from './scenes';
import { PREVIEW_URL, startPreviewServer } from './server';
import { VARIANTS, type Variant } from './variants';

const OUTPUT_DIRECTORY = 'screenshots';
const BUNDLE_TIMEOUT_MS = 300_000;
const ANIMATION_DURATION_MS = 500;

type Capture = { fileName: string; scene: Scene; variant: Variant };

/** Returns the console errors and the overflowing text of the scene. */
async function captureScene(
  browser: Browser,
  { fileName, scene, variant: { locale, colorScheme, viewport } }: Capture,
): Promise<string[]> {
  const page = await browser.newPage({ locale, colorScheme, viewport, deviceScaleFactor: 2 });
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  try {
    const url = new URL(scene.url, PREVIEW_URL);
    if (!url.searchParams.has('sample')) url.searchParams.set('sample', 'office');
    await page.goto(url.href, { timeout: BUNDLE_TIMEOUT_MS });
    await page.locator('#root [dir="auto"]').first().waitFor({ state: 'attached' });
    await scene.act?.(
      createDriver(page, createTranslator(matchLanguage([createDeviceLocale(locale)]))),
    );
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    problems.push(...(await page.evaluate(findOverflowingText)));
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
  await page.close();
  return problems.map((problem) => `${fileName}: ${problem}`);
}

async function captureAll(): Promise<void> {
  const pattern = new RegExp(process.argv[2] ?? '');
  const captures = VARIANTS.flatMap((variant) =>
    variant.scenes.map((name) => ({
      fileName: `${name}.${variant.name}`,
      scene: SCENES[name],
      variant,
    })),
  ).filter(({ fileName }) => pattern.test(fileName));
  const problems: string[] = [];
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const browser = await launchBrowser();
  const stopServer = await startPreviewServer();
  try {
    // The workers share one iterator, so each capture is taken once.
    const queue = captures.values();
    const runWorker = async (): Promise<void> => {
      for (const capture of queue) problems.push(...(await captureScene(browser, capture)));
    };
    await Promise.all(Array.from({ length: Math.min(4, availableParallelism()) }, runWorker));
    if (pattern.test('pdf')) await printReports(browser, OUTPUT_DIRECTORY);
  } finally {
    stopServer();
    await browser.close();
  }

  for (const problem of problems) console.error(problem);
  console.log(
    `${captures.length} screenshots in ${OUTPUT_DIRECTORY}/, ${problems.length} problems`,
  );
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void captureAll();
