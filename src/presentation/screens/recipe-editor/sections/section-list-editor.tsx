import type { ComponentType, ReactNode } from 'react';

import { countRows, type Identified, type Sections } from '@application/editor/form/form-sections';
import { Chip } from '@presentation/components/controls/chip';
import { RowGroup } from '@presentation/components/layout/row-group';
import { WrappingRow } from '@presentation/components/layout/rows';
import { Section } from '@presentation/components/layout/section';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import type { SectionFooterProps } from './section-footers';
import { SectionHeaderEditor } from './section-header-editor';
import type { RowEditorProps } from './use-row-actions';
import { useSections } from './use-sections';
import { useEditor } from '../form/editor-context';
import type { ListKind } from '../form/list-kinds';
import type { FormErrors } from '../form/recipe-form-schema';
import { PasteListButton } from '../paste/paste-list-button';

interface Props<Row> {
  readonly kind: ListKind<Row>;
  readonly sections: Sections<Row>;
  readonly errors: FormErrors;
  readonly RowEditor: ComponentType<RowEditorProps<Row>>;
  readonly SectionFooter: ComponentType<SectionFooterProps>;
}

export function SectionListEditor<Row extends Identified>(props: Props<Row>): ReactNode {
  const { kind, sections, errors, RowEditor, SectionFooter } = props;
  const strings = useStrings();
  const listStrings = strings.editor.lists[kind.name];
  const { generateId } = useServices();
  const { focusField } = useEditor();
  const { updateSections } = useSections(kind);

  function addSection(): void {
    const section = { id: generateId(), title: '', rows: [kind.createRow(generateId())] };
    updateSections((currentSections) => [...currentSections, section]);
    focusField({ ownerId: section.id, name: 'title' });
  }

  return (
    <Section title={listStrings.title}>
      {sections.map(({ id, title, rows, pendingLine = '' }, sectionIndex) => {
        const firstRowNumber = countRows(sections.slice(0, sectionIndex)) + 1;
        const sectionName = listStrings.formatSection(sectionIndex + 1);
        return (
          <RowGroup key={id}>
            <SectionHeaderEditor
              kind={kind}
              sectionId={id}
              sectionName={sectionName}
              title={title}
              error={errors[id]?.title}
            />
            {rows.map((row, rowIndex) => (
              <RowEditor key={row.id} row={row} rowNumber={firstRowNumber + rowIndex} errors={errors[row.id]} />
            ))}
            <SectionFooter sectionId={id} sectionName={sectionName} pendingLine={pendingLine} />
          </RowGroup>
        );
      })}
      <WrappingRow>
        <Chip label={strings.editor.addSection} aria-label={listStrings.addSection} onPress={addSection} />
        <PasteListButton kind={kind} />
      </WrappingRow>
    </Section>
  );
}
