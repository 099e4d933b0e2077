import type { ReactNode } from 'react';

import { useStrings } from '@presentation/i18n/use-strings';

import { useCloseOwnSheet } from './overlay-store';
import { Sheet } from './sheet';
import { Button } from '../controls/button';
import { TextField, type TextFieldProps } from '../fields/text-field';
import { useNameField } from '../fields/use-name-field';

interface Props extends Pick<TextFieldProps, 'label' | 'maxLength' | 'autoCapitalize'> {
  readonly title: string;
  readonly initialName: string;
  readonly onSave: (name: string) => Promise<void>;
  /** Returns the content below the field, for the typed `name`. */
  readonly renderDetail?: (name: string) => ReactNode;
}

/** Edits one name, and closes once `onSave` has succeeded. */
export function RenameSheet({ title, initialName, onSave, renderDetail, ...inputProps }: Props): ReactNode {
  const strings = useStrings();
  const closeOwnSheet = useCloseOwnSheet();
  const { fieldProps, submitName } = useNameField(initialName, (name) => onSave(name).then(closeOwnSheet));

  return (
    <Sheet
      title={title}
      hasUnsavedInput={fieldProps.value !== initialName}
      footer={<Button label={strings.common.save} onPress={submitName} />}
    >
      <TextField {...fieldProps} {...inputProps} autoFocus enterKeyHint="done" onSubmitEditing={submitName} />
      {renderDetail?.(fieldProps.value)}
    </Sheet>
  );
}
