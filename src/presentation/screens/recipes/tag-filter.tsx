import sortBy from 'lodash/sortBy';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import type { Tag } from '@domain/tags/tag';
import { Chip } from '@presentation/components/controls/chip';
import { IconButton } from '@presentation/components/controls/icon-button';
import { SearchField } from '@presentation/components/fields/search-field';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { TagOptions } from '@presentation/components/tags/tag-options';
import { type TagCounts, useTagCounts } from '@presentation/components/tags/use-tag-counts';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

const MAX_CHIP_COUNT = 30;

interface SheetProps {
  readonly tags: readonly Tag[];
  readonly counts: TagCounts;
  readonly selectedTagId: string | null;
  readonly onPress: (tagId: string) => void;
}

function AllTagsSheet({ tags, counts, selectedTagId, onPress }: SheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet
      title={strings.tags.allTags}
      header={
        <SearchField
          label={strings.tags.search}
          value={searchText}
          maxLength={RECIPE_LIMITS.tagNameLength}
          onChangeText={setSearchText}
        />
      }
    >
      <TagOptions
        role="radio"
        tags={tags}
        counts={counts}
        searchText={searchText}
        selectedTagIds={[selectedTagId]}
        onPress={onPress}
      />
    </Sheet>
  );
}

/** The single-select chip row, most used tag first. A tag picked from the list of all tags moves to the front. */
export function TagFilter({ store }: { readonly store: RecipeListStore }): ReactNode {
  const visibleTags = useStore(useServices().tagStore, (state) => state.visibleTags);
  const { counts, isLoading } = useTagCounts();
  const tags = isLoading ? [] : sortBy(visibleTags, (tag) => -(counts?.get(tag.id) ?? 0));
  const selectedTagId = useStore(store, (state) => state.query.tagId);
  const { openSheet, closeSheet } = useOverlays();
  const [firstTagId, setFirstTagId] = useState<string | null>(null);
  const rowRef = useRef<ScrollViewInstance>(null);
  const chipTags = sortBy(tags, (tag) => tag.id !== firstTagId).filter(
    (tag, index) => index < MAX_CHIP_COUNT || tag.id === selectedTagId,
  );

  function openAllTags(): void {
    // `counts` covers the whole notebook, so it would overstate the matches among the favourites.
    const shownCounts = store.getState().query.isFavouritesOnly ? null : counts;
    openSheet(<AllTagsSheet tags={tags} counts={shownCounts} selectedTagId={selectedTagId} onPress={pickTag} />);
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
