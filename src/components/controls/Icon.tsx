import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, ReactElement } from 'react';
import type { Colors } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = { name: IconName; size?: number; color?: keyof Colors };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant' }: Props): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
