import type { TokenLine } from '../../tokens/token-line';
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
  const hasVerb = startsWithTerm(label, 'verbs') || label.includes('preheatWords');
  const isInstruction = hasVerb && label.skip(0, 'cookingMethods') < label.length;
  return isInstruction || label.includes('stageWords') ? [] : METHOD_GROUPS.filter((group) => label.includes(group));
}

/** Reads an opening such as "Alternatively," or a label such as "Air fryer:". */
export function listStepGroups(step: TokenLine): MethodGroup[] {
  if (startsWithTerm(step, 'alternativeOpeners')) return ['alternativeLabels'];
  const endIndex = step.indexOf(':', 0, MAX_LABEL_TOKEN_COUNT);
  return endIndex > 0 && !step.includes('.', 0, endIndex) ? listLabelGroups(step.slice(0, endIndex)) : [];
}
