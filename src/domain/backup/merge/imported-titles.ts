import { IMPORT_MARKS, type ImportMark } from '@domain/languages/import-marks';
import type { Recipe } from '@domain/recipes/recipe';
import { appendTitleSuffix } from '@domain/recipes/recipe-title';
import { foldText } from '@domain/text/fold-text';

const IMPORT_SUFFIXES = new RegExp(`(\\S)\\s*?(?: \\((?:${Object.values(IMPORT_MARKS).join('|')})(?: \\d+)?\\))+$`);

/** Returns `title` without the suffixes that imports have added. */
export function getBaseTitle(title: string): string {
  return title.replace(IMPORT_SUFFIXES, '$1');
}

/** Returns a function that reserves a title. A taken one gets " (imported)", then " (imported 2)" and so on. */
function createTitleAllocator(usedTitles: readonly string[], importMark: ImportMark): (title: string) => string {
  const usedKeys = new Set(usedTitles.map(foldText));
  // Counting resumes for each base title, so that many equal titles take linear time.
  const suffixCounts = new Map<string, number>();

  function addNextSuffix(baseTitle: string): string {
    const count = (suffixCounts.get(baseTitle) ?? 0) + 1;
    suffixCounts.set(baseTitle, count);
    return appendTitleSuffix(baseTitle, count === 1 ? ` (${importMark})` : ` (${importMark} ${count})`);
  }

  return (title) => {
    let candidate = title;
    while (usedKeys.has(foldText(candidate))) candidate = addNextSuffix(getBaseTitle(title));
    usedKeys.add(foldText(candidate));
    return candidate;
  };
}

/**
 * Gives each of `recipes` a title that no other recipe has. `storedRecipes` are those that stay in the notebook.
 * One of them keeps its title unless more than the import suffix has changed.
 */
export function assignUniqueTitles(
  recipes: readonly Recipe[],
  storedRecipes: readonly Pick<Recipe, 'id' | 'title'>[],
  importMark: ImportMark,
): Recipe[] {
  const keptTitlesById = new Map(storedRecipes.map(({ id, title }) => [id, title]));
  for (const { id, title } of recipes) {
    const storedTitle = keptTitlesById.get(id);
    if (storedTitle !== undefined && getBaseTitle(storedTitle) !== getBaseTitle(title)) keptTitlesById.delete(id);
  }
  const allocateTitle = createTitleAllocator([...keptTitlesById.values()], importMark);
  return recipes.map((recipe) => ({ ...recipe, title: keptTitlesById.get(recipe.id) ?? allocateTitle(recipe.title) }));
}
