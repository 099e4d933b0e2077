import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextButton } from '@presentation/components/controls/text-button';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useSettingSheet } from '@presentation/components/overlays/use-setting-sheet';
import { TabHeader } from '@presentation/components/screen/screen-header';
import { NewTimerSheet } from '@presentation/components/timers/new-timer-sheet';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';

import { RecipeSelectionHeader } from './selection/recipe-selection-header';
import { useIsSelecting } from './selection/use-recipe-selection';

interface Props {
  readonly store: RecipeListStore;
  readonly tabName: 'Recipes' | 'Favourites';
}

function BrowserMenu({ tabName }: Pick<Props, 'tabName'>): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const sortSetting = useSettingSheet('sortOrder');
  const [layout, setLayout] = useSetting('recipeLayout');
  const otherLayout = layout === 'grid' ? 'list' : 'grid';

  return (
    <MenuSheet title={strings.common.tabs[tabName]}>
      <MenuItem
        icon={`${otherLayout}-outline`}
        label={strings.organise.showAs[otherLayout]}
        onPress={() => setLayout(otherLayout)}
      />
      <MenuItem
        icon="swap-vertical"
        label={strings.grid.sort}
        help={sortSetting.valueLabel}
        onPress={sortSetting.openChoices}
      />
      <MenuItem icon="timer-outline" label={strings.timers.newTimer} onPress={() => openSheet(<NewTimerSheet />)} />
    </MenuSheet>
  );
}

export function BrowserHeader({ store, tabName }: Props): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const { startSelection, endSelection } = useServices().selectionStore.getState();
  const isSelecting = useIsSelecting(store);
  const hasResults = useStore(store, (state) => state.summaries.length > 0);

  // A notification or an incoming file can open another screen during a selection.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  if (isSelecting) return <RecipeSelectionHeader store={store} />;
  return (
    <TabHeader title={strings.common.tabs[tabName]}>
      {hasResults && <TextButton label={strings.organise.select} onPress={() => startSelection(store)} />}
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.organise.menus[tabName]}
        onPress={() => openSheet(<BrowserMenu tabName={tabName} />)}
      />
    </TabHeader>
  );
}
