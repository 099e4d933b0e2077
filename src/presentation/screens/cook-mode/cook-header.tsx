import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/controls/icon-button';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { RecipeChips } from './recipe-chips';
import { useCookLayout } from './use-cook-layout';
import type { ActiveRecipe } from './use-cooking-controls';
import { useMealMenu } from './use-meal-menu';

interface Props {
  readonly recipe: Recipe;
  readonly activeRecipes: readonly ActiveRecipe[];
  readonly onSwitchRecipe: (recipeId: string) => void;
  readonly onOpenIngredients: () => void;
}

/** The title and, with several recipes in progress, their chips. In a compact window the chips replace the title. */
export function CookHeader({ recipe, activeRecipes, onSwitchRecipe, onOpenIngredients }: Props): ReactNode {
  const strings = useStrings();
  const navigation = useNavigation();
  const { isCompact } = useCookLayout();
  const openMealMenu = useMealMenu(recipe, activeRecipes, onSwitchRecipe);
  const hasChips = activeRecipes.length > 1;
  const chips = <RecipeChips activeRecipes={activeRecipes} currentRecipeId={recipe.id} onSelect={onSwitchRecipe} />;
  const buttons = (
    <View style={styles.buttons}>
      <IconButton icon="list" label={strings.cooking.allIngredients} onPress={onOpenIngredients} />
      <IconButton icon="ellipsis-horizontal" label={strings.timeline.menu} onPress={openMealMenu} />
    </View>
  );

  if (isCompact && hasChips) {
    return (
      <View style={styles.row}>
        <IconButton icon="close" label={strings.cooking.close} onPress={() => navigation.goBack()} />
        <View style={styles.chips}>{chips}</View>
        {buttons}
      </View>
    );
  }
  return (
    <>
      <StackHeader title={recipe.title} closeLabel={strings.cooking.close}>
        {buttons}
      </StackHeader>
      {hasChips && chips}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  chips: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
