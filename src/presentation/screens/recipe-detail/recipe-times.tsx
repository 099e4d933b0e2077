import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTotalMinutes, type Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

function Caption({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <AppText variant="caption" color="mutedText">
      {children}
    </AppText>
  );
}

function LabelledTime({ label, minutes }: { readonly label: string; readonly minutes: number | null }): ReactNode {
  const { time } = useStrings();
  if (minutes === null) return null;
  return (
    <Caption>
      {label} <AppText variant="captionBold">{time.formatMinutes(minutes)}</AppText>
    </Caption>
  );
}

/** The times and the date last cooked, on one line where they fit. */
export function RecipeTimes({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { detail, time } = useStrings();
  const { prepMinutes, cookMinutes, waitingMinutes, lastCookedAt } = recipe;

  return (
    <View style={styles.line}>
      <LabelledTime label={detail.prep} minutes={prepMinutes} />
      <LabelledTime label={detail.cook} minutes={cookMinutes} />
      <LabelledTime label={detail.total} minutes={getTotalMinutes(recipe)} />
      {waitingMinutes !== null && waitingMinutes > 0 && (
        <Caption>{detail.formatWaiting(time.formatMinutes(waitingMinutes))}</Caption>
      )}
      {lastCookedAt !== null && <Caption>{detail.formatLastCooked(time.formatDate(lastCookedAt))}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md } });
