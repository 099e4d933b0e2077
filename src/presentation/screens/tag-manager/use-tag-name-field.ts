import { useState } from 'react';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';
import type { TextFieldProps } from '@presentation/components/fields/text-field';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { strings } from '@presentation/i18n/strings';

interface TagNameField {
  readonly fieldProps: Pick<TextFieldProps, 'error' | 'maxLength' | 'onChangeText'> & { readonly value: string };
  readonly submitName: () => void;
}

/** Holds a tag name. The field clears after `saveName` succeeds, and shows the reason if it fails. */
export function useTagNameField(initialName: string, saveName: (name: string) => Promise<void>): TagNameField {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();

  function changeName(newName: string): void {
    setName(newName);
    setError(undefined);
  }

  function submitName(): void {
    if (cleanLine(name) === '') return setError(strings.validation.nameRequired);
    saveName(name).then(
      () => changeName(''),
      (saveError: unknown) => setError(formatErrorMessage(saveError)),
    );
  }

  return {
    fieldProps: { value: name, error, maxLength: RECIPE_LIMITS.tagNameLength, onChangeText: changeName },
    submitName,
  };
}
