import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { FieldError } from '@presentation/components/fields/field-error';
import { TextField } from '@presentation/components/fields/text-field';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import { submitWithinLimits, type TextHandler } from './paste-limits';

interface Props {
  readonly title: string;
  readonly help: string;
  readonly submitLabel: string;
  readonly initialText?: string;
  readonly initialError?: string;
  readonly onSubmit: TextHandler;
}

export function PasteSheet({ title, help, submitLabel, initialText = '', initialError, onSubmit }: Props): ReactNode {
  const { system, reportError } = useServices();
  const { closeSheet } = useOverlays();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(initialError);

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await system.readClipboardText();
    if (clipboardText === '') setError(strings.editor.emptyClipboard);
    else changeText(text === '' || error !== undefined ? clipboardText : `${text}\n${clipboardText}`);
  }

  function submitText(): void {
    const message = text.trim() === '' ? strings.editor.nothingToAdd : submitWithinLimits(text, onSubmit);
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
              onPress={() => void pasteClipboard().catch(reportError)}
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
