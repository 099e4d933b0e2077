/** A plural ending, and what replaces it in the singular. The first match applies. */
const SINGULAR_RULES: readonly (readonly [pluralEnding: RegExp, replacement: string])[] = [
  [/(cookie|brownie|blondie|smoothie|veggie|hoagie|toastie|sweetie|^.ie|^brie)s$/, '$1'],
  [/(quiche|brioche|ganache|mousse|tiramisu|yuzu|sloe|^roe)s$/, '$1'],
  [/(molasses|ss|us)$/, '$1'],
  [/(chill?i|ch|sh|ss|x|o)es$/, '$1'],
  [/(lea|loa|al)ves$/, '$1f'],
  [/ies$/, 'y'],
];

/** Returns the form that the singular and the plural of `foldedWord` share. It is a key, not text to show. */
export function getSingularWord(foldedWord: string): string {
  if (foldedWord.length < 3 || !foldedWord.endsWith('s')) return foldedWord;
  const rule = SINGULAR_RULES.find(([pluralEnding]) => pluralEnding.test(foldedWord));
  return rule === undefined ? foldedWord.slice(0, -1) : foldedWord.replace(...rule);
}
