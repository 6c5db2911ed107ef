import type { ReportFile, Services } from '../../src/lib/services';

export type MemoryFiles = Pick<Services, 'files' | 'printToFile'> & {
  /** File contents by URI. A "PDF" holds the HTML that it was printed from. */
  contents: Map<string, string>;
};

function getReportUri({ id, fileName }: ReportFile): string {
  return `memory:documents/${id}/${fileName}`;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, string>();

  function writeTemporaryFile(fileName: string, content: string): string {
    const uri = `memory:cache/${fileName}`;
    contents.set(uri, content);
    return uri;
  }

  return {
    contents,
    printToFile: async (html) => writeTemporaryFile('print.pdf', html),
    files: {
      async storeReport(temporaryUri, report) {
        contents.set(getReportUri(report), contents.get(temporaryUri) ?? '');
        contents.delete(temporaryUri);
      },
      findReportUri: (report) => (contents.has(getReportUri(report)) ? getReportUri(report) : null),
      deleteReport: (report) => void contents.delete(getReportUri(report)),
      writeTemporaryFile,
    },
  };
}
