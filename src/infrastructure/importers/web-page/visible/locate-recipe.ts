import difference from 'lodash/difference';

import { findHeadedPart } from '@domain/parsing/document/lines/part-headings';
import { startsWithNumber } from '@domain/parsing/document/lines/text-features';
import type { TextLine } from '@domain/parsing/document/lines/text-line';

const LINE_WEIGHTS = { listHeading: 60, inListRegion: 15, leadingNumber: 5, other: -1 };
/** Room for the title and the fields above the lists, and for unmarked steps and the notes below them. */
const LEADING_LINE_COUNT = 35;
const TRAILING_LINE_COUNT = 50;
const MIN_PARAGRAPH_LENGTH = 150;
const MAX_LINE_COUNT = 1_000;

function getLineWeight(line: TextLine): number {
  const part = findHeadedPart(line);
  if (part === 'ingredient' || part === 'step') return LINE_WEIGHTS.listHeading;
  if (line.region === 'ingredient' || line.region === 'step') return LINE_WEIGHTS.inListRegion;
  return line.marker === 'number' || startsWithNumber(line.text) ? LINE_WEIGHTS.leadingNumber : LINE_WEIGHTS.other;
}

/** Keeps only the first paragraph of `lines`, which may be the description. */
function removeArticle(lines: readonly TextLine[]): TextLine[] {
  const isParagraph = ({ text, marker }: TextLine): boolean => marker === null && text.length >= MIN_PARAGRAPH_LENGTH;
  const firstParagraph = lines.find(isParagraph);
  return lines.filter((line) => line === firstParagraph || !isParagraph(line));
}

/** `nearbyLines` are the run of `lines` with the greatest weight, and its surroundings. Only their words are read. */
export function locateRecipe(
  lines: readonly TextLine[],
): Record<'precedingLines' | 'nearbyLines' | 'followingLines', TextLine[]> {
  let run = { startIndex: 0, endIndex: 0, weight: 0 };
  let bestRun = run;
  lines.forEach((line, index) => {
    const weight = Math.max(run.weight, 0) + getLineWeight(line);
    run = { startIndex: run.weight > 0 ? run.startIndex : index, endIndex: index + 1, weight };
    if (run.weight > bestRun.weight) bestRun = run;
  });
  const { startIndex } = bestRun;
  const leadingLines = removeArticle(lines.slice(0, startIndex)).slice(-LEADING_LINE_COUNT);
  const endIndex = Math.min(bestRun.endIndex + TRAILING_LINE_COUNT, startIndex + MAX_LINE_COUNT);
  return {
    precedingLines: difference(lines.slice(0, startIndex), leadingLines),
    nearbyLines: [...leadingLines, ...lines.slice(startIndex, endIndex)],
    followingLines: lines.slice(endIndex),
  };
}
