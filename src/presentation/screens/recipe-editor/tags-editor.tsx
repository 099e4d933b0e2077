import unionBy from 'lodash/unionBy';
import type { ReactNode } from 'react';

import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { Chip } from '@presentation/components/controls/chip';
import { WrappingRow } from '@presentation/components/layout/rows';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useStrings } from '@presentation/i18n/use-strings';

import { ChooseTagsSheet } from './choose-tags-sheet';
import { useEditor } from './form/editor-context';

export function TagsEditor({ tagIds, newTags = [] }: Pick<RecipeForm, 'tagIds' | 'newTags'>): ReactNode {
  const strings = useStrings();
  const storedTags = useShownTags().tags;
  const editor = useEditor();
  const { openSheet } = useOverlays();
  const selectedTags = unionBy(storedTags, newTags, 'id').filter((tag) => tagIds.includes(tag.id));
  const chooseTags = (): void => openSheet(<ChooseTagsSheet formAccess={editor} />);

  return (
    <WrappingRow>
      {selectedTags.map((tag) => (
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
