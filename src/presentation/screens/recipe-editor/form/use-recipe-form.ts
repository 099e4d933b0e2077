import { useFormik } from 'formik';
import omit from 'lodash/omit';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { EditorSession } from '@application/drafts/editor-session';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { splitTypedLines } from '@domain/drafts/split-typed-lines';
import { useServices } from '@presentation/hooks/use-services';

import type { Editor } from './editor-context';
import { findNextField, listFormFields } from './field-order';
import { createFocusStore } from './focus-store';
import { type FormErrors, validateRecipeForm } from './recipe-form-schema';

interface RecipeFormModel {
  readonly editor: Editor;
  readonly form: RecipeForm;
  readonly errors: FormErrors;
  readonly isAddingPhotos: boolean;
  readonly isSaving: boolean;
  readonly submitForm: () => void;
}

/** Changes go through `session`, which applies them in order and stores the draft. Formik renders and validates them. */
export function useRecipeForm(session: EditorSession, onSaved: () => void): RecipeFormModel {
  const { generateId, reportError } = useServices();
  const [initialValues] = useState(session.getForm);
  const [focusStore] = useState(createFocusStore);
  const [pendingPickCount, setPendingPickCount] = useState(0);

  function validateOnSubmit(): FormErrors {
    const form = session.getForm();
    const errors = validateRecipeForm(form);
    const firstField = listFormFields(form).find(({ ownerId, name }) => errors[ownerId]?.[name] !== undefined);
    if (firstField !== undefined) {
      // The scroll view follows the focus.
      focusStore.setState({ requestedField: firstField });
      AccessibilityInfo.announceForAccessibility(errors[firstField.ownerId]?.[firstField.name] ?? '');
    }
    return errors;
  }

  const { values, errors, isSubmitting, setValues, setFormikState, submitForm } = useFormik<RecipeForm>({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    validate: validateOnSubmit,
    onSubmit: () => {
      Keyboard.dismiss();
      return session.saveRecipe().then(onSaved);
    },
  });

  useEffect(() => session.attachEditor((form) => void setValues(form)), [session, setValues]);

  const [editor] = useState<Editor>({
    session,
    focusStore,
    pickPhotos: (source, target) => {
      setPendingPickCount((count) => count + 1);
      return session.pickPhotos(source, target).finally(() => setPendingPickCount((count) => count - 1));
    },
    focusField: (field) => focusStore.setState({ requestedField: field }),
    focusNextField: (field) => focusStore.setState({ requestedField: findNextField(session.getForm(), field) ?? null }),
    clearErrors: (ownerId, fieldNames) =>
      setFormikState((state) => {
        const ownerErrors = (state.errors as FormErrors)[ownerId];
        if (ownerErrors === undefined) return state;
        return { ...state, errors: { ...state.errors, [ownerId]: omit(ownerErrors, fieldNames) } };
      }),
  });

  return {
    editor,
    form: values,
    errors: errors as FormErrors,
    isAddingPhotos: pendingPickCount > 0,
    isSaving: isSubmitting,
    submitForm() {
      // Save can be tapped while a name field still has the focus, before its blur has split the line.
      session.updateForm((form) => splitTypedLines(form, generateId));
      submitForm().catch(reportError);
    },
  };
}
