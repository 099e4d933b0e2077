import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { type ReactNode, useState } from 'react';

import { findTagByName, type Tag } from '@domain/tags/tag';
import {
  buildTagChanges,
  getNextCoverage,
  getTagCoverage,
  setTagChoice,
  type TagChoices,
  type TagCoverage,
} from '@domain/tags/tag-choices';
import { useCloseOwnSheet, useOverlays } from '@presentation/components/overlays/overlay-store';
import { TagChecklistSheet } from '@presentation/components/tags/tag-checklist-sheet';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

interface TagEdit {
  readonly choices: TagChoices;
  /** The tags that were added by name, the latest first. Those that are new are stored only by Save. */
  readonly typedTags: readonly Tag[];
}

interface Props {
  readonly recipeIds: readonly string[];
  /** The number of those recipes by tag id. */
  readonly taggedCounts: ReadonlyMap<string, number>;
  readonly onSaved: () => void;
}

/** Adds tags to all of the recipes, or removes them from all. A tag that only some have can stay as it is. */
export function TagRecipesSheet({ recipeIds, taggedCounts, onSaved }: Props): ReactNode {
  const strings = useStrings();
  const { tagStore, generateId } = useServices();
  const { showToast } = useOverlays();
  const closeOwnSheet = useCloseOwnSheet();
  const storedTags = useShownTags().tags;
  const [edit, setEdit] = useState<TagEdit>({ choices: new Map(), typedTags: [] });

  const getTaggedCount = (tagId: string): number => taggedCounts.get(tagId) ?? 0;
  const getStoredCoverage = (tagId: string): TagCoverage => getTagCoverage(getTaggedCount(tagId), recipeIds.length);
  const getCoverage = (tagId: string): TagCoverage => edit.choices.get(tagId) ?? getStoredCoverage(tagId);
  const tags = unionBy(
    edit.typedTags,
    sortBy(storedTags, ({ id }) => -getTaggedCount(id)),
    'id',
  );
  const tagIds = tags.map(({ id }) => id);

  function getHelp(tagId: string): string | undefined {
    const taggedCount = getTaggedCount(tagId);
    if (edit.choices.get(tagId) === 'all') return strings.organise.formatTagAddition(recipeIds.length - taggedCount);
    if (edit.choices.get(tagId) === 'none') return strings.organise.formatTagRemoval(taggedCount);
    return getCoverage(tagId) === 'some'
      ? strings.organise.formatTagCoverage(taggedCount, recipeIds.length)
      : undefined;
  }

  function toggleTag(tagId: string): void {
    const storedCoverage = getStoredCoverage(tagId);
    const coverage = getNextCoverage(getCoverage(tagId), storedCoverage);
    setEdit({ ...edit, choices: setTagChoice(edit.choices, tagId, coverage, storedCoverage) });
  }

  function getEditWithName(name: string): TagEdit {
    const tag = findTagByName(tags, name) ?? { id: generateId(), name, builtIn: false };
    return {
      choices: setTagChoice(edit.choices, tag.id, 'all', getStoredCoverage(tag.id)),
      typedTags: [tag, ...edit.typedTags],
    };
  }

  const saveEdit = useExclusiveAction(async (pendingName: string | null) => {
    const { choices, typedTags } = pendingName === null ? edit : getEditWithName(pendingName);
    if (choices.size === 0) return closeOwnSheet();
    const changes = buildTagChanges(choices, unionBy(tagStore.getState().tags, typedTags, 'id'));
    const undoChanges = await tagStore.getState().updateRecipeTags(recipeIds, changes);
    closeOwnSheet();
    showToast(strings.organise.formatTagsSaved(recipeIds.length), undoChanges);
    onSaved();
  });

  return (
    <TagChecklistSheet
      title={strings.organise.formatTagTitle(recipeIds.length)}
      submitLabel={strings.common.save}
      hasUnsavedChoices={edit.choices.size > 0}
      tags={tags}
      counts={null}
      selectedTagIds={tagIds.filter((tagId) => getCoverage(tagId) === 'all')}
      mixedTagIds={tagIds.filter((tagId) => getCoverage(tagId) === 'some')}
      getHelp={getHelp}
      onToggle={toggleTag}
      onAddName={(name) => setEdit(getEditWithName(name))}
      onSubmit={saveEdit}
    />
  );
}
