import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { FIELDS } from '../../constants/fields';
import { DATA_CENTER_CLASS_NAMES } from '../../constants/standards';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useTool, type Tool } from '../../hooks/useTool';
import { EMPTY_CHART_CONTENT } from '../../lib/chart/types';
import { createCheckZones, getDataCenterClassLabel } from '../../lib/results/chartZones';
import { listEnvelopeFigures } from '../../lib/results/describeEnvelope';
import { getDataCenterEnvelope } from '../../lib/room/envelope';
import { ROOM_CHECK_TYPES, occupancySchema } from '../../lib/storage/toolSchemas';
import { selectLastInputs } from '../../store/selectors';
import { MiniChart } from '../chart/MiniChart';
import { FormCard } from '../controls/Card';
import { ChipGroup } from '../controls/Chip';
import { SegmentedControl } from '../controls/SegmentedControl';
import { FieldGroup } from '../fields/FieldGroup';
import { StateSourceCard } from '../fields/StateSourceField';
import { FigureList } from '../tools/FigureList';
import { ToolScreen } from '../tools/ToolScreen';
import { ComfortFields } from './ComfortFields';
import { LimitSetList } from './LimitSetList';

const OPTIONAL_TEMPERATURES = {
  surface: { key: 'surfaceTemperature', label: 'surface.temperature' },
  plants: { key: 'leafTemperature', label: 'plants.leafTemperature' },
} as const;

function CheckFields({
  tool: { draft, updateDraft, environment },
}: {
  tool: Tool<'roomCheck'>;
}): ReactElement {
  const { formatter, context } = environment;
  const { translate } = formatter;
  switch (draft.checkType) {
    case 'comfort':
      return (
        <ComfortFields
          occupancy={draft.occupancy}
          onChange={(occupancy) => updateDraft({ occupancy })}
        />
      );
    case 'ownLimits':
      return (
        <LimitSetList
          selectedId={draft.limitSetId}
          onSelect={(limitSetId) => updateDraft({ limitSetId })}
        />
      );
    case 'dataCenter':
      return (
        <FormCard title={translate('room.equipmentClass')}>
          <SegmentedControl
            label={translate('room.equipmentClass')}
            values={DATA_CENTER_CLASS_NAMES}
            value={draft.dataCenterClass}
            getLabel={(className) => getDataCenterClassLabel(className, formatter)}
            onChange={(dataCenterClass) => updateDraft({ dataCenterClass })}
          />
          <FigureList
            figures={listEnvelopeFigures(
              getDataCenterEnvelope(draft.dataCenterClass, context.pressureKPa),
              formatter,
            )}
          />
        </FormCard>
      );
    case 'surface':
    case 'plants': {
      const { key, label } = OPTIONAL_TEMPERATURES[draft.checkType];
      return (
        <FormCard>
          <FieldGroup
            fields={[
              {
                label: translate(label),
                placeholder: translate('field.optional'),
                spec: FIELDS.sensorTemperature,
                value: draft[key],
                onChange: (value) => updateDraft({ [key]: value }),
              },
            ]}
          />
        </FormCard>
      );
    }
  }
}

export function RoomCheckScreen(): ReactElement {
  const { translate } = useFormatter();
  const { getState } = useAppStore();
  const tool = useTool('roomCheck');
  const { draft, updateDraft, environment, summary } = tool;
  const { checkType, dataCenterClass, limitSetId } = draft;
  // Tracing the comfort zone takes longer than the verdict, so it follows in a later render.
  const occupancy = useDeferredValue(draft.occupancy);

  // Only a check against own limits may refer to them: deleting limits deletes the results that do.
  function switchCheck(type: typeof checkType): void {
    if (type === checkType) return;
    tool.switchMode({
      checkType: type,
      limitSetId: type === 'ownLimits' ? (environment.limitSets[0]?.id ?? null) : null,
    });
  }

  // The zone does not depend on the room's state, so typing a reading does not trace it again.
  const content = useMemo(() => {
    // While an occupancy field is invalid, the chart keeps the last valid zone.
    const validOccupancy =
      occupancySchema.safeParse(occupancy).data ??
      selectLastInputs(getState(), 'roomCheck').occupancy;
    const zones = createCheckZones(
      { checkType, occupancy: validOccupancy, dataCenterClass, limitSetId },
      environment,
    );
    return { ...EMPTY_CHART_CONTENT, zones };
  }, [checkType, occupancy, dataCenterClass, limitSetId, environment, getState]);

  return (
    <ToolScreen
      tool={tool}
      header={
        <ChipGroup
          label={translate('room.checkAgainst')}
          values={ROOM_CHECK_TYPES}
          value={checkType}
          getLabel={(type) => translate(`checkType.${type}`)}
          onChange={switchCheck}
        />
      }
      chart={
        content.zones.length > 0 && (
          <MiniChart content={content} point={summary?.airStates[0]?.air} height={150} />
        )
      }
    >
      <StateSourceCard
        label={translate('air.room')}
        source={draft.air}
        onChange={(air) => updateDraft({ air })}
      />
      <CheckFields tool={tool} />
    </ToolScreen>
  );
}
