import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';

import type { Lexicon } from '@domain/languages/lexicon';
import { listTermPhrases } from '@domain/languages/word-lists';
import { readAmountGroup } from '@domain/parsing/tokens/find-amounts';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { createPhraseIndex, matchPhrase, type PhraseMatch, splitPhraseList } from '@domain/text/phrase-index';
import type { TokenSpan } from '@domain/text/tokenize';

import { findTemperatureSpans } from '../find-temperatures';
import { readDuration } from '../read-duration';
import { isListSeparator } from '../span-context';

/**
 * A `content` word is in no list: a noun, an adjective or an unknown verb. A `remark` is text in brackets or a
 * mark of emphasis, and a `setting` is a time or a temperature.
 */
export type WordTag = (typeof TAGGED_TERMS)[number][0] | 'amount' | 'content' | 'punctuation' | 'remark' | 'setting';

/** A word, or a phrase that acts as one. */
export interface TaggedWord extends TokenSpan {
  readonly tag: WordTag;
}

/** Of two lists that match equally many tokens, the first applies. */
const TAGGED_TERMS = [
  ['particle', 'particles'],
  ['determiner', 'determiners'],
  ['determiner', 'articles'],
  ['endCondition', 'endConditionWords'],
  ['adjunctOpener', 'adjunctOpeners'],
  ['sequenceWord', 'sequenceWords'],
  ['gerund', 'gerunds'],
  ['verb', 'verbs'],
  ['finalVerb', 'allFinalVerbs'],
  ['statementWord', 'statementWords'],
  ['adverb', 'approximations'],
  ['preposition', 'boundaryWords'],
  ['preposition', 'intervalWords'],
  ['conjunction', 'conjunctions'],
  ['conjunction', 'alternativeWords'],
  ['adverb', 'adverbs'],
] as const;

const getTagIndex = memoize(({ words }: Lexicon) =>
  createPhraseIndex<WordTag>(
    TAGGED_TERMS.flatMap(([tag, term]) => listTermPhrases(words, term).map((phrase) => [phrase, tag] as const)),
  ),
);

function isUnlistedFinalVerb(step: TokenLine, index: number): boolean {
  const endsClause = index + 1 === step.length || step.hasAt(index + 1, '.') || isListSeparator(step, index + 1);
  const endings = endsClause ? splitPhraseList(step.lexicon.words.finalVerbEndings) : [];
  return endings.some((ending) => step.getKey(index).endsWith(ending));
}

function matchUnlistedWord(step: TokenLine, index: number): PhraseMatch<WordTag> {
  const remarkEndIndex = step.skipBrackets(index);
  if (remarkEndIndex > index) return { value: 'remark', endIndex: remarkEndIndex };
  if (step.isSymbol(index)) return { value: step.hasAt(index, '*_"') ? 'remark' : 'punctuation', endIndex: index + 1 };
  const amount = readAmountGroup(step, index);
  if (amount !== null) return { value: 'amount', endIndex: step.skip(amount.endIndex, 'partitives') };
  return { value: isUnlistedFinalVerb(step, index) ? 'finalVerb' : 'content', endIndex: index + 1 };
}

function matchWord(step: TokenLine, index: number): PhraseMatch<WordTag> {
  const word = matchPhrase(step.tokens, index, getTagIndex(step.lexicon)) ?? matchUnlistedWord(step, index);
  const text = step.getText(index, index + 1);
  let { endIndex } = word;
  // German capitalises a verb that is used as a noun: "unter Rühren".
  if (word.value === 'finalVerb' && text !== text.toLowerCase()) return { value: 'content', endIndex };
  // The point of "ca." is no punctuation.
  if (word.value === 'adverb') return { value: 'adverb', endIndex: step.skip(endIndex, '.') };
  // The apostrophe of "confectioners' sugar" is no punctuation.
  if (step.isAttached(endIndex)) endIndex = step.skip(endIndex, "'");
  while (step.isJoiningHyphen(endIndex)) endIndex += 2;
  // A compound is a verb if it starts with one, as "faites-les" does. "All-purpose" is no determiner.
  return { value: endIndex === word.endIndex || word.value === 'verb' ? word.value : 'content', endIndex };
}

/** Returns all of `step` as words with their parts of speech. */
export function tagWords(step: TokenLine): TaggedWord[] {
  const settings = keyBy([...step.scanSpans(readDuration), ...findTemperatureSpans(step)], 'startIndex');
  return step.scanSpans<TaggedWord>((_, index) => {
    if (settings[index] !== undefined) return { ...settings[index], tag: 'setting' };
    const { value: tag, endIndex } = matchWord(step, index);
    return { ...step.getSpan(index, endIndex), tag };
  });
}
