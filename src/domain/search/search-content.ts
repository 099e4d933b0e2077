import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { listIngredients, listSteps, type Recipe } from '@domain/recipes/recipe';
import { foldText } from '@domain/text/fold-text';

const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;

export const KIND_SEPARATOR = '\f';

/** In the order in which they explain a match. */
export const TEXT_FIELD_KINDS = ['section', 'cookingNote', 'description', 'step', 'notes', 'source'] as const;
export const FIELD_KINDS = ['title', 'ingredient', ...TEXT_FIELD_KINDS] as const;

export type FieldKind = (typeof FIELD_KINDS)[number];

/** The fields of a recipe that a search reads, apart from its tags. */
export type FieldsByKind = Readonly<Record<FieldKind, readonly (IngredientContent | string | null)[]>>;

export interface IngredientList {
  /** The id of the recipe. */
  readonly id: string;
  readonly ingredients: readonly IngredientContent[];
}

/** The parts of a recipe that may name an avoided food. */
export interface SearchContent extends IngredientList {
  readonly steps: readonly string[];
}

/** The folded text that a search scans. */
interface SearchColumns {
  /** One ingredient a line, without punctuation and with a space on both sides of every word. */
  readonly ingredientText: string;
  /** The distinct words of all fields, with their punctuation. That is less than half of the text. */
  readonly searchText: string;
}

export function getFieldsByKind(recipe: Recipe): FieldsByKind {
  return {
    title: [recipe.title],
    ingredient: listIngredients(recipe),
    section: [...recipe.ingredientSections, ...recipe.stepSections].map(({ title }) => title),
    cookingNote: recipe.cookingLog.map(({ note }) => note),
    description: [recipe.description],
    step: listSteps(recipe).map(({ text }) => text),
    notes: [recipe.notes],
    source: [recipe.source],
  };
}

export function joinIngredientWords({ unit, name, note }: IngredientContent): string {
  return `${unit === null ? '' : `${unit} `}${name}${note === null ? '' : `, ${note}`}`;
}

function convertToLine(field: IngredientContent | string | null): string {
  if (field === null) return '';
  return (typeof field === 'string' ? field : joinIngredientWords(field)).replaceAll('\n', ' ');
}

/** Returns one folded line for each field, and `KIND_SEPARATOR` between the lines of each of `FIELD_KINDS`. */
export function foldFields(fieldsByKind: FieldsByKind): string {
  return FIELD_KINDS.map((kind) =>
    foldText(` ${fieldsByKind[kind].map(convertToLine).join(' \n ')} `).replaceAll(KIND_SEPARATOR, ' '),
  ).join(KIND_SEPARATOR);
}

/** `foldedText` is a result of `foldFields`. */
export function buildSearchColumns(foldedText: string): SearchColumns {
  const [, ingredientLines = ''] = foldedText.split(KIND_SEPARATOR);
  return {
    ingredientText: ingredientLines.replace(ASCII_PUNCTUATION, ' '),
    searchText: [...new Set(foldedText.split(' '))].join('\n'),
  };
}
