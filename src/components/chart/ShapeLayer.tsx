import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import type { Shape, Size } from '../../lib/chart/types';

/** A shape's fields are primitives, so a shape that a rebuild leaves unchanged does not render. */
const ShapeElement = memo(function ShapeElement(shape: Shape): ReactElement {
  if (shape.type === 'path') {
    const { type, ...attributes } = shape;
    return <Path fill="none" {...attributes} />;
  }
  const { type, text, isBold, ...attributes } = shape;
  return (
    <SvgText fontFamily={isBold ? FONTS.semibold : FONTS.regular} {...attributes}>
      {text}
    </SvgText>
  );
});

/** Memoized, because Android redraws the whole SVG on any change. */
export const ShapeLayer = memo(function ShapeLayer({
  shapes,
  width,
  height,
}: Size & { shapes: Shape[] }): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={width} height={height}>
        {shapes.map((shape, index) => (
          <ShapeElement key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
