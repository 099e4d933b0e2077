import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { createTextLine, type LineRole } from '@domain/parsing/document/lines/text-line';
import { buildTextRecipe } from '@domain/recipes/text/build-text-recipe';
import { englishStrings } from '@presentation/i18n/catalogues/english';
import { buildRecipe, generateId } from '@test/builders/recipe-builders';

import { convertRecipeToForm, createEmptyForm } from '../../form/recipe-to-form';
import { fillForm, hasReplaceableEdits, mergeRefilledForm } from '../fill-form';

const DAL_ROLES: Record<string, LineRole> = {
  Dal: 'title',
  '200 g lentils': 'ingredient',
  'Simmer.': 'step',
  'Freezes well.': 'note',
};

function fillFromRoles(rolesByText: Record<string, LineRole>, form: RecipeForm = createEmptyForm(generateId)) {
  const lines = Object.entries(rolesByText).map(([text, role]) => ({ ...createTextLine(text), role }));
  const recipe = { ...buildTextRecipe(lines, englishStrings.recipeLabels), lines };
  return fillForm(form, recipe, {
    fieldLabels: englishStrings.editor.fields,
    storedTags: [],
    generateId,
    decimalMark: '.',
  });
}

const buildTypedForm = (fields: Partial<RecipeForm>) => ({ ...createEmptyForm(generateId), ...fields });

describe('fillForm', () => {
  it('appends the rows', () => {
    const form = convertRecipeToForm(buildRecipe({ ingredients: [{ name: 'salt' }] }), generateId);
    expect(fillFromRoles(DAL_ROLES, form).ingredientSections).toMatchObject([
      { rows: [{ name: 'salt' }, { name: 'lentils' }] },
    ]);
  });

  it('appends to typed notes', () => {
    expect(fillFromRoles(DAL_ROLES, buildTypedForm({ notes: 'From Ana' })).notes).toBe('From Ana\n\nFreezes well.');
  });

  it('keeps a typed title, and puts the pasted one in the notes', () => {
    const expected = { title: 'Monday', notes: 'Freezes well.\n\nTitle: Dal' };
    expect(fillFromRoles(DAL_ROLES, buildTypedForm({ title: 'Monday' }))).toMatchObject(expected);
  });

  it.each<[string, Record<string, LineRole>]>([
    ['equals the typed one', { DAL: 'title' }],
    ['is absent', { '200 g lentils': 'ingredient' }],
  ])('adds no note if the pasted title %s', (_description, rolesByText) => {
    expect(fillFromRoles(rolesByText, buildTypedForm({ title: 'Dal ' })).notes).toBe('');
  });

  it('clears the default servings for a recipe without a serving count', () => {
    expect(fillFromRoles(DAL_ROLES).servings).toBe('');
  });
});

describe('mergeRefilledForm', () => {
  const filledForm = fillFromRoles(DAL_ROLES);
  const refilledForm = fillFromRoles({ ...DAL_ROLES, 'Freezes well.': 'step' });

  it('takes the fields that the new roles change', () => {
    const expected = { notes: '', stepSections: [{ rows: [{ text: 'Simmer.' }, { text: 'Freezes well.' }] }] };
    expect(mergeRefilledForm(filledForm, filledForm, refilledForm)).toMatchObject(expected);
  });

  it('keeps the edits of other fields', () => {
    const edits = { title: 'Red dal', tagIds: ['tag'], ingredientSections: [] };
    expect(mergeRefilledForm({ ...filledForm, ...edits }, filledForm, refilledForm)).toMatchObject(edits);
  });
});

describe('hasReplaceableEdits', () => {
  it.each([
    [{ title: 'Red dal' }, false],
    [{ notes: 'Less salt' }, true],
    [{ stepSections: [] }, true],
  ])('for %j is %s', (edits, expected) => {
    const filledForm = fillFromRoles(DAL_ROLES);
    expect(hasReplaceableEdits({ ...filledForm, ...edits }, filledForm)).toBe(expected);
  });
});
