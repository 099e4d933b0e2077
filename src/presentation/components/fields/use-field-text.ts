import { type Dispatch, type SetStateAction, useState } from 'react';

interface FieldText {
  readonly text: string;
  readonly error: string | undefined;
  /** Also clears `error`. */
  readonly changeText: Dispatch<SetStateAction<string>>;
  readonly setError: (error: string | undefined) => void;
}

/** Holds the text of a field that is validated on submission. */
export function useFieldText(initialText = '', initialError?: string): FieldText {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(initialError);

  function changeText(update: SetStateAction<string>): void {
    setText(update);
    setError(undefined);
  }

  return { text, error, changeText, setError };
}
