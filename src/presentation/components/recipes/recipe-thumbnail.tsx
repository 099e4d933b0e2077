import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SIZES } from '@presentation/theme/tokens';

import { CardPatternView } from './card-pattern-view';
import { PhotoImage } from '../photos/photo-image';

interface Props {
  readonly summary: Pick<RecipeSummary, 'coverFileName' | 'cardColor' | 'cardPattern'>;
}

/** The cover photo or the card pattern of a recipe, at the start of a row. The row carries the accessible name. */
export function RecipeThumbnail({ summary }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      {summary.coverFileName === null ? (
        <CardPatternView cardColor={summary.cardColor} cardPattern={summary.cardPattern} />
      ) : (
        <PhotoImage fileName={summary.coverFileName} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
}));
