import { listKeys, sliceLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { hasPhraseBetween, type PhraseIndex, skipPhrase } from '@domain/text/phrase-index';

import { startsWithPhrase } from './instruction-words';

const METHOD_GROUPS = [
  'alternativeLabels',
  'mixingMethods',
  'cookingMethods',
  'ovenSubstitutes',
  'methodOpeners',
] as const;
const MAX_LABEL_TOKEN_COUNT = 14;

/** The name of a list of `TimingWords`. */
export type MethodGroup = (typeof METHOD_GROUPS)[number];

/** Returns the groups of the methods that `label` names. "Heat the oven" and "To finish in the oven" name none. */
export function listLabelGroups(label: TokenLine): MethodGroup[] {
  const { tokens, lexicon } = label;
  const hasPhrase = (phrases: PhraseIndex): boolean => hasPhraseBetween(tokens, 0, tokens.length, phrases);
  const isInstruction =
    (startsWithPhrase(label, lexicon.clauses.verbs) || hasPhrase(lexicon.timing.preheatWords)) &&
    skipPhrase(tokens, 0, lexicon.timing.cookingMethods) < tokens.length;
  if (isInstruction || hasPhrase(lexicon.timing.stageWords)) return [];
  return METHOD_GROUPS.filter((group) => hasPhrase(lexicon.timing[group]));
}

/** Reads an opening such as "Alternatively," or a label such as "Air fryer:". */
export function listStepGroups(step: TokenLine): MethodGroup[] {
  if (startsWithPhrase(step, step.lexicon.timing.alternativeOpeners)) return ['alternativeLabels'];
  const keys = listKeys(step, 0, MAX_LABEL_TOKEN_COUNT);
  const endIndex = keys.indexOf(':');
  return endIndex > 0 && !keys.slice(0, endIndex).includes('.') ? listLabelGroups(sliceLine(step, 0, endIndex)) : [];
}
