import capitalize from 'lodash/capitalize';
import partition from 'lodash/partition';

import type { RawFields } from '@domain/recipe-text/content/assemble-recipe-content';
import { selectTagNames } from '@domain/recipe-text/content/select-tag-names';

import { type Field, parseField } from './field-lines';
import type { FieldName } from './field-patterns';

const YIELD_VERB = /^(?:serves|feeds|makes)\b/i;
const BARE_COUNT = /^~?\d+(?: ?(?:[-–—]|to) ?\d+|\+)?$/i;
const REPLY_PREFIX = /^(?:(?:re|fwd?|aw|wg): ?)+/i;

/** Returns a yield that reads well without its label, such as "Serves 4-6" for "Servings: 4-6". */
function formatYield({ name, value, text }: Field): string {
  const yieldValue = value.replace(/\.$/, '');
  const [verb] = YIELD_VERB.exec(text) ?? [];
  if (verb !== undefined) return `${capitalize(verb)} ${yieldValue}`;
  return name === 'servings' && BARE_COUNT.test(yieldValue) ? `Serves ${yieldValue}` : yieldValue;
}

/** Returns the yield of a title such as "Mousse (serves 6)". */
function findTitleYield(title: string): Field | undefined {
  const field = parseField(/\(([^()]+)\)$/.exec(title)?.[1] ?? '');
  return field?.name === 'servings' || field?.name === 'yield' ? field : undefined;
}

/**
 * Picks the first of `fields` for each value of a recipe. The others become extra fields, as written.
 * `titleLineText` is the title unless a field gives one, and has priority over an email's subject.
 */
export function selectFields(
  fields: readonly Field[],
  titleLineText: string | undefined,
): { rawFields: RawFields; tagNames: string[] } {
  const filledFields = fields.filter(({ value }) => value !== '');
  const [tagFields, unusedFields] = partition(filledFields, ({ name }) => name === 'tags');
  const { tagNames, overflowField } = selectTagNames(tagFields.flatMap(({ value }) => value.split(/[,;#]/)));

  function takeField(name: FieldName): Field | undefined {
    const index = unusedFields.findIndex((field) => field.name === name);
    return index === -1 ? undefined : unusedFields.splice(index, 1)[0];
  }

  const yieldField = takeField('servings') ?? takeField('yield') ?? findTitleYield(titleLineText ?? '');
  const selectedFields: RawFields = {
    title: takeField('title')?.value ?? titleLineText ?? takeField('subject')?.value.replace(REPLY_PREFIX, ''),
    description: takeField('description')?.value,
    source: (takeField('source') ?? takeField('author'))?.value,
    yieldText: yieldField && formatYield(yieldField),
    prepTime: takeField('prepTime')?.value,
    cookTime: takeField('cookTime')?.value,
    totalTime: takeField('totalTime')?.value,
  };
  const extraFields = [{ label: '', text: unusedFields.map(({ text }) => text).join('\n') }, overflowField];
  return { rawFields: { ...selectedFields, extraFields }, tagNames };
}
