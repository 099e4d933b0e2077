import { convertGasMark, convertThermostatMark, type OvenTemperature } from '@domain/measures/temperature';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { type PhraseIndex, skipPhrase } from '@domain/text/phrase-index';
import { skipToken } from '@domain/text/tokenize';

import { findTemperatureSpans } from '../find-temperatures';
import { hasInstruction } from './instruction-words';

/** Returns the first number that follows one of `labels`, or NaN. */
function findLabelledNumber({ tokens }: TokenLine, labels: PhraseIndex): number {
  for (let index = 0; index < tokens.length; index++) {
    const endIndex = skipPhrase(tokens, index, labels);
    const token = tokens[skipToken(tokens, endIndex, '.')];
    if (endIndex > index && token?.kind === 'number') return Number(token.key);
  }
  return NaN;
}

/** Returns the oven setting of `sentence`, in degrees or as a mark, or null. Degrees alone may be those of frying oil. */
export function findOvenSetting(sentence: TokenLine): OvenTemperature | null {
  const { bakingWords, preheatWords, ovenNouns, gasMarkWords, thermostatWords } = sentence.lexicon.timing;
  const namesOven =
    sentence.tokens.some(({ key }) => ovenNouns.has(key)) || hasInstruction(sentence, bakingWords, preheatWords);
  if (!namesOven) return null;
  const setting = findTemperatureSpans(sentence).find(({ role }) => role === 'ovenSetting');
  if (setting !== undefined) return { degrees: setting.degrees[0], scale: setting.scale };
  return (
    convertGasMark(findLabelledNumber(sentence, gasMarkWords), sentence.lexicon.language) ??
    convertThermostatMark(findLabelledNumber(sentence, thermostatWords))
  );
}
