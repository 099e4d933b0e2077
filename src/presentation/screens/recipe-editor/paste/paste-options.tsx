import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';

import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { Notice } from '@presentation/components/base/notice';
import { Chip } from '@presentation/components/controls/chip';
import { TextButton } from '@presentation/components/controls/text-button';
import { ImportOptions } from '@presentation/components/import/import-options';
import { WrappingRow } from '@presentation/components/layout/rows';
import { useStrings } from '@presentation/i18n/use-strings';
import type { StackRoutes } from '@presentation/navigation/routes';

import { useRecipePaste } from './use-recipe-paste';

interface Props {
  readonly form: RecipeForm;
  readonly isFormEmpty: boolean;
  readonly routeParams: StackRoutes['RecipeEditor'];
}

/** The ways to fill a new recipe or, after a paste, the ways to correct it. */
export function PasteOptions({ form, isFormEmpty, routeParams }: Props): ReactNode {
  const strings = useStrings();
  const { lastPaste, openPasteSheet, openLineSorter, undoPaste } = useRecipePaste(routeParams);
  if (lastPaste === undefined) return <ImportOptions isFormEmpty={isFormEmpty} onPasteRecipe={openPasteSheet} />;
  const leftOutCount = lastPaste.lines.filter(({ role }) => role === 'leftOut').length;

  return (
    <>
      <Notice
        icon="clipboard-outline"
        message={leftOutCount === 0 ? strings.editor.formFilled : strings.editor.formatPartlyFilled(leftOutCount)}
      >
        {/* Undo would also take back any later edit. */}
        {isEqual(form, lastPaste.filledForm) && (
          <TextButton label={strings.common.undo} color="warningText" onPress={() => undoPaste(lastPaste)} />
        )}
      </Notice>
      <WrappingRow>
        <Chip color="primary" label={strings.sortLines.title} onPress={() => openLineSorter(lastPaste, form)} />
        <Chip color="primary" label={strings.editor.pasteMore} onPress={openPasteSheet} />
      </WrappingRow>
    </>
  );
}
