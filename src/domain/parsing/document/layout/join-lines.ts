import { getWords } from '../lines/line-tokens';
import { isInstruction } from '../lines/line-wording';
import { findHeadedPart } from '../lines/part-headings';
import { endsWithWord, isPhrase, listWords } from '../lines/phrases';
import { endsSentence, splitSentences, startsWithLowerCase, startsWithNumber } from '../lines/text-features';
import { hasPlainBullet, mergeLines, type TextLine } from '../lines/text-line';

/** Returns how many of the lines after `line`, which is at `index` in `lines`, belong to it. */
export type JoinRule = (line: TextLine, index: number, lines: readonly TextLine[]) => number;

/** The range of line lengths at which editors and mail programs wrap text. */
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 130;
const MAX_PHRASE_LENGTH = 30;

/** A number, or brackets other than those that open a sentence, as in "(Optional) Add an egg". */
const CASELESS_CONTINUATION = new RegExp(String.raw`^\d|^\((?![^()]*\) \p{Lu})`, 'u');

export function isPlainLine(line: TextLine | undefined): line is TextLine {
  return line?.marker === null && line.role === undefined && findHeadedPart(line) === null;
}

export function joinLines(lines: readonly TextLine[], countJoinedLines: JoinRule): TextLine[] {
  let nextIndex = 0;
  return lines.flatMap((line, index) => {
    if (index < nextIndex) return [];
    nextIndex = index + 1 + (line.role === undefined ? countJoinedLines(line, index, lines) : 0);
    return nextIndex === index + 1 ? line : mergeLines(line, lines.slice(index + 1, nextIndex), ' ');
  });
}

/** A bullet, a step number or "Tip:" on a line of its own. */
const countMarkedLines: JoinRule = (line, index, lines) => {
  const isLabel = (): boolean =>
    line.marker !== 'heading' &&
    line.text.length <= MAX_PHRASE_LENGTH &&
    !startsWithNumber(line.text) &&
    isPhrase(getWords(line), 'remarkLabels') &&
    findHeadedPart(line) === null;
  return (line.text === '' || isLabel()) && isPlainLine(lines[index + 1]) ? 1 : 0;
};

function isAtWrapWidth({ text }: TextLine): boolean {
  return text.length >= MIN_WRAP_WIDTH && text.length <= MAX_WRAP_WIDTH;
}

/** Returns true when `text` cannot end where it does. "Chopped finely" can, unlike "peeled and finely". */
export function hasOpenEnding(text: string): boolean {
  const ending = text.slice(-MAX_PHRASE_LENGTH);
  const words = listWords(ending);
  const [previousWord, lastWord] = [words.at(-2), words.at(-1)];
  if (lastWord?.end !== ending.length) return /[(&]$/.test(ending);
  if (previousWord?.kind !== 'word' || !startsWithLowerCase(lastWord.text)) return false;
  return (
    endsWithWord(words, 'connectors') ||
    (endsWithWord(words, 'instructionOpeners') && isPhrase([previousWord], 'conjunctions'))
  );
}

function continuesLine(line: TextLine, previousLine: TextLine, firstLine: TextLine): boolean {
  const { text } = line;
  const isMeasured = startsWithNumber(firstLine.text);
  if (line.isEmphasised || text.endsWith(':') || (isMeasured && startsWithNumber(text))) return false;
  if (previousLine.text.endsWith(':') || endsSentence(previousLine.text)) return false;

  const isLowerCase = startsWithLowerCase(text);
  const isNumbered = firstLine.marker === 'number';
  const isItem = isNumbered || hasPlainBullet(firstLine);
  const isWrappedProse = isAtWrapWidth(previousLine) && !isMeasured;
  if (hasOpenEnding(previousLine.text) || (previousLine.text.endsWith(',') && (isItem || isWrappedProse))) {
    return isLowerCase || (isAtWrapWidth(previousLine) && !isInstruction(text));
  }
  if (isItem && isLowerCase && (line.indentWidth > firstLine.indentWidth || (isNumbered && endsSentence(text))))
    return true;
  if (!isWrappedProse || !(isLowerCase || CASELESS_CONTINUATION.test(text))) return false;
  // From an author who types no capitals, only a full stop shows that a line completes a sentence.
  if (startsWithLowerCase(firstLine.text)) return endsSentence(text) && !isInstruction(text);
  const hasSentenceEnd = endsSentence(text) || splitSentences(text).length > 1;
  return hasSentenceEnd || (isLowerCase && (isAtWrapWidth(line) || isInstruction(firstLine.text)));
}

/** The lines of a hard-wrapped sentence or ingredient. */
const countWrappedLines: JoinRule = (firstLine, index, lines) => {
  if (firstLine.marker === 'heading' || firstLine.isEmphasised) return 0;
  let lineCount = 0;
  for (let previousLine = firstLine; ; lineCount++) {
    const line = lines[index + lineCount + 1];
    if (line === undefined || !continuesLine(line, previousLine, firstLine) || !isPlainLine(line)) return lineCount;
    previousLine = line;
  }
};

/** Joins each marker that stands alone to its text, and the lines of hard-wrapped text. */
export function joinWrappedLines(lines: readonly TextLine[]): TextLine[] {
  const markedLines = joinLines(lines, countMarkedLines).filter(({ text }) => text !== '');
  return joinLines(markedLines, countWrappedLines);
}
