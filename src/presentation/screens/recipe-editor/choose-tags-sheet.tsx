import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { type ReactNode, useState } from 'react';

import type { FormAccess } from '@application/editor/editor-session';
import { listSelectableTags, selectTagByName } from '@application/editor/form/form-tags';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { TagChecklistSheet } from '@presentation/components/tags/tag-checklist-sheet';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useTagCounts } from '@presentation/components/tags/use-tag-counts';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

export function ChooseTagsSheet({ formAccess }: { readonly formAccess: FormAccess }): ReactNode {
  const strings = useStrings();
  const { generateId } = useServices();
  const storedTags = useShownTags().tags;
  const { closeSheet } = useOverlays();
  const { counts } = useTagCounts();
  // A sheet is outside the editor's tree, and does not render when the form changes.
  const [form, setForm] = useState(formAccess.getForm);
  const [initialTagIds] = useState(form.tagIds);

  // The order depends on `initialTagIds`, so that a row does not move when it is toggled.
  const options = sortBy(listSelectableTags(form, storedTags), (tag) => !initialTagIds.includes(tag.id));

  function updateForm(updatedForm: RecipeForm): void {
    const { tagIds, newTags } = updatedForm;
    setForm(updatedForm);
    formAccess.updateForm((currentForm) => ({ ...currentForm, tagIds, newTags }));
  }

  function addName(name: string): void {
    updateForm(selectTagByName(form, name, storedTags, generateId));
  }

  function submitChoices(pendingName: string | null): void {
    if (pendingName !== null) addName(pendingName);
    closeSheet();
  }

  return (
    <TagChecklistSheet
      title={strings.tags.chooseTags}
      submitLabel={strings.common.done}
      tags={options}
      counts={counts}
      selectedTagIds={form.tagIds}
      onToggle={(tagId) => updateForm({ ...form, tagIds: xor(form.tagIds, [tagId]) })}
      onAddName={addName}
      onSubmit={submitChoices}
    />
  );
}
