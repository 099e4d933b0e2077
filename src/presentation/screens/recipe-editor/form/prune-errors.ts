import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';

import type { RecipeForm } from '@domain/drafts/recipe-draft';

import { type FieldAddress, isSameField, listFormFields } from './field-order';
import type { FormErrors } from './recipe-form-schema';

/** Drops the errors of the fields that changed since `previousForm`, and of rows that are empty or deleted. */
export function pruneErrors(errors: FormErrors, previousForm: RecipeForm, form: RecipeForm): FormErrors {
  if (isEmpty(errors)) return errors;
  const previousFields = listFormFields(previousForm);
  const fields = listFormFields(form);

  function isErrorStale(address: FieldAddress): boolean {
    const field = fields.find((entry) => isSameField(entry, address));
    const previousField = previousFields.find((entry) => isSameField(entry, address));
    return field?.isInEmptyRow === true || field?.value !== previousField?.value;
  }

  const prunedErrors = mapValues(errors, (fieldErrors = {}, ownerId) => {
    const staleNames = Object.keys(fieldErrors).filter((name) => isErrorStale({ ownerId, name }));
    // An unchanged owner keeps its object, so that its row does not render.
    return staleNames.length === 0 ? fieldErrors : omit(fieldErrors, staleNames);
  });
  return omitBy(prunedErrors, isEmpty);
}
