import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@presentation/theme/theme-context';

import { Toast } from '../overlays/toast';

interface Props {
  readonly children: ReactNode;
  /** Content below the body that stays in view. Toasts show above it. */
  readonly footer?: ReactNode;
  readonly floatingButton?: ReactNode;
  /** The edges whose safe-area inset the content, the footer or the tab bar applies instead. */
  readonly unpaddedEdges?: readonly Edge[];
}

export function Screen({ children, footer, floatingButton, unpaddedEdges = [] }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const getPadding = (edge: Edge): number => (unpaddedEdges.includes(edge) ? 0 : insets[edge]);
  const padding = {
    paddingTop: getPadding('top'),
    paddingRight: getPadding('right'),
    paddingBottom: getPadding('bottom'),
    paddingLeft: getPadding('left'),
  };

  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.body}>
        {children}
        <View style={styles.floatingArea}>
          {floatingButton}
          {isFocused && <Toast layer="screen" />}
        </View>
      </View>
      {footer}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  floatingArea: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
}));
