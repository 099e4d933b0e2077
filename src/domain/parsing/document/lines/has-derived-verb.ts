import memoize from 'lodash/memoize';

import type { LanguageWords } from '@domain/languages/word-types/language-words';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { foldText } from '@domain/text/fold-text';
import { type PhraseList, splitPhraseList } from '@domain/text/phrase-index';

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

/** Returns true for "Mit der Gabel zerdrücken". Without an article, the word may be a participle: "Käse gerieben". */
function endsLikeVerb(sentence: TokenLine): boolean {
  const lastWord = sentence.tokens.findLast(({ kind }) => kind === 'word')?.text ?? '';
  return (
    listKeys(sentence.lexicon.words.finalVerbEndings).some((ending) => lastWord.endsWith(ending)) &&
    startsWithLowerCase(lastWord) &&
    sentence.includes('clauseWords') &&
    !sentence.includes(',') &&
    !sentence.includes('narrativeWords')
  );
}

/** Returns true for a verb that derives from a listed one: "J'ajoute du sel", "Pelas las patatas", "Kurz mitbraten". */
export function hasDerivedVerb(sentence: TokenLine): boolean {
  const { words } = sentence.lexicon;
  const verbIndex = sentence.skip(0, 'verbPronouns');
  // Without a pronoun before it or an object after it, the word may be a noun.
  if (getInflectedVerbs(words).has(sentence.getKey(verbIndex)))
    return verbIndex > 0 || sentence.hasAt(1, 'clauseWords', 'particles') || sentence.isNumber(1);
  const prefixedVerbs = getPrefixedVerbs(words);
  return (
    endsLikeVerb(sentence) ||
    sentence.tokens.some(({ key, text }) => prefixedVerbs.has(key) && startsWithLowerCase(text))
  );
}
