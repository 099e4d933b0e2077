import { Fragment, type ReactNode } from 'react';

import { formatIngredientParts, joinIngredientParts } from '@domain/parsing/ingredient-line/format-ingredient';
import type { Ingredient } from '@domain/parsing/ingredient-line/ingredient';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeView } from '@domain/recipes/view/recipe-view';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';
import { useServices } from '@presentation/hooks/use-services';

import { IngredientText } from './ingredient-text';
import { SubsectionTitle } from './subsection-title';
import { useRecipeView, useCookingProgress } from './use-amount-view';
import { CheckRow } from '../controls/check-row';
import { RowGroup } from '../layout/row-group';

interface RowProps {
  readonly recipe: Recipe;
  readonly ingredient: Ingredient;
  readonly recipeView: RecipeView;
}

function IngredientRow({ recipe, ingredient, recipeView }: RowProps): ReactNode {
  const { cookingStore, system, reportError } = useServices();
  const isChecked = useCookingProgress(
    recipe.id,
    (progress) => progress?.checkedIngredientIds.includes(ingredient.id) ?? false,
  );
  const parts = formatIngredientParts(getShownIngredient(ingredient, recipeView), recipeView.decimalMark);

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
  const recipeView = useRecipeView(recipe);
  return recipe.ingredientSections.map((section) => (
    <Fragment key={section.id}>
      <SubsectionTitle title={section.title} />
      <RowGroup>
        {section.ingredients.map((ingredient) => (
          <IngredientRow key={ingredient.id} recipe={recipe} ingredient={ingredient} recipeView={recipeView} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
