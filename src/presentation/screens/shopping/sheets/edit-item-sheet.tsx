import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DecimalMark, formatQuantityRange } from '@domain/measures/format-quantity';
import { splitUnit } from '@domain/shopping/shopping-amount';
import type { ShoppingEntry, ShoppingItem } from '@domain/shopping/shopping-item';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { summarizeItem } from '@domain/shopping/summarize-item';
import { cleanLine } from '@domain/text/clean-text';
import { Button } from '@presentation/components/controls/button';
import { FieldError } from '@presentation/components/fields/field-error';
import { parseSingleQuantity, QUANTITY_INPUT_PROPS } from '@presentation/components/fields/quantity-input';
import { TextField, type TextFieldProps } from '@presentation/components/fields/text-field';
import { useCloseOwnSheet } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { appendOrdinal } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

/** The fields of an amount carry its index in their names. */
type ItemForm = Record<'name' | 'remark' | `${'quantity' | 'unit'}${number}`, string>;

function createItemForm({ name, remark, amounts }: ShoppingEntry, decimalMark: DecimalMark): ItemForm {
  const form: ItemForm = { name, remark };
  for (const [index, { quantity, unit }] of amounts.entries()) {
    form[`quantity${index}`] = formatQuantityRange(
      { quantity, quantityMax: null },
      splitUnit(unit).knownUnit,
      decimalMark,
    );
    form[`unit${index}`] = unit ?? '';
  }
  return form;
}

export function EditItemSheet({ item }: { readonly item: ShoppingItem }): ReactNode {
  const strings = useStrings();
  const { shoppingStore } = useServices();
  const closeSheet = useCloseOwnSheet();
  const [saveError, setSaveError] = useState<string>();
  const summary = summarizeItem(item);

  function parseAmounts(form: ItemForm): { quantity: number | null; unit: string; error?: string }[] {
    return summary.amounts.map((_, index) => {
      const unit = form[`unit${index}`] ?? '';
      return { ...parseSingleQuantity(form[`quantity${index}`] ?? '', unit, strings), unit };
    });
  }

  function validateForm(form: ItemForm): Partial<ItemForm> {
    const errors: Partial<ItemForm> = cleanLine(form.name) === '' ? { name: strings.validation.nameRequired } : {};
    for (const [index, { error }] of parseAmounts(form).entries()) {
      if (error !== undefined) errors[`quantity${index}`] = error;
    }
    return errors;
  }

  async function saveItem(form: ItemForm): Promise<void> {
    // Emptying the quantity of an amount removes that amount.
    const amounts = parseAmounts(form).filter(
      ({ quantity }, index) => quantity !== null || summary.amounts[index]?.quantity === null,
    );
    await shoppingStore.getState().editItem(item.id, { name: form.name, remark: form.remark, amounts });
    closeSheet();
  }

  const { values, errors, dirty, setFieldValue, setFieldError, submitForm } = useFormik<ItemForm>({
    initialValues: createItemForm(summary, strings.decimalMark),
    validateOnChange: false,
    validate: validateForm,
    onSubmit: saveItem,
  });

  const submitItem = useExclusiveAction(() => {
    setSaveError(undefined);
    return submitForm().catch((error: unknown) => setSaveError(formatErrorMessage(error, strings)));
  });

  function getFieldProps(name: keyof ItemForm, label: string): TextFieldProps {
    return {
      label,
      value: values[name] ?? '',
      error: errors[name],
      enterKeyHint: 'done',
      autoCapitalize: 'none',
      onChangeText: (text) => {
        setFieldError(name, undefined);
        void setFieldValue(name, text);
      },
      onSubmitEditing: submitItem,
    };
  }

  return (
    <Sheet
      title={strings.shopping.editItem}
      hasUnsavedInput={dirty}
      footer={
        <>
          <FieldError message={saveError} />
          <Button label={strings.common.save} onPress={submitItem} />
        </>
      }
    >
      <TextField {...getFieldProps('name', strings.shopping.name)} maxLength={SHOPPING_LIMITS.nameLength} />
      {summary.amounts.map((_, index) => (
        <View key={index} style={styles.amount}>
          <TextField
            {...getFieldProps(`quantity${index}`, appendOrdinal(strings.shopping.quantity, index))}
            {...QUANTITY_INPUT_PROPS}
            containerStyle={styles.amountField}
          />
          <TextField
            {...getFieldProps(`unit${index}`, appendOrdinal(strings.shopping.unit, index))}
            maxLength={SHOPPING_LIMITS.unitLength}
            containerStyle={styles.amountField}
          />
        </View>
      ))}
      <TextField {...getFieldProps('remark', strings.shopping.note)} maxLength={SHOPPING_LIMITS.noteLength} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ amount: { flexDirection: 'row', gap: SPACING.sm }, amountField: { flex: 1 } });
