import type { ReactNode } from 'react';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { useStrings } from '@presentation/i18n/use-strings';

import { TextField } from '../fields/text-field';

interface Props {
  readonly text: string;
  readonly onChange: (text: string) => void;
}

export function isNoteTooLong(text: string): boolean {
  return text.length > RECIPE_LIMITS.cookingNoteLength;
}

export function NoteField({ text, onChange }: Props): ReactNode {
  const { cookingNotes, validation } = useStrings();
  return (
    <TextField
      label={cookingNotes.noteLabel}
      placeholder={cookingNotes.notePlaceholder}
      multiline
      value={text}
      error={isNoteTooLong(text) ? validation.formatMaxLength(RECIPE_LIMITS.cookingNoteLength) : undefined}
      onChangeText={onChange}
    />
  );
}
