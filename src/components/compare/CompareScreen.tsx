import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppState } from '../../hooks/useAppStore';
import { EMPTY_CHART_CONTENT } from '../../lib/chart/types';
import { createStateMarkers } from '../../lib/results/projectChart';
import { selectEnvironment } from '../../store/selectors';
import { MiniChart } from '../chart/MiniChart';
import { Button } from '../controls/Button';
import { Message } from '../controls/Message';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { CompareTable } from './CompareTable';

export function CompareScreen(): ReactElement {
  const {
    formatter: { translate },
    statesById,
  } = useAppState(selectEnvironment);
  const ids = useLocalSearchParams<{ first: string; second: string }>();
  const first = statesById.get(ids.first);
  const second = statesById.get(ids.second);
  // The user has switched to another project.
  if (!first || !second) return <Redirect href="/saved" />;

  return (
    <Screen
      title={translate('compare.title')}
      hasBackButton
      footer={
        <Button
          label={translate('compare.swap')}
          icon="swap-horizontal"
          variant="tonal"
          onPress={() => router.setParams({ first: second.id, second: first.id })}
        />
      }
    >
      <ScrollBody secondColumn={<CompareTable first={first} second={second} />}>
        <MiniChart
          content={{ ...EMPTY_CHART_CONTENT, markers: createStateMarkers([first, second]) }}
          height={140}
        />
        {[first, second].map(
          ({ id, label, air }) =>
            !air && (
              <Message key={id} text={`${label}: ${translate('saved.noSolution')}`} isError />
            ),
        )}
      </ScrollBody>
    </Screen>
  );
}
