import { useFormik } from 'formik';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { EditorSession, FormAccess } from '@application/editor/editor-session';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { createEditor } from './create-editor';
import type { Editor } from './editor-context';
import { listFormFields } from './field-order';
import { pruneErrors } from './prune-errors';
import { type FormErrors, getRowCountError, validateRecipeForm } from './recipe-form-schema';

interface RecipeFormModel {
  readonly editor: Editor;
  readonly form: RecipeForm;
  readonly errors: FormErrors;
  readonly isSaving: boolean;
  /** Saves the recipe and calls `onSaved`, or shows the form's errors. */
  readonly submitForm: (onSaved: () => void) => void;
}

/** Both functions stay valid across renders. */
function useFormAccess({ values, setFormikState }: ReturnType<typeof useFormik<RecipeForm>>): FormAccess {
  const valuesRef = useRef(values);
  useLayoutEffect(() => {
    valuesRef.current = values;
  }, [values]);

  return {
    getForm: useCallback(() => valuesRef.current, []),
    // Formik's setValues passes its callback the values of the last render, which would lose one of two updates.
    updateForm: (update) =>
      setFormikState((state) => {
        const form = update(state.values);
        if (form === state.values) return state;
        return { ...state, values: form, errors: pruneErrors(state.errors as FormErrors, state.values, form) };
      }),
  };
}

/** Formik owns the form's values and errors. `session` reads them to store the draft. */
export function useRecipeForm(session: EditorSession): RecipeFormModel {
  const strings = useStrings();
  const { generateId } = useServices();
  const { showToast } = useOverlays();
  const [submitRequest, setSubmitRequest] = useState<{ readonly onSaved: () => void } | null>(null);

  const formik = useFormik<RecipeForm>({
    initialValues: session.initialForm,
    validateOnChange: false,
    validateOnBlur: false,
    validate: (form) => validateRecipeForm(form, strings),
    onSubmit: (form) => {
      Keyboard.dismiss();
      return session.saveRecipe(form).then(() => true);
    },
  });
  const formAccess = useFormAccess(formik);
  const [editor] = useState(() => createEditor(formAccess, session, generateId, strings.decimalMark));

  function focusFirstError(errors: FormErrors): void {
    const field = listFormFields(editor.getForm()).find(({ ownerId, name }) => errors[ownerId]?.[name] !== undefined);
    if (field === undefined) return;
    // The scroll view follows the focus.
    editor.focusField(field);
    AccessibilityInfo.announceForAccessibility(errors[field.ownerId]?.[field.name] ?? '');
  }

  const submitRenderedForm = useEffectEvent(
    useExclusiveAction(async (onSaved: () => void) => {
      const rowCountError = getRowCountError(formik.values, strings);
      if (rowCountError !== undefined) return showToast(rowCountError);
      // Formik resolves to the result of onSubmit, which it skips for an invalid form.
      if ((await formik.submitForm()) === true) onSaved();
      else focusFirstError((await formik.validateForm()) as FormErrors);
    }),
  );

  useEffect(() => session.attachForm(editor), [session, editor]);
  useEffect(() => session.scheduleDraft(), [session, formik.values]);
  // Formik submits the values of the last render, so the submission waits for the render of the split lines.
  useEffect(() => {
    if (submitRequest !== null) submitRenderedForm(submitRequest.onSaved);
  }, [submitRequest]);

  return {
    editor,
    form: formik.values,
    errors: formik.errors as FormErrors,
    isSaving: formik.isSubmitting,
    submitForm(onSaved) {
      editor.splitLines();
      setSubmitRequest({ onSaved });
    },
  };
}
