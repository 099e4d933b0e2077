import { getLexicon } from '@domain/languages/lexicon';
import { foldText } from '@domain/text/fold-text';

import { findUnit } from './unit-text';

const MAX_SUGGESTION_COUNT = 12;

/** Returns those of `commonUnits` that start with `typedText`, or else those that have another spelling which does. */
export function suggestUnits(typedText: string, commonUnits: readonly string[]): readonly string[] {
  const prefix = foldText(typedText.trim());
  const matches = commonUnits.filter((unitText) => foldText(unitText).startsWith(prefix));
  if (matches.length > 0) return matches.slice(0, MAX_SUGGESTION_COUNT);
  const spellings = [...getLexicon('en').units].filter(([key]) => key.startsWith(prefix));
  return commonUnits.filter((unitText) => spellings.some(([, { value }]) => value?.unit === findUnit(unitText)));
}
