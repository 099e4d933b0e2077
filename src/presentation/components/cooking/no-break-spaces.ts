const NO_BREAK_SPACE = '\u00a0';

/** Replaces the space before each unit and after "≈" with a no-break space. */
export function insertNoBreakSpaces(amountText: string): string {
  return joinMixedNumbers(amountText).replace(/ (?=[a-z])|(?<=≈) /gi, NO_BREAK_SPACE);
}

/** Prevents a line break inside "2 1/2 cups", after which the next line would read "1/2 cups". */
export function joinMixedNumbers(text: string): string {
  return text.replace(/(?<=\d) (?=\d{1,2}[/⁄]\d|[¼-¾⅐-⅞])/g, NO_BREAK_SPACE);
}
