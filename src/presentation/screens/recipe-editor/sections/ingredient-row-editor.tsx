import { createContext, memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isIngredientRowEmpty } from '@application/editor/form/form-rows';
import { hasLineInQuantity } from '@application/editor/form/split-typed-lines';
import type { IngredientRow } from '@domain/drafts/recipe-draft';
import { suggestUnits } from '@domain/parsing/tokens/suggest-units';
import { Chip } from '@presentation/components/controls/chip';
import { QUANTITY_INPUT_PROPS } from '@presentation/components/fields/quantity-input';
import { ScrollingRow } from '@presentation/components/layout/rows';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { useRequiredContext } from '@presentation/hooks/use-required-context';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';
import { FONT_FAMILIES, TEXT_STYLES } from '@presentation/theme/typography';

import { type ColumnLayout, getUnitFieldWidth } from './column-layout';
import { RowDetail, RowError, RowLayout } from './row-layout';
import { type RowEditorProps, useRowActions } from './use-row-actions';
import { useActiveFieldName, useEditor } from '../form/editor-context';
import { FormField, useIsFieldInUse } from '../form/form-field';
import { INGREDIENT_LIST } from '../form/list-kinds';
import { getQuantityError } from '../form/recipe-form-schema';

export const ColumnLayoutContext = createContext<ColumnLayout | null>(null);

export const IngredientRowEditor = memo(function IngredientRowEditor({
  row,
  rowNumber,
  errors,
}: RowEditorProps<IngredientRow>): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const { viewStore, focusField, focusNextField } = useEditor();
  const { changeRow, openMenu } = useRowActions(INGREDIENT_LIST, row.id);
  const layout = useRequiredContext(ColumnLayoutContext, 'ColumnLayoutContext');
  const { isStacked, fontSize } = layout;
  const activeFieldName = useActiveFieldName(row.id);
  const isNoteShown = useIsFieldInUse(row.id, 'note') || row.note !== '';
  const rowName = strings.editor.lists.ingredient.formatRow(rowNumber);
  // Whether a quantity is ambiguous depends on its unit, so the check waits until the focus has left both fields.
  const isTypingAmount = activeFieldName === 'quantity' || activeFieldName === 'unit';
  const quantityError = isTypingAmount && errors?.quantity === undefined ? undefined : getQuantityError(row, strings);
  const unitWidth = getUnitFieldWidth(layout, row.quantity || strings.editor.quantity);
  const cellProps = { ownerId: row.id, variant: 'cell', autoCapitalize: 'none' } as const;

  function changeName(name: string): void {
    if (isIngredientRowEmpty(row)) viewStore.setState(({ newRowIds }) => ({ newRowIds: [...newRowIds, row.id] }));
    changeRow({ name });
  }

  function submitQuantity(): void {
    // A whole line fills the row, so the focus continues after its last field.
    focusNextField({ ownerId: row.id, name: hasLineInQuantity(row) ? 'note' : 'quantity' });
  }

  function chooseUnit(unit: string): void {
    changeRow({ unit });
    focusField({ ownerId: row.id, name: 'name' });
  }

  const noteItem = (
    <MenuItem
      icon="document-text-outline"
      label={strings.editor.addNote}
      onPress={() => focusField({ ownerId: row.id, name: 'note' })}
    />
  );

  return (
    <RowLayout rowName={rowName} onMenuPress={() => openMenu(rowName, row.note === '' && noteItem)}>
      <View style={[styles.amount, isStacked ? { width: '100%' } : { minWidth: layout.amountWidth }]}>
        <FormField
          {...QUANTITY_INPUT_PROPS}
          {...cellProps}
          name="quantity"
          label={strings.editor.formatQuantityLabel(rowName)}
          placeholder={strings.editor.quantity}
          value={row.quantity}
          isInvalid={quantityError !== undefined}
          onChangeText={(quantity) => changeRow({ quantity })}
          onSubmitEditing={submitQuantity}
          containerStyle={{ flexShrink: 1, minWidth: layout.quantityWidth }}
          style={[row.quantity !== '' && styles.quantity, { fontSize }]}
        />
        <View style={styles.divider} />
        <FormField
          {...cellProps}
          name="unit"
          label={strings.editor.formatUnitLabel(rowName)}
          placeholder={strings.editor.unit}
          value={row.unit}
          isInvalid={errors?.unit !== undefined}
          autoCorrect={false}
          onChangeText={(unit) => changeRow({ unit })}
          containerStyle={isStacked ? { flex: 1 } : { flexShrink: 1, minWidth: unitWidth }}
          style={{ fontSize }}
        />
      </View>
      {!isStacked && <View style={styles.divider} />}
      <View style={{ flex: 1, minWidth: layout.nameWidth }}>
        <FormField
          {...cellProps}
          name="name"
          label={strings.editor.formatNameLabel(rowName)}
          placeholder={strings.editor.ingredient}
          value={row.name}
          isInvalid={errors?.name !== undefined}
          multiline
          onChangeText={changeName}
          style={{ fontSize }}
        />
        {isNoteShown && (
          <FormField
            {...cellProps}
            name="note"
            label={strings.editor.formatNoteLabel(rowName)}
            placeholder={strings.editor.notePlaceholder}
            value={row.note}
            isInvalid={errors?.note !== undefined}
            multiline
            onChangeText={(note) => changeRow({ note })}
            style={styles.note}
          />
        )}
      </View>
      <RowError message={quantityError ?? errors?.unit ?? errors?.name ?? errors?.note} />
      {activeFieldName === 'unit' && (
        <RowDetail>
          <ScrollingRow>
            {suggestUnits(row.unit, strings.editor.commonUnits).map((unit) => (
              <Chip key={unit} label={unit} onPress={() => chooseUnit(unit)} />
            ))}
          </ScrollingRow>
        </RowDetail>
      )}
    </RowLayout>
  );
});

const useStyles = createStylesHook((colors) => ({
  amount: { flexDirection: 'row', alignSelf: 'stretch', maxWidth: '100%' },
  quantity: { fontFamily: FONT_FAMILIES.bold, color: colors.primary },
  divider: { alignSelf: 'stretch', width: 1, marginVertical: SPACING.sm, backgroundColor: colors.cardOutline },
  // The note's text is at its top, so that it reads as one entry with the name.
  note: {
    paddingTop: 2,
    paddingBottom: SPACING.sm,
    fontSize: TEXT_STYLES.caption.fontSize,
    color: colors.mutedText,
    textAlignVertical: 'top',
  },
}));
