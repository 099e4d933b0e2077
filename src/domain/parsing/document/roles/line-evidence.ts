import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import { readDuration } from '@domain/parsing/step-text/read-duration';
import { findAmountGroups } from '@domain/parsing/tokens/find-amounts';
import type { AmountSpan } from '@domain/parsing/tokens/read-amount';
import { TokenLine } from '@domain/parsing/tokens/token-line';
import { tokenize } from '@domain/text/tokenize';

import type { LineEvidence } from './weights';
import { hasCommand } from '../lines/has-command';
import { getTokens, getWords, MAX_SAMPLE_LENGTH } from '../lines/line-tokens';
import { isAmountCell, isGreeting, isInstruction, listFoods } from '../lines/line-wording';
import {
  containsPhrase,
  countPhraseWords,
  endsWithWord,
  isPhrase,
  removeSymbols,
  startsWithPhrase,
} from '../lines/phrases';
import {
  countWords,
  endsSentence,
  isTitleCase,
  isUpperCase,
  removeParentheses,
  splitSentences,
  startsWithLowerCase,
  startsWithNumber,
  trimDecoration,
} from '../lines/text-features';
import { hasPlainBullet, type TextLine } from '../lines/text-line';

const MAX_FEW_WORD_COUNT = 5;
const MAX_NAME_WORD_COUNT = 9;
/** Shorter words in upper case are abbreviations or conjunctions, such as "MSG" and "OR". */
const MIN_UPPER_CASE_LENGTH = 4;
const VERB_LISTS = ['cookingVerbs', 'finalVerbs'] as const;
const HEADING_NUMBER = /^\d\d?\. /;
/** A time of day, or a leading temperature. */
const SETTING = /\b\d\d?:\d\d\b|^\d{3} ?(?:°|[cf]\b)/i;
/** A number that may be a temperature without its unit. */
const OVEN_SETTING = /\b[1-4]\d[05][cf]?\b/i;
/** Breadcrumbs, the recipient of an email, the name of an account, or a page number beside capitals. */
const RUNNING_HEAD = /[»›>]|^\S\S? ?: |^[a-z]+[./_][a-z]|^\d{2,3} [A-ZÀ-Þ &]+$|^[A-ZÀ-Þ &]+ \d{2,3}$/;

/** Returns the amount at the start of `sentence` or, unless that has a verb or a full stop, a measure anywhere in it. */
function findMainAmount(sentence: TokenLine, hasVerb: boolean): AmountSpan | undefined {
  // "One-pot pasta" is a name.
  if (!startsWithNumber(sentence.text) && (hasVerb || endsSentence(sentence.text) || sentence.isJoiningHyphen(1)))
    return undefined;
  const amounts = findAmountGroups(sentence).map((group) => group.amounts[0]);
  // "Chicken in a pot" is a name too.
  const measure = amounts.find((amount) => isMeasure(amount) && (amount.start === 0 || amount.notation !== 'article'));
  return measure ?? amounts.find(({ start, notation }) => start === 0 && notation !== 'article');
}

function isMeasure({ unit }: AmountSpan): boolean {
  return unit !== null && unit.kind !== 'length';
}

/** Returns true when the numbers of `sentence` are times or temperatures, as in "350 for 12 min" and "9am feed it". */
function isTiming(sentence: TokenLine, amount: AmountSpan | undefined, hasFood: boolean): boolean {
  const [duration] = sentence.scanSpans(readDuration);
  const hasClockTime = sentence.isNumber(sentence.indexOf('clockWords') - 1);
  if (duration?.start === 0 || hasClockTime || SETTING.test(sentence.text)) return true;
  if (hasFood) return duration !== undefined && amount === undefined;
  return duration !== undefined || (OVEN_SETTING.test(sentence.text) && !(amount && isMeasure(amount)));
}

