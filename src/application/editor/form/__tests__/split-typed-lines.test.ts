import type { IngredientRow } from '@domain/drafts/recipe-draft';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/parsing/document/lines/text-limits';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { generateId } from '@test/builders/recipe-builders';

import { createIngredientRow } from '../form-rows';
import { createEmptyForm } from '../recipe-to-form';
import { splitTypedLines } from '../split-typed-lines';

const NEW_ROW_ID = 'new';

const buildRow = (fields: Partial<IngredientRow>) => ({ ...createIngredientRow(generateId()), ...fields });

const buildForm = (rows: IngredientRow[], pendingLine?: string) => ({
  ...createEmptyForm(generateId),
  ingredientSections: [{ id: 'section', title: '', rows, pendingLine }],
});

/** Returns the sections that one untitled section becomes. */
const splitSection = (rows: IngredientRow[], pendingLine?: string) =>
  splitTypedLines(buildForm(rows, pendingLine), [NEW_ROW_ID], generateId, '.').ingredientSections;

describe('splitTypedLines', () => {
  it.each(['name', 'quantity'])('fills a new row from a line in its %s, and keeps its id', (fieldName) => {
    const sections = splitSection([buildRow({ id: NEW_ROW_ID, [fieldName]: '2-3 tbsp oil, for frying' })]);

    const expectedRow = { id: NEW_ROW_ID, quantity: '2–3', unit: 'tbsp', name: 'oil', note: 'for frying' };
    expect(sections).toEqual([{ id: 'section', title: '', rows: [expectedRow] }]);
  });

  it('appends the pending line in place of the empty rows', () => {
    const [section] = splitSection([buildRow({ name: 'salt' }), buildRow({})], '3 eggs');

    expect(section.rows).toMatchObject([{ name: 'salt' }, { quantity: '3', name: 'eggs' }]);
    expect(section.pendingLine).toBeUndefined();
  });

  it.each(['', 'flour'])('moves a unit out of the quantity beside the name "%s"', (name) => {
    expect(splitSection([buildRow({ quantity: '200g', name })])[0].rows).toMatchObject([
      { quantity: '200', unit: 'g', name },
    ]);
  });

  it('keeps the identity of the other rows', () => {
    const [storedRow, emptyRow] = [buildRow({ name: 'salt' }), buildRow({})];

    const [{ rows }] = splitSection([storedRow, buildRow({ id: NEW_ROW_ID, name: '1 egg' }), emptyRow]);

    expect(rows[0]).toBe(storedRow);
    expect(rows[2]).toBe(emptyRow);
  });

  it('returns the same form if it has no typed line', () => {
    const form = buildForm([buildRow({ quantity: '2', name: 'eggs' })], ' ');
    expect(splitTypedLines(form, [], generateId, '.')).toBe(form);
  });

  it('reads the bullets and headings of a pasted list, and gives its last row the id', () => {
    const row = buildRow({ id: NEW_ROW_ID, name: '• 500 g penne\r\n\nFor the sauce:\n• 4 tomatoes\n• basil' });

    expect(splitSection([row, buildRow({ name: 'salt' })])).toMatchObject([
      { title: '', rows: [{ quantity: '500', name: 'penne' }] },
      { title: 'For the sauce', rows: [{ name: 'tomatoes' }, { id: row.id, name: 'basil' }, { name: 'salt' }] },
    ]);
  });

  it('gives the section id to the last section, whose line field keeps the focus', () => {
    expect(splitSection([], 'Dough:\n500 g flour\nSauce:\n4 tomatoes')).toMatchObject([
      { title: 'Dough' },
      { id: 'section', title: 'Sauce' },
    ]);
  });

  it('splits a list that is longer than one name may be', () => {
    const text = '200 g strong white bread flour, sifted\n'.repeat(30);
    expect(text.length).toBeGreaterThan(RECIPE_LIMITS.ingredientNameLength);

    expect(splitSection([], text)[0].rows).toHaveLength(30);
  });

  it.each([
    ['has a quantity', { quantity: '1', name: '2 egg omelette' }],
    ['has a range in words', { quantity: '2 to 3', name: '' }],
    ['has an unfinished quantity', { quantity: '1/', name: '' }],
    ['was entered before', { id: 'stored', name: '2 eggs' }],
    ['holds only bullets', { name: '-\n-' }],
    ['has more lines than a recipe has rows', { name: '2 eggs\n'.repeat(RECIPE_LIMITS.rowCount + 1) }],
    ['is too long to parse', { name: `2 eggs\n${'a'.repeat(MAX_RECIPE_TEXT_LENGTH)}` }],
  ])('keeps the fields of a row that %s', (_description, fields) => {
    expect(splitSection([buildRow({ id: NEW_ROW_ID, ...fields })])).toMatchObject([{ rows: [fields] }]);
  });
});
