import times from 'lodash/times';

import { listFormPhotos } from '@domain/drafts/recipe-draft';
import { LimitExceededError } from '@domain/errors/errors';
import type { Photo } from '@domain/photos/photo';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { buildRecipe, generateId, type RecipeFields } from '@test/builders/recipe-builders';

import { getTargetPhotos, updateTargetPhotos } from '../form-photos';
import { convertFormToRecipe, hasFormChanged } from '../form-to-recipe';
import { convertRecipeToForm, createEmptyForm } from '../recipe-to-form';

const PHOTO: Photo = {
  id: 'photo',
  fileName: 'photo.jpg',
  width: 4,
  height: 3,
  byteCount: 1,
  crc32: 0,
  sha256: null,
  createdAt: '',
};

const buildForm = (fields?: RecipeFields) => convertRecipeToForm(buildRecipe(fields), generateId);

describe('convertFormToRecipe', () => {
  it.each<[string, RecipeFields]>([
    ['no rows and no serving count', { servings: 1, hasServingCount: false }],
    ['every text field', { description: 'A\nB', source: 'Gran', notes: 'C', yieldText: '1 loaf', prepMinutes: 0 }],
    ['ingredients', { ingredients: [{ quantity: 1 / 3, quantityMax: 0.66, unit: 'cup', note: 'sifted' }, {}] }],
    ['steps', { steps: [{ timerSeconds: 86_400, photos: [PHOTO] }, { timerSeconds: 5 }, {}] }],
  ])('reverses convertRecipeToForm for a recipe with %s', (_description, fields) => {
    const recipe = buildRecipe(fields);
    expect(recipe).toMatchObject(convertFormToRecipe(convertRecipeToForm(recipe, generateId, '.'), recipe.id, '.'));
  });

  it('cleans the text, and stores a blank field as null', () => {
    const form = { ...buildForm(), title: ' Tomato\n So\0up ', description: ' \n' };
    expect(convertFormToRecipe(form, 'id', '.')).toMatchObject({ title: 'Tomato Soup', description: null });
  });

  it('throws for more rows than the limit', () => {
    const form = buildForm({ steps: times(RECIPE_LIMITS.rowCount + 1, () => ({})) });
    expect(() => convertFormToRecipe(form, 'id', '.')).toThrow(LimitExceededError);
  });
});

describe('hasFormChanged', () => {
  it('ignores empty rows', () => {
    expect(hasFormChanged(createEmptyForm(generateId), createEmptyForm(generateId))).toBe(false);
  });

  it.each([{ notes: 'Less salt' }, { tagIds: ['tag'] }, { coverPhotos: [PHOTO] }, { stepSections: [] }])(
    'detects %j',
    (changes) => {
      const form = buildForm({ steps: [{}] });
      expect(hasFormChanged({ ...form, ...changes }, form)).toBe(true);
    },
  );
});

describe('updateTargetPhotos', () => {
  const form = buildForm({ steps: [{ id: 'first' }, { id: 'second' }] });

  it.each([null, 'second'])('changes only the photos of the target with stepId %s', (stepId) => {
    const updatedForm = updateTargetPhotos(form, { stepId }, () => [PHOTO]);

    expect(getTargetPhotos(updatedForm, { stepId })).toEqual([PHOTO]);
    expect(listFormPhotos(updatedForm)).toEqual([PHOTO]);
  });

  it('does nothing for a deleted step', () => {
    expect(updateTargetPhotos(form, { stepId: 'deleted' }, () => [PHOTO])).toEqual(form);
  });
});
