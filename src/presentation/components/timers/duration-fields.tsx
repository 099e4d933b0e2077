import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DURATION_UNITS, type DurationForm, stepDurationField } from '@application/timers/duration-form';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';
import { TEXT_STYLES } from '@presentation/theme/typography';

import { AppText } from '../base/app-text';
import { IconButton } from '../controls/icon-button';
import { TextField } from '../fields/text-field';

/** Fits 24 hours in seconds. */
const MAX_DIGIT_COUNT = 5;

interface Props {
  readonly form: DurationForm;
  readonly isInvalid: boolean;
  readonly onChange: (form: DurationForm) => void;
}

/** Hours, minutes and seconds, each typed or stepped. */
export function DurationFields({ form, isInvalid, onChange }: Props): ReactNode {
  const { durationFields } = useStrings().timers;

  return DURATION_UNITS.map((unit) => (
    <View key={unit} style={styles.row}>
      <AppText variant="bodyBold" aria-hidden style={styles.label}>
        {durationFields[unit].label}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={durationFields[unit].decrease}
          onPress={() => onChange(stepDurationField(form, unit, -1))}
          style={styles.button}
        />
        <TextField
          label={durationFields[unit].label}
          isLabelVisible={false}
          isInvalid={isInvalid}
          value={form[unit]}
          placeholder="0"
          inputMode="numeric"
          returnKeyType="done"
          maxLength={MAX_DIGIT_COUNT}
          selectTextOnFocus
          onChangeText={(text) => onChange({ ...form, [unit]: text })}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={durationFields[unit].increase}
          onPress={() => onChange(stepDurationField(form, unit, 1))}
          style={styles.button}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  stepper: { flexDirection: 'row', gap: SPACING.sm },
  button: { minWidth: 52 },
  input: {
    width: 80,
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
    textAlign: 'center',
  },
});
