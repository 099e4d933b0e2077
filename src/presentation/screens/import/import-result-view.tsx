import { useIsFocused } from '@react-navigation/native';
import compact from 'lodash/compact';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportResult } from '@domain/backup/import-preview';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { Message, MessageView } from '@presentation/components/layout/message-view';
import { RowList } from '@presentation/components/layout/row-list';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import type { Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';
import { type StackRoutes, useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

interface Omission {
  readonly key: string;
  readonly title: string;
  readonly reason: string;
}

function groupOmissions(
  { skippedRecipes, lostPhotos }: ImportResult,
  strings: Strings,
): { title: string; rows: Omission[] }[] {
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

function formatResult(result: ImportResult, strings: Strings): { title: string; help: string | null } {
  const { mode, recipeIds, updatedRecipeCount, deletedRecipeCount, supplementedRecipeCount } = result;
  if (mode === 'replace') return { title: strings.import.formatRestored(recipeIds.length), help: null };
  const changes = compact([
    updatedRecipeCount > 0 && strings.merge.formatUpdated(updatedRecipeCount),
    deletedRecipeCount > 0 && strings.merge.formatDeleted(deletedRecipeCount),
    supplementedRecipeCount > 0 && strings.merge.formatSupplemented(supplementedRecipeCount),
    result.includesShoppingList && strings.merge.shoppingListMerged,
    result.includesMealPlan && strings.merge.mealPlanMerged,
  ]);
  if (changes.length === 0) {
    return {
      title: recipeIds.length === 0 ? strings.import.nothingImported : strings.import.formatImported(recipeIds.length),
      help: null,
    };
  }
  if (recipeIds.length > 0) changes.unshift(strings.merge.formatAdded(recipeIds.length));
  return { title: strings.merge.merged, help: changes.join('\n') };
}

/** Returns the screen of the one recipe that a file other than a backup has added, if that is all that it did. */
function getDetailRoute({
  kind,
  recipeIds,
  earlierRecipeId,
  updatedRecipeCount,
}: ImportResult): StackRoutes['RecipeDetail'] | null {
  const [recipeId] = recipeIds;
  if (kind === 'full' || recipeId === undefined || recipeIds.length > 1 || updatedRecipeCount > 0) return null;
  return earlierRecipeId === null ? { recipeId } : { recipeId, earlierRecipeId };
}

/** Says what was imported and what was left out. One recipe that arrived whole opens at once instead. */
export function ImportResultView({ result }: { readonly result: ImportResult }): ReactNode {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { showToast } = useOverlays();
  const detailRoute = useMemo(() => getDetailRoute(result), [result]);
  const { title, help } = formatResult(result, strings);
  const isComplete = result.skippedRecipes.length === 0 && result.lostPhotos.length === 0;

  useEffect(() => {
    if (detailRoute === null || !isComplete || !isFocused) return;
    navigation.replace('RecipeDetail', detailRoute);
    showToast(strings.import.recipeAdded);
  }, [detailRoute, isComplete, isFocused, navigation, showToast, strings]);

  function closeScreen(): void {
    const isEditorOpen = navigation.getState().routes.some((route) => route.name === 'RecipeEditor');
    if (detailRoute !== null) navigation.replace('RecipeDetail', detailRoute);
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
          title={title}
          help={help ?? (result.recipeIds.length > 0 ? strings.import.resultHelp : null)}
        />
      ) : (
        <RowList
          header={<Message icon="checkmark" title={title} help={help} />}
          groups={groupOmissions(result, strings)}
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

const styles = StyleSheet.create({ omission: { padding: SPACING.md } });
