import type { ChartContent, ChartLayer, ChartMarker, ChartZone } from '../chart/types';
import type { SolvedState } from '../records/solvedStates';
import type { SavedResult } from '../storage/recordSchemas';
import type { InputsOf, ToolKind } from '../storage/toolSchemas';
import { createComfortZone, createDataCenterZone, createOwnZone } from './chartZones';
import { describeResult } from './describeResult';
import type { Environment } from './summary';

/** The chart layer of each kind of result that has one. */
export const RESULT_LAYERS: Partial<Record<ToolKind, ChartLayer>> = {
  coil: 'coilLines',
  airHandler: 'airHandlers',
};

export function createStateMarkers(states: SolvedState[]): ChartMarker[] {
  return states.flatMap(({ id, number, air }) =>
    air ? { id, text: String(number), point: air } : [],
  );
}

/** The comfort and data-center layers follow the last settings of Room check. */
export function createLayerZones(
  layers: ChartLayer[],
  roomCheck: InputsOf<'roomCheck'>,
  environment: Environment,
): ChartZone[] {
  return [
    ...(layers.includes('comfortZone')
      ? [createComfortZone(roomCheck.occupancy, environment)]
      : []),
    ...(layers.includes('dataCenterZone')
      ? [createDataCenterZone(roomCheck.dataCenterClass, environment)]
      : []),
    ...(layers.includes('ownZones')
      ? environment.limitSets.map((limitSet) => createOwnZone(limitSet, environment))
      : []),
  ];
}

/** The project's records that `layers` shows on the Chart screen. */
export function createProjectChart(
  layers: ChartLayer[],
  results: SavedResult[],
  zones: ChartZone[],
  environment: Environment,
): ChartContent {
  const isShown = ({ inputs: { kind } }: SavedResult): boolean =>
    layers.some((layer) => layer === RESULT_LAYERS[kind]);
  return {
    markers: layers.includes('savedPoints')
      ? createStateMarkers([...environment.statesById.values()])
      : [],
    arrows: results
      .filter(isShown)
      .flatMap(({ inputs }) => describeResult(inputs, environment)?.chart.arrows ?? []),
    zones,
  };
}
