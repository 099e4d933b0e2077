import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import { readDuration } from '@domain/parsing/step-text/read-duration';
import { findAmountGroups } from '@domain/parsing/tokens/find-amounts';
import { readAmount } from '@domain/parsing/tokens/read-amount';
import { TokenLine } from '@domain/parsing/tokens/token-line';
import { type Token, tokenize } from '@domain/text/tokenize';

import { type Evidence, listEvidence } from './analysed-line';
import { hasDerivedVerb } from '../lines/has-derived-verb';
import { getTokens, getWords, MAX_SAMPLE_LENGTH } from '../lines/line-tokens';
import { isAmountCell, isImperative, isInstruction, listFoods, matchesClockPattern } from '../lines/line-wording';
import { containsPhrase, endsWithWord, removeSymbols, startsWithPhrase } from '../lines/phrases';
import {
  countWords,
  endsSentence,
  getMatchRatio,
  isTitleCase,
  isUpperCase,
  removeParentheses,
  splitSentences,
  startsWithNumber,
} from '../lines/text-features';
import { hasPlainBullet, type TextLine } from '../lines/text-line';

/** What the lines of one text have in common. Capitals mark a heading only where most lines lack them. */
export interface TextStyle {
  readonly language: Language;
  readonly isUpperCase: boolean;
}

const MAX_HEADING_STYLE_RATIO = 0.7;
const MAX_FEW_WORD_COUNT = 5;
const MAX_SOME_WORD_COUNT = 9;
/** Shorter words in upper case are abbreviations or conjunctions, such as "MSG" and "OR". */
const MIN_UPPER_CASE_LENGTH = 4;

const HEADING_NUMBER = /^\d\d?\. /;
/** A time of day, whose suffix is group 1, or a temperature. */
const LEADING_SETTING = /^\d{1,2}(?::\d\d| ?([a-z]{2}))\b|^\d{3} ?(?:°|[cf]\b)/i;
/** A number that may be a temperature without its unit. */
const OVEN_SETTING = /\b[1-4]\d[05][cf]?\b/i;

export function getTextStyle(lines: readonly TextLine[], language: Language): TextStyle {
  return {
    language,
    isUpperCase: getMatchRatio(lines, ({ text }) => isUpperCase(text)) > MAX_HEADING_STYLE_RATIO,
  };
}

/** Returns the amount at the start of a sentence or, unless that has a verb, anywhere in it. */
function findAmountEvidence(sentence: TokenLine, hasVerb: boolean): Evidence | undefined {
  const { text } = sentence;
  const hasLeadingNumber = startsWithNumber(text);
  if (hasVerb && !hasLeadingNumber) return undefined;
  const amounts = findAmountGroups(sentence).map((group) => group.amounts[0]);
  const isProse = !hasLeadingNumber && endsSentence(text);
  const measures = amounts.filter(({ unit }) => unit !== null && unit.kind !== 'length');
  if (measures.some(({ start }) => start === 0 || !isProse)) return 'measure';
  const hasNumberWord = amounts[0]?.start === 0 && amounts[0].notation === 'words' && !isProse;
  return hasLeadingNumber || hasNumberWord ? 'count' : undefined;
}

/** Returns true when the numbers of `sentence` are times or temperatures, as in "350 for 12 min" and "9am feed it". */
function isTiming(sentence: TokenLine, amountEvidence: Evidence | undefined, hasFood: boolean): boolean {
  const { text } = sentence;
  const [duration] = sentence.scanSpans(readDuration);
  if (duration?.start === 0 || matchesClockPattern(text, LEADING_SETTING)) return true;
  if (amountEvidence !== undefined && hasFood) return false;
  const hasTemperature = text.includes('°') || (!hasFood && OVEN_SETTING.test(text));
  return duration !== undefined || (hasTemperature && amountEvidence !== 'measure');
}

function findSectionEvidence({ text }: TextLine, name: string, words: readonly Token[]): Evidence | undefined {
  if (/[,.]|: /.test(name)) return undefined;
  if (startsWithPhrase(words, 'sectionOpeners')) return 'sectionPhrase';
  // "Salt for seasoning" is an ingredient, as is a "Dressing" whose contents follow in brackets.
  if (countWords(text) > MAX_SOME_WORD_COUNT) return undefined;
  if (words.length > 1 && (isInstruction(name) || endsWithWord(words.slice(0, -1), 'purposeWords'))) return undefined;
  if (endsWithWord(words, 'sectionNouns')) return 'sectionNoun';
  return endsWithWord(words, 'componentNouns') ? 'componentNoun' : undefined;
}

/** Returns the evidence in how `line` is written. `name` is its text without brackets, or null if that is no name. */
function listMarkupEvidence(line: TextLine, name: string | null, style: TextStyle): Evidence[] {
  const isCapitals = name !== null && isUpperCase(name);
  return listEvidence({
    markedHeading: line.marker === 'heading' || (name !== null && line.isEmphasised && !hasPlainBullet(line)),
    colon: name !== null && line.text.endsWith(':'),
    upperCase: isCapitals && !style.isUpperCase && name.length >= MIN_UPPER_CASE_LENGTH,
    titleCase: name?.includes(' ') === true && !isCapitals && isTitleCase(name),
    bullet: hasPlainBullet(line),
    number: line.marker === 'number',
  });
}

