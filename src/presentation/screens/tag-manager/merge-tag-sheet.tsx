import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import type { Tag } from '@domain/tags/tag';
import { foldText } from '@domain/text/fold-text';
import { TagPickerSheet } from '@presentation/components/tags/tag-picker-sheet';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useTagCounts } from '@presentation/components/tags/use-tag-counts';
import { useStrings } from '@presentation/i18n/use-strings';

import { useMergeTag } from './use-merge-tag';

/** Tags that share this many first letters, such as "Baking" and "bakery", are the likeliest targets. */
const SIMILAR_PREFIX_LENGTH = 3;

/** Asks for the tag that replaces `tag`. Those with a similar name come first. */
export function MergeTagSheet({ tag }: { readonly tag: Tag }): ReactNode {
  const strings = useStrings();
  const { counts } = useTagCounts();
  const confirmMerge = useMergeTag(tag);
  const prefix = foldText(tag.name).slice(0, SIMILAR_PREFIX_LENGTH);
  const otherTags = sortBy(
    useShownTags().tags.filter(({ id }) => id !== tag.id),
    ({ name }) => !foldText(name).startsWith(prefix),
  );

  function selectTarget(targetTagId: string): void {
    const targetTag = otherTags.find(({ id }) => id === targetTagId);
    if (targetTag !== undefined) confirmMerge(targetTag);
  }

  return (
    <TagPickerSheet
      title={strings.tags.formatMergeTitle(tag.name)}
      tags={otherTags}
      counts={counts}
      selectedTagIds={[]}
      onPress={selectTarget}
    />
  );
}
