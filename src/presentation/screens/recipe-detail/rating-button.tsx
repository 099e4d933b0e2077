import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { Icon } from '@presentation/components/base/icon';
import { Touchable } from '@presentation/components/controls/touchable';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { RatingStars, STAR_COUNTS } from '@presentation/components/recipes/rating-stars';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

/** Shows the rating. Its stars are too small to be separate targets, so it opens a sheet with large ones. */
export function RatingButton({ recipe: { id, rating } }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  const { recipeService, reportError } = useServices();
  const { openSheet, closeSheet } = useOverlays();

  function setRating(newRating: number | null): void {
    closeSheet();
    recipeService.setRating(id, newRating).catch(reportError);
  }

  function openRatingSheet(): void {
    openSheet(
      <Sheet title={strings.detail.rating}>
        <View style={styles.sheetBody}>
          <RatingStars rating={rating} onChange={setRating} />
        </View>
      </Sheet>,
    );
  }

  return (
    <Touchable aria-label={strings.detail.formatRating(rating)} onPress={openRatingSheet} style={styles.stars}>
      {STAR_COUNTS.map((starCount) => (
        <Icon
          key={starCount}
          name={starCount <= (rating ?? 0) ? 'star' : 'star-outline'}
          color={rating === null ? 'mutedText' : 'primary'}
          size="small"
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  sheetBody: { alignItems: 'center' },
});
