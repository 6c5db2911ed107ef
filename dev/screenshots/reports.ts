import type { Browser } from 'playwright-core';
import { createAppStore } from '../../src/store/createAppStore';
import { selectReportData } from '../../src/store/selectors';
import { createDeviceLocale, createFakeServices } from '../fakes/fakeServices';
import { createSampleStorage } from '../samples/sampleStorage';

const LOCALES = ['en-US', 'de-DE', 'ja-JP', 'th-TH'];
const SAMPLE_NAMES = ['single', 'survey', 'winter'];

/** Prints the HTML that the app hands to the printer, for each language and sample. */
export async function printReports(browser: Browser, outputDirectory: string): Promise<void> {
  const page = await browser.newPage();
  for (const locale of LOCALES) {
    for (const sampleName of SAMPLE_NAMES) {
      const services = createFakeServices({
        storage: createSampleStorage(sampleName, null),
        deviceLocales: [createDeviceLocale(locale)],
      });
      const { actions, getState } = createAppStore(services);
      await actions.hydrateStore();
      await actions.createReport(selectReportData(getState(), new Set()));
      const [html] = services.contents.values();
      if (!html)
        throw new Error(`createReport stored no file for sample "${sampleName}" in ${locale}.`);
      await page.setContent(html);
      await page.pdf({
        path: `${outputDirectory}/pdf-${sampleName}.${locale}.pdf`,
        preferCSSPageSize: true,
      });
    }
  }
  await page.close();
}
