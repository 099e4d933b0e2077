import type { DocumentLine, LineRole } from '@domain/parsing/document/lines/text-line';

/** A fold takes a row itself, so a shorter run is shown as it is. */
const MIN_FOLDED_LINE_COUNT = 2;

export interface LineRow {
  readonly kind: 'line';
  readonly index: number;
  readonly line: DocumentLine;
}

/** Stands for a run of left-out lines, which follow it if `isExpanded`. */
export interface FoldRow {
  readonly kind: 'fold';
  readonly lineIndexes: readonly number[];
  readonly isExpanded: boolean;
}

function groupLeftOutRuns(lines: readonly DocumentLine[]): LineRow[][] {
  const runs: LineRow[][] = [];
  lines.forEach((line, index) => {
    if (line.role !== 'leftOut' || lines[index - 1]?.role !== 'leftOut') runs.push([]);
    runs.at(-1)?.push({ kind: 'line', index, line });
  });
  return runs;
}

/** Returns the rows that show `lines`. A left-out run is folded unless one of its lines is in `expandedIndexes`. */
export function listLineRows(
  lines: readonly DocumentLine[],
  expandedIndexes: readonly number[],
): (LineRow | FoldRow)[] {
  const expandedIndexSet = new Set(expandedIndexes);
  return groupLeftOutRuns(lines).flatMap((run): (LineRow | FoldRow)[] => {
    if (run.length < MIN_FOLDED_LINE_COUNT) return run;
    const lineIndexes = run.map(({ index }) => index);
    const isExpanded = lineIndexes.some((index) => expandedIndexSet.has(index));
    return [{ kind: 'fold', lineIndexes, isExpanded }, ...(isExpanded ? run : [])];
  });
}

/** Gives `role` to the lines from `startIndex` up to, but not including, `endIndex`. */
export function setLineRoles(
  lines: readonly DocumentLine[],
  role: LineRole,
  startIndex: number,
  endIndex: number,
): DocumentLine[] {
  return lines.map((line, index) => (index >= startIndex && index < endIndex ? { ...line, role } : line));
}
