import type { ReactNode } from 'react';

import { MessageView } from '@presentation/components/layout/message-view';
import { Screen } from '@presentation/components/layout/screen';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import { RecipeBrowser } from './recipe-browser';

export function FavouritesScreen(): ReactNode {
  const { favouriteListStore } = useServices();
  return (
    <Screen unpaddedEdges={['bottom']}>
      <RecipeBrowser
        store={favouriteListStore}
        title={strings.common.tabs.Favourites}
        searchLabel={strings.grid.searchFavourites}
        emptyView={
          <MessageView icon="heart-outline" title={strings.grid.noFavourites} help={strings.grid.noFavouritesHelp} />
        }
      />
    </Screen>
  );
}
