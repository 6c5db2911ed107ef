import type { Colors } from '../../constants/theme';
import { STANDARD_PRESSURE_KPA } from '../../constants/physics';
import { getVisibleRegion, traceHumidityCurve } from './curves';
import { createDotPath, createLinePath } from './paths';
import { createProjection, projectPoint } from './projection';
import type { Shape } from './types';

const VIEW = { temperatureMin: -8, temperatureMax: 42, wMin: -0.003, wMax: 0.03 };
const POINT = { tdb: 26, w: 0.0085 };

/** The app's mark in a square of `size`: the saturation curve, RH curves and the amber point. */
export function drawEmblem(
  size: number,
  colors: Pick<Colors, 'onSurface' | 'humidityLine' | 'currentPoint'>,
): Shape[] {
  const projection = createProjection('psychrometric', VIEW, { width: size, height: size });
  const region = getVisibleRegion(projection, {
    pressureKPa: STANDARD_PRESSURE_KPA,
    method: 'ashrae',
  });
  // The curves run past the square, so that their ends are clipped.
  const extendedRegion = {
    ...region,
    tdb: { minimum: -20, maximum: 60 },
    w: { minimum: 0, maximum: 0.05 },
  };
  const createCurvePath = (humidities: number[]): string =>
    createLinePath(
      humidities.map((rh) =>
        traceHumidityCurve(rh, extendedRegion).map((point) => projectPoint(point, projection)),
      ),
    );
  const center = projectPoint(POINT, projection);
  return [
    {
      type: 'path',
      d: createCurvePath([0.68, 0.4, 0.17]),
      stroke: colors.humidityLine,
      strokeWidth: size * 0.011,
      strokeOpacity: 0.7,
    },
    { type: 'path', d: createCurvePath([1]), stroke: colors.onSurface, strokeWidth: size * 0.04 },
    {
      type: 'path',
      d: createDotPath(center, size * 0.125),
      fill: colors.currentPoint,
      fillOpacity: 0.25,
    },
    { type: 'path', d: createDotPath(center, size * 0.066), fill: colors.currentPoint },
  ];
}
