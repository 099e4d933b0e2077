import { createWordSet } from '@domain/text/word-lists';

// All words are folded as by `foldText`.

/** Verbs that open an instruction, in English, French, Spanish, Italian, Portuguese, Dutch, Swedish and Polish. */
export const COOKING_VERBS = createWordSet(`
  add adjust allow apply arrange assemble bake baste beat begin blanch blend blitz boil break brew bring broil brush
  carve check chill chop chuck clean close coat combine continue cook cool cover crack crumble crush cut decorate
  deglaze dice dip discard dissolve divide drain dredge drizzle drop dump dust eat enjoy feed fill finish flatten flip
  fold form freeze fry garnish get give grab grate grease grill grind heat increase insert keep knead ladle lay layer
  leave let lift line lower make marinate mash massage measure melt microwave mince mix move open pat peel pick place
  poach pop pour preheat prepare press prick pull pulse punch push put reduce refrigerate reheat remove repeat reserve
  rest return rinse roast roll rub run saute scald scatter scoop scrape seal sear season separate serve set shake
  shape shred sieve sift simmer skim slice smash soak soften spoon spray spread sprinkle squeeze start steam steep
  stew stir store strain stuff take taste thaw throw tip toast top toss transfer trim turn uncover use wait warm wash
  whip whisk wipe wrap
  ajouter ajoutez battez battre chauffer coupez couper cuire enfourner enfournez eplucher epluchez faire faites
  incorporer laisser laissez melanger melangez mettez mettre prechauffer prechauffez servez servir verser versez
  agrega agregar anade anadir bate batir calentar calienta cocer cocina cocinar corta cortar deja dejar freir hornea
  hornear mezcla mezclar pela pelar precalentar precalienta sirve
  aggiungere aggiungete aggiungi cuocere cuocete cuoci infornare mescola mescolare mescolate scaldare servire tagliare
  tagliate versare versate acrescente adicione asse bata coloque corte cozinhe junte leve misture sirva
  bak kook laat meng roer serveer snijd verhit verwarm voeg blanda koka stek tillsatt vispa dodaj gotuj pokroj wymieszaj
`);

/** German instructions end with their verb. */
export const FINAL_COOKING_VERBS = createWordSet(`
  abschmecken anbraten ausbacken backen braten erhitzen geben hinzufugen kneten kochen lassen mischen ruhren schalen
  schlagen schneiden servieren unterheben vermengen vermischen verruhren vorheizen wurzen
`);

/** Words other than verbs that open an instruction. */
export const INSTRUCTION_OPENERS = createWordSet(`
  after afterwards as at before carefully finally first gently gradually if immediately in lastly meanwhile next now on
  once optionally pre quickly slowly then using when while with
`);

/** Definite articles and conjunctions, which sentences have and the names of ingredients lack. */
export const CLAUSE_WORDS = createWordSet(`
  the this until then into der die das den dem le la les el los las il gli het
`);

/** Words that qualify an ingredient, as in "Oil of your choice (optional)". */
export const INGREDIENT_QUALIFIERS = createWordSet(`
  optional choice desired enough chopped diced sliced minced grated crushed shredded dried ground fresh frozen tinned canned
`);

/** Words with which an author talks about a dish. */
export const NARRATIVE_WORDS = createWordSet(`
  i my me we our this these is are was were s has recipe dish delicious favourite favorite traditional classic easy
  simple tasty popular
`);

/** Parts of a dish that name a section and are not bought as such. */
export const SECTION_NOUNS = createWordSet(`
  assembly base batter braise breading brine coating decoration dough dressing extras filling fillings frosting ganache
  garnish garnishes glaze icing ingredients marinade mixture optional streusel topping toppings
  teig fullung belag garniture relleno masa ripieno impasto recheio cobertura deeg vulling
`);

/** Parts of a dish that name a section, but after another word often name a product, as in "Soy sauce". */
export const COMPONENT_NOUNS = createWordSet(`
  broth cake crumble crust gravy pastry rub salad salsa sauce seasoning seasonings slaw soup spices sponge syrup
  vinaigrette wash
`);

/** Words of ingredients that lists commonly give without a quantity. */
export const UNMEASURED_INGREDIENT_WORDS = createWordSet(`
  salt pepper oil water butter sugar flour spray ice parsley coriander cilantro basil nutmeg msg evoo taste pinch dash
  handful splash some few fresh juice zest of
`);
