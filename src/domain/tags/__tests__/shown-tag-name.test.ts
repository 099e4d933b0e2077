import { buildBuiltInTag, type BuiltInTagNames, getShownTagName } from '../tag';

const GERMAN_NAMES = { meat: 'Fleisch' } as BuiltInTagNames;

it('names a built-in tag by its key', () => {
  expect(getShownTagName(buildBuiltInTag('id', 'meat'), GERMAN_NAMES)).toBe('Fleisch');
});

it('keeps the name of a custom tag', () => {
  expect(getShownTagName({ id: 'id', name: 'Picnic', builtIn: false }, GERMAN_NAMES)).toBe('Picnic');
});
