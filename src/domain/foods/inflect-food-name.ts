import { copyLetterCase } from '@domain/text/letter-case';
import { toLookupKey } from '@domain/text/lookup-key';

import type { FoodMention, FoodName } from './food';

const WORD = /[^\s-]+/g;

/** Applies to the end of `text` the change that turns `source` into `target`, and keeps the letter case of `text`. */
function replaceEnding(text: string, source: string, target: string): string {
  let prefixLength = 0;
  while (prefixLength < source.length && source[prefixLength] === target[prefixLength]) prefixLength++;
  const stem = text.slice(0, Math.max(0, text.length - (source.length - prefixLength)));
  return copyLetterCase(text, stem + target.slice(prefixLength));
}

/**
 * Returns `writtenName`, the original text of the mention's words, in the singular or the plural. Only the letters
 * that differ change, so the author's spelling stays.
 */
export function inflectFoodName(
  writtenName: string,
  { name }: Pick<FoodMention, 'name'>,
  form: keyof FoodName,
): string {
  const source = name[form === 'plural' ? 'singular' : 'plural'].toLowerCase();
  const target = name[form].toLowerCase();
  if (!toLookupKey(writtenName).endsWith(toLookupKey(source))) return writtenName;

  const sourceWords: string[] = source.match(WORD) ?? [];
  const targetWords: string[] = target.match(WORD) ?? [];
  // The author may divide the name differently: "Cherry-Tomate" for "Cherrytomate".
  if (writtenName.match(WORD)?.length !== sourceWords.length) return replaceEnding(writtenName, source, target);
  return writtenName.replace(WORD, (word) => replaceEnding(word, sourceWords.shift() ?? '', targetWords.shift() ?? ''));
}
