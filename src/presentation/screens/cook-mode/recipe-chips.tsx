import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { CookingProgress } from '@domain/cooking/cooking-progress';
import { AppText } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { CountdownText } from '@presentation/components/timers/countdown-text';
import { useServices } from '@presentation/hooks/use-services';
import { SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly activeRecipes: readonly CookingProgress[];
  readonly currentRecipeId: string;
  readonly onSelect: (recipeId: string) => void;
}

/** Switches between the recipes in progress, and shows each one's next timer. */
export function RecipeChips({ activeRecipes, currentRecipeId, onSelect }: Props): ReactNode {
  const timers = useStore(useServices().timerStore, (state) => state.timers);
  if (activeRecipes.length < 2) return null;

  return (
    <ScrollingRow gutter={SPACING.lg}>
      {activeRecipes.map(({ recipeId, recipeTitle }) => {
        const nextTimer = timers.find((timer) => timer.recipeId === recipeId);
        const isSelected = recipeId === currentRecipeId;
        const color = isSelected ? 'onPrimary' : 'primary';
        return (
          <Chip key={recipeId} label={recipeTitle} isSelected={isSelected} onPress={() => onSelect(recipeId)}>
            {nextTimer !== undefined && (
              <>
                <AppText color={color}>·</AppText>
                <CountdownText timer={nextTimer} variant="bodyBold" color={color} />
              </>
            )}
          </Chip>
        );
      })}
    </ScrollingRow>
  );
}
