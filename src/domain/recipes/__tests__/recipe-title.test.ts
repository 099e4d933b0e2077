import { appendTitleSuffix } from '../recipe-title';

it.each([
  ['a short title', 'Soup', 'Soup (copy)'],
  ['a title that just fits', 'a'.repeat(113), `${'a'.repeat(113)} (copy)`],
  ['a title at the limit', 'a'.repeat(120), `${'a'.repeat(113)} (copy)`],
  ['a title with a surrogate pair at the limit', '🍅'.repeat(60), `${'🍅'.repeat(56)} (copy)`],
])('keeps the suffix and at most 120 characters for %s', (_name, title, expected) => {
  expect(appendTitleSuffix(title, ' (copy)')).toBe(expected);
});
