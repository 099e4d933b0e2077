import { createWordSet } from '@domain/quantities/word-set';

/** Work that the cook does at home. Before a product or after it, these words are not part of what is bought. */
export const PREPARATION_WORDS = createWordSet(`
  beaten blanched bruised chilled chopped cleaned cooked cooled cored cracked crumbled crushed cubed cut defrosted
  deseeded de-seeded deveined diced dissolved divided drained grated halved hulled juiced julienned mashed melted minced
  packed peeled picked pitted pounded pressed quartered rinsed scrubbed seeded separated shaved shelled shredded
  shucked sieved sifted sliced slivered smashed snipped soaked softened squeezed stemmed strained thawed toasted torn
  trimmed warmed washed whisked zested
`);

export const ADVERBS = createWordSet(`
  coarsely finely firmly freshly fully gently lightly loosely roughly slightly thickly thinly tightly very well
`);

export const SIZE_WORDS = createWordSet(`
  small medium large big extra-large jumbo sm md med lg size sized medium-size medium-sized small-sized large-sized
  medium-large good-size good-sized thumb-size thumb-sized smallish largish heaped heaping level rounded scant generous
`);

/** Adjectives that are listed with commas before a product, as in "boneless, skinless chicken". */
export const LISTED_ADJECTIVES = createWordSet(`
  boneless skinless bone-in skin-on shell-on head-on lean meaty raw ripe firm soft fresh frozen dried dry canned
  cold warm hot whole thin thick fine coarse flaky crusty stale sweet tart crisp creamy smooth mild strong light dark
  plain natural organic free-range unsalted salted unsweetened unbleached unwaxed uncooked unpeeled roasted smoked
  good good-quality full-fat low-fat fat-free nonfat low-sodium reduced-sodium red green yellow white black brown
`);

/** Phrases that start a note even without a comma before them, as in "salt to taste". */
export const NOTE_PHRASES: readonly string[] = [
  'for',
  'to taste',
  'to serve',
  'to garnish',
  'to decorate',
  'as needed',
  'as required',
  'if desired',
  'if needed',
  'at room temperature',
  'such as',
  'plus more',
  'plus extra',
  'preferably',
  'optional',
];
