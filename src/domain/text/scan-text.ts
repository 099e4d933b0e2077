export interface TextSpan {
  readonly start: number;
  /** The index after the last character. */
  readonly end: number;
}

/** Returns the index after the match of the sticky `pattern` at `index`, or `index` if it does not match there. */
export function skipPattern(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}
