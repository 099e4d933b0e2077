import { endsSentence, getMatchRatio, startsWithLowerCase, startsWithQuantity } from './text-features';
import { isListItem, type TextLine } from './text-line';

/** The range of line lengths at which editors and mail programs wrap text. */
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 130;

/** A comma, or a word that cannot end a sentence. */
const OPEN_ENDING = /(?:[,(&]|\s(?:a|an|the|and|or|of|to|with|for|into|until|about|at|your))$/;

function hasOpenEnding(text: string): boolean {
  return OPEN_ENDING.test(text.slice(-8));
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

/** Joins the lines of hard-wrapped sentences. */
export function joinWrappedSentences(lines: readonly TextLine[]): TextLine[] {
  const hasFullStops = lines.some((line) => endsSentence(line.text));
  return joinLines(lines, ' ', (line, firstLine, index) => {
    const previousText = lines[index - 1]?.text ?? '';
    if (line.marker !== null || line.isEmphasised || firstLine.isEmphasised || previousText.endsWith(':')) return false;
    if (hasOpenEnding(previousText)) return true;
    if (endsSentence(previousText)) return false;
    if (!startsWithLowerCase(line.text) && !/^[\d(]/.test(line.text)) return false;
    if (isListItem(firstLine) && startsWithLowerCase(line.text)) return !line.text.endsWith(':');
    // A lower-case first letter means nothing from an author who types neither capitals nor full stops.
    if (startsWithLowerCase(firstLine.text) && !hasFullStops) return false;
    return previousText.length >= MIN_WRAP_WIDTH && previousText.length <= MAX_WRAP_WIDTH;
  });
}

/** Joins the lines of hard-wrapped ingredients. Only a list with bullets or numbers shows where an item starts. */
export function joinWrappedIngredients(lines: readonly TextLine[]): TextLine[] {
  const hasMarkers = getMatchRatio(lines, isListItem) >= 0.5;
  return joinLines(lines, ' ', (line, firstLine, index) => {
    if (!hasMarkers || !isListItem(firstLine) || line.marker !== null || line.text.endsWith(':')) return false;
    const isIndented = line.indentWidth > firstLine.indentWidth;
    return hasOpenEnding(lines[index - 1]?.text ?? '') || (isIndented && !startsWithQuantity(line.text));
  });
}
