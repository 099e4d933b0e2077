import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRows } from '@application/editor/form/form-sections';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { AppText } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { Touchable } from '@presentation/components/controls/touchable';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { ICON_SIZES, RADII, SPACING } from '@presentation/theme/tokens';

import { useSections } from './use-sections';
import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';
import { INGREDIENT_LIST, STEP_LIST } from '../form/list-kinds';

export interface SectionFooterProps {
  readonly sectionId: string;
  readonly sectionName: string;
  readonly pendingLine: string;
}

/** The last row of a section of ingredients. Return turns its line into a row, and keeps the focus for the next. */
export const IngredientLineField = memo(function IngredientLineField(props: SectionFooterProps): ReactNode {
  const { sectionId, sectionName, pendingLine } = props;
  const strings = useStrings();
  const { splitLines, focusNextField } = useEditor();
  const { updateSection } = useSections(INGREDIENT_LIST);
  const field = { ownerId: sectionId, name: 'pendingLine' };

  return (
    <View>
      <View style={styles.fieldIcon}>
        <Icon name="add" color="primary" />
      </View>
      <FormField
        {...field}
        variant="cell"
        label={strings.editor.formatLineLabel(sectionName)}
        placeholder={strings.editor.linePlaceholder}
        value={pendingLine}
        multiline
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={(text) => updateSection(sectionId, (section) => ({ ...section, pendingLine: text }))}
        onSubmitEditing={() => (pendingLine.trim() === '' ? focusNextField(field) : splitLines())}
        style={styles.input}
      />
    </View>
  );
});

export function AddStepButton({ sectionId }: SectionFooterProps): ReactNode {
  const strings = useStrings();
  const { generateId } = useServices();
  const { showToast } = useOverlays();
  const { focusField } = useEditor();
  const { getSections, updateSection } = useSections(STEP_LIST);

  function appendStep(): void {
    if (countRows(getSections()) >= RECIPE_LIMITS.rowCount) {
      return showToast(strings.validation.formatMaxRows(RECIPE_LIMITS.rowCount));
    }
    const row = STEP_LIST.createRow(generateId());
    updateSection(sectionId, (section) => ({ ...section, rows: [...section.rows, row] }));
    focusField({ ownerId: row.id, name: 'text' });
  }

  return (
    <Touchable aria-label={strings.editor.addStep} onPress={appendStep} style={styles.button}>
      <Icon name="add" color="primary" />
      <AppText color="mutedText">{strings.editor.addStep}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fieldIcon: { position: 'absolute', top: 0, bottom: 0, left: SPACING.md, justifyContent: 'center' },
  input: {
    paddingLeft: SPACING.md + ICON_SIZES.medium + SPACING.sm,
    borderBottomLeftRadius: RADII.card - 1,
    borderBottomRightRadius: RADII.card - 1,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
