import type { ReactElement } from 'react';
import { useAppState, useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { formatSite, getProjectName } from '../../lib/i18n/airText';
import { createDefaultProject } from '../../lib/records/defaults';
import type { Project } from '../../lib/storage/recordSchemas';
import {
  selectActiveProject,
  selectReports,
  selectResults,
  selectLimitSets,
  selectStates,
} from '../../store/selectors';
import { RowCard, SectionTitle } from '../controls/Card';
import { ListRow } from '../controls/ListRow';
import { DeleteDialog } from '../overlays/ConfirmDialog';
import { Sheet } from '../overlays/Sheet';
import { ProjectFileRows } from './ProjectFileRows';
import { ProjectFormSheet } from './ProjectFormSheet';

/** Edits, switches, creates, duplicates and deletes projects. */
export function ProjectSheet(): ReactElement {
  const formatter = useFormatter();
  const { translate } = formatter;
  const { getState, actions } = useAppStore();
  const overlay = useOverlay();
  const projects = useAppState((state) => state.collections.projects);
  const active = useAppState(selectActiveProject);
  const activeName = getProjectName(active, formatter);

  const describeProject = (project: Project): string =>
    [project.client, formatSite(project, formatter), translate(`method.${project.method}`)]
      .filter(Boolean)
      .join(' · ');

  function replaceSheet(element: ReactElement): void {
    overlay.close();
    overlay.open(element);
  }

  function switchProject({ id }: Project): void {
    actions.updateSettings({ activeProjectId: id });
    overlay.close();
  }

  function confirmDelete(): void {
    const state = getState();
    const consequence = translate('project.deleteMessage', {
      states: selectStates(state).length,
      results: selectResults(state).length,
      limitSets: selectLimitSets(state).length,
      reports: selectReports(state).length,
    });
    overlay.open(
      <DeleteDialog
        name={activeName}
        consequence={consequence}
        onConfirm={actions.deleteProject}
      />,
    );
  }

  return (
    <Sheet title={translate('project.title')}>
      <RowCard>
        <ListRow
          title={activeName}
          description={describeProject(active)}
          icon="pencil-outline"
          hasChevron
          onPress={() => replaceSheet(<ProjectFormSheet initialDetails={active} />)}
        />
        <ListRow
          title={translate('project.duplicate')}
          icon="content-copy"
          onPress={actions.duplicateProject}
        />
        {projects.length > 1 && (
          <ListRow
            title={translate('project.delete')}
            icon="trash-can-outline"
            color="increase"
            onPress={confirmDelete}
          />
        )}
      </RowCard>
      <SectionTitle>{translate('project.switch')}</SectionTitle>
      <RowCard>
        {projects
          .filter((project) => project !== active)
          .map((project) => (
            <ListRow
              key={project.id}
              title={getProjectName(project, formatter)}
              description={describeProject(project)}
              icon="folder-outline"
              onPress={() => switchProject(project)}
            />
          ))}
        <ListRow
          title={translate('project.new')}
          icon="plus"
          onPress={() =>
            replaceSheet(<ProjectFormSheet initialDetails={createDefaultProject()} isNew />)
          }
        />
      </RowCard>
      <SectionTitle>{translate('project.files')}</SectionTitle>
      <ProjectFileRows />
    </Sheet>
  );
}
