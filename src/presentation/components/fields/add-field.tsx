import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@presentation/theme/tokens';

import { FieldError } from './field-error';
import { TextField, type TextFieldProps } from './text-field';
import { IconButton } from '../controls/icon-button';

interface Props extends TextFieldProps {
  readonly buttonLabel: string;
  readonly onAdd: () => void;
}

/** A field with a round plus button. Return also adds, and the keyboard stays open. */
export function AddField({ buttonLabel, onAdd, error, ...fieldProps }: Props): ReactNode {
  return (
    <>
      <View>
        <TextField
          {...fieldProps}
          isLabelVisible={false}
          isInvalid={error !== undefined}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={onAdd}
          style={styles.input}
        />
        <IconButton variant="filled" icon="add" label={buttonLabel} onPress={onAdd} style={styles.button} />
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SIZES.button, maxHeight: 160, paddingVertical: 15, paddingRight: SIZES.button },
  button: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
