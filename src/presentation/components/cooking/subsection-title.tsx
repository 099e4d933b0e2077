import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@presentation/theme/tokens';

import { AppText } from '../base/app-text';

/** The name of a group of ingredients or steps, if it has one. */
export function SubsectionTitle({ title }: { readonly title: string | null }): ReactNode {
  if (title === null) return null;
  return (
    <AppText role="heading" variant="captionBold" color="primary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs } });
