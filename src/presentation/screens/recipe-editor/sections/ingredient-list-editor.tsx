import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Sections } from '@application/editor/form/form-sections';
import type { IngredientRow } from '@domain/drafts/recipe-draft';

import { computeColumnLayout, getUnitColumnLength } from './column-layout';
import { ColumnLayoutContext, IngredientRowEditor } from './ingredient-row-editor';
import { IngredientLineField } from './section-footers';
import { SectionListEditor } from './section-list-editor';
import { INGREDIENT_LIST } from '../form/list-kinds';
import type { FormErrors } from '../form/recipe-form-schema';

interface Props {
  readonly sections: Sections<IngredientRow>;
  readonly errors: FormErrors;
}

export function IngredientListEditor({ sections, errors }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const unitLength = getUnitColumnLength(sections.flatMap(({ rows }) => rows.map(({ unit }) => unit)));
  const layout = useMemo(() => computeColumnLayout(unitLength, width, fontScale), [unitLength, width, fontScale]);

  return (
    <ColumnLayoutContext value={layout}>
      <SectionListEditor
        kind={INGREDIENT_LIST}
        sections={sections}
        errors={errors}
        RowEditor={IngredientRowEditor}
        SectionFooter={IngredientLineField}
      />
    </ColumnLayoutContext>
  );
}
