import type { Token } from '@domain/text/tokenize';

import type { LineEvidence, ListScores } from './scores';
import type { Field } from '../lines/fields';
import type { Part } from '../lines/part-headings';
import type { LineRole, TextLine } from '../lines/text-line';
import type { PageEvidence } from '../page/page-weights';

export type Evidence = LineEvidence | PageEvidence;

/**
 * A line that may stand anywhere, and so says nothing about where a list starts or ends. A `reference` points outside
 * the recipe, as a link, a call to subscribe or the entry of a log does. A `reply` is a chat message that the recipe's
 * author did not send.
 */
export type Insertion = 'control' | 'field' | 'reference' | 'remark' | 'reply' | 'signOff';

/** The part whose heading a line stands under. `end` follows a sign that the steps are over. */
export type Position = Part | 'start' | 'end';

export interface AnalysedLine {
  readonly line: TextLine;
  readonly words: readonly Token[];
  readonly headedPart: Part | null;
  readonly fields: readonly Field[];
  readonly insertion: Insertion | null;
  readonly position: Position;
  readonly evidence: readonly Evidence[];
  /** The result of `scoreLine`. What the rest of a page says about the line does not count. */
  readonly scores: ListScores;
}

export interface AssignedLine extends AnalysedLine {
  readonly role: LineRole;
}

/** Returns the names in `flags` whose value is true. */
export function listEvidence(flags: Partial<Record<Evidence, boolean>>): Evidence[] {
  return (Object.keys(flags) as Evidence[]).filter((name) => flags[name]);
}

/** Returns true if there is a `line`, and it has any of `names`. */
export function hasEvidence(line: Pick<AnalysedLine, 'evidence'> | undefined, ...names: Evidence[]): boolean {
  return line !== undefined && names.some((name) => line.evidence.includes(name));
}

export function isAmount(line: AnalysedLine | undefined): boolean {
  return line?.insertion === null && hasEvidence(line, 'measure', 'count');
}

export function isMeasuredFood(line: AnalysedLine): boolean {
  return isAmount(line) && hasEvidence(line, 'food');
}

export function isCommandSentence(line: AnalysedLine | undefined): boolean {
  return hasEvidence(line, 'instruction') && hasEvidence(line, 'sentence');
}

export function isProse(line: AnalysedLine | undefined): boolean {
  return line?.insertion === null && !isAmount(line) && hasEvidence(line, 'manyWords', 'sentence', 'number');
}
