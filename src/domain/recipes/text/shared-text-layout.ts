import escapeRegExp from 'lodash/escapeRegExp';

import { SHARED_TEXT_LABELS, type SharedTextLabels } from '@domain/languages/shared-text-labels';

/** The markers of the text that `formatRecipeText` writes and `parseSharedText` reads. */
export const SHARED_TEXT_LAYOUT = {
  bullet: '• ',
  /** Starts a later section that has no title, and precedes a title that starts like a row, such as "1. Dough". */
  sectionBreak: '—',
  /** Precedes each line of a step after the first. */
  indent: '   ',
  factorSuffix: '×',
} as const;

export const STEP_MARKER = /^\d+\. /;

/** Returns the labels of the language whose signature is `line`. */
export function findSignatureLabels(line: string | undefined): SharedTextLabels | undefined {
  return Object.values(SHARED_TEXT_LABELS).find(({ signature }) => signature === line);
}

/** Returns whether `line` is a signature or a scale factor, which describe the message and not the recipe in it. */
export function isMetadataLine(line: string): boolean {
  return Object.values(SHARED_TEXT_LABELS).some(
    ({ signature, scale }) =>
      line === signature || (line.startsWith(`${scale}: `) && line.endsWith(SHARED_TEXT_LAYOUT.factorSuffix)),
  );
}

function createHeadingPattern({ ingredientsHeading, stepsHeading, notesHeading }: SharedTextLabels): RegExp {
  const headings = [ingredientsHeading, stepsHeading, notesHeading].map(escapeRegExp).join('|');
  return new RegExp(`^ *(?:${headings}):? *$`, 'gim');
}

/** Indents by one space each line of `description` that would be read as a heading. */
export function escapeHeadings(description: string, labels: SharedTextLabels): string {
  return description.replace(createHeadingPattern(labels), ' $&');
}

export function unescapeHeadings(description: string, labels: SharedTextLabels): string {
  return description.replace(createHeadingPattern(labels), (line) => line.replace(/^ /, ''));
}
