import type { TextSpan } from './text-span';

/** Replaces the characters from `start` to `end` with `text`. */
export interface TextEdit extends TextSpan {
  readonly text: string;
}

/**
 * Applies those of `edits` that touch `text`, which starts at `textStart` in the text that they refer to.
 * Of two edits that overlap, the earlier applies.
 */
export function applyTextEdits(text: string, edits: readonly TextEdit[], textStart = 0): string {
  let editedText = '';
  let offset = 0;
  for (const edit of [...edits].sort((first, second) => first.start - second.start)) {
    const start = Math.max(edit.start - textStart, 0);
    if (edit.end < textStart || start < offset || start > text.length) continue;
    editedText += text.slice(offset, start) + edit.text;
    offset = edit.end - textStart;
  }
  return editedText + text.slice(offset);
}
