import * as fc from 'fast-check';
import set from 'lodash/set';

import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { assertValidRecipe } from '@domain/validation/record-assertions';
import { buildRecipe } from '@test/builders/recipe-builders';

import { FORMAT_SAMPLES } from './format-samples';
import { readResults } from './read-test-file';

const RUN_OPTIONS = { seed: 1, numRuns: 150 };

const FRAGMENT = fc.oneof(
  fc.constantFrom(
    ...'" , ; | { } [ ] < > @ # ~ % \\ = & -- [- --- >> <li> <div> ![]( @a{ 1/0 1e999 -1 null'.split(' '),
  ),
  fc.constantFrom('\n', '\r', '\t', ' ', '\u0000'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const EDIT = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(10),
  fragment: FRAGMENT,
  repeatCount: fc.constantFrom(1, 1, 1, 2, 300),
});

const EXTRA_KEYS = 'rating nutrition notes tags settings assets servings recipe_servings pictures steps.0.time'.split(
  ' ',
);

/** Returns true if `text` is refused with a typed error, or each of its recipes can be stored. Throws otherwise. */
async function isHandled(text: string, fileName: string) {
  const results = await readResults(text, fileName).catch((error) => {
    if (error instanceof UnreadableFileError || error instanceof LimitExceededError) return [];
    throw error;
  });
  for (const result of results) {
    if (result.kind === 'skipped') continue;
    const { content, rating, foreignId } = result;
    const stepSections = content.stepSections.map(({ title, steps }) => ({
      title,
      steps: steps.map((step) => ({ ...step, photos: [] })),
    }));
    assertValidRecipe({ ...buildRecipe({}), ...content, rating, foreignId }, [
      ...content.ingredientSections,
      ...stepSections,
    ]);
  }
  return true;
}

function listPaths(json: unknown): string[] {
  if (typeof json !== 'object' || json === null) return [];
  return Object.entries(json).flatMap(([key, value]) => [key, ...listPaths(value).map((path) => `${key}.${path}`)]);
}

it.each(FORMAT_SAMPLES)(
  '%s with random edits gives valid recipes or a typed error',
  async (_format, fileName, sample) => {
    await fc.assert(
      fc.asyncProperty(fc.array(EDIT, { minLength: 1, maxLength: 4 }), async (edits) => {
        const editedText = edits.reduce((text, { offset, deleteCount, fragment, repeatCount }) => {
          const index = offset % (text.length + 1);
          return text.slice(0, index) + fragment.repeat(repeatCount) + text.slice(index + deleteCount);
        }, sample);
        expect(await isHandled(editedText, fileName)).toBe(true);
      }),
      RUN_OPTIONS,
    );
  },
);

it.each(FORMAT_SAMPLES.filter(([, , text]) => /^[[{]/.test(text)))(
  '%s with any JSON value in any field gives valid recipes or a typed error',
  async (_format, fileName, sample) => {
    const paths = fc.constantFrom(...listPaths(JSON.parse(sample)), ...EXTRA_KEYS);
    await fc.assert(
      fc.asyncProperty(paths, fc.jsonValue(), async (path, value) => {
        expect(await isHandled(JSON.stringify(set(JSON.parse(sample), path, value)), fileName)).toBe(true);
      }),
      RUN_OPTIONS,
    );
  },
);
