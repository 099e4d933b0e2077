import type { PhraseList } from '@domain/text/phrase-index';

/** The words by which the lines of a whole recipe are told apart. */
export interface DocumentWords {
  readonly ingredientHeadings: PhraseList;
  readonly stepHeadings: PhraseList;
  readonly descriptionHeadings: PhraseList;
  readonly noteHeadings: PhraseList;
  /** Headings of notes that say more than "Notes", such as "Storage". */
  readonly tipHeadings: PhraseList;
  /** Headings of lists that may stand above the steps, such as "Equipment". */
  readonly asideHeadings: PhraseList;
  /** The rows of a table of nutrition, which look like ingredients. */
  readonly nutrientNames: PhraseList;
  /** The start of what follows the recipe on a web page. */
  readonly footerOpeners: PhraseList;
  /** Words with which an author asks for followers and comments. */
  readonly promotionWords: PhraseList;
  /** Labels of a single remark, such as "Tip". */
  readonly remarkLabels: PhraseList;
  /** Words before the number of a step. */
  readonly stepLabels: PhraseList;
  /** The start of a section's name, as in "For the sauce". */
  readonly sectionOpeners: PhraseList;
  /** Parts of a dish or of the work that name a section and are rarely bought, such as "Filling". */
  readonly sectionNouns: PhraseList;
  /** Parts of a dish that name a section, but after another word often name a product, such as "Sauce". */
  readonly componentNouns: PhraseList;
  /** The `componentNouns` that after another word name a whole dish, such as "Soup". */
  readonly dishNouns?: PhraseList;
  /** Words in the title of a file of several recipes, or of a magazine's section. */
  readonly collectionNouns: PhraseList;
  /** The names of a cookbook's chapters. */
  readonly chapterNouns: PhraseList;

  readonly titleLabels: PhraseList;
  readonly subjectLabels: PhraseList;
  /** What a mail program puts before the subject, such as "Re". */
  readonly replyPrefixes: PhraseList;
  /** What stands for a missing value, such as "n/a". */
  readonly placeholders: PhraseList;
  /** What follows a time on the 12-hour clock. */
  readonly clockSuffixes?: PhraseList;
  readonly servingsLabels: PhraseList;
  readonly yieldLabels: PhraseList;
  readonly prepTimeLabels: PhraseList;
  readonly cookTimeLabels: PhraseList;
  readonly totalTimeLabels: PhraseList;
  readonly otherTimeLabels: PhraseList;
  readonly sourceLabels: PhraseList;
  readonly authorLabels: PhraseList;
  readonly tagsLabels: PhraseList;
  /** Labels of values for which a recipe has no field. */
  readonly otherLabels: PhraseList;
  /** The start of a line that names the source without a label. */
  readonly sourceOpeners: PhraseList;
  /** Words that make the number beside them a number of servings. */
  readonly servingNouns: PhraseList;
  readonly servingSizes?: PhraseList;
  /** The labels of a yield that read as a sentence with its number, such as "serves". */
  readonly yieldVerbs?: PhraseList;
  /** Words of a yield that add nothing to its number. */
  readonly yieldFillers: PhraseList;
  /** Nouns whose number in a yield says nothing about the number of people, such as "jars". */
  readonly batchNouns: PhraseList;
  readonly ratingNouns: PhraseList;
  /** The preposition of "Ingredients for the sauce" and "for 4 people". */
  readonly purposeWords: PhraseList;

  /** The forms in which a verb opens an instruction. */
  readonly cookingVerbs: PhraseList;
  /** The endings of the regular forms of `cookingVerbs`, and the pronouns before such a form: "je verse". */
  readonly verbEndings?: PhraseList;
  readonly verbPronouns?: PhraseList;
  /** The forms in which a verb ends an instruction. */
  readonly finalVerbs?: PhraseList;
  /** The prefixes that make further verbs of `finalVerbs`: "mit" in "mitbraten". */
  readonly finalVerbPrefixes?: PhraseList;
  /** Words other than verbs that open an instruction. */
  readonly instructionOpeners: PhraseList;
  /** Places, vessels and times that steps mention and ingredients do not. */
  readonly kitchenWords: PhraseList;
  /** The words of order and direction that even a step without a verb has: "Onions first, then the spices". */
  readonly directionWords: PhraseList;
  /** Where or when a food is added in a step without a verb, such as "in a" and "on top". */
  readonly locationPhrases: PhraseList;
  /** Definite articles and conjunctions, which sentences have and ingredients lack. */
  readonly clauseWords: PhraseList;
  /** Words that cannot end a sentence or an ingredient. */
  readonly connectors: PhraseList;
  /** Words that mark an ingredient that has no amount. */
  readonly ingredientQualifiers: PhraseList;
  /** Words with which people talk about a dish, and that instructions lack. */
  readonly narrativeWords: PhraseList;

  /** The people, days and praise of a message's small talk. */
  readonly smallTalkWords: PhraseList;
  readonly greetings: PhraseList;
  readonly signOffs: PhraseList;
  /** What stands before the ingredients in a sentence, as in "you need 2 eggs and salt". */
  readonly listOpeners: PhraseList;
  /** What stands before and after the name of a dish in a greeting, as in "that lemon cake recipe". */
  readonly dishOpeners: PhraseList;
  readonly dishClosers: PhraseList;
  /** The captions of a web page's buttons and links, and of a table's columns. */
  readonly controls: PhraseList;
  /** The caption of a spreadsheet's row of sums. */
  readonly sumLabels: PhraseList;
}
