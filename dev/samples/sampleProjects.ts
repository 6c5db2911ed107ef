import { v4 as createId } from 'uuid';
import { UNIT_PRESETS } from '../../src/constants/units';
import { getPressureAtAltitude } from '../../src/lib/psychrometrics/equations';
import { createStateInput } from '../../src/lib/psychrometrics/solveAirState';
import type { StateInput } from '../../src/lib/psychrometrics/types';
import {
  createDefaultInputs,
  createDefaultProject,
  createHumidityInput,
} from '../../src/lib/records/defaults';
import { createTemplate } from '../../src/lib/results/airHandlerTemplates';
import type {
  Collections,
  Project,
  SavedResult,
  SavedState,
} from '../../src/lib/storage/recordSchemas';
import type { ToolInputs } from '../../src/lib/storage/toolSchemas';

export type Sample = Partial<Collections>;

function createRecord(
  { id: projectId, createdAt }: Project,
  label: string,
): Omit<SavedState, 'input' | 'note'> {
  return { id: createId(), projectId, createdAt, updatedAt: createdAt, label };
}

function createState(project: Project, label: string, input: StateInput, note = ''): SavedState {
  return { ...createRecord(project, label), note, input };
}

function createResult(project: Project, label: string, inputs: ToolInputs): SavedResult {
  return { ...createRecord(project, label), note: '', inputs };
}

/** One project with a record of every kind, and an empty second project. */
export function createOfficeSample(): Sample {
  const project: Project = {
    ...createDefaultProject(),
    name: 'Office AHU',
    client: 'Sample client',
  };
  const denver: Project = {
    ...createDefaultProject(),
    name: 'Denver RTU',
    pressureKPa: getPressureAtAltitude(1609.344),
    pressureSource: 'altitude',
  };

  const outdoor = createState(
    project,
    'Outdoor air',
    createHumidityInput(35, 0.4),
    'North side of the roof, in the shade, 14:10.',
  );
  const returned = createState(project, 'Return air, level 3', createHumidityInput(24, 0.5));
  const entering = createState(project, 'Coil entering', createHumidityInput(27, 0.5));
  const leaving = createState(project, 'Coil leaving', createHumidityInput(13, 0.95));
  const defaults = createDefaultInputs(UNIT_PRESETS.si);
  const envelope = {
    tdb: { minimum: 16, maximum: 20 },
    rh: { minimum: 0.35, maximum: 0.5 },
    tdp: { minimum: null, maximum: null },
  };
  return {
    projects: [project, denver],
    states: [outdoor, returned, entering, leaving],
    limitSets: [{ ...createRecord(project, 'Archive'), envelope }],
    results: [
      createResult(project, 'Cooling coil CC-1', {
        ...defaults.coil,
        enteringAir: { stateId: entering.id },
        leavingAir: { stateId: leaving.id },
        ratedCapacity: 35,
      }),
      createResult(project, 'Level 3 load', {
        ...defaults.load,
        enteringAir: { stateId: returned.id },
      }),
      createResult(project, 'Mixing box', {
        ...defaults.mix,
        outdoorAir: { stateId: outdoor.id },
        returnAir: { stateId: returned.id },
      }),
      createResult(project, 'Minimum damper position', {
        ...defaults.outdoorAir,
        supplyAirflow: 5000,
      }),
      createResult(project, 'Open-plan comfort', {
        ...defaults.roomCheck,
        air: { stateId: returned.id },
      }),
    ],
  };
}

/** The office project with an air handler, and a state and a result that have no solution at its pressure. */
export function createWinterSample(): Sample {
  const { states = [], results = [], ...office } = createOfficeSample();
  const [project = createDefaultProject()] = office.projects ?? [];
  const { airHandler, load } = createDefaultInputs(UNIT_PRESETS.si);
  const unsolvable = createState(
    project,
    'Read at another pressure',
    createStateInput('tdb', 25, 'v', 0.95),
  );
  return {
    ...office,
    states: [...states, unsolvable],
    results: [
      ...results,
      createResult(project, 'Winter design', { ...airHandler, ...createTemplate('winter') }),
      createResult(project, 'Earlier load', { ...load, enteringAir: { stateId: unsolvable.id } }),
    ],
  };
}

/** `stateCount` states, spread evenly over ordinary conditions by two irrational strides. */
export function createSurveySample(stateCount: number): Sample {
  const project: Project = { ...createDefaultProject(), name: 'Building survey' };
  const states = Array.from({ length: stateCount }, (_, index) => ({
    ...createRecord(project, `Room ${101 + index}`),
    note: '',
    input: createHumidityInput(
      Math.round(120 + 240 * ((index * 0.7548777) % 1)) / 10,
      Math.round(20 + 65 * ((index * 0.5698403) % 1)) / 100,
    ),
  }));
  return { projects: [project], states };
}
