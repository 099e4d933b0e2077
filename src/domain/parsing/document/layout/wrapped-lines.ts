import inRange from 'lodash/inRange';

import type { Language } from '@domain/languages/language';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';

import { isPlainLine, joinLines } from './join-lines';
import { getWords } from '../lines/line-tokens';
import { isInstruction, listFoods } from '../lines/line-wording';
import { containsPhrase, endsWithWord, isPhrase, listWords, startsWithPhrase } from '../lines/phrases';
import {
  endsSentence,
  isTitleCase,
  removeParentheses,
  splitSentences,
  startsWithLowerCase,
  startsWithNumber,
} from '../lines/text-features';
import { hasPlainBullet, type TextLine } from '../lines/text-line';

/** The break between `previousLine` and `line`, in a run of lines that starts with `firstLine`. */
interface LineBreak {
  readonly firstLine: TextLine;
  readonly previousLine: TextLine;
  readonly line: TextLine;
  /** Whether the first word of `line` had no room on `previousLine`. Null if the text is not set in a column. */
  readonly isOverflow: boolean | null;
  /** True if `firstLine` is the first line of the text. */
  readonly canBeTitle: boolean;
  /** True if `line` is among the last `MAX_CLOSING_LINE_COUNT` lines of the text. */
  readonly canBeClosing: boolean;
}

/** The range of line lengths at which editors and mail programs wrap text. */
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 130;
const MAX_COLUMN_WIDTH = 80;
/** In a proportional font, full lines differ in their number of characters. */
const MIN_FULL_LINE_RATIO = 0.85;
const MIN_BROKEN_SENTENCE_COUNT = 2;
const MAX_ENDING_LENGTH = 30;
const MAX_CLOSING_LINE_COUNT = 2;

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

/** Returns the length of the longest line if `lines` are set in a column, as on a book's page. Otherwise `Infinity`. */
function measureColumnWidth(lines: readonly TextLine[]): number {
  const width = Math.max(...lines.map(({ textWithMarker }) => textWithMarker.length));
  if (width > MAX_COLUMN_WIDTH) return Infinity;
  const continuations = lines.filter(({ text }, index) => {
    const previousText = lines[index - 1]?.text ?? '';
    if (!startsWithLowerCase(text) || endsSentence(previousText)) return false;
    return hasOpenEnding(previousText) || (hasSentenceEnd(text) && !isInstruction(text));
  });
  return continuations.length >= MIN_BROKEN_SENTENCE_COUNT ? width : Infinity;
}

function continuesIngredient({ previousLine, line, isOverflow }: LineBreak, language: Language): boolean {
  const isBracketed = removeParentheses(line.text) === '';
  if (!(isBracketed || startsWithLowerCase(line.text))) return false;
  const namesSection = startsWithPhrase(getWords(line), 'sectionOpeners') || isPhrase(getWords(line), 'sectionNouns');
  // A page may put "sliced" or "(contains milk)" in a box of its own.
  if (!containsProduct(line.text) && (isBracketed || !namesSection)) return true;
  if (isOverflow === null) return false;
  const breakIndex = getWords(previousLine).length;
  const foods = listFoods([...getWords(previousLine), ...getWords(line)], language);
  const nextFood = foods.find(({ endIndex }) => endIndex > breakIndex);
  // The food's name is divided, or `previousLine` has none of its own.
  return nextFood === undefined ? isOverflow : nextFood.startIndex < breakIndex || nextFood === foods[0];
}

/** Returns false for a title or a greeting above a line that has no lower case to show that it continues. */
function isWithinStep({ firstLine, previousLine, line: { text }, isOverflow, canBeTitle }: LineBreak): boolean {
  if (firstLine.marker === 'number' || previousLine !== firstLine) return true;
  if (isTitleCase(removeParentheses(firstLine.text))) return false;
  return (
    hasSentenceEnd(text) ||
    isInstruction(firstLine.text) ||
    (!!isOverflow && !canBeTitle && text.length >= MIN_WRAP_WIDTH)
  );
}

/** After a full line, a final verb may complete the sentence above it, so only a leading verb starts a step. */
function startsStep({ line, isOverflow }: LineBreak): boolean {
  return isOverflow ? startsWithPhrase(getWords(line), 'cookingVerbs') : isInstruction(line.text);
}

