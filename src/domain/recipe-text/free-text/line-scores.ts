import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { findDurations } from '@domain/durations/find-durations';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { isInstruction } from '../lines/is-instruction';
import {
  countWords,
  endsSentence,
  hasSeveralSentences,
  isTitleCase,
  listWords,
  removeParentheses,
  removeTrailingColon,
  startsWithLowerCase,
  startsWithQuantity,
} from '../lines/text-features';
import { hasPlainBullet, isListItem, type TextLine } from '../lines/text-line';
import { CLAUSE_WORDS, COOKING_VERBS, INGREDIENT_QUALIFIERS, NARRATIVE_WORDS } from '../lines/vocabulary';
import { isPurposePhrase } from '../sections/ingredient-headings';
import { isStageCaption } from '../sections/step-headings';
import { parseFieldLine } from './fields/field-lines';
import { isGreeting, isSignOff } from './message-phrases';

/** The evidence that a line is running text, an ingredient or a step. Only the differences matter. */
interface LineScores {
  readonly prose: number;
  readonly ingredients: number;
  readonly steps: number;
}

export interface ScoredLine extends TextLine {
  readonly scores: LineScores;
}

/** A line's scores are the sums over its features. The weights are tuned on real recipes without their headings. */
const FEATURE_SCORES = {
  title: { prose: 8, ingredients: 0, steps: 0 },
  field: { prose: 2, ingredients: 0, steps: 0 },
  sectionHeading: { prose: 0, ingredients: 1, steps: 1.5 },
  bullet: { prose: -2, ingredients: 2, steps: 0 },
  number: { prose: -2, ingredients: 0, steps: 4 },
  amount: { prose: -3, ingredients: 5, steps: -2 },
  timing: { prose: 1, ingredients: -3, steps: 2 },
  instruction: { prose: 0, ingredients: -2, steps: 4 },
  cookingVerb: { prose: 0, ingredients: 0, steps: 1 },
  nounPhrase: { prose: 0, ingredients: 1, steps: -2 },
  qualifiedNounPhrase: { prose: 0, ingredients: 2.5, steps: 0 },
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
const MAX_NOUN_PHRASE_WORD_COUNT = 20;
const MIN_WRAPPED_LINE_LENGTH = 60;

const ACTIVITY_CAPTION = /^[a-z]+ing the [a-z ]+$/i;
const MAIL_HEADER = /^(?:from|to|cc|date|sent|subject):/i;
const LEADING_TEMPERATURE = /^\d{3} ?(?:°|degrees|[cf]\b|fan\b)/i;
const BARE_STEP_NUMBER = new RegExp(String.raw`^\d{1,2}(?: ?[-–:])? (\p{Lu}.*)$`, 'u');
const SENTENCE_BOUNDARY = new RegExp(String.raw`(?<=[\p{L})]{4}[.!]) (?=\p{Lu})`, 'u');
const TRAILING_LETTER_OR_COMMA = new RegExp(String.raw`[\p{L},]$`, 'u');
const CLAUSE_BOUNDARY = /[,;:] | (?:and|you|can|should) /;

/** Returns true for "20 mins at 180" and "180°C until brown", whose numbers are not quantities. */
function startsWithTiming(text: string): boolean {
  return startsWithQuantity(text) && (LEADING_TEMPERATURE.test(text) || findDurations(text)[0]?.start === 0);
}

/** Returns true when `text` has an ingredient's quantity or unit. */
function hasAmount(text: string): boolean {
  if (startsWithQuantity(text)) return true;
  const wordCount = countWords(text);
  if (wordCount > MAX_NOUN_PHRASE_WORD_COUNT || isInstruction(text)) return false;
  const { quantity, unit } = parseIngredientLine(text);
  // Sentences also start with a number word, as in "One of my favourite dishes".
  return unit !== null || (quantity !== null && wordCount < MIN_MANY_WORD_COUNT);
}

/** Returns false when the first line of a text already belongs to a list. "3 Bean Salad" is a title. */
function canBeTitle(line: TextLine): boolean {
  const { text, marker, isEmphasised } = line;
  if (marker === 'heading' || isEmphasised) return true;
  if (marker === 'number' || hasPlainBullet(line) || isPurposePhrase(removeTrailingColon(text))) return false;
  if (!startsWithQuantity(text)) return !(isInstruction(text) && endsSentence(text));
  return parseIngredientLine(text).unit === null && (findDurations(text).length > 0 || isTitleAfterNumber(text));
}

function isTitleAfterNumber(text: string): boolean {
  const name = text.replace(/^\d+[ -]/, '');
  return name.includes(' ') && (isTitleCase(name) || /^ingredient/i.test(name));
}

function isWrappedSentence(line: TextLine, previousLine: TextLine | undefined): boolean {
  if (previousLine === undefined || isListItem(line) || previousLine.marker === 'bullet') return false;
  const { text } = previousLine;
  const isOpenSentence =
    text.length >= MIN_WRAPPED_LINE_LENGTH && TRAILING_LETTER_OR_COMMA.test(text) && !startsWithQuantity(text);
  return isOpenSentence && (startsWithLowerCase(line.text) || endsSentence(line.text));
}

/** Returns true when `text` has no finite verb. The verbs of "warm water" and "to garnish" do not open a clause. */
function isNounPhrase(text: string): boolean {
  const words = listWords(text);
  if (words.length > MAX_NOUN_PHRASE_WORD_COUNT || words.some((word) => CLAUSE_WORDS.has(word))) return false;
  return !text.split(CLAUSE_BOUNDARY).some(isInstruction);
}

/** Returns true for wording that only ingredients have, such as "chopped nuts" or "nuts (optional)". */
function hasIngredientQualifier(text: string): boolean {
  return listWords(text).some((word) => INGREDIENT_QUALIFIERS.has(word));
}

/** Returns true for a line that names a section of either list. */
export function isCaption({ text, marker }: TextLine): boolean {
  if (marker !== null) return marker === 'heading';
  const name = removeParentheses(text);
  if (listWords(name).length >= MIN_MANY_WORD_COUNT) return false;
  return name.endsWith(':') || isPurposePhrase(name) || isStageCaption(name) || ACTIVITY_CAPTION.test(name);
}

/** Returns true for "1 Whisk the eggs", whose number is not a quantity. "1 Sheet pastry" has no sentence. */
function hasBareStepNumber(text: string): boolean {
  const [, sentence] = BARE_STEP_NUMBER.exec(text) ?? [];
  return sentence !== undefined && isInstruction(sentence) && (endsSentence(sentence) || / the /.test(sentence));
}

function listFeatures(line: TextLine, previousLine: TextLine | undefined, hasKnownVerbs: boolean): Feature[] {
  if (line.marker !== 'number' && parseFieldLine(line.text).length > 0) return ['field'];
  if (isCaption(line)) return ['sectionHeading'];
  if (line.marker === null && hasBareStepNumber(line.text)) return ['number', 'instruction'];
  if (line.marker !== 'number' && startsWithTiming(line.text)) return ['timing'];

  const fullText = removeParentheses(line.text).trim();
  const [firstSentence = ''] = fullText.split(SENTENCE_BOUNDARY, 1);
  const startsWithNoun = isNounPhrase(firstSentence);
  const isMeasured = hasAmount(firstSentence);
  const isQualified = startsWithNoun && hasIngredientQualifier(line.text);
  // Sentences after an ingredient are advice on buying it.
  const text = startsWithNoun && (isMeasured || isQualified) ? firstSentence : fullText;
  const words = listWords(text);

  return compact<Feature>([
    line.marker === 'bullet' && 'bullet',
    line.marker === 'number' && 'number',
    isMeasured && 'amount',
    // In a language that the vocabulary lacks, every sentence seems to have no verb.
    startsWithNoun && (hasKnownVerbs || !endsSentence(text)) && 'nounPhrase',
    isQualified && 'qualifiedNounPhrase',
    isInstruction(text) && 'instruction',
    !startsWithNoun && words.some((word) => COOKING_VERBS.has(word)) && 'cookingVerb',
    words.some((word) => NARRATIVE_WORDS.has(word)) && 'narrative',
    words.length <= MAX_FEW_WORD_COUNT && !(isInstruction(text) && endsSentence(text)) && 'fewWords',
    words.length >= MIN_MANY_WORD_COUNT && 'manyWords',
    endsSentence(text) && 'sentenceEnd',
    hasSeveralSentences(text) && 'severalSentences',
    isWrappedSentence(line, previousLine) && 'wrappedSentence',
  ]);
}

/** Scores each of `lines`. `isTextStart` says that they may open with mail headers, a greeting and the recipe's title. */
export function scoreLines(lines: readonly TextLine[], isTextStart: boolean): ScoredLine[] {
  const lastInstructionIndex = lines.findLastIndex((line) => isInstruction(line.text) && !isSignOff(line));
  const hasKnownVerbs = lastInstructionIndex !== -1;
  const titleIndex = isTextStart ? lines.findIndex(({ text }) => !isGreeting(text) && !MAIL_HEADER.test(text)) : -1;
  const signOffIndex = lines.findIndex(
    (line, index) => hasKnownVerbs && index > lastInstructionIndex && isSignOff(line),
  );

  function listLineFeatures(line: TextLine, index: number): Feature[] {
    if (index < titleIndex || (index === titleIndex && canBeTitle(line))) return ['title'];
    // The name, address and telephone number of a signature would score as ingredients.
    if (signOffIndex !== -1 && index >= signOffIndex) return [];
    return listFeatures(line, lines[index - 1], hasKnownVerbs);
  }

  return lines.map((line, index) => {
    const features = listLineFeatures(line, index);
    const sumScores = (key: keyof LineScores): number => sumBy(features, (feature) => FEATURE_SCORES[feature][key]);
    return {
      ...line,
      scores: { prose: sumScores('prose'), ingredients: sumScores('ingredients'), steps: sumScores('steps') },
    };
  });
}
