import { listKeys, skipBrackets, type TokenLine } from '@domain/parsing/tokens/token-line';
import { hasPhraseAt, hasPhraseBetween, type PhraseIndex, skipPhraseBackward } from '@domain/text/phrase-index';
import { isJoiningHyphen } from '@domain/text/tokenize';

import { isListSeparator, MAX_CONTEXT_TOKEN_COUNT } from '../span-context';

const MAX_LABEL_TOKEN_COUNT = 8;

function isVerbPosition(line: TokenLine, index: number): boolean {
  const { tokens, lexicon } = line;
  const previousIndex = isJoiningHyphen(tokens, index - 1) ? index - 2 : index - 1;
  return (
    tokens[previousIndex]?.kind !== 'word' ||
    isListSeparator(line, previousIndex) ||
    hasPhraseAt(tokens, previousIndex, lexicon.timing.verbPrefixes) ||
    hasPhraseBetween(tokens, Math.max(0, index - MAX_CONTEXT_TOKEN_COUNT), index, lexicon.timing.causativeVerbs)
  );
}

/** "The roast", "pork roast" and "cool water" are no instructions. */
function isDescriptive(line: TokenLine, index: number): boolean {
  const { tokens, lexicon } = line;
  const isNoun = hasPhraseAt(tokens, index, lexicon.timing.ambiguousVerbs) && !isVerbPosition(line, index);
  const followsDeterminer =
    hasPhraseAt(tokens, index - 1, lexicon.steps.determiners) &&
    !hasPhraseAt(tokens, index - 1, lexicon.timing.verbPrefixes);
  return (
    isNoun ||
    followsDeterminer ||
    skipPhraseBackward(tokens, index, lexicon.timing.descriptivePrefixes) < index ||
    hasPhraseAt(tokens, index, lexicon.timing.descriptivePhrases)
  );
}

/** Returns the index of the first of `phrases` that is an instruction, or undefined. */
function findInstructionIndex(line: TokenLine, phrases: PhraseIndex): number | undefined {
  const { tokens } = line;
  for (let index = 0; index < tokens.length; index++) {
    if (hasPhraseAt(tokens, index, phrases) && !isDescriptive(line, index)) return index;
  }
  return undefined;
}

export function hasInstruction(line: TokenLine, ...phraseSets: PhraseIndex[]): boolean {
  return phraseSets.some((phrases) => findInstructionIndex(line, phrases) !== undefined);
}

/** Ignores a number, a bullet or a bracket before the first word. */
export function startsWithPhrase({ tokens }: TokenLine, phrases: PhraseIndex): boolean {
  const wordIndex = tokens.findIndex(({ kind }) => kind === 'word');
  return hasPhraseAt(tokens, wordIndex, phrases);
}

/** Returns the index after an opening "Once the water boils,", or 0. */
export function skipCondition({ tokens, lexicon }: TokenLine): number {
  return hasPhraseAt(tokens, 0, lexicon.timing.conditionOpeners) ? tokens.findIndex(({ key }) => key === ',') + 1 : 0;
}

/** Returns `sentence` without its brackets, and without an opening condition or label such as "To roast:". */
export function getMainClause(sentence: TokenLine): TokenLine {
  const labelEndIndex = listKeys(sentence, 0, MAX_LABEL_TOKEN_COUNT).indexOf(':') + 1;
  let nextIndex = Math.max(skipCondition(sentence), labelEndIndex);
  const mainTokens = sentence.tokens.filter((_token, index) => {
    if (index >= nextIndex) nextIndex = skipBrackets(sentence, index);
    return index >= nextIndex;
  });
  return { ...sentence, tokens: mainTokens };
}

/** Returns the index in `sentence` of the first of `phrases` that is an instruction of its main clause. */
export function findMainInstructionIndex(sentence: TokenLine, phrases: PhraseIndex): number | undefined {
  const mainClause = getMainClause(sentence);
  const token = mainClause.tokens[findInstructionIndex(mainClause, phrases) ?? -1];
  return token && sentence.tokens.indexOf(token);
}

/** True for "keep it in the fridge for at least 2 days", and false for "it should keep for at least 2 days". */
export function hasMinimumTime({ tokens, lexicon }: TokenLine): boolean {
  const index = tokens.findIndex((_token, tokenIndex) => hasPhraseAt(tokens, tokenIndex, lexicon.timing.minimumWords));
  return index !== -1 && !hasPhraseBetween(tokens, 0, index, lexicon.clauses.statementWords);
}
