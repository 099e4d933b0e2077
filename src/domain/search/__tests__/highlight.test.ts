import { extractExcerpt, highlightText } from '../highlight';
import { parseSearchTerms } from '../search-terms';

const parseTerms = (searchText) => parseSearchTerms(searchText, { language: 'en', tags: [] });

it.each([
  ['tomatoes', '1 large tomato', '1 large [tomato]'],
  ['chick', 'Roast chicken', 'Roast [chicken]'],
  ['pea', 'Pear and pea salad', 'Pear and [pea] salad'],
  ['scallions', '2 spring onions', '2 [spring] [onions]'],
  ['creme', '1½ große Becher Crème fraîche', '1½ große Becher [Crème] fraîche'],
  ['豆腐', '麻婆豆腐', '麻婆[豆][腐]'],
  ['rice', 'Paella', 'Paella'],
])('highlights %j in %j as %j', (searchText, text, expected) => {
  const segments = highlightText(text, parseTerms(searchText));

  expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('')).toBe(expected);
});

it.each([
  ['Add the\ntomatoes.', 'Add the tomatoes.'],
  ['Fry on both sides until golden, then serve with grilled tomatoes.', '…with grilled tomatoes.'],
  ['Tomatoes go in last of all, after the stock.', 'Tomatoes go in last of all…'],
])('extracts the excerpt of %j', (text, expected) => {
  expect(extractExcerpt(text, parseTerms('tomato'), 18)).toBe(expected);
});
