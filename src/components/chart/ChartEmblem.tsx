import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { drawEmblem } from '../../lib/chart/emblem';
import { Card } from '../controls/Card';
import { ShapeLayer } from './ShapeLayer';

const SIZE = 120;

export function ChartEmblem(): ReactElement {
  const colors = useColors();
  const shapes = useMemo(() => drawEmblem(SIZE, colors), [colors]);
  return (
    <Card style={styles.frame}>
      <ShapeLayer shapes={shapes} width={SIZE} height={SIZE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE + 2, height: SIZE + 2, borderRadius: 28 },
});
