import {
  type AnalysedLine,
  type Evidence,
  hasEvidence,
  isCommandSentence,
  isMeasuredFood,
  listEvidence,
  type Position,
} from './analysed-line';
import type { TextLine } from '../lines/text-line';

export const POSITION_EVIDENCE: Partial<Record<Position, Evidence>> = {
  ingredient: 'underIngredients',
  step: 'underSteps',
  note: 'underNotes',
  tip: 'underNotes',
  aside: 'underAside',
  end: 'afterEnd',
};

/** Returns true for what follows the last numbered step, and for a heading that is not below that of the steps. */
function endsSteps(
  analysis: AnalysedLine,
  previousLine: AnalysedLine | undefined,
  heading: TextLine | undefined,
): boolean {
  const { marker, markerValue } = analysis.line;
  if (marker === 'heading') return heading?.marker === 'heading' && markerValue <= heading.markerValue;
  const isAfterNumbers = hasEvidence(previousLine, 'number', 'withinStep') && hasEvidence(previousLine, 'sentence');
  return isAfterNumbers && marker === null && !hasEvidence(analysis, 'withinStep', 'instruction');
}

/** Returns true for a line such as "Video" above the first step, or "Sign up" between two. */
function interruptsSteps(lines: readonly AnalysedLine[], index: number): boolean {
  const nextLines = lines.slice(index + 1, index + 3);
  if (lines[index - 1]?.headedPart === 'step') return nextLines.some((next) => hasEvidence(next, 'instruction'));
  return [lines[index - 1], lines[index + 1]].every(
    (line) => isCommandSentence(line) && !hasEvidence(line, 'footer', 'narrative'),
  );
}

export function assignPositions(lines: readonly AnalysedLine[]): AnalysedLine[] {
  let position: Position = 'start';
  let heading: TextLine | undefined;
  let stepNumber = NaN;
  return lines.map((analysis, index) => {
    const { line, headedPart, insertion } = analysis;
    const isFooter = hasEvidence(analysis, 'footer') && !interruptsSteps(lines, index);
    const isEnd = insertion === 'signOff' || (isFooter && (insertion === null || position !== 'start'));
    const canHaveSteps = position === 'step' || position === 'start';
    if (headedPart !== null) {
      if (headedPart !== position || line.marker === 'heading') heading = line;
      position = headedPart;
    } else if (line.marker === 'number' && position !== 'ingredient') {
      // The next step number resumes the steps after any interruption.
      if (position === 'end' || (position !== 'start' && line.markerValue === stepNumber + 1)) position = 'step';
      stepNumber = position === 'step' || position === 'start' ? line.markerValue : NaN;
    } else if (position === 'end' && isMeasuredFood(analysis)) {
      position = 'start';
    } else if (isEnd ? position !== 'ingredient' : canHaveSteps && endsSteps(analysis, lines[index - 1], heading)) {
      position = 'end';
    }
    return { ...analysis, position };
  });
}

/** Returns, for each line, the evidence in where it stands among the headings. */
export function listPositionEvidence(lines: readonly AnalysedLine[]): Evidence[][] {
  const positions = lines.map(({ position }) => position);
  // An article may discuss the ingredients under the same heading as the list that follows it.
  const amountIndex = lines.findIndex(
    (line, index) => positions[index] === 'ingredient' && !hasEvidence(line, 'sentence', 'ingredientsHeading'),
  );
  const firstIndex = positions.indexOf('ingredient');
  const listIndex = lines.findLastIndex(({ headedPart }, index) => headedPart === 'ingredient' && index < amountIndex);
  const ingredientsIndex = lines.slice(firstIndex, Math.max(firstIndex, listIndex)).some(isMeasuredFood)
    ? firstIndex
    : Math.max(firstIndex, listIndex);
  const stepsIndex = positions.indexOf('step');
  return positions.map((position, index): Evidence[] => {
    if (index < ingredientsIndex && position !== 'step')
      return position === 'ingredient' ? ['otherHeading'] : ['aboveHeadings'];
    const nextLine = lines[index + 1];
    return listEvidence({
      aboveStepsHeading: index < stepsIndex && position !== 'aside',
      aboveReferences:
        (nextLine?.insertion === 'reference' || nextLine?.line.role === 'note') &&
        !hasEvidence(lines[index], 'food', 'measure', 'count', 'bullet', 'instruction', 'timing', 'sentence'),
    }).concat(POSITION_EVIDENCE[position] ?? []);
  });
}
