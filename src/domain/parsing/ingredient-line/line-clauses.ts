import range from 'lodash/range';

import type { WordRange } from '@domain/foods/food';
import { type AmountGroup, findAmountGroups } from '@domain/parsing/tokens/find-amounts';
import { readUnit } from '@domain/parsing/tokens/read-unit';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import type { TokenSpan } from '@domain/text/tokenize';

import { readWordSpan } from './word-spans';

const MAX_CLAUSE_TOKEN_COUNT = 12;

/** The points of "e.g.", "ca. 2" and "15-oz. can" end no clause. */
function isAbbreviationPoint(line: TokenLine, index: number): boolean {
  const followsLetter = line.isWord(index - 1) && line.getKey(index - 1).length === 1;
  return followsLetter || line.hasBefore(index, 'approximations') || (readUnit(line, index - 1)?.endIndex ?? 0) > index;
}

/** Returns whether the token at `index` separates two clauses of an ingredient's name and note. */
function isClauseBoundary(line: TokenLine, index: number): boolean {
  if (!line.isSymbol(index)) return false;
  if (line.hasAt(index, '.')) return !isAbbreviationPoint(line, index);
  return line.hasAt(index, '()[]*') || readWordSpan(line, index).role === 'separator';
}

/** Returns the spans whose punctuation is part of an amount: "1 – 2 lb", "1 in (2.5 cm)". */
function listAmountSpans(line: TokenLine): TokenSpan[] {
  return findAmountGroups(line).flatMap<TokenSpan>((group) =>
    // After "plus", a clause of its own keeps the added product: "plus 2 tbsp (30 g) shio koji".
    line.hasBefore(group.endIndex, ')') && !line.hasBefore(group.startIndex, 'sumLinks') ? group : group.amounts,
  );
}

export function listClauses(line: TokenLine): TokenLine[] {
  const amountIndexes = new Set(
    listAmountSpans(line).flatMap(({ startIndex, endIndex }) => range(startIndex, endIndex)),
  );
  return line.split((index) => isClauseBoundary(line, index) && !amountIndexes.has(index));
}

/** Returns the clause of `group`. It also ends at an "and tossed", which starts the amount of another food. */
export function findClause(line: TokenLine, group: AmountGroup): WordRange {
  const isInClause = (index: number): boolean =>
    line.getKey(index) !== '' &&
    !isClauseBoundary(line, index) &&
    !(line.hasAt(index, 'conjunctions') && line.hasAt(index + 1, 'additionVerbs'));
  let { startIndex, endIndex } = group;
  while (isInClause(startIndex - 1) && group.startIndex - startIndex < MAX_CLAUSE_TOKEN_COUNT) startIndex--;
  while (isInClause(endIndex) && endIndex - group.endIndex < MAX_CLAUSE_TOKEN_COUNT) endIndex++;
  return { startIndex, endIndex };
}
