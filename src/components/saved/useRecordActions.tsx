import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { findDependentResults } from '../../lib/records/references';
import type { Caption } from '../../lib/storage/recordSchemas';
import { CaptionSheet } from '../overlays/CaptionSheet';
import { DeleteDialog } from '../overlays/ConfirmDialog';
import type { RowAction } from './RecordRow';

type RecordActionFactory = {
  createEditAction: (record: Caption, onSave: (caption: Caption) => boolean) => RowAction;
  /** Its confirmation names the results that use the record. */
  createDeleteAction: (id: string, name: string, onConfirm: () => void) => RowAction;
};

const MAX_NAMED_DEPENDENTS = 8;

export function useRecordActions(): RecordActionFactory {
  const { translate } = useFormatter();
  const { getState } = useAppStore();
  const overlay = useOverlay();

  function describeDependents(id: string): string | undefined {
    const labels = findDependentResults(getState().collections.results, id).map(
      ({ label }) => `• ${label}`,
    );
    if (labels.length === 0) return undefined;
    const ellipsis = labels.length > MAX_NAMED_DEPENDENTS ? ['…'] : [];
    return [
      translate('saved.dependents', { count: labels.length }),
      ...labels.slice(0, MAX_NAMED_DEPENDENTS),
      ...ellipsis,
    ].join('\n');
  }

  return {
    createEditAction: ({ label, note }, onSave) => ({
      title: translate('saved.edit'),
      icon: 'pencil-outline',
      onPress: () =>
        overlay.open(
          <CaptionSheet
            title={translate('saved.edit')}
            initialCaption={{ label, note }}
            onSave={onSave}
          />,
        ),
    }),
    createDeleteAction: (id, name, onConfirm) => ({
      title: translate('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () =>
        overlay.open(
          <DeleteDialog name={name} consequence={describeDependents(id)} onConfirm={onConfirm} />,
        ),
    }),
  };
}
