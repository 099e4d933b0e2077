import countBy from 'lodash/countBy';

import { type Evidence, listEvidence } from './analysed-line';
import { getWords } from '../lines/line-tokens';
import { findHeadedPart } from '../lines/part-headings';
import { endsWithWord, isPhrase } from '../lines/phrases';
import {
  endsSentence,
  getMatchRatio,
  isTitleCase,
  startsWithLowerCase,
  startsWithNumber,
} from '../lines/text-features';
import { findNestedLines, hasPlainBullet, isListItem, type TextLine } from '../lines/text-line';

const MIN_LOWER_CASE_RATIO = 0.5;

function isCapitalisedName({ text, marker }: TextLine): boolean {
  return marker === null && !startsWithLowerCase(text) && !endsSentence(text) && !/[\d,]/.test(text);
}

/** Returns true for a name in title case above two amounts, such as "Marinated Pork". */
function isPartName(lines: readonly TextLine[], index: number): boolean {
  const [line, nextLine, laterLine] = lines.slice(index, index + 3);
  if (line === undefined || nextLine === undefined || laterLine === undefined) return false;
  const isAboveAmounts = startsWithNumber(nextLine.text) && startsWithNumber(laterLine.text);
  return isAboveAmounts && isCapitalisedName(line) && isTitleCase(line.text);
}

function endsWithPartNoun(line: TextLine): boolean {
  const words = getWords(line);
  return endsWithWord(words, 'sectionNouns') || isPhrase(words, 'componentNouns');
}

/** A capitalised food heads a section only in a list that starts with such a name, and has other foods in lower case. */
function hasNamedParts(lines: readonly TextLine[]): boolean {
  const openingIndex = lines.findIndex(({ text }) => startsWithNumber(text)) - 1;
  const openingLine = lines[openingIndex];
  if (openingLine === undefined || !isPartName(lines, openingIndex) || findHeadedPart(openingLine) !== null)
    return false;
  const measuredLines = lines.filter(({ text }) => startsWithNumber(text));
  return getMatchRatio(measuredLines, ({ text }) => text === text.toLowerCase()) >= MIN_LOWER_CASE_RATIO;
}

/** Returns a function that lists the evidence in how one of `lines` differs from those around it. */
export function createNeighbourAnalyser(
  lines: readonly TextLine[],
  hasTitle: boolean,
): (line: TextLine, index: number) => Evidence[] {
  const nestedLines = findNestedLines(lines);
  const opensWithPartName = hasNamedParts(hasTitle ? lines.slice(1) : lines);
  // A page repeats the photographer's name under each step.
  const captionCounts = countBy(
    lines.filter((_line, index) => endsSentence(lines[index - 1]?.text ?? '')),
    'text',
  );
  return (line, index) => {
    const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
    const isName = isCapitalisedName(line);
    const isAboveAmount = isName && startsWithNumber(nextLine?.text ?? '');
    const isAboveList = !isListItem(line) && isListItem(nextLine) && (nextLine?.markerValue ?? 0) <= 1;
    const isLastRow = previousLine?.marker === null && [previousLine, line].every(({ text }) => /\d/.test(text));
    const isBesideList = previousLine?.marker === 'number' || [previousLine, nextLine].some(hasPlainBullet);
    const isOutsideList = line.marker === null && isBesideList;
    const isSentence = endsSentence(line.text);
    const isAboveSentence = endsSentence(nextLine?.text ?? '');
    return listEvidence({
      aboveList: isAboveList && !isSentence && !isLastRow,
      markedHeading: line.isEmphasised && (nextLine?.indentWidth ?? 0) > line.indentWidth,
      lastBullet: nextLine?.marker === 'number' && [previousLine, line].every(hasPlainBullet),
      aboveAmount: isAboveAmount,
      partName: isAboveAmount && isPartName(lines, index) && (opensWithPartName || endsWithPartNoun(line)),
      aboveSentence: isName && isAboveSentence,
      repeated: isName && (captionCounts[line.text] ?? 0) > 1,
      unlistedSentence: isOutsideList && isSentence,
      outsideList: isOutsideList && !isSentence,
      loneSentence: isSentence && !isAboveSentence && !endsSentence(previousLine?.text ?? ''),
      withinStep: nestedLines.has(line),
    });
  };
}