/** Returns the evidence in the wording, the shape and the markup of `line`. */
export function listLineEvidence(line: TextLine, style: TextStyle): Evidence[] {
  const sample = line.text.slice(0, MAX_SAMPLE_LENGTH);
  const fullText = removeParentheses(sample).replace(HEADING_NUMBER, '').trim() || sample;
  const [firstSentence = '', ...otherSentences] = splitSentences(fullText);
  const tokens = fullText === sample ? getTokens(line) : tokenize(fullText);
  const sentenceTokens = tokens.filter(({ end }) => end <= firstSentence.length);
  const sentence = new TokenLine(firstSentence, sentenceTokens, getLexicon(style.language));
  const firstWords = removeSymbols(sentenceTokens);

  // The first verb of "Brown mince, add onion, simmer" could also be an adjective.
  const laterClauses = firstSentence.split(', ').slice(1);
  // The Dutch number "halve" is an English verb.
  const isNumberWord = !sentence.hasAt(0, 'cookingVerbs') && readAmount(sentence, 0)?.notation === 'words';
  const isCommand =
    isImperative(firstSentence, isNumberWord ? firstWords.slice(1) : firstWords) ||
    hasDerivedVerb(sentence) ||
    laterClauses.filter(isInstruction).length > 1;
  const hasLaterCommand = !isCommand && otherSentences.some(isInstruction);
  const isClause = sentence.withTokens(firstWords).includes('clauseWords');
  const [food] = listFoods(firstWords.slice(0, MAX_SOME_WORD_COUNT), style.language);
  const amountEvidence = findAmountEvidence(sentence, isCommand || isClause);
  const hasTiming = isTiming(sentence, amountEvidence, food !== undefined);
  const hasAmount = amountEvidence !== undefined && !hasTiming;
  const startsLikeItem =
    hasPlainBullet(line) || food?.startIndex === 0 || startsWithPhrase(firstWords, 'ingredientQualifiers');
  const isNounPhrase = hasAmount || (!isCommand && (!isClause || startsLikeItem));
  const isQualified = isNounPhrase && !hasLaterCommand && containsPhrase(getWords(line), 'ingredientQualifiers');
  // Sentences after an ingredient are advice on buying it.
  const isIngredient = hasAmount || isQualified;
  const words = isIngredient ? firstWords : removeSymbols(tokens);
  const sectionEvidence = hasAmount ? undefined : findSectionEvidence(line, fullText, words);
  const wordLine = sentence.withTokens(words);
  const narrativeWordCount = words.filter((_word, index) => wordLine.hasAt(index, 'narrativeWords')).length;
  const isName = words.length <= MAX_SOME_WORD_COUNT && !startsWithNumber(fullText);
  const isOnlyFood = food?.startIndex === 0 && food.endIndex === words.length;
  const wordCount = words.filter(({ kind }) => kind === 'word').length;

  const wordingEvidence = listEvidence({
    measure: hasAmount && amountEvidence === 'measure',
    count: hasAmount && amountEvidence === 'count',
    timing: hasTiming,
    singleNoun: sectionEvidence !== undefined && words.length === 1,
    food: food !== undefined && (isNounPhrase || (!isClause && words.length <= MAX_FEW_WORD_COUNT)),
    onlyFood: sectionEvidence === undefined && isOnlyFood,
    nameless:
      food === undefined &&
      (isAmountCell(line.text) ||
        containsPhrase(words, 'nutrientNames') ||
        (hasAmount && !isQualified && endsWithWord(words, 'servingNouns'))),
    qualifier: isQualified,
    // The English food "fruit" is a Dutch verb.
    instruction: !isIngredient && isCommand && (!isOnlyFood || sentence.hasAt(0, 'cookingVerbs')),
    laterInstruction: hasLaterCommand,
    cookingVerb:
      !isIngredient && !isCommand && (containsPhrase(words, 'cookingVerbs') || containsPhrase(words, 'finalVerbs')),
    kitchenWord: !isIngredient && containsPhrase(words, 'kitchenWords'),
    directionWord: !isIngredient && !isCommand && !/\d/.test(firstSentence) && sentence.includes('directionWords'),
    narrative: narrativeWordCount > 0,
    muchNarrative: narrativeWordCount > 1 && !isCommand,
    fewWords: wordCount <= MAX_FEW_WORD_COUNT,
    someWords: wordCount > MAX_FEW_WORD_COUNT && wordCount <= MAX_SOME_WORD_COUNT,
    manyWords: wordCount > MAX_SOME_WORD_COUNT,
    clause: isClause,
    question: firstSentence.includes('? ') || firstSentence.endsWith('?'),
    sentence: endsSentence(line.text) || otherSentences.length > 0,
  });
  return wordingEvidence.concat(sectionEvidence ?? [], listMarkupEvidence(line, isName ? fullText : null, style));
}
