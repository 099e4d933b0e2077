import { findFoodMentions } from '@domain/foods/find-food-mentions';
import type { FoodMention } from '@domain/foods/food';
import type { Language } from '@domain/languages/language';
import { getTimeUnits } from '@domain/languages/word-values';
import { type AmountSpan, readAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { matchPhrase } from '@domain/text/phrase-index';
import type { Token } from '@domain/text/tokenize';

import { getWords, MAX_SAMPLE_LENGTH } from './line-tokens';
import { containsPhrase, countPhraseWords, isPhrase, listWords, startsWithPhrase } from './phrases';
import { isTitleCase, removeParentheses, splitSentences, startsWithNumber } from './text-features';
import type { TextLine } from './text-line';

const MAX_AMOUNT_LENGTH = 30;
const MAX_SIGN_OFF_WORD_COUNT = 12;
const MIN_OPEN_SIGN_OFF_WORD_COUNT = 2;
/** A number and an abbreviation that is ambiguous or in no lexicon, such as "1/2 c.", "1 c.s." or "2 st". */
const ABBREVIATED_AMOUNT = /^[\d¼-¾⅐-⅞.,/ ]+(?:[a-z×]{1,2}|(?:[a-z]{1,4}\.){1,2})$/;
/** The buttons that scale a recipe, as in "1x2x3x". */
const MULTIPLIER = /[½1-5]x/i;
const LETTER = new RegExp(String.raw`\p{L}`, 'u');
const BREADCRUMB_SEPARATOR = /^ ?[»›>]|^ \/ /;

export function listFoods(words: readonly Token[], language: Language): FoodMention[] {
  const keys = words.map(({ key }) => key);
  return findFoodMentions(keys, language);
}

export function mentionsFood(text: string, language: Language): boolean {
  return listFoods(listWords(text), language).length > 0;
}

/** Returns the amount with which `text` starts. Digits and units are the same in every lexicon. */
export function readLeadingAmount(text: string): AmountSpan | null {
  return readAmount(createTokenLine(text.slice(0, MAX_AMOUNT_LENGTH), 'en'), 0);
}

/** Returns true for "200 g", "2x" and "1 cup (240 ml)". */
export function isAmountCell(text: string): boolean {
  if (text.length > MAX_AMOUNT_LENGTH || !startsWithNumber(text)) return false;
  const amountText = removeParentheses(text);
  return (
    ABBREVIATED_AMOUNT.test(amountText) || readLeadingAmount(amountText)?.end === amountText.replace(/\.$/, '').length
  );
}

export function isTimeUnit(word: Token): boolean {
  return matchPhrase([word], 0, getTimeUnits()) !== null;
}

/** Returns true if `pattern` matches `text`, and its group 1 is absent or one of the `clockSuffixes`. */
export function matchesClockPattern(text: string, pattern: RegExp): boolean {
  const match = pattern.exec(text);
  return match !== null && (match[1] === undefined || isPhrase(listWords(match[1]), 'clockSuffixes'));
}

/** Returns true for a `sentence` such as "Finely chop the onion" or "Alles verrühren". */
export function isImperative(sentence: string, words: readonly Token[]): boolean {
  // "Öl zum Braten" is an ingredient.
  const endsWithVerb = words.some(
    (word, index) =>
      countPhraseWords(words, 'finalVerbs', index) > 0 &&
      countPhraseWords(words, 'sectionOpeners', index - 1) === 0 &&
      (sentence[word.end] !== ' ' ||
        countPhraseWords(words, 'conjunctions', index + 1) > 0 ||
        countPhraseWords(words, 'endConditionWords', index + 1) > 0),
  );
  if (endsWithVerb || startsWithPhrase(words, 'cookingVerbs')) return true;
  return startsWithPhrase(words, 'instructionOpeners') && containsPhrase(words, 'cookingVerbs');
}

/** Returns true when the first sentence of `text` is imperative. */
export function isInstruction(text: string): boolean {
  const [sentence = ''] = splitSentences(text.slice(0, MAX_SAMPLE_LENGTH));
  return isImperative(sentence, listWords(sentence));
}

/** Returns true for the opening of a message, and false for a dish that starts like one: "Hello Dolly Bars". */
export function isGreeting(text: string, words: readonly Token[]): boolean {
  const wordCount = countPhraseWords(words, 'greetings');
  if (wordCount === 0) return false;
  const isChat =
    !isTitleCase(text) && (containsPhrase(words, 'narrativeWords') || containsPhrase(words, 'clauseWords'));
  return wordCount === words.length || /[,!:]/.test(text) || isChat;
}

/** Returns true for "Thanks!", "Love, Mum" and "Let me know how it goes", and false for "Best eaten warm". */
export function isSignOff(text: string, words: readonly Token[]): boolean {
  const wordCount = countPhraseWords(words, 'signOffs');
  if (wordCount === 0 || words.length > MAX_SIGN_OFF_WORD_COUNT) return false;
  const remainingWords = words.slice(wordCount);
  if (wordCount >= MIN_OPEN_SIGN_OFF_WORD_COUNT || remainingWords.length === 0) return true;
  const isClosed = /[,!]/.test(text.charAt(words[0]?.end ?? 0)) && !containsPhrase(remainingWords, 'cookingVerbs');
  return isClosed || startsWithPhrase(remainingWords, 'signOffs');
}

/** Returns true when `line` holds only the captions or icons of a page's buttons, or is its trail of breadcrumbs. */
export function isControl(line: TextLine): boolean {
  const { text } = line;
  const words = MULTIPLIER.test(text)
    ? getWords(line).filter(({ kind, key }) => kind === 'word' && key !== 'x')
    : getWords(line);
  let index = 0;
  while (index < words.length) {
    const wordCount = countPhraseWords(words, 'controls', index);
    if (wordCount === 0) return index > 0 && BREADCRUMB_SEPARATOR.test(text.slice(words[index - 1]?.end));
    index += wordCount;
  }
  // The tokenizer finds no words in a script such as Arabic or Thai.
  return getWords(line).length > 0 || !LETTER.test(text);
}

/** Returns true for "1X 2X 3X". A single "2x" is the quantity of the ingredient below it. */
export function isScaleControl(line: TextLine): boolean {
  return line.text.split(MULTIPLIER).length > 2 && isControl(line);
}
