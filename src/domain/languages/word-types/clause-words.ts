import type { PhraseList } from '@domain/text/phrase-index';

/** The words that split a step into clauses and title them. They add to the verbs and openers of `DocumentWords`. */
export interface ClauseWords {
  /** The forms in which a verb opens an instruction. */
  readonly otherVerbs: PhraseList;
  /** The forms in which a verb, or its separable part, ends an instruction. */
  readonly otherFinalVerbs: PhraseList;
  /** Endings that make an unlisted lower-case word before a comma or an "and" a final verb. */
  readonly finalVerbEndings: PhraseList;
  /** Those of the verbs that say little without a destination: "put", "bring". */
  readonly motionVerbs: PhraseList;
  /** What takes time. Each entry is a title, then its other forms and synonyms: "bake|baked|baking". */
  readonly timedActions: PhraseList;
  /** The forms that name what is done at intervals: "basting every 10 minutes". */
  readonly gerunds: PhraseList;
  /** "Until". */
  readonly endConditionWords: PhraseList;
  /** Words that a title leaves out: "gently", "another". */
  readonly otherAdverbs: PhraseList;
  /** Words that belong to the verb before them, and name no object: "up", "it". */
  readonly particles: PhraseList;
  /** Words other than `boundaryWords` that end a title: "using", "when". */
  readonly adjunctOpeners: PhraseList;
  /** Words that mark a statement or an aside, which names no action: "they", "should", "make sure". */
  readonly statementWords: PhraseList;
}
