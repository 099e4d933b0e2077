import upperFirst from 'lodash/upperFirst';

import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';

import { getFields } from '../lines/fields';
import { getWords, MAX_SAMPLE_LENGTH } from '../lines/line-tokens';
import { isAmountCell, isControl, isInstruction } from '../lines/line-wording';
import { canBePartHeading, findHeadedPart, matchPartHeading, type Part } from '../lines/part-headings';
import { endsWithWord, isPhrase, listWords, startsWithPhrase } from '../lines/phrases';
import { splitSentences, startsWithLowerCase, startsWithNumber } from '../lines/text-features';
import { assertLineCount, assertTextSize } from '../lines/text-limits';
import { createHeadingLine, createTextLine, parseTextLine, parseTextLines, type TextLine } from '../lines/text-line';

/** A comma or semicolon outside brackets and numbers. */
const ITEM_SEPARATOR = /[,;] (?![^()]{0,100}\))/;
/** Slashes outside brackets. The second kind is also outside fractions and web addresses. */
const SPACED_SLASH = / \/ (?![^()]{0,100}\))/;
const UNSPACED_SLASH = /(?<!:\/\S{0,100}|\d(?=\/\d))\/(?!\/|[^()]{0,100}\))/;
/** The space before "2." or "2)", or before a sentence that starts with a word and a number, such as "Step 2". */
const SPACE_BEFORE_NUMBER = /(?<=[.!]) (?=\S{1,12} \d{1,2}[.:]? \D)| (?=\d{1,2}[.)] \D)/;
/** The gap before a label such as "Method:" that follows a sentence, an emoji or a dash. */
const GAP_BEFORE_LABEL = /(?:(?<=[.!\udc00-\udfff\ufe0f])| [–-]) (?=([^\s:]{1,20}) ?:)/g;
/** What may follow a heading's words. Groups: a qualifier, and the content after a colon or a dash. */
const HEADING_SUFFIX = /^([^:：]{0,60}?)(?:(?: ?[:：]-?| [-–—](?= |$)) ?(.*))?$/;
/** Groups: a short label, and the text after its colon. */
const LABELLED_LIST = /^([^:\d]{1,30}): (.+)$/;
const SECTION_HEADING_LEVEL = 6;

/** Returns the items between the slashes of `text`. The two amounts of "200 g / 7 oz flour" are one item. */
function splitAtSlashes(text: string, isSpaced: boolean): string[] {
  const parts = text.split(isSpaced ? SPACED_SLASH : UNSPACED_SLASH).map((part) => part.trim());
  assertLineCount(parts.length);
  const items: string[][] = [];
  parts.forEach((part, index) => {
    const isSameItem =
      index > 0 && (isAmountCell(parts[index - 1] ?? '') || (index === parts.length - 1 && isAmountCell(part)));
    if (isSameItem) items.at(-1)?.push(part);
    else items.push([part]);
  });
  return items.map((itemParts) => itemParts.join(isSpaced ? ' / ' : '/'));
}

/** Splits `text` at slashes if they, and not commas, divide its items. Those of "2 tbsp oil/butter/ghee" offer a choice. */
export function splitAtSeparators(text: string): string[] {
  const isSpaced = SPACED_SLASH.test(text);
  const items = splitAtSlashes(text, isSpaced);
  const amountCount = items.filter(startsWithNumber).length;
  const canBeList = amountCount > 1 || (items.length > 2 && (isSpaced || amountCount === 0));
  const commaItems = items.flatMap((item) => item.split(ITEM_SEPARATOR).slice(1));
  const hasFewCommas = (): boolean => commaItems.filter(containsProduct).length < (isSpaced ? items.length - 1 : 1);
  return canBeList && hasFewCommas() ? items : text.split(ITEM_SEPARATOR);
}

/** Splits `text` at its separators, and at each "and" for which `startsItem` accepts the text after it. */
export function splitItems(text: string, startsItem: (text: string) => boolean): string[] {
  return splitAtSeparators(text).flatMap((part) => {
    const items: string[] = [];
    let start = 0;
    for (const word of listWords(part)) {
      const nextText = part.slice(word.end + 1, word.end + MAX_SAMPLE_LENGTH);
      if (!isPhrase([word], 'conjunctions') || part[word.end] !== ' ' || (word.start > 0 && !startsItem(nextText)))
        continue;
      items.push(part.slice(start, word.start).trim());
      start = word.end + 1;
    }
    return [...items, part.slice(start)].filter((item) => item !== '');
  });
}

/** Returns a line for each of `items`, except that a preparation such as "chopped" stays with its ingredient. */
export function createIngredientLines(items: readonly string[]): TextLine[] {
  const listText = items
    .map((item, index) => (index === 0 || containsProduct(item) ? `\n${item}` : `, ${item}`))
    .join('');
  assertTextSize(listText);
  return parseTextLines(listText.replace(/\.$/, ''));
}

/** Splits "1. Mix. 2. Bake." into two lines. A number out of sequence, as in "gas mark 6. Bake", starts no line. */
function splitNumberedSteps(text: string): TextLine[] {
  let stepCount = 0;
  let stepLabel = '';
  const items = text.split(SPACE_BEFORE_NUMBER).map((part) => {
    const item = stepLabel + part;
    stepLabel = isPhrase(listWords(item), 'stepLabels') ? `${item} ` : '';
    if (stepLabel !== '') return '';
    if (parseTextLine(item)?.markerValue !== stepCount + 1) return ` ${item}`;
    stepCount++;
    return `\n${item}`;
  });
  return parseTextLines(`${items.join('')} ${stepLabel}`.trim());
}

