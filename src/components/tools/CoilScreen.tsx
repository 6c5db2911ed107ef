import type { ReactElement } from 'react';
import { FIELDS } from '../../constants/fields';
import { useFormatter } from '../../hooks/useAppStore';
import { useTool } from '../../hooks/useTool';
import { useWindowClass } from '../../hooks/useWindowClass';
import { MiniChart } from '../chart/MiniChart';
import { FormCard } from '../controls/Card';
import { FieldGroup } from '../fields/FieldGroup';
import { FigureGrid } from './FigureGrid';
import { ProcessFields } from './ProcessFields';
import { ToolScreen } from './ToolScreen';

/** Further figures stand below the inputs, so that the main ones and all inputs fit on one screen. */
const MAIN_FIGURE_COUNT = 6;

export function CoilScreen(): ReactElement {
  const { translate } = useFormatter();
  const tool = useTool('coil');
  const { isWide } = useWindowClass();
  const { shownSummary } = tool;
  return (
    <ToolScreen
      tool={{
        ...tool,
        shownSummary: {
          ...shownSummary,
          figures: shownSummary.figures.slice(0, MAIN_FIGURE_COUNT),
        },
      }}
      chart={isWide && <MiniChart content={tool.summary?.chart} />}
    >
      <ProcessFields tool={tool} />
      <FormCard>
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
        <FigureGrid figures={shownSummary.figures.slice(MAIN_FIGURE_COUNT)} />
      </FormCard>
    </ToolScreen>
  );
}
