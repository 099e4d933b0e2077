import type { FoodMatch, WordRange } from '@domain/foods/food';
import type { Unit } from '@domain/measures/unit';

import { type AmountGroup, skipApproximationBackward } from '../tokens/find-amounts';
import type { AmountSpan } from '../tokens/read-amount';
import type { TokenLine } from '../tokens/token-line';

/** An ingredient's fields, joined into one line. */
export interface JoinedFields {
  readonly line: TokenLine;
  /** The index of the name's first token. */
  readonly nameIndex: number;
  readonly hasQuantity: boolean;
  readonly mainUnit: Unit | null;
  readonly getProduct: () => FoodMatch | null;
}

const MAX_CLAUSE_TOKEN_COUNT = 12;

/** Returns the tokens around `group`, as far as the nearest bracket, separator or "and tossed". */
export function findClause(line: TokenLine, group: AmountGroup): WordRange {
  const isInClause = (index: number): boolean =>
    line.getKey(index) !== '' &&
    !line.hasAt(index, line.isAttached(index) ? '()[];,' : '()[];,-') &&
    !(line.hasAt(index, 'conjunctions') && line.hasAt(index + 1, 'additionVerbs'));
  let { startIndex, endIndex } = group;
  while (isInClause(startIndex - 1) && group.startIndex - startIndex < MAX_CLAUSE_TOKEN_COUNT) startIndex--;
  while (isInClause(endIndex) && endIndex - group.endIndex < MAX_CLAUSE_TOKEN_COUNT) endIndex++;
  return { startIndex, endIndex };
}

export function followsApproximation(line: TokenLine, { startIndex }: AmountSpan): boolean {
  return skipApproximationBackward(line, startIndex) < startIndex;
}
