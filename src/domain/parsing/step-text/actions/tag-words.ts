import { readAmountGroup } from '@domain/parsing/tokens/find-amounts';
import { scanSpans, skipBrackets, type TokenLine } from '@domain/parsing/tokens/token-line';
import { matchPhrase, type PhraseIndex, skipPhrase } from '@domain/text/phrase-index';
import { createTokenSpan, isJoiningHyphen, skipToken, type TokenSpan } from '@domain/text/tokenize';

import { findTemperatureSpans } from '../find-temperatures';
import { readDuration } from '../read-duration';
import { isListSeparator, startsSentence } from '../span-context';

/**
 * A `content` word is in no list: a noun, an adjective or an unknown verb. A `remark` is text in brackets or a
 * mark of emphasis, and a `setting` is a time or a temperature.
 */
export type WordTag =
  | 'adjunctOpener'
  | 'adverb'
  | 'amount'
  | 'conjunction'
  | 'content'
  | 'determiner'
  | 'endCondition'
  | 'finalVerb'
  | 'gerund'
  | 'particle'
  | 'preposition'
  | 'punctuation'
  | 'remark'
  | 'sequenceWord'
  | 'setting'
  | 'statementWord'
  | 'verb';

/** A word, or a phrase that acts as one. */
export interface TaggedWord extends TokenSpan {
  readonly tag: WordTag;
  readonly isSentenceStart: boolean;
}

type TagMatch = Pick<TaggedWord, 'tag' | 'endIndex'>;
type TagPhrases = readonly (readonly [WordTag, PhraseIndex<unknown>])[];

/** Line breaks, and the punctuation of scripts that have no capital letters. */
const SENTENCE_BREAK = /[\n。，、]/;

const EMPHASIS_MARKS = new Set('*_"“”„');
const EM_DASH = '—';

/** Of two lists that match equally many tokens, the first applies. */
function listTagPhrases({ lexicon: { clauses, measures, steps } }: TokenLine): TagPhrases {
  return [
    ['particle', clauses.particles],
    ['determiner', steps.determiners],
    ['determiner', measures.articles],
    ['endCondition', clauses.endConditionWords],
    ['adjunctOpener', clauses.adjunctOpeners],
    ['sequenceWord', steps.sequenceWords],
    ['gerund', clauses.gerunds],
    ['verb', clauses.verbs],
    ['finalVerb', clauses.finalVerbs],
    ['statementWord', clauses.statementWords],
    ['preposition', steps.boundaryWords],
    ['preposition', steps.intervalWords],
    ['conjunction', measures.conjunctions],
    ['conjunction', measures.alternativeWords],
    ['adverb', measures.approximations],
    ['adverb', clauses.adverbs],
  ];
}

function matchListedWord({ tokens }: TokenLine, index: number, tagPhrases: TagPhrases): TagMatch | null {
  let longestMatch: TagMatch | null = null;
  for (const [tag, phrases] of tagPhrases) {
    const endIndex = matchPhrase(tokens, index, phrases)?.endIndex ?? index;
    if (endIndex > (longestMatch?.endIndex ?? index)) longestMatch = { tag, endIndex };
  }
  return longestMatch;
}

function isUnlistedFinalVerb(step: TokenLine, index: number): boolean {
  const { tokens, lexicon } = step;
  const endsClause = (tokens[index + 1]?.key ?? '.') === '.' || isListSeparator(step, index + 1);
  return endsClause && lexicon.clauses.finalVerbEndings.some((ending) => tokens[index]?.key.endsWith(ending));
}

function matchUnlistedWord(step: TokenLine, index: number): TagMatch {
  const { tokens, lexicon } = step;
  const remarkEndIndex = skipBrackets(step, index);
  if (remarkEndIndex > index) return { tag: 'remark', endIndex: remarkEndIndex };
  if (EMPHASIS_MARKS.has(tokens[index]?.text ?? '')) return { tag: 'remark', endIndex: index + 1 };
  if (tokens[index]?.kind === 'symbol') return { tag: 'punctuation', endIndex: index + 1 };
  const amount = readAmountGroup(tokens, index, lexicon);
  if (amount !== null)
    return { tag: 'amount', endIndex: skipPhrase(tokens, amount.endIndex, lexicon.measures.partitives) };
  return { tag: isUnlistedFinalVerb(step, index) ? 'finalVerb' : 'content', endIndex: index + 1 };
}

function matchWord(step: TokenLine, index: number, tagPhrases: TagPhrases): TagMatch {
  const { tokens } = step;
  const word = matchListedWord(step, index, tagPhrases) ?? matchUnlistedWord(step, index);
  const text = tokens[index]?.text ?? '';
  // German capitalises a verb that is used as a noun: "unter Rühren".
  if (word.tag === 'finalVerb' && text !== text.toLowerCase()) return { ...word, tag: 'content' };
  // The point of "ca." is no punctuation.
  if (word.tag === 'adverb') return { ...word, endIndex: skipToken(tokens, word.endIndex, '.') };

  let { endIndex } = word;
  // The apostrophe of "confectioners' sugar" is no punctuation.
  if (text.endsWith('s') && tokens[endIndex]?.isAttached) endIndex = skipToken(tokens, endIndex, "'");
  while (isJoiningHyphen(tokens, endIndex) && tokens[endIndex]?.text !== EM_DASH) endIndex += 2;
  // A compound is a verb if it starts with one, as "faites-les" does. "All-purpose" is no determiner.
  return { tag: endIndex === word.endIndex || word.tag === 'verb' ? word.tag : 'content', endIndex };
}

/** Returns all of `step` as words with their parts of speech. */
export function tagWords(step: TokenLine): TaggedWord[] {
  const tagPhrases = listTagPhrases(step);
  const settingsByIndex = new Map<number, TagMatch>();
  for (const { startIndex, endIndex } of [...scanSpans(step, readDuration), ...findTemperatureSpans(step)]) {
    settingsByIndex.set(startIndex, { tag: 'setting', endIndex });
  }

  return scanSpans(step, ({ text, tokens }, index) => {
    const { tag, endIndex } = settingsByIndex.get(index) ?? matchWord(step, index, tagPhrases);
    const isSentenceStart =
      index === 0 ||
      startsSentence(tokens, index) ||
      SENTENCE_BREAK.test(text.slice(tokens[index - 1]?.start, tokens[index]?.start));
    return { ...createTokenSpan(tokens, index, endIndex), tag, isSentenceStart };
  });
}
