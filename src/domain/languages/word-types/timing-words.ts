import type { PhraseList } from '@domain/text/phrase-index';

/** The words that show how long a step takes, whether it needs the cook and whether it needs the oven. */
export interface TimingWords {
  /** A sentence that starts with one of these runs beside what precedes it: "meanwhile". */
  readonly concurrentOpeners: PhraseList;
  /** Longer phrases that start like those, but describe the sentence's own work: "while stirring". */
  readonly nonConcurrentOpeners: PhraseList;
  /** Labels of a note, which lasts to the end of its step: "Do ahead:". */
  readonly noteOpeners: PhraseList;
  /** A section whose title starts with one of these holds notes, not instructions: "Tips from our bakers". */
  readonly noteTitles: PhraseList;
  /** A sentence that starts with one of these is optional: "if", "alternatively". */
  readonly optionalOpeners: PhraseList;
  /** Those of them that choose a method. The first counts in a step without another time: "if baking". */
  readonly methodOpeners: PhraseList;
  /** A step that starts with one of these repeats the previous one by another method: "alternatively". */
  readonly alternativeOpeners: PhraseList;
  /** So does a step or a section with one of these in its label: "Method 2". */
  readonly alternativeLabels: PhraseList;
  /** Of adjacent labels with one of these, only the first counts: "By hand", "In a mixer". */
  readonly mixingMethods: PhraseList;
  /** The same for "Slow cooker" and "On the hob". */
  readonly cookingMethods: PhraseList;
  /** Those of them that are an alternative to any earlier baking: "Air fryer". */
  readonly ovenSubstitutes: PhraseList;
  /** A label with one of these names a further stage, and no alternative: "To finish in the oven". */
  readonly stageWords: PhraseList;
  /** The rest of the sentence after one of these is optional: "can be". */
  readonly optionalWords: PhraseList;
  /** A sentence that starts with one of these comments on the previous one: "this", "we like". */
  readonly commentOpeners: PhraseList;
  /** A sentence that starts with one of these is about storage: "store". */
  readonly storageOpeners: PhraseList;
  /** These make a time a wait, even in a sentence about storage: "at least". */
  readonly minimumWords: PhraseList;
  /** These make a limit or a moment a wait: "may take" up to 5 hours. */
  readonly forecastWords: PhraseList;
  /** Before a duration, these open a step with the time that has passed: "after". */
  readonly elapsedOpeners: PhraseList;
  /** A sentence with one of these is about storage: "leftovers". */
  readonly storageWords: PhraseList;
  /** In a sentence with one of these, several days are a shelf life: "frozen", "airtight". */
  readonly preservingWords: PhraseList;
  /** These open a clause that describes an earlier step: "once the water boils,". */
  readonly conditionOpeners: PhraseList;
  /** A word after one of these, as after a determiner, is no instruction: "is cool", "ready to bake". */
  readonly descriptivePrefixes: PhraseList;
  /** Phrases that only start like an instruction: "cool water". */
  readonly descriptivePhrases: PhraseList;
  /** Verbs that are also nouns or adjectives: "pork roast". They count at a clause's start or after `verbPrefixes`. */
  readonly ambiguousVerbs: PhraseList;
  readonly verbPrefixes: PhraseList;
  /** They also count anywhere after one of these: "let the pastry cool". */
  readonly causativeVerbs: PhraseList;
  readonly overnightWords: PhraseList;
  /** Before a duration, these show that it adds no time: "after", "the last", "more than". */
  readonly nonWaitPrefixes: PhraseList;
  /** The same after a duration: "later". */
  readonly nonWaitSuffixes: PhraseList;
  /** After a wait, these open the work that follows it: "then", "before". */
  readonly followUpOpeners: PhraseList;
  /** Work that takes several minutes: "chop", "fry". */
  readonly labourWords: PhraseList;
  /** Work that needs the cook for its whole duration, however long: "stirring constantly". */
  readonly continuousWords: PhraseList;
  /** Waits of ten or twenty minutes: "simmer", "cool". */
  readonly shortWaitWords: PhraseList;
  /** Those of `shortWaitWords` that take much longer: "cool completely". */
  readonly fullCoolingWords: PhraseList;
  /** Waits of half an hour or more: "bake", "marinate". */
  readonly longWaitWords: PhraseList;
  /** Those of them that only put food aside if they end a sentence: "cover and refrigerate". */
  readonly holdingWords: PhraseList;
  /** The time of a wait that has no number: "for a few hours". */
  readonly severalHoursWords: PhraseList;
  /** These make a wait a rest, which takes longer and, if it has many hours, may last all night: "cool", "fridge". */
  readonly restingWords: PhraseList;
  /** These make a wait without a time last only a few minutes: "briefly", "in iced water". */
  readonly brevityWords: PhraseList;
  /** Other words that make a stated duration a wait: "leave", "covered". */
  readonly unattendedWords: PhraseList;
  readonly preheatWords: PhraseList;
  /** Words that put food in the oven. */
  readonly bakingWords: PhraseList;
  /** Single words. */
  readonly ovenNouns: PhraseList;
  /** These precede a gas mark. */
  readonly gasMarkWords: PhraseList;
  /** These precede a mark of the French thermostat scale. */
  readonly thermostatWords: PhraseList;
}
