import { type ReactNode, useState } from 'react';

import type { CookingEntry } from '@domain/recipes/cooking-log';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { isNoteTooLong, NoteField } from './note-field';
import { Button } from '../controls/button';
import { ListRow } from '../controls/list-row';
import { RowGroup } from '../layout/row-group';
import { useCloseOwnSheet, useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

interface Props {
  readonly recipeId: string;
  readonly entry: CookingEntry;
}

export function CookingEntrySheet({ recipeId, entry }: Props): ReactNode {
  const { common, cookingNotes, time } = useStrings();
  const { recipeService } = useServices();
  const { showRemovalToast } = useOverlays();
  const closeOwnSheet = useCloseOwnSheet();
  const [text, setText] = useState(entry.note ?? '');
  const isChanged = text !== (entry.note ?? '');
  const date = time.formatDate(entry.cookedAt);

  const saveNote = useExclusiveAction(async () => {
    if (isChanged) await recipeService.setCookingNote(recipeId, entry, text);
    closeOwnSheet();
  }, entry.id);

  const deleteEntry = useExclusiveAction(async () => {
    await recipeService.deleteCookingEntry(recipeId, entry);
    closeOwnSheet();
    showRemovalToast(common.formatRemoved(date), () =>
      recipeService.addCookingEntry(recipeId, entry.cookedAt, entry.note),
    );
  }, entry.id);

  return (
    <Sheet
      title={cookingNotes.formatCookedOn(date)}
      hasUnsavedInput={isChanged}
      footer={<Button label={common.save} disabled={isNoteTooLong(text)} onPress={saveNote} />}
    >
      <NoteField text={text} onChange={setText} />
      <RowGroup>
        <ListRow icon="trash-outline" label={cookingNotes.deleteEntry} isDestructive onPress={deleteEntry} />
      </RowGroup>
    </Sheet>
  );
}
