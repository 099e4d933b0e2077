import { createWordSet, splitWordList } from '@domain/text/word-lists';

/* Every word here is a key of `getWordKey`: singular, in lower case and without accents. */

/** Pairs each word after the first in a comma-separated group with that first word. */
function listPairs(text: string): [string, string][] {
  const groups = text.split(',').map(splitWordList);
  return groups.flatMap(([firstWord = '', ...words]) => words.map((word): [string, string] => [word, firstWord]));
}

function indexGroups(text: string): ReadonlyMap<string, string> {
  return new Map(listPairs(text));
}

function createPairSet(text: string): ReadonlySet<string> {
  return new Set(listPairs(text).map((pair) => pair.join(' ')));
}

export const SYNONYMS = indexGroups(`
  chilli chili chile chily chilly, yogurt yoghurt yoghourt, stock broth, fillet filet, mayonnaise mayo, whisky whiskey,
  aubergine eggplant, courgette zucchini, prawn shrimp, parmesan parmigiano, pita pitta, cornstarch cornflour,
  vegetable veggie veg, beetroot beet
`);

/** The general word by which a step may refer to a food: "the pasta" for spaghetti. */
export const CATEGORIES = indexGroups(`
  pasta spaghetti linguine fettuccine tagliatelle pappardelle penne rigatoni fusilli farfalle macaroni orzo bucatini
    orecchiette ziti rotini,
  cheese cheddar parmesan pecorino mozzarella gruyere emmental gouda feta halloumi provolone fontina gorgonzola brie,
  fish cod haddock salmon trout tuna halibut hake mackerel tilapia snapper pollock bass bream,
  meat beef pork lamb mutton veal venison steak brisket,
  nut almond walnut pecan hazelnut cashew pistachio peanut macadamia
`);

/** Parts of a plant. "Coriander" fits coriander leaves as well as it fits ground coriander. */
export const PLANT_PART_WORDS = createWordSet('leaf sprig stalk stem clove bulb head root floret spear');

/** Last words that a step may leave out: "the chicken" for chicken thighs, "the vanilla" for vanilla extract. */
export const FORM_WORDS = createWordSet(`
  ${[...PLANT_PART_WORDS].join(' ')} pod kernel seed zest peel rind juice
  breast thigh leg wing drumstick fillet steak chop cutlet loin tenderloin sirloin shoulder belly shank rib chuck
  brisket roast mince meat joint butt yolk stick flake piece chunk cube slice strip wedge sheet rasher loaf ball thread
  chip extract essence powder cheese pasta noodle lettuce mushroom herb
`);

/** Without "powder", these words mean the fresh food or the dish. */
export const POWDERED_FOODS = createWordSet('garlic onion chilli curry milk custard');

/** Varieties that name a product on their own: "the balsamic". */
export const VARIETY_WORDS = createWordSet(`
  balsamic dijon worcestershire soy hoisin tabasco sriracha cayenne jalapeno habanero serrano poblano chipotle ancho
  guajillo chilli panko basmati arborio miso tamarind tahini harissa semolina chorizo vanilla cocoa maple bouillon filo
  phyllo ramen cannellini garbanzo dashi horseradish agave
`);

/** On their own these words mean the dish or a part of it, so "the sauce" is not soy sauce. */
export const GENERIC_WORDS = createWordSet(`
  sauce powder mixture mix batter liquid ingredient piece chunk cube slice strip half top side ball sheet blend
  paste stick leaf
`);

/** After a food these words name something else: "chicken stock" is not chicken, nor "flour mixture" flour. */
export const DERIVED_WORDS = createWordSet(`
  stock bouillon sauce paste puree powder oil vinegar flour starch milk butter syrup water liquid fat grease dripping
  soup salad seasoning marinade brine mixture batter dough filling topping dressing glaze wash layer base flavor flavour
  cooker maker machine grinder grater press masher peeler slicer knife thermometer pan pot tin bowl cloth paper
  mug filter towel tenderizer mallet mill shaker cutter strainer mix bread cake pie pizza sandwich
`);

/** Pairs that are not a kind of their last word, such as "peanut butter". Each group starts with that word. */
export const COMPOUND_PRODUCTS = createPairSet(`
  water pasta cooking soaking running salted starchy excess rose blossom, cream ice sour coconut irish,
  butter peanut almond nut cocoa, milk coconut condensed evaporated, juice pan cooking their own accumulated meat,
  fat excess rendered, oil excess, flour excess, cheese cream, potato sweet, onion spring green
`);

export const COLOUR_WORDS = createWordSet('red green yellow white black');

/** Words that make "pepper" the fruit and not the seasoning. */
export const CAPSICUM_WORDS = createWordSet(`
  bell red green yellow orange sweet hot chilli cayenne jalapeno habanero serrano poblano chipotle bonnet flake roasted
`);

/** Foods that are also instructions which do not use that food: "cream the butter", "mince the garlic". */
export const VERB_WORDS = createWordSet(`
  cream mince chop roll toast wrap roast spread stick season top dip cover fry grill shell skin bone peel juice zest
  crumble brown coat stuff puff stew bake split
`);

export const DETERMINERS = createWordSet('the a an your some it them each all both together');

/** Words that end the product's name: "oil for frying", "tuna in brine". */
export const NAME_END_WORDS = createWordSet(`
  for to in into with without from at on as if that which such like per plus about you i is are will may should by just
  approx approximately used after
`);

/** Words that never name a product without another word. */
export const DESCRIPTIVE_WORDS = createWordSet(`
  a an the some any your other more less extra of choice optional taste etc so similar favorite favourite preferred
  kind type style all purpose new dried ground smoked roasted canned tinned salted unsalted sweetened unsweetened
  powdered granulated boiling neutral mixed half one two three few bit little lot amount not no it them use both s
  cut long short high low free quality heavy quick instant table spring baby room temperature only up out off over
`);
