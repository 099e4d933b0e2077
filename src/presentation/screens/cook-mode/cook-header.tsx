import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CookingProgress } from '@domain/cooking/cooking-progress';
import type { Recipe } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/controls/icon-button';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { RecipeChips } from './recipe-chips';
import { useCookLayout } from './use-cook-layout';

interface Props {
  readonly recipe: Recipe;
  readonly activeRecipes: readonly CookingProgress[];
  readonly onSwitchRecipe: (recipeId: string) => void;
  readonly onOpenIngredients: () => void;
}

/** The title and, with several recipes in progress, their chips. In a compact window the chips replace the title. */
export function CookHeader({ recipe, activeRecipes, onSwitchRecipe, onOpenIngredients }: Props): ReactNode {
  const navigation = useNavigation();
  const { isCompact } = useCookLayout();
  const hasChips = activeRecipes.length > 1;
  const chips = <RecipeChips activeRecipes={activeRecipes} currentRecipeId={recipe.id} onSelect={onSwitchRecipe} />;
  const ingredientsButton = (
    <IconButton icon="list" label={strings.cooking.allIngredients} onPress={onOpenIngredients} />
  );

  if (isCompact && hasChips) {
    return (
      <View style={styles.row}>
        <IconButton icon="close" label={strings.cooking.close} onPress={() => navigation.goBack()} />
        <View style={styles.chips}>{chips}</View>
        {ingredientsButton}
      </View>
    );
  }
  return (
    <>
      <StackHeader title={recipe.title} closeLabel={strings.cooking.close}>
        {ingredientsButton}
      </StackHeader>
      {hasChips && chips}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  chips: { flex: 1 },
});
