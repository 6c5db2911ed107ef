import type { ReportFile } from '../lib/services';
import type { ActionContext } from './state';

/** Deletes files after the pending writes. A file that cannot be deleted only takes up space. */
export async function deleteReportFiles(
  reports: ReportFile[],
  { services, flushWrites }: Pick<ActionContext, 'services' | 'flushWrites'>,
): Promise<void> {
  await flushWrites();
  await Promise.allSettled(reports.map(async (report) => services.files.deleteReport(report)));
}
