import { type AnalysedLine, isProse } from './analyse-lines';
import { matchPartHeading, type Part } from '../lines/part-headings';
import { startsWithPhrase } from '../lines/phrases';

/** The part whose heading a line stands under. `end` follows a sign that the steps are over. */
type Position = Part | 'start' | 'end';

export interface PositionedLine extends AnalysedLine {
  readonly position: Position;
  /** The number of lines since the heading of `position`. */
  readonly offset: number;
}

/** How far below a page's heading its content starts and ends, in lines. */
const MAX_CONTENT_DISTANCE = 10;
const MAX_PART_LENGTH = 45;

/** Also accepts "How to make leek soup" and "Leek soup ingredients". A heading above no content is a menu item. */
function findPagePart(
  { words, headedPart, insertion, evidence }: AnalysedLine,
  index: number,
  lines: readonly AnalysedLine[],
): Part | null {
  // Of the tabs "Ingredients" and "Nutrition", the first is open.
  const previousPart = lines[index - 1]?.headedPart;
  if (previousPart === 'ingredient' || previousPart === 'step') return null;
  const isCaption = insertion === null && !evidence.sentence && !evidence.measure;
  const namedPart = isCaption ? (matchPartHeading(words) ?? matchPartHeading(words.slice(-1)))?.value : null;
  // "Mix the dry ingredients" is the caption of a step.
  if (namedPart === 'ingredient' && (evidence.instruction || startsWithPhrase(words, 'stepLabels'))) return null;
  // "Sign up for baking tips" ends a list, but heads none of the recipe's notes.
  const part = headedPart ?? (namedPart === 'note' || namedPart === 'tip' ? 'aside' : namedPart);
  const isContent = (next: AnalysedLine): boolean => isProse(next) || /\d/.test(next.line.text);
  return part && lines.slice(index + 1, index + MAX_CONTENT_DISTANCE).some(isContent) ? part : null;
}

export function assignPositions(lines: readonly AnalysedLine[], isPage: boolean): PositionedLine[] {
  let position: Position = 'start';
  let headingIndex = -1;
  let stepNumber = NaN;
  return lines.map((analysis, index) => {
    const { line, insertion, evidence } = analysis;
    const { marker, markerValue, region } = line;
    const part = isPage ? findPagePart(analysis, index, lines) : analysis.headedPart;
    const heading = lines[headingIndex]?.line;
    const isSibling =
      position === 'step' && marker === 'heading' && heading?.marker === marker && markerValue <= heading.markerValue;
    const isEnd =
      (insertion === 'signOff' || evidence.footer || (isPage && evidence.question)) &&
      !lines[index + 1]?.evidence.instruction;
    if (part !== null) {
      [position, headingIndex] = [part, index];
    } else if (marker === 'number' && position !== 'ingredient') {
      // The next step number resumes the steps after any interruption.
      if (position === 'end' || (position !== 'start' && markerValue === stepNumber + 1)) position = 'step';
      stepNumber = position === 'step' || position === 'start' ? markerValue : NaN;
    } else if (position === 'end' && evidence.amount && evidence.food) {
      position = 'start';
    } else if (isSibling || (isEnd && position !== 'ingredient')) {
      position = 'end';
    }
    const offset = index - headingIndex;
    const headedPosition = isPage && offset > MAX_PART_LENGTH ? 'start' : position;
    return { ...analysis, offset, position: region === 'note' || region === 'aside' ? region : headedPosition };
  });
}
