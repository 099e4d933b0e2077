import range from 'lodash/range';
import takeWhile from 'lodash/takeWhile';

import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { readDuration } from '../read-duration';
import { startsSentence } from '../span-context';
import {
  findMainInstructionIndex,
  getMainClause,
  hasInstruction,
  hasMinimumTime,
  startsWithTerm,
} from './instruction-words';

/** A heading leaves shorter words, such as "the", in lower case. */
const MIN_CAPITALISED_WORD_LENGTH = 4;

/** The token indexes of each sentence count from its start, and the offsets from the start of `step`. */
function splitSentences(step: TokenLine): TokenLine[] {
  const startIndexes = range(step.length).filter((index) => startsSentence(step, index));
  return startIndexes.map((startIndex, index) => step.slice(startIndex, startIndexes[index + 1]));
}

/** True for a heading that is stored as a step: "Marinate the Beef". */
function isHeading({ tokens }: TokenLine): boolean {
  const longWords = tokens.filter(({ text }) => text.length >= MIN_CAPITALISED_WORD_LENGTH);
  return (
    longWords.length > 1 &&
    longWords.every(({ text }) => text !== text.toLowerCase()) &&
    tokens.every(({ kind, key }) => kind !== 'number' && key !== '.')
  );
}

/** "Tip:" and "No mixer?" open a note, and "Tip into the tin" does not. */
function isNote(sentence: TokenLine, sentenceIndex: number): boolean {
  if (sentenceIndex === 0 && sentence.getKey(sentence.length - 1) === '?') return true;
  const wordIndex = sentence.tokens.findIndex(({ kind }) => kind === 'word');
  return sentence.isSymbol(sentence.skip(wordIndex, 'noteOpeners'));
}

function isStorageAdvice(sentence: TokenLine): boolean {
  const isAboutStorage =
    startsWithTerm(sentence, 'storageOpeners') || hasInstruction(getMainClause(sentence), 'storageWords');
  return isAboutStorage && !hasMinimumTime(sentence);
}

/** What follows a semicolon continues the option before it. */
function isOptional(sentence: TokenLine, previous: TokenLine | undefined): boolean {
  const parts = previous?.hasBefore(previous.length, ';') ? [previous, sentence] : [sentence];
  return parts.some((part) => startsWithTerm(part, 'optionalOpeners'));
}

function hasDuration(sentence: TokenLine): boolean {
  return sentence.scanSpans(readDuration).length > 0;
}

/** Returns the sentences of `step` without its notes, asides, options and advice on storage. */
export function listInstructions(step: TokenLine): TokenLine[] {
  if (isHeading(step)) return [];
  const sentences = takeWhile(splitSentences(step), (sentence, index) => !isNote(sentence, index))
    .filter((sentence, index) => index === 0 || !sentence.hasAt(0, '('))
    .filter((sentence) => !isStorageAdvice(sentence));
  const instructions = sentences.filter((sentence, index) => !isOptional(sentence, sentences[index - 1]));
  const method = sentences.find((sentence) => startsWithTerm(sentence, 'methodOpeners') && hasDuration(sentence));
  if (method !== undefined && !instructions.some(hasDuration)) instructions.push(method);
  return instructions.map((sentence) => sentence.slice(0, findMainInstructionIndex(sentence, 'optionalWords')));
}
