import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { IdGenerator } from '@domain/ids/id-generator';
import type { Photo } from '@domain/photos/photo';
import { mergeCookingHistories } from '@domain/recipes/cooking-log';
import { mergeCustomStepLengths } from '@domain/recipes/custom-step-lengths';
import { type PhotoLists, setPhotoLists } from '@domain/recipes/photo-lists';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { hasLostRevisionId } from '@domain/recipes/recipe-identity';
import { applyVersion, extractRecipeContent } from '@domain/recipes/recipe-versions';

import { getRecipeContent, getReferenceLists, type PhotoReference, type PortableRecipe } from '../manifest';
import { type IndexedRecipe, PERSONAL_FIELD_NAMES, type PersonalFieldName } from '../notebook-index';
import { mergeCountedFields, type TagCountKeys } from './merge-counted-fields';
import { getMergedIdentity } from './merge-identity';
import { findReusablePhotos, restorePhotos } from './merge-photos';
import type { RemotePhotos } from './merge-sides';
import type { RecipeMerge } from './recipe-changes';

type PersonalFields = Pick<Recipe, PersonalFieldName | 'tagIds'>;

const MERGED_FIELD_NAMES = ['originId', 'revisionId', 'ancestorIds', 'tags', ...PERSONAL_FIELD_NAMES] as const;

/** If this returns true, a merge can change only the photos of `local`. */
export function hasEqualMergedFields(local: IndexedRecipe, remote: PortableRecipe): boolean {
  return MERGED_FIELD_NAMES.every((fieldName) => isEqual(local[fieldName], remote[fieldName]));
}

/** Merges the fields that are outside a revision. */
export function mergePersonalFields(local: Recipe, remote: PersonalFields, tagCountKeys: TagCountKeys): Recipe {
  return {
    ...local,
    ...mergeCountedFields(local, remote, tagCountKeys),
    ...mergeCookingHistories(local, remote),
    stepLengths: mergeCustomStepLengths(local.stepLengths, remote.stepLengths),
  };
}

/** Returns `local` with other text and photos. It and its matching rows keep their ids, which links and timers refer to. */
export function replaceContent(
  local: Recipe,
  content: RecipeContent,
  photoLists: PhotoLists,
  generateId: IdGenerator,
): Recipe {
  return setPhotoLists(applyVersion(setPhotoLists(local, []), extractRecipeContent(content), generateId), photoLists);
}

interface MergeOptions {
  /** The files that were created for `listRequiredPhotos`. */
  readonly storedPhotos: ReadonlyMap<PhotoReference, Photo>;
  readonly remotePhotos: RemotePhotos;
  /** The ids of the remote recipe's tags. */
  readonly tagIds: readonly string[];
  readonly tagCountKeys: TagCountKeys;
  readonly generateId: IdGenerator;
}

function mergeContent(merge: RecipeMerge, { storedPhotos, remotePhotos, generateId }: MergeOptions): Recipe {
  const { localRecipe, remoteRecipe } = merge;
  if (merge.resolution !== 'update') return restorePhotos(localRecipe, merge.lostPhotos, remoteRecipe, storedPhotos);

  const photos = new Map([...findReusablePhotos(merge.intactPhotos, remoteRecipe, remotePhotos), ...storedPhotos]);
  const photoLists = getReferenceLists(remoteRecipe).map((references) =>
    references.flatMap((reference) => photos.get(reference) ?? []),
  );
  const recipe = replaceContent(localRecipe, getRecipeContent(remoteRecipe), photoLists, generateId);
  return { ...recipe, updatedAt: remoteRecipe.updatedAt };
}

/** Returns the local recipe after `merge`. An updated one has the remote title, which may be taken. */
export function applyMerge(merge: RecipeMerge, options: MergeOptions): Recipe {
  const { tagIds, tagCountKeys, generateId } = options;
  return {
    ...mergePersonalFields(mergeContent(merge, options), { ...merge.remoteRecipe, tagIds }, tagCountKeys),
    // A recovery loses the card style with the row that holds the revision id.
    ...(hasLostRevisionId(merge.localRecipe) && pick(merge.remoteRecipe, 'cardColor', 'cardPattern')),
    ...getMergedIdentity(merge, generateId),
  };
}
