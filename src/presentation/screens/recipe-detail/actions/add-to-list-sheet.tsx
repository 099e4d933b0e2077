import { Fragment, type ReactNode } from 'react';

import { getShownIngredient } from '@domain/amounts/shown-ingredient';
import { formatIngredientParts, joinIngredientParts } from '@domain/ingredients/format-ingredient';
import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/controls/button';
import { CheckRow } from '@presentation/components/controls/check-row';
import { SelectionHeader } from '@presentation/components/controls/selection-header';
import { IngredientText } from '@presentation/components/cooking/ingredient-text';
import { ScaleNotice } from '@presentation/components/cooking/scale-notice';
import { SubsectionTitle } from '@presentation/components/cooking/subsection-title';
import { useAmountView } from '@presentation/components/cooking/use-amount-view';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useSelection } from '@presentation/hooks/use-selection';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

/** Adds all or some of a recipe's ingredients to the shopping list, at the shown amounts. */
export function AddToListSheet({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { shoppingStore, reportError } = useServices();
  const { closeSheet, showToast } = useOverlays();
  const amountView = useAmountView(recipe.id);
  const selection = useSelection(listIngredients(recipe).map((ingredient) => ingredient.id));
  const { selectedKeys: selectedIds } = selection;

  function addSelectedIngredients(): void {
    const ingredients = listIngredients(recipe)
      .filter((ingredient) => selectedIds.has(ingredient.id))
      .map((ingredient) => getShownIngredient(ingredient, amountView));
    closeSheet();
    shoppingStore
      .getState()
      .addIngredients(ingredients, recipe.id)
      .then(() => showToast(strings.shopping.formatAdded(ingredients.length)), reportError);
  }

  return (
    <Sheet
      title={strings.shopping.addToList}
      header={<SelectionHeader selection={selection} />}
      footer={
        <Button
          icon="cart-outline"
          label={strings.shopping.formatAddItems(selectedIds.size)}
          disabled={selectedIds.size === 0}
          onPress={addSelectedIngredients}
        />
      }
    >
      <ScaleNotice recipe={recipe} />
      {recipe.ingredientSections.map((section) => (
        <Fragment key={section.id}>
          <SubsectionTitle title={section.title} />
          {section.ingredients.map((ingredient) => {
            const parts = formatIngredientParts(getShownIngredient(ingredient, amountView));
            return (
              <CheckRow
                key={ingredient.id}
                label={joinIngredientParts(parts)}
                isChecked={selectedIds.has(ingredient.id)}
                onPress={() => selection.toggleKey(ingredient.id)}
              >
                <IngredientText parts={parts} />
              </CheckRow>
            );
          })}
        </Fragment>
      ))}
    </Sheet>
  );
}
