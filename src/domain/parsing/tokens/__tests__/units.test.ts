import { suggestUnits } from '../suggest-units';
import { findUnit, inflectUnit } from '../unit-text';

describe('findUnit', () => {
  it.each([
    ['Tablespoons', 'tbsp'],
    ['T', 'tbsp'],
    ['t', 'tsp'],
    ['fl. oz.', 'fl oz'],
    ['tins', 'can'],
    ['green', undefined],
  ])('gives "%s" the key %s', (spelling, expected) => {
    expect(findUnit(spelling)?.key).toBe(expected);
  });
});

describe('inflectUnit', () => {
  it.each([
    ['cup', 2, 'cups'],
    ['Cups', 0.5, 'Cup'],
    ['heaped teaspoon', 3, 'heaped teaspoons'],
    ['g', 2, 'g'],
    ['thimble', 2, 'thimble'],
    ['× 6-ounce', 4, '× 6-ounce'],
    ['× 6-ounce can', 4, '× 6-ounce cans'],
  ])('writes "%s" after %d as "%s"', (unit, quantity, expected) => {
    expect(inflectUnit(unit, quantity)).toBe(expected);
  });
});

describe('suggestUnits', () => {
  it.each([
    ['T', ['tsp', 'tbsp']],
    ['ounc', ['oz']],
    ['pinch', ['Prise']],
    ['zzz', []],
  ])('completes "%s"', (typedText, expected) => {
    expect(suggestUnits(typedText, ['g', 'tsp', 'tbsp', 'oz', 'Prise'])).toEqual(expected);
  });
});
