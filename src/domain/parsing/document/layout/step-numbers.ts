import { isInstruction } from '../lines/line-wording';
import { listWords, startsWithPhrase } from '../lines/phrases';
import { countWords, endsSentence } from '../lines/text-features';
import { parseTextLine, type TextLine } from '../lines/text-line';

/** "2", "2/8", "2 Add", "2 - add", "2: add" or "(2) add": a step number only in a sequence, since it may be a quantity. */
const AMBIGUOUS_NUMBER = new RegExp(
  String.raw`^\(?(\d{1,3})(?:$| ?/ ?\d\d?$|\) | ?[-–—:/] ?(?=\p{L})| ?(?=\p{Lu}[\p{L} ]))`,
  'u',
);
const MIN_SENTENCE_WORD_COUNT = 4;

/** Turns a heading that is only a step number, such as "### Step 2", into a number. */
function convertNumberHeading(line: TextLine): TextLine {
  const content = line.marker === 'heading' ? parseTextLine(line.text) : null;
  return content?.marker === 'number' && content.text === '' ? content : line;
}

function canBeStep(text = ''): boolean {
  const isSentence = endsSentence(text) || startsWithPhrase(listWords(text), 'clauseWords');
  return (isSentence && countWords(text) >= MIN_SENTENCE_WORD_COUNT) || isInstruction(text);
}

/** Marks each ambiguous number that stands before a sentence, or before its caption, and counts on from 1. */
export function markStepNumbers(rawLines: readonly TextLine[]): TextLine[] {
  const lines = rawLines.map(convertNumberHeading);
  const markedLines = [...lines];
  let previous: { line: TextLine; index: number } | undefined;
  lines.forEach((line, index) => {
    if (line.marker === 'number') previous = { line, index };
    const [marker, digits] = (line.marker === null && AMBIGUOUS_NUMBER.exec(line.text)) || [];
    if (marker === undefined) return;
    const text = line.text.slice(marker.length);
    const stepTexts = text === '' ? [lines[index + 1]?.text, lines[index + 2]?.text] : [text];
    const markedLine: TextLine = { ...line, text, marker: 'number', markerValue: Number(digits) };
    const continuesSequence = markedLine.markerValue === (previous?.line.markerValue ?? NaN) + 1;
    // A whole command is a step even where the author has skipped a number.
    if (previous !== undefined && isInstruction(text) && endsSentence(text)) markedLines[index] = markedLine;
    else if ((!continuesSequence && markedLine.markerValue !== 1) || !stepTexts.some(canBeStep)) return;
    if (continuesSequence && previous !== undefined) {
      markedLines[previous.index] = previous.line;
      markedLines[index] = markedLine;
    }
    previous = { line: markedLine, index };
  });
  return markedLines;
}
