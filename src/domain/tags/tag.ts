import type { IdGenerator } from '@domain/ids/id-generator';
import { cleanLine } from '@domain/text/clean-text';

/** Stored in the database, the settings and backups, so a key never changes. */
export const BUILT_IN_TAG_KEYS = [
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

export type BuiltInTagKey = (typeof BUILT_IN_TAG_KEYS)[number];

/** The name of each built-in tag in one language. */
export type BuiltInTagNames = Readonly<Record<BuiltInTagKey, string>>;

export interface Tag {
  readonly id: string;
  /** The stored name, which for a built-in tag is its key. Screens show `getShownTagName`. */
  readonly name: string;
  readonly builtIn: boolean;
  /** Identifies a built-in tag in every language. A custom tag has none. */
  readonly builtInKey?: BuiltInTagKey;
}

export function buildBuiltInTag(id: string, builtInKey: BuiltInTagKey): Tag {
  return { id, name: builtInKey, builtIn: true, builtInKey };
}

export function buildBuiltInTags(generateId: IdGenerator): Tag[] {
  return BUILT_IN_TAG_KEYS.map((key) => buildBuiltInTag(generateId(), key));
}

export function getShownTagName(tag: Tag, builtInNames: BuiltInTagNames): string {
  return tag.builtInKey === undefined ? tag.name : builtInNames[tag.builtInKey];
}

/** Returns the key on which tag names clash: equal across case in any script, and distinct across accents. */
export function getTagKey(name: string): string {
  // The pass through upper case maps "ß" and "SS", and both Greek sigmas, to one key.
  return cleanLine(name).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

export function findTagByName(tags: readonly Tag[], name: string): Tag | undefined {
  const key = getTagKey(name);
  return tags.find((tag) => getTagKey(tag.name) === key);
}

/** Returns the key of the built-in tag that is shown as `name`, unless one of `storedTags` has `name` itself. */
export function getStoredTagName(name: string, storedTags: readonly Tag[], builtInNames: BuiltInTagNames): string {
  const builtInKey = BUILT_IN_TAG_KEYS.find((key) => getTagKey(builtInNames[key]) === getTagKey(name));
  return builtInKey === undefined || findTagByName(storedTags, name) !== undefined ? name : builtInKey;
}
