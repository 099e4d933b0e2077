import pluralize from 'pluralize';

/** Food words whose singular `pluralize` gets wrong. */
const SINGULAR_EXCEPTIONS: ReadonlyMap<string, string> = new Map([
  ['chillies', 'chilli'],
  ['chilies', 'chili'],
  ['cookies', 'cookie'],
  ['brownies', 'brownie'],
  ['blondies', 'blondie'],
  ['smoothies', 'smoothie'],
  ['veggies', 'veggie'],
  ['quiches', 'quiche'],
  ['brioches', 'brioche'],
  ['ganaches', 'ganache'],
  ['hoagies', 'hoagie'],
  ['toasties', 'toastie'],
  ['sweeties', 'sweetie'],
  ['mousses', 'mousse'],
  ['avocadoes', 'avocado'],
  ['tiramisus', 'tiramisu'],
  ['yuzus', 'yuzu'],
  ['molasses', 'molasses'],
]);

/** `pluralize` tries dozens of regular expressions on a word, so it gets only the endings that have special rules. */
const IRREGULAR_ENDING = /[aeisu]s$/;

const MAX_CACHE_SIZE = 5000;

const singularCache = new Map<string, string>();

/** Returns the form that the singular and the plural of `foldedWord` share. It is a key, not text to show. */
export function getSingularWord(foldedWord: string): string {
  if (foldedWord.length < 3 || !foldedWord.endsWith('s')) return foldedWord;
  if (!IRREGULAR_ENDING.test(foldedWord)) return foldedWord.slice(0, -1);

  let singular = singularCache.get(foldedWord);
  if (singular === undefined) {
    singular = SINGULAR_EXCEPTIONS.get(foldedWord) ?? pluralize.singular(foldedWord);
    if (singularCache.size >= MAX_CACHE_SIZE) singularCache.clear();
    singularCache.set(foldedWord, singular);
  }
  return singular;
}
