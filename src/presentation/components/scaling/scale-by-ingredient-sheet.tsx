import type { ReactNode } from 'react';

import { isInRange } from '@domain/errors/number-range';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { Ingredient } from '@domain/parsing/ingredient-line/ingredient';
import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { SCALE_FACTOR_RANGE } from '@domain/recipes/view/recipe-scaling';
import { getRemainderQuantity } from '@domain/recipes/view/remainder-quantity';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';
import { useStrings } from '@presentation/i18n/use-strings';

import { AppText } from '../base/app-text';
import { Button } from '../controls/button';
import { ListRow } from '../controls/list-row';
import { useRecipeView } from '../cooking/use-amount-view';
import { parseSingleQuantity, QUANTITY_INPUT_PROPS } from '../fields/quantity-input';
import { TextField } from '../fields/text-field';
import { useFieldText } from '../fields/use-field-text';
import { RowGroup } from '../layout/row-group';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

type MeasuredIngredient = Ingredient & { readonly quantity: number };

interface AmountSheetProps {
  readonly ingredient: MeasuredIngredient;
  readonly onScale: (scaleFactor: number) => void;
}

function AvailableAmountSheet({ ingredient, onScale }: AmountSheetProps): ReactNode {
  const strings = useStrings();
  const { text, error, changeText, setError } = useFieldText();

  function applyScale(): void {
    const result = parseSingleQuantity(text, ingredient.unit ?? '', strings);
    if (result.quantity === null) return setError(result.error ?? strings.validation.singleQuantity);

    const scaleFactor = result.quantity / (ingredient.quantity + getRemainderQuantity(ingredient));
    if (!isInRange(scaleFactor, SCALE_FACTOR_RANGE)) return setError(strings.scaling.scaleOutOfRange);
    onScale(scaleFactor);
  }

  return (
    <Sheet
      title={strings.scaling.byIngredientTitle}
      footer={<Button label={strings.scaling.applyScale} onPress={applyScale} />}
    >
      <AppText>{strings.scaling.formatWrittenAmount(formatIngredientLine(ingredient, strings.decimalMark))}</AppText>
      <TextField
        {...QUANTITY_INPUT_PROPS}
        label={strings.scaling.formatAvailableAmount(ingredient.unit)}
        value={text}
        error={error}
        autoFocus
        onChangeText={changeText}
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
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const unscaledView = { ...useRecipeView(recipe), scaleFactor: 1 };
  const ingredients = listIngredients(recipe)
    .map((ingredient) => getShownIngredient(ingredient, unscaledView))
    .filter((ingredient): ingredient is MeasuredIngredient => ingredient.quantity !== null);

  return (
    <Sheet title={strings.scaling.byIngredientTitle}>
      <AppText color="mutedText">{strings.scaling.byIngredientHelp}</AppText>
      <RowGroup>
        {ingredients.map((ingredient) => (
          <ListRow
            key={ingredient.id}
            label={formatIngredientLine(ingredient, strings.decimalMark)}
            hasChevron
            onPress={() => openSheet(<AvailableAmountSheet ingredient={ingredient} onScale={onScale} />)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
