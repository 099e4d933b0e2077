import type { Product } from '@domain/foods/food';
import { getGramsPerUnit } from '@domain/foods/food-weights';

import type { AmountRole } from './amount-role';
import type { IngredientContent } from './ingredient';
import type { AmountGroup } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** Two pieces are too few: their total may be the weight of one large piece. */
const MIN_COUNT = 3;
/** How much heavier or lighter than the catalogue's figure a piece may be. */
const MAX_WEIGHT_RATIO = 2;

/**
 * Brackets with only a weight do not say whether it is that of each piece or of all. Returns the other `role` where the
 * usual weight of a piece fits only that: "4 (800 g) chicken breasts" has a total, and "4 salmon fillets (6 oz)" a size.
 */
export function correctByPieceWeight(
  role: AmountRole,
  group: AmountGroup,
  line: TokenLine,
  { quantity, unit }: IngredientContent,
  getProduct: () => Product | null,
): AmountRole {
  const [amount] = group.amounts;
  const isAlone = line.hasAt(group.startIndex - 1, '(') && line.hasAt(group.endIndex, ')');
  if (!isAlone || amount.unit?.kind !== 'mass' || unit !== null || quantity === null || quantity < MIN_COUNT)
    return role;
  const product = getProduct();
  const pieceGrams = product && getGramsPerUnit(product, 'piece');
  if (pieceGrams === null) return role;

  const pieceCount = (amount.quantity * amount.unit.baseAmount) / pieceGrams;
  if (pieceCount >= quantity / MAX_WEIGHT_RATIO) return pieceCount <= MAX_WEIGHT_RATIO ? role : 'equivalent';
  // Only cuts are sold by their size. The weight after small fruit or vegetables is still their total.
  const isCut = product?.food.aisle === 'meat' || product?.food.aisle === 'fish';
  return isCut && Math.max(pieceCount, 1 / pieceCount) <= MAX_WEIGHT_RATIO ? 'size' : role;
}
