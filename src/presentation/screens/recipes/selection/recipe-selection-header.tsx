import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RECIPE_EVENTS } from '@application/notebook/notebook-events';
import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { AppText } from '@presentation/components/base/app-text';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextButton } from '@presentation/components/controls/text-button';
import { HeaderBar } from '@presentation/components/screen/screen-header';
import { useAndroidBack } from '@presentation/hooks/use-android-back';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly store: RecipeListStore;
}

/** Selects every result of the current query, loaded or not. */
function SelectAllButton({ store }: Props): ReactNode {
  const strings = useStrings();
  const { selectionStore } = useServices();
  const { selectedIds, selectRecipes, deselectAll } = useStore(selectionStore);
  const { listAllIds } = store.getState();
  const [results, reloadResults] = useAsyncValue(listAllIds);
  const selectAll = useExclusiveAction(() => listAllIds().then(selectRecipes));

  useEffect(
    () =>
      store.subscribe(({ loadedQuery }, previousState) => {
        if (loadedQuery !== previousState.loadedQuery) reloadResults();
      }),
    [store, reloadResults],
  );
  useNotebookEvents(RECIPE_EVENTS, reloadResults);

  if (results.status !== 'ready') return <TextButton label={strings.common.selectAll} onPress={selectAll} />;
  if (results.value.some((id) => !selectedIds.has(id))) {
    return <TextButton label={strings.organise.formatSelectAll(results.value.length)} onPress={selectAll} />;
  }
  return <TextButton label={strings.common.selectNone} disabled={selectedIds.size === 0} onPress={deselectAll} />;
}

export function RecipeSelectionHeader({ store }: Props): ReactNode {
  const strings = useStrings();
  const { selectedIds, endSelection } = useStore(useServices().selectionStore);

  useAndroidBack(true, endSelection);

  return (
    <HeaderBar>
      <IconButton icon="close" label={strings.organise.endSelection} onPress={endSelection} />
      <AppText role="heading" accessibilityLiveRegion="polite" variant="heading" style={styles.title}>
        {strings.organise.formatSelectedCount(selectedIds.size)}
      </AppText>
      <View style={styles.button}>
        <SelectAllButton store={store} />
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, marginLeft: SPACING.xs }, button: { maxWidth: '40%' } });
