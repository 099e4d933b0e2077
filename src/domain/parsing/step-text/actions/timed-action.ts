import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { matchPhrase, type PhraseMatch } from '@domain/text/phrase-index';
import type { TokenSpan } from '@domain/text/tokenize';

import { endsNounPhrase, findContextStart, MAX_CONTEXT_TOKEN_COUNT } from '../span-context';
import type { Words } from './clause-phrases';

/** Returns whether `titleWords` say what takes the time, as "Bake" and "Put it in the fridge" do. */
function namesTimedAction(step: TokenLine, titleWords: Words): boolean {
  return titleWords.some(
    ({ tag, startIndex, endIndex }) =>
      tag === 'verb' && (step.includes('timedActions', startIndex, endIndex) || step.hasAt(startIndex, 'motionVerbs')),
  );
}

/** True for the "cooked" of "until the rice is cooked". */
function isInCondition(step: TokenLine, index: number): boolean {
  const clauseIndex = findContextStart(index, (startIndex) => step.hasAt(startIndex, ',.', 'endConditionWords'));
  return step.hasAt(clauseIndex, 'endConditionWords');
}

/** A single word is no action where it is a noun or an adjective: "the roast", "baking sheet". */
function readAction(step: TokenLine, index: number): PhraseMatch<string> | null {
  const action = matchPhrase(step.tokens, index, step.lexicon.getPhrases('timedActions'));
  if (action === null || action.endIndex > index + 1) return action;
  if (step.hasAt(index - 1, 'determiners')) return null;
  return step.hasAt(action.endIndex, 'determiners') || endsNounPhrase(step, action.endIndex) ? action : null;
}

/** The search ends at a `titleIndex` before `startIndex`. The action of "After 5 minutes, flip" is in an earlier sentence. */
function findPrecedingAction(step: TokenLine, startIndex: number, titleIndex = 0): PhraseMatch<string> | null {
  const minIndex = Math.max(titleIndex < startIndex ? titleIndex : 0, startIndex - MAX_CONTEXT_TOKEN_COUNT);
  for (let index = startIndex; index > minIndex; index--) {
    const actionIndex = step.skipBack(index, 'timedActions');
    const action = readAction(step, actionIndex);
    if (action !== null && !isInCondition(step, actionIndex)) return action;
  }
  return null;
}

/**
 * Returns the action that `duration` times if `titleWords` do not name it: "10 minutes of resting", "can be baked for
 * 10 minutes". A term of several words after `duration` applies in any case: "10 minutes natural release".
 */
export function findTimedAction(step: TokenLine, duration: TokenSpan, titleWords: Words): PhraseMatch<string> | null {
  const nextIndex = step.skip(duration.endIndex, 'partitives');
  const nextAction = readAction(step, nextIndex);
  if (nextAction !== null && nextAction.endIndex > nextIndex + 1) return nextAction;
  if (namesTimedAction(step, titleWords)) return null;
  return nextAction ?? findPrecedingAction(step, duration.startIndex, titleWords[0]?.startIndex);
}
