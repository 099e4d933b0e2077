import capitalize from 'lodash/capitalize';
import sortBy from 'lodash/sortBy';

import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import { parseDurationField } from '@domain/parsing/step-text/parse-duration';
import { formatLabelledText } from '@domain/recipes/content/recipe-labels';
import { splitLines } from '@domain/text/split-lines';

import type { ForeignFields } from './build-foreign-recipe';
import type { FieldLabel, LabelledFieldName } from './field-labels';
import { splitIngredientCell, splitStepCell } from './list-cells';
import { type ImageFiles, isImagePath, isLocalImagePath } from '../containers/image-files';

export interface LabelledValue {
  readonly label: FieldLabel;
  readonly text: string;
}

/** The fields that take the values of any number of labels. */
const LIST_FIELD_NAMES: readonly LabelledFieldName[] = ['ingredients', 'steps', 'notes', 'tags', 'image'];

const MAX_TIME_LENGTH = 30;
/** A text that ends in its only number or range, such as "about 1 1/2" or "20-25". */
const UNITLESS_TIME = /^[a-z ]{0,20}[\d.,/ –-]{0,20}[\d½¼¾]$/i;
const WEB_ADDRESS = /^https?:\/\//i;
const TRUE_FLAG_VALUES = new Set('true yes y x 1 ✓ wahr ja vrai oui verdadero si sí sì vero waar'.split(' '));
/** Group 1 is a number out of five, and group 2 a row of stars. */
const RATING = /^(?:(\d(?:[.,]\d+)?)(?: ?\/ ?5| [^\d\s]+)?|([★⭐*]{1,5})☆*)$/;

function parseRating(text: string): number {
  const [, number = '0', stars] = RATING.exec(text) ?? [];
  return stars?.length ?? Number(number.replace(',', '.'));
}

function canHoldValue(fieldName: LabelledFieldName, { label, text }: LabelledValue): boolean {
  if (fieldName === 'image') return !WEB_ADDRESS.test(text) || isImagePath(text.replace(/\?.*/, ''));
  if (fieldName === 'rating') return RATING.test(text);
  if (fieldName !== 'prepTime' || !label.fieldNames.includes('steps')) return true;
  return text.length <= MAX_TIME_LENGTH && /^(?:\d|PT)/.test(text) && parseDurationField(text) !== null;
}

/** My Recipe Box does not quote a list of categories, which moves the addresses after it into later columns. */
function listCandidateFields({ label, text }: LabelledValue): readonly LabelledFieldName[] {
  const isUncertainAddress = WEB_ADDRESS.test(text) && (label.text === '' || label.fieldNames.includes('image'));
  return isUncertainAddress ? ['image', 'source'] : label.fieldNames;
}

/** A value with one possible field precedes one with several, and an address is a better source than a name. */
function sortByPriority(values: readonly LabelledValue[]): LabelledValue[] {
  return sortBy(values, [(value) => listCandidateFields(value).length, ({ text }) => !WEB_ADDRESS.test(text)]);
}

/** Gives each value to the first field that its label names and that can take it. The others are under null. */
function assignFields(values: readonly LabelledValue[]): Map<LabelledFieldName | null, LabelledValue[]> {
  const valuesByField = new Map<LabelledFieldName | null, LabelledValue[]>();
  for (const value of sortByPriority(values)) {
    const isAvailable = (name: LabelledFieldName): boolean =>
      LIST_FIELD_NAMES.includes(name) || !valuesByField.has(name);
    const fieldName = listCandidateFields(value).find((name) => isAvailable(name) && canHoldValue(name, value)) ?? null;
    const fieldValues = valuesByField.get(fieldName) ?? [];
    fieldValues.push(value);
    valuesByField.set(fieldName, fieldValues);
  }
  return valuesByField;
}

/** Reads the cells of a row, or the entries of metadata. A value without a field goes to the notes under its label. */
export async function readLabelledValues(values: readonly LabelledValue[], images: ImageFiles): Promise<ForeignFields> {
  const filledValues = values
    .map(({ label, text }) => ({ label, text: text.trim() }))
    .filter(({ text }) => text !== '');
  assertTextSize(filledValues.map(({ text }) => text).join('\n'));
  const valuesByField = assignFields(filledValues);
  const listTexts = (name: LabelledFieldName): string[] => valuesByField.get(name)?.map(({ text }) => text) ?? [];
  const getText = (name: LabelledFieldName): string => listTexts(name).join('\n\n');

  function getTime(name: LabelledFieldName): string | undefined {
    const value = valuesByField.get(name)?.[0];
    return value && (UNITLESS_TIME.test(value.text) ? `${value.text} ${value.label.timeUnit}` : value.text);
  }

  return {
    title: getText('title'),
    description: getText('description'),
    source: getText('source'),
    notes: getText('notes'),
    yieldText: getText('yieldText'),
    prepTime: getTime('prepTime'),
    cookTime: getTime('cookTime'),
    waitingTime: getTime('waitingTime'),
    totalTime: getTime('totalTime'),
    ingredientLines: splitIngredientCell(listTexts('ingredients').join('\n')),
    stepLines: splitStepCell(listTexts('steps').join('\n')),
    extraFields: valuesByField.get(null)?.map(({ label, text }) => ({
      label: null,
      text: label.text === '' ? text : formatLabelledText(capitalize(label.text), text),
    })),
    isFavourite: TRUE_FLAG_VALUES.has(getText('favourite').toLowerCase()),
    rating: parseRating(getText('rating')),
    tagNames: getText('tags').split(/[,;|\n]/),
    images: await images.readImages(listTexts('image').flatMap(splitLines).filter(isLocalImagePath)),
  };
}
