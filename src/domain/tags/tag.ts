import { cleanLine } from '@domain/text/clean-text';

export const BUILT_IN_TAG_NAMES = [
  'pasta',
  'salad',
  'vegetable',
  'meat',
  'chicken',
  'seafood',
  'bakery',
  'sauce',
  'sandwich',
  'breakfast',
  'lunch',
  'dinner',
  'dessert',
  'snack',
  'drink',
] as const;

export interface Tag {
  readonly id: string;
  readonly name: string;
  readonly builtIn: boolean;
}

/** Returns the key on which tag names clash: equal across case in any script, and distinct across accents. */
export function getTagKey(name: string): string {
  // The pass through upper case maps "ß" and "SS", and both Greek sigmas, to one key.
  return cleanLine(name).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}
