import { type FormikErrors, useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantityField } from '@domain/quantities/format-quantity';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { cleanLine } from '@domain/text/clean-text';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { FieldError } from '@presentation/components/fields/field-error';
import { parseSingleQuantity, QUANTITY_INPUT_PROPS } from '@presentation/components/fields/quantity-input';
import { TextField, type TextFieldProps } from '@presentation/components/fields/text-field';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useServices } from '@presentation/hooks/use-services';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

type ItemForm = Record<'name' | 'quantity' | 'unit' | 'note', string>;

function validateItemForm({ name, quantity, unit }: ItemForm): FormikErrors<ItemForm> {
  const errors: FormikErrors<ItemForm> = {};
  const { error: quantityError } = parseSingleQuantity(quantity, unit);
  if (quantityError !== undefined) errors.quantity = quantityError;
  if (cleanLine(name) === '') errors.name = strings.validation.nameRequired;
  return errors;
}

interface Props {
  readonly item: ShoppingItem;
  readonly onDelete: () => void;
}

export function EditItemSheet({ item, onDelete }: Props): ReactNode {
  const { shoppingStore } = useServices();
  const { closeSheet } = useOverlays();
  const [saveError, setSaveError] = useState<string>();

  async function saveItem(form: ItemForm): Promise<void> {
    const { quantity } = parseSingleQuantity(form.quantity, form.unit);
    await shoppingStore.getState().editItem(item.id, { ...form, quantity });
    closeSheet();
  }

  const { values, errors, dirty, setFieldValue, setFieldError, submitForm } = useFormik<ItemForm>({
    initialValues: {
      name: item.name,
      quantity: formatQuantityField({ quantity: item.quantity, quantityMax: null }),
      unit: item.unit ?? '',
      note: item.note ?? '',
    },
    validateOnChange: false,
    validate: validateItemForm,
    onSubmit: saveItem,
  });

  function submitItem(): void {
    setSaveError(undefined);
    submitForm().catch((error: unknown) => setSaveError(formatErrorMessage(error)));
  }

  function getFieldProps(name: keyof ItemForm): TextFieldProps {
    return {
      label: strings.shopping[name],
      value: values[name],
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

  function deleteItem(): void {
    closeSheet();
    onDelete();
  }

  return (
    <Sheet
      title={strings.shopping.editItem}
      hasUnsavedInput={dirty}
      footer={
        <>
          <FieldError message={saveError} />
          <ButtonRow>
            <Button variant="dangerOutline" label={strings.common.delete} onPress={deleteItem} />
            <Button label={strings.common.save} onPress={submitItem} />
          </ButtonRow>
        </>
      }
    >
      <TextField {...getFieldProps('name')} maxLength={SHOPPING_LIMITS.nameLength} />
      <View style={styles.amount}>
        <TextField {...getFieldProps('quantity')} {...QUANTITY_INPUT_PROPS} containerStyle={styles.amountField} />
        <TextField
          {...getFieldProps('unit')}
          maxLength={SHOPPING_LIMITS.unitLength}
          containerStyle={styles.amountField}
        />
      </View>
      <TextField {...getFieldProps('note')} maxLength={SHOPPING_LIMITS.noteLength} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ amount: { flexDirection: 'row', gap: SPACING.sm }, amountField: { flex: 1 } });
