import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { CHART_LAYERS, CHART_LAYOUTS } from '../../lib/chart/types';
import { selectSettings } from '../../store/selectors';
import { RowCard } from '../controls/Card';
import { Chip } from '../controls/Chip';
import { ListRow } from '../controls/ListRow';
import { Message } from '../controls/Message';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Sheet } from '../overlays/Sheet';

const MAIN_LAYERS = ['savedPoints', 'coilLines'] as const;

function LayerSheet(): ReactElement {
  const { translate } = useFormatter();
  const { chartLayout, chartLayers } = useAppState(selectSettings);
  const { updateSettings, setChartLayer } = useActions();
  return (
    <Sheet title={translate('chart.layers')}>
      <SegmentedControl
        label={translate('chart.layout')}
        values={CHART_LAYOUTS}
        value={chartLayout}
        getLabel={(layout) => translate(`chart.${layout}`)}
        onChange={(layout) => updateSettings({ chartLayout: layout })}
      />
      <RowCard>
        {CHART_LAYERS.map((layer) => {
          const isChecked = chartLayers.includes(layer);
          return (
            <ListRow
              key={layer}
              title={translate(`layer.${layer}`)}
              selection={{ role: 'checkbox', isChecked }}
              onPress={() => setChartLayer(layer, !isChecked)}
            />
          );
        })}
      </RowCard>
      <Message text={translate('chart.zoneHint')} />
    </Sheet>
  );
}

export const LayerControls = memo(function LayerControls(): ReactElement {
  const { translate } = useFormatter();
  const layers = useAppState((state) => selectSettings(state).chartLayers);
  const { setChartLayer } = useActions();
  const overlay = useOverlay();
  return (
    <ScrollView
      testID="horizontal-scroll"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={translate('chart.more')}
        icon="layers-outline"
        onPress={() => overlay.open(<LayerSheet />)}
      />
      {MAIN_LAYERS.map((layer) => (
        <Chip
          key={layer}
          role="checkbox"
          label={translate(`layer.${layer}`)}
          isChecked={layers.includes(layer)}
          onPress={() => setChartLayer(layer, !layers.includes(layer))}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: { flexGrow: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
