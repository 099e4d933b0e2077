import { joinLines } from '../lines/join-lines';
import { parseTextLine, type TextLine } from '../lines/text-line';

/** "2", "2 Add", "2 - add", "2: add" or "(2) add": a step number only in a sequence, since it may be a quantity. */
const AMBIGUOUS_NUMBER = new RegExp(String.raw`^\(?(\d{1,3})(?:$|\) | ?[-–—:/] ?(?=\p{L})| ?(?=\p{Lu}[\p{L} ]))`, 'u');

/** Turns a heading that is only a step number, such as "### Step 2", into a number. */
function convertNumberHeading(line: TextLine): TextLine {
  const content = line.marker === 'heading' ? parseTextLine(line.text) : null;
  return content?.marker === 'number' && content.text === '' ? content : line;
}

/** Marks each ambiguous number that is part of a sequence from 1. */
export function markNumberSequence(lines: readonly TextLine[]): readonly TextLine[] {
  let previousNumber = 0;
  const markedLines = lines.map((line): TextLine => {
    if (line.marker === 'number') previousNumber = line.markerValue;
    const match = line.marker === null ? AMBIGUOUS_NUMBER.exec(line.text) : null;
    const stepNumber = Number(match?.[1]);
    if (match === null || (stepNumber !== 1 && stepNumber !== previousNumber + 1)) return line;
    previousNumber = stepNumber;
    return { ...line, text: line.text.slice(match[0].length), marker: 'number', markerValue: stepNumber };
  });
  const hasSequence = markedLines.some((line, index) => line !== lines[index] && line.markerValue > 1);
  return hasSequence ? markedLines : lines;
}

/** Marks the step numbers that only their context reveals, and joins a number that stands alone to its step. */
export function markStepNumbers(lines: readonly TextLine[]): TextLine[] {
  const markedLines = markNumberSequence(lines.map(convertNumberHeading));
  return joinLines(
    markedLines,
    ' ',
    (line, _firstLine, index) => markedLines[index - 1]?.text === '' && line.marker === null,
  ).filter((line) => line.text !== '');
}
