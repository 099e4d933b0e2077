import type { PhraseList } from '@domain/text/phrase-index';

/** What a word of an ingredient's name or note does. A phrase in two lists has the role of the earlier one. */
export interface WordRoles {
  /** Phrases that start a note even without a comma before them: "to taste". */
  readonly noteStart: PhraseList;
  /** Work that the cook does at home, and so no part of what is bought: "chopped". */
  readonly preparation: PhraseList;
  /** Part of the product on their own ("ground cumin"), and preparation after an adverb ("freshly ground"). */
  readonly processing: PhraseList;
  readonly adverb: PhraseList;
  readonly size: PhraseList;
  /** Part of the product on their own ("cold water"), and not before preparation ("cold cooked rice"). */
  readonly temperature: PhraseList;
  /** Adjectives that are listed with commas: "boneless, skinless chicken". */
  readonly qualifier: PhraseList;
  readonly conjunction: PhraseList;
  /** Function words, which mark a remark: "with", "about". */
  readonly connector: PhraseList;
  /** Parts of a food, which mark a remark after a comma: "stems removed". */
  readonly foodPart: PhraseList;
}

/** The words in which a language writes ingredient lines. A list that a language has no use for is left out. */
interface IngredientPhrases {
  /** Amounts without a number: "a few". */
  readonly vagueAmounts: PhraseList;
  /** Vague amounts that scale as 2: "a couple of". */
  readonly pairWords?: PhraseList;
  /** Words between an amount and its food that a shown line does without: "of". */
  readonly omittedLinks: PhraseList;
  /** Optional plural endings of a unit or a food: "(s)". */
  readonly pluralMarkers: PhraseList;
  /** After a number that follows its food, these make it a count: "onion – 1 no." */
  readonly countMarkers: PhraseList;
  /** Adjectives that agree with a counted noun, as "petit/petits". A plural takes the singular of its first pair. */
  readonly adjectivePairs: PhraseList;
  /** Nouns that count pieces of a food but are no unit, because they may belong to its name: "rack/racks". */
  readonly nounPairs: PhraseList;
  /** Between the sides of a rectangle: "by". */
  readonly sideSeparators: PhraseList;
  /** After a length: "thick". */
  readonly dimensions: PhraseList;
  /** Before an amount, these make it the size of one piece: "into". */
  readonly sizePrefixes: PhraseList;
  /** After an amount, these make it that of one piece or one addition: "each", "at a time". */
  readonly sizeSuffixes: PhraseList;
  /** After a number, these make the line a ratio: "parts". */
  readonly ratioWords: PhraseList;
  /** These make an amount that of all pieces, and a duration that of all stages: "in total". */
  readonly totals: PhraseList;
  /** Before the amount of a second food: "mixed with", "dissolved in". */
  readonly additionLinks: PhraseList;
  /** With one of `additionLinks`, these use up a second food: "beaten" with milk, unlike "packed" in oil. */
  readonly additionVerbs: PhraseList;
  /** The `additionVerbs` that describe the content of a tin or jar: artichokes "marinated" in oil. */
  readonly packingVerbs: PhraseList;
  /** Single words that may label a list of foods: "Herbs: thyme, sage". */
  readonly foodGroups: PhraseList;
  /** What is taken from a counted fruit: the "juice" of "juice of 2 lemons". */
  readonly fruitParts: PhraseList;
  /** Between one of `fruitParts` and the count: "of". */
  readonly fruitPartLinks: PhraseList;
  /** Words after which a participle is an instruction: "raisins tossed in flour". */
  readonly instructionLinks: PhraseList;
  /** The start of a clause that gives an example of the food: "such" in "white fish, such as cod". */
  readonly exampleOpeners: PhraseList;
  /** These end the name of a product: "with their", "like". */
  readonly productEnds: PhraseList;
  /** Products whose name starts with a number, a unit or a vague amount: "5 spice", "rib eye", "little gem". */
  readonly amountLikeProducts: PhraseList;
  /** Nouns that form a product's name with a number before them: the "cheese" of "4 cheese pizza". */
  readonly numberedModifiers: PhraseList;
  /** A food with its unit after it: "garlic cloves". In "bay leaves" the last word is part of the product. */
  readonly productsWithUnit: PhraseList;
  /** Products that are sold prepared, and so keep a preparation word: "minced beef". */
  readonly preparedProducts: PhraseList;
  /** Like `preparedProducts`, but only when measured by weight: "400 g chopped tomatoes". */
  readonly weighedPreparedProducts: PhraseList;
  /** Foods whose amount may be a length: "2 cm ginger". Before any other food, a length is a size. */
  readonly foodsByLength: PhraseList;
}

export interface IngredientWords extends Partial<IngredientPhrases> {
  readonly roles: Partial<WordRoles>;
  /** The regular endings by which a word that no list has is known. */
  readonly endings?: { readonly participle?: RegExp; readonly plural?: RegExp };
  readonly capitalisesNouns?: boolean;
  /** The words that the reader adds to a recipe's own text, for "~", for the size of one piece and in "juice 1 lemon". */
  readonly remarks: { readonly about: string; readonly each: string; readonly of: string };
  /** The form of `remarks.of` before a folded name that matches `namePattern`. */
  readonly elision?: { readonly namePattern: RegExp; readonly of: string };
}
