import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { startsSentence } from '../span-context';
import type { TaggedWord, WordTag } from './tag-words';

/** One instruction of a sentence. */
export interface Clause {
  /** The offset of its text. The first clause of a sentence includes what precedes its verb: "After 5 minutes, flip". */
  readonly start: number;
  /** From the verb, or from the object if the verb comes last. */
  readonly words: readonly TaggedWord[];
  /** The "and", "then" or comma after the previous clause. Null for the first of a sentence. */
  readonly link: TaggedWord | null;
}

/** Bounds the work for each duration of a very long clause. */
const MAX_CLAUSE_WORD_COUNT = 60;
const LINK_TAGS: readonly WordTag[] = ['conjunction', 'punctuation', 'sequenceWord'];
/** Tags of the words that may precede the verb of a sentence, such as a bullet or a step number. */
const PREFIX_TAGS: readonly WordTag[] = [...LINK_TAGS, 'amount'];
const IGNORED_TAGS: readonly WordTag[] = ['adverb', 'remark'];

function hasTag(word: TaggedWord | undefined, ...tags: readonly WordTag[]): boolean {
  return word !== undefined && tags.includes(word.tag);
}

/** Leaves out adverbs, remarks and what precedes the first word of a sentence. */
function groupBySentence(step: TokenLine, words: readonly TaggedWord[]): TaggedWord[][] {
  const sentences: TaggedWord[][] = [];
  for (const word of words) {
    if (startsSentence(step, word.startIndex)) sentences.push([]);
    const sentence = sentences.at(-1) ?? [];
    const isPrefix = sentence.length === 0 && hasTag(word, ...PREFIX_TAGS);
    if (!isPrefix && !hasTag(word, ...IGNORED_TAGS)) sentence.push(word);
  }
  return sentences;
}

/** True for "Bread dough should double". */
function startsWithSubject(sentence: readonly TaggedWord[]): boolean {
  return sentence.find(({ tag }) => tag !== 'content')?.tag === 'statementWord';
}

/** `isInCondition` is true after an "until", where "and set" describes a result. */
function isInitialVerb(sentence: readonly TaggedWord[], index: number, isInCondition: boolean): boolean {
  const [previousWord, word, nextWord] = [sentence[index - 1], sentence[index], sentence[index + 1]];
  if (index === 0) return hasTag(word, 'verb') || (hasTag(word, 'content') && !startsWithSubject(sentence));
  if (!hasTag(previousWord, ...LINK_TAGS) || hasTag(nextWord, 'statementWord')) return false;
  if (hasTag(word, 'verb')) return !(isInCondition && hasTag(nextWord, 'punctuation'));
  // An unlisted verb: "and score the skin".
  return (
    !isInCondition &&
    !hasTag(previousWord, 'punctuation') &&
    hasTag(word, 'content') &&
    hasTag(nextWord, 'determiner', 'setting')
  );
}

/** Returns whether the word at `index` is a verb after an opening phrase without a comma: "In a pan heat the oil". */
function followsOpeningPhrase(sentence: readonly TaggedWord[], index: number): boolean {
  return (
    hasTag(sentence[0], 'preposition', 'adjunctOpener') &&
    hasTag(sentence[index - 1], 'content', 'verb', 'setting') &&
    hasTag(sentence[index], 'verb') &&
    hasTag(sentence[index + 1], 'determiner', 'particle', 'amount')
  );
}

function listInitialVerbIndexes(sentence: readonly TaggedWord[]): number[] {
  const indexes: number[] = [];
  let isInCondition = false;
  for (const [index, { tag }] of sentence.entries()) {
    if (tag === 'endCondition') isInCondition = true;
    const isFirstVerb = indexes.length === 0 && followsOpeningPhrase(sentence, index);
    if (isFirstVerb || isInitialVerb(sentence, index, isInCondition)) {
      indexes.push(index);
      isInCondition = false;
    }
  }
  return indexes;
}

/** Where verbs come last, a clause starts after the link that follows a verb: "Öl erhitzen und Zwiebeln anbraten". */
function listObjectIndexes(sentence: readonly TaggedWord[], lastVerbIndex: number): number[] {
  const indexes: number[] = [];
  let isAwaitingVerb = false;
  for (const [index, word] of sentence.slice(0, lastVerbIndex + 1).entries()) {
    const followsLink = index === 0 || hasTag(sentence[index - 1], ...LINK_TAGS);
    if (!isAwaitingVerb && followsLink && !hasTag(word, ...LINK_TAGS, 'adjunctOpener', 'endCondition')) {
      indexes.push(index);
      isAwaitingVerb = true;
    }
    if (word.tag === 'finalVerb') isAwaitingVerb = false;
  }
  return indexes;
}

function splitSentence(sentence: readonly TaggedWord[]): Clause[] {
  const lastVerbIndex = sentence.findLastIndex(({ tag }) => tag === 'finalVerb');
  const hasVerbsLast = lastVerbIndex !== -1 && !sentence.some(({ tag }) => tag === 'verb');
  const startIndexes = hasVerbsLast ? listObjectIndexes(sentence, lastVerbIndex) : listInitialVerbIndexes(sentence);
  return startIndexes.map((startIndex, clauseIndex) => ({
    start: sentence[clauseIndex === 0 ? 0 : startIndex]?.start ?? 0,
    words: sentence.slice(startIndex, startIndexes[clauseIndex + 1]).slice(0, MAX_CLAUSE_WORD_COUNT),
    link: clauseIndex === 0 ? null : (sentence[startIndex - 1] ?? null),
  }));
}

/** Returns the instructions of a step, without adverbs and remarks. A statement such as "This takes an hour" is none. */
export function splitClauses(step: TokenLine, words: readonly TaggedWord[]): Clause[] {
  return groupBySentence(step, words).flatMap(splitSentence);
}
