import union from 'lodash/union';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { fillForm } from '@domain/drafts/recipe-to-form';
import { parseRecipeText } from '@domain/recipe-text/parse-recipe-text';
import { Button } from '@presentation/components/controls/button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { SIZES } from '@presentation/theme/tokens';

import { getRowCountError, submitWithinLimits } from './paste-limits';
import { PasteSheet } from './paste-sheet';
import { useEditor } from '../form/editor-context';
import { RECIPE_OWNER_ID } from '../form/recipe-form-schema';

/** Fills the form from pasted text, or at once from `sharedText`, which another app has sent. */
export function PasteRecipeButton({ sharedText }: { readonly sharedText: string | undefined }): ReactNode {
  const { tagStore, generateId, reportError } = useServices();
  const { session, clearErrors } = useEditor();
  const { openSheet, showUndoToast } = useOverlays();

  async function addTags(tagNames: readonly string[]): Promise<void> {
    const tags = await tagStore.getState().findOrCreateTags(tagNames);
    const tagIds = tags.map((tag) => tag.id);
    session.updateForm((form) => ({ ...form, tagIds: union(form.tagIds, tagIds) }));
  }

  function fillFromText(text: string): string | undefined {
    const result = parseRecipeText(text);
    if (result.kind !== 'recipe') return result.kind === 'link' ? strings.editor.linkOnly : strings.editor.notRecipe;

    const previousForm = session.getForm();
    const form = fillForm(previousForm, result.content, generateId);
    const rowCountError = getRowCountError(form);
    if (rowCountError !== undefined) return rowCountError;

    session.updateForm(() => form);
    clearErrors(RECIPE_OWNER_ID, Object.keys(form));
    if (result.tagNames.length > 0) addTags(result.tagNames).catch(reportError);
    showUndoToast(strings.editor.formFilled, () => session.updateForm(() => previousForm));
    return undefined;
  }

  function openPasteSheet(initialText?: string, initialError?: string): void {
    openSheet(
      <PasteSheet
        title={strings.editor.pasteRecipe}
        help={strings.editor.pasteRecipeHelp}
        submitLabel={strings.editor.fillForm}
        initialText={initialText}
        initialError={initialError}
        onSubmit={fillFromText}
      />,
    );
  }

  const receiveText = useEffectEvent((text: string) => {
    const error = submitWithinLimits(text, fillFromText);
    if (error !== undefined) openPasteSheet(text, error);
  });

  useEffect(() => {
    if (sharedText !== undefined) receiveText(sharedText);
  }, [sharedText]);

  return (
    <Button
      variant="secondary"
      icon="clipboard-outline"
      label={strings.editor.pasteRecipe}
      onPress={() => openPasteSheet()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: SIZES.touchTarget } });
