/** The fixed strings of the text that `formatRecipeText` writes and `parseSharedText` reads. */
export const SHARED_TEXT_LAYOUT = {
  ingredientsHeading: 'INGREDIENTS',
  stepsHeading: 'METHOD',
  notesHeading: 'NOTES',
  bullet: '• ',
  /** Starts a later section that has no title, and precedes a title that starts like a row, such as "1. Dough". */
  sectionBreak: '—',
  /** Precedes each line of a step after the first. */
  indent: '   ',
  signature: 'Shared from Hobnote',
} as const;

export const STEP_MARKER = /^\d+\. /;

const { ingredientsHeading, stepsHeading, notesHeading } = SHARED_TEXT_LAYOUT;
const HEADING_LINE = new RegExp(`^ *(?:${ingredientsHeading}|${stepsHeading}|${notesHeading}):? *$`, 'gim');

/** Indents by one space each line of `description` that would be read as a heading. */
export function escapeHeadings(description: string): string {
  return description.replace(HEADING_LINE, ' $&');
}

export function unescapeHeadings(description: string): string {
  return description.replace(HEADING_LINE, (line) => line.replace(/^ /, ''));
}
