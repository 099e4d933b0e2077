import compact from 'lodash/compact';

import type { Photo } from '@domain/photos/photo';
import { listSteps, type Recipe } from '@domain/recipes/recipe';
import { formatRecipeText } from '@domain/recipes/text/format-recipe-text';
import { getShownRecipe } from '@domain/recipes/view/shown-recipe';
import { useRecipeView } from '@presentation/components/cooking/use-amount-view';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { buildPrintHtml } from './build-print-html';

/** 300 dpi at the cover's printed width. The photos are one string in memory, so their full size would exhaust it. */
const PRINTED_PHOTO_DIMENSION = 760;

/** Returns the handlers that share and print `recipe` at the shown scale and units. */
export function useShownRecipeExport(recipe: Recipe): { shareText: () => void; printRecipe: () => void } {
  const strings = useStrings();
  const { photoStorage, sharing } = useServices();
  const recipeView = useRecipeView(recipe);
  const { scaleFactor } = recipeView;

  function readPhotos(photos: readonly Photo[]): Promise<Uint8Array[]> {
    const reads = photos.map((photo) => photoStorage.readResizedPhoto(photo, PRINTED_PHOTO_DIMENSION));
    return Promise.all(reads).then(compact);
  }

  const shareText = useExclusiveAction(() =>
    sharing.shareText(formatRecipeText(getShownRecipe(recipe, recipeView), strings.recipeLabels, scaleFactor)),
  );

  const printRecipe = useExclusiveAction(async () => {
    const coverJpegs = await readPhotos(recipe.coverPhotos.slice(0, 1));
    const stepJpegs = await Promise.all(listSteps(recipe).map((step) => readPhotos(step.photos)));
    await sharing.printHtml(
      buildPrintHtml(getShownRecipe(recipe, recipeView), { coverJpegs, stepJpegs }, strings, scaleFactor),
    );
  });

  return { shareText, printRecipe };
}
