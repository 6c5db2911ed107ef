import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import type { Shape, Size } from '../../lib/chart/types';

function renderShape(shape: Shape, index: number): ReactElement {
  if (shape.type === 'path') {
    const { type, ...attributes } = shape;
    return <Path key={index} fill="none" {...attributes} />;
  }
  const { type, text, isBold, ...attributes } = shape;
  return (
    <SvgText key={index} fontFamily={isBold ? FONTS.semibold : FONTS.regular} {...attributes}>
      {text}
    </SvgText>
  );
}

/** Memoized, because Android redraws the whole SVG on any change. */
export const ShapeLayer = memo(function ShapeLayer({
  shapes,
  width,
  height,
}: Size & { shapes: Shape[] }): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={width} height={height}>
        {shapes.map(renderShape)}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
