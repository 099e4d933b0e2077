import type { FormSection, IngredientRow, RecipeForm } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { DecimalMark } from '@domain/measures/format-quantity';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/parsing/document/lines/text-limits';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { parseQuantityField } from '@domain/parsing/tokens/parse-quantity';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import type { IngredientSectionContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { parseIngredientList } from '@domain/recipes/text/parse-lists';
import { countNonBlankLines } from '@domain/text/split-lines';

import { convertIngredientToRow, createIngredientRow, isBlank, isIngredientRowEmpty } from './form-rows';
import { appendSections, type Sections } from './form-sections';

const LETTER = new RegExp(String.raw`\p{L}`, 'u');

/** Returns no section for text that a recipe cannot hold. */
function parseTypedText(text: string): readonly IngredientSectionContent[] {
  const lineCount = countNonBlankLines(text);
  if (lineCount > RECIPE_LIMITS.rowCount || text.length > MAX_RECIPE_TEXT_LENGTH) return [];
  return lineCount > 1 ? parseIngredientList(text) : [{ title: null, ingredients: [parseIngredientLine(text)] }];
}

function isQuantity(text: string): boolean {
  const result = parseQuantityField(text, '');
  return !('errorCode' in result) || result.errorCode !== 'invalid';
}

/** Moves the unit of a quantity such as "200 g" into an empty unit field. */
function splitUnit(row: IngredientRow): IngredientRow {
  const unitIndex = row.quantity.search(LETTER);
  if (unitIndex < 1 || !isBlank(row.unit)) return row;
  const quantity = row.quantity.slice(0, unitIndex).trim();
  const unit = row.quantity.slice(unitIndex).trim();
  return findUnit(unit) && isQuantity(quantity) ? { ...row, quantity, unit } : row;
}

/** Returns whether a whole line, and not only an amount, was typed into the quantity of `row`. */
export function hasLineInQuantity(row: IngredientRow): boolean {
  const { quantity, unit, name } = splitUnit(row);
  return isBlank(unit) && isBlank(name) && LETTER.test(quantity) && !isQuantity(quantity);
}

/** Returns the whole line that is the only text of `row`, or null. */
function findTypedLine(row: IngredientRow, newRowIds: readonly string[]): string | null {
  if (!isBlank(row.note)) return null;
  if (hasLineInQuantity(row)) return row.quantity;
  return newRowIds.includes(row.id) && isBlank(row.quantity + row.unit) && !isBlank(row.name) ? row.name : null;
}

/** Returns what replaces `row`. The last row keeps its id, so that Return continues after a pasted list. */
function splitRow(
  row: IngredientRow,
  line: string | null,
  generateId: IdGenerator,
  decimalMark: DecimalMark,
): Sections<IngredientRow> {
  const sections = line === null ? [] : parseTypedText(line);
  const lastIngredient = sections.at(-1)?.ingredients.at(-1);
  if (lastIngredient === undefined) return [{ id: generateId(), title: '', rows: [splitUnit(row)] }];

  return sections.map(({ title, ingredients }) => ({
    id: generateId(),
    title: title ?? '',
    rows: ingredients.map((ingredient) =>
      convertIngredientToRow(ingredient, ingredient === lastIngredient ? row.id : generateId(), decimalMark),
    ),
  }));
}

function splitSection(
  { pendingLine = '', ...section }: FormSection<IngredientRow>,
  newRowIds: readonly string[],
  generateId: IdGenerator,
  decimalMark: DecimalMark,
): Sections<IngredientRow> {
  const pendingRows = isBlank(pendingLine) ? [] : [{ ...createIngredientRow(generateId()), name: pendingLine }];
  const keptRows = section.rows.filter((row) => pendingRows.length === 0 || !isIngredientRowEmpty(row));
  const sections = [
    ...keptRows.map((row) => splitRow(row, findTypedLine(row, newRowIds), generateId, decimalMark)),
    ...pendingRows.map((row) => splitRow(row, row.name, generateId, decimalMark)),
  ]
    .reduce(appendSections, [{ id: generateId(), title: section.title, rows: [] }])
    .filter(({ title, rows }) => rows.length > 0 || !isBlank(title));
  // The last section keeps the id, so that its line field keeps the focus.
  return sections.map((newSection) =>
    newSection === sections.at(-1) ? { ...newSection, id: section.id } : newSection,
  );
}

function hasTypedText({ pendingLine = '', rows }: FormSection<IngredientRow>, newRowIds: readonly string[]): boolean {
  return !isBlank(pendingLine) || rows.some((row) => findTypedLine(row, newRowIds) !== null || splitUnit(row) !== row);
}

/**
 * Splits into fields each whole line that is in a section's `pendingLine`, in a quantity, or in the name of a row of
 * `newRowIds`. A list becomes several rows. Returns `form` itself if it has no such line.
 */
export function splitTypedLines(
  form: RecipeForm,
  newRowIds: readonly string[],
  generateId: IdGenerator,
  decimalMark: DecimalMark,
): RecipeForm {
  const typedSections = form.ingredientSections.filter((section) => hasTypedText(section, newRowIds));
  if (typedSections.length === 0) return form;
  const ingredientSections = form.ingredientSections.flatMap((section) =>
    typedSections.includes(section) ? splitSection(section, newRowIds, generateId, decimalMark) : section,
  );
  return { ...form, ingredientSections };
}
