import { Fragment, type ReactNode } from 'react';

import { isInRange } from '@domain/errors/number-range';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { Ingredient } from '@domain/parsing/ingredient-line/ingredient';
import type { Recipe } from '@domain/recipes/recipe';
import { getIngredientScaleFactor, hasScalableQuantity, SCALE_FACTOR_RANGE } from '@domain/recipes/view/recipe-scaling';
import type { RecipeView } from '@domain/recipes/view/recipe-view';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';
import { useStrings } from '@presentation/i18n/use-strings';

import { AppText } from '../base/app-text';
import { Button } from '../controls/button';
import { ListRow } from '../controls/list-row';
import { SubsectionTitle } from '../cooking/subsection-title';
import { useRecipeView } from '../cooking/use-amount-view';
import { parseSingleQuantity, QUANTITY_INPUT_PROPS, splitTypedUnit } from '../fields/quantity-input';
import { TextField } from '../fields/text-field';
import { useFieldText } from '../fields/use-field-text';
import { RowGroup } from '../layout/row-group';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

interface AmountSheetProps {
  readonly ingredient: Ingredient;
  readonly unscaledView: RecipeView;
  readonly onScale: (scaleFactor: number) => void;
}

function AvailableAmountSheet({ ingredient, unscaledView, onScale }: AmountSheetProps): ReactNode {
  const strings = useStrings();
  const { text, error, changeText, setError } = useFieldText();
  const shownIngredient = getShownIngredient(ingredient, unscaledView);

  function applyScale(): void {
    const { numberText, unitText, unitRatio } = splitTypedUnit(text, shownIngredient.unit ?? '');
    const result = parseSingleQuantity(numberText, unitText, strings);
    if (result.quantity === null) return setError(result.error ?? strings.validation.singleQuantity);

    const scaleFactor = getIngredientScaleFactor(ingredient, result.quantity * unitRatio, unscaledView);
    if (!isInRange(scaleFactor, SCALE_FACTOR_RANGE)) return setError(strings.scaling.scaleOutOfRange);
    onScale(scaleFactor);
  }

  return (
    <Sheet
      title={strings.scaling.byIngredientTitle}
      footer={<Button label={strings.scaling.applyScale} onPress={applyScale} />}
    >
      <AppText>
        {strings.scaling.formatWrittenAmount(formatIngredientLine(shownIngredient, strings.decimalMark))}
      </AppText>
      <TextField
        {...QUANTITY_INPUT_PROPS}
        label={strings.scaling.formatAvailableAmount(shownIngredient.unit)}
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
  const sections = recipe.ingredientSections
    .map((section) => ({
      ...section,
      ingredients: section.ingredients.filter((ingredient) => hasScalableQuantity(ingredient, unscaledView)),
    }))
    .filter(({ ingredients }) => ingredients.length > 0);

  function openAmountSheet(ingredient: Ingredient): void {
    openSheet(<AvailableAmountSheet ingredient={ingredient} unscaledView={unscaledView} onScale={onScale} />);
  }

  return (
    <Sheet title={strings.scaling.byIngredientTitle}>
      <AppText color="mutedText">{strings.scaling.byIngredientHelp}</AppText>
      {sections.map(({ id, title, ingredients }) => (
        <Fragment key={id}>
          <SubsectionTitle title={title} />
          <RowGroup>
            {ingredients.map((ingredient) => (
              <ListRow
                key={ingredient.id}
                label={formatIngredientLine(getShownIngredient(ingredient, unscaledView), strings.decimalMark)}
                hasChevron
                onPress={() => openAmountSheet(ingredient)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Sheet>
  );
}
