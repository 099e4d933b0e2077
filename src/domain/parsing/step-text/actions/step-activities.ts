import { SECONDS_PER_DAY } from '@domain/measures/time-units';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { hasPhraseBetween } from '@domain/text/phrase-index';

import { hasInstruction, startsWithPhrase } from './instruction-words';
import { type Activity, readActivities, sumActivitySeconds } from './sentence-activities';
import { splitClauses } from './split-clauses';
import { tagWords } from './tag-words';

/** A time longer than this multiple of the previous sentence's describes another wait. */
const MAX_RESTATEMENT_RATIO = 3;

function isStatement(sentence: TokenLine): boolean {
  const { clauses, timing } = sentence.lexicon;
  if (startsWithPhrase(sentence, clauses.verbs)) return false;
  return startsWithPhrase(sentence, timing.commentOpeners) || splitClauses(tagWords(sentence)).length === 0;
}

function namesProcess(sentence: TokenLine): boolean {
  const { forecastWords, labourWords, shortWaitWords, longWaitWords, causativeVerbs } = sentence.lexicon.timing;
  return (
    hasPhraseBetween(sentence.tokens, 0, sentence.tokens.length, forecastWords) ||
    hasInstruction(sentence, labourWords, shortWaitWords, longWaitWords, causativeVerbs)
  );
}

/** True if `sentence`, which states `seconds`, only comments on the step: "Leave for 1 to 2 days. We like 2 days". */
function isComment(sentence: TokenLine, seconds: number, earlierLists: readonly Activity[][]): boolean {
  const hasEarlierTime = earlierLists.some((activities) => activities.some(({ isStated }) => isStated));
  if ((seconds === 0 && !hasEarlierTime) || !isStatement(sentence)) return false;
  if (namesProcess(sentence))
    return seconds <= sumActivitySeconds(earlierLists.at(-1) ?? [], true) * MAX_RESTATEMENT_RATIO;
  return seconds > SECONDS_PER_DAY || hasEarlierTime;
}

/** Returns the activities of each of `sentences`. A comment has none. */
export function listActivitiesBySentence(sentences: readonly TokenLine[]): Activity[][] {
  const activityLists: Activity[][] = [];
  for (const sentence of sentences) {
    const activities = readActivities(sentence);
    activityLists.push(isComment(sentence, sumActivitySeconds(activities, true), activityLists) ? [] : activities);
  }
  return activityLists;
}
