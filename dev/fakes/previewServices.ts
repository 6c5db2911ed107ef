import { getDocumentAsync } from 'expo-document-picker';
import type { FileType, PickedFile, Services } from '../../src/lib/services';
import { createSampleStorage } from '../samples/sampleStorage';
import { ENTITLEMENT_MODES, createFakeEntitlement } from './entitlement';
import { createDeviceLocale } from './fakeServices';
import { createMemoryFiles } from './memoryFiles';

/** The browser has no share sheet and prints no file, so it downloads the report's HTML. */
function downloadFile(uri: string, fileType: FileType, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = uri.slice(uri.lastIndexOf('/') + 1) + (fileType === 'pdf' ? '.html' : '');
  link.click();
}

async function pickBrowserFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  return file ? { byteCount: file.size, readText: () => file.text() } : null;
}

/** Services for the browser preview. docs/architecture.md lists the query parameters. */
export function createPreviewServices(deviceServices: Services): Services {
  const query = new URLSearchParams(window.location.search);
  const sampleName = query.get('sample');
  const { contents, files, printToFile } = createMemoryFiles();
  const printers: Record<string, Services['printToFile']> = {
    failing: () =>
      Promise.reject(new Error('Preview printer: query parameter printer is "failing".')),
    slow: () => new Promise(() => undefined),
  };
  return {
    ...deviceServices,
    // A browser reports no measurement system.
    deviceLocales: navigator.languages.map(createDeviceLocale),
    storage: sampleName
      ? createSampleStorage(sampleName, query.get('fault'))
      : deviceServices.storage,
    entitlement: createFakeEntitlement(
      ENTITLEMENT_MODES.find((mode) => mode === query.get('store')) ?? 'unlocked',
    ),
    files,
    printToFile: printers[query.get('printer') ?? ''] ?? printToFile,
    shareFile: async (uri, fileType) => downloadFile(uri, fileType, contents.get(uri) ?? ''),
    pickFile: pickBrowserFile,
  };
}
