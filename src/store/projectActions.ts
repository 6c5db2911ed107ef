import { MAX_LABEL_LENGTH } from '../constants/limits';
import { getProjectName } from '../lib/i18n/airText';
import { createDefaultProject } from '../lib/records/defaults';
import { truncateText } from '../lib/records/labels';
import {
  copyProjectContents,
  filterByProject,
  getProjectContents,
  type ProjectContents,
} from '../lib/records/projectContents';
import { readProjectFile, type ImportFailure } from '../lib/storage/projectFile';
import type { Project } from '../lib/storage/recordSchemas';
import { deleteReportFiles } from './reportFiles';
import { selectActiveProject, selectFormatter, selectSettings } from './selectors';
import type { ActionContext } from './state';

export type ProjectDetails = Omit<Project, 'id' | 'createdAt'>;

/** Actions that add a project also make it the active one. The others apply to the active project. */
export type ProjectActions = {
  createProject: (details: ProjectDetails) => boolean;
  updateProject: (changes: Partial<ProjectDetails>) => boolean;
  duplicateProject: () => boolean;
  /** Refuses to delete the last project. */
  deleteProject: () => boolean;
  /** Asks for a file. Resolves to the reason why it was rejected, if it was. */
  importProject: () => Promise<ImportFailure | null>;
};

/** Leaves room for a suffix such as " (12)". */
const MAX_BASE_NAME_LENGTH = MAX_LABEL_LENGTH - 6;

export function createProjectActions({
  getState,
  setState,
  services,
  commitChanges,
  flushWrites,
}: ActionContext): ProjectActions {
  function getUnusedName(project: Project): string {
    const formatter = selectFormatter(getState());
    const usedNames = new Set(
      getState().collections.projects.map((other) => getProjectName(other, formatter)),
    );
    const baseName = getProjectName(project, formatter);
    let name = baseName;
    for (let number = 2; usedNames.has(name); number++)
      name = `${truncateText(baseName, MAX_BASE_NAME_LENGTH)} (${number})`;
    return name;
  }

  function addProject({ project, states, limitSets, results }: ProjectContents): boolean {
    const { collections } = getState();
    return commitChanges({
      projects: [...collections.projects, { ...project, name: getUnusedName(project) }],
      states: [...collections.states, ...states],
      limitSets: [...collections.limitSets, ...limitSets],
      results: [...collections.results, ...results],
      settings: [{ ...selectSettings(getState()), activeProjectId: project.id }],
    });
  }

  return {
    createProject({ name, client, pressureKPa, pressureSource, method }) {
      const project = {
        ...createDefaultProject(),
        name,
        client,
        pressureKPa,
        pressureSource,
        method,
      };
      return addProject({ project, states: [], limitSets: [], results: [] });
    },
    updateProject(changes) {
      const active = selectActiveProject(getState());
      return commitChanges({
        projects: getState().collections.projects.map((project) =>
          project === active ? { ...project, ...changes } : project,
        ),
      });
    },
    duplicateProject: () =>
      addProject(
        copyProjectContents(
          getProjectContents(getState().collections, selectActiveProject(getState())),
        ),
      ),
    deleteProject() {
      const { collections } = getState();
      const { id } = selectActiveProject(getState());
      if (collections.projects.length === 1) return false;

      const isKept = ({ projectId }: { projectId: string }): boolean => projectId !== id;
      const isCommitted = commitChanges({
        reports: collections.reports.filter(isKept),
        results: collections.results.filter(isKept),
        limitSets: collections.limitSets.filter(isKept),
        states: collections.states.filter(isKept),
        projects: collections.projects.filter((project) => project.id !== id),
      });
      if (isCommitted)
        void deleteReportFiles(filterByProject(collections.reports, id), { services, flushWrites });
      return isCommitted;
    },
    async importProject() {
      const file = await services.pickFile().catch(() => undefined);
      if (file === undefined) return { fault: 'unreadable' };
      if (file === null) return null;

      const result = await readProjectFile(file);
      if (!result.ok) return result;
      if (addProject(copyProjectContents(result.contents))) setState({ notice: 'import.done' });
      return null;
    },
  };
}
