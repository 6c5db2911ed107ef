import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService, PickedFile, ReportFile } from '../services';

/** One directory for each report, so that two reports can have the same file name. */
function getReportDirectory({ id }: ReportFile): Directory {
  return new Directory(Paths.document, 'reports', id);
}

export const deviceFiles: FileService = {
  async storeReport(temporaryUri, report) {
    const directory = getReportDirectory(report);
    directory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(new File(directory, report.fileName));
  },
  findReportUri(report) {
    const file = new File(getReportDirectory(report), report.fileName);
    return file.exists ? file.uri : null;
  },
  deleteReport(report) {
    const directory = getReportDirectory(report);
    if (directory.exists) directory.delete();
  },
  writeTemporaryFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },
};

/** Offers every file type, because mail and chat apps often store JSON as a generic binary. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  return { byteCount: file.size, readText: () => file.text() };
}
