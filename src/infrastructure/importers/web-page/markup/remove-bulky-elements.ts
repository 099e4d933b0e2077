/** The tags of scripts and of what may be bulky. Group 1 is the slash of an end tag, and group 2 the name. */
const TAG = /<(\/?)(script|nav|select|svg|ol|ul)(?:\s[^<>]{0,2000})?(?<!\/)>/gi;
const BULKY_START_TAG = /^<(?:nav|select|svg)|\sclass="(?:[^"]* )?(?:comments|comment-?list|(?:sub-)?menu)[ "]/i;

/**
 * Returns `html` without its menus, drawings and lists of comments, which hold no recipe but many of a page's tags. One
 * that is unclosed, that encloses a script or that is in a script is left to the parser.
 */
export function removeBulkyElements(html: string): string {
  const keptParts: string[] = [];
  let keptOffset = 0;
  let element: { name: string; offset: number; depth: number } | undefined;
  let isInScript = false;
  for (const { 0: tag, 1: slash, 2: name = '', index: offset } of html.matchAll(TAG)) {
    if (name.toLowerCase() === 'script') {
      isInScript = slash === '';
      element = undefined;
    } else if (element === undefined) {
      if (!isInScript && BULKY_START_TAG.test(tag)) element = { name, offset, depth: 1 };
    } else if (name === element.name) {
      element.depth += slash === '' ? 1 : -1;
      if (element.depth > 0) continue;
      keptParts.push(html.slice(keptOffset, element.offset));
      keptOffset = offset + tag.length;
      element = undefined;
    }
  }
  return [...keptParts, html.slice(keptOffset)].join(' ');
}
