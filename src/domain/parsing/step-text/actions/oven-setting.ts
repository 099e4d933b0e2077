import type { Term } from '@domain/languages/word-lists';
import { convertGasMark, convertThermostatMark, type OvenTemperature } from '@domain/measures/temperature';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { findTemperatureSpans } from '../find-temperatures';
import { hasInstruction } from './instruction-words';

/** Returns the first number that follows `label`, or NaN. */
function findLabelledNumber(sentence: TokenLine, label: Term): number {
  const isLabelled = (index: number): boolean => sentence.hasBefore(sentence.skipBack(index, '.'), label);
  return Number(sentence.tokens.find(({ kind }, index) => kind === 'number' && isLabelled(index))?.key);
}

/** Returns the oven setting of `sentence`, in degrees or as a mark, or null. Degrees alone may be those of frying oil. */
export function findOvenSetting(sentence: TokenLine): OvenTemperature | null {
  if (!sentence.includes('ovenNouns') && !hasInstruction(sentence, 'bakingWords', 'preheatWords')) return null;
  const setting = findTemperatureSpans(sentence).find(({ role }) => role === 'ovenSetting');
  if (setting !== undefined) return { degrees: setting.degrees[0], scale: setting.scale };
  return (
    convertGasMark(findLabelledNumber(sentence, 'gasMarkWords'), sentence.lexicon.language) ??
    convertThermostatMark(findLabelledNumber(sentence, 'thermostatWords'))
  );
}
