import { countRows, type Identified, insertRow, type Sections } from '@domain/drafts/form-sections';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import type { ListKind } from './list-kinds';
import { useEditor } from '../form/editor-context';

interface SectionsAccess<Row> {
  readonly getSections: () => Sections<Row>;
  readonly updateSections: (update: (sections: Sections<Row>) => Sections<Row>) => void;
  /** Adds an empty row to the end of a section, and focuses it. */
  readonly appendRow: (sectionIndex: number) => void;
}

/** Reads and changes one of the form's two lists, from event handlers. It does not subscribe to the form. */
export function useSections<Row extends Identified>(kind: ListKind<Row>): SectionsAccess<Row> {
  const { generateId } = useServices();
  const { session, focusField } = useEditor();
  const { showToast } = useOverlays();

  const getSections = (): Sections<Row> => kind.getSections(session.getForm());

  function updateSections(update: (sections: Sections<Row>) => Sections<Row>): void {
    session.updateForm((form) => kind.setSections(form, update(kind.getSections(form))));
  }

  function appendRow(sectionIndex: number): void {
    if (countRows(getSections()) >= RECIPE_LIMITS.rowCount) {
      showToast(strings.validation.formatMaxRows(RECIPE_LIMITS.rowCount));
      return;
    }
    const row = kind.createRow(generateId());
    updateSections((sections) => insertRow(sections, { sectionIndex, rowIndex: Infinity }, row));
    focusField({ ownerId: row.id, name: kind.firstFieldName });
  }

  return { getSections, updateSections, appendRow };
}
