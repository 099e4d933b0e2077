import * as fc from 'fast-check';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';

import type { IngredientRow, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';
import type { Photo } from '@domain/photos/photo';
import { generateId } from '@test/builders/recipe-builders';

import { createIngredientRow, createStepRow } from '../form-rows';
import { rebaseForm } from '../rebase-form';
import { createEmptyForm } from '../recipe-to-form';

const EMPTY_FORM = createEmptyForm(generateId);

/**
 * Parses `layout`, such as "A a b | B c", in which each section is its title and then its ingredients. The first letter
 * of a word is its id, so "a2" is an edit of "a".
 */
function parseLayout(layout: string): RecipeForm {
  const ingredientSections = layout.split(' | ').map((text) => {
    const [title = '', ...names] = text.split(' ');
    return {
      id: title.charAt(0),
      title,
      rows: names.map((name) => ({ ...createIngredientRow(name.charAt(0)), name })),
    };
  });
  return { ...EMPTY_FORM, ingredientSections };
}

function formatLayout({ ingredientSections }: RecipeForm): string {
  return ingredientSections.map(({ title, rows }) => [title, ...rows.map(({ name }) => name)].join(' ')).join(' | ');
}

function listRowIds({ ingredientSections }: RecipeForm): string[] {
  return ingredientSections.flatMap(({ rows }) => rows.map(({ id }) => id));
}

function buildPhoto(id: string): Photo {
  return { id, fileName: `${id}.jpg`, width: 4, height: 3, byteCount: 1, crc32: 1, sha256: null, createdAt: '' };
}

function buildStepForm(fields: Partial<StepRow>): RecipeForm {
  const rows = [{ ...createStepRow('step'), text: 'Stir.', ...fields }];
  return { ...EMPTY_FORM, stepSections: [{ id: 'steps', title: '', rows }] };
}

function buildIngredientForm(fields: Partial<IngredientRow>): RecipeForm {
  const rows = [{ ...createIngredientRow('flour'), quantity: '1', unit: 'cup', name: 'flour', ...fields }];
  return { ...EMPTY_FORM, ingredientSections: [{ id: 'ingredients', title: '', rows }] };
}

it('takes each field from the side that changed it, and from `edited` if both did', () => {
  const edited = { ...EMPTY_FORM, title: 'Edited', servings: '' };
  const stored = { ...EMPTY_FORM, title: 'Stored', notes: 'Less salt.' };

  expect(rebaseForm(edited, EMPTY_FORM, stored)).toEqual({ ...edited, notes: 'Less salt.' });
});

it.each([
  ['edits of different rows', 'A a b', 'A a1 b', 'A a b2', 'A a1 b2'],
  ['edits of one row', 'A a b', 'A a1 b', 'A a2 b', 'A a1 b'],
  ['insertions', 'A a b', 'A x a b', 'A a y b', 'A x a y b'],
  ['deletions', 'A a b c', 'A b c', 'A a b', 'A b'],
  ['an edit of a row that `stored` lacks', 'A a b c', 'A a b1 c', 'A a c', 'A a b1 c'],
  ['a deletion of a row that `stored` changed', 'A a b', 'A a', 'A a b2', 'A a'],
  ['a move in `edited`', 'A a b c', 'A c a b', 'A a y b c', 'A c a y b'],
  ['a move in `stored`', 'A a b c', 'A a x b c', 'A c a b', 'A c a x b'],
  ['a move between sections and an edit', 'A a b | B c', 'A a | B b c', 'A a b2 | B c', 'A a | B b2 c'],
  ['an appended section and an appended row', 'A a', 'A a | X x', 'A a y', 'A a y | X x'],
  ['an insertion into a section that `stored` lacks', 'A a | B b', 'A a | B b x', 'A a', 'A a | B x'],
  ['an insertion into a section that `edited` lacks', 'A a | B b', 'A a', 'A a | B b y', 'A a | B y'],
  ['section titles', 'A a | B b', 'A1 a | B b1', 'A a2 | B2 b', 'A1 a2 | B2 b1'],
])('merges %s', (_name, base, edited, stored, expectedLayout) => {
  expect(formatLayout(rebaseForm(parseLayout(edited), parseLayout(base), parseLayout(stored)))).toBe(expectedLayout);
});

it('applies edits to the rows and sections that `stored` has under new ids', () => {
  const base = parseLayout('A a b c | B d');
  const ingredientSections = base.ingredientSections.map(({ title, rows }) => ({
    id: generateId(),
    title,
    rows: rows.map((row) => ({ ...row, id: generateId() })),
  }));

  const form = rebaseForm(parseLayout('A a1 x c | B1 d'), base, { ...base, ingredientSections });

  expect(formatLayout(form)).toBe('A a1 x c | B1 d');
});

it("does not combine one side's quantity with the other's unit", () => {
  const edited = buildIngredientForm({ quantity: '2' });
  const stored = buildIngredientForm({ quantity: '120', unit: 'g' });

  expect(rebaseForm(edited, buildIngredientForm({}), stored)).toEqual(edited);
});

it('merges the text and the photos of one step', () => {
  const [editedPhoto, storedPhoto] = [buildPhoto('edited'), buildPhoto('stored')];
  const edited = buildStepForm({ photos: [editedPhoto] });
  const stored = buildStepForm({ text: 'Whisk.', photos: [storedPhoto] });

  const expectedForm = buildStepForm({ text: 'Whisk.', photos: [editedPhoto, storedPhoto] });
  expect(rebaseForm(edited, buildStepForm({}), stored)).toEqual(expectedForm);
});

it('lists a photo once if `stored` has moved it from a deleted step to the cover', () => {
  const photos = [buildPhoto('moved')];
  const edited = buildStepForm({ text: 'Whisk.', photos });

  const form = rebaseForm(edited, buildStepForm({ photos }), { ...EMPTY_FORM, coverPhotos: photos });

  expect(form).toEqual({ ...buildStepForm({ text: 'Whisk.' }), coverPhotos: photos });
});

it('adds no second blank section to a list that is empty in the stored recipe', () => {
  const ingredientSections = EMPTY_FORM.ingredientSections.map((section) => ({ ...section, pendingLine: '1 egg' }));

  const form = rebaseForm({ ...EMPTY_FORM, ingredientSections }, EMPTY_FORM, createEmptyForm(generateId));

  expect(form.ingredientSections).toMatchObject([{ pendingLine: '1 egg' }]);
});

describe('for any three forms', () => {
  const formArbitrary = fc
    .tuple(
      fc.shuffledSubarray(['A', 'B', 'C'], { minLength: 1 }),
      fc.shuffledSubarray([...'abcdef']),
      fc.constantFrom('', '1'),
    )
    .map(([titles, ids, suffix]) => {
      const listNames = (sectionIndex: number) =>
        ids.filter((_id, index) => index % titles.length === sectionIndex).map((id) => id + suffix);
      return parseLayout(titles.map((title, index) => [title, ...listNames(index)].join(' ')).join(' | '));
    });

  it('returns the side that changed if the other equals `base`', () => {
    fc.assert(
      fc.property(formArbitrary, formArbitrary, (base, changed) => {
        expect(rebaseForm(changed, base, base)).toEqual(changed);
        expect(rebaseForm(base, base, changed)).toEqual(changed);
      }),
    );
  });

  it('lists each row once that neither side deleted', () => {
    fc.assert(
      fc.property(formArbitrary, formArbitrary, formArbitrary, (edited, base, stored) => {
        const [editedIds, storedIds] = [listRowIds(edited), listRowIds(stored)];
        const insertedIds = difference([...editedIds, ...storedIds], listRowIds(base));

        const rowIds = listRowIds(rebaseForm(edited, base, stored));

        expect(rowIds).toEqual(uniq(rowIds));
        expect(rowIds).toEqual(expect.arrayContaining([...intersection(editedIds, storedIds), ...insertedIds]));
      }),
      { numRuns: 1000 },
    );
  });
});
