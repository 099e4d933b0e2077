import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { useStore } from 'zustand';

import { TextField, type TextFieldProps } from '@presentation/components/fields/text-field';

import { useEditor } from './editor-context';
import type { FieldAddress } from './field-order';

/** A field that takes the focus on request. Return moves to the next field unless `onSubmitEditing` is given. */
export function FormField({ ownerId, name, ...fieldProps }: FieldAddress & TextFieldProps): ReactNode {
  const { focusStore, focusNextField } = useEditor();
  const inputRef = useRef<TextInputInstance>(null);
  const isFocusRequested = useStore(
    focusStore,
    ({ requestedField }) => requestedField?.ownerId === ownerId && requestedField.name === name,
  );

  useEffect(() => {
    if (!isFocusRequested) return;
    // focus() does nothing to an input that has the focus, which may have been scrolled out of view.
    inputRef.current?.blur();
    inputRef.current?.focus();
    focusStore.setState({ requestedField: null });
  }, [isFocusRequested, focusStore]);

  return (
    <TextField
      ref={inputRef}
      isLabelVisible={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => focusNextField({ ownerId, name })}
      onFocus={() => focusStore.setState({ activeField: { ownerId, name } })}
      {...fieldProps}
    />
  );
}
