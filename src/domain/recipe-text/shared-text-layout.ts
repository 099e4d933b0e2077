/** The fixed strings of the text that `formatRecipeText` writes and `parseSharedText` reads. */
export const SHARED_TEXT_LAYOUT = {
  ingredientsHeading: 'INGREDIENTS',
  stepsHeading: 'METHOD',
  notesHeading: 'NOTES',
  bullet: '• ',
  /** Starts a section that has no title and is not the first. */
  sectionBreak: '—',
  /** Precedes each line of a step after the first. */
  indent: '   ',
  timerPrefix: ' ⏱ ',
  signature: 'Shared from Hobnote',
} as const;
