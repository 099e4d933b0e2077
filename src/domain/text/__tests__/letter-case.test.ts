import { formatIdentifier } from '../letter-case';

it.each([
  ['saturatedFat', 'Saturated fat'],
  ['saturated_fat', 'Saturated fat'],
  ['FODMAPFree', 'Fodmap free'],
  ['omega3', 'Omega 3'],
  ['Eiweiß', 'Eiweiß'],
])('formats the identifier %s as "%s"', (identifier, expectedText) => {
  expect(formatIdentifier(identifier)).toBe(expectedText);
});
