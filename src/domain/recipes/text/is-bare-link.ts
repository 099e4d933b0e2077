import { parseMarkup } from '@domain/parsing/document/layout/parse-markup';
import { readDocument } from '@domain/parsing/document/read-document';

/** Browsers and apps share a URL with the page's title or a short message around it. */
const MAX_LINK_LINE_COUNT = 5;
const MAX_LINK_TEXT_LENGTH = 4_000;
const LINK = /\bhttps?:\/\/\S|\bwww\.\S|^ *[a-z\d.-]{1,100}\.[a-z]{2,10}\/\S* *$/im;

/** Returns true when `text` holds a link and no recipe. */
export function isBareLink(text: string): boolean {
  if (text.length > MAX_LINK_TEXT_LENGTH || !LINK.test(text)) return false;
  const { lines, isRecipe } = readDocument(parseMarkup(text));
  return !isRecipe && lines.filter(({ sender }) => sender === undefined).length <= MAX_LINK_LINE_COUNT;
}
