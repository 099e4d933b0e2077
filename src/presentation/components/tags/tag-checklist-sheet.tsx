import { type ReactNode, useState } from 'react';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { findTagByName } from '@domain/tags/tag';
import { cleanLine } from '@domain/text/clean-text';
import { useStrings } from '@presentation/i18n/use-strings';

import { filterTags, TagOptions, type TagOptionsProps } from './tag-options';
import { Button } from '../controls/button';
import { SearchField } from '../fields/search-field';
import { ConfirmSheet } from '../overlays/confirm-sheet';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

interface Props extends Omit<TagOptionsProps, 'role' | 'searchText' | 'onPress'> {
  readonly title: string;
  readonly submitLabel: string;
  readonly hasUnsavedChoices?: boolean;
  readonly onToggle: (tagId: string) => void;
  /** Must check the tag that has `name`, which may be a new one. */
  readonly onAddName: (name: string) => void;
  /** `pendingName` is a typed name that is to be added, and that `onAddName` has not received. */
  readonly onSubmit: (pendingName: string | null) => void;
}

/** A checklist of tags, with one field that both searches them and names a new one. */
export function TagChecklistSheet(props: Props): ReactNode {
  const strings = useStrings();
  const { title, submitLabel, hasUnsavedChoices = false, onToggle, onAddName, onSubmit, ...optionProps } = props;
  const { openSheet } = useOverlays();
  // `isUsed` is true once a listed tag has been toggled, which shows that `text` was only a search.
  const [search, setSearch] = useState({ text: '', isUsed: false });

  const typedName = cleanLine(search.text);
  const hasPendingName = typedName !== '' && !search.isUsed;
  const canCreate = typedName !== '' && findTagByName(props.tags, typedName) === undefined;
  // "pas", while "pasta" is listed, may be an unfinished search or a new name.
  const isPartialName = canCreate && filterTags(props.tags, typedName).length > 0;

  function changeSearchText(text: string): void {
    setSearch({ text, isUsed: false });
  }

  function toggleTag(tagId: string): void {
    onToggle(tagId);
    setSearch({ ...search, isUsed: true });
  }

  function addTypedTag(): void {
    onAddName(typedName);
    changeSearchText('');
  }

  function submitSearch(): void {
    if (typedName !== '' && !isPartialName) addTypedTag();
  }

  function confirmTypedTag(): void {
    openSheet(
      <ConfirmSheet
        title={strings.tags.formatCreateTitle(typedName)}
        message={strings.tags.createHelp}
        declineLabel={strings.tags.skipCreation}
        onDecline={() => onSubmit(null)}
        confirmVariant="primary"
        confirmLabel={strings.tags.add}
        onConfirm={() => onSubmit(typedName)}
      />,
    );
  }

  function submitChoices(): void {
    if (hasPendingName && isPartialName) confirmTypedTag();
    else onSubmit(hasPendingName ? typedName : null);
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={hasUnsavedChoices || hasPendingName}
      header={
        <SearchField
          label={strings.tags.searchOrAdd}
          value={search.text}
          maxLength={RECIPE_LIMITS.tagNameLength}
          onChangeText={changeSearchText}
          onSubmitEditing={submitSearch}
        />
      }
      footer={<Button label={submitLabel} onPress={submitChoices} />}
    >
      {canCreate && (
        <Button variant="dashed" icon="add" label={strings.tags.formatCreate(typedName)} onPress={addTypedTag} />
      )}
      <TagOptions {...optionProps} role="checkbox" searchText={search.text} onPress={toggleTag} />
    </Sheet>
  );
}
