export interface TextSpan {
  readonly start: number;
  /** The index after the last character. */
  readonly end: number;
}
