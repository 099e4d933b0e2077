import { findAmountGroups } from '../find-amounts';
import { createTokenLine } from '../token-line';

describe('findAmountGroups', () => {
  it.each([
    ['Add 200 g. Stir in 1 tbsp. oil', ['200 g', '1 tbsp.']],
    ['use 2 cups (8½ oz, 240 g) flour', ['2 cups (8½ oz, 240 g)']],
    ['900g-1kg/2lb-2lb 4oz beef', ['900g-1kg/2lb-2lb 4oz']],
    ['2x400g tins', ['2', '400g']],
    ['three pounds’ worth', ['three pounds’']],
    ['vitamin B12, omega-3 and quince', []],
  ])('finds the amounts of "%s"', (text, expected) => {
    const groups = findAmountGroups(createTokenLine(text, 'en'));
    expect(groups.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});