/** Returns the evidence in the wording, the shape and the markup of `line`. */
export function getLineEvidence(line: TextLine, language: Language): LineEvidence {
  const sample = line.text.slice(0, MAX_SAMPLE_LENGTH);
  const text = trimDecoration(removeParentheses(sample).replace(HEADING_NUMBER, '')) || sample;
  const [firstSentence = '', ...otherSentences] = splitSentences(text);
  const tokens = text === sample ? getTokens(line) : tokenize(text);
  const sentenceTokens = tokens.filter(({ end }) => end <= firstSentence.length);
  const sentence = new TokenLine(firstSentence, sentenceTokens, getLexicon(language));
  const firstWords = removeSymbols(sentenceTokens);

  const isCommand = hasCommand(sentence, firstWords);
  const isClause = sentence.includes('clauseWords');
  const [food] = listFoods(firstWords.slice(0, MAX_NAME_WORD_COUNT), language);
  const amount = findMainAmount(sentence, isCommand || isClause);
  const hasTiming = isTiming(sentence, amount, food !== undefined);
  const hasAmount = (amount !== undefined || startsWithNumber(text)) && !hasTiming;
  const hasMeasure = hasAmount && amount !== undefined && isMeasure(amount);
  const isNounPhrase = hasAmount || (!isCommand && (!isClause || hasPlainBullet(line) || food?.startIndex === 0));
  const isQualified = isNounPhrase && containsPhrase(getWords(line), 'ingredientQualifiers');

  // Sentences after an ingredient are advice on buying it.
  const isIngredient = hasAmount || isQualified;
  const words = isIngredient ? firstWords : removeSymbols(tokens);
  const wordLine = sentence.withTokens(words);
  const wordCount = words.filter(({ kind }) => kind === 'word').length;
  const narrativeIndex = wordLine.indexOf('narrativeWords');
  const isName = words.length <= MAX_NAME_WORD_COUNT && !startsWithNumber(text);
  const talkIndex = wordLine.indexOf('smallTalkWords');
  // "Clafoutis de mamie" names a dish.
  const isAttribution = isName && talkIndex === words.length - 1 && wordLine.includes('partitives', talkIndex - 2);
  const canNameSection = !hasAmount && !/[,.]|: /.test(text);
  // "Salt for seasoning" is an ingredient, as is a "Dressing" whose contents follow in brackets.
  const endsWithName =
    canNameSection &&
    countWords(line.text) <= MAX_NAME_WORD_COUNT &&
    (!isCommand || wordCount === 1) &&
    !endsWithWord(words.slice(0, -1), 'purposeWords');

  return {
    any: true,
    measure: hasMeasure,
    amount: hasAmount,
    timing: hasTiming,
    anyFood: food !== undefined,
    food: food !== undefined && (isNounPhrase || (!isClause && wordCount <= MAX_FEW_WORD_COUNT)),
    onlyFood: food?.startIndex === 0 && food.endIndex === words.length,
    nameless:
      (food === undefined || wordCount <= 2) &&
      (containsPhrase(words, 'nutrientNames') || (!food && isAmountCell(text))),
    qualifier: isQualified,
    instruction: isCommand && !hasAmount,
    verbAfterAmount: isCommand && hasAmount,
    laterInstruction: !isCommand && otherSentences.some(isInstruction),
    cookingVerb: !isIngredient && !isCommand && VERB_LISTS.some((listName) => containsPhrase(words, listName)),
    kitchenWord: !hasAmount && containsPhrase(words, 'kitchenWords'),
    directionWord: !isCommand && !isQualified && !startsWithNumber(text) && sentence.includes('directionWords'),
    clause: isClause,
    narrative: narrativeIndex !== -1,
    muchNarrative: !isCommand && narrativeIndex !== -1 && wordLine.includes('narrativeWords', narrativeIndex + 1),
    smallTalk: talkIndex !== -1 && !isAttribution,
    greeting: isGreeting(text, words),
    footer: countPhraseWords(words, 'footerOpeners', words[0]?.kind === 'number' ? 1 : 0) > 0,
    controlWord: food === undefined && containsPhrase(words, 'controls'),
    runningHead: RUNNING_HEAD.test(text),
    collection: isName && (containsPhrase(words, 'collectionNouns') || isPhrase(words, 'chapterNouns')),
    sectionPhrase: canNameSection && startsWithPhrase(words, 'sectionOpeners'),
    sectionNoun: endsWithName && endsWithWord(words, 'sectionNouns'),
    componentNoun: endsWithName && endsWithWord(words, 'componentNouns'),

    oneWord: words.length === 1,
    twoWords: words.length === 2,
    fewWords: wordCount <= MAX_FEW_WORD_COUNT,
    manyWords: wordCount > MAX_NAME_WORD_COUNT,
    sentence: endsSentence(text) || /\.\)?$/.test(line.text) || otherSentences.length > 0,
    fullStop: line.text.endsWith('.'),
    question: firstSentence.includes('? ') || firstSentence.endsWith('?'),
    comma: text.includes(','),
    digits: /\d/.test(text),
    finalEmoji: !sample.endsWith(trimDecoration(sample)),
    colon: isName && line.text.endsWith(':'),
    lowerCase: startsWithLowerCase(text),
    upperCase: isName && isUpperCase(text) && text.length >= MIN_UPPER_CASE_LENGTH,
    titleCase: wordCount > 1 && !hasMeasure && !isUpperCase(text) && isTitleCase(text.replace(/^\d+[ -]/, '')),

    topHeading: line.marker === 'heading' && line.markerValue === 1,
    markedHeading: line.marker === 'heading' || (isName && line.isEmphasised && !hasPlainBullet(line)),
    bullet: hasPlainBullet(line),
    symbolBullet: line.marker === 'bullet' && !hasPlainBullet(line),
    number: line.marker === 'number',
    knownIngredient: line.role === 'ingredient',
  };
}
