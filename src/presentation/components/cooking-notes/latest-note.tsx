import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { findLatestNoteEntry } from '@domain/recipes/cooking-log';
import type { Recipe } from '@domain/recipes/recipe';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { CookingLogSheet } from './cooking-log-sheet';
import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { Touchable } from '../controls/touchable';
import { useOverlays } from '../overlays/overlay-store';

const LAYOUTS = {
  small: { variant: 'caption', dateVariant: 'captionBold', maxLineCount: 2, paddingVertical: SPACING.xs },
  large: { variant: 'body', dateVariant: 'bodyBold', maxLineCount: 4, paddingVertical: SPACING.sm },
} as const;

interface Props {
  readonly recipe: Recipe;
  readonly size: keyof typeof LAYOUTS;
  readonly style?: StyleProp<ViewStyle>;
}

/** Shows the most recent cooking note of `recipe`, if it has one, and opens the cooking log. */
export function LatestNote({ recipe, size, style }: Props): ReactNode {
  const { cookingNotes, time } = useStrings();
  const styles = useStyles();
  const { openSheet } = useOverlays();
  const entry = findLatestNoteEntry(recipe);
  if (!entry?.note) return null;
  const date = time.formatDate(entry.cookedAt);
  const { variant, dateVariant, maxLineCount, paddingVertical } = LAYOUTS[size];

  return (
    <Touchable
      aria-label={cookingNotes.formatLatestNote(date, entry.note)}
      onPress={() => openSheet(<CookingLogSheet recipe={recipe} />)}
      style={[styles.note, { paddingVertical }, style]}
    >
      <Icon name="chatbubble-outline" color="warningText" size="small" />
      <AppText variant={variant} color="warningText" numberOfLines={maxLineCount} style={styles.text}>
        <AppText variant={dateVariant} color="warningText">
          {date}
        </AppText>{' '}
        {entry.note}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.warningFill,
  },
  text: { flex: 1 },
}));
