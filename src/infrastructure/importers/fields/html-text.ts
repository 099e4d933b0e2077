import { Parser } from 'htmlparser2';

import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import { cleanLine } from '@domain/text/clean-text';
import { splitLines } from '@domain/text/split-lines';

const BLOCK_TAG_NAMES =
  'p|div|br|hr|li|ul|ol|dl|dt|dd|h[1-6]|table|tr|section|article|blockquote|figure|figcaption|pre';
const INLINE_TAG_NAMES =
  'a|b|i|u|s|em|strong|span|sub|sup|small|big|font|mark|code|label|nobr|wbr|center|img|td|th|tbody|thead|script|style|o:p';

const BLOCK_TAG_NAME = new RegExp(`^(?:${BLOCK_TAG_NAMES})$`);
const TEXT_TAG_NAME = new RegExp(`^(?:${BLOCK_TAG_NAMES}|${INLINE_TAG_NAMES})$`);
const BOLD_TAG_NAME = /^(?:b|strong|h[1-6])$/;
const CELL_TAG_NAME = /^t[dh]$/;
const HIDDEN_TAG_NAME = /^(?:script|style)$/;

/** A "<" that opens no known tag, end tag, tag with attributes or comment, as in "<optional>" or "<a minute". */
const LITERAL_ANGLE_BRACKET = new RegExp(
  `<(?!(?:${BLOCK_TAG_NAMES}|${INLINE_TAG_NAMES})\\s*/?>|/[a-z][\\w:-]*\\s*>|[a-z][\\w:-]*\\s[^<>=]*=[^<>]*>|!--)`,
  'gi',
);

/** In a URL's query, "&region=" would otherwise be decoded as the entity "&reg". */
const QUERY_SEPARATOR = /&(?=\w{1,40}=)/g;

/** The start of a tag or an entity. */
const MARKUP = /<[a-z/!]|&#?\w/i;

/** Pages encode their text up to twice, and the result may contain tags. */
const MAX_PASS_COUNT = 3;

/** Unicode noncharacters, which delimit bold text between the passes. */
const BOLD_START = '\ufdd0';
const BOLD_END = '\ufdd1';
const BOLD_DELIMITER = /[\ufdd0\ufdd1]/g;
/** A line whose whole text, apart from a colon, is between `BOLD_START` and `BOLD_END`. */
const BOLD_LINE = /^[\s\ufdd1]*\ufdd0[^\ufdd1*]{1,200}(?:\ufdd1[\s\ufdd1:]*)?$/;

/** Returns true for a tag that `convertHtmlToText` reads as markup even without attributes. */
export function isTextTag(tagName: string): boolean {
  return TEXT_TAG_NAME.test(tagName);
}

function removeMarkupOnce(html: string): string {
  let text = '';
  let isHidden = false;
  new Parser({
    onopentagname(name) {
      isHidden = HIDDEN_TAG_NAME.test(name);
      if (BLOCK_TAG_NAME.test(name)) text += '\n';
      if (CELL_TAG_NAME.test(name)) text += ' ';
      if (BOLD_TAG_NAME.test(name)) text += BOLD_START;
    },
    ontext(data) {
      if (!isHidden) text += data;
    },
    onclosetag(name) {
      isHidden = false;
      if (BOLD_TAG_NAME.test(name)) text += BOLD_END;
      if (BLOCK_TAG_NAME.test(name)) text += '\n';
    },
  }).end(html.replace(QUERY_SEPARATOR, '&amp;').replace(LITERAL_ANGLE_BRACKET, '&lt;'));
  return text;
}

function parseHtmlLines(html: string): { text: string; isBold: boolean }[] {
  assertTextSize(html);
  let text = html;
  for (let passCount = 0; passCount < MAX_PASS_COUNT && MARKUP.test(text); passCount++) text = removeMarkupOnce(text);
  return splitLines(text)
    .map((line) => ({ text: cleanLine(line.replace(BOLD_DELIMITER, '')), isBold: BOLD_LINE.test(line) }))
    .filter((line) => line.text !== '');
}

/**
 * Returns `html` without tags and entities, with one line for each block or line of the source.
 * Throws `LimitExceededError` if `html` fails `assertTextSize`.
 */
export function convertHtmlToText(html: string): string {
  return parseHtmlLines(html)
    .map(({ text }) => text)
    .join('\n');
}

/** Returns the lines of `convertHtmlToText`. A wholly bold line is in Markdown emphasis, since it may be a heading. */
export function convertHtmlToListLines(html: string): string[] {
  return parseHtmlLines(html).map(({ text, isBold }) => (isBold ? `**${text}**` : text));
}
