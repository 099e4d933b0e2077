import attempt from 'lodash/attempt';
import cloneDeep from 'lodash/cloneDeep';
import isObject from 'lodash/isObject';
import set from 'lodash/set';

import { UnreadableFileError } from '@domain/errors/errors';
import { readManifest } from '@test/builders/archive-builders';
import { getFixtureUri } from '@test/frozen-formats/fixture-files';

import { parseRecipe } from '../parse-recipe';

function getJsonType(value: unknown): string {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns every nested field and array item of `parent` that is not null. */
function listFields(parent: unknown, parentPath: string[] = []): { path: string[]; value: unknown }[] {
  return Object.entries(isObject(parent) ? parent : {}).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return value === null ? [] : [{ path, value }, ...listFields(value, path)];
  });
}

it.each([['1'], [1], [true], [[]], [{}]])('refuses %j in every field of another type', async (invalidValue) => {
  const { recipes } = await readManifest(getFixtureUri(2, 'backup.zip'));
  const fields = listFields(recipes).filter(({ value }) => getJsonType(value) !== getJsonType(invalidValue));

  const acceptedFields = fields.filter(({ path }) => {
    const result = attempt(() => set(cloneDeep(recipes), path, invalidValue).map(parseRecipe));
    return !(result instanceof UnreadableFileError);
  });

  expect(fields.length).toBeGreaterThan(100);
  expect(acceptedFields).toEqual([]);
});
