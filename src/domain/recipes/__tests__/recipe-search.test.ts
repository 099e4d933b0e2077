import { parseSearchTerms } from '../recipe-search';

it.each([
  ['', []],
  [' \t\n', []],
  ['Crème  BRÛLÉE', ['creme', 'brulee']],
  ['pie\u00a0PIE', ['pie']],
  ['pi\u0000e \u0000 tart', ['pie', 'tart']],
])('parses %j as the terms %j', (searchText, expected) => {
  expect(parseSearchTerms(searchText)).toEqual(expected);
});
