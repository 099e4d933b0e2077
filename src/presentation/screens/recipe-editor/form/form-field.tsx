import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { useStore } from 'zustand';

import { TextField, type TextFieldProps } from '@presentation/components/fields/text-field';

import { useEditor } from './editor-context';
import { type FieldAddress, isSameField } from './field-order';

/** Makes Return insert a line break. */
export const PARAGRAPH_FIELD_PROPS = { multiline: true, enterKeyHint: 'enter', submitBehavior: 'newline' } as const;

/** Returns whether a field of `ownerId` that is in `names` has or is about to take the focus. */
export function useIsFieldInUse(ownerId: string, ...names: readonly string[]): boolean {
  return useStore(useEditor().viewStore, ({ activeField, requestedField }) =>
    [activeField, requestedField].some((field) => names.some((name) => isSameField(field, { ownerId, name }))),
  );
}

/** A field that takes the focus on request. Return moves to the next field unless `onSubmitEditing` is given. */
export function FormField({ ownerId, name, ...fieldProps }: FieldAddress & TextFieldProps): ReactNode {
  const { viewStore, focusNextField, activateField } = useEditor();
  const inputRef = useRef<TextInputInstance>(null);
  const field = { ownerId, name };
  const isFocusRequested = useStore(viewStore, ({ requestedField }) => isSameField(requestedField, field));

  useEffect(() => {
    if (!isFocusRequested) return;
    // focus() does nothing to an input that has the focus, which may have been scrolled out of view.
    inputRef.current?.blur();
    inputRef.current?.focus();
    // A phone reports the focus later, by when an optional field that is neither requested nor active would unmount.
    activateField({ ownerId, name });
  }, [isFocusRequested, activateField, ownerId, name]);

  return (
    <TextField
      ref={inputRef}
      isLabelVisible={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => focusNextField(field)}
      onFocus={() => activateField(field)}
      {...fieldProps}
    />
  );
}
