import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { isIngredientRowEmpty } from '@domain/drafts/form-rows';
import { replaceRow } from '@domain/drafts/form-sections';
import type { IngredientRow } from '@domain/drafts/recipe-draft';
import { splitTypedLines } from '@domain/drafts/split-typed-lines';
import { suggestUnits } from '@domain/quantities/suggest-units';
import { Icon } from '@presentation/components/base/icon';
import { Chip } from '@presentation/components/controls/chip';
import { FieldError } from '@presentation/components/fields/field-error';
import { QUANTITY_INPUT_PROPS } from '@presentation/components/fields/quantity-input';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { INGREDIENT_LIST } from './list-kinds';
import { RowLayout } from './row-layout';
import { type RowEditorProps, useRowActions } from './use-row-actions';
import { useSections } from './use-sections';
import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';
import { getQuantityError } from '../form/recipe-form-schema';

/** At the default text size. The quantity and the unit grow with their text, and the name wraps to the next line. */
const MIN_FIELD_WIDTHS = { quantity: 58, unit: 64, name: 94 };

export const IngredientRowEditor = memo(function IngredientRowEditor({
  row,
  rowNumber,
  errors,
}: RowEditorProps<IngredientRow>): ReactNode {
  const { generateId } = useServices();
  const { session, focusStore, focusField } = useEditor();
  const { updateSections } = useSections(INGREDIENT_LIST);
  const { changeRow, focusNextRow, openMenu } = useRowActions(INGREDIENT_LIST, row.id);
  const { fontScale } = useWindowDimensions();
  const activeFieldName = useStore(focusStore, ({ activeField }) =>
    activeField?.ownerId === row.id ? activeField.name : null,
  );
  const rowName = INGREDIENT_LIST.labels.formatRow(rowNumber);
  // Whether a quantity is ambiguous depends on its unit, so the check waits until the focus has left both fields.
  const isTypingAmount = activeFieldName === 'quantity' || activeFieldName === 'unit';
  const quantityError = isTypingAmount && errors?.quantity === undefined ? undefined : getQuantityError(row);

  function splitName(): void {
    session.updateForm((form) => splitTypedLines(form, generateId));
  }

  function submitName(): void {
    splitName();
    // `row` is from before the split, so the focus skips a note that came from the typed line.
    if (row.note === null) focusNextRow();
    else focusField({ ownerId: row.id, name: 'note' });
  }

  function chooseUnit(unit: string): void {
    changeRow({ unit });
    focusField({ ownerId: row.id, name: 'name' });
  }

  function addNote(): void {
    // Opening the menu blurs the name, which may have filled the note since the menu was built.
    updateSections((sections) =>
      replaceRow(sections, row.id, (currentRow) => [{ ...currentRow, note: currentRow.note ?? '' }]),
    );
    focusField({ ownerId: row.id, name: 'note' });
  }

  const noteItem = row.note === null && (
    <MenuItem icon="document-text-outline" label={strings.editor.addNote} onPress={addNote} />
  );

  return (
    <RowLayout rowName={rowName} onMenuPress={() => openMenu(rowName, noteItem)}>
      <View style={styles.fields}>
        <FormField
          {...QUANTITY_INPUT_PROPS}
          ownerId={row.id}
          name="quantity"
          label={strings.editor.formatQuantityLabel(rowName)}
          placeholder={strings.editor.quantity}
          value={row.quantity}
          isInvalid={quantityError !== undefined}
          onChangeText={(quantity) => changeRow({ quantity })}
          containerStyle={styles.amountField}
          style={[styles.input, { minWidth: MIN_FIELD_WIDTHS.quantity * fontScale }]}
        />
        <FormField
          ownerId={row.id}
          name="unit"
          label={strings.editor.formatUnitLabel(rowName)}
          placeholder={strings.editor.unit}
          value={row.unit}
          isInvalid={errors?.unit !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(unit) => changeRow({ unit })}
          containerStyle={styles.amountField}
          style={[styles.input, { minWidth: MIN_FIELD_WIDTHS.unit * fontScale }]}
        />
        <FormField
          ownerId={row.id}
          name="name"
          label={strings.editor.formatNameLabel(rowName)}
          placeholder={strings.editor.ingredient}
          value={row.name}
          isInvalid={errors?.name !== undefined}
          multiline
          autoCapitalize="none"
          onChangeText={(name) => changeRow({ name, isNew: row.isNew || isIngredientRowEmpty(row) })}
          onBlur={splitName}
          onSubmitEditing={submitName}
          containerStyle={{ flex: 1, minWidth: MIN_FIELD_WIDTHS.name * fontScale }}
          style={styles.input}
        />
      </View>
      <FieldError message={quantityError ?? errors?.unit ?? errors?.name} />
      {activeFieldName === 'unit' && (
        <ScrollingRow>
          {suggestUnits(row.unit).map((unit) => (
            <Chip key={unit} label={unit} onPress={() => chooseUnit(unit)} />
          ))}
        </ScrollingRow>
      )}
      {row.note !== null && (
        <View style={styles.note}>
          <Icon name="return-down-forward" color="mutedText" size="small" />
          <FormField
            ownerId={row.id}
            name="note"
            label={strings.editor.formatNoteLabel(rowName)}
            placeholder={strings.editor.notePlaceholder}
            value={row.note}
            error={errors?.note}
            multiline
            autoCapitalize="none"
            onChangeText={(note) => changeRow({ note })}
            onSubmitEditing={focusNextRow}
            containerStyle={styles.noteField}
            style={styles.input}
          />
        </View>
      )}
    </RowLayout>
  );
});

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  amountField: { maxWidth: '100%' },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.sm },
  noteField: { flex: 1 },
  input: { paddingHorizontal: SPACING.sm },
});
