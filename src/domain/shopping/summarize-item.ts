import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { getFoodNames } from '@domain/foods/food-catalogue';
import type { Language } from '@domain/languages/language';
import { inflectCountedWords } from '@domain/parsing/ingredient-line/counted-noun';
import { getLeadingMeasures } from '@domain/parsing/ingredient-line/text-queries';
import { getGrammaticalNumber } from '@domain/parsing/tokens/inflect-words';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { memoizeWeak } from '@domain/text/memoize-weak';
import { applyTextEdits } from '@domain/text/text-edits';

import { type IdentifiableEntry, identifyContributions, identifyEntry, type ProductIdentity } from './identify-product';
import { getItemKey } from './item-key';
import { isBareCount, type ShoppingAmount, splitUnit, sumAmounts } from './shopping-amount';
import type { ShoppingEntry, ShoppingItem } from './shopping-item';
import { roundUpPieceCount, weighAmounts } from './weigh-amounts';

export interface ShownEntry extends ShoppingEntry {
  /** The language of the recipe that gave `name`. Undefined for a typed name, which is shown as typed. */
  readonly recipeLanguage?: Language;
}

/** The total need for one part of a product, such as the yolks of the eggs. */
interface PartTotal extends ShownEntry {
  /** The number of whole pieces that yield it. */
  readonly pieceCount: number;
  /** True for a cut such as a wedge, which leaves nothing of its pieces for the other parts. */
  readonly isCut: boolean;
}

/** What a row shows. The first of `amounts` stands before the name, and the others follow it. */
export interface ItemSummary extends ShownEntry {
  readonly identity: ProductIdentity;
  readonly parts: readonly PartTotal[];
  /** True if `amounts` counts the whole pieces for `parts`, and false if the row shows its only part as written. */
  readonly includesParts: boolean;
}

const REMARK_SEPARATOR = '; ';

/** Returns `name` in the number that agrees with `amount`, if that is a count and the catalogue has the noun. */
export function inflectName(name: string, amount: ShoppingAmount | undefined, language: Language): string {
  if (amount === undefined || !isBareCount(amount)) return name;
  return applyTextEdits(name, inflectCountedWords(createTokenLine(name, language), 0, amount.quantity ?? 1));
}

/** Returns the first name, inflected for `total`. For a noun that the catalogue lacks, a longer spelling is its plural. */
function chooseName(entries: readonly ShoppingEntry[], total: ShoppingAmount | undefined, language: Language): string {
  const [name = '', ...laterNames] = entries.map((entry) => entry.name);
  const inflectedName = inflectName(name, total, language);
  if (total === undefined || !isBareCount(total) || (total.quantity ?? 1) <= 1) return inflectedName;
  const spellings = laterNames.filter((other) => other.length > name.length && getItemKey(other) === getItemKey(name));
  return maxBy([inflectedName, ...spellings], 'length') ?? name;
}

/** A repeated remark is kept once, unless it is an amount, as in "1 cup sugar (200 g)". */
function joinRemarks(entries: readonly ShoppingEntry[]): string {
  const remarks: string[] = [];
  for (const { remark } of entries.filter((entry) => entry.remark !== '')) {
    remarks.push(
      ...remark.split(REMARK_SEPARATOR).filter((text) => !remarks.includes(text) || getLeadingMeasures(text) !== ''),
    );
  }
  return remarks.join(REMARK_SEPARATOR);
}

/** The amounts and the name of a single line stay as they are written. */
function sumEntries(entries: readonly IdentifiableEntry[], language: Language): ShownEntry {
  const writtenAmounts = entries.flatMap((entry) => entry.amounts);
  const onlyEntry = entries[0]?.amounts.length === writtenAmounts.length ? entries[0] : undefined;
  const amounts = onlyEntry ? writtenAmounts : sumAmounts(writtenAmounts);
  const name = onlyEntry?.name ?? chooseName(entries, amounts[0], language);
  const recipeLanguage = entries.find((entry) => entry.source && entry.name === name)?.source?.view.language;
  return { name, remark: joinRemarks(entries), amounts, recipeLanguage };
}

