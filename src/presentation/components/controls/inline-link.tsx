import { type ReactNode, useState } from 'react';

import { createStylesHook } from '@presentation/theme/theme-context';
import { FONT_FAMILIES } from '@presentation/theme/typography';

import { useGuardedPress } from './use-guarded-press';
import { AppText, type AppTextProps } from '../base/app-text';

interface Props extends Pick<AppTextProps, 'variant' | 'style'> {
  readonly text: string;
  readonly onPress: () => void;
}

/** Pressable words inside an `AppText`. Android exposes nested text to TalkBack only with the role `link`. */
export function InlineLink({ text, onPress, variant, style }: Props): ReactNode {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useGuardedPress(onPress, [text]);

  return (
    <AppText
      role="link"
      variant={variant}
      color="primary"
      suppressHighlighting
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, styles.link, isPressed && styles.pressed]}
    >
      {text}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  link: { fontFamily: FONT_FAMILIES.bold, textDecorationLine: 'underline' },
  pressed: { backgroundColor: colors.primaryTint },
}));
