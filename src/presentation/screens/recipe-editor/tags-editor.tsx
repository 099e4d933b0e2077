import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { getTagKey } from '@domain/tags/tag';
import { cleanLine } from '@domain/text/clean-text';
import { Button } from '@presentation/components/controls/button';
import { Chip } from '@presentation/components/controls/chip';
import { SearchField } from '@presentation/components/fields/search-field';
import { WrappingRow } from '@presentation/components/layout/rows';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { filterTags, TagOptions } from '@presentation/components/tags/tag-options';
import { useTagCounts } from '@presentation/components/tags/use-tag-counts';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import { useEditor } from './form/editor-context';

interface SheetProps {
  readonly initialTagIds: readonly string[];
  readonly onChange: (tagIds: readonly string[]) => void;
}

function ChooseTagsSheet({ initialTagIds, onChange }: SheetProps): ReactNode {
  const { tagStore, reportError } = useServices();
  const { tags, visibleTags, findOrCreateTags } = useStore(tagStore);
  const { closeSheet } = useOverlays();
  const [tagIds, setTagIds] = useState(initialTagIds);
  const [searchText, setSearchText] = useState('');
  const { counts } = useTagCounts();
  // The order depends on `initialTagIds`, so that a row does not move when it is toggled.
  const options = sortBy(
    tags.filter((tag) => tagIds.includes(tag.id) || visibleTags.includes(tag)),
    (tag) => !initialTagIds.includes(tag.id),
  );
  const typedName = cleanLine(searchText);
  const canCreate = typedName !== '' && !options.some((tag) => getTagKey(tag.name) === getTagKey(typedName));

  function changeTagIds(newTagIds: readonly string[]): void {
    setTagIds(newTagIds);
    onChange(newTagIds);
  }

  async function addTypedTag(): Promise<void> {
    const typedTagIds = (await findOrCreateTags([typedName])).map((tag) => tag.id);
    changeTagIds(union(tagIds, typedTagIds));
    setSearchText('');
  }

  const submitTypedTag = (): void => void addTypedTag().catch(reportError);

  function submitSearch(): void {
    // Return after "pas", while "pasta" is listed, ends a search and must not create a tag.
    const isPartialName = canCreate && filterTags(options, typedName).length > 0;
    if (typedName !== '' && !isPartialName) submitTypedTag();
  }

  return (
    <Sheet
      title={strings.tags.chooseTags}
      header={
        <SearchField
          label={strings.tags.searchOrAdd}
          value={searchText}
          maxLength={RECIPE_LIMITS.tagNameLength}
          onChangeText={setSearchText}
          onSubmitEditing={submitSearch}
        />
      }
      footer={<Button label={strings.common.done} onPress={closeSheet} />}
    >
      {canCreate && (
        <Button variant="dashed" icon="add" label={strings.tags.formatCreate(typedName)} onPress={submitTypedTag} />
      )}
      <TagOptions
        role="checkbox"
        tags={options}
        counts={counts}
        searchText={searchText}
        selectedTagIds={tagIds}
        onPress={(tagId) => changeTagIds(xor(tagIds, [tagId]))}
      />
    </Sheet>
  );
}

export function TagsEditor({ tagIds }: { readonly tagIds: readonly string[] }): ReactNode {
  const tags = useStore(useServices().tagStore, (state) => state.tags);
  const { session } = useEditor();
  const { openSheet } = useOverlays();

  function chooseTags(): void {
    const changeTagIds = (newTagIds: readonly string[]): void =>
      session.updateForm((form) => ({ ...form, tagIds: newTagIds }));
    openSheet(<ChooseTagsSheet initialTagIds={tagIds} onChange={changeTagIds} />);
  }

  return (
    <WrappingRow>
      {tags
        .filter((tag) => tagIds.includes(tag.id))
        .map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            isSelected
            accessibilityHint={strings.tags.chooseTags}
            onPress={chooseTags}
          />
        ))}
      <Chip icon="add" label={strings.tags.title} aria-label={strings.tags.chooseTags} onPress={chooseTags} />
    </WrappingRow>
  );
}
