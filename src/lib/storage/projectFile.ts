import { z } from 'zod';
import { MAX_PROJECT_FILE_BYTES } from '../../constants/limits';
import type { ProjectContents } from '../records/projectContents';

import type { PickedFile } from '../services';
import { FORMAT_VERSION, parseJson, versionSchema } from './collection';
import {
  limitSetSchema,
  projectSchema,
  savedResultSchema,
  savedStateSchema,
} from './recordSchemas';

const FORMAT_NAME = 'dewcurve-project';

export type ImportFailure = {
  fault: 'tooLarge' | 'unreadable' | 'foreign' | 'truncated' | 'newerVersion' | 'invalid';
  /** The first invalid value, such as "states.3.label". */
  path?: string;
};
type ImportResult = { ok: true; contents: ProjectContents } | ({ ok: false } & ImportFailure);

const headerSchema = versionSchema.extend({ format: z.literal(FORMAT_NAME) });

function hasUniqueIds({ states, limitSets, results }: ProjectContents): boolean {
  const ids = [...states, ...limitSets, ...results].map(({ id }) => id);
  return new Set(ids).size === ids.length;
}

const contentsSchema = z.object({
  project: projectSchema,
  states: z.array(savedStateSchema),
  limitSets: z.array(limitSetSchema),
  results: z.array(savedResultSchema),
});

export function serializeProjectFile(contents: ProjectContents): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...contents });
}

function parseProjectFile(text: string): ImportResult {
  // trim() also removes the byte order mark that Windows editors add.
  const content = parseJson(text.trim());
  if (content === undefined)
    return { ok: false, fault: text.includes(FORMAT_NAME) ? 'truncated' : 'foreign' };

  const header = headerSchema.safeParse(content).data;
  if (!header) return { ok: false, fault: 'foreign' };
  if (header.version > FORMAT_VERSION) return { ok: false, fault: 'newerVersion' };

  const { data: contents, error } = contentsSchema.safeParse(content);
  if (error) return { ok: false, fault: 'invalid', path: error.issues[0]?.path.join('.') };
  return hasUniqueIds(contents)
    ? { ok: true, contents }
    : { ok: false, fault: 'invalid', path: 'id' };
}

export async function readProjectFile(file: PickedFile): Promise<ImportResult> {
  if (file.byteCount > MAX_PROJECT_FILE_BYTES) return { ok: false, fault: 'tooLarge' };
  const text = await file.readText().catch(() => null);
  return text === null ? { ok: false, fault: 'unreadable' } : parseProjectFile(text);
}
