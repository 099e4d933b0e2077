import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@presentation/components/controls/button';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextButton } from '@presentation/components/controls/text-button';
import { BrowserStepsSheet } from '@presentation/components/import/browser-steps-sheet';
import { MessageView } from '@presentation/components/layout/message-view';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Screen } from '@presentation/components/screen/screen';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';

import { BackupNotices } from './backup-notices';
import { BrowserHeader } from './browser-header';
import { DraftNotices } from './draft-notices';
import { getContentKind } from './list-selectors';
import { RecipeBrowser } from './recipe-browser';
import { useIsSelecting } from './selection/use-recipe-selection';

/** The share of the window's height past which the notices scroll. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.25;

export function RecipesScreen(): ReactNode {
  const strings = useStrings();
  const { recipeListStore, importStore } = useServices();
  const navigation = useStackNavigation();
  const { openSheet } = useOverlays();
  // In a small window, the floating button would cover the buttons of these messages.
  const hasMessage = useStore(recipeListStore, (state) => ['empty', 'noMatches'].includes(getContentKind(state)));
  const isSelecting = useIsSelecting(recipeListStore);
  const maxHeight = useWindowDimensions().height * MAX_NOTICE_HEIGHT_FRACTION;
  const addRecipe = (): void => navigation.navigate('RecipeEditor', {});

  return (
    <Screen
      unpaddedEdges={['bottom']}
      floatingButton={
        !hasMessage &&
        !isSelecting && (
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
        header={<BrowserHeader store={recipeListStore} tabName="Recipes" />}
        searchLabel={strings.grid.searchRecipes}
        notice={
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.notices, { maxHeight }]}
            contentContainerStyle={styles.noticeContent}
          >
            <DraftNotices />
            <BackupNotices />
          </ScrollView>
        }
        emptyView={
          <MessageView icon="book-outline" title={strings.grid.empty} help={strings.grid.emptyHelp}>
            <Button icon="add" label={strings.grid.addRecipe} onPress={addRecipe} />
            <Button
              variant="secondary"
              icon="download-outline"
              label={strings.grid.importRecipes}
              onPress={() => void importStore.getState().pickFile()}
            />
            <TextButton label={strings.importOptions.browserTitle} onPress={() => openSheet(<BrowserStepsSheet />)} />
          </MessageView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0 },
  noticeContent: { paddingHorizontal: SPACING.lg },
  addButton: {
    alignSelf: 'flex-end',
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    margin: SPACING.lg,
    boxShadow: SHADOWS.floating,
  },
});
