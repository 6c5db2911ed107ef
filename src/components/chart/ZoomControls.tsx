import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import type { Box, ChartLayout, Size } from '../../lib/chart/types';
import { Card, Divider } from '../controls/Card';
import { IconButton } from '../controls/IconButton';

const SIZE = { width: TOUCH_TARGET + 2, height: 3 * TOUCH_TARGET + 4 };
const INSET = 4;
const ZOOM_FACTOR = 1.6;

/** The controls take the corner of the plot that lies beyond the saturation curve. */
export function getZoomControlsBox(plot: Size, layout: ChartLayout): Box {
  return layout === 'mollier'
    ? { ...SIZE, x: plot.width - SIZE.width - INSET, y: plot.height - SIZE.height - INSET }
    : { ...SIZE, x: INSET, y: INSET };
}

type Props = { left: number; top: number; onFit: () => void; onZoom: (factor: number) => void };

export const ZoomControls = memo(function ZoomControls({
  left,
  top,
  onFit,
  onZoom,
}: Props): ReactElement {
  const { translate } = useFormatter();
  return (
    <Card style={[styles.card, { left, top }]}>
      <IconButton
        icon="fit-to-screen-outline"
        color="primary"
        label={translate('chart.fit')}
        onPress={onFit}
      />
      <Divider />
      <IconButton
        icon="plus"
        color="primary"
        label={translate('chart.zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <Divider />
      <IconButton
        icon="minus"
        color="primary"
        label={translate('chart.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', borderRadius: RADIUS.field, opacity: 0.92 },
});
