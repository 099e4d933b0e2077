import { NUMBER_WORD_PATTERN } from '@domain/quantities/number-words';
import { NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { readUnit } from '@domain/quantities/read-amount';
import { buildWordPattern } from '@domain/text/word-lists';

import type { SentenceContext } from './sentence-context';

/**
 * What a weight or volume in a step describes. A `total` grows with the recipe. A `fixed` amount, such as that of one
 * piece or one can, is only converted. The nominal size of `equipment` is neither scaled nor converted.
 */
type MeasureRole = 'total' | 'fixed' | 'equipment';

const EQUIPMENT = buildWordPattern(`
  (?:sauce|stock|crock)?p(?:an|ot) dish casserole skillet wok oven cooker bowl basin mou?ld ramekin mixer processor
  blender jug pitcher bucket crock carboy vessel measure measuring scoop ladle capacity pressure
  (?:loaf|cake|muffin|bundt).tin
`);
const EQUIPMENT_ADJECTIVE = buildWordPattern(`
  heavy(?:-\\w+)? large larger small medium deep shallow wide round square oval glass metal ceramic stainless steel cast
  iron cast-iron enamell?ed non-?stick oven-?proof heat-?proof greased buttered baking roasting frying mixing gratin
  souffl[eé] saut[eé] sauce soup stock pudding pie loaf cake muffin bundt tube dutch slow pressure instant stand food or
  dry liquid pyrex earthenware
`);
/** Matches after the measure in "2 litre baking dish", but not in "1 cup pan juices". */
const EQUIPMENT_AFTER = new RegExp(
  `^\\)?(?: ${EQUIPMENT_ADJECTIVE},?){0,4} ${EQUIPMENT}(?:e?s)?\\b(?!-| (?:juice|drip))`,
);
/** Matches before the measure in "holds at least 4 litres" and "dish (about 2 litres)". */
const EQUIPMENT_BEFORE = new RegExp(
  `\\b(?:capacity(?: of)? |holds? |${EQUIPMENT} \\()(?:at least |about |around |approximately )?$`,
);

/** A hyphen between the number and its unit, as in "6-ounce" and "1/2-pound", makes a measure a size. */
const HYPHENATED_SIZE = new RegExp(String.raw`^[^(/]*${NUMERAL_PATTERN}-[a-z]|/\d-[a-z]`, 'i');
const PIECE_AFTER =
  /^\)? (?:portion|serving|increment|batch|patt(?:y|ie)|fillet|steak|round|mound|size|sized|big)e?s?\b/;
/** "A 4 lb chicken", "two 6 oz fillets" and "2 x 400 g" give a size, but "a ½ cup of milk" does not. */
const COUNT_BEFORE = new RegExp(String.raw`(?:\b(?:an?|${NUMBER_WORD_PATTERN})|\d ?[x×]) ?\(?$|\d \($`);
const WHOLE_NUMBER_START = /^\d+(?![\d/⁄])/;

/** "Each side" and "each addition" do not divide an amount between pieces. */
const DISTRIBUTIVE = /\b(?:each|per|for every)\b(?! (?:side|addition|other|pack|the))|\bapiece\b|\bat a time\b/;
/** An "each" in brackets or after another unit applies to an earlier amount. */
const UNRELATED_DISTRIBUTIVE = /\([^()]*\)|(?:spoons?|sp\.?|cups?) each\b/g;
/** In "1 tsp each of salt and pepper", "each" refers to the ingredients. */
const EACH_INGREDIENT = /^ each:? (?!and |then |[io]n |[io]nto |to |with |for |over )[a-z -]{3,30}(?:,| and )/;
const CLAUSE_END = new RegExp(
  [
    // A list of amounts continues past "and": "put 1 tbsp jam and 2 tbsp cream on each".
    `(?:,? and|,) (?!(?:and )?${NUMERAL_PATTERN}|each\\W*$)`,
    '\\b(?:then|until)\\b',
    // The total before its own portion: "add 3 cups of flour, 1 cup at a time".
    `(?:, |\\()(?:about )?${NUMERAL_PATTERN}[^,()]*(?:at a time|each\\)|per \\w+\\))`,
  ].join('|'),
);
/** A larger batch has more pancakes or dumplings, not larger ones: "pour ¼ cup batter into the pan". */
const PORTIONED_FOOD_AFTER = /^(?: \([^()]*\))?(?: of)?(?: the)?(?: \w+)? (?:batter|filling|dough|mixture)\b/;
const MAX_PORTION_BASE_AMOUNT = 250;
const PORTIONING_VERB = /\b(?:scoop|take|drop|roll|shape|form|spoon|ladle)\b/;
/** "Reserve 1 cup of the batter" takes a part of the total, not one portion. */
const RESERVING_WORD = /\b(?:reserve|aside|have|remaining)\b/;
const PORTION_BEFORE = /\b(?:(?:divide|portion|shape|form|roll)\b.* into|(?:minutes?|hours?) for) $/;

function isPortion(baseAmount: number, { before, after }: SentenceContext): boolean {
  const [food] = PORTIONED_FOOD_AFTER.exec(after) ?? [];
  if (food === undefined || baseAmount > MAX_PORTION_BASE_AMOUNT) return PORTION_BEFORE.test(before);
  return PORTIONING_VERB.test(before) || !(food.endsWith('mixture') || RESERVING_WORD.test(before));
}

function isPieceSize(measureText: string, { before, after }: SentenceContext): boolean {
  return (
    HYPHENATED_SIZE.test(measureText.replace('-to-', ' ')) ||
    PIECE_AFTER.test(after) ||
    precedesCountUnit(after) ||
    (COUNT_BEFORE.test(before) && WHOLE_NUMBER_START.test(measureText) && !after.startsWith(' of '))
  );
}

/** "400 g tin" and "50 g balls" are sizes. "1 tsp cloves" and "2 cups leaves" are amounts of a food. */
function precedesCountUnit(after: string): boolean {
  const unitStart = after.startsWith(') ') ? ') '.length : ' '.length;
  const unit = readUnit(after, unitStart)?.unit;
  return unit !== undefined && (unit.isContainer || /^(?:piece|ball|chunk|slice|stick|square|slab)$/.test(unit.key));
}

export function isEquipmentSize({ before, after }: SentenceContext): boolean {
  return EQUIPMENT_AFTER.test(after) || EQUIPMENT_BEFORE.test(before);
}

/** `baseAmount` is the value of `measureText` in grams or millilitres. */
export function getMeasureRole(measureText: string, baseAmount: number, context: SentenceContext): MeasureRole {
  const { before, after } = context;
  if (isEquipmentSize(context)) return 'equipment';
  if (isPieceSize(measureText, context) || isPortion(baseAmount, context)) return 'fixed';
  if (EACH_INGREDIENT.test(after)) return 'total';
  const [clauseAfter = ''] = after.split(CLAUSE_END, 1);
  const clauseBefore = before.replace(UNRELATED_DISTRIBUTIVE, '');
  return DISTRIBUTIVE.test(clauseBefore) || DISTRIBUTIVE.test(clauseAfter) ? 'fixed' : 'total';
}
