import { MAX_RECIPE_TEXT_LENGTH } from '@domain/recipe-text/text-limits';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { generateId } from '@test/builders/recipe-builders';

import { createIngredientRow } from '../form-rows';
import type { IngredientRow } from '../recipe-draft';
import { createEmptyForm } from '../recipe-to-form';
import { splitTypedLines } from '../split-typed-lines';

const buildRow = (fields: Partial<IngredientRow>) => ({ ...createIngredientRow(generateId()), ...fields });

/** Returns the sections that one untitled section of `rows` becomes. */
function splitRows(...rows: IngredientRow[]) {
  const form = { ...createEmptyForm(generateId), ingredientSections: [{ id: 'section', title: '', rows }] };
  return splitTypedLines(form, generateId).ingredientSections;
}

describe('splitTypedLines', () => {
  it('fills each new row from its line, and keeps the ids', () => {
    const sections = splitRows(buildRow({ id: 'oil', name: '2-3 tbsp oil, for frying' }), buildRow({ name: '1 egg' }));

    const oilRow = { id: 'oil', quantity: '2–3', unit: 'tbsp', name: 'oil', note: 'for frying', isNew: false };
    expect(sections).toMatchObject([{ id: 'section', rows: [oilRow, { quantity: '1', name: 'egg' }] }]);
  });

  it('keeps the identity of the other rows', () => {
    const [storedRow, emptyRow] = [buildRow({ name: 'salt', isNew: false }), buildRow({})];

    const [{ rows }] = splitRows(storedRow, buildRow({ name: '1 egg' }), emptyRow);

    expect(rows[0]).toBe(storedRow);
    expect(rows[2]).toBe(emptyRow);
  });

  it('reads the bullets and headings of a pasted list, and gives its last row the id', () => {
    const row = buildRow({ name: '• 500 g penne\r\n\nFor the sauce:\n• 4 tomatoes\n• basil' });

    expect(splitRows(row, buildRow({ name: 'salt', isNew: false }))).toMatchObject([
      { id: 'section', rows: [{ quantity: '500', name: 'penne' }] },
      { title: 'For the sauce', rows: [{ name: 'tomatoes' }, { id: row.id, name: 'basil' }, { name: 'salt' }] },
    ]);
  });

  it('leaves no empty section before a list that starts with a heading', () => {
    expect(splitRows(buildRow({ name: 'Dough:\n500 g flour' }))).toMatchObject([{ title: 'Dough' }]);
  });

  it('splits a list that is longer than one name may be', () => {
    const name = '200 g strong white bread flour, sifted\n'.repeat(30);
    expect(name.length).toBeGreaterThan(RECIPE_LIMITS.ingredientNameLength);

    expect(splitRows(buildRow({ name }))[0].rows).toHaveLength(30);
  });

  it.each([
    ['has a quantity', { quantity: '1', name: '2 egg omelette' }],
    ['was entered before', { isNew: false, name: '2 eggs' }],
    ['holds only bullets', { name: '-\n-' }],
    ['has more lines than a recipe has rows', { name: '2 eggs\n'.repeat(RECIPE_LIMITS.rowCount + 1) }],
    ['is too long to parse', { name: `2 eggs\n${'a'.repeat(MAX_RECIPE_TEXT_LENGTH)}` }],
  ])('keeps the name of a row that %s', (_description, fields) => {
    expect(splitRows(buildRow(fields))).toMatchObject([{ rows: [fields] }]);
  });
});
