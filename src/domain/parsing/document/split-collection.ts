import once from 'lodash/once';

import { SHARED_TEXT_LABELS } from '@domain/languages/shared-text-labels';
import { splitLines } from '@domain/text/split-lines';

import { parseMarkup } from './layout/parse-markup';
import { getFields } from './lines/fields';
import { getWords } from './lines/line-tokens';
import { findHeadedPart, matchPartHeading } from './lines/part-headings';
import { containsPhrase, endsWithWord, isPhrase, listWords, startsWithPhrase } from './lines/phrases';
import { assertLineCount } from './lines/text-limits';
import type { TextLine } from './lines/text-line';
import { buildDocument, classifyLines, type RecipeDocument } from './read-document';
import { type AssignedLine, hasEvidence } from './roles/analysed-line';
import { canBeTitle } from './roles/find-title';

/** A run of lines that may be one recipe. It is classified once, on first use. */
export interface Chunk {
  readonly lines: readonly TextLine[];
  readonly getAssignedLines: () => readonly AssignedLine[];
  readonly getDocument: () => RecipeDocument;
}

const TITLE_LEVELS = [1, 2, 3];
/** Fewer subheadings with lists of their own are the components of one dish. */
const MIN_SUBHEADED_RECIPE_COUNT = 4;
/** A horizontal rule that no subheading follows. */
const RULE = /^[-=*_]{3,200}\n(?!\n*##)/m;
const FRONT_MATTER = /^(?=---\n[a-z_]+:)/m;
/** Its fences are no rules between recipes. */
const LEADING_FRONT_MATTER = /^---\n[a-z_]+:[^]{0,2000}?\n---\n/;
const SIGNATURES = Object.values(SHARED_TEXT_LABELS).map(({ signature }) => signature);
const SIGNATURE_LINE = new RegExp(`^(?:${SIGNATURES.join('|')})\\n+(?=.)`, 'm');

export function createChunk(lines: readonly TextLine[]): Chunk {
  const getAssignedLines = once(() => classifyLines(lines));
  return { lines, getAssignedLines, getDocument: once(() => buildDocument(getAssignedLines())) };
}

function splitAt(lines: readonly TextLine[], startIndexes: readonly number[]): Chunk[] {
  return [0, ...startIndexes].map((startIndex, index) => createChunk(lines.slice(startIndex, startIndexes[index])));
}

function hasHeading({ getAssignedLines }: Chunk, name: 'ingredientsHeading' | 'stepsHeading'): boolean {
  return getAssignedLines().some((line) => hasEvidence(line, name));
}

function startsRecipe(chunk: Chunk): boolean {
  const { lines, isRecipe } = chunk.getDocument();
  const hasTitle = lines[0]?.role === 'field' || lines.some(({ role }) => role === 'title');
  return hasTitle && (isRecipe || hasHeading(chunk, 'stepsHeading'));
}

function isWholeRecipe(chunk: Chunk): boolean {
  const { lines, isRecipe } = chunk.getDocument();
  return (
    isRecipe &&
    startsRecipe(chunk) &&
    (hasHeading(chunk, 'ingredientsHeading') || lines.some(({ role }) => role === 'step'))
  );
}

/**
 * Joins each of `chunks` that is no recipe to the one before it, or to the first recipe as left out. Returns no recipes
 * if only the last has steps, because the others are then the sections of its ingredients.
 */
function mergeIntoRecipes(chunks: readonly Chunk[]): Chunk[] {
  assertLineCount(chunks.length);
  if (!chunks.slice(0, -1).some(isWholeRecipe)) return [];
  const startIndexes = chunks.flatMap((chunk, index) => (startsRecipe(chunk) ? index : []));
  const preface = chunks.slice(0, startIndexes[0]);
  if (preface.some((chunk) => chunk.getDocument().isRecipe)) return [];
  const prefaceLines = preface.flatMap(({ lines }) => lines.map((line): TextLine => ({ ...line, role: 'leftOut' })));
  return startIndexes.flatMap((startIndex, index) => {
    const [chunk, ...otherChunks] = chunks.slice(startIndex, startIndexes[index + 1]);
    const otherLines = [...otherChunks.flatMap(({ lines }) => lines), ...(index === 0 ? prefaceLines : [])];
    if (chunk === undefined) return [];
    return otherLines.length === 0 ? chunk : createChunk([...chunk.lines, ...otherLines]);
  });
}

function splitAtPattern(text: string, pattern: RegExp): Chunk[] {
  const [frontMatter = ''] = LEADING_FRONT_MATTER.exec(text) ?? [];
  const [firstText, ...otherTexts] = text.slice(frontMatter.length).split(pattern);
  if (otherTexts.length === 0) return [];
  return mergeIntoRecipes([frontMatter + firstText, ...otherTexts].map(parseMarkup).map(createChunk));
}

function isTitleHeading({ marker, markerValue, text }: TextLine, maxLevel: number): boolean {
  if (marker !== 'heading' || markerValue > maxLevel) return false;
  const words = listWords(text);
  const namesSection = startsWithPhrase(words, 'purposeWords') || isPhrase(words, 'sectionNouns');
  return !namesSection && matchPartHeading(words)?.endIndex !== words.length;
}

function isFrontMatterTitle(line: TextLine): boolean {
  return line.role === 'field' && getFields(line).some(({ name }) => name === 'title');
}

/** Splits at the level of Markdown headings that titles the recipes. Below names of dishes, it must find twice as many. */
function splitAtHeadings(lines: readonly TextLine[]): Chunk[] {
  return TITLE_LEVELS.reduce<Chunk[]>((bestRecipes, level) => {
    const titleIndexes = lines.flatMap((line, index) => (isTitleHeading(line, level) ? index : []));
    const parents = lines.filter((line) => isTitleHeading(line, level - 1));
    // The headings below "Ingredients" name its sections.
    const isWithinPart = lines.some(
      (line) => line.marker === 'heading' && line.markerValue < level && findHeadedPart(line) === 'ingredient',
    );
    if (isWithinPart || titleIndexes.length - parents.length < 2) return bestRecipes;
    const recipes = mergeIntoRecipes(splitAt(lines, titleIndexes));
    const hasChapters = [...parents, ...lines.filter((line) => level > 1 && isFrontMatterTitle(line))].every(
      (line) => containsPhrase(getWords(line), 'collectionNouns') || isPhrase(getWords(line), 'chapterNouns'),
    );
    const minRecipeCount = hasChapters
      ? bestRecipes.length + 1
      : Math.max(MIN_SUBHEADED_RECIPE_COUNT, 2 * bestRecipes.length);
    return recipes.length >= minRecipeCount ? recipes : bestRecipes;
  }, []);
}

/** "Lemon sauce" may be part of the recipe above it, unlike "Leek soup". */
function canBeComponent(line: AssignedLine): boolean {
  const isDish = line.words.length > 1 && endsWithWord(line.words, 'dishNouns');
  return hasEvidence(line, 'sectionPhrase', 'sectionNoun', 'colon') || (hasEvidence(line, 'componentNoun') && !isDish);
}

/** Returns the index in `lines`, which lead from a step to an ingredient, of a name that is not a component's, or -1. */
function findNextTitle(lines: readonly AssignedLine[]): number {
  const hasOwnHeader = lines.some(({ headedPart, insertion }) => headedPart === 'ingredient' || insertion === 'field');
  const isTitle = (line: AssignedLine): boolean => {
    if (line.fields.some(({ name }) => name === 'title')) return true;
    if (line.insertion !== null || line.line.marker === 'heading') return false;
    if (!canBeTitle(line) || hasEvidence(line, 'sentence', 'manyWords')) return false;
    return hasOwnHeader
      ? !isPhrase(line.words, 'sectionNouns')
      : !canBeComponent(line) && !hasEvidence(line, 'clause', 'timing');
  };
  const headingIndex = lines.findIndex(({ headedPart }) => headedPart === 'ingredient');
  return lines.slice(0, headingIndex === -1 ? undefined : headingIndex).findLastIndex(isTitle);
}

/** Splits text without markup where a title and further ingredients follow the steps. */
function splitAtTitles(lines: readonly AssignedLine[]): Chunk[] {
  const firstIngredientIndex = lines.findIndex(({ role }) => role === 'ingredient');
  const titleIndexes: number[] = [];
  let stepsIndex: number | null = null;
  lines.forEach((line, index) => {
    if (index < firstIngredientIndex) return;
    if (line.role === 'step') stepsIndex ??= index + 1;
    if (line.role !== 'ingredient' || stepsIndex === null) return;
    const titleOffset = findNextTitle(lines.slice(stepsIndex, index));
    if (titleOffset !== -1) titleIndexes.push(stepsIndex + titleOffset);
    stepsIndex = null;
  });
  // A recipe that names its first component continues with others.
  const nameIndex = lines
    .slice(0, firstIngredientIndex)
    .findIndex(({ role, headedPart }) => role === 'heading' && headedPart === null);
  const [headingIndex = -1, laterHeadingIndex] = lines.flatMap(({ headedPart }, index) =>
    headedPart === 'ingredient' ? index : [],
  );
  const hasComponents = nameIndex !== -1 && (laterHeadingIndex === undefined || nameIndex < headingIndex);
  if (hasComponents || titleIndexes.length === 0) return [];
  const textLines = lines.map(({ line }) => line);
  return mergeIntoRecipes(splitAt(textLines, titleIndexes));
}

/**
 * Returns a chunk for each recipe in `text`, or `wholeChunk`, which holds all of its lines, if it is one recipe. Recipes
 * are divided by front matter, signatures, headings, rules or only their titles. Throws `LimitExceededError` if one
 * exceeds the limit of `assertLineCount`.
 */
export function splitCollection(text: string, wholeChunk: Chunk): Chunk[] {
  const cleanedText = splitLines(text).join('\n');
  const splitters = [
    () => splitAtPattern(cleanedText, FRONT_MATTER),
    () => splitAtPattern(cleanedText, SIGNATURE_LINE),
    () => splitAtHeadings(wholeChunk.lines),
    () => splitAtPattern(cleanedText, RULE),
    () => splitAtTitles(wholeChunk.getAssignedLines()),
  ];
  for (const split of splitters) {
    const recipes = split();
    if (recipes.length > 1) return recipes;
  }
  return [wholeChunk];
}
