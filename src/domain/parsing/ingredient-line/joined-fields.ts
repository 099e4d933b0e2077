import type { FoodMatch } from '@domain/foods/food';
import type { Unit } from '@domain/measures/unit';

import { skipApproximationBackward } from '../tokens/find-amounts';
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

export function followsApproximation(line: TokenLine, { startIndex }: AmountSpan): boolean {
  return skipApproximationBackward(line, startIndex) < startIndex;
}
