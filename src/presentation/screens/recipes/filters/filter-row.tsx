import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { Chip } from '@presentation/components/controls/chip';
import { IconButton } from '@presentation/components/controls/icon-button';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { TagPickerSheet } from '@presentation/components/tags/tag-picker-sheet';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useTagCounts } from '@presentation/components/tags/use-tag-counts';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { FilterControls } from './filter-controls';

const MAX_CHIP_COUNT = 30;

/** The filters, then the single-select tags, most used first. One picked from the list of all moves to the front. */
export function FilterRow({ store }: { readonly store: RecipeListStore }): ReactNode {
  const strings = useStrings();
  const { tags: storedTags, visibleTags } = useShownTags();
  const { counts, isLoading } = useTagCounts();
  const tags = isLoading ? [] : sortBy(storedTags, (tag) => -(counts?.get(tag.id) ?? 0));
  const selectedTagId = useStore(store, (state) => state.query.tagId);
  const { openSheet, closeSheet } = useOverlays();
  const [firstTagId, setFirstTagId] = useState<string | null>(null);
  const rowRef = useRef<ScrollViewInstance>(null);
  const hiddenTags = difference(storedTags, visibleTags);
  const shownTags = tags.filter((tag) => tag.id === selectedTagId || !hiddenTags.includes(tag));
  const chipTags = sortBy(shownTags, (tag) => tag.id !== firstTagId).filter(
    (tag, index) => index < MAX_CHIP_COUNT || tag.id === selectedTagId,
  );

  function openAllTags(): void {
    // `counts` covers the whole notebook, so it would overstate the matches among the favourites.
    const shownCounts = store.getState().query.isFavouritesOnly ? null : counts;
    openSheet(
      <TagPickerSheet
        title={strings.tags.allTags}
        tags={tags}
        counts={shownCounts}
        selectedTagIds={[selectedTagId]}
        onPress={pickTag}
      />,
    );
  }

  function pickTag(tagId: string): void {
    closeSheet();
    setFirstTagId(tagId);
    rowRef.current?.scrollTo({ x: 0 });
    void store.getState().toggleTag(tagId);
  }

  return (
    <View style={styles.filter}>
      <ScrollingRow ref={rowRef} gutter={SPACING.lg}>
        <FilterControls store={store} />
        <IconButton icon="pricetags-outline" label={strings.tags.allTags} onPress={openAllTags} />
        {chipTags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            isSelected={tag.id === selectedTagId}
            onPress={() => void store.getState().toggleTag(tag.id)}
          />
        ))}
      </ScrollingRow>
    </View>
  );
}

const styles = StyleSheet.create({ filter: { paddingTop: SPACING.md, paddingBottom: SPACING.sm } });
