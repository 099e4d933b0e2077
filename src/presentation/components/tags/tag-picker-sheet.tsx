import { type ReactNode, useState } from 'react';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { useStrings } from '@presentation/i18n/use-strings';

import { TagOptions, type TagOptionsProps } from './tag-options';
import { SearchField } from '../fields/search-field';
import { Sheet } from '../overlays/sheet';

interface Props extends Pick<TagOptionsProps, 'tags' | 'counts' | 'selectedTagIds' | 'onPress'> {
  readonly title: string;
}

/** Searches `tags` for one of them. The caller closes the sheet after `onPress`. */
export function TagPickerSheet({ title, ...optionProps }: Props): ReactNode {
  const strings = useStrings();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet
      title={title}
      header={
        <SearchField
          label={strings.tags.search}
          value={searchText}
          maxLength={RECIPE_LIMITS.tagNameLength}
          onChangeText={setSearchText}
        />
      }
    >
      <TagOptions {...optionProps} role="radio" searchText={searchText} />
    </Sheet>
  );
}
