import type { ReactNode } from 'react';

import type { Tag } from '@domain/tags/tag';
import { foldText } from '@domain/text/fold-text';
import { strings } from '@presentation/i18n/strings';

import type { TagCounts } from './use-tag-counts';
import { AppText } from '../base/app-text';
import { ListRow } from '../controls/list-row';
import { RowGroup } from '../layout/row-group';

/** The list is not virtualised. The search field reaches the tags past this count. */
const MAX_OPTION_COUNT = 200;

export function filterTags(tags: readonly Tag[], searchText: string): Tag[] {
  const searchTerm = foldText(searchText.trim());
  return tags.filter((tag) => foldText(tag.name).includes(searchTerm));
}

interface Props {
  readonly role: 'radio' | 'checkbox';
  readonly tags: readonly Tag[];
  readonly counts: TagCounts;
  readonly searchText: string;
  readonly selectedTagIds: readonly (string | null)[];
  readonly onPress: (tagId: string) => void;
}

/** Lists those of `tags` that match `searchText`, each with its number of recipes. */
export function TagOptions({ role, tags, counts, searchText, selectedTagIds, onPress }: Props): ReactNode {
  const matchingTags = filterTags(tags, searchText);

  if (matchingTags.length === 0) return <AppText color="mutedText">{strings.tags.noMatches}</AppText>;

  return (
    <>
      <RowGroup>
        {matchingTags.slice(0, MAX_OPTION_COUNT).map(({ id, name }) => (
          <ListRow
            key={id}
            role={role}
            aria-checked={selectedTagIds.includes(id)}
            icon={selectedTagIds.includes(id) ? 'checkmark-circle' : 'ellipse-outline'}
            label={name}
            value={counts === null ? undefined : strings.common.formatRecipeCount(counts.get(id) ?? 0)}
            onPress={() => onPress(id)}
          />
        ))}
      </RowGroup>
      {matchingTags.length > MAX_OPTION_COUNT && <AppText color="mutedText">{strings.tags.searchForMore}</AppText>}
    </>
  );
}
