import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@domain/quantities/format-quantity';
import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { getShownServings } from '@domain/recipes/recipe-scaling';
import { getShownYieldText } from '@domain/recipes/shown-recipe';
import { AppText } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { useAmountView } from '@presentation/components/cooking/use-amount-view';
import { useSettingSheet } from '@presentation/components/overlays/choice-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { ScaleByIngredientSheet } from './scale-by-ingredient-sheet';
import { ServingsStepper } from './servings-stepper';

const PRESET_SCALE_FACTORS = [0.5, 2, 3];

export function ScaleControls({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { cookingStore, reportError } = useServices();
  const { scaleFactor, unitSystem } = useAmountView(recipe.id);
  const unitSetting = useSettingSheet('unitSystem');
  const { openSheet } = useOverlays();
  const yieldText = getShownYieldText(recipe.yieldText, scaleFactor);
  const hasQuantities = listIngredients(recipe).some((ingredient) => ingredient.quantity !== null);

  function setScaleFactor(newFactor: number): void {
    cookingStore.getState().setScaleFactor(recipe, newFactor).catch(reportError);
  }

  return (
    <View style={styles.controls}>
      {recipe.hasServingCount && (
        <ServingsStepper
          servings={getShownServings(recipe, scaleFactor)}
          onChange={(servings) => setScaleFactor(servings / recipe.servings)}
        />
      )}
      {yieldText !== null && <AppText color="mutedText">{strings.detail.formatYield(yieldText)}</AppText>}
      <View style={styles.chips}>
        {PRESET_SCALE_FACTORS.map((factor) => (
          <Chip
            key={factor}
            label={strings.scaling.formatMultiple(formatQuantity(factor))}
            isSelected={scaleFactor === factor}
            onPress={() => setScaleFactor(scaleFactor === factor ? 1 : factor)}
            style={styles.chip}
          />
        ))}
        {hasQuantities && (
          <Chip
            label={strings.scaling.byIngredient}
            accessibilityHint={strings.scaling.byIngredientTitle}
            onPress={() => openSheet(<ScaleByIngredientSheet recipe={recipe} onScale={setScaleFactor} />)}
            style={styles.chip}
          />
        )}
        <Chip
          label={unitSystem === 'asWritten' ? strings.scaling.units : unitSetting.valueLabel}
          aria-label={strings.scaling.formatUnitsLabel(unitSetting.valueLabel)}
          isPrimary={unitSystem !== 'asWritten'}
          onPress={unitSetting.openChoices}
          style={styles.chip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, padding: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
