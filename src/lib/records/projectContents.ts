import { v4 as createId } from 'uuid';
import { createTimestamp } from '../i18n/dates';
import type {
  Collections,
  LimitSet,
  Project,
  SavedResult,
  SavedState,
} from '../storage/recordSchemas';
import { replaceReferencedIds } from './references';

/** A project with the records that a duplicate or a project file carries. */
export type ProjectContents = {
  project: Project;
  states: SavedState[];
  limitSets: LimitSet[];
  results: SavedResult[];
};

export function filterByProject<T extends { projectId: string }>(
  records: T[],
  projectId: string,
): T[] {
  return records.filter((record) => record.projectId === projectId);
}

export function getProjectContents(collections: Collections, project: Project): ProjectContents {
  return {
    project,
    states: filterByProject(collections.states, project.id),
    limitSets: filterByProject(collections.limitSets, project.id),
    results: filterByProject(collections.results, project.id),
  };
}

/** A copy in which every record has a new id and references follow. */
export function copyProjectContents({
  project,
  states,
  limitSets,
  results,
}: ProjectContents): ProjectContents {
  const projectId = createId();
  const newIds = new Map<string, string>();
  function copyRecord<T extends { id: string; projectId: string }>(record: T): T {
    const id = createId();
    newIds.set(record.id, id);
    return { ...record, id, projectId };
  }
  return {
    project: { ...project, id: projectId, createdAt: createTimestamp() },
    states: states.map(copyRecord),
    limitSets: limitSets.map(copyRecord),
    results: results.map((result) => ({
      ...copyRecord(result),
      inputs: replaceReferencedIds(result.inputs, newIds),
    })),
  };
}
