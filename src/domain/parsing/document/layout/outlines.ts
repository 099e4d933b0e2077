import { isInstruction } from '../lines/line-wording';
import { findHeadedPart } from '../lines/part-headings';
import { endsSentence } from '../lines/text-features';
import { createTextLine, isListItem, type TextLine } from '../lines/text-line';

const FIRST_TIMESTAMP = /^00?:00 /;
const TIMESTAMP = /^\d\d?:\d\d/;

/** Makes notes of a video's chapters. Unlike the times of day in a baker's schedule, they count from 0:00. */
export function markVideoChapters(lines: readonly TextLine[]): TextLine[] {
  let isChapter = false;
  return lines.map((line) => {
    isChapter = (isChapter ? TIMESTAMP : FIRST_TIMESTAMP).test(line.text);
    return isChapter ? { ...line, role: 'note' } : line;
  });
}

/** Removes the bullet or number from an outline's "Ingredients" and "Method", and from a title above the ingredients. */
export function unmarkOutline(sourceLines: readonly TextLine[]): TextLine[] {
  const lines = sourceLines.map((line, index) => {
    if (!isListItem(line) || (sourceLines[index + 1]?.indentWidth ?? 0) <= line.indentWidth) return line;
    return findHeadedPart(createTextLine(line.text)) === null ? line : { ...line, marker: null };
  });
  return lines.map((line, index) => {
    const nextLine = lines[index + 1];
    const isAboveIngredients = isListItem(line) && nextLine !== undefined && findHeadedPart(nextLine) === 'ingredient';
    const isTitle = isAboveIngredients && !endsSentence(line.text) && !isInstruction(line.text);
    return isTitle ? { ...line, marker: null } : line;
  });
}
