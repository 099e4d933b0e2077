import { SECONDS_PER_DAY } from '@domain/measures/time-units';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { hasInstruction, startsWithTerm } from './instruction-words';
import { type Activity, readActivities, sumActivitySeconds } from './sentence-activities';
import { splitClauses } from './split-clauses';
import { tagWords } from './tag-words';

/** A time longer than this multiple of the previous sentence's describes another wait. */
const MAX_RESTATEMENT_RATIO = 3;

function isStatement(sentence: TokenLine): boolean {
  if (startsWithTerm(sentence, 'verbs')) return false;
  return startsWithTerm(sentence, 'commentOpeners') || splitClauses(sentence, tagWords(sentence)).length === 0;
}

function namesProcess(sentence: TokenLine): boolean {
  return sentence.includes('forecastWords') || hasInstruction(sentence, 'labourWords', 'waitWords', 'causativeVerbs');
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
