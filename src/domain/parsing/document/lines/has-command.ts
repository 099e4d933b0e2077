import memoize from 'lodash/memoize';

import type { LanguageWords } from '@domain/languages/word-types/language-words';
import { readAmount } from '@domain/parsing/tokens/read-amount';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { foldText } from '@domain/text/fold-text';
import { type PhraseList, splitPhraseList } from '@domain/text/phrase-index';
import type { Token } from '@domain/text/tokenize';

import { isImperative } from './line-wording';
import { startsWithPhrase } from './phrases';
import { startsWithLowerCase } from './text-features';

const MIN_STEM_LENGTH = 3;

function listKeys(phraseList: PhraseList = ''): string[] {
  return splitPhraseList(foldText(phraseList));
}

/** Returns the keys of the cooking verbs with each regular ending. */
const getInflectedVerbs = memoize((words: LanguageWords): ReadonlySet<string> => {
  const [verbs, endings] = [listKeys(words.cookingVerbs), listKeys(words.verbEndings)];
  const stems = endings
    .flatMap((ending) => verbs.filter((verb) => verb.endsWith(ending)).map((verb) => verb.slice(0, -ending.length)))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH);
  return new Set([...new Set(stems)].flatMap((stem) => endings.map((ending) => stem + ending)));
});

const getPrefixedVerbs = memoize((words: LanguageWords): ReadonlySet<string> => {
  const verbs = listKeys(words.finalVerbs);
  return new Set(listKeys(words.finalVerbPrefixes).flatMap((prefix) => verbs.map((verb) => prefix + verb)));
});

/** Returns true for a verb that derives from a listed one: "J'ajoute du sel", "Pelas las patatas", "Kurz mitbraten". */
function hasDerivedVerb(sentence: TokenLine): boolean {
  const { words } = sentence.lexicon;
  const verbIndex = sentence.skip(0, 'verbPronouns');
  // Without a pronoun before it or an object after it, the word may be a noun.
  if (getInflectedVerbs(words).has(sentence.getKey(verbIndex)))
    return verbIndex > 0 || sentence.hasAt(1, 'clauseWords', 'particles') || sentence.isNumber(1);
  const prefixedVerbs = getPrefixedVerbs(words);
  return sentence.tokens.some(({ key, text }) => prefixedVerbs.has(key) && startsWithLowerCase(text));
}

/** Acts as `isImperative`, but also knows the derived verbs of the language of `sentence`. */
export function hasCommand(sentence: TokenLine, words: readonly Token[]): boolean {
  const startsWithVerb = sentence.hasAt(0, 'cookingVerbs');
  // Where verbs have no endings, as in "Squeeze of lemon", only the next word shows a noun.
  if (startsWithVerb && !sentence.lexicon.words.verbEndings && sentence.hasAt(1, 'partitives')) return false;
  // The Dutch number "halve" is an English verb, and the English food "fruit" a Dutch one.
  const isForeignVerb = !startsWithVerb && startsWithPhrase(words, 'cookingVerbs');
  const isHomonym = isForeignVerb && (readAmount(sentence, 0)?.notation === 'words' || !!sentence.findFood(0, 1));
  return isImperative(sentence.text, isHomonym ? words.slice(1) : words) || hasDerivedVerb(sentence);
}
