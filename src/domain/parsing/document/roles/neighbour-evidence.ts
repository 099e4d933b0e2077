import countBy from 'lodash/countBy';

import type { NeighbourEvidence } from './weights';
import { findHeadedPart } from '../lines/part-headings';
import {
  endsSentence,
  getMatchRatio,
  isTitleCase,
  isUpperCase,
  startsWithLowerCase,
  startsWithNumber,
} from '../lines/text-features';
import { findNestedLines, hasPlainBullet, isListItem, type TextLine } from '../lines/text-line';

const MIN_LOWER_CASE_RATIO = 0.5;
const MAX_UPPER_CASE_RATIO = 0.7;
/** How many lines above a line its style is looked for. */
const STYLE_DISTANCE = 3;

function isCapitalisedName({ text, marker }: TextLine): boolean {
  return marker === null && !startsWithLowerCase(text) && !endsSentence(text) && !/[\d,]/.test(text);
}

/** A capitalised food heads a section only in a list that starts with such a name, and has other foods in lower case. */
function hasNamedSections(lines: readonly TextLine[]): boolean {
  const openingLine = lines[lines.findIndex(({ text }) => startsWithNumber(text)) - 1];
  if (
    openingLine === undefined ||
    !isCapitalisedName(openingLine) ||
    !isTitleCase(openingLine.text) ||
    findHeadedPart(openingLine) !== null
  )
    return false;
  const measuredLines = lines.filter(({ text }) => startsWithNumber(text));
  return getMatchRatio(measuredLines, ({ text }) => text === text.toLowerCase()) >= MIN_LOWER_CASE_RATIO;
}

/** Returns a function that gives the evidence in how one of `lines` differs from those around it. */
export function createNeighbourAnalyser(
  lines: readonly TextLine[],
  isSingleList: boolean,
): (line: TextLine, index: number) => NeighbourEvidence {
  const nestedLines = findNestedLines(lines);
  const lineCounts = countBy(lines, ({ text }) => text.toLowerCase());
  const hasSectionNames = hasNamedSections(isSingleList ? lines : lines.slice(1));
  const isUpperCaseText = getMatchRatio(lines, ({ text }) => isUpperCase(text)) > MAX_UPPER_CASE_RATIO;

  return (line: TextLine, index: number) => {
    const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
    const hasSameStyle = (other?: TextLine): boolean => other?.marker === line.marker && other.depth === line.depth;
    const isName = isCapitalisedName(line);
    const isSentence = endsSentence(line.text);
    const isAboveAmount = isName && startsWithNumber(nextLine?.text ?? '');
    const isOutsideList = line.marker === null && (isListItem(previousLine) || hasPlainBullet(nextLine));
    return {
      inList: isSingleList,
      aboveList:
        !isListItem(line) &&
        isListItem(nextLine) &&
        (nextLine?.markerValue ?? 0) <= 1 &&
        !isSentence &&
        !startsWithNumber(line.text),
      aboveAmount: isAboveAmount,
      aboveSentence: isName && endsSentence(nextLine?.text ?? ''),
      sectionName:
        hasSectionNames && isAboveAmount && isTitleCase(line.text) && startsWithNumber(lines[index + 2]?.text ?? ''),
      lastBullet: nextLine?.marker === 'number' && hasPlainBullet(previousLine) && hasPlainBullet(line),
      outsideList: isOutsideList,
      unlistedSentence: isOutsideList && isSentence,
      belowSentence: !isSentence && endsSentence(previousLine?.text ?? ''),
      duplicateName: !isSentence && !startsWithNumber(line.text) && (lineCounts[line.text.toLowerCase()] ?? 0) > 1,
      withinStep: nestedLines.has(line),
      sameStyle: (line.depth !== undefined || line.marker !== null) && hasSameStyle(previousLine),
      newStyle: !lines.slice(Math.max(index - STYLE_DISTANCE, 0), index).some(hasSameStyle),
      amongUpperCase: isUpperCaseText && !startsWithNumber(line.text),
    };
  };
}
