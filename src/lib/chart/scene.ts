import type { Colors } from '../../constants/theme';
import type { Formatter } from '../i18n/formatter';
import type { VisibleRegion } from './curves';
import type { LabelLayout } from './labelLayout';
import type { Projection } from './projection';

export const LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 14;

/** What every layer of the chart draws with. */
export type Scene = {
  projection: Projection;
  region: VisibleRegion;
  labels: LabelLayout;
  colors: Colors;
  formatter: Formatter;
};
