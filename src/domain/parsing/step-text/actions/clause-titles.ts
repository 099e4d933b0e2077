import takeWhile from 'lodash/takeWhile';
import upperFirst from 'lodash/upperFirst';

import type { Language } from '@domain/languages/language';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { cleanLine, shortenText } from '@domain/text/clean-text';

import { type DurationSpan, findDurationSpans } from '../find-durations';
import { type ClausePhrases, readClausePhrases, readPhrase, type Words } from './clause-phrases';
import { addsTime } from './counted-durations';
import { listInstructions } from './list-instructions';
import { type Clause, splitClauses } from './split-clauses';
import { tagWords } from './tag-words';
import { findTimedAction } from './timed-action';

const MAX_TITLE_LENGTH = 48;

/** Bounds the work for each duration of a very long clause. */
const MAX_CLAUSE_WORD_COUNT = 60;

interface ParsedStep {
  readonly step: TokenLine;
  readonly words: Words;
  readonly clauses: readonly Clause[];
}

function joinWords({ text }: TokenLine, words: Words): string {
  const parts = words.map(({ start, end, tag }, index) => {
    const isAttached = tag === 'punctuation' || start === words[index - 1]?.end;
    return (isAttached ? '' : ' ') + text.slice(start, end);
  });
  return cleanLine(parts.join(''));
}

function formatTitle(text: string): string {
  return shortenText(upperFirst(cleanLine(text)), MAX_TITLE_LENGTH);
}

function readPhrases(step: TokenLine, { words }: Clause): ClausePhrases {
  return readClausePhrases(step, words.slice(0, MAX_CLAUSE_WORD_COUNT));
}

/** Returns the predicate with its complement and, if it is meaningful so, without. */
function listPredicates({ head, complement, needsComplement, finalVerbs }: ClausePhrases): Words[] {
  return (needsComplement ? [complement] : [complement, []]).map((words) => [...head, ...words, ...finalVerbs]);
}

/** Returns the ways to join two clauses of one sentence, the longest first: "Add the onions and cook". */
function listJoinedPredicates(step: TokenLine, first: Clause | undefined, second: Clause | undefined): Words[] {
  const link = second?.link ?? null;
  if (first === undefined || second === undefined || link === null) return [];
  return listPredicates(readPhrases(step, second)).flatMap((secondWords) =>
    listPredicates(readPhrases(step, first)).map((firstWords) => [...firstWords, link, ...secondWords]),
  );
}

/** Returns `condition`, and its part before an "and" unless that joins two subjects: "until leeks and peas are soft". */
function listConditions(condition: Words): Words[] {
  const firstPart = takeWhile(condition, ({ tag }) => tag !== 'conjunction');
  const isCutInSubject =
    firstPart.filter(({ tag }) => tag === 'content').length === 1 &&
    condition.findIndex(({ tag }) => tag === 'statementWord') > firstPart.length;
  return (isCutInSubject ? [condition] : [condition, firstPart]).filter(({ length }) => length > 0);
}

/** Returns the possible titles of `clauses[index]`, the most specific first. A verb without an object needs context. */
function listTitleCandidates(step: TokenLine, clauses: readonly Clause[], index: number): Words[] {
  const clause = clauses[index];
  if (clause === undefined) return [];
  const phrases = readPhrases(step, clause);
  const { head, coordination, complement, finalVerbs, condition, hasObject } = phrases;
  const fullPredicate = [...head, ...coordination, ...complement, ...finalVerbs];
  // A list that ends the title is truncated, because "Combine oil" would misstate it.
  const endsInList = coordination[0]?.tag === 'punctuation' && fullPredicate.at(-1) === coordination.at(-1);
  if (hasObject) return endsInList ? [fullPredicate] : [fullPredicate, ...listPredicates(phrases)];

  // "Peel and chop the carrot"
  const sharesNextObject = clause.words[1] === clauses[index + 1]?.link;
  return [
    ...listJoinedPredicates(step, clauses[index - 1], clause),
    ...(sharesNextObject ? listJoinedPredicates(step, clause, clauses[index + 1]) : []),
    ...listConditions(condition).map((words) => [...head, ...complement, ...words]),
    ...listPredicates(phrases),
  ];
}

