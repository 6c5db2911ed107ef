import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppState, useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import { titleSchema } from '../../lib/storage/recordSchemas';
import {
  selectReportData,
  selectReportHeading,
  selectResults,
  selectStates,
} from '../../store/selectors';
import { Button } from '../controls/Button';
import { Message } from '../controls/Message';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Screen } from '../shell/Screen';
import { ReportPicker } from './ReportPicker';
import { ReportPreview } from './ReportPreview';

const PAGES = ['contents', 'preview'] as const;

function SelectionPreview({ excludedIds }: { excludedIds: Set<string> }): ReactElement {
  const state = useAppState((current) => current);
  return (
    <ReportPreview
      data={useMemo(() => selectReportData(state, excludedIds), [state, excludedIds])}
    />
  );
}

export function ReportScreen(): ReactElement {
  const { translate } = useFormatter();
  const { getState, actions } = useAppStore();
  const anchor = useShareAnchor();
  const states = useAppState(selectStates);
  const results = useAppState(selectResults);
  const isHeadingValid = useAppState((state) =>
    Object.values(selectReportHeading(state)).every((text) => titleSchema.safeParse(text).success),
  );
  const [page, setPage] = useState<(typeof PAGES)[number]>('contents');
  const [excludedIds, setExcludedIds] = useState(new Set<string>());
  const [status, setStatus] = useState<'idle' | 'generating' | 'failed'>('idle');

  const items = useMemo(() => [...states, ...results], [states, results]);
  const isEmpty = items.every(({ id }) => excludedIds.has(id));

  async function generateReport(): Promise<void> {
    setStatus('generating');
    const report = await actions.createReport(selectReportData(getState(), excludedIds));
    setStatus(report ? 'idle' : 'failed');
    if (!report) return;
    router.dismissTo('/saved?section=reports');
    await actions.shareReport(report, anchor);
  }

  const footer = (
    <>
      {status === 'failed' && <Message text={translate('report.failed')} isError />}
      {isEmpty && <Message text={translate('report.nothingSelected')} />}
      <Button
        label={translate(status === 'failed' ? 'common.retry' : 'report.generate')}
        icon={status === 'failed' ? 'refresh' : 'file-document-outline'}
        isDisabled={isEmpty || !isHeadingValid}
        isBusy={status === 'generating'}
        onPress={generateReport}
      />
    </>
  );

  return (
    <Screen title={translate('report.new')} hasBackButton footer={footer}>
      <View style={styles.body}>
        <SegmentedControl
          label={translate('report.new')}
          values={PAGES}
          value={page}
          getLabel={(name) => translate(`report.${name}`)}
          onChange={setPage}
        />
        {page === 'contents' ? (
          <ReportPicker items={items} excludedIds={excludedIds} onChange={setExcludedIds} />
        ) : (
          <SelectionPreview excludedIds={excludedIds} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
