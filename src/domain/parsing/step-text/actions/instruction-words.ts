import type { Term } from '@domain/languages/word-lists';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { isListSeparator, MAX_CONTEXT_TOKEN_COUNT } from '../span-context';

const MAX_LABEL_TOKEN_COUNT = 8;

function isVerbPosition(line: TokenLine, index: number): boolean {
  const previousIndex = line.isJoiningHyphen(index - 1) ? index - 2 : index - 1;
  return (
    !line.isWord(previousIndex) ||
    isListSeparator(line, previousIndex) ||
    line.hasAt(previousIndex, 'verbPrefixes') ||
    line.includes('causativeVerbs', index - MAX_CONTEXT_TOKEN_COUNT, index)
  );
}

/** "The roast", "pork roast" and "cool water" are no instructions. */
function isDescriptive(line: TokenLine, index: number): boolean {
  return (
    (line.hasAt(index, 'ambiguousVerbs') && !isVerbPosition(line, index)) ||
    (line.hasAt(index - 1, 'determiners') && !line.hasAt(index - 1, 'verbPrefixes')) ||
    line.hasBefore(index, 'descriptivePrefixes') ||
    line.hasAt(index, 'descriptivePhrases')
  );
}

/** Returns the index of the first `term` that is an instruction, or -1. */
function findInstructionIndex(line: TokenLine, term: Term): number {
  let index = line.indexOf(term);
  while (index !== -1 && isDescriptive(line, index)) index = line.indexOf(term, index + 1);
  return index;
}

export function hasInstruction(line: TokenLine, ...terms: Term[]): boolean {
  return terms.some((term) => findInstructionIndex(line, term) !== -1);
}

/** Ignores a number, a bullet or a bracket before the first word. */
export function startsWithTerm(line: TokenLine, term: Term): boolean {
  const wordIndex = line.tokens.findIndex(({ kind }) => kind === 'word');
  return line.hasAt(wordIndex, term);
}

/** Returns the index after an opening "Once the water boils,", or 0. */
export function skipCondition(sentence: TokenLine): number {
  return sentence.hasAt(0, 'conditionOpeners') ? sentence.indexOf(',') + 1 : 0;
}

/** Returns `sentence` without its brackets, and without an opening condition or label such as "To roast:". */
export function getMainClause(sentence: TokenLine): TokenLine {
  const startIndex = Math.max(skipCondition(sentence), sentence.indexOf(':', 0, MAX_LABEL_TOKEN_COUNT) + 1);
  return sentence.slice(startIndex).removeBrackets();
}

/** Returns the index in `sentence` of the first `term` that is an instruction of its main clause. */
export function findMainInstructionIndex(sentence: TokenLine, term: Term): number | undefined {
  const mainClause = getMainClause(sentence);
  const token = mainClause.tokens[findInstructionIndex(mainClause, term)];
  return token && sentence.tokens.indexOf(token);
}

/** True for "keep it in the fridge for at least 2 days", and false for "it should keep for at least 2 days". */
export function hasMinimumTime(sentence: TokenLine): boolean {
  const index = sentence.indexOf('minimumWords');
  return index !== -1 && !sentence.includes('statementWords', 0, index);
}
