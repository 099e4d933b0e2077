import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';
import { formatEntry } from '@domain/shopping/format-shopping-item';
import type { Contribution, ShoppingItem } from '@domain/shopping/shopping-item';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { SourceRow } from './source-row';

/** Lists what each recipe needs of an item, in the recipe's own words. */
export function ItemSources({ item }: { readonly item: ShoppingItem }): ReactNode {
  const { decimalMark, shopping } = useStrings();
  const sourceTitles = useStore(useServices().shoppingStore, (state) => state.sourceTitles);
  if (item.contributions.every(({ recipeId, source }) => recipeId === null && source === null)) return null;

  function listLines(contribution: Contribution): string[] {
    const { source, amounts } = contribution;
    if (source === null) return amounts.length === 0 ? [] : [formatEntry(contribution, shopping.amountLabels)];
    return [formatIngredientLine(getShownIngredient(source.ingredient, { ...source.view, decimalMark }), decimalMark)];
  }

  // A contribution without a recipe is grouped under its title.
  const groups = groupBy(
    item.contributions,
    ({ recipeId, source }) => recipeId ?? (source === null ? shopping.ownAmount : shopping.deletedRecipe),
  );
  const sources = Object.entries(groups).map(([key, contributions]) => ({
    key,
    recipeId: contributions[0]?.recipeId ?? null,
    lines: contributions.flatMap(listLines),
  }));

  return (
    <Section title={shopping.neededFor}>
      <RowGroup>
        {sources
          .filter(({ recipeId, lines }) => recipeId !== null || lines.length > 0)
          .map(({ key, recipeId, lines }) => (
            <SourceRow
              key={key}
              title={recipeId === null ? key : (sourceTitles.get(recipeId) ?? shopping.deletedRecipe)}
              lines={lines}
              recipeId={recipeId}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
