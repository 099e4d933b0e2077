import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { AppText } from '@presentation/components/base/app-text';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextButton } from '@presentation/components/controls/text-button';
import { HeaderBar } from '@presentation/components/screen/screen-header';
import { useAndroidBack } from '@presentation/hooks/use-android-back';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { useResultIds } from '../use-result-ids';

interface Props {
  readonly store: RecipeListStore;
}

/** Selects every result of the current query, loaded or not. */
function SelectAllButton({ store }: Props): ReactNode {
  const strings = useStrings();
  const { selectionStore } = useServices();
  const { selectedIds, selectRecipes, deselectAll } = useStore(selectionStore);
  const resultIds = useResultIds(store);
  const selectAll = useExclusiveAction(() => store.getState().listAllIds().then(selectRecipes));

  if (resultIds === null) return <TextButton label={strings.common.selectAll} onPress={selectAll} />;
  if (resultIds.some((id) => !selectedIds.has(id))) {
    return <TextButton label={strings.organise.formatSelectAll(resultIds.length)} onPress={selectAll} />;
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
