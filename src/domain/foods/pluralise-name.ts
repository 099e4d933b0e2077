import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import type { FoodWords } from '@domain/languages/word-types/food-words';
import { foldText } from '@domain/text/fold-text';
import { type PhraseList, splitPhraseList } from '@domain/text/phrase-index';

interface PluralRule {
  readonly singularEnding: string;
  readonly pluralEnding: string;
}

/** Returns the rules of `ruleList`, the longest `singularEnding` first. */
function parsePluralRules(ruleList: PhraseList): PluralRule[] {
  const rules = splitPhraseList(ruleList).map((rule) => {
    const [singularEnding = '', pluralEnding = ''] = rule.split('>');
    return { singularEnding, pluralEnding };
  });
  return sortBy(rules, ({ singularEnding }) => -singularEnding.length);
}

/** The default rule has the empty key. */
const getRulesByLastLetter = memoize(({ pluralEndings }: FoodWords) =>
  groupBy(parsePluralRules(pluralEndings), ({ singularEnding }) => singularEnding.slice(-1)),
);

const listFoldedRules = memoize(({ pluralEndings }: FoodWords) => parsePluralRules(foldText(pluralEndings)));

/** Returns a pattern for a link word inside a catalogue name, from the space before it. */
const getLinkPattern = memoize(
  ({ linkWords }: FoodWords) => new RegExp(` (?:${splitPhraseList(linkWords).join('|')})(?:[ ']|$)`),
);

function pluraliseWord(word: string, words: FoodWords): string {
  const rules = getRulesByLastLetter(words);
  const lowerCaseWord = word.toLowerCase();
  const rule =
    rules[lowerCaseWord.slice(-1)]?.find(({ singularEnding }) => lowerCaseWord.endsWith(singularEnding)) ??
    rules['']?.[0];
  if (!rule) return word;
  const stem = word.slice(0, word.length - rule.singularEnding.length);
  return stem + (word.endsWith(rule.singularEnding) ? rule.pluralEnding : upperFirst(rule.pluralEnding));
}

/** Returns each folded word that some plural rule turns into `foldedWord`. */
export function listPossibleSingulars(foldedWord: string, words: FoodWords): string[] {
  return listFoldedRules(words)
    .filter(({ pluralEnding }) => foldedWord.endsWith(pluralEnding))
    .map(
      ({ singularEnding, pluralEnding }) =>
        foldedWord.slice(0, foldedWord.length - pluralEnding.length) + singularEnding,
    );
}

/** Returns `name` with each ending of its leading adjective, that of the plural first. Empty if it has none. */
export function declineAdjective(name: string, { adjectiveEndings }: FoodWords): string[] {
  const spaceIndex = name.indexOf(' ');
  if (adjectiveEndings === undefined || spaceIndex < 0) return [];
  const currentEnding = adjectiveEndings.find((ending) => name.endsWith(ending, spaceIndex));
  if (currentEnding === undefined) return [];
  const stem = name.slice(0, spaceIndex - currentEnding.length);
  return adjectiveEndings.map((ending) => stem + ending + name.slice(spaceIndex));
}

/** Returns the regular plural of a name: "red onions", "oignons rouges", "pommes de terre". */
export function pluraliseName(singular: string, words: FoodWords): string {
  if (!singular.includes(' ')) return pluraliseWord(singular, words);
  if (words.headPosition === 'last') {
    const plural = pluraliseWord(singular, words);
    // A capitalised modifier is invariant: "Wiener Würstchen".
    const hasAdjective = words.adjectiveEndings !== undefined && plural.startsWith(plural.charAt(0).toLowerCase());
    return hasAdjective ? (declineAdjective(plural, words)[0] ?? plural) : plural;
  }

  const linkOffset = singular.search(getLinkPattern(words));
  const nounPhrase = linkOffset < 0 ? singular : singular.slice(0, linkOffset);
  const pluralWords = nounPhrase.split(' ').map((word) => pluraliseWord(word, words));
  return pluralWords.join(' ') + singular.slice(nounPhrase.length);
}
