import dropRightWhile from 'lodash/dropRightWhile';
import takeWhile from 'lodash/takeWhile';

import type { Term } from '@domain/languages/word-lists';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import type { TaggedWord, WordTag } from './tag-words';

export type Words = readonly TaggedWord[];

/** The ways to word a clause such as "Put the dough in a bowl" or "Den Teig in eine Schüssel geben", the longest first. */
interface ClausePhrases {
  /** The verb with its first object or its complement. */
  readonly predicates: readonly Words[];
  /** `predicates`, after those with further objects or with a condition such as "until doubled". */
  readonly titles: readonly Words[];
  readonly hasObject: boolean;
}

const PHRASE_TAGS: readonly WordTag[] = ['content', 'determiner', 'particle', 'verb'];
const LAST_WORD_TAGS: readonly WordTag[] = ['content', 'gerund', 'particle', 'verb'];

function dropTrailingFunctionWords(words: Words): Words {
  return dropRightWhile(words, ({ tag }) => !LAST_WORD_TAGS.includes(tag));
}

/** Returns `words` from the first that has `tag`, or nothing. */
function sliceFromTag(words: Words, tag: WordTag): Words {
  const startIndex = words.findIndex((word) => word.tag === tag);
  return startIndex === -1 ? [] : words.slice(startIndex);
}

/** Returns the first of `words`, such as a verb or a preposition, with the noun phrase that follows it. */
export function readPhrase(words: Words): Words {
  return dropTrailingFunctionWords(takeWhile(words, ({ tag }, index) => index === 0 || PHRASE_TAGS.includes(tag)));
}

/** Like `readPhrase`, but continues past the comma between two adjectives: "in a large, heavy pan". */
function readPrepositionalPhrase(words: Words): Words {
  const phrase = readPhrase(words);
  const rest = words.slice(phrase.length);
  const endsInAdjective =
    phrase.at(-2)?.tag === 'determiner' && rest[0]?.tag === 'punctuation' && rest[1]?.tag === 'content';
  return endsInAdjective ? [...phrase, ...readPhrase(rest)] : phrase;
}

/** Commas separate objects only in a list that has an "and" or an "or". */
function readCoordination(step: TokenLine, words: Words): Words {
  const list = takeWhile(words, ({ tag, startIndex }) => PHRASE_TAGS.includes(tag) || step.hasAt(startIndex, ','));
  const lastObject = words[list.length]?.tag === 'conjunction' ? readPhrase(words.slice(list.length)) : [];
  return lastObject.length === 0 ? [] : [...list, ...lastObject];
}

function hasVerb(step: TokenLine, words: Words, verbs: Term): boolean {
  const verb = sliceFromTag(words, 'finalVerb')[0] ?? words[0];
  return verb !== undefined && step.hasAt(verb.startIndex, verbs);
}

function readComplement(step: TokenLine, words: Words, head: Words, hasObject: boolean): Words {
  const rest = words.slice(head.length);
  if (hasVerb(step, words, 'motionVerbs')) {
    return readPrepositionalPhrase(sliceFromTag(rest, 'preposition'));
  }
  const isAwaitingVerb = hasVerb(step, words, 'causativeVerbs') && !head.slice(1).some(({ tag }) => tag === 'verb');
  // An infinitive follows an object too: "Allow the dough to rise".
  return rest[0]?.tag === 'preposition' && (!hasObject || isAwaitingVerb || rest[1]?.tag === 'verb')
    ? readPrepositionalPhrase(rest)
    : [];
}

/** Returns a condition, and its part before an "and" unless that joins two subjects: "until leeks and peas are soft". */
function listConditions(words: Words): Words[] {
  const condition = dropTrailingFunctionWords(takeWhile(words, ({ tag }) => tag !== 'punctuation'));
  const firstPart = takeWhile(condition, ({ tag }) => tag !== 'conjunction');
  const isCutInSubject =
    firstPart.filter(({ tag }) => tag === 'content').length === 1 &&
    condition.findIndex(({ tag }) => tag === 'statementWord') > firstPart.length;
  return (isCutInSubject ? [condition] : [condition, firstPart]).filter(({ length }) => length > 0);
}

/** Leaves out amounts, which scaling would make wrong. */
export function readClausePhrases(step: TokenLine, clauseWords: Words): ClausePhrases {
  const words = clauseWords.filter(
    ({ tag }, index) => tag !== 'amount' && tag !== 'sequenceWord' && (index > 0 || tag !== 'setting'),
  );
  const finalVerbs = takeWhile(sliceFromTag(words, 'finalVerb'), ({ tag }) => tag === 'finalVerb');
  const head = readPhrase(takeWhile(words, ({ tag }) => tag !== 'finalVerb'));
  const hasObject = head.slice(finalVerbs.length > 0 ? 0 : 1).some(({ tag }) => tag === 'content');
  const complement = readComplement(step, words, head, hasObject);
  // "Place" and "Transfer" are meaningless alone.
  const complements = !hasObject && hasVerb(step, words, 'motionVerbs') ? [complement] : [complement, []];
  const predicates = complements.map((complementWords) => [...head, ...complementWords, ...finalVerbs]);
  if (!hasObject) {
    // Where verbs come last, so does that of the condition, and no shorter part of it can stand alone.
    const conditions = finalVerbs.length > 0 ? [] : listConditions(sliceFromTag(words, 'endCondition'));
    const titles = [...conditions.map((condition) => [...head, ...complement, ...condition]), ...predicates];
    return { predicates, titles, hasObject };
  }
  const coordination = readCoordination(step, words.slice(head.length));
  const fullPredicate = [...head, ...coordination, ...complement, ...finalVerbs];
  // A list that ends the title is truncated, because "Combine oil" would misstate it.
  const endsInList = coordination[0]?.tag === 'punctuation' && fullPredicate.at(-1) === coordination.at(-1);
  return { predicates, titles: endsInList ? [fullPredicate] : [fullPredicate, ...predicates], hasObject };
}
