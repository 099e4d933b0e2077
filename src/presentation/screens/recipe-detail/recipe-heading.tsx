import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { Badge } from '@presentation/components/base/badge';
import { LatestNote } from '@presentation/components/cooking-notes/latest-note';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { RatingButton } from './rating-button';
import { RecipeTimes } from './recipe-times';

/** The title, times, tags, rating and latest cooking note. */
export function RecipeHeading({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { visibleTags } = useShownTags();
  const tags = visibleTags.filter((tag) => recipe.tagIds.includes(tag.id));

  return (
    <View>
      <AppText role="heading" variant="recipeTitle" selectable style={styles.title}>
        {recipe.title}
      </AppText>
      <RecipeTimes recipe={recipe} />
      <View style={styles.tagRow}>
        {tags.length > 0 && (
          <View style={styles.tags}>
            <ScrollingRow>
              {tags.map((tag) => (
                <Badge key={tag.id} text={tag.name} />
              ))}
            </ScrollingRow>
          </View>
        )}
        <RatingButton recipe={recipe} />
      </View>
      <LatestNote recipe={recipe} size="small" style={styles.note} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.xs },
  tagRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The radius rounds the end of a tag that is partly scrolled out of view.
  tags: { flex: 1, marginVertical: SPACING.sm, borderRadius: RADII.card, overflow: 'hidden' },
  note: { marginBottom: SPACING.sm },
});
