import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import { useFocusedAppState } from '../../hooks/useFocusedAppState';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useOverlay } from '../../hooks/useOverlay';
import { roundPointToInput } from '../../lib/chart/drag';
import type { ChartPoint } from '../../lib/chart/types';
import { solveAirState } from '../../lib/psychrometrics/solveAirState';
import { selectChartSubject } from '../../store/selectors';
import { StatePickerSheet } from '../saved/StatePickerSheet';
import { StateSheet } from '../saved/StateSheet';
import { Screen } from '../shell/Screen';
import { ChartReadout } from './ChartReadout';
import { InteractivePlot } from './InteractivePlot';
import { LayerControls } from './LayerControls';

export function ChartScreen(): ReactElement {
  const { translate, units } = useFormatter();
  const actions = useActions();
  const overlay = useOverlay();
  const subject = useFocusedAppState(selectChartSubject);
  const { context } = subject;
  const [size, handleLayout] = useMeasuredSize();
  const [draggedPoint, setDraggedPoint] = useState<ChartPoint | null>(null);

  // The readout shows the rounded state that a release would write.
  const draggedResult =
    draggedPoint && solveAirState(roundPointToInput(draggedPoint, units, context), context);

  const movePoint = useCallback(
    (point: ChartPoint) => {
      actions.setCalculatorInput(roundPointToInput(point, units, context));
      setDraggedPoint(null);
    },
    [actions, units, context],
  );

  const showStates = useCallback(
    (ids: string[]) => {
      const openState = (id: string): void => overlay.open(<StateSheet stateId={id} />);
      if (ids.length > 1)
        overlay.open(
          <StatePickerSheet
            title={translate('chart.statesHere')}
            stateIds={ids}
            onPick={({ id }) => openState(id)}
          />,
        );
      else ids.forEach(openState);
    },
    [overlay, translate],
  );

  return (
    <Screen title={translate('tab.chart')}>
      <ChartReadout
        air={draggedResult?.ok ? draggedResult.properties : subject.currentPoint}
        onMove={movePoint}
      />
      <View testID="chart-frame" onLayout={handleLayout} style={styles.frame}>
        {size && (
          <InteractivePlot
            size={size}
            subject={subject}
            onDrag={setDraggedPoint}
            onMove={movePoint}
            onPressMarkers={showStates}
          />
        )}
      </View>
      <LayerControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 160, marginVertical: SPACING.xs },
});
