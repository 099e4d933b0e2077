import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SearchResult } from '@domain/search/recipe-match';
import { attachUnits } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { COVER_ASPECT_RATIO, RADII, SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';
import { TEXT_STYLES } from '@presentation/theme/typography';

import { CardPatternView } from './card-pattern-view';
import { MatchedTitle, RecipeCaption } from './match-text';
import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { PhotoImage } from '../photos/photo-image';

const TITLE_LINE_COUNT = 2;

/** The face of a card. Its bottom right corner stays free for the favourite button. */
export function RecipeCard({ summary }: { readonly summary: SearchResult }): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const titleHeight = TITLE_LINE_COUNT * TEXT_STYLES.bodyBold.lineHeight * fontScale;
  // A truncated title may hide the only word that a search matched.
  const maxLineCount = summary.match?.terms.length ? undefined : TITLE_LINE_COUNT;

  return (
    <View style={styles.card}>
      <View style={styles.cover}>
        {summary.coverFileName === null ? (
          <CardPatternView cardColor={summary.cardColor} cardPattern={summary.cardPattern} />
        ) : (
          <PhotoImage fileName={summary.coverFileName} />
        )}
      </View>
      <AppText variant="bodyBold" numberOfLines={maxLineCount} style={[styles.title, { minHeight: titleHeight }]}>
        <MatchedTitle summary={summary} />
      </AppText>
      <RecipeCaption summary={summary} hasTime={false} style={styles.caption} />
      <View style={styles.footer}>
        {summary.totalMinutes !== null && (
          <>
            <Icon name="time-outline" color="mutedText" size="small" />
            <AppText variant="caption" color="mutedText" style={styles.time}>
              {attachUnits(strings.time.formatMinutes(summary.totalMinutes))}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getSurfaceStyle(colors, RADII.card), flexGrow: 1, boxShadow: SHADOWS.card, overflow: 'hidden' },
  cover: { aspectRatio: COVER_ASPECT_RATIO, backgroundColor: colors.primaryTint },
  title: { marginTop: SPACING.md, marginHorizontal: SPACING.md, marginBottom: -SPACING.xs },
  caption: { marginTop: SPACING.sm, marginHorizontal: SPACING.md, marginBottom: -SPACING.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    marginTop: 'auto',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxl,
  },
  time: { flexShrink: 1 },
}));
