import type { IdGenerator } from '@domain/ids/id-generator';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { parseIngredientList } from '@domain/recipe-text/parse-lists';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/recipe-text/text-limits';
import type { IngredientSectionContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { splitLines } from '@domain/text/split-lines';

import { convertIngredientToRow, isBlank } from './form-rows';
import { appendSections, type Sections } from './form-sections';
import type { FormSection, IngredientRow, RecipeForm } from './recipe-draft';

/** Returns no section for text that a recipe cannot hold. */
function parseTypedText(text: string): IngredientSectionContent[] {
  const lineCount = splitLines(text).filter((line) => line !== '').length;
  if (lineCount > RECIPE_LIMITS.rowCount || text.length > MAX_RECIPE_TEXT_LENGTH) return [];
  return lineCount > 1 ? parseIngredientList(text) : [{ title: null, ingredients: [parseIngredientLine(text)] }];
}

/** Returns what replaces `row`. The last row keeps its id, so that Return continues after a pasted list. */
function splitRow(row: IngredientRow, generateId: IdGenerator): Sections<IngredientRow> {
  const sections = [row.quantity, row.unit, row.note].every(isBlank) ? parseTypedText(row.name) : [];
  const lastIngredient = sections.at(-1)?.ingredients.at(-1);
  if (lastIngredient === undefined) return [{ id: generateId(), title: '', rows: [{ ...row, isNew: false }] }];

  return sections.map(({ title, ingredients }) => ({
    id: generateId(),
    title: title ?? '',
    rows: ingredients.map((ingredient) =>
      ingredient === lastIngredient
        ? convertIngredientToRow({ ...ingredient, note: ingredient.note ?? row.note }, row.id)
        : convertIngredientToRow(ingredient, generateId()),
    ),
  }));
}

function splitSection(section: FormSection<IngredientRow>, generateId: IdGenerator): Sections<IngredientRow> {
  const rowIndex = section.rows.findIndex(({ isNew, name }) => isNew && !isBlank(name));
  const row = section.rows[rowIndex];
  if (row === undefined) return [section];

  const sectionBefore = { ...section, rows: section.rows.slice(0, rowIndex) };
  const sectionAfter = { ...section, title: '', rows: section.rows.slice(rowIndex + 1) };
  return appendSections(appendSections([sectionBefore], splitRow(row, generateId)), [sectionAfter])
    .filter(({ title, rows }) => rows.length > 0 || !isBlank(title))
    .flatMap((newSection) => splitSection(newSection, generateId));
}

/** Splits the text typed into the name of each new, otherwise empty row into its fields. A list becomes several rows. */
export function splitTypedLines(form: RecipeForm, generateId: IdGenerator): RecipeForm {
  const ingredientSections = form.ingredientSections.flatMap((section) => splitSection(section, generateId));
  return { ...form, ingredientSections };
}
