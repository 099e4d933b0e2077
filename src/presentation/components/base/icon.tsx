import { createIconSet } from '@react-native-vector-icons/common';
import fontSource from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import type { ReactNode } from 'react';

import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme-context';
import { ICON_SIZES } from '@presentation/theme/tokens';

import { ICON_GLYPHS } from './icon-glyphs';

const Ionicons = createIconSet(ICON_GLYPHS, { postScriptName: 'Ionicons', fontFileName: 'Ionicons.ttf', fontSource });

export type IconName = keyof typeof ICON_GLYPHS;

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
