import type { ReactNode } from 'react';

import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { IngredientChecklist } from '@presentation/components/cooking/ingredient-checklist';
import { ScaleNotice } from '@presentation/components/cooking/scale-notice';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { Sheet } from '@presentation/components/overlays/sheet';
import { strings } from '@presentation/i18n/strings';

interface Props {
  readonly recipe: Recipe;
  readonly onStop: () => void;
}

export function IngredientsSheet({ recipe, onStop }: Props): ReactNode {
  return (
    <Sheet title={strings.detail.ingredients}>
      <ScaleNotice recipe={recipe} />
      {listIngredients(recipe).length === 0 && <AppText color="mutedText">{strings.cooking.noIngredients}</AppText>}
      <IngredientChecklist recipe={recipe} />
      <MenuItem
        icon="stop-circle-outline"
        label={strings.cooking.stop}
        help={strings.cooking.stopHelp}
        isDestructive
        onPress={onStop}
      />
    </Sheet>
  );
}
