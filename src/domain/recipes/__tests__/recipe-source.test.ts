import { findWebAddress } from '../recipe-source';

it.each([
  ['Https://example.com/Dal', 'https://example.com/Dal'],
  ['(https://example.com/Dal_(food))', 'https://example.com/Dal_(food)'],
  ['From example.com.', 'https://example.com'],
  ['example.co.uk/dal', 'https://example.co.uk/dal'],
  ['gran@example.com', null],
  ['recipes.pdf', null],
  ['https://example.com/soup?id=1', 'https://example.com/soup?id=1'],
  ['Soup Weekly (http://example.com/soup).', 'http://example.com/soup'],
  ['www.example.com/soup', 'https://www.example.com/soup'],
  ['The Soup Book, p.12', null],
  ['tel:123456', null],
])('finds in "%s" the address %s', (source, expectedAddress) => {
  expect(findWebAddress(source)).toBe(expectedAddress);
});
