import { getGramsPerUnit } from '@domain/foods/food-weights';

import type { AmountRole } from './amount-role';
import type { JoinedFields } from './joined-fields';
import type { AmountGroup } from '../tokens/find-amounts';

/** Two pieces are too few: their total may be the weight of one large piece. */
const MIN_COUNT = 3;
/** How much heavier or lighter than the catalogue's figure a piece may be. */
const MAX_WEIGHT_RATIO = 2;

/**
 * Brackets with only a weight do not say whether it is that of each piece or of all. Returns a role where the usual
 * weight of a piece fits only one: "4 (800 g) chicken breasts" has a total, and "4 salmon fillets (6 oz)" a size.
 */
export function getRoleByPieceWeight(fields: JoinedFields, group: AmountGroup, count: number): AmountRole | null {
  const [{ quantity, unit }] = group.amounts;
  const isAlone = fields.line.hasAt(group.startIndex - 1, '(') && fields.line.hasAt(group.endIndex, ')');
  const product = isAlone && count >= MIN_COUNT ? fields.getProduct() : null;
  const pieceGrams = product && getGramsPerUnit(product, 'piece');
  if (pieceGrams === null || unit?.kind !== 'mass') return null;

  const pieceCount = (quantity * unit.baseAmount) / pieceGrams;
  if (pieceCount >= count / MAX_WEIGHT_RATIO) return pieceCount > MAX_WEIGHT_RATIO ? 'equivalent' : null;
  // Only cuts are sold by their size. The weight after small fruit or vegetables is still their total.
  const isCut = product?.food.aisle === 'meat' || product?.food.aisle === 'fish';
  return isCut && Math.max(pieceCount, 1 / pieceCount) <= MAX_WEIGHT_RATIO ? 'size' : null;
}
