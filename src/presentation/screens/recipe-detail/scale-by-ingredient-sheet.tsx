import { type ReactNode, useState } from 'react';

import { getRemainderQuantity } from '@domain/amounts/ingredient-measures';
import { getShownIngredient } from '@domain/amounts/shown-ingredient';
import { formatIngredientLine } from '@domain/ingredients/format-ingredient';
import type { Ingredient } from '@domain/ingredients/ingredient';
import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { isInRange } from '@domain/recipes/recipe-limits';
import { SCALE_FACTOR_RANGE } from '@domain/recipes/recipe-scaling';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ListRow } from '@presentation/components/controls/list-row';
import { parseSingleQuantity, QUANTITY_INPUT_PROPS } from '@presentation/components/fields/quantity-input';
import { TextField } from '@presentation/components/fields/text-field';
import { RowGroup } from '@presentation/components/layout/row-group';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useSetting } from '@presentation/hooks/use-setting';
import { strings } from '@presentation/i18n/strings';

type MeasuredIngredient = Ingredient & { readonly quantity: number };

interface AmountSheetProps {
  readonly ingredient: MeasuredIngredient;
  readonly onScale: (scaleFactor: number) => void;
}

function AvailableAmountSheet({ ingredient, onScale }: AmountSheetProps): ReactNode {
  const { closeSheet } = useOverlays();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function applyScale(): void {
    const result = parseSingleQuantity(text, ingredient.unit ?? '');
    if (result.quantity === null) return setError(result.error ?? strings.validation.singleQuantity);

    const scaleFactor = result.quantity / (ingredient.quantity + getRemainderQuantity(ingredient));
    if (!isInRange(scaleFactor, SCALE_FACTOR_RANGE)) return setError(strings.scaling.scaleOutOfRange);
    closeSheet();
    onScale(scaleFactor);
  }

  return (
    <Sheet
      title={strings.scaling.byIngredientTitle}
      footer={<Button label={strings.scaling.applyScale} onPress={applyScale} />}
    >
      <AppText>{strings.scaling.formatWrittenAmount(formatIngredientLine(ingredient))}</AppText>
      <TextField
        {...QUANTITY_INPUT_PROPS}
        label={strings.scaling.formatAvailableAmount(ingredient.unit)}
        value={text}
        error={error}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={applyScale}
      />
    </Sheet>
  );
}

interface Props {
  readonly recipe: Recipe;
  readonly onScale: (scaleFactor: number) => void;
}

export function ScaleByIngredientSheet({ recipe, onScale }: Props): ReactNode {
  const { openSheet } = useOverlays();
  const [unitSystem] = useSetting('unitSystem');
  const ingredients = listIngredients(recipe)
    .map((ingredient) => getShownIngredient(ingredient, { scaleFactor: 1, unitSystem }))
    .filter((ingredient): ingredient is MeasuredIngredient => ingredient.quantity !== null);

  return (
    <Sheet title={strings.scaling.byIngredientTitle}>
      <AppText color="mutedText">{strings.scaling.byIngredientHelp}</AppText>
      <RowGroup>
        {ingredients.map((ingredient) => (
          <ListRow
            key={ingredient.id}
            label={formatIngredientLine(ingredient)}
            hasChevron
            onPress={() => openSheet(<AvailableAmountSheet ingredient={ingredient} onScale={onScale} />)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
