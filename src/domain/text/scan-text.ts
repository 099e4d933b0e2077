export interface TextSpan {
  readonly start: number;
  /** The index after the last character. */
  readonly end: number;
}

/** Returns the match of the sticky `pattern` that starts at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Returns the index after the match of the sticky `pattern` at `index`, or `index` if it does not match there. */
export function skipPattern(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}

export function skipSpace(text: string, index: number): number {
  return text[index] === ' ' ? index + 1 : index;
}
