/**
 * For a food that cooks avoid, the ids of the foods that are usually made from it although their usual English name
 * does not say so. The kinds of a listed food are implied. Model-labelled.
 */
export const DERIVED_FOOD_IDS: Readonly<Record<string, string>> = {
  almond: 'marzipan orgeat macaroon nougat praline',
  anchovy: 'worcestershire-sauce fish-sauce tapenade niboshi',
  beef: 'suet dripping demi-glace marrow-bone veal',
  chickpea: 'hummus falafel',
  chilli: 'cayenne-pepper hot-sauce harissa sambal gochujang doubanjiang curry-paste kimchi',
  egg: `mayonnaise aioli hollandaise tartare-sauce salad-cream meringue macaroon custard pastry-cream lemon-curd eggnog
    sponge-cake spaetzle`,
  fish: 'dashi dashi-powder bonito-flakes surimi fishcake caviar bottarga mentsuyu',
  hazelnut: 'chocolate-spread praline',
  meat: 'chicken-fat duck-fat goose-fat liver pate rillettes foie-gras giblets tripe sweetbreads poussin capon',
  milk: `butter ghee buttermilk kefir whey cream schmand creme-fraiche yoghurt skyr labneh quark custard cheese tzatziki
    white-sauce hollandaise buttercream dulce-de-leche white-chocolate eggnog pesto ganache soft-caramels ranch-seasoning`,
  nut: 'pesto trail-mix',
  peanut: 'groundnut-oil satay-sauce trail-mix',
  pork: `lard sausage salami pepperoni soppressata nduja coppa mortadella cold-cuts leberkaese black-pudding
    luncheon-meat mixed-mince gelatine`,
  'sesame-seeds': 'tahini hummus',
  'soya-bean': `soy-sauce soya-milk soya-chunks soya-flour tofu tempeh miso natto okara edamame doenjang hoisin-sauce
    teriyaki-sauce fermented-black-beans mentsuyu`,
  tomato: 'passata ketchup salsa pasta-sauce pizza-sauce',
  'wheat-berries': `plain-flour wholemeal-flour semolina couscous bulgur freekeh spelt seitan pasta gnocchi noodles bread
    bread-roll burger-bun hot-dog-bun bagel croissant breadcrumbs panko croutons biscuit cracker puff-pastry
    shortcrust-pastry sweet-pastry filo-pastry pie-crust pizza-dough wonton-wrapper dumpling-wrapper soy-sauce
    sourdough-starter empanada-disc bran-cereal mentsuyu`,
  'wheat-gluten': 'wheat-berries barley rye beer malt-extract',
};

/** The folded words, in all languages, for a food together with everything that is made from it. */
export const FOOD_GROUP_WORDS: Readonly<Record<string, readonly string[]>> = {
  milk: [
    'dairy',
    'lactose',
    'laktose',
    'lactosa',
    'lattosio',
    'milchprodukte',
    'produits laitiers',
    'lacteos',
    'latticini',
    'zuivel',
  ],
  'soya-bean': ['soy', 'soya', 'soja', 'soia'],
  'wheat-gluten': ['gluten', 'glutine'],
};
