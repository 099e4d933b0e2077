import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { startsWithTerm } from './instruction-words';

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
  const isInstruction = startsWithTerm(label, 'verbs') && label.skip(0, 'cookingMethods') < label.length;
  return isInstruction || label.includes('stageWords') ? [] : METHOD_GROUPS.filter((group) => label.includes(group));
}

/** Reads an opening such as "Alternatively," or a label such as "Air fryer:". */
export function listStepGroups(step: TokenLine): MethodGroup[] {
  if (startsWithTerm(step, 'alternativeOpeners')) return ['alternativeLabels'];
  const endIndex = step.indexOf(':', 0, MAX_LABEL_TOKEN_COUNT);
  return endIndex > 0 ? listLabelGroups(step.slice(0, endIndex)) : [];
}
