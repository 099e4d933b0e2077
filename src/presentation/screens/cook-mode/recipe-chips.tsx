import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ScrollViewInstance,
  useWindowDimensions,
} from 'react-native';
import { useStore } from 'zustand';

import { AppText, BarView } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { CountdownText } from '@presentation/components/timers/countdown-text';
import { useServices } from '@presentation/hooks/use-services';
import { SPACING } from '@presentation/theme/tokens';

import type { ActiveRecipe } from './use-cooking-controls';

interface Props {
  readonly activeRecipes: readonly ActiveRecipe[];
  readonly currentRecipeId: string;
  readonly onSelect: (recipeId: string) => void;
}

/**
 * Switches between the recipes in progress, and shows each one's next timer. The selected chip scrolls into the middle
 * half of the window, so that both its neighbours stay within reach.
 */
export function RecipeChips({ activeRecipes, currentRecipeId, onSelect }: Props): ReactNode {
  const timers = useStore(useServices().timerStore, (state) => state.timers);
  const { width } = useWindowDimensions();
  const rowRef = useRef<ScrollViewInstance>(null);
  const [layoutsByRecipeId, setLayoutsByRecipeId] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = layoutsByRecipeId[currentRecipeId];

  useEffect(() => {
    if (selectedLayout !== undefined) rowRef.current?.scrollTo({ x: Math.max(0, selectedLayout.x - width / 4) });
  }, [selectedLayout, width]);

  function storeLayout(recipeId: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLayoutsByRecipeId((layouts) => ({ ...layouts, [recipeId]: layout }));
  }

  return (
    <BarView>
      <ScrollingRow ref={rowRef} gutter={SPACING.lg}>
        {activeRecipes.map(({ recipeId, recipeTitle }) => {
          const nextTimer = timers.find((timer) => timer.recipeId === recipeId);
          const isSelected = recipeId === currentRecipeId;
          const color = isSelected ? 'onPrimary' : 'primary';
          return (
            <Chip
              key={recipeId}
              testID="recipe-chip"
              label={recipeTitle}
              isSelected={isSelected}
              onPress={() => onSelect(recipeId)}
              onLayout={(event) => storeLayout(recipeId, event)}
              style={{ maxWidth: width / 2 }}
            >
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
    </BarView>
  );
}
