import type { Language } from '@domain/languages/language';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';

import { isPlainLine, joinLines } from './join-lines';
import { getWords } from '../lines/line-tokens';
import { isInstruction, listFoods } from '../lines/line-wording';
import { endsWithWord, isPhrase, listWords, startsWithPhrase } from '../lines/phrases';
import {
  endsSentence,
  isTitleCase,
  removeParentheses,
  splitSentences,
  startsWithLowerCase,
  startsWithNumber,
} from '../lines/text-features';
import { hasPlainBullet, type TextLine } from '../lines/text-line';

interface Layout {
  readonly language: Language;
  /** The length of the longest line of a text that is set in a column, as on a book's page. Otherwise `Infinity`. */
  readonly columnWidth: number;
}

/** The range of line lengths at which editors and mail programs wrap text. */
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 130;
const MAX_COLUMN_WIDTH = 80;
/** In a proportional font, full lines differ in their number of characters. */
const MIN_FULL_LINE_RATIO = 0.85;
const MIN_BROKEN_SENTENCE_COUNT = 2;
const MAX_ENDING_LENGTH = 30;

/** A number, or brackets other than those that open a sentence, as in "(Optional) Add an egg". */
const CASELESS_CONTINUATION = new RegExp(String.raw`^\d|^\((?![^()]*\) \p{Lu})`, 'u');

/** Returns true when `text` cannot end where it does. "Chopped finely" can, unlike "peeled and finely". */
export function hasOpenEnding(text: string): boolean {
  const ending = text.slice(-MAX_ENDING_LENGTH);
  const words = listWords(ending);
  const [previousWord, lastWord] = [words.at(-2), words.at(-1)];
  if (lastWord?.end !== ending.length) return /[(&]$|[a-zà-ÿß]-$/.test(ending);
  if (previousWord?.kind !== 'word' || !startsWithLowerCase(lastWord.text)) return false;
  return (
    endsWithWord(words, 'connectors') ||
    endsWithWord(words, 'partitives') ||
    (endsWithWord(words, 'instructionOpeners') && isPhrase([previousWord], 'conjunctions'))
  );
}

function hasSentenceEnd(text: string): boolean {
  return endsSentence(text) || splitSentences(text).length > 1;
}

function measureColumnWidth(lines: readonly TextLine[]): number {
  const width = Math.max(...lines.map(({ text }) => text.length));
  if (width > MAX_COLUMN_WIDTH) return Infinity;
  const continuations = lines.filter(({ text }, index) => {
    const previousText = lines[index - 1]?.text ?? '';
    if (!startsWithLowerCase(text) || endsSentence(previousText)) return false;
    return hasOpenEnding(previousText) || (hasSentenceEnd(text) && !isInstruction(text));
  });
  return continuations.length >= MIN_BROKEN_SENTENCE_COUNT ? width : Infinity;
}

/** Returns true if the first word of `line` had no room at the end of `previousLine`. */
function overflowsColumn(line: TextLine, previousLine: TextLine, { columnWidth }: Layout): boolean {
  const [firstWord = ''] = line.text.split(' ', 1);
  return previousLine.text.length + firstWord.length >= columnWidth * MIN_FULL_LINE_RATIO;
}

function continuesIngredient(line: TextLine, previousLine: TextLine, layout: Layout): boolean {
  const isBracketed = removeParentheses(line.text) === '';
  if (!(isBracketed || startsWithLowerCase(line.text))) return false;
  const namesSection = startsWithPhrase(getWords(line), 'sectionOpeners') || isPhrase(getWords(line), 'sectionNouns');
  // A page may put "sliced" or "(contains milk)" in a box of its own.
  if (!containsProduct(line.text) && (isBracketed || !namesSection)) return true;
  if (layout.columnWidth === Infinity) return false;
  const breakIndex = getWords(previousLine).length;
  const foods = listFoods([...getWords(previousLine), ...getWords(line)], layout.language);
  const nextFood = foods.find(({ endIndex }) => endIndex > breakIndex);
  if (nextFood === undefined) return overflowsColumn(line, previousLine, layout);
  // The food's name is divided, or `previousLine` has none of its own.
  return nextFood.startIndex < breakIndex || nextFood === foods[0];
}

function continuesSentence({ text }: TextLine, firstLine: TextLine, layout: Layout): boolean {
  // From an author who types no capitals, only a full stop shows that a line completes a sentence.
  if (startsWithLowerCase(firstLine.text))
    return startsWithLowerCase(text) && endsSentence(text) && !isInstruction(text);
  if (!startsWithLowerCase(text)) return hasSentenceEnd(text) && !isTitleCase(removeParentheses(firstLine.text));
  return (
    hasSentenceEnd(text) ||
    text.length >= MIN_WRAP_WIDTH ||
    layout.columnWidth < Infinity ||
    isInstruction(firstLine.text)
  );
}

function continuesLine(line: TextLine, previousLine: TextLine, firstLine: TextLine, layout: Layout): boolean {
  const [text, previousText] = [line.text, previousLine.text];
  const isLowerCase = startsWithLowerCase(text);
  const isPreviousClosed = previousText.endsWith(':') || endsSentence(previousText);
  if (isPreviousClosed || line.isEmphasised || line.startsMessage || text.endsWith(':')) return false;
  if (previousText.lastIndexOf('(') > previousText.lastIndexOf(')') && /^[^(:]+\)/.test(text)) return true;
  const isMeasured = startsWithNumber(firstLine.text);
  if (isMeasured && startsWithNumber(text)) return false;

  const isNumbered = firstLine.marker === 'number';
  const isItem = isNumbered || hasPlainBullet(firstLine);
  const isFull =
    (previousText.length >= MIN_WRAP_WIDTH && previousText.length <= MAX_WRAP_WIDTH) ||
    overflowsColumn(line, previousLine, layout);
  const endsClause = previousText.endsWith(',') && (isItem || (isFull && !isMeasured));
  if ((isLowerCase || isFull) && (endsClause || hasOpenEnding(previousText)))
    return isLowerCase || !isInstruction(text);
  if (isItem && isLowerCase && (line.indentWidth > firstLine.indentWidth || (isNumbered && endsSentence(text))))
    return true;
  if (isMeasured) return continuesIngredient(line, previousLine, layout);
  return isFull && (isLowerCase || CASELESS_CONTINUATION.test(text)) && continuesSentence(line, firstLine, layout);
}

/** Joins the lines of each hard-wrapped sentence or ingredient. */
export function joinWrappedLines(lines: readonly TextLine[], language: Language): TextLine[] {
  const layout = { language, columnWidth: measureColumnWidth(lines) };
  return joinLines(lines, (firstLine, index) => {
    if (firstLine.marker === 'heading' || firstLine.isEmphasised) return 0;
    let lineCount = 0;
    for (let previousLine = firstLine; ; lineCount++) {
      const line = lines[index + lineCount + 1];
      if (line?.marker !== null || !continuesLine(line, previousLine, firstLine, layout) || !isPlainLine(line))
        return lineCount;
      previousLine = line;
    }
  });
}
