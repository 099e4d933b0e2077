import takeWhile from 'lodash/takeWhile';
import upperFirst from 'lodash/upperFirst';

import type { Language } from '@domain/languages/language';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { cleanLine, shortenText } from '@domain/text/clean-text';

import { type DurationSpan, findDurationSpans } from '../find-durations';
import { readClausePhrases, readPhrase, type Words } from './clause-phrases';
import { addsTime } from './counted-durations';
import { listInstructions } from './list-instructions';
import { type Clause, splitClauses } from './split-clauses';
import { tagWords } from './tag-words';
import { findTimedAction } from './timed-action';

const MAX_TITLE_LENGTH = 48;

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

/** Returns the ways to join two clauses of one sentence, the longest first: "Add the onions and cook". */
function listJoinedPredicates(step: TokenLine, first: Clause | undefined, second: Clause | undefined): Words[] {
  const link = second?.link ?? null;
  if (first === undefined || second === undefined || link === null) return [];
  return readClausePhrases(step, second.words).predicates.flatMap((secondWords) =>
    readClausePhrases(step, first.words).predicates.map((firstWords) => [...firstWords, link, ...secondWords]),
  );
}

/** Returns the most specific title of `clauses[index]` that fits, or else the shortest. */
function selectTitleWords({ step, clauses }: ParsedStep, index: number): Words {
  const [previous, clause, next] = [clauses[index - 1], clauses[index], clauses[index + 1]];
  const { titles, hasObject } = readClausePhrases(step, clause?.words ?? []);
  // A verb without an object needs the previous clause, or the object of the next: "Peel and chop the carrot".
  const objectClause = clause?.words[1] === next?.link ? next : undefined;
  const candidates = hasObject
    ? titles
    : [...listJoinedPredicates(step, previous, clause), ...listJoinedPredicates(step, clause, objectClause), ...titles];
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
  const words = clauses[index]?.words ?? [];
  const gerundIndex = words.findLastIndex(({ tag, start }) => tag === 'gerund' && start < duration.start);
  if (duration.role === 'interval' && gerundIndex !== -1)
    return formatTitle(joinWords(step, readPhrase(words.slice(gerundIndex))));
  const titleWords = selectTitleWords(parsedStep, index);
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
    return { title: formatTitle(joinWords(step, selectTitleWords(parsedStep, 0))), timedText: '' };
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
