import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { formatSite, getProjectName } from '../../lib/i18n/airText';
import type { ProjectDetails } from '../../store/projectActions';
import { selectActiveProject, selectResults, selectStates } from '../../store/selectors';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/**
 * Returns the one way to change the active project. If the change would recompute saved work, it
 * asks first and offers a new project instead. `onApplied` runs once either has been stored.
 */
export function useProjectUpdate(): (
  changes: Partial<ProjectDetails>,
  onApplied?: () => void,
) => void {
  const formatter = useFormatter();
  const { translate } = formatter;
  const { getState, actions } = useAppStore();
  const overlay = useOverlay();

  return (changes, onApplied) => {
    const project = selectActiveProject(getState());
    const changed = { ...project, ...changes };
    const stateCount = selectStates(getState()).length;
    const resultCount = selectResults(getState()).length;
    const applyChanges = (): void => {
      if (actions.updateProject(changes)) onApplied?.();
    };
    const createProject = (): void => {
      if (actions.createProject(changed)) onApplied?.();
    };

    const changesResults =
      changed.pressureKPa !== project.pressureKPa || changed.method !== project.method;
    if (!changesResults || stateCount + resultCount === 0) return applyChanges();

    const describeBasis = (details: ProjectDetails): string =>
      `${formatSite(details, formatter)} (${translate(`method.${details.method}`)})`;
    overlay.open(
      <ConfirmDialog
        title={translate('project.recalculateTitle', { name: getProjectName(project, formatter) })}
        message={translate('project.recalculateMessage', {
          states: stateCount,
          results: resultCount,
          from: describeBasis(project),
          to: describeBasis(changed),
        })}
        actions={[
          { label: translate('project.newInstead'), onPress: createProject },
          { label: translate('project.recalculate'), variant: 'tonal', onPress: applyChanges },
        ]}
      />,
    );
  };
}
