import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { FieldError } from '@presentation/components/fields/field-error';
import { TextField } from '@presentation/components/fields/text-field';
import { useFieldText } from '@presentation/components/fields/use-field-text';
import { useCloseOwnSheet } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { submitWithinLimits, type TextHandler } from './paste-limits';

interface Props {
  readonly title: string;
  readonly help: string;
  readonly submitLabel: string;
  readonly initialText?: string;
  readonly initialError?: string;
  readonly onSubmit: TextHandler;
}

/** Appends `addedText` unless `text` already ends with those lines, as it does after the first tap of a double tap. */
function appendLinesOnce(text: string, addedText: string): string {
  if (text === '' || text === addedText) return addedText;
  return text.endsWith(`\n${addedText}`) ? text : `${text}\n${addedText}`;
}

export function PasteSheet({ title, help, submitLabel, initialText = '', initialError, onSubmit }: Props): ReactNode {
  const strings = useStrings();
  const { system } = useServices();
  const closeSheet = useCloseOwnSheet();
  const { text, error, changeText, setError } = useFieldText(initialText, initialError);

  const pasteClipboard = useExclusiveAction(async () => {
    const clipboardText = await system.readClipboardText();
    if (clipboardText === '') return setError(strings.editor.emptyClipboard);
    changeText((currentText) => appendLinesOnce(currentText, clipboardText));
  });

  function submitText(): void {
    const message = text.trim() === '' ? strings.editor.nothingToAdd : submitWithinLimits(text, onSubmit, strings);
    setError(message);
    if (message === undefined) closeSheet();
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={text !== initialText}
      footer={
        <>
          <FieldError message={error} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="clipboard-outline"
              label={strings.editor.pasteClipboard}
              onPress={pasteClipboard}
            />
            <Button label={submitLabel} onPress={submitText} />
          </ButtonRow>
        </>
      }
    >
      <TextField
        label={strings.editor.pastedText}
        isLabelVisible={false}
        placeholder={strings.editor.pastePlaceholder}
        value={text}
        isInvalid={error !== undefined}
        multiline
        onChangeText={changeText}
        style={styles.input}
      />
      {error === undefined && (
        <AppText variant="caption" color="mutedText">
          {help}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160, maxHeight: 240, textAlignVertical: 'top' } });
