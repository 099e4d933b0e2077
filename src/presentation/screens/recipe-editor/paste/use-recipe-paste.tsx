import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import {
  fillForm,
  hasReplaceableEdits,
  mergeRefilledForm,
  type PastedRecipe,
} from '@application/editor/paste/fill-form';
import type { Paste, RecipeForm } from '@domain/drafts/recipe-draft';
import type { DocumentLine } from '@domain/parsing/document/lines/text-line';
import { buildTextRecipe } from '@domain/recipes/text/build-text-recipe';
import { type ParsedText, parseRecipeText } from '@domain/recipes/text/parse-recipe-text';
import { BrowserStepsSheet } from '@presentation/components/import/browser-steps-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { type StackRoutes, useStackNavigation } from '@presentation/navigation/routes';

import { CollectionSheet } from './collection-sheet';
import { catchLimitError, submitWithinLimits } from './paste-limits';
import { PasteSheet } from './paste-sheet';
import { useEditor } from '../form/editor-context';
import { getRowCountError } from '../form/recipe-form-schema';

interface RecipePasteModel {
  readonly lastPaste: Paste | undefined;
  readonly openPasteSheet: () => void;
  readonly openLineSorter: (paste: Paste, form: RecipeForm) => void;
  readonly undoPaste: (paste: Paste) => void;
}

/** Fills the form from pasted text or from `sharedText`, and again whenever `sortedLines` arrive. */
export function useRecipePaste({ sharedText, sortedLines }: StackRoutes['RecipeEditor']): RecipePasteModel {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const { generateId, importStore } = useServices();
  const storedTags = useShownTags().tags;
  const { pasteStore, getForm, updateForm, splitLines } = useEditor();
  const { openSheet, showToast } = useOverlays();
  const lastPaste = useStore(pasteStore, (state) => state.lastPaste);
  const setLastPaste = (paste: Paste | undefined): void => pasteStore.setState({ lastPaste: paste });

  function createPaste(previousForm: RecipeForm, recipe: PastedRecipe): Paste {
    const context = { fieldLabels: strings.editor.fields, storedTags, generateId, decimalMark: strings.decimalMark };
    return { lines: recipe.lines, previousForm, filledForm: fillForm(previousForm, recipe, context) };
  }

  function openLineSorter({ lines, filledForm }: Paste, form: RecipeForm): void {
    navigation.navigate('SortLines', {
      origin: 'RecipeEditor',
      lines,
      hasLaterEdits: hasReplaceableEdits(form, filledForm),
    });
  }

  function undoPaste({ previousForm }: Paste): void {
    updateForm(() => previousForm);
    setLastPaste(undefined);
  }

  function fillFromRecipe(recipe: ParsedText): string | undefined {
    const paste = createPaste(getForm(), recipe);
    const rowCountError = getRowCountError(paste.filledForm, strings);
    if (rowCountError !== undefined) return rowCountError;
    updateForm(() => paste.filledForm);
    setLastPaste(paste);
    if (recipe.needsReview) openLineSorter(paste, paste.filledForm);
    return undefined;
  }

  function offerImport(text: string, recipe: ParsedText): void {
    function fillAsOneRecipe(): void {
      const error = catchLimitError(() => fillFromRecipe(recipe), strings);
      if (error !== undefined) openPasteSheet(text, error);
    }

    const importText = (): void => void importStore.getState().openText(text);
    openSheet(<CollectionSheet recipeCount={recipe.recipeCount} onImport={importText} onFillForm={fillAsOneRecipe} />);
  }

  function fillFromText(text: string): string | undefined {
    const result = parseRecipeText(text, strings.recipeLabels);
    if (result.kind === 'link') openSheet(<BrowserStepsSheet isLinkShared />);
    else if (result.recipeCount > 1) offerImport(text, result);
    else return fillFromRecipe(result);
    return undefined;
  }

  function refillFromLines({ previousForm, filledForm }: Paste, lines: readonly DocumentLine[]): string | undefined {
    const paste = createPaste(previousForm, { ...buildTextRecipe(lines, strings.recipeLabels), lines });
    const rowCountError = getRowCountError(paste.filledForm, strings);
    if (rowCountError !== undefined) return rowCountError;
    updateForm((form) => mergeRefilledForm(form, filledForm, paste.filledForm));
    setLastPaste({ ...paste, filledForm: mergeRefilledForm(filledForm, filledForm, paste.filledForm) });
    return undefined;
  }

  function openPasteSheet(initialText?: string, initialError?: string): void {
    splitLines();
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
    const error = submitWithinLimits(text, fillFromText, strings);
    if (error !== undefined) openPasteSheet(text, error);
  });

  const receiveLines = useEffectEvent((lines: readonly DocumentLine[]) => {
    if (lastPaste === undefined) return;
    const error = catchLimitError(() => refillFromLines(lastPaste, lines), strings);
    if (error === undefined) return;
    // The roles are kept, so that the cook can correct them.
    setLastPaste({ ...lastPaste, lines });
    showToast(error);
  });

  useEffect(() => {
    if (sharedText !== undefined) receiveText(sharedText);
  }, [sharedText]);

  useEffect(() => {
    if (sortedLines !== undefined) receiveLines(sortedLines);
  }, [sortedLines]);

  return { lastPaste, openPasteSheet: () => openPasteSheet(), openLineSorter, undoPaste };
}
