import type { ComponentProps, ReactElement } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { usePalette } from '../hooks/usePalette';
import type { ColorName } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it. */
export function Icon({ name, size = 24, color = 'secondaryText' }: Props): ReactElement {
  const palette = usePalette();
  return <MaterialDesignIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
