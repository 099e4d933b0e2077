import { isBareAmount } from '@domain/quantities/read-amount';
import { findUnit } from '@domain/quantities/units';

import { hasListMarkers } from './list-style';
import { endsSentence, listWords, startsWithLowerCase, startsWithQuantity } from './text-features';
import { isListItem, type TextLine } from './text-line';
import { COOKING_VERBS } from './vocabulary';

/** The range of line lengths at which editors and mail programs wrap text. */
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 130;

/** A comma, or a word that cannot end a sentence. */
const OPEN_ENDING = /(?:[,(&]|\s(?:a|an|the|and|or|of|to|with|for|into|until|about|at|your))$/;

/** Only this suffix is tested, so that the time does not depend on the length of the line. */
const MAX_OPEN_ENDING_LENGTH = 8;

/** A word after which an ingredient goes on, as in "1 onion, peeled and finely". */
const OPEN_PREPARATION = /(?: and| into|(?:,| and) (?:finely|roughly|thinly|coarsely|freshly))$/;

/** A number, or brackets other than those that open a sentence, as in "(Optional) Add an egg". */
const CASELESS_CONTINUATION = new RegExp(String.raw`^\d|^\((?![^()]*\) \p{Lu})`, 'u');

function hasOpenEnding(text: string): boolean {
  return OPEN_ENDING.test(text.slice(-MAX_OPEN_ENDING_LENGTH));
}

function opensInstruction(text: string): boolean {
  const [firstWord = ''] = listWords(text);
  return COOKING_VERBS.has(firstWord) || firstWord === 'then';
}

/** Returns `lines` in runs. `continuesRun` says whether `line`, which is at `index`, belongs to the run before it. */
function groupLines(
  lines: readonly TextLine[],
  continuesRun: (line: TextLine, firstLine: TextLine, index: number) => boolean,
): [TextLine, ...TextLine[]][] {
  const runs: [TextLine, ...TextLine[]][] = [];
  lines.forEach((line, index) => {
    const run = runs.at(-1);
    const canContinue = run !== undefined && run[0].marker !== 'heading' && line.marker !== 'heading';
    if (canContinue && continuesRun(line, run[0], index)) run.push(line);
    else runs.push([line]);
  });
  return runs;
}

/** Returns `lines` with each line that satisfies `isContinuation` appended, after `separator`, to the one before. */
export function joinLines(
  lines: readonly TextLine[],
  separator: string,
  isContinuation: (line: TextLine, firstLine: TextLine, index: number) => boolean,
): TextLine[] {
  return groupLines(lines, isContinuation).map(([firstLine, ...otherLines]) => {
    if (otherLines.length === 0) return firstLine;
    const suffix = otherLines.map((line) => separator + line.textWithMarker).join('');
    return { ...firstLine, text: (firstLine.text + suffix).trim(), textWithMarker: firstLine.textWithMarker + suffix };
  });
}

function continuesSentence(line: TextLine, previousText: string, firstLine: TextLine): boolean {
  if (line.marker !== null || line.isEmphasised || firstLine.isEmphasised) return false;
  if (previousText.endsWith(':') || endsSentence(previousText)) return false;

  const isLowerCase = startsWithLowerCase(line.text);
  const isAtWrapWidth = previousText.length >= MIN_WRAP_WIDTH && previousText.length <= MAX_WRAP_WIDTH;
  if (hasOpenEnding(previousText)) return isLowerCase || (isAtWrapWidth && !opensInstruction(line.text));
  if (!isLowerCase && !CASELESS_CONTINUATION.test(line.text)) return false;
  if (isListItem(firstLine) && isLowerCase) return !line.text.endsWith(':');
  // From an author who types no capitals, only a full stop shows that a line completes a sentence.
  if (startsWithLowerCase(firstLine.text) && (!endsSentence(line.text) || opensInstruction(line.text))) return false;
  return isAtWrapWidth;
}

/** Joins the lines of hard-wrapped sentences. */
export function joinWrappedSentences(lines: readonly TextLine[]): TextLine[] {
  return joinLines(lines, ' ', (line, firstLine, index) =>
    continuesSentence(line, lines[index - 1]?.text ?? '', firstLine),
  );
}

/**
 * Joins the lines of one ingredient: the cells of a copied table, such as "1", "pound" and "beef", and hard-wrapped
 * text. Without bullets or numbers, only an unfinished preparation shows that an item is wrapped.
 */
export function joinWrappedIngredients(lines: readonly TextLine[]): TextLine[] {
  const hasMarkers = hasListMarkers(lines);
  // One bare amount may be an ingredient, such as "4 cloves".
  const hasAmountCells = lines.filter((line) => isBareAmount(line.text)).length > 1;
  return joinLines(lines, ' ', (line, firstLine, index) => {
    if (line.marker !== null || line.ingredient !== undefined || line.text.endsWith(':')) return false;
    const previousText = lines[index - 1]?.text ?? '';
    if (hasAmountCells && isBareAmount(firstLine.text) && !startsWithQuantity(line.text)) {
      return previousText === firstLine.text || findUnit(previousText) !== null;
    }
    if (OPEN_PREPARATION.test(previousText) && startsWithLowerCase(line.text)) return true;
    if (!hasMarkers || !isListItem(firstLine)) return false;
    const isIndented = line.indentWidth > firstLine.indentWidth;
    return hasOpenEnding(previousText) || (isIndented && !startsWithQuantity(line.text));
  });
}
