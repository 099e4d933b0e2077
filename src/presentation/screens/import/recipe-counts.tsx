import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowCounts } from '@domain/backup/row-counts';
import { AppText } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

/** A recipe's numbers of ingredients and steps, with a warning mark if it has none of either. */
export function RecipeCounts({ counts }: { readonly counts: RowCounts }): ReactNode {
  const strings = useStrings();
  const hasEmptyList = counts.ingredientCount === 0 || counts.stepCount === 0;
  return (
    <View style={styles.row}>
      {hasEmptyList && <Icon name="alert-circle" size="small" color="danger" />}
      <AppText variant="caption" color={hasEmptyList ? 'danger' : 'mutedText'} style={styles.text}>
        {strings.import.formatRowCounts(counts)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
