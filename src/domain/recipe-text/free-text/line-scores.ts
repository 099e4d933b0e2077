import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { findDurations } from '@domain/durations/find-durations';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { isPurposePhrase } from '../ingredient-headings';
import {
  endsSentence,
  hasSeveralSentences,
  isTitleCase,
  listWords,
  removeParentheses,
  startsWithLowerCase,
  startsWithQuantity,
} from '../text-features';
import { isListItem, type TextLine } from '../text-line';
import { COOKING_VERBS, FINAL_COOKING_VERBS, INSTRUCTION_OPENERS, NARRATIVE_WORDS } from '../vocabulary';
import { parseFieldLine } from './field-lines';

/** The evidence that a line is running text, an ingredient or a step. Only the differences matter. */
export interface LineScores {
  readonly prose: number;
  readonly ingredients: number;
  readonly steps: number;
}

const FEATURE_SCORES = {
  title: { prose: 8, ingredients: 0, steps: 0 },
  field: { prose: 2, ingredients: 0, steps: 0 },
  sectionHeading: { prose: 0, ingredients: 1, steps: 1.5 },
  bullet: { prose: -2, ingredients: 2, steps: 0 },
  number: { prose: -2, ingredients: 0, steps: 4 },
  amount: { prose: -2, ingredients: 4, steps: -2 },
  instruction: { prose: 0, ingredients: -2, steps: 4 },
  cookingVerb: { prose: 0, ingredients: 0, steps: 1 },
  narrative: { prose: 2, ingredients: -1, steps: 0 },
  fewWords: { prose: 0, ingredients: 2, steps: 0 },
  manyWords: { prose: 1, ingredients: -1, steps: 1 },
  sentenceEnd: { prose: 1, ingredients: -0.5, steps: 1 },
  severalSentences: { prose: 1, ingredients: -1, steps: 1 },
  wrappedSentence: { prose: 2, ingredients: -1, steps: 2 },
} as const satisfies Record<string, LineScores>;

type Feature = keyof typeof FEATURE_SCORES;

const MAX_FEW_WORD_COUNT = 5;
const MIN_MANY_WORD_COUNT = 9;
const MIN_WRAPPED_LINE_LENGTH = 60;

/** Returns true for a sentence in the imperative, such as "Chop the onion" or "Meanwhile, boil the rice". */
export function isInstruction(text: string): boolean {
  if (startsWithQuantity(text)) return FINAL_COOKING_VERBS.has(listWords(text).at(-1) ?? '') && endsSentence(text);
  const words = listWords(text);
  const [firstWord = ''] = words;
  if (COOKING_VERBS.has(firstWord)) return true;
  // "Öl zum Braten" is an ingredient.
  if (FINAL_COOKING_VERBS.has(words.at(-1) ?? '')) return words.at(-2) !== 'zum';
  return INSTRUCTION_OPENERS.has(firstWord) && words.some((word) => COOKING_VERBS.has(word));
}

/** Returns true when `text` has an ingredient's quantity or unit. */
export function hasAmount(text: string): boolean {
  if (startsWithQuantity(text)) return true;
  if (endsSentence(text) || listWords(text).length >= MIN_MANY_WORD_COUNT || isInstruction(text)) return false;
  const { quantity, unit } = parseIngredientLine(text);
  return quantity !== null || unit !== null;
}

/** Returns false when the first line of a text already belongs to a list. "3 Bean Salad" is a title. */
function canBeTitle({ text, textWithMarker, marker, isEmphasised }: TextLine): boolean {
  if (marker === 'heading' || isEmphasised) return true;
  if (marker === 'number' || /^[-*+•]/.test(textWithMarker) || isPurposePhrase(text.replace(/:$/, ''))) return false;
  if (!startsWithQuantity(text)) return !(isInstruction(text) && endsSentence(text));
  return parseIngredientLine(text).unit === null && (findDurations(text).length > 0 || isTitleAfterNumber(text));
}

function isTitleAfterNumber(text: string): boolean {
  const name = text.replace(/^\d+[ -]/, '');
  return name.includes(' ') && (isTitleCase(name) || /^ingredient/i.test(name));
}

function continuesSentence(line: TextLine, previousLine: TextLine | undefined): boolean {
  if (previousLine === undefined || isListItem(line) || previousLine.marker === 'bullet') return false;
  const { text } = previousLine;
  const isOpenSentence = text.length >= MIN_WRAPPED_LINE_LENGTH && /[\p{L},]$/u.test(text) && !startsWithQuantity(text);
  return isOpenSentence && (startsWithLowerCase(line.text) || endsSentence(line.text));
}

function listFeatures(line: TextLine, previousLine: TextLine | undefined): Feature[] {
  if (line.marker !== 'number' && parseFieldLine(line.text).length > 0) return ['field'];
  const text = removeParentheses(line.text);
  const words = listWords(text);
  const hasManyWords = words.length >= MIN_MANY_WORD_COUNT;
  const isCaption = line.marker === null && !hasManyWords && (text.endsWith(':') || isPurposePhrase(text));
  if (line.marker === 'heading' || isCaption) return ['sectionHeading'];

  return compact<Feature>([
    line.marker,
    hasAmount(line.text) && 'amount',
    isInstruction(text) && 'instruction',
    words.some((word) => COOKING_VERBS.has(word)) && 'cookingVerb',
    words.some((word) => NARRATIVE_WORDS.has(word)) && 'narrative',
    words.length <= MAX_FEW_WORD_COUNT && 'fewWords',
    hasManyWords && 'manyWords',
    endsSentence(text) && 'sentenceEnd',
    hasSeveralSentences(text) && 'severalSentences',
    continuesSentence(line, previousLine) && 'wrappedSentence',
  ]);
}

/** Scores each of `lines`. `isTextStart` says that the first of them may be the recipe's title. */
export function scoreLines(lines: readonly TextLine[], isTextStart: boolean): LineScores[] {
  return lines.map((line, index) => {
    if (isTextStart && index === 0 && canBeTitle(line)) return FEATURE_SCORES.title;
    const scores = listFeatures(line, lines[index - 1]).map((feature) => FEATURE_SCORES[feature]);
    return { prose: sumBy(scores, 'prose'), ingredients: sumBy(scores, 'ingredients'), steps: sumBy(scores, 'steps') };
  });
}
