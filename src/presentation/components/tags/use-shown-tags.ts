import memoize from 'lodash/memoize';
import { useStore } from 'zustand';

import type { TagState } from '@application/tags/tag-store';
import { type BuiltInTagNames, getShownTagName, type Tag } from '@domain/tags/tag';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

/** Memoised, because screens compare tags by identity. A built-in tag never changes, so its id is the cache key. */
const getTagTranslator = memoize((builtInNames: BuiltInTagNames) => {
  const translateBuiltInTag = memoize(
    (tag: Tag): Tag => ({ ...tag, name: getShownTagName(tag, builtInNames) }),
    (tag) => tag.id,
  );
  return (tag: Tag): Tag => (tag.builtIn ? translateBuiltInTag(tag) : tag);
});

/** Returns the stored tags, with the built-in ones named in the interface language. */
export function useShownTags(): Pick<TagState, 'tags' | 'visibleTags'> {
  const translateTag = getTagTranslator(useStrings().tags.builtInNames);
  const { tags, visibleTags } = useStore(useServices().tagStore);
  return { tags: tags.map(translateTag), visibleTags: visibleTags.map(translateTag) };
}
