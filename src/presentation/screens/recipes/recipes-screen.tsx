import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@presentation/components/controls/button';
import { IconButton } from '@presentation/components/controls/icon-button';
import { MessageView } from '@presentation/components/layout/message-view';
import { Screen } from '@presentation/components/layout/screen';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';

import { DraftNotice } from './draft-notice';
import { getContentKind } from './list-selectors';
import { RecipeBrowser } from './recipe-browser';

export function RecipesScreen(): ReactNode {
  const { recipeListStore, importStore } = useServices();
  const navigation = useStackNavigation();
  const isEmpty = useStore(recipeListStore, (state) => getContentKind(state) === 'empty');
  const addRecipe = (): void => navigation.navigate('RecipeEditor', {});

  return (
    <Screen
      unpaddedEdges={['bottom']}
      floatingButton={
        !isEmpty && (
          <IconButton
            variant="filled"
            icon="add"
            label={strings.grid.addRecipe}
            onPress={addRecipe}
            style={styles.addButton}
          />
        )
      }
    >
      <RecipeBrowser
        store={recipeListStore}
        title={strings.common.tabs.Recipes}
        searchLabel={strings.grid.searchRecipes}
        notice={<DraftNotice />}
        emptyView={
          <MessageView icon="book-outline" title={strings.grid.empty} help={strings.grid.emptyHelp}>
            <Button icon="add" label={strings.grid.addRecipe} onPress={addRecipe} />
            <Button
              variant="secondary"
              icon="download-outline"
              label={strings.grid.importRecipes}
              onPress={() => void importStore.getState().pickFile()}
            />
          </MessageView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: {
    alignSelf: 'flex-end',
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    margin: SPACING.lg,
    boxShadow: SHADOWS.floating,
  },
});
