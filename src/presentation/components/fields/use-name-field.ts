import { cleanLine } from '@domain/text/clean-text';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { useStrings } from '@presentation/i18n/use-strings';

import { useFieldText } from './use-field-text';

interface NameField {
  readonly fieldProps: {
    readonly value: string;
    readonly error: string | undefined;
    readonly onChangeText: (name: string) => void;
  };
  readonly submitName: () => void;
}

/** Holds a required name. The field shows the reason if `saveName` rejects. */
export function useNameField(
  initialName: string,
  saveName: (name: string, clearField: () => void) => Promise<void>,
): NameField {
  const strings = useStrings();
  const { text: name, error, changeText, setError } = useFieldText(initialName);

  const submitName = useExclusiveAction(async () => {
    if (cleanLine(name) === '') return setError(strings.validation.nameRequired);
    return saveName(name, () => changeText('')).catch((saveError: unknown) =>
      setError(formatErrorMessage(saveError, strings)),
    );
  });

  return { fieldProps: { value: name, error, onChangeText: changeText }, submitName };
}