/** Splits steps at their numbers, or at slashes between commands. "Grill / fry the fish" is one step. */
export function splitInlineSteps(text: string): TextLine[] {
  const [firstPart, ...otherParts] = text.split(SPACED_SLASH);
  assertLineCount(otherParts.length);
  const commands = otherParts.filter(isInstruction);
  if (commands.length < 2 && commands.every(startsWithLowerCase)) return splitNumberedSteps(text);
  return parseTextLines(firstPart + otherParts.map((part) => (isInstruction(part) ? '\n' : ' / ') + part).join(''));
}

/** Splits "2 eggs, 1 onion, chopped and 50 g cheese" into three lines. */
export function splitInlineIngredients(text: string): TextLine[] {
  return createIngredientLines(splitItems(text, (nextText) => /^\d+ ?[a-z]/i.test(nextText)));
}

function splitContent(part: Part, content: string): TextLine[] {
  if (part === 'ingredient') return splitInlineIngredients(content);
  return part === 'step' ? splitInlineSteps(content) : parseTextLines(content);
}

/** Returns "serves 4" or "1x2x3x" as a line, "for the sauce" as a heading, and null for the rest of a sentence. */
function convertQualifier(rawQualifier: string, isCommand: boolean): TextLine[] | null {
  const qualifier = rawQualifier.replace(/^ ?[(（]?|[)）]$/g, '');
  const line = createTextLine(qualifier);
  const words = getWords(line);
  // The count of "Ingredients for" is in a box of its own.
  if (words.length === 0 || isPhrase(words, 'purposeWords')) return [];
  if (getFields(line).length > 0 || isControl(line)) return isCommand ? null : [line];
  const isPurpose = startsWithPhrase(words, 'purposeWords') && !/[.,]/.test(qualifier) && !isCommand;
  const isBracketed = /^ ?[(（].*[)）]$/.test(rawQualifier);
  return isPurpose || isBracketed ? [createHeadingLine(upperFirst(qualifier), SECTION_HEADING_LEVEL)] : null;
}

/** Splits "Ingredients (serves 4): 2 eggs, salt" into the heading, its qualifier and the items of its list. */
function splitAfterHeading(line: TextLine): TextLine[] {
  const words = getWords(line);
  const heading = canBePartHeading(line) ? matchPartHeading(words) : null;
  if (heading === null || heading.endIndex === words.length || getFields(line).length > 0) return [line];

  const { value: part, endIndex: wordCount } = heading;
  const text = line.text.slice(0, words[wordCount - 1]?.end);
  const [, qualifier, content = ''] = HEADING_SUFFIX.exec(line.text.slice(text.length)) ?? [];
  // "Storage: 3 days" says nothing about the lines after it.
  if (qualifier === undefined || part === 'tip' || part === 'aside' || (part === 'note' && content !== ''))
    return [line];
  const qualifierLines = convertQualifier(qualifier, isPhrase(words.slice(0, wordCount), 'cookingVerbs'));
  if (qualifierLines === null) return [line];
  return [{ ...line, text, textWithMarker: text }, ...qualifierLines, ...splitContent(part, content)];
}

/** Splits "Marinade: 2 tbsp yoghurt, 1 lemon" into a heading and its ingredients. */
function splitAfterSectionName(line: TextLine): TextLine[] {
  const [, name, content = ''] = (line.marker !== 'number' && LABELLED_LIST.exec(line.text)) || [];
  if (name === undefined) return [line];
  const words = listWords(name);
  const namesSection =
    startsWithPhrase(words, 'purposeWords') ||
    endsWithWord(words, 'sectionNouns') ||
    endsWithWord(words, 'componentNouns');
  const items = namesSection && splitSentences(content).length === 1 ? splitInlineIngredients(content) : [];
  const isList =
    items.filter(({ text }) => startsWithNumber(text)).length > 1 && !items.some(({ text }) => isInstruction(text));
  return isList ? [createHeadingLine(name, SECTION_HEADING_LEVEL), ...items] : [line];
}

/** Restores the line breaks of "• 2 eggs • salt" and of "Omelette - Ingredients: 2 eggs. Method: Fry." */
function restoreLineBreaks(line: TextLine): TextLine[] {
  const { textWithMarker, marker } = line;
  const text = textWithMarker.startsWith('•')
    ? textWithMarker.replace(/(?!^)•/g, '\n•')
    : textWithMarker.replace(GAP_BEFORE_LABEL, (gap, label: string) => {
        const part = marker === null ? findHeadedPart(createTextLine(label)) : null;
        return part === 'ingredient' || part === 'step' ? '\n' : gap;
      });
  if (text === textWithMarker) return [line];
  assertTextSize(text);
  return parseTextLines(text);
}

/** Gives each heading, and each item of a list that `line` holds, a line of its own. */
export function splitInlineLists(line: TextLine): TextLine[] {
  return line.role === undefined
    ? restoreLineBreaks(line).flatMap(splitAfterHeading).flatMap(splitAfterSectionName)
    : [line];
}
