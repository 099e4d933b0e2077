import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { parseShoppingText } from '@domain/shopping/entries/parse-shopping-text';
import { matchEntries } from '@domain/shopping/entries/typed-text';
import { isSharedList } from '@domain/shopping/format-shopping-item';
import { suggestItems } from '@domain/shopping/suggest-items';
import { Chip } from '@presentation/components/controls/chip';
import { AddField } from '@presentation/components/fields/add-field';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { useStrings } from '@presentation/i18n/use-strings';

interface Props {
  readonly onAdded: () => void;
  /** Shown below the field. Suggestions take its place, so that the list does not move while the cook types. */
  readonly children: ReactNode;
}

export function AddItemField({ onAdded, children }: Props): ReactNode {
  const strings = useStrings();
  const { shopping } = strings;
  const { shoppingStore } = useServices();
  const { openSheet } = useOverlays();
  const recentNames = useStore(shoppingStore, (state) => state.profile.recentNames);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const suggestions = useMemo(
    () => suggestItems(text, recentNames, strings.language),
    [text, recentNames, strings.language],
  );
  const { addText, updateFromText } = shoppingStore.getState();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submitText(submittedText: string, storeText: typeof addText): void {
    // The field clears at once, so that the next item can be typed while this one is stored.
    changeText('');
    storeText(submittedText).then(onAdded, (storeError: unknown) => {
      setText((newerText) => `${submittedText}\n${newerText}`.trim());
      setError(formatErrorMessage(storeError, strings));
    });
  }

  function submitSharedList(): void {
    const matchCount = matchEntries(
      shoppingStore.getState().items,
      parseShoppingText(text),
      shopping.amountLabels,
    ).size;
    if (matchCount === 0) return submitText(text, addText);
    openSheet(
      <ConfirmSheet
        title={shopping.sharedListTitle}
        message={shopping.formatSharedListHelp(matchCount)}
        confirmLabel={shopping.updateList}
        confirmVariant="primary"
        onConfirm={() => submitText(text, () => updateFromText(text, shopping.amountLabels))}
        declineLabel={shopping.addOnTop}
        onDecline={() => submitText(text, addText)}
      />,
    );
  }

  function addItems(): void {
    // The keyboard covers the tab bar, and an iPhone has no other key that closes it.
    if (text.trim() === '') return Keyboard.dismiss();
    if (!isSharedList(text)) return submitText(text, addText);
    try {
      submitSharedList();
    } catch (parseError) {
      setError(formatErrorMessage(parseError, strings));
    }
  }

  return (
    <>
      <AddField
        label={shopping.addField}
        placeholder={shopping.addPlaceholder}
        buttonLabel={shopping.add}
        value={text}
        error={error}
        multiline
        onChangeText={changeText}
        onAdd={addItems}
      />
      {suggestions.length === 0 ? (
        children
      ) : (
        <ScrollingRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              icon="add"
              label={suggestion}
              aria-label={shopping.formatSuggestion(suggestion)}
              onPress={() => submitText(suggestion, addText)}
            />
          ))}
        </ScrollingRow>
      )}
    </>
  );
}
