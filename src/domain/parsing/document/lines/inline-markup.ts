import unescapeHtml from 'lodash/unescape';

const MARKUP_CHARACTER = /[*_`[<&=\\]/;

// Every repetition is bounded or stops at the next opening delimiter, so that unclosed markup takes linear time.
const IMAGE = /!\[[^[\]]*\]\([^()]*\)|!\[\[[^[\]]*\]\]/g;
const LINK = /\[([^[\]]+)\]\(((?:[^\s()]|\([^\s()]*\)){1,2000})(?: "[^"()]*")?\)/g;
const WIKI_LINK = /\[\[(?:[^[\]|]+\|)?([^[\]|]+)\]\]/g;
const AUTOLINK = /<(https?:\/\/[^\s<>]+)>/g;
const INLINE_TAG = /<\/?(?:b|i|u|em|strong|sub|sup|br) ?\/?>/gi;
const HIGHLIGHT = /(?<!=)==([^\s=][^=]{0,200})==(?!=)/g;
const CODE_SPAN = /`([^`]+)`/g;
const STRONG_EMPHASIS = /\*\*((?:[^*]|\*(?!\*)){1,2000})\*\*/g;
const ASTERISK_EMPHASIS = /(^|[\s("'])\*([^\s*](?:[^*]*[^\s*\\])?)\*(?![\w*])/g;
const UNDERSCORE_EMPHASIS = /(^|[\s("'])__?([^\s_](?:[^_]*[^\s_])?)__?(?!\w)/g;
const ESCAPED_PUNCTUATION = /\\([*_`#.()[\]~+-])/g;

function formatLink(_match: string, label: string, url: string): string {
  return /^https?:/i.test(url) && label !== url ? `${label} (${url})` : label;
}

/** Returns `line` without Markdown emphasis and images. A link keeps its label and, if absolute, its URL. */
export function removeInlineMarkup(line: string): string {
  if (!MARKUP_CHARACTER.test(line)) return line;
  return unescapeHtml(line)
    .replace(IMAGE, '')
    .replace(LINK, formatLink)
    .replace(WIKI_LINK, '$1')
    .replace(AUTOLINK, '$1')
    .replace(INLINE_TAG, '')
    .replace(HIGHLIGHT, '$1')
    .replace(CODE_SPAN, '$1')
    .replace(STRONG_EMPHASIS, '$1')
    .replace(ASTERISK_EMPHASIS, '$1$2')
    .replace(UNDERSCORE_EMPHASIS, '$1$2')
    .replace(ESCAPED_PUNCTUATION, '$1')
    .replace(/ {2,}/g, ' ')
    .trim();
}
