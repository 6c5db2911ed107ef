import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileType, PageFormat, ShareAnchor } from '../services';

const CONTENT_TYPES: Record<FileType, { mimeType: string; UTI: string }> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

/** iOS takes the margins from the options, Android from the document's `@page` rule. */
export async function printToFile(
  html: string,
  { width, height, margin }: PageFormat,
): Promise<string> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  return uri;
}

export function shareFile(uri: string, fileType: FileType, anchor: ShareAnchor): Promise<void> {
  return shareAsync(uri, { ...CONTENT_TYPES[fileType], anchor });
}
