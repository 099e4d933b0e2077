import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { listCookingEntries } from '@domain/recipes/cooking-log';
import type { Recipe } from '@domain/recipes/recipe';
import { useStrings } from '@presentation/i18n/use-strings';

import { CookingEntrySheet } from './cooking-entry-sheet';
import { AppText } from '../base/app-text';
import { ListRow } from '../controls/list-row';
import { RowGroup } from '../layout/row-group';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

/** Lists every date on which `recipe` was cooked, with its note. */
export function CookingLogSheet({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { cookingNotes, editor, time } = useStrings();
  const { openSheet } = useOverlays();
  const entries = listCookingEntries(recipe);

  return (
    <Sheet title={cookingNotes.title}>
      <AppText color="mutedText">{cookingNotes.formatCookedCount(uniqBy(entries, 'cookedAt').length)}</AppText>
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            label={time.formatDate(entry.cookedAt)}
            help={entry.note ?? editor.addNote}
            hasChevron
            onPress={() => openSheet(<CookingEntrySheet recipeId={recipe.id} entry={entry} />)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
