import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Sections } from '@application/editor/form/form-sections';
import type { IngredientRow } from '@domain/drafts/recipe-draft';

import { computeUnitColumnWidth } from './column-widths';
import { IngredientRowEditor, UnitColumnWidthContext } from './ingredient-row-editor';
import { IngredientLineField } from './section-footers';
import { SectionListEditor } from './section-list-editor';
import { INGREDIENT_LIST } from '../form/list-kinds';
import type { FormErrors } from '../form/recipe-form-schema';

interface Props {
  readonly sections: Sections<IngredientRow>;
  readonly errors: FormErrors;
}

export function IngredientListEditor({ sections, errors }: Props): ReactNode {
  const rows = sections.flatMap((section) => section.rows);
  const unitColumnWidth = computeUnitColumnWidth(rows, useWindowDimensions());

  return (
    <UnitColumnWidthContext value={unitColumnWidth}>
      <SectionListEditor
        kind={INGREDIENT_LIST}
        sections={sections}
        errors={errors}
        RowEditor={IngredientRowEditor}
        SectionFooter={IngredientLineField}
      />
    </UnitColumnWidthContext>
  );
}
