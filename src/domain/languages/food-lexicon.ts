import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { toLookupKey } from '@domain/text/lookup-key';
import { type PhraseList, splitPhraseList } from '@domain/text/phrase-index';

import type { FoodWords } from './word-types/food-words';

interface PluralRule {
  readonly singularEnding: string;
  readonly pluralEnding: string;
}

/** `FoodWords` with each list expanded to the results of `toLookupKey`. */
export interface FoodLexicon extends Pick<FoodWords, 'headPosition' | 'adjectiveEndings' | 'pluralVariantEnding'> {
  /** The `QualifierKey` of a phrase, or null if the phrase is neutral. */
  readonly qualifierKeys: ReadonlyMap<string, string | null>;
  readonly measuredForms: ReadonlyMap<string, string>;
  readonly conjunctions: ReadonlySet<string>;
  readonly clauseWords: ReadonlySet<string>;
  readonly instructionWords: ReadonlySet<string>;
  readonly sameFoodWords: ReadonlySet<string>;
  readonly commentWords: ReadonlySet<string>;
  readonly optionalEndings: ReadonlySet<string>;
  readonly modifierSuffixes: ReadonlySet<string>;
  readonly linkWords: readonly string[];
  /** Matches a link word inside a catalogue name, from the space before it. */
  readonly linkPattern: RegExp;
  /** Rules by the last letter of their `singularEnding`, the longest first. The default has the empty key. */
  readonly pluralRules: ReadonlyMap<string, readonly PluralRule[]>;
  readonly hasCompounds: boolean;
  readonly portionSuffixes: readonly string[];
  readonly interfixes: readonly string[];
  readonly excludedHeads: ReadonlySet<string>;
}

const ALTERNATION = /\(([^)]*)\)/;
const CONJUNCTION_SYMBOLS = ['/', '&'];

function expandAlternation(phrase: string): string[] {
  const alternatives = ALTERNATION.exec(phrase)?.[1]?.split('|');
  return (
    alternatives?.flatMap((alternative) => expandAlternation(phrase.replace(ALTERNATION, alternative))) ?? [phrase]
  );
}

function listKeys(phraseList: PhraseList = ''): string[] {
  return splitPhraseList(toLookupKey(phraseList)).flatMap(expandAlternation);
}

/** Pairs each phrase of `phraseLists` with the name of its list. */
function listNamedKeys(phraseLists: Readonly<Record<string, PhraseList>>): [string, string][] {
  return Object.entries(phraseLists).flatMap(([name, list]) =>
    listKeys(list).map((key): [string, string] => [key, name]),
  );
}

function indexPluralRules(ruleList: PhraseList): FoodLexicon['pluralRules'] {
  const rules = splitPhraseList(ruleList).map((rule) => {
    const [singularEnding = '', pluralEnding = ''] = rule.split('>');
    return { singularEnding, pluralEnding };
  });
  const sortedRules = sortBy(rules, ({ singularEnding }) => -singularEnding.length);
  return new Map(Object.entries(groupBy(sortedRules, ({ singularEnding }) => singularEnding.slice(-1))));
}

export function buildFoodLexicon(words: FoodWords): FoodLexicon {
  const conjunctions = [...listKeys(words.conjunctions), ...CONJUNCTION_SYMBOLS];
  const neutralEntries = [...listKeys(words.neutralWords), ...conjunctions].map((key) => [key, null] as const);

  return {
    headPosition: words.headPosition,
    adjectiveEndings: words.adjectiveEndings,
    pluralVariantEnding: words.pluralVariantEnding,
    qualifierKeys: new Map<string, string | null>([...neutralEntries, ...listNamedKeys(words.qualifiers)]),
    measuredForms: new Map(listNamedKeys(words.measuredForms)),
    conjunctions: new Set(conjunctions),
    clauseWords: new Set(listKeys(words.clauseWords)),
    instructionWords: new Set(listKeys(words.instructionWords)),
    sameFoodWords: new Set(listKeys(words.sameFoodWords)),
    commentWords: new Set(listKeys(words.commentWords)),
    optionalEndings: new Set(listKeys(words.optionalEndings)),
    modifierSuffixes: new Set(listKeys(words.modifierSuffixes)),
    linkWords: listKeys(words.linkWords),
    linkPattern: new RegExp(` (?:${splitPhraseList(words.linkWords ?? '').join('|')})(?:[ ']|$)`),
    pluralRules: indexPluralRules(words.pluralEndings),
    hasCompounds: words.compounds !== undefined,
    portionSuffixes: listKeys(words.compounds?.portionSuffixes),
    interfixes: ['', ...listKeys(words.compounds?.interfixes)],
    excludedHeads: new Set(listKeys(words.compounds?.excludedHeads)),
  };
}
