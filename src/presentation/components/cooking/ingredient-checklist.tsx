import { Fragment, type ReactNode } from 'react';

import type { AmountView } from '@domain/amounts/amount-view';
import { getShownIngredient } from '@domain/amounts/shown-ingredient';
import { formatIngredientParts, joinIngredientParts } from '@domain/ingredients/format-ingredient';
import type { Ingredient } from '@domain/ingredients/ingredient';
import type { Recipe } from '@domain/recipes/recipe';
import { useServices } from '@presentation/hooks/use-services';

import { IngredientText } from './ingredient-text';
import { SubsectionTitle } from './subsection-title';
import { useAmountView, useCookingProgress } from './use-amount-view';
import { CheckRow } from '../controls/check-row';

interface RowProps {
  readonly recipe: Recipe;
  readonly ingredient: Ingredient;
  readonly amountView: AmountView;
}

function IngredientRow({ recipe, ingredient, amountView }: RowProps): ReactNode {
  const { cookingStore, system, reportError } = useServices();
  const isChecked = useCookingProgress(
    recipe.id,
    (progress) => progress?.checkedIngredientIds.includes(ingredient.id) ?? false,
  );
  const parts = formatIngredientParts(getShownIngredient(ingredient, amountView));

  function toggleIngredient(): void {
    system.playSelectionHaptic();
    cookingStore.getState().toggleIngredient(recipe, ingredient.id).catch(reportError);
  }

  return (
    <CheckRow label={joinIngredientParts(parts)} isChecked={isChecked} onPress={toggleIngredient}>
      <IngredientText parts={parts} isStruckThrough={isChecked} />
    </CheckRow>
  );
}

export function IngredientChecklist({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const amountView = useAmountView(recipe.id);
  return recipe.ingredientSections.map((section) => (
    <Fragment key={section.id}>
      <SubsectionTitle title={section.title} />
      {section.ingredients.map((ingredient) => (
        <IngredientRow key={ingredient.id} recipe={recipe} ingredient={ingredient} amountView={amountView} />
      ))}
    </Fragment>
  ));
}
