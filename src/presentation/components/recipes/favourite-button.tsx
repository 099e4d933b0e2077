import type { ReactNode } from 'react';

import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { IconButton } from '../controls/icon-button';

interface Props {
  readonly recipe: Pick<RecipeSummary, 'id' | 'title' | 'isFavourite'>;
  readonly variant: 'plain' | 'outlined';
}

export function FavouriteButton({ recipe: { id, title, isFavourite }, variant }: Props): ReactNode {
  const strings = useStrings();
  const { recipeService, system, reportError } = useServices();

  function toggleFavourite(): void {
    system.playSelectionHaptic();
    recipeService.setFavourite([id], !isFavourite).catch(reportError);
  }

  return (
    <IconButton
      variant={variant}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'favourite' : undefined}
      label={isFavourite ? strings.grid.formatRemoveFavourite(title) : strings.grid.formatAddFavourite(title)}
      onPress={toggleFavourite}
    />
  );
}
