import capitalize from 'lodash/capitalize';
import dropWhile from 'lodash/dropWhile';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import type { Field, FieldName } from '@domain/parsing/document/lines/fields';
import { isTimeUnit } from '@domain/parsing/document/lines/line-wording';
import { isPhrase, listWords } from '@domain/parsing/document/lines/phrases';

import type { RawFields } from '../content/assemble-recipe-content';
import { selectTagNames } from '../content/select-tag-names';

/** A number, a word, and a second word, which is group 2. */
const WORD_PAIR_AFTER_NUMBER = /(\d ?[^\s\d]{1,12}) ([^\s\d]{1,12})(?= |$)/g;

/** Returns a yield that reads well on its own: "Makes 12" and "Servings 4-6" keep their labels. */
function formatYield({ name, value, text }: Field): string {
  const yieldValue = value.replace(/\.$/, '');
  const labelWords = listWords(text.replace(value, ''));
  const isBareCount = name === 'servings' && /[\d+]$/.test(yieldValue);
  const keepsLabel = isPhrase(labelWords, 'yieldVerbs') || (isBareCount && isPhrase(labelWords, 'servingNouns'));
  return keepsLabel ? `${capitalize(labelWords[0]?.text)} ${yieldValue}` : yieldValue;
}

/** Recipe cards repeat each unit for screen readers, which is copied as "1 hour hr 10 minutes mins". */
function formatTime(field: Field | undefined): string | undefined {
  return field?.value.replace(WORD_PAIR_AFTER_NUMBER, (match, term: string, word: string) =>
    listWords(word).some(isTimeUnit) ? term : match,
  );
}

/** Removes "Re:", "Fwd:" and their like. */
function formatSubject(field: Field | undefined): string | undefined {
  const parts = dropWhile(field?.value.split(':'), (part) => isPhrase(listWords(part), 'replyPrefixes'));
  return parts.join(':').trim() || undefined;
}

/**
 * Picks the first of `fields` for each value of a recipe. The others become extra fields, as written.
 * `titleText` has priority over a field's title, and that over an email's subject.
 */
export function selectFields(
  fields: readonly Field[],
  titleText: string | undefined,
): { rawFields: RawFields; tagNames: string[] } {
  const filledFields = uniqBy(fields, 'text').filter(({ value }) => value !== '');
  const [tagFields, unusedFields] = partition(filledFields, ({ name }) => name === 'tags');
  const { tagNames, overflowField } = selectTagNames(tagFields.flatMap(({ value }) => value.split(/[,;#]/)));

  function takeField(name: FieldName): Field | undefined {
    const index = unusedFields.findIndex((field) => field.name === name);
    return index === -1 ? undefined : unusedFields.splice(index, 1)[0];
  }

  const yieldField = takeField('servings') ?? takeField('yield');
  const hasOneWaitingTime = unusedFields.filter(({ name }) => name === 'otherTime').length === 1;
  const selectedFields: RawFields = {
    title: titleText ?? takeField('title')?.value ?? formatSubject(takeField('subject')),
    source: (takeField('source') ?? takeField('author'))?.value,
    yieldText: yieldField && formatYield(yieldField),
    prepTime: formatTime(takeField('prepTime')),
    cookTime: formatTime(takeField('cookTime')),
    waitingTime: hasOneWaitingTime ? formatTime(takeField('otherTime')) : undefined,
    totalTime: formatTime(takeField('totalTime')),
  };
  const extraFields = [{ label: null, text: unusedFields.map(({ text }) => text).join('\n') }, overflowField];
  return { rawFields: { ...selectedFields, extraFields }, tagNames };
}
