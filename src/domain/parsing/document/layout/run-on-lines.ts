import type { Language } from '@domain/languages/language';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';
import { findDurations } from '@domain/parsing/step-text/find-durations';

import { createIngredientLines, splitAtSeparators, splitInlineSteps, splitItems } from './inline-lists';
import { hasOpenEnding } from './wrapped-lines';
import { isInstruction, mentionsFood } from '../lines/line-wording';
import { findHeadedPart } from '../lines/part-headings';
import { containsPhrase, listWords, countPhraseWords } from '../lines/phrases';
import { countWords, endsSentence, getMatchRatio, startsWithNumber } from '../lines/text-features';
import { parseTextLines, type TextLine } from '../lines/text-line';

const MAX_RUN_ON_LENGTH = 2_000;
const MAX_RUN_ON_LINE_COUNT = 3;
const MAX_ITEM_WORD_COUNT = 8;
const MIN_MEASURED_ITEM_COUNT = 2;
const MIN_UNMEASURED_ITEM_COUNT = 3;
const MIN_UNSEPARATED_ITEM_COUNT = 3;
const MIN_FOOD_RATIO = 0.7;

/** The end of a sentence, but not of an abbreviated unit as in "2 tbsp. oil", or a dash between clauses. */
const CLAUSE_BOUNDARY = /(?<=[.!?]) (?=[A-ZÀ-Þ])|(?<=[.!?])(?<!\d ?[a-z]{1,4}\.) |(?<=\D) [-–—] (?=\D)/;

/** The space between a word and a number, outside brackets. */
const SPACE_BEFORE_AMOUNT = /(?<=[a-zà-ÿ]{2}|\)) (?=[\d¼-¾])(?![^()]{0,100}\))/i;

/** Returns the offset in `clause` at which its ingredients start: after "Pancakes:" or "you need", or at a number. */
function findListOffset(clause: string, language: Language): number {
  const words = listWords(clause);
  const numberIndex = words.findIndex(({ kind }) => kind === 'number');
  const leadingWords = numberIndex === -1 ? words : words.slice(0, numberIndex);
  const colonOffset = clause.lastIndexOf(': ', words[numberIndex]?.start);
  if (colonOffset !== -1) return colonOffset + 2;
  const openerIndex = leadingWords.findLastIndex((_word, index) => countPhraseWords(words, 'listOpeners', index) > 0);
  if (openerIndex !== -1) return words[openerIndex + countPhraseWords(words, 'listOpeners', openerIndex)]?.start ?? 0;
  const [firstItem = ''] = clause.split(/, |\/|\d/, 1);
  const startsWithFood =
    /[,/]/.test(clause.charAt(firstItem.length)) && isItem(firstItem) && mentionsFood(firstItem, language);
  return startsWithFood ? 0 : (words[numberIndex]?.start ?? 0);
}

function isItem(text: string): boolean {
  if (countWords(text) > MAX_ITEM_WORD_COUNT || isInstruction(text) || findDurations(text).length > 0) return false;
  return startsWithNumber(text) || !containsPhrase(listWords(text), 'clauseWords');
}

/** Returns the lines of the first clause of `text` that enumerates ingredients, between those of the other text. */
function splitEnumeration(text: string, language: Language, acceptsUnmeasured: boolean): TextLine[] | null {
  const clauses = text.split(CLAUSE_BOUNDARY);
  for (const [index, clause] of clauses.entries()) {
    const offset = findListOffset(clause, language);
    const hasFood = (item: string): boolean => mentionsFood(item, language);
    const parts = splitItems(clause.slice(offset), (nextText) => isInstruction(nextText) || hasFood(nextText));
    const endIndex = parts.findIndex((part) => !isItem(part));
    const items = endIndex === -1 ? parts : parts.slice(0, endIndex);
    const foodItems = items.filter((item) => containsProduct(item) && hasFood(item));
    const lead = clause.slice(0, offset).replace(/\/ $/, '').trim();
    // "Pour la quiche il faut" starts with an English verb.
    const isCommand = isInstruction(lead) && !lead.endsWith(':') && !containsPhrase(listWords(lead), 'dishClosers');
    const isMeasured = foodItems.length > 0 && items.filter(startsWithNumber).length >= MIN_MEASURED_ITEM_COUNT;
    if (!isMeasured && (!acceptsUnmeasured || foodItems.length < MIN_UNMEASURED_ITEM_COUNT)) continue;

    const itemsEnd = items.reduce((end, item) => clause.indexOf(item, end) + item.length, offset);
    // "Mix 2 eggs and 100 g flour" is a step as well as the list.
    const stepText = isCommand ? clause : clause.slice(itemsEnd).replace(/^ ?[,;/]/, '');
    return [
      ...parseTextLines([...clauses.slice(0, index), isCommand ? '' : lead].join(' ')),
      ...createIngredientLines(items).map((line): TextLine => ({ ...line, role: 'ingredient' })),
      ...splitInlineSteps([stepText, ...clauses.slice(index + 1)].join(' ')),
    ];
  }
  return null;
}

/** Splits lines such as "Pancakes: 100 g flour, 2 eggs. Whisk and fry.", unless `lines` hold a list of ingredients. */
export function splitRunOnLines(lines: readonly TextLine[], language: Language): readonly TextLine[] {
  const itemLines: TextLine[] = [];
  const openLines = lines.filter(({ role }) => role === undefined);
  for (const line of openLines) {
    const [head = ''] = line.text.split(/[,(]/, 1);
    if (startsWithNumber(line.text) || (line !== openLines[0] && isItem(head) && mentionsFood(head, language)))
      itemLines.push(line);
    if (itemLines.length > MAX_RUN_ON_LINE_COUNT) return lines;
  }
  if (itemLines.filter(({ text }) => splitAtSeparators(text).length === 1).length > 1) return lines;
  const headingIndex = lines.findIndex((line) => findHeadedPart(line) === 'ingredient');

  let hasList = false;
  let isAmongSteps = false;
  return lines.flatMap((line, index) => {
    isAmongSteps ||= findHeadedPart(line) === 'step' || (hasList && isInstruction(line.text));
    const isProse = line.marker === null && line.role === undefined && line.text.length <= MAX_RUN_ON_LENGTH;
    if (isAmongSteps || index < headingIndex || !isProse) return line;
    // A title such as "Leek, potato and bacon soup" also enumerates foods.
    const canBeTitle = line === openLines[0] && openLines.length > 1 && !line.text.includes(':');
    const acceptsUnmeasured = !canBeTitle && itemLines.every((itemLine) => itemLine === line);
    const splitLines = splitEnumeration(line.text, language, acceptsUnmeasured);
    hasList ||= splitLines !== null;
    return splitLines ?? line;
  });
}

/** Splits "160 g pasta 1 onion 200 ml cream", a list that has lost its line breaks, before each amount. */
export function splitUnseparatedList(line: TextLine, language: Language): TextLine[] {
  const { text } = line;
  const canBeList =
    line.role === undefined && text.length <= MAX_RUN_ON_LENGTH && startsWithNumber(text) && !endsSentence(text);
  const items = canBeList ? text.split(SPACE_BEFORE_AMOUNT) : [];
  const isList =
    items.length >= MIN_UNSEPARATED_ITEM_COUNT &&
    !items.some(hasOpenEnding) &&
    getMatchRatio(items, (item) => mentionsFood(item, language)) >= MIN_FOOD_RATIO;
  return isList ? parseTextLines(items.map((item) => item + (containsProduct(item) ? '\n' : ' ')).join('')) : [line];
}
