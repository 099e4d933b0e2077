import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@presentation/components/base/app-text';
import { TextButton } from '@presentation/components/controls/text-button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useRemovals } from '@presentation/components/shopping/use-removals';
import { useStrings } from '@presentation/i18n/use-strings';
import { SIZES, SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly title: string;
  readonly lines: readonly string[];
  /** The recipe that the row offers to take off the list. */
  readonly recipeId: string | null;
}

export function SourceRow({ title, lines, recipeId }: Props): ReactNode {
  const strings = useStrings();
  const { closeSheet } = useOverlays();
  const { removeRecipe } = useRemovals();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {lines.length > 0 && (
          <AppText variant="caption" color="mutedText">
            {lines.join('\n')}
          </AppText>
        )}
      </View>
      {recipeId !== null && (
        <TextButton
          label={strings.shopping.takeOff}
          aria-label={strings.shopping.formatTakeOff(title)}
          onPress={() => {
            closeSheet();
            removeRecipe(recipeId, title);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
});
