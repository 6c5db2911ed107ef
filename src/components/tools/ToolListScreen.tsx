import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import type { ToolKind } from '../../lib/storage/toolSchemas';
import { RowCard, SectionTitle } from '../controls/Card';
import { IconTile } from '../controls/IconTile';
import { ListRow } from '../controls/ListRow';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { TOOLS } from './toolCatalog';

function ToolGroup({ title, kinds }: { title: string; kinds: ToolKind[] }): ReactElement {
  const { translate } = useFormatter();
  const { setOpenedResult } = useActions();

  function openTool(kind: ToolKind): void {
    setOpenedResult(kind, null);
    router.push(TOOLS[kind].path);
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowCard>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            title={translate(`tool.${kind}`)}
            description={translate(`toolPurpose.${kind}`)}
            leading={<IconTile name={TOOLS[kind].icon} />}
            hasChevron
            onPress={() => openTool(kind)}
          />
        ))}
      </RowCard>
    </>
  );
}

export function ToolListScreen(): ReactElement {
  const { translate } = useFormatter();
  return (
    <Screen title={translate('tab.tools')}>
      <ScrollBody
        secondColumn={
          <ToolGroup title={translate('tool.designGroup')} kinds={['airHandler', 'roomCheck']} />
        }
      >
        <ToolGroup
          title={translate('tool.measureGroup')}
          kinds={['coil', 'load', 'mix', 'outdoorAir']}
        />
      </ScrollBody>
    </Screen>
  );
}
