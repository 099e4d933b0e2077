import type { FoodMention } from '@domain/foods/food';
import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import type { Term } from '@domain/languages/word-lists';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';
import { TokenLine } from '@domain/parsing/tokens/token-line';

import { type AnalysedLine, type Evidence, hasEvidence, isMeasuredFood, listEvidence } from './analysed-line';
import { listStems } from '../lines/phrases';
import { splitSentences, trimDecoration } from '../lines/text-features';

/** Short enough for "egg" and "eggs" to be equal. */
const FOOD_STEM_LENGTH = 3;
const COOKING_TERMS: Term[] = ['verbs', 'allFinalVerbs', 'kitchenWords', 'equipmentAndTinWords', 'allMixtureWords'];
const INGREDIENT_EVIDENCE: Evidence[] = ['measure', 'count', 'qualifier', 'onlyFood', 'sectionNoun', 'titleCase'];
const STEP_EVIDENCE: Evidence[] = ['timing', 'directionWord', 'laterInstruction', 'number', 'bullet'];
/** A last word that is a German or Dutch infinitive, and no participle. */
const INFINITIVE_END = / (?!ge)[a-zà-ÿß]+e[lr]?n$/;

function isCommand(analysis: AnalysedLine): boolean {
  return hasEvidence(analysis, 'instruction') && !hasEvidence(analysis, 'narrative');
}

/** Returns true for "Smush the bananas" and "Kartoffeln pellen", and false for "Cold butter" and "Oil for frying". */
function hasUnknownVerb(words: TokenLine, foods: readonly FoodMention[]): boolean {
  if (words.includes('purposeWords')) return false;
  if (foods[0]?.startIndex === words.skip(1, 'particles', 'determiners')) return containsProduct(words.getKey(0));
  return (
    words.lexicon.words.finalVerbs !== undefined &&
    INFINITIVE_END.test(words.text) &&
    foods.at(-1)?.endIndex !== words.length
  );
}

/** Returns true for "Squeeze of lemon". Where verbs have no endings, only the next word shows a noun. */
function hasVerbAsNoun(words: TokenLine, foods: readonly FoodMention[]): boolean {
  return (
    foods.length > 0 &&
    !words.lexicon.words.verbEndings &&
    words.hasAt(0, 'cookingVerbs') &&
    words.hasAt(1, 'partitives')
  );
}

/** Returns true for "eggs and cheese in a bowl", and false for "Sugar for dusting on top". */
function hasLocation(analysis: AnalysedLine, words: TokenLine): boolean {
  if (hasEvidence(analysis, 'instruction', 'narrative', 'bullet', 'upperCase', ...INGREDIENT_EVIDENCE)) return false;
  return words.includes('locationPhrases') && !words.includes('purposeWords');
}

/** Returns true for "The kids ate it all" and "I had three helpings", and false for "I bake it for an hour". */
function isSmallTalk(analysis: AnalysedLine, words: TokenLine): boolean {
  if (analysis.line.marker !== null || hasEvidence(analysis, 'laterInstruction', 'directionWord', 'withinStep'))
    return false;
  const startsWithPronoun = words.hasAt(0, 'narrativeWords') && !words.hasAt(0, 'clauseWords');
  // A step may end in small talk, so only its first sentence is searched.
  const [firstSentence = ''] = splitSentences(words.text);
  const firstWords = words.withTokens(words.tokens.filter(({ end }) => end <= firstSentence.length));
  return (
    firstWords.includes('smallTalkWords') ||
    (startsWithPronoun && !hasEvidence(analysis, 'cookingVerb', 'timing', 'kitchenWord'))
  );
}

/**
 * Returns, for each of `lines`, the evidence in how it relates to those above it. A step refers to a food that is
 * already listed, whatever its verb, and an off-topic line after a step has no cooking term of `language`.
 */
export function listTopicEvidence(lines: readonly AnalysedLine[], language: Language): Evidence[][] {
  const listedStems = new Set<string>();
  const lastCommandIndex = lines.findLastIndex((analysis) => analysis.insertion === null && isCommand(analysis));
  let isAfterStep = false;
  return lines.map((analysis, index) => {
    isAfterStep &&= !isMeasuredFood(analysis);
    const words = new TokenLine(analysis.line.text, analysis.words, getLexicon(language));
    const foods = words.listFoods();
    const stems = foods.flatMap(({ food, startIndex, endIndex }) =>
      listStems(words.tokens.slice(startIndex, endIndex), FOOD_STEM_LENGTH).concat(food.id),
    );
    const hasListedFood = stems.some((stem) => listedStems.has(stem));
    const isAboutCooking =
      foods.length > 0 ||
      isCommand(analysis) ||
      hasEvidence(analysis, ...STEP_EVIDENCE) ||
      COOKING_TERMS.some((term) => words.includes(term));
    const canBeStep = hasListedFood && !hasEvidence(analysis, 'narrative', 'manyWords', ...INGREDIENT_EVIDENCE);
    const isTerseStep = canBeStep && (isAfterStep || hasUnknownVerb(words, foods));
    const evidence = listEvidence({
      listedFood: isTerseStep,
      location: (hasListedFood || (listedStems.size > 0 && foods.length === 0)) && hasLocation(analysis, words),
      verbAsNoun: hasVerbAsNoun(words, foods),
      smallTalk: lastCommandIndex !== -1 && index > lastCommandIndex && isSmallTalk(analysis, words),
      offTopic: isAfterStep && !isAboutCooking,
      finalEmoji:
        (isAfterStep || listedStems.size + foods.length === 0) && !words.text.endsWith(trimDecoration(words.text)),
    });
    // A verb of another language may match by chance, so a command also needs a listed food or a time.
    isAfterStep ||= isTerseStep || (isCommand(analysis) && (hasListedFood || hasEvidence(analysis, 'timing')));
    stems.forEach((stem) => listedStems.add(stem));
    return evidence;
  });
}
