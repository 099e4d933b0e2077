import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

export const BODY_CONTENT_STYLE: ViewStyle = {
  ...CONTENT_COLUMN,
  gap: SPACING.xl,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xxl,
};

/** The scrolling column of a screen. Each child is a section. */
export function ScrollBody({ children }: { readonly children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={BODY_CONTENT_STYLE}>{children}</ScrollView>;
}
