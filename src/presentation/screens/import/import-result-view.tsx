import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { ImportResult } from '@domain/transfer/import-preview';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { Message, MessageView } from '@presentation/components/layout/message-view';
import { RowList } from '@presentation/components/layout/row-list';
import { Screen } from '@presentation/components/layout/screen';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

interface Omission {
  readonly key: string;
  readonly title: string;
  readonly reason: string;
}

function groupOmissions({ skippedRecipes, lostPhotos }: ImportResult): { title: string; rows: Omission[] }[] {
  const recipeRows = skippedRecipes.map(({ title, reason }, index) => ({
    key: `recipe ${index}`,
    title,
    reason: strings.import.skipReasons[reason],
  }));
  const photoRows = lostPhotos.map(({ recipeTitle, photoCount }, index) => ({
    key: `photos ${index}`,
    title: recipeTitle,
    reason: strings.import.formatLostPhotos(photoCount),
  }));
  return [
    { title: strings.import.skippedRecipes, rows: recipeRows },
    { title: strings.import.recipesWithLostPhotos, rows: photoRows },
  ];
}

function formatResultTitle({ mode, recipeIds }: ImportResult): string {
  if (mode === 'replace') return strings.import.formatRestored(recipeIds.length);
  return recipeIds.length === 0 ? strings.import.nothingImported : strings.import.formatImported(recipeIds.length);
}

/** Says what was imported and what was left out. One recipe that arrived whole opens at once instead. */
export function ImportResultView({ result }: { readonly result: ImportResult }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { showToast } = useOverlays();
  const isSingleRecipe = result.kind !== 'full' && result.recipeIds.length === 1;
  const singleRecipeId = isSingleRecipe ? result.recipeIds[0] : undefined;
  const isComplete = result.skippedRecipes.length === 0 && result.lostPhotos.length === 0;

  useEffect(() => {
    if (singleRecipeId === undefined || !isComplete || !isFocused) return;
    navigation.replace('RecipeDetail', { recipeId: singleRecipeId });
    showToast(strings.import.recipeAdded);
  }, [singleRecipeId, isComplete, isFocused, navigation, showToast]);

  function closeScreen(): void {
    const isEditorOpen = navigation.getState().routes.some((route) => route.name === 'RecipeEditor');
    if (singleRecipeId !== undefined) navigation.replace('RecipeDetail', { recipeId: singleRecipeId });
    else if (isEditorOpen) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Recipes' });
  }

  return (
    <Screen
      unpaddedEdges={['bottom']}
      footer={
        <>
          <FinishedTimerBanner />
          <ActionBar>
            <Button label={strings.common.done} onPress={closeScreen} />
          </ActionBar>
        </>
      }
    >
      <StackHeader title={strings.import.title} closeLabel={strings.common.close} />
      {isComplete ? (
        <MessageView
          icon="checkmark"
          title={formatResultTitle(result)}
          help={result.recipeIds.length > 0 ? strings.import.resultHelp : null}
        />
      ) : (
        <RowList
          header={<Message icon="checkmark" title={formatResultTitle(result)} />}
          groups={groupOmissions(result)}
          getRowKey={({ key }) => key}
          renderRow={({ title, reason }) => (
            <View accessible style={styles.omission}>
              <AppText>{title}</AppText>
              <AppText variant="caption" color="mutedText">
                {reason}
              </AppText>
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  omission: { ...getSurfaceStyle(colors, RADII.control), padding: SPACING.md },
}));
