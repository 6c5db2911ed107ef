import type { ReactElement } from 'react';
import { FIELDS } from '../../constants/fields';
import { useFormatter } from '../../hooks/useAppStore';
import { useTool } from '../../hooks/useTool';
import { MiniChart } from '../chart/MiniChart';
import { FieldGroup } from '../fields/FieldGroup';
import { useIsWide } from '../shell/Screen';
import { ProcessFields } from './ProcessFields';
import { ToolScreen } from './ToolScreen';

export function CoilScreen(): ReactElement {
  const { translate } = useFormatter();
  const tool = useTool('coil');
  const isWide = useIsWide();
  return (
    <ToolScreen tool={tool} chart={isWide && <MiniChart content={tool.summary?.chart} />}>
      <ProcessFields tool={tool}>
        <FieldGroup
          fields={[
            {
              label: translate('coil.ratedCapacity'),
              placeholder: translate('field.optional'),
              spec: FIELDS.ratedCapacity,
              value: tool.draft.ratedCapacity,
              onChange: (ratedCapacity) => tool.updateDraft({ ratedCapacity }),
            },
          ]}
        />
      </ProcessFields>
    </ToolScreen>
  );
}
