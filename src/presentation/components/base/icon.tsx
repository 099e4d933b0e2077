import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme-context';
import { ICON_SIZES } from '@presentation/theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  readonly name: IconName;
  readonly color?: ColorName;
  readonly size?: keyof typeof ICON_SIZES;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, color = 'text', size = 'medium' }: Props): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={ICON_SIZES[size]} color={colors[color]} aria-hidden />;
}
