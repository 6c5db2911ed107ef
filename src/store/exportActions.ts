import { v4 as createId } from 'uuid';
import { getProjectName } from '../lib/i18n/airText';
import { createTimestamp } from '../lib/i18n/dates';
import { getProjectContents } from '../lib/records/projectContents';
import { createProjectCsv } from '../lib/report/csv';
import { createFileName } from '../lib/report/fileName';
import { getPageFormat } from '../lib/report/page';
import type { ReportData } from '../lib/report/reportData';
import { renderReportHtml } from '../lib/report/reportHtml';
import type { FileType, ShareAnchor } from '../lib/services';
import { serializeProjectFile } from '../lib/storage/projectFile';
import type { Report } from '../lib/storage/recordSchemas';
import { deleteReportFiles } from './reportFiles';
import {
  selectActiveProject,
  selectEnvironment,
  selectProjectId,
  selectReportHeading,
  selectResults,
  selectSettings,
} from './selectors';
import type { ActionContext } from './state';

export type ExportActions = {
  /** Stores the PDF and its record. Resolves to null, leaving neither, if any part fails. */
  createReport: (data: ReportData) => Promise<Report | null>;
  shareReport: (report: Report, anchor: ShareAnchor) => Promise<void>;
  deleteReport: (report: Report) => void;
  exportProject: (fileType: 'csv' | 'json', anchor: ShareAnchor) => Promise<void>;
};

export function createExportActions(context: ActionContext): ExportActions {
  const { getState, setState, services, commitChanges, flushWrites } = context;
  let isSharing = false;

  /** Android throws if a second share sheet opens while one is showing. */
  async function shareOnce(
    getUri: () => string,
    fileType: FileType,
    anchor: ShareAnchor,
  ): Promise<void> {
    if (isSharing) return;
    isSharing = true;
    try {
      await services.shareFile(getUri(), fileType, anchor);
    } catch {
      setState({ notice: 'report.shareFailed' });
    } finally {
      isSharing = false;
    }
  }

  function removeReportRecord({ id }: Report): boolean {
    const { reports } = getState().collections;
    return (
      !reports.some((report) => report.id === id) ||
      commitChanges({ reports: reports.filter((report) => report.id !== id) })
    );
  }

  async function storeReport(data: ReportData, report: Report): Promise<boolean> {
    const page = getPageFormat(services.deviceLocales);
    const temporaryUri = await services.printToFile(
      renderReportHtml(data, page, selectEnvironment(getState())),
      page,
    );
    await services.files.storeReport(temporaryUri, report);
    const state = getState();
    const settings = {
      ...selectSettings(state),
      reportAuthor: selectReportHeading(state).author.trim(),
    };
    return (
      commitChanges({ settings: [settings], reports: [...state.collections.reports, report] }) &&
      flushWrites()
    );
  }

  function deleteReport(report: Report): void {
    if (removeReportRecord(report)) void deleteReportFiles([report], context);
  }

  return {
    async createReport(data) {
      const createdAt = createTimestamp();
      const report: Report = {
        id: createId(),
        projectId: selectProjectId(getState()),
        createdAt,
        title: data.title,
        itemCount: data.states.length + data.results.length,
        fileName: createFileName(data.title, createdAt, 'pdf'),
      };
      const isStored = await storeReport(data, report).catch(() => false);
      if (isStored) setState({ reportHeading: null });
      else deleteReport(report);
      return isStored ? report : null;
    },
    async shareReport(report, anchor) {
      const uri = services.files.findReportUri(report);
      if (uri === null) setState({ notice: 'report.fileMissing' });
      else await shareOnce(() => uri, 'pdf', anchor);
    },
    deleteReport,
    exportProject(fileType, anchor) {
      const state = getState();
      const project = selectActiveProject(state);
      const environment = selectEnvironment(state);
      const fileName = createFileName(
        getProjectName(project, environment.formatter),
        createTimestamp(),
        fileType,
      );
      const content =
        fileType === 'csv'
          ? createProjectCsv(project, selectResults(state), environment)
          : serializeProjectFile(getProjectContents(state.collections, project));
      return shareOnce(
        () => services.files.writeTemporaryFile(fileName, content),
        fileType,
        anchor,
      );
    },
  };
}
