import type { WordRange } from '@domain/foods/food';
import type { Term } from '@domain/languages/word-lists';
import { getTimeUnits } from '@domain/languages/word-values';
import { isWeightOrVolume } from '@domain/measures/unit';
import { matchPhrase } from '@domain/text/phrase-index';
import type { TokenSpan } from '@domain/text/tokenize';

import { startsProductName } from './counted-noun';
import { isFoodCount } from './food-count';
import { followsApproximation, type JoinedFields } from './joined-fields';
import { findClause } from './line-clauses';
import { findLengthEndIndex, followsCount, isAmountByLength, isAttributive, isMultipack } from './sizes';
import { type AmountGroup, skipApproximationBackward } from '../tokens/find-amounts';
import { hasUnit, type MeasureSpan } from '../tokens/read-amount';
import { readCountUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

/**
 * What a number in an ingredient states.
 *
 * - `main`: the amount of the line.
 * - `equivalent`: the amount before it, in other terms: "(about 2 lemons)".
 * - `addition`: more of this food or of another: "plus 1 tbsp", "mixed with 2 tsp water".
 * - `alternative`: the amount of a substitute: "or ⅓ cup oil".
 * - `size`: that of one pack, piece or addition. It is converted, and not scaled.
 * - `fixed`: a length, a temperature, a percentage, equipment or part of a name. It stays as written.
 * - `unknown`: a number without evidence for any of these. It stays as written.
 */
export type AmountRole = 'main' | 'equivalent' | 'addition' | 'alternative' | 'size' | 'fixed' | 'unknown';

/** From this quantity on, "C" means degrees Celsius and not cups. */
const MIN_CELSIUS = 20;
/** Allows for the adjectives of "2 litre shallow baking dish". */
const MAX_EQUIPMENT_OFFSET = 4;

function startsName({ line, nameIndex }: JoinedFields, { startIndex }: TokenSpan): boolean {
  return startIndex === line.skip(nameIndex, '(', 'unitModifiers');
}

/** Returns true for the brackets of "ginger (5 cm)", and false for those of "ginger, sliced (3 mm)". */
function followsName({ line }: JoinedFields, group: AmountGroup): boolean {
  const startIndex = group.startIndex - 1;
  const isAlone = line.hasAt(startIndex, '(') && line.hasAt(group.endIndex, ')');
  return isAlone && findClause(line, { ...group, startIndex }).startIndex === 0;
}

/** The count of the line itself is not among the tokens. */
function isSizeAfterCount(fields: JoinedFields, group: AmountGroup): boolean {
  return startsName(fields, group) ? fields.hasQuantity && fields.mainUnit === null : followsCount(fields.line, group);
}

function isFixed(fields: JoinedFields, group: AmountGroup, clause: WordRange): boolean {
  const { line } = fields;
  const [amount] = group.amounts;
  const { endIndex, unit, notation } = amount;
  if (notation === 'foreignWords' || startsProductName(line, amount)) return true;
  if (findLengthEndIndex(line, amount) !== null) {
    const restatesLength =
      fields.mainUnit?.kind === 'length' && (startsName(fields, group) || followsName(fields, group));
    return fields.hasQuantity ? !restatesLength : !isAmountByLength(line, amount);
  }
  if (notation === 'article' && !(isWeightOrVolume(unit) && followsApproximation(line, amount))) return true;
  // The fraction of "2 half chickens" is the size of each.
  const isPieceFraction = notation === 'words' && amount.quantity < 1 && !isWeightOrVolume(unit);
  if (isPieceFraction && isSizeAfterCount(fields, group)) return true;
  if (!hasUnit(amount)) {
    const isTime = matchPhrase(line.tokens, endIndex, getTimeUnits()) !== null;
    return isTime || /^[%°]/.test(line.getKey(endIndex)) || line.isJoiningHyphen(endIndex);
  }
  // "1 cup = 250 ml" defines the unit.
  if (amount.quantity === 1 && line.getKey(endIndex) === '=') return true;
  // "In one piece" is a manner of speaking.
  if (notation === 'words' && amount.unit.key === 'piece' && endIndex === clause.endIndex) return true;
  if (amount.quantity >= MIN_CELSIUS && line.getKey(amount.unitMatch.spellingIndex) === 'c') return true;
  const searchEndIndex = Math.min(clause.endIndex, group.endIndex + MAX_EQUIPMENT_OFFSET);
  const isEquipment = line.includes('equipmentAndTinWords', group.endIndex, searchEndIndex);
  return isEquipment && isSizeAfterCount(fields, group) && readCountUnit(line, line.skip(group.endIndex, ')')) === null;
}

/** "4 steaks of 200 g", "en cubes de 25 g". */
function isSizeAfterNoun({ line, hasQuantity, mainUnit }: JoinedFields, group: AmountGroup): boolean {
  const endIndex = skipApproximationBackward(line, group.startIndex);
  const linkIndex = line.skipBack(endIndex, 'partitives');
  if (linkIndex === endIndex || !line.isWord(linkIndex - 1)) return false;
  const isCounted = hasQuantity && !isWeightOrVolume(mainUnit) && findClause(line, group).startIndex === 0;
  return isCounted || line.hasBefore(linkIndex, 'pieceWords') || readCountUnit(line, linkIndex - 1) !== null;
}

function isPieceSize(fields: JoinedFields, group: AmountGroup, amount: MeasureSpan): boolean {
  if (!isWeightOrVolume(amount.unit)) return isMultipack(fields.line, amount);
  // In "200 g (7 oz) cubes of beef" the brackets restate the main amount.
  const restatesMain = isWeightOrVolume(fields.mainUnit) && group.startIndex <= fields.nameIndex + 1;
  return (
    !restatesMain &&
    (isAttributive(fields.line, group) || isSizeAfterCount(fields, group) || isSizeAfterNoun(fields, group))
  );
}

/** Neither "4 medium-sized" nor "or 1 tsp each cumin and paprika" gives the amount of one piece. */
function hasSizeSuffix(line: TokenLine, group: AmountGroup, clause: WordRange): boolean {
  const rest = line.slice(group.endIndex, clause.endIndex);
  const isSubstitute = line.includes('alternativeWords', clause.startIndex, group.startIndex);
  if (isSubstitute && rest.hasAt(0, 'foodDistributives') && rest.findFood() !== null) return false;
  return rest.includes('sizeSuffixes', hasUnit(group.amounts[0]) ? 0 : rest.skip(0, 'unitModifiers'));
}

/** Returns the role of `group`, which is in the name or the note of `fields`. */
export function getAmountRole(fields: JoinedFields, group: AmountGroup): AmountRole {
  const { line, hasQuantity, mainUnit } = fields;
  const [amount] = group.amounts;
  const clause = findClause(line, group);
  const isAfter = (term: Term): boolean => line.includes(term, clause.startIndex, group.startIndex);

  if (isFixed(fields, group, clause)) return 'fixed';
  if (line.includes('totals', clause.startIndex, clause.endIndex)) return 'equivalent';
  if (!hasUnit(amount) && !isFoodCount(fields, amount, clause))
    return amount.notation === 'digits' ? 'unknown' : 'fixed';
  // In "je 1 TL Salz und Pfeffer", the prefix refers to the foods.
  const hasSizePrefix = isAfter('sizePrefixes') && (hasQuantity || group.startIndex > 1);
  if (hasSizePrefix || hasSizeSuffix(line, group, clause) || (hasUnit(amount) && isPieceSize(fields, group, amount)))
    return 'size';
  if (isAfter('alternativeWords')) return 'alternative';
  if (isAfter('sumLinks') || isAfter('subtractionWords') || isAfter('additionLinks')) return 'addition';
  if (mainUnit?.kind === 'container') return 'size';
  return hasQuantity ? 'equivalent' : 'main';
}
