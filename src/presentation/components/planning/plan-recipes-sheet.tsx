import { type ReactNode, useState } from 'react';

import { type PlainDate, offsetDate } from '@domain/planning/plain-date';
import type { Recipe } from '@domain/recipes/recipe';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { DateOptions } from './date-options';
import { MealSizeControl } from './meal-size-control';
import { SegmentedControl } from '../controls/segmented-control';
import { Section } from '../layout/section';
import { useCloseOwnSheet, useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

const DISTRIBUTIONS = ['consecutiveDays', 'sameDay'] as const;

interface Props {
  readonly recipes: readonly Pick<Recipe, 'id' | 'title' | 'servings' | 'hasServingCount'>[];
  readonly initialScaleFactor?: number;
  readonly onPlanned?: () => void;
}

/** Plans one recipe at a chosen size, or several as written, on one date or on consecutive dates. */
export function PlanRecipesSheet({ recipes, initialScaleFactor = 1, onPlanned }: Props): ReactNode {
  const strings = useStrings();
  const { planService } = useServices();
  const { showToast } = useOverlays();
  const closeOwnSheet = useCloseOwnSheet();
  const [scaleFactor, setScaleFactor] = useState(initialScaleFactor);
  const [distribution, setDistribution] = useState<(typeof DISTRIBUTIONS)[number]>('consecutiveDays');
  const singleRecipe = recipes.length === 1 ? recipes[0] : undefined;
  const isConsecutive = singleRecipe === undefined && distribution === 'consecutiveDays';

  const planRecipes = useExclusiveAction(async (firstDate: PlainDate) => {
    const mealIds = await planService.addRecipeMeals(
      recipes.map(({ id }, index) => ({
        recipeId: id,
        date: offsetDate(firstDate, isConsecutive ? index : 0),
        scaleFactor,
      })),
    );
    closeOwnSheet();
    const message = isConsecutive ? strings.plan.formatPlannedFrom(firstDate) : strings.plan.formatPlanned(firstDate);
    showToast(message, () => planService.removeMeals(mealIds));
    onPlanned?.();
  });

  return (
    <Sheet
      title={strings.plan.formatPlanTitle(singleRecipe?.title ?? strings.common.formatRecipeCount(recipes.length))}
    >
      {singleRecipe === undefined ? (
        <SegmentedControl
          segments={DISTRIBUTIONS.map((value) => ({ value, label: strings.plan.distributions[value] }))}
          selectedValue={distribution}
          onSelect={setDistribution}
        />
      ) : (
        <MealSizeControl recipe={singleRecipe} scaleFactor={scaleFactor} onChange={setScaleFactor} />
      )}
      <Section title={isConsecutive ? strings.plan.chooseFirstDay : strings.plan.chooseDay}>
        <DateOptions onSelect={planRecipes} />
      </Section>
    </Sheet>
  );
}
