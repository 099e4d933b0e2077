import type { RecipeContent } from '@domain/recipes/recipe-content';

import { assembleRecipeContent } from '../assemble-recipe-content';
import { buildIngredientSections, buildStepSections } from '../build-sections';
import { joinWrappedSentences } from '../join-lines';
import { removeTrailingColon, removeTrailingEmoji } from '../text-features';
import { parseTextLine, type TextLine } from '../text-line';
import { assignParts, type LinesByPart } from './assign-parts';
import { extractFields } from './extract-fields';
import { findTitleLine } from './find-title';
import { splitFrontMatter } from './front-matter';
import { hasAmount, isInstruction } from './line-scores';
import { removePageLayout } from './page-layout';
import { type Block, splitIntoBlocks } from './part-headings';
import { moveRemarksToNotes } from './remarks';
import { selectFields } from './select-fields';

/** One measured line or one imperative sentence occurs in any message. */
const MIN_EVIDENCE_COUNT = 2;

function isRecipe(blocks: readonly Block[], { ingredients, steps }: LinesByPart): boolean {
  if (ingredients.length + steps.length === 0) return false;
  const evidenceCount =
    blocks.filter(({ part }) => part === 'ingredients' || part === 'steps').length +
    ingredients.filter(({ text }) => hasAmount(text)).length +
    steps.filter(({ text }) => isInstruction(text)).length;
  const hasList = ingredients.length > 2 || steps.some(({ marker }) => marker === 'number');
  return evidenceCount + Number(hasList) >= MIN_EVIDENCE_COUNT;
}

function formatProse(lines: readonly TextLine[]): string {
  return joinWrappedSentences(lines)
    .map((line) => line.textWithMarker)
    .join('\n');
}

/** Parses a recipe in any layout from the result of `splitLines`. Returns null if `rawLines` hold no recipe. */
export function parseFreeText(rawLines: readonly string[]): { content: RecipeContent; tagNames: string[] } | null {
  const frontMatter = splitFrontMatter(rawLines);
  const hasTitle = frontMatter.fields.some(({ name }) => name === 'title');
  const blocks = splitIntoBlocks(removePageLayout(frontMatter.bodyLines.flatMap((line) => parseTextLine(line) ?? [])));
  const { fields, linesByPart } = extractFields(assignParts(blocks, hasTitle), frontMatter.fields);
  if (!isRecipe(blocks, linesByPart)) return null;

  const { introduction, ingredients, steps, notes } = moveRemarksToNotes(linesByPart);
  const titleField = fields.find(({ name }) => name === 'title');
  const titleLine = titleField
    ? introduction.find(({ text }) => text === titleField.value)
    : findTitleLine(introduction);
  const { rawFields, tagNames } = selectFields(
    fields,
    titleLine && removeTrailingColon(removeTrailingEmoji(titleLine.text)),
  );
  const description = `${rawFields.description ?? ''}\n${formatProse(introduction.filter((line) => line !== titleLine))}`;

  const content = assembleRecipeContent(
    { ...rawFields, description, notes: formatProse(notes) },
    { ingredientSections: buildIngredientSections(ingredients), stepSections: buildStepSections(steps) },
  );
  return { content, tagNames };
}
