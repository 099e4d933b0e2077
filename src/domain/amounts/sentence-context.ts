import type { TextSpan } from '@domain/text/scan-text';

/** The text on each side of a span, within its sentence and in lower case. */
export interface SentenceContext {
  readonly before: string;
  readonly after: string;
}

/** Bounds the work for each span, which keeps a scan linear. */
const MAX_CONTEXT_LENGTH = 90;
const SENTENCE_BREAK = /[.!?]\)? +(?=[^a-z\d (])|[;\n]/;

export function getSentenceContext(text: string, { start, end }: TextSpan): SentenceContext {
  const precedingSentences = text.slice(Math.max(0, start - MAX_CONTEXT_LENGTH), start).split(SENTENCE_BREAK);
  const [after = ''] = text.slice(end, end + MAX_CONTEXT_LENGTH).split(SENTENCE_BREAK, 1);
  return { before: (precedingSentences.at(-1) ?? '').toLowerCase(), after: after.toLowerCase() };
}
