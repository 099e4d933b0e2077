import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TIN_COUNT, TIN_SHAPES, TIN_SIDE_RANGES, TIN_UNITS } from '@domain/measures/tin';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { parseTinCount, parseTinForm, parseTinSide, type TinForm } from './tin-form';
import { Chip } from '../controls/chip';
import { FieldError } from '../fields/field-error';
import { QUANTITY_INPUT_PROPS } from '../fields/quantity-input';
import { TextField } from '../fields/text-field';
import { WrappingRow } from '../layout/rows';
import { Section } from '../layout/section';

interface Props {
  readonly title: string;
  readonly form: TinForm;
  readonly showsErrors: boolean;
  readonly onChange: (form: TinForm) => void;
}

/** The shape, size and unit of one tin. Each control's accessible name starts with `title`. */
export function TinFields({ title, form, showsErrors, onChange }: Props): ReactNode {
  const { common, scaling } = useStrings();
  const { min, max } = TIN_SIDE_RANGES[form.unit];
  const isInvalid = showsErrors && parseTinForm(form) === null;
  const isCountInvalid = isInvalid && parseTinCount(form.countText) === null;
  const errorMessage = isCountInvalid
    ? scaling.formatInvalidTinCount(MAX_TIN_COUNT)
    : scaling.formatInvalidTinSide(min, max, scaling.tinUnits[form.unit]);

  function renderField(fieldName: 'countText' | 'widthText' | 'lengthText', label: string): ReactNode {
    return (
      <TextField
        {...QUANTITY_INPUT_PROPS}
        label={label}
        aria-label={common.formatLabelledText(title, label)}
        value={form[fieldName]}
        isInvalid={
          fieldName === 'countText' ? isCountInvalid : isInvalid && parseTinSide(form[fieldName], form.unit) === null
        }
        selectTextOnFocus
        containerStyle={fieldName === 'countText' ? styles.countField : styles.sideField}
        onChangeText={(text) => onChange({ ...form, [fieldName]: text })}
      />
    );
  }

  return (
    <Section title={title}>
      <WrappingRow>
        {TIN_SHAPES.map((shape) => (
          <Chip
            key={shape}
            label={scaling.tinShapes[shape]}
            aria-label={common.formatLabelledText(title, scaling.tinShapes[shape])}
            isSelected={shape === form.shape}
            onPress={() => onChange({ ...form, shape })}
            style={styles.shapeChip}
          />
        ))}
      </WrappingRow>
      <View style={styles.sizeRow}>
        {renderField('countText', scaling.tinCount)}
        {renderField('widthText', form.shape === 'round' ? scaling.tinDiameter : scaling.tinWidth)}
        {form.shape === 'rectangular' && renderField('lengthText', scaling.tinLength)}
        <WrappingRow>
          {TIN_UNITS.map((unit) => (
            <Chip
              key={unit}
              label={scaling.tinUnits[unit]}
              aria-label={common.formatLabelledText(title, scaling.tinUnits[unit])}
              isSelected={unit === form.unit}
              onPress={() => onChange({ ...form, unit })}
            />
          ))}
        </WrappingRow>
      </View>
      <FieldError message={isInvalid ? errorMessage : undefined} />
    </Section>
  );
}

const styles = StyleSheet.create({
  shapeChip: { flexGrow: 1 },
  sizeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
  countField: { flexGrow: 1, flexBasis: 68, minWidth: 68 },
  sideField: { flexGrow: 6, flexBasis: 68, minWidth: 68 },
});
