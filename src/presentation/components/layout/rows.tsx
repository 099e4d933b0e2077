import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { SPACING } from '@presentation/theme/tokens';

export function WrappingRow({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={styles.wrappingRow}>{children}</View>;
}

interface ScrollingRowProps {
  readonly children: ReactNode;
  /** The space before the first child and after the last. */
  readonly gutter?: number;
  readonly ref?: Ref<ScrollViewInstance>;
}

export function ScrollingRow({ children, gutter = 0, ref }: ScrollingRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0 },
});
