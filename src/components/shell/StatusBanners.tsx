import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useOverlay } from '../../hooks/useOverlay';
import { COLLECTION_NAMES } from '../../lib/storage/recordSchemas';
import { selectSkippedCount } from '../../store/selectors';
import { LinkButton } from '../controls/LinkButton';
import { Message } from '../controls/Message';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

type BannerProps = { text: string; actions: { label: string; onPress: () => void }[] };

function Banner({ text, actions }: BannerProps): ReactElement {
  return (
    <View style={[styles.banner, { backgroundColor: useColors().increaseContainer }]}>
      <Message text={text} isError />
      <View style={styles.actions}>
        {actions.map((action) => (
          <LinkButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

/** Faults of storage and of the app store. Each stays on every screen until it is resolved. */
export const StatusBanners = memo(function StatusBanners(): ReactElement {
  const { translate } = useFormatter();
  const actions = useActions();
  const overlay = useOverlay();
  const loadFaults = useAppState((state) => state.loadFaults);
  const hasWriteFailure = useAppState((state) => state.hasWriteFailure);
  const skippedCount = useAppState((state) =>
    state.isSkippedNoticeDismissed ? 0 : selectSkippedCount(state),
  );
  const isStoreUnreachable = useAppState((state) => state.appStoreStatus === 'unreachable');

  const [loadFault] = Object.values(loadFaults);
  const faultyNames = COLLECTION_NAMES.filter((name) => loadFaults[name])
    .map((name) => translate(`collection.${name}`))
    .join(', ');
  const retryLabel = translate('common.retry');

  function confirmDiscard(): void {
    const message = translate('storage.discardMessage', { names: faultyNames });
    overlay.open(
      <ConfirmDialog
        title={translate('storage.discardTitle')}
        message={
          loadFaults.projects ? `${message}\n\n${translate('storage.discardProjects')}` : message
        }
        actions={[
          {
            label: translate('storage.discard'),
            variant: 'destructive',
            onPress: actions.discardUnloadedData,
          },
        ]}
      />,
    );
  }

  return (
    <>
      {loadFault && (
        <Banner
          text={translate(`storage.${loadFault}`, { names: faultyNames })}
          actions={[
            { label: translate('storage.discard'), onPress: confirmDiscard },
            { label: retryLabel, onPress: actions.retryLoad },
          ]}
        />
      )}
      {hasWriteFailure && (
        <Banner
          text={translate('storage.writeFailed')}
          actions={[{ label: retryLabel, onPress: actions.flushWrites }]}
        />
      )}
      {skippedCount > 0 && (
        <Banner
          text={translate('storage.skipped', { count: skippedCount })}
          actions={[{ label: translate('common.close'), onPress: actions.dismissSkippedNotice }]}
        />
      )}
      {isStoreUnreachable && (
        <Banner
          text={translate('purchase.unreachableUnlocked')}
          actions={[{ label: retryLabel, onPress: actions.checkEntitlement }]}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.field,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    marginTop: -SPACING.xs,
  },
});
