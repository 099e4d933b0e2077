import takeWhile from 'lodash/takeWhile';

import { sliceLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { skipPhrase } from '@domain/text/phrase-index';

import { findDurationSpans } from '../find-durations';
import {
  hasMinimumTime,
  findMainInstructionIndex,
  getMainClause,
  hasInstruction,
  startsWithPhrase,
} from './instruction-words';
import { startsSentence } from '../span-context';

const MAX_HEADING_TOKEN_COUNT = 8;
/** A heading leaves shorter words, such as "the", in lower case. */
const MIN_CAPITALISED_WORD_LENGTH = 4;

/** True for a heading that is stored as a step: "Marinate the Beef". */
function isHeading({ tokens }: TokenLine): boolean {
  if (tokens.length > MAX_HEADING_TOKEN_COUNT) return false;
  const longWords = tokens.filter(({ text }) => text.length >= MIN_CAPITALISED_WORD_LENGTH);
  return (
    longWords.length > 1 &&
    longWords.every(({ text }) => text !== text.toLowerCase()) &&
    tokens.every(({ kind, key }) => kind !== 'number' && key !== '.')
  );
}

function startsBracketedSentence({ tokens }: TokenLine, index: number): boolean {
  return tokens[index]?.key === '(' && tokens[index - 1]?.key === '.';
}

function splitSentences(step: TokenLine): TokenLine[] {
  const startIndexes = [...step.tokens.keys()].filter(
    (index) => index === 0 || startsSentence(step.tokens, index) || startsBracketedSentence(step, index),
  );
  return startIndexes.map((startIndex, index) => sliceLine(step, startIndex, startIndexes[index + 1]));
}

/** "Tip:" and "No mixer?" open a note, and "Tip into the tin" does not. */
function isNote({ tokens, lexicon }: TokenLine, sentenceIndex: number): boolean {
  if (sentenceIndex === 0 && tokens.at(-1)?.key === '?') return true;
  const wordIndex = tokens.findIndex(({ kind }) => kind === 'word');
  const endIndex = skipPhrase(tokens, wordIndex, lexicon.timing.noteOpeners);
  return endIndex > wordIndex && tokens[endIndex]?.kind === 'symbol';
}

function isStorageAdvice(sentence: TokenLine): boolean {
  const { storageOpeners, storageWords } = sentence.lexicon.timing;
  return (
    (startsWithPhrase(sentence, storageOpeners) || hasInstruction(getMainClause(sentence), storageWords)) &&
    !hasMinimumTime(sentence)
  );
}

/** What follows a semicolon continues the option before it. */
function isOptional(sentences: readonly TokenLine[], index: number): boolean {
  const [previousSentence, sentence] = [sentences[index - 1], sentences[index]];
  const parts = previousSentence?.tokens.at(-1)?.key === ';' ? [previousSentence, sentence] : [sentence];
  return parts.some((part) => part !== undefined && startsWithPhrase(part, part.lexicon.timing.optionalOpeners));
}

function hasDuration(sentence: TokenLine): boolean {
  return findDurationSpans(sentence).length > 0;
}

/** Returns the sentences of `step` without its notes, asides, options and advice on storage. */
export function listInstructions(step: TokenLine): TokenLine[] {
  if (isHeading(step)) return [];
  const { methodOpeners, optionalWords } = step.lexicon.timing;
  const sentences = takeWhile(splitSentences(step), (sentence, index) => !isNote(sentence, index))
    .filter(({ tokens }, index) => index === 0 || tokens[0]?.key !== '(')
    .filter((sentence) => !isStorageAdvice(sentence));
  const instructions = sentences.filter((_sentence, index) => !isOptional(sentences, index));
  const method = sentences.find((sentence) => startsWithPhrase(sentence, methodOpeners) && hasDuration(sentence));
  if (method !== undefined && !instructions.some(hasDuration)) instructions.push(method);
  return instructions.map((sentence) => sliceLine(sentence, 0, findMainInstructionIndex(sentence, optionalWords)));
}
