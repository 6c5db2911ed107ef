import type { ReactElement } from 'react';
import { useAppState, useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import type { Report } from '../../lib/storage/recordSchemas';
import { selectReports } from '../../store/selectors';
import { CardList } from '../controls/CardList';
import { EmptyState } from '../controls/EmptyState';
import { IconTile } from '../controls/IconTile';
import { RecordRow } from './RecordRow';
import { useRecordActions } from './useRecordActions';

function ReportRow({ report }: { report: Report }): ReactElement {
  const { translate } = useFormatter();
  const { actions, services } = useAppStore();
  const { createDeleteAction } = useRecordActions();
  const anchor = useShareAnchor();
  const isMissing = services.files.findReportUri(report) === null;
  const shareReport = (): void => void actions.shareReport(report, anchor);
  return (
    <RecordRow
      id={report.id}
      title={report.title}
      description={
        isMissing
          ? translate('report.missing')
          : `PDF · ${translate('report.itemCount', { count: report.itemCount })}`
      }
      hasProblem={isMissing}
      createdAt={report.createdAt}
      leading={<IconTile name="file-document-outline" size={32} />}
      onPress={shareReport}
      actions={[
        { title: translate('report.share'), icon: 'share-variant-outline', onPress: shareReport },
        createDeleteAction(report.id, report.title, () => actions.deleteReport(report)),
      ]}
    />
  );
}

export function ReportList(): ReactElement {
  const { translate } = useFormatter();
  const reports = useAppState(selectReports);
  if (reports.length === 0) {
    return (
      <EmptyState
        picture={<IconTile name="file-document-outline" size={72} />}
        title={translate('report.empty')}
        description={translate('report.emptyHint')}
      />
    );
  }
  return <CardList items={reports} renderRow={(report) => <ReportRow report={report} />} />;
}
