import difference from 'lodash/difference';
import type { ReactNode } from 'react';

import type { Tag } from '@domain/tags/tag';
import { foldText } from '@domain/text/fold-text';
import { useStrings } from '@presentation/i18n/use-strings';

import { useShownTags } from './use-shown-tags';
import type { TagCounts } from './use-tag-counts';
import { AppText } from '../base/app-text';
import type { IconName } from '../base/icon';
import { ListRow } from '../controls/list-row';
import { RowGroup } from '../layout/row-group';

/** The list is not virtualised. The search field reaches the tags past this count. */
const MAX_OPTION_COUNT = 200;

function getRadioIcon(isSelected: boolean): IconName {
  return isSelected ? 'checkmark-circle' : 'ellipse-outline';
}

export function filterTags(tags: readonly Tag[], searchText: string): Tag[] {
  const searchTerm = foldText(searchText.trim());
  return tags.filter((tag) => foldText(tag.name).includes(searchTerm));
}

export interface TagOptionsProps {
  readonly role: 'radio' | 'checkbox';
  readonly tags: readonly Tag[];
  readonly counts: TagCounts;
  readonly searchText: string;
  readonly selectedTagIds: readonly (string | null)[];
  /** The tags whose checkbox is in the third, indeterminate state. */
  readonly mixedTagIds?: readonly string[];
  /** Returns the text below a tag's name. */
  readonly getHelp?: (tagId: string) => string | undefined;
  readonly onPress: (tagId: string) => void;
}

/**
 * Lists those of `tags` that match `searchText`, each with its number of recipes.
 * A hidden tag is listed only while it is selected, has help text or is searched for.
 */
export function TagOptions(props: TagOptionsProps): ReactNode {
  const { role, tags, counts, searchText, selectedTagIds, mixedTagIds = [], getHelp, onPress } = props;
  const strings = useStrings();
  const { tags: storedTags, visibleTags } = useShownTags();
  const hiddenTagIds = difference(storedTags, visibleTags).map((tag) => tag.id);
  const isSearching = searchText.trim() !== '';
  const getCheckState = (tagId: string): boolean | 'mixed' =>
    mixedTagIds.includes(tagId) ? 'mixed' : selectedTagIds.includes(tagId);
  const formatUsage = (count = 0): string | undefined =>
    count > 0 ? strings.common.formatRecipeCount(count) : undefined;
  const matchingTags = filterTags(tags, searchText).filter(
    ({ id }) => isSearching || selectedTagIds.includes(id) || getHelp?.(id) !== undefined || !hiddenTagIds.includes(id),
  );

  if (matchingTags.length === 0) return <AppText color="mutedText">{strings.tags.noMatches}</AppText>;

  return (
    <>
      <RowGroup>
        {matchingTags.slice(0, MAX_OPTION_COUNT).map(({ id, name }) => (
          <ListRow
            key={id}
            role={role}
            aria-checked={getCheckState(id)}
            hasCheckbox={role === 'checkbox'}
            icon={role === 'radio' ? getRadioIcon(selectedTagIds.includes(id)) : undefined}
            label={name}
            help={getHelp?.(id) ?? (hiddenTagIds.includes(id) ? strings.tags.hidden : undefined)}
            value={formatUsage(counts?.get(id))}
            onPress={() => onPress(id)}
          />
        ))}
      </RowGroup>
      {matchingTags.length > MAX_OPTION_COUNT && <AppText color="mutedText">{strings.tags.searchForMore}</AppText>}
    </>
  );
}
