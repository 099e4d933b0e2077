import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { AddField } from '@presentation/components/fields/add-field';
import { useServices } from '@presentation/hooks/use-services';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { strings } from '@presentation/i18n/strings';

export function AddItemField({ onAdd }: { readonly onAdd: () => void }): ReactNode {
  const { shoppingStore } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function addItems(): void {
    // The keyboard covers the tab bar, and an iPhone has no other key that closes it.
    if (text.trim() === '') return Keyboard.dismiss();
    // The field clears at once, so that the next item can be typed while this one is stored.
    setText('');
    setError(undefined);
    onAdd();
    shoppingStore
      .getState()
      .addText(text)
      .catch((addError: unknown) => {
        setText((newerText) => `${text}\n${newerText}`.trim());
        setError(formatErrorMessage(addError));
      });
  }

  return (
    <AddField
      label={strings.shopping.addField}
      placeholder={strings.shopping.addPlaceholder}
      buttonLabel={strings.shopping.add}
      value={text}
      error={error}
      multiline
      onChangeText={setText}
      onAdd={addItems}
    />
  );
}
