import { joinWordKeys, listWords } from '@domain/parsing/document/lines/phrases';
import { parseTextLine, type TextLine } from '@domain/parsing/document/lines/text-line';
import type { Chunk } from '@domain/parsing/document/split-collection';
import { splitLines } from '@domain/text/split-lines';

import { isLocalImagePath } from '../containers/image-files';

/** A Markdown image, a wiki embed, an `img` tag or a key of front matter. The one group that matches is the path. */
const IMAGE_REFERENCE = new RegExp(
  [
    /!\[[^[\]]*\]\(<?([^()<>"]+)/,
    /!\[\[([^[\]|]+)/,
    /<img\s[^<>]{0,200}?src="([^"]+)"/,
    /^(?:image|cover|photo): *["']?([^"']+)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

function listImagePaths(line: string): string[] {
  return [...line.matchAll(IMAGE_REFERENCE)].map(([, ...groups]) => groups.join('').trim()).filter(isLocalImagePath);
}

function isSameLine(rawLine: string, line: TextLine | undefined): boolean {
  if (line === undefined) return false;
  // A field of front matter has lost its quotes, and its key is capitalised.
  if (line.role === 'field') return joinWordKeys(listWords(rawLine)) === joinWordKeys(listWords(line.text));
  const parsedLine = parseTextLine(rawLine);
  return parsedLine?.text === line.text && parsedLine.marker === line.marker;
}

/** Returns the paths of the local images within each recipe of `text`. `recipes` is the result of `splitCollection`. */
export function groupImagePaths(text: string, recipes: readonly Chunk[]): string[][] {
  const pathsByRecipe: string[][] = [[]];
  for (const rawLine of splitLines(text)) {
    if (isSameLine(rawLine, recipes[pathsByRecipe.length]?.lines[0])) pathsByRecipe.push([]);
    pathsByRecipe.at(-1)?.push(...listImagePaths(rawLine));
  }
  return pathsByRecipe;
}
