import type { ReactNode } from 'react';

import { MessageView } from '@presentation/components/layout/message-view';
import { Screen } from '@presentation/components/screen/screen';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { BrowserHeader } from './browser-header';
import { RecipeBrowser } from './recipe-browser';

export function FavouritesScreen(): ReactNode {
  const strings = useStrings();
  const { favouriteListStore } = useServices();
  return (
    <Screen unpaddedEdges={['bottom']}>
      <RecipeBrowser
        store={favouriteListStore}
        header={<BrowserHeader store={favouriteListStore} tabName="Favourites" />}
        searchLabel={strings.grid.searchFavourites}
        emptyView={
          <MessageView icon="heart-outline" title={strings.grid.noFavourites} help={strings.grid.noFavouritesHelp} />
        }
      />
    </Screen>
  );
}
