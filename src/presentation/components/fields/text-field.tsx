import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { createStylesHook, useColors } from '@presentation/theme/theme-context';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { TEXT_STYLES } from '@presentation/theme/typography';

import { FieldError } from './field-error';
import { AppText } from '../base/app-text';

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  /** False where the placeholder or the layout already shows what the field is for. */
  readonly isLabelVisible?: boolean;
  /** A `cell` has an outline only while it is focused or invalid. */
  readonly variant?: 'outlined' | 'cell';
  readonly error?: string;
  /** Marks the field as invalid when its message shows elsewhere. */
  readonly isInvalid?: boolean;
  readonly containerStyle?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInputInstance>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelVisible = true,
    variant = 'outlined',
    error,
    isInvalid = false,
    containerStyle,
    ...inputProps
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, containerStyle]}>
      {isLabelVisible && (
        <AppText variant="caption" color="mutedText" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.primary}
        // The phones ignore this in favour of submitBehavior. A renderer without submitBehavior needs it to submit.
        blurOnSubmit={inputProps.submitBehavior === 'submit' ? inputProps.multiline === true : undefined}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[variant],
          isFocused && styles.focused,
          (isInvalid || error !== undefined) && styles.invalid,
          inputProps.style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.xs },
  input: {
    minHeight: SIZES.touchTarget,
    paddingVertical: 11,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  outlined: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  cell: { paddingHorizontal: SPACING.sm - 1, borderRadius: RADII.checkbox, borderWidth: 1, borderColor: 'transparent' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