/** Returns true for a closing question below a step, or a closing line such as "we had it twice". */
function startsSmallTalk({ firstLine, line, isOverflow, canBeClosing }: LineBreak): boolean {
  if (!canBeClosing || isOverflow || !isInstruction(firstLine.text)) return false;
  if (hasSentenceEnd(line.text)) return line.text.endsWith('?');
  return startsWithPhrase(getWords(line), 'narrativeWords') || containsPhrase(getWords(line), 'smallTalkWords');
}

function continuesSentence(lineBreak: LineBreak): boolean {
  const { firstLine, isOverflow, canBeTitle } = lineBreak;
  const { text } = lineBreak.line;
  const isLowerCase = startsWithLowerCase(text);
  // From an author who types no capitals, only a full stop shows that a line completes a sentence.
  if (startsWithLowerCase(firstLine.text)) return isLowerCase && endsSentence(text) && !isInstruction(text);
  if (isLowerCase)
    return hasSentenceEnd(text) || text.length >= MIN_WRAP_WIDTH || (isOverflow ?? isInstruction(firstLine.text));
  const isCaseless = CASELESS_CONTINUATION.test(text);
  if (!isOverflow) return isCaseless && hasSentenceEnd(text) && !isTitleCase(removeParentheses(firstLine.text));
  return (isCaseless || !(canBeTitle || isInstruction(text))) && isWithinStep(lineBreak);
}

function continuesLine(lineBreak: LineBreak, language: Language): boolean {
  const { firstLine, previousLine, line, isOverflow, canBeTitle } = lineBreak;
  const [text, previousText] = [line.text, previousLine.text];
  if (previousText.endsWith(':') || endsSentence(previousText) || line.isEmphasised || text.endsWith(':')) return false;
  if (previousText.lastIndexOf('(') > previousText.lastIndexOf(')') && (isOverflow || /^[^(:]+\)/.test(text)))
    return true;

  const [isLowerCase, isMeasured] = [startsWithLowerCase(text), startsWithNumber(firstLine.text)];
  const isFull = isOverflow || inRange(previousText.length, MIN_WRAP_WIDTH, MAX_WRAP_WIDTH + 1);
  if (startsWithNumber(text) && (isMeasured || (canBeTitle && !isWithinStep(lineBreak)))) return false;
  const isNumbered = firstLine.marker === 'number';
  const isItem = isNumbered || hasPlainBullet(firstLine);
  const endsClause = previousText.endsWith(',') && (isItem || isOverflow || (isFull && !isMeasured));
  if ((isLowerCase || isFull) && (endsClause || hasOpenEnding(previousText)))
    return isLowerCase || !startsStep(lineBreak);
  if (startsSmallTalk(lineBreak)) return false;
  const isHanging = isOverflow || line.indentWidth > firstLine.indentWidth || (isNumbered && endsSentence(text));
  if (isItem && isLowerCase && isHanging) return true;
  return isMeasured ? continuesIngredient(lineBreak, language) : isFull && continuesSentence(lineBreak);
}

/** Joins the lines of each hard-wrapped sentence or ingredient. */
export function joinWrappedLines(lines: readonly TextLine[], language: Language): TextLine[] {
  const fullWidth = measureColumnWidth(lines) * MIN_FULL_LINE_RATIO;
  return joinLines(lines, (firstLine, index) => {
    if (firstLine.marker === 'heading' || firstLine.isEmphasised) return 0;
    for (let previousLine = firstLine, lineCount = 0; ; lineCount++) {
      const line = lines[index + lineCount + 1];
      if (line?.marker !== null) return lineCount;
      const width = previousLine.textWithMarker.length + line.text.search(/ |$/);
      const isOverflow = fullWidth === Infinity ? null : width >= fullWidth;
      const canBeClosing = index + lineCount + 1 >= lines.length - MAX_CLOSING_LINE_COUNT;
      const lineBreak = { firstLine, previousLine, line, isOverflow, canBeTitle: index === 0, canBeClosing };
      if (!continuesLine(lineBreak, language) || !isPlainLine(line)) return lineCount;
      previousLine = line;
    }
  });
}
