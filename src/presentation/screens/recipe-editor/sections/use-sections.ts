import type { Sections } from '@application/editor/form/form-sections';
import type { FormSection } from '@domain/drafts/recipe-draft';

import { useEditor } from '../form/editor-context';
import type { ListKind } from '../form/list-kinds';

interface SectionsAccess<Row> {
  readonly getSections: () => Sections<Row>;
  readonly updateSections: (update: (sections: Sections<Row>) => Sections<Row>) => void;
  readonly updateSection: (sectionId: string, update: (section: FormSection<Row>) => FormSection<Row>) => void;
}

/** Reads and changes one of the form's two lists, from event handlers. It does not subscribe to the form. */
export function useSections<Row>(kind: ListKind<Row>): SectionsAccess<Row> {
  const { getForm, updateForm } = useEditor();

  function updateSections(update: (sections: Sections<Row>) => Sections<Row>): void {
    updateForm((form) => kind.setSections(form, update(kind.getSections(form))));
  }

  return {
    getSections: () => kind.getSections(getForm()),
    updateSections,
    updateSection: (sectionId, update) =>
      updateSections((sections) => sections.map((section) => (section.id === sectionId ? update(section) : section))),
  };
}
