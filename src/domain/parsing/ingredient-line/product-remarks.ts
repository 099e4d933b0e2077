import { GRADED_FOOD_IDS } from '@domain/foods/catalogue/graded-foods';
import type { Aisle, Food } from '@domain/foods/food';
import { isKindOf, listAncestorIds } from '@domain/foods/food-catalogue';
import { getProductKey } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';
import { toLookupKey } from '@domain/text/lookup-key';

import { findTextFood } from './ingredient-food';
import { listClauses } from './line-clauses';
import { isVerbForm, listWordSpans, type WordRole, type WordSpan } from './word-spans';
import { readSimpleAmount } from '../tokens/read-amount';
import { readUnit } from '../tokens/read-unit';
import { createTokenLine, type TokenLine } from '../tokens/token-line';

interface Clause {
  readonly text: string;
  readonly words: readonly WordSpan[];
  /** A `qualifier` makes it another product: "dark". A `suggestion` is only shown: "or courgette". Null is dropped. */
  readonly kind: 'qualifier' | 'suggestion' | null;
}

const QUALIFIER_ROLES = new Set<WordRole>(['name', 'qualifier', 'processing', 'conjunction']);
/** A longer clause is a sentence about the dish. */
const MAX_QUALIFIER_WORD_COUNT = 3;
/** The fat content of the richest cream. */
const MAX_LIQUID_GRADE_PERCENT = 55;
/** In these aisles, and for an unknown food, "hot" is a variety. */
const SPICY_AISLES = new Set<Aisle | undefined>(['spices', 'condiments', undefined]);

/** "Scallions" is a synonym of "spring onions", and so is the "all-purpose" after "plain flour". */
function isSynonym(clause: string, name: string, language: Language): boolean {
  const product = findTextFood(name, language);
  if (product === null) return false;
  const nounStart = name.lastIndexOf(' ') + 1;
  const modifiedNoun = `${clause} ${name.slice(nounStart)}`;
  const productKeys = [product.food.id, getProductKey(product)];
  return [clause, modifiedNoun, name.slice(0, nounStart) + modifiedNoun]
    .map((text) => findTextFood(text, language))
    .some((match) => match !== null && productKeys.includes(getProductKey(match)));
}

/** Returns whether `clause` narrows a general food down: "chicken (breast or thigh meat)". */
function namesKind(clause: string, name: string, language: Language): boolean {
  const foodId = findTextFood(name, language)?.food.id ?? '';
  return [clause, `${name} ${clause}`].some((text) => {
    const match = findTextFood(text, language);
    return match !== null && isKindOf(match.food, foodId);
  });
}

/** Tells the content of a product, as in "milk (2%)" and "flour (12% protein)", from its share of the recipe. */
function isGrade({ tokens }: TokenLine, food: Food | null = null): boolean {
  const { id = '', aisle, isLiquid } = food ?? {};
  if (isLiquid && tokens.some(({ key }) => Number(key) > MAX_LIQUID_GRADE_PERCENT)) return false;
  if (aisle === 'dairy' || [id, ...listAncestorIds(food)].some((kindId) => GRADED_FOOD_IDS.includes(kindId)))
    return true;
  return (aisle === 'meat' || aisle === 'baking') && tokens.some(({ kind }) => kind === 'word');
}

/** Returns whether `line` is an amount of another food than `name`: "bouquet garni (2 bay leaves)". */
function measuresOtherFood(line: TokenLine, name: string): boolean {
  const { language } = line.lexicon;
  const amount = readSimpleAmount(line, 0);
  const match = amount?.notation === 'digits' ? findTextFood(line.getText(amount.endIndex), language) : null;
  return match !== null && match.startIndex <= 1 && match.food !== findTextFood(name, language)?.food;
}

function classifyClause(line: TokenLine, words: readonly WordSpan[], name: string): Clause['kind'] {
  const clause = line.getText();
  const { lexicon } = line;
  const { language } = lexicon;
  if (line.hasAt(0, 'alternativeWords', 'exampleOpeners')) return findTextFood(clause, language) && 'suggestion';
  if (line.includes('commentWords')) return null;
  if (line.includes('%')) return isGrade(line, findTextFood(name, language)?.food) ? 'qualifier' : null;
  if (measuresOtherFood(line, name)) return 'suggestion';
  if (words.length > MAX_QUALIFIER_WORD_COUNT)
    return !words.some(isVerbForm) && namesKind(clause, name, language) ? 'suggestion' : null;
  if (words[0]?.role === 'conjunction') return null;
  const isUnit = readUnit(line, line.skip(0, 'articles', 'vagueAmounts'))?.endIndex === line.length;
  if (!isUnit && words.every(({ role }) => QUALIFIER_ROLES.has(role)))
    return isSynonym(clause, name, language) ? 'suggestion' : 'qualifier';
  const isListedQualifier = lexicon.qualifiers.has(toLookupKey(clause));
  if (words.length > 1 && !isListedQualifier) return null;

  // "Minced" is work to do on garlic, and the product itself on beef.
  const plainProduct = findTextFood(name, language);
  const product = findTextFood(`${name}, ${clause}`, language);
  if (product?.food !== plainProduct?.food || product?.state !== plainProduct?.state) return 'qualifier';
  if (words[0]?.role === 'temperature') return SPICY_AISLES.has(product?.food.aisle) ? 'qualifier' : null;
  if (words[0]?.role !== 'participle') return null;
  return isListedQualifier ? 'qualifier' : 'suggestion';
}

/** Returns whether `clause` is the next item of a list, or the next part of a sentence, that `previous` is in. */
function continuesClause(clause: Clause, previous: Clause, name: string, language: Language): boolean {
  const { text, words, kind } = clause;
  const isListItem = kind === null && (words[0]?.role === 'conjunction' || isVerbForm(words[0]));
  if (kind !== 'qualifier' && (!isListItem || words.length > MAX_QUALIFIER_WORD_COUNT)) return false;
  // "Such as cod, hake, cooked prawns", "add more lime, soy sauce".
  if (findTextFood(previous.text, language) && findTextFood(text, language)) return true;
  // "Cut into quarters, sixths", unlike "cut into cubes, unsalted".
  const followsSentence = previous.kind === null && previous.words.some(({ role }) => role === 'connector');
  return followsSentence && words.every(({ role }) => role === 'name') && !namesKind(text, name, language);
}

/** Returns the clauses of `note` that describe the product `name`, without those on its preparation, amount or use. */
export function listProductRemarks(name: string, note: string, language: Language): Clause[] {
  const clauses: Clause[] = [];
  for (const line of listClauses(createTokenLine(note, language))) {
    const text = line.getText();
    const words = listWordSpans(line);
    const previous = clauses.at(-1);
    // "Rinsed, dried" is work at home, whereas "thyme, dried" is the product.
    if (previous?.words.some(isVerbForm) && line.lexicon.qualifiers.get(toLookupKey(text)) === 'dried') continue;
    const clause = { text, words, kind: classifyClause(line, words, name) };
    const isContinuation =
      previous && note.includes(`${previous.text}, ${text}`) && continuesClause(clause, previous, name, language);
    clauses.push(isContinuation ? { ...clause, kind: previous.kind } : clause);
  }
  return clauses.filter(({ kind }) => kind !== null);
}
