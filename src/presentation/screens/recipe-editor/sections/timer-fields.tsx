import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StepRow } from '@domain/drafts/recipe-draft';
import { IconButton } from '@presentation/components/controls/icon-button';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { FormField } from '../form/form-field';

interface Props {
  readonly rowId: string;
  readonly rowName: string;
  readonly timer: NonNullable<StepRow['timer']>;
  readonly isInvalid: boolean;
  readonly onChange: (timer: StepRow['timer']) => void;
  readonly onSubmit: () => void;
}

export function TimerFields({ rowId, rowName, timer, isInvalid, onChange, onSubmit }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fieldProps = {
    ownerId: rowId,
    isInvalid,
    isLabelVisible: true,
    placeholder: '0',
    inputMode: 'numeric',
    selectTextOnFocus: true,
    containerStyle: { flex: 1, minWidth: 60 * fontScale },
  } as const;

  return (
    <View style={styles.fields}>
      <FormField
        {...fieldProps}
        name="timer"
        label={strings.editor.minutes}
        aria-label={strings.editor.formatMinutesLabel(rowName)}
        value={timer.minutes}
        onChangeText={(minutes) => onChange({ ...timer, minutes })}
      />
      <FormField
        {...fieldProps}
        name="timerSeconds"
        label={strings.editor.seconds}
        aria-label={strings.editor.formatSecondsLabel(rowName)}
        value={timer.seconds}
        onChangeText={(seconds) => onChange({ ...timer, seconds })}
        onSubmitEditing={onSubmit}
      />
      <IconButton
        variant="plain"
        icon="close-circle"
        label={strings.editor.formatRemoveTimer(rowName)}
        onPress={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.xs },
});
