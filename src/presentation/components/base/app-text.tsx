import { createContext, type ReactNode, use } from 'react';
import { Text, type TextProps, View, type ViewProps } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme-context';
import { BAR_MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@presentation/theme/typography';

const MaxFontScaleContext = createContext<number | undefined>(undefined);

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}

/** A view that does not scroll away. Each `AppText` in it scales up to `BAR_MAX_FONT_SCALE` only. */
export function BarView(viewProps: ViewProps): ReactNode {
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
