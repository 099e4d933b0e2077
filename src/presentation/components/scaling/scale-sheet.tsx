import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInRange } from '@domain/errors/number-range';
import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { hasScalableQuantity, SCALE_FACTOR_RANGE } from '@domain/recipes/view/recipe-scaling';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { ScaleByIngredientSheet } from './scale-by-ingredient-sheet';
import { ScaleByTinSheet } from './scale-by-tin-sheet';
import { Chip } from '../controls/chip';
import { ListRow } from '../controls/list-row';
import { useRecipeView } from '../cooking/use-amount-view';
import { useScaleFactor } from '../cooking/use-scale-factor';
import { FieldError } from '../fields/field-error';
import { parseSmallNumber, QUANTITY_INPUT_PROPS } from '../fields/quantity-input';
import { TextField } from '../fields/text-field';
import { useFieldText } from '../fields/use-field-text';
import { RowGroup } from '../layout/row-group';
import { WrappingRow } from '../layout/rows';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

const PRESET_SCALE_FACTORS = [0.5, 1, 1.5, 2, 3];
/** The presets read "2×", so a cook may type the sign too. */
const MULTIPLICATION_SIGN = /^\s*[x×]|[x×]\s*$/i;

function FactorField({ onScale }: { readonly onScale: (scaleFactor: number) => void }): ReactNode {
  const strings = useStrings();
  const { text, error, changeText, setError } = useFieldText();

  function submitFactor(): void {
    const factor = parseSmallNumber(text.replace(MULTIPLICATION_SIGN, ''), strings.decimalMark);
    if (factor !== null && isInRange(factor, SCALE_FACTOR_RANGE)) return onScale(factor);
    setError(strings.scaling.formatInvalidFactor(SCALE_FACTOR_RANGE.min, SCALE_FACTOR_RANGE.max));
  }

  return (
    <View style={styles.factorField}>
      <View style={styles.factorRow}>
        <TextField
          {...QUANTITY_INPUT_PROPS}
          label={strings.scaling.factor}
          placeholder={strings.scaling.factorPlaceholder}
          value={text}
          isInvalid={error !== undefined}
          returnKeyType="done"
          containerStyle={styles.factorInput}
          onChangeText={changeText}
          onSubmitEditing={submitFactor}
        />
        <Chip label={strings.scaling.applyFactor} isPrimary={text !== ''} onPress={submitFactor} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface Props {
  readonly recipe: Recipe;
  /** Called after a factor is chosen. It closes or replaces the sheet. */
  readonly onDone: () => void;
}

export function ScaleSheet({ recipe, onDone }: Props): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const [scaleFactor, setScaleFactor] = useScaleFactor(recipe);
  const recipeView = useRecipeView(recipe);
  const hasQuantities = listIngredients(recipe).some((ingredient) => hasScalableQuantity(ingredient, recipeView));

  function applyScaleFactor(newFactor: number): void {
    setScaleFactor(newFactor);
    onDone();
  }

  return (
    <Sheet title={strings.scaling.scale}>
      <WrappingRow>
        {PRESET_SCALE_FACTORS.map((factor) => (
          <Chip
            key={factor}
            label={strings.scaling.formatMultiple(factor)}
            isSelected={scaleFactor === factor}
            onPress={() => applyScaleFactor(factor)}
            style={styles.preset}
          />
        ))}
      </WrappingRow>
      <FactorField onScale={applyScaleFactor} />
      <RowGroup>
        {hasQuantities && (
          <ListRow
            icon="egg-outline"
            label={strings.scaling.byIngredient}
            help={strings.scaling.byIngredientTitle}
            hasChevron
            onPress={() => openSheet(<ScaleByIngredientSheet recipe={recipe} onScale={applyScaleFactor} />)}
          />
        )}
        <ListRow
          icon="resize-outline"
          label={strings.scaling.byTin}
          help={strings.scaling.byTinTitle}
          hasChevron
          onPress={() => openSheet(<ScaleByTinSheet recipe={recipe} onScale={applyScaleFactor} />)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1 },
  factorField: { gap: SPACING.xs, marginVertical: SPACING.sm },
  factorRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  factorInput: { flex: 1 },
});
