import { buildPhrasePattern, createWordSet } from '@domain/text/word-lists';

/** Work that the cook does at home. Before a product or after it, these words are not part of what is bought. */
export const PREPARATION_WORDS = createWordSet(`
  beaten boiled boned broken bruised chilled chopped cleaned cooked cooled cored cracked crumbled crushed cubed cut
  defrosted deseeded de-seeded deveined diced dissolved divided drained grated halved hard-boiled hard-cooked heated
  hulled juiced julienne julienned julienne-cut leveled levelled lukewarm mashed melted minced packed peeled picked pounded
  pressed pureed puréed quartered rinsed room-temperature scalded scrubbed seeded separated shaved shelled shredded shucked
  sieved sifted skinned sliced slivered smashed snipped soaked soft-boiled softened spooned squeezed steamed stemmed
  strained thawed toasted torn trimmed uncooked unpeeled warmed washed whisked zested
`);

/** Part of the product on their own ("ground cumin"), and preparation after an adverb ("freshly ground pepper"). */
export const PROCESSING_WORDS = createWordSet('ground milled flaked roasted brewed made blanched');

export const ADVERBS = createWordSet(`
  coarsely diagonally finely firmly freshly fully gently lightly loosely roughly slightly thickly thinly thoroughly
  tightly very well
`);

export const SIZE_WORDS = createWordSet(`
  small medium large big extra-large jumbo sm md med lg size sized medium-size medium-sized small-sized large-sized
  medium-large medium-small small-to-medium medium-to-large good-size good-sized thumb-size thumb-sized bite-size
  bite-sized smallish largish miniature tiny thick-cut thin-cut heaped heaping level rounded scant generous
`);

/** Adjectives that are listed with commas, as in "boneless, skinless chicken" and "peas, fresh or frozen". */
export const LISTED_ADJECTIVES = createWordSet(`
  boneless skinless seedless bone-in skin-on shell-on head-on lean meaty raw ripe firm soft hard fresh frozen dry young
  cold warm hot whole thin thick fine coarse flaky crusty stale day-old sweet tart crisp creamy crunchy chunky smooth
  juicy mild spicy strong light dark plain natural organic free-range homemade store-bought shop-bought regular
  good good-quality high-quality full-fat low-fat fat-free nonfat low-sodium reduced-sodium
  red green yellow white black brown canned tinned dried smoked granulated powdered flaked salted unsalted
`);

export const CONJUNCTIONS = createWordSet('and or & and/or');

/** Words that mark a remark, and that a list of alternative products does not contain. */
export const NOTE_START_WORDS = createWordSet(`
  about any approximately around as at but by depending each either enough for from ideally if in including into is less
  like more not of off on only optional out plus preferably see such then to until use very when with without you your
  bones core flesh juice part parts peel rind skin skins stalks stems tails tops zest
`);

/** Phrases that start a note even without a comma before them, as in "salt to taste". */
export const NOTE_PHRASE_PATTERN = buildPhrasePattern(`
  for, to (?:taste|serve|garnish|decorate|finish|cover|dust|glaze), as (?:needed|required|desired|necessary|garnish),
  if, at room temperature, such as, plus (?:more|extra), or (?:more|less|to taste|as needed), preferably, optional
`);

/** Units that are an amount without a number, as in "pinch of salt". */
export const STANDALONE_UNIT_KEYS = createWordSet(`
  bunch dash dollop drizzle drop glug handful knob piece pinch splash sprig squeeze
`);

/** Products whose name starts with a number. */
export const NUMBERED_PRODUCT = new RegExp(
  `^${buildPhrasePattern(`
    [57] spice, 7 up, (?:[579]|12) grain, 1000 island, 10x (?:powdered |icing |confectioner\\S* )?sugar,
    (?:[4-9]|[1-4]\\d) pack, 1st class, 5 a day
  `)}\\b`,
  'i',
);

/** Products whose name starts with the spelling of a unit. */
export const UNIT_LIKE_PRODUCT = new RegExp(
  buildPhrasePattern(`rib eye, (?:rib|strip|cube) (?:steak|chop|roast|loin|lamb|pork), leaf lettuce, stem ginger,
    (?:glass|square|loaf|sheet) (?:jar|bottle|bowl|dish|tin|pan|inch)(?:e?s)?(?![a-z])`),
  'iy',
);

/** Names that end in their unit. In "bay leaves" and "cinnamon sticks" the last word is part of the product. */
export const TRAILING_UNIT = new RegExp(
  `${buildPhrasePattern(`
    garlic (?:clove|bulb|head)s?, (?:celery|lemongrass|lemon grass|rhubarb) (?:stalk|stick|rib|stem)s?, fennel bulbs?,
    asparagus (?:spear|stalk)s?, gelatine? (?:leaf|leaves|sheets?), \\S (?:sprig|slice|rasher)s?
  `)}$`,
  'i',
);

/** Products that are sold prepared, and so keep a preparation word. */
export const PREPARED_PRODUCT = new RegExp(
  `^${buildPhrasePattern(`
    minced (?:lean )?(?:beef|lamb|pork|veal|turkey|chicken|meat|steak|venison),
    crushed (?:red|chil|tomato|pineapple|ice\\b), toasted sesame oil, cracked wheat, cooked (?:ham|prawn|beetroot),
    shredded (?:(?:un)?sweetened )?(?:coconut|suet|wheat), sliced (?:white |brown )?bread, pressed tofu, boiled sweet
  `)}`,
  'i',
);

/** Amounts without a number. "Little gem" is a lettuce. */
export const VAGUE_AMOUNT = new RegExp(
  `^(?:a )?${buildPhrasePattern(`
    few, little(?! gem)(?: bit)?, bit, couple, lots?, plenty, several, some, additional, more, enough, each
  `)}(?: of)? `,
  'i',
);

const FRUIT_PART =
  '(?:(?:the|finely|freshly|fresh|grated|pared|squeezed|strained) ){0,3}(?:juice|zest|rind|peel|seeds)';

/** Matches "Grated zest and juice of ". Group 1 is the parts, and group 2 the preposition if there is one. */
export const FRUIT_PART_PREFIX = new RegExp(`^(${FRUIT_PART}(?: (?:and|&|or) ${FRUIT_PART})?) (?:(of|from) )?`, 'i');

/** Excludes "red", "seed" and "jelly". */
const VERB_ENDING = /(?:.[^e]ed|[^l]ly|^ground)$/;

/** Returns whether `lowerCaseWord` looks like a past participle or an adverb, as "removed" and "evenly" do. */
export function isVerbForm(lowerCaseWord: string): boolean {
  return PREPARATION_WORDS.has(lowerCaseWord) || VERB_ENDING.test(lowerCaseWord);
}
