import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { countRows, type Identified, type Sections } from '@domain/drafts/form-sections';
import { Button } from '@presentation/components/controls/button';
import { ButtonRow } from '@presentation/components/controls/button-row';
import { Section } from '@presentation/components/layout/section';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import type { ListKind } from './list-kinds';
import { SectionHeaderEditor } from './section-header-editor';
import type { RowEditorProps } from './use-row-actions';
import { useSections } from './use-sections';
import type { FormErrors } from '../form/recipe-form-schema';
import { PasteListButton } from '../paste/paste-list-button';

interface Props<Row> {
  readonly kind: ListKind<Row>;
  readonly sections: Sections<Row>;
  readonly errors: FormErrors;
  readonly RowEditor: ComponentType<RowEditorProps<Row>>;
}

export function SectionListEditor<Row extends Identified>({
  kind,
  sections,
  errors,
  RowEditor,
}: Props<Row>): ReactNode {
  const styles = useStyles();
  const { generateId } = useServices();
  const { updateSections, appendRow } = useSections(kind);

  function addSection(): void {
    updateSections((currentSections) => [...currentSections, { id: generateId(), title: '', rows: [] }]);
    appendRow(sections.length);
  }

  return (
    <Section title={kind.labels.title}>
      {sections.map(({ id, title, rows }, sectionIndex) => {
        const firstRowNumber = countRows(sections.slice(0, sectionIndex)) + 1;
        return (
          <View key={id} style={styles.card}>
            <SectionHeaderEditor
              kind={kind}
              sectionId={id}
              title={title}
              error={errors[id]?.title}
              index={sectionIndex}
              sectionCount={sections.length}
            />
            {rows.map((row, rowIndex) => (
              <RowEditor key={row.id} row={row} rowNumber={firstRowNumber + rowIndex} errors={errors[row.id]} />
            ))}
            <Button variant="dashed" icon="add" label={kind.labels.addRow} onPress={() => appendRow(sectionIndex)} />
          </View>
        );
      })}
      <ButtonRow>
        <Button
          variant="dashed"
          icon="add"
          label={strings.editor.addSection}
          aria-label={kind.labels.addSection}
          onPress={addSection}
        />
        <PasteListButton kind={kind} />
      </ButtonRow>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getSurfaceStyle(colors, RADII.card), gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
}));
