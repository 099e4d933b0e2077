import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { IngredientChecklist } from '@presentation/components/cooking/ingredient-checklist';
import { useScaleFactor } from '@presentation/components/cooking/use-scale-factor';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { ScaleControls } from '@presentation/components/scaling/scale-controls';
import { useStrings } from '@presentation/i18n/use-strings';
import { SIZES } from '@presentation/theme/tokens';

interface Props {
  readonly recipe: Recipe;
  readonly onStop: () => void;
}

export function IngredientsSheet({ recipe, onStop }: Props): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const [scaleFactor] = useScaleFactor(recipe);

  return (
    <Sheet title={strings.detail.ingredients}>
      <ScaleControls recipe={recipe} onChosen={() => openSheet(<IngredientsSheet recipe={recipe} onStop={onStop} />)} />
      {listIngredients(recipe).length === 0 && <AppText color="mutedText">{strings.cooking.noIngredients}</AppText>}
      <IngredientChecklist recipe={recipe} />
      <MenuItem
        icon="stop-circle-outline"
        label={strings.cooking.stop}
        help={strings.cooking.stopHelp}
        isDestructive
        onPress={onStop}
      />
      {scaleFactor === 1 && <View testID="scale-notice-spacer" style={styles.noticeSpacer} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A sheet grows upwards. Reserving the height of `ScaleNotice` keeps the stepper in position at its first press.
  noticeSpacer: { height: SIZES.touchTarget },
});
