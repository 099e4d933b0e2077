import type { OvenTemperature } from '@domain/measures/temperature';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { findTemperatureSpans } from '../find-temperatures';
import { hasInstruction } from './instruction-words';

/** Returns the oven setting of `sentence`, in degrees or as a mark, or null. Degrees alone may be those of frying oil. */
export function findOvenSetting(sentence: TokenLine): OvenTemperature | null {
  if (!sentence.includes('ovenNouns') && !hasInstruction(sentence, 'bakingWords', 'preheatWords')) return null;
  const setting = findTemperatureSpans(sentence).find(({ role }) => role === 'ovenSetting');
  return setting === undefined ? null : { degrees: setting.degrees[0], scale: setting.scale };
}
