import unionBy from 'lodash/unionBy';

import type { PhotoTarget, RecipeForm } from '@domain/drafts/recipe-draft';
import type { Photo } from '@domain/photos/photo';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { findRow, replaceRow } from './form-sections';

export function getTargetPhotos(form: RecipeForm, { stepId }: PhotoTarget): readonly Photo[] {
  return stepId === null ? form.coverPhotos : (findRow(form.stepSections, stepId)?.photos ?? []);
}

/** Replaces the photos of `target`. Does nothing if the target's step no longer exists. */
export function updateTargetPhotos(
  form: RecipeForm,
  { stepId }: PhotoTarget,
  update: (photos: readonly Photo[]) => readonly Photo[],
): RecipeForm {
  if (stepId === null) return { ...form, coverPhotos: update(form.coverPhotos) };
  return {
    ...form,
    stepSections: replaceRow(form.stepSections, stepId, (row) => [{ ...row, photos: update(row.photos) }]),
  };
}

/** Appends `photo` unless `target` has it or is at the photo limit. A system picker may ignore its maximum count. */
export function appendTargetPhoto(form: RecipeForm, target: PhotoTarget, photo: Photo): RecipeForm {
  return updateTargetPhotos(form, target, (photos) =>
    unionBy(photos, [photo], 'id').slice(0, RECIPE_LIMITS.photoCount),
  );
}
