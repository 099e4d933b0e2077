import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepRow } from '@domain/drafts/recipe-draft';
import { AppText } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { useStrings } from '@presentation/i18n/use-strings';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { FONT_FAMILIES } from '@presentation/theme/typography';

import { FormField } from '../form/form-field';

interface Props {
  readonly rowId: string;
  readonly rowName: string;
  readonly timer: StepRow['timer'];
  readonly isInvalid: boolean;
  readonly onChange: (timer: StepRow['timer']) => void;
  readonly onRemove: () => void;
}

export function TimerFields({ rowId, rowName, timer, isInvalid, onChange, onRemove }: Props): ReactNode {
  const strings = useStrings();
  const fieldProps = {
    ownerId: rowId,
    variant: 'cell',
    isInvalid,
    placeholder: '0',
    inputMode: 'numeric',
    selectTextOnFocus: true,
    style: styles.input,
  } as const;

  return (
    <View style={styles.fields}>
      <Icon name="timer-outline" color="primary" />
      <FormField
        {...fieldProps}
        name="timer"
        label={strings.editor.formatMinutesLabel(rowName)}
        value={timer.minutes}
        onChangeText={(minutes) => onChange({ ...timer, minutes })}
      />
      <AppText color="mutedText" aria-hidden>
        {strings.editor.minutes}
      </AppText>
      <FormField
        {...fieldProps}
        name="timerSeconds"
        label={strings.editor.formatSecondsLabel(rowName)}
        value={timer.seconds}
        onChangeText={(seconds) => onChange({ ...timer, seconds })}
      />
      <AppText color="mutedText" aria-hidden>
        {strings.editor.seconds}
      </AppText>
      <IconButton
        variant="plain"
        icon="close-circle"
        label={strings.editor.formatRemoveTimer(rowName)}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  input: { minWidth: SIZES.touchTarget, fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
});
