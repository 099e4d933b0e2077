import { listKeys, type TokenLine } from '@domain/parsing/tokens/token-line';
import {
  hasPhraseAt,
  hasPhraseBetween,
  matchPhrase,
  type PhraseMatch,
  skipPhrase,
  skipPhraseBackward,
} from '@domain/text/phrase-index';
import { isJoiningHyphen, type TokenSpan } from '@domain/text/tokenize';

import type { Words } from './clause-phrases';
import { endsNounPhrase, findSentenceStart } from '../span-context';

/** Bounds the search before each duration of a very long clause. */
const MAX_SEARCH_TOKEN_COUNT = 60;

/** Returns whether `titleWords` say what takes the time, as "Bake" and "Put it in the fridge" do. */
function namesTimedAction({ tokens, lexicon: { clauses } }: TokenLine, titleWords: Words): boolean {
  return titleWords.some(
    ({ tag, startIndex, endIndex }) =>
      tag === 'finalVerb' ||
      (tag === 'verb' &&
        (hasPhraseBetween(tokens, startIndex, endIndex, clauses.timedActions) ||
          hasPhraseAt(tokens, startIndex, clauses.motionVerbs))),
  );
}

/** True for the "cooked" of "until the rice is cooked". */
function isInCondition(step: TokenLine, minIndex: number, index: number): boolean {
  const startIndex = minIndex + listKeys(step, minIndex, index).findLastIndex((key) => key === ',' || key === '.') + 1;
  return hasPhraseBetween(step.tokens, startIndex, index, step.lexicon.clauses.endConditionWords);
}

/** A single word is no action where it is a noun or an adjective: "the roast", "baking sheet". */
function readAction(step: TokenLine, index: number): PhraseMatch<string> | null {
  const { tokens, lexicon } = step;
  const action = matchPhrase(tokens, index, lexicon.clauses.timedActions);
  if (action === null || action.endIndex > index + 1) return action;
  const followsArticle =
    hasPhraseAt(tokens, index - 1, lexicon.steps.determiners) &&
    !hasPhraseAt(tokens, index - 1, lexicon.clauses.particles);
  if (followsArticle || isJoiningHyphen(tokens, index - 1)) return null;
  const hasObject = hasPhraseAt(tokens, action.endIndex, lexicon.steps.determiners);
  return hasObject || endsNounPhrase(step, action.endIndex) ? action : null;
}

/** The search goes back to `titleIndex` or, if that follows `duration`, to the start of the sentence. */
function findPrecedingAction(step: TokenLine, duration: TokenSpan, titleIndex = Infinity): PhraseMatch<string> | null {
  const { startIndex } = duration;
  const contextIndex = titleIndex < startIndex ? titleIndex : findSentenceStart(step, duration);
  const minIndex = Math.max(contextIndex, startIndex - MAX_SEARCH_TOKEN_COUNT);
  for (let index = startIndex; index > minIndex; index--) {
    const actionIndex = skipPhraseBackward(step.tokens, index, step.lexicon.clauses.timedActions);
    const action = actionIndex < index ? readAction(step, actionIndex) : null;
    if (action !== null && !isInCondition(step, minIndex, actionIndex)) return action;
  }
  return null;
}

/**
 * Returns the action that `duration` times if `titleWords` do not name it: "10 minutes of resting", "can be baked for
 * 10 minutes". A term of several words after `duration` applies in any case: "10 minutes natural release".
 */
export function findTimedAction(step: TokenLine, duration: TokenSpan, titleWords: Words): PhraseMatch<string> | null {
  const nextIndex = skipPhrase(step.tokens, duration.endIndex, step.lexicon.measures.partitives);
  const nextAction = readAction(step, nextIndex);
  if (nextAction !== null && nextAction.endIndex > nextIndex + 1) return nextAction;
  if (namesTimedAction(step, titleWords)) return null;
  return nextAction ?? findPrecedingAction(step, duration, titleWords[0]?.startIndex);
}
