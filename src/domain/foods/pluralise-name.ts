import type { FoodLexicon } from '@domain/languages/food-lexicon';

function pluraliseWord(word: string, { pluralRules }: FoodLexicon): string {
  const lowerCaseWord = word.toLowerCase();
  const rule =
    pluralRules.get(lowerCaseWord.slice(-1))?.find(({ singularEnding }) => lowerCaseWord.endsWith(singularEnding)) ??
    pluralRules.get('')?.[0];
  if (!rule) return word;

  const stem = word.slice(0, word.length - rule.singularEnding.length);
  if (word.endsWith(rule.singularEnding)) return stem + rule.pluralEnding;
  return stem + rule.pluralEnding.charAt(0).toUpperCase() + rule.pluralEnding.slice(1);
}

/** Returns `name` with each ending of its leading adjective, that of the plural first. Empty if it has none. */
export function declineAdjective(name: string, { adjectiveEndings }: FoodLexicon): string[] {
  const spaceIndex = name.indexOf(' ');
  if (adjectiveEndings === undefined || spaceIndex < 0) return [];
  const currentEnding = adjectiveEndings.find((ending) => name.endsWith(ending, spaceIndex));
  if (currentEnding === undefined) return [];
  const stem = name.slice(0, spaceIndex - currentEnding.length);
  return adjectiveEndings.map((ending) => stem + ending + name.slice(spaceIndex));
}

/** Returns the regular plural of a name: "red onions", "oignons rouges", "pommes de terre". */
export function pluraliseName(singular: string, lexicon: FoodLexicon): string {
  if (!singular.includes(' ')) return pluraliseWord(singular, lexicon);
  if (lexicon.headPosition === 'last') {
    const plural = pluraliseWord(singular, lexicon);
    // A capitalised modifier is invariant: "Wiener Würstchen".
    const hasAdjective = lexicon.adjectiveEndings !== undefined && plural.startsWith(plural.charAt(0).toLowerCase());
    return hasAdjective ? (declineAdjective(plural, lexicon)[0] ?? plural) : plural;
  }

  const linkOffset = singular.search(lexicon.linkPattern);
  const nounPhrase = linkOffset < 0 ? singular : singular.slice(0, linkOffset);
  const pluralWords = nounPhrase.split(' ').map((word) => pluraliseWord(word, lexicon));
  return pluralWords.join(' ') + singular.slice(nounPhrase.length);
}
