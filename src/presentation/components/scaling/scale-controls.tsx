import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { getShownServings } from '@domain/recipes/view/recipe-scaling';
import { getShownYieldText } from '@domain/recipes/view/shown-recipe';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { ScaleSheet } from './scale-sheet';
import { ServingCountControl } from './serving-count-control';
import { AppText } from '../base/app-text';
import { Chip } from '../controls/chip';
import { ScaleNotice } from '../cooking/scale-notice';
import { useRecipeView } from '../cooking/use-amount-view';
import { useScaleFactor } from '../cooking/use-scale-factor';
import { useOverlays } from '../overlays/overlay-store';
import { useSettingSheet } from '../overlays/use-setting-sheet';

interface Props {
  readonly recipe: Recipe;
  /** Replaces the Scale or Units sheet after a choice in it. By default the sheet closes. */
  readonly onChosen?: () => void;
}

/** The servings stepper with the Scale and unit chips, above the yield and the mark of a scaled recipe. */
export function ScaleControls({ recipe, onChosen }: Props): ReactNode {
  const strings = useStrings();
  const [scaleFactor, setScaleFactor] = useScaleFactor(recipe);
  const [unitSystem] = useSetting('unitSystem');
  const unitSetting = useSettingSheet('unitSystem', onChosen);
  const { openSheet, closeSheet } = useOverlays();
  const yieldText = getShownYieldText(recipe.yieldText, useRecipeView(recipe));
  const yieldLabel = yieldText !== null && (
    <AppText color="mutedText" style={!recipe.hasServingCount && styles.inlineYield}>
      {strings.detail.formatYield(yieldText)}
    </AppText>
  );

  return (
    <>
      <View style={styles.row}>
        {recipe.hasServingCount ? (
          <ServingCountControl
            servings={getShownServings(recipe, scaleFactor)}
            onChange={(servings) => setScaleFactor(servings / recipe.servings)}
          />
        ) : (
          yieldLabel
        )}
        <View style={styles.chips}>
          <Chip
            label={strings.scaling.scale}
            isPrimary={scaleFactor !== 1}
            onPress={() => openSheet(<ScaleSheet recipe={recipe} onDone={onChosen ?? closeSheet} />)}
          />
          <Chip
            label={unitSystem === 'asWritten' ? strings.scaling.units : unitSetting.valueLabel}
            aria-label={strings.scaling.formatUnitsLabel(unitSetting.valueLabel)}
            isPrimary={unitSystem !== 'asWritten'}
            onPress={unitSetting.openChoices}
          />
        </View>
      </View>
      {recipe.hasServingCount && yieldLabel}
      <ScaleNotice recipe={recipe} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  chips: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.sm },
  // A fixed basis keeps the chips in their row when scaling lengthens the text.
  inlineYield: { flexGrow: 1, flexBasis: 120 },
});
