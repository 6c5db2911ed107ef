import type { ReactElement } from 'react';
import { MAX_PROJECT_FILE_BYTES } from '../../constants/limits';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import { RowCard } from '../controls/Card';
import { ListRow } from '../controls/ListRow';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** Export of the active project, and import of a project file. */
export function ProjectFileRows(): ReactElement {
  const { translate } = useFormatter();
  const actions = useActions();
  const overlay = useOverlay();
  const anchor = useShareAnchor();

  async function importProject(): Promise<void> {
    const failure = await actions.importProject();
    if (!failure) return;
    const { fault, path = '' } = failure;
    overlay.open(
      <ConfirmDialog
        title={translate('import.failed')}
        message={`${translate(`import.${fault}`, { path, megabytes: MAX_PROJECT_FILE_BYTES / 1e6 })} ${translate('import.unchanged')}`}
        actions={[]}
        dismissLabel={translate('common.close')}
      />,
    );
  }

  return (
    <RowCard>
      <ListRow
        title={translate('project.exportCsv')}
        icon="table-large"
        onPress={() => actions.exportProject('csv', anchor)}
      />
      <ListRow
        title={translate('project.exportFile')}
        icon="tray-arrow-up"
        onPress={() => actions.exportProject('json', anchor)}
      />
      <ListRow
        title={translate('project.importFile')}
        icon="tray-arrow-down"
        onPress={importProject}
      />
    </RowCard>
  );
}
