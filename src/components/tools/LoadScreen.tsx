import type { ReactElement } from 'react';
import { useTool } from '../../hooks/useTool';
import { ProcessFields } from './ProcessFields';
import { ToolScreen } from './ToolScreen';

export function LoadScreen(): ReactElement {
  const tool = useTool('load');
  return (
    <ToolScreen tool={tool}>
      <ProcessFields tool={tool} />
    </ToolScreen>
  );
}