/** Returns the most specific title of `clauses[index]` that fits, or else the shortest. */
function selectTitleWords(step: TokenLine, clauses: readonly Clause[], index: number): Words {
  const candidates = listTitleCandidates(step, clauses, index);
  return candidates.find((words) => joinWords(step, words).length <= MAX_TITLE_LENGTH) ?? candidates.at(-1) ?? [];
}

/** Returns the index of the last clause that starts by `offset`, or else of the first. */
function findClauseIndex(clauses: readonly Clause[], offset: number): number {
  return clauses.findLastIndex(({ start }, index) => index === 0 || start <= offset);
}

/** Returns "Knead the dough" for "after kneading the dough for 5 minutes", or null if `duration` has no such action. */
function findActionTitle({ step, words }: ParsedStep, duration: DurationSpan, titleWords: Words): string | null {
  const action = findTimedAction(step, duration, titleWords);
  if (action === null || joinWords(step, titleWords).includes(action.value)) return null;
  const objectIndex = words.findIndex(({ startIndex, tag }) => startIndex === action.endIndex && tag === 'determiner');
  const objectWords = objectIndex === -1 ? [] : readPhrase(words.slice(objectIndex));
  return formatTitle(`${action.value} ${joinWords(step, objectWords)}`);
}

function formatDurationTitle(parsedStep: ParsedStep, duration: DurationSpan): string {
  const { step, clauses } = parsedStep;
  const index = findClauseIndex(clauses, duration.start);
  const words = clauses[index]?.words.slice(0, MAX_CLAUSE_WORD_COUNT) ?? [];
  const gerundIndex = words.findLastIndex(({ tag, start }) => tag === 'gerund' && start < duration.start);
  if (duration.role === 'interval' && gerundIndex !== -1)
    return formatTitle(joinWords(step, readPhrase(words.slice(gerundIndex))));
  const titleWords = selectTitleWords(step, clauses, index);
  return findActionTitle(parsedStep, duration, titleWords) ?? formatTitle(joinWords(step, titleWords));
}

function parseClauses(step: TokenLine): ParsedStep {
  const words = tagWords(step);
  return { step, words, clauses: splitClauses(step, words) };
}

/** Returns the title of the instruction of each of `durations`, such as "Boil the potatoes", or null if it has none. */
export function listDurationTitles(step: TokenLine, durations: readonly DurationSpan[]): (string | null)[] {
  if (durations.length === 0) return [];
  const parsedStep = parseClauses(step);
  return durations.map((duration) => formatDurationTitle(parsedStep, duration) || null);
}

/** Returns the first wait that is at least half as long as any other, so that "roast" precedes "continue roasting". */
function findMainWait(step: TokenLine): DurationSpan | undefined {
  const waits = listInstructions(step).flatMap((sentence) =>
    findDurationSpans(sentence).filter((duration) => addsTime(sentence, duration)),
  );
  const maxSeconds = Math.max(...waits.map(({ seconds }) => seconds));
  const mainWait = waits.find(({ seconds }) => 2 * seconds >= maxSeconds);
  // The token indexes of `mainWait` count from its sentence.
  return mainWait && findDurationSpans(step).find(({ start }) => start === mainWait.start);
}

/** Reads the instruction with the main wait, or else the first. `timedText` is its text up to the end of that wait. */
function readMainClause(step: TokenLine): { readonly title: string; readonly timedText: string } {
  const parsedStep = parseClauses(step);
  const { clauses } = parsedStep;
  const wait = findMainWait(step);
  if (wait === undefined)
    return { title: formatTitle(joinWords(step, selectTitleWords(step, clauses, 0))), timedText: '' };
  const timedWords = takeWhile(clauses[findClauseIndex(clauses, wait.start)]?.words, ({ end }) => end <= wait.end);
  return { title: formatDurationTitle(parsedStep, wait), timedText: upperFirst(joinWords(step, timedWords)) };
}

/** Returns the title of a step's main instruction, without any time, or null if it has none. */
export function findMainClauseTitle(text: string, language?: Language): string | null {
  return readMainClause(createTokenLine(text, language)).title || null;
}

/** Returns a short title for any step. A verb alone gets its time, as in "Roast for 50 minutes", or else its context. */
export function getStepTitle(text: string, language?: Language): string {
  const { title, timedText } = readMainClause(createTokenLine(text, language));
  if (title.includes(' ')) return title;
  if (timedText === '') return formatTitle(text);
  return timedText.startsWith(title) && timedText.length <= MAX_TITLE_LENGTH ? timedText : title;
}
