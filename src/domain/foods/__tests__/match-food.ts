import type { Language } from '@domain/languages/language';
import { tokenize } from '@domain/text/tokenize';

import { findFood } from '../find-food';
import type { FoodMatch, MeasureKind } from '../food';

export function listWords(text: string): string[] {
  return tokenize(text).map(({ key }) => key);
}

export function matchFood(text: string, language: Language = 'en', measureKind?: MeasureKind): FoodMatch {
  const match = findFood(listWords(text), language, measureKind);
  if (match === null) throw new Error(`No food in "${text}" for language "${language}"`);
  return match;
}