/** Rewrites "1 Knoblauchzehe" in the words of "2 Zehen Knoblauch", so that the two sum. */
function applyCountUnit(entries: readonly ShoppingEntry[], { product }: ProductIdentity): readonly ShoppingEntry[] {
  const model = entries.find(
    ({ amounts: [amount] }) => amount && splitUnit(amount.unit).key === product?.food.countUnit,
  );
  if (model === undefined) return entries;
  const unit = model.amounts[0]?.unit ?? null;
  return entries.map((entry) => {
    const amounts = entry.amounts.map((amount) => (isBareCount(amount) ? { ...amount, unit } : amount));
    return entry.amounts.some(isBareCount) ? { ...entry, name: model.name, amounts } : entry;
  });
}

function sumPart(contributions: readonly IdentifiableEntry[], language: Language): PartTotal {
  const { part, product } = identifyContributions(contributions);
  const pieceCount = sumBy(
    contributions.flatMap(({ amounts }) => amounts),
    (amount) => {
      const grams = weighAmounts([amount], part);
      // A count without a weight is one of whole pieces: "2 lemon zests".
      if (grams === null) return isBareCount(amount) ? (amount.quantity ?? 0) : 0;
      return grams / (part?.food.gramsPerPurchasedPiece ?? 1);
    },
  );
  const isCut = part?.food.parentFoodId === product?.food.id;
  return { ...sumEntries(contributions, language), pieceCount: roundUpPieceCount(pieceCount), isCut };
}

/** Different parts come from the same pieces: three yolks and three whites are three eggs. */
export function countWholePieces(parts: readonly PartTotal[], { product, language }: ProductIdentity): ShoppingEntry {
  const [cuts, sharedParts] = partition(parts, 'isCut');
  const quantity = sumBy(cuts, 'pieceCount') + Math.max(0, ...sharedParts.map(({ pieceCount }) => pieceCount));
  const [foodName] = getFoodNames(product?.food.id ?? '', language);
  const name = foodName?.[getGrammaticalNumber(quantity)] ?? '';
  return { name, remark: '', amounts: [{ quantity, unit: null }] };
}

export function summarizeContributions(allContributions: readonly IdentifiableEntry[]): ItemSummary {
  // The words of "chicken or vegetable stock" would be wrong for a row that also holds "chicken stock".
  const contributions = partition(allContributions, (entry) => !entry.source || !identifyEntry(entry).isChoice).flat();
  const identity = identifyContributions(allContributions);
  const [partContributions, wholeContributions] = partition(contributions, (contribution) => {
    if (!contribution.source || contribution.amounts.length === 0) return false;
    const { part, product } = identifyEntry(contribution);
    return part !== null && product?.food === identity.product?.food;
  });
  const partGroups = groupBy(partContributions, (contribution) => identifyEntry(contribution).part?.food.id);
  const parts = Object.values(partGroups).map((group) => sumPart(group, identity.language));

  const hasWholeAmount = wholeContributions.some(({ amounts }) => amounts.length > 0);
  const includesParts = parts.some(({ amounts }, index) => hasWholeAmount || index > 0 || amounts.some(isBareCount));
  const entries = includesParts ? [...wholeContributions, countWholePieces(parts, identity)] : contributions;
  return { ...sumEntries(applyCountUnit(entries, identity), identity.language), identity, parts, includesParts };
}

/** A tick keeps an item's contributions, and so its summary. */
const getCachedSummary = memoizeWeak(summarizeContributions);

export function summarizeItem(item: ShoppingItem): ItemSummary {
  return getCachedSummary(item.contributions);
}

export function getItemProductKey(item: ShoppingItem): string {
  return summarizeItem(item).identity.key;
}
