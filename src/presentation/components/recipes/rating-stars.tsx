import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { Icon } from '../base/icon';
import { Touchable } from '../controls/touchable';

interface Props {
  readonly rating: number | null;
  /** Receives null when the current rating's star is pressed again. */
  readonly onChange: (rating: number | null) => void;
}

export const STAR_COUNTS = range(RECIPE_LIMITS.rating.min, RECIPE_LIMITS.rating.max + 1);

export function RatingStars({ rating, onChange }: Props): ReactNode {
  const strings = useStrings();
  return (
    <View style={styles.stars}>
      {STAR_COUNTS.map((starCount) => {
        const isFilled = starCount <= (rating ?? 0);
        const isCurrent = starCount === rating;
        return (
          <Touchable
            key={starCount}
            aria-label={isCurrent ? strings.detail.formatRemoveRating(starCount) : strings.detail.formatRate(starCount)}
            onPress={() => onChange(isCurrent ? null : starCount)}
            style={styles.star}
          >
            <Icon name={isFilled ? 'star' : 'star-outline'} color={isFilled ? 'primary' : 'mutedText'} size="hero" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the first star, and not its touch target, with the text around it.
  stars: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  star: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
