import { getWords } from '../lines/line-tokens';
import { findHeadedPart } from '../lines/part-headings';
import { isPhrase, listWords } from '../lines/phrases';
import { startsWithNumber } from '../lines/text-features';
import { mergeLines, type TextLine } from '../lines/text-line';

/** Returns how many of the lines after `line`, which is at `index` in `lines`, belong to it. */
export type JoinRule = (line: TextLine, index: number, lines: readonly TextLine[]) => number;

const MAX_LABEL_LENGTH = 30;

/** A hyphen at the end of a line. Group 1 is the rest of the word. */
const DIVIDED_WORD = /(?<=[a-zà-ÿß])-\r([a-zà-ÿß]+)/g;

export function isPlainLine(line: TextLine | undefined): line is TextLine {
  return line?.marker === null && line.role === undefined && findHeadedPart(line) === null;
}

/** Joins lines with spaces, and restores each word that a hyphen divides. That of "Ober- und Unterhitze" stays. */
function mergeRun(firstLine: TextLine, otherLines: readonly TextLine[]): TextLine {
  const line = mergeLines(firstLine, otherLines, '\r');
  const removeBreaks = (text: string): string =>
    text
      .replace(DIVIDED_WORD, (match, ending: string) => (isPhrase(listWords(ending), 'connectors') ? match : ending))
      .replaceAll('\r', ' ');
  return { ...line, text: removeBreaks(line.text), textWithMarker: removeBreaks(line.textWithMarker) };
}

export function joinLines(lines: readonly TextLine[], countJoinedLines: JoinRule): TextLine[] {
  let nextIndex = 0;
  return lines.flatMap((line, index) => {
    if (index < nextIndex) return [];
    nextIndex = index + 1 + (line.role === undefined ? countJoinedLines(line, index, lines) : 0);
    return nextIndex === index + 1 ? line : mergeRun(line, lines.slice(index + 1, nextIndex));
  });
}

/** A bullet, a step number or "Tip:" on a line of its own. */
const countMarkedLines: JoinRule = (line, index, lines) => {
  const isLabel = (): boolean =>
    line.marker !== 'heading' &&
    line.text.length <= MAX_LABEL_LENGTH &&
    !startsWithNumber(line.text) &&
    isPhrase(getWords(line), 'remarkLabels') &&
    findHeadedPart(line) === null;
  return (line.text === '' || isLabel()) && isPlainLine(lines[index + 1]) ? 1 : 0;
};

/** Joins each marker that stands alone to its text. */
export function joinLoneMarkers(lines: readonly TextLine[]): TextLine[] {
  return joinLines(lines, countMarkedLines).filter(({ text }) => text !== '');
}
