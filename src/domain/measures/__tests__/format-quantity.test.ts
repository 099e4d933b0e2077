import { formatQuantity, formatQuantityField, formatQuantityRange } from '../format-quantity';
import { UNITS } from '../unit';

describe('formatQuantity', () => {
  it.each([
    [300, '300'],
    [0.5, '½'],
    [0.33, '⅓'],
    [2 / 3, '⅔'],
    [0.125, '⅛'],
    [1.5, '1½'],
    [2.75, '2¾'],
    [0.1 + 0.2, '0.3'],
    [1.4286, '1.43'],
    [0.999, '1'],
  ])('shows %d as "%s"', (quantity, expected) => {
    expect(formatQuantity(quantity)).toBe(expected);
  });

  it.each([
    [0.125 / 99, '0.0013'],
    [0.005, '0.005'],
    [0.0001 / 99, '0.000001'],
  ])('shows the small amount %d as "%s" instead of 0', (quantity, expected) => {
    expect(formatQuantity(quantity)).toBe(expected);
  });
});

describe('formatQuantityRange', () => {
  it('joins both ends with an en dash', () => {
    expect(formatQuantityRange({ quantity: 2, quantityMax: 3.5 })).toBe('2–3½');
  });
});

describe('formatQuantityField', () => {
  it.each([
    [1 / 6, 'cup', '1/6'],
    [3 / 8, 'cup', '3/8'],
    [1 + 3 / 8, 'cup', '1 3/8'],
    [1 + 1 / 16, 'tsp', '1 1/16'],
    [2 / 5, 'cup', '2/5'],
    [1 / 12, 'tsp', '1/12'],
    [2 / 7, 'cup', '2/7'],
    [0.005, 'kg', '0.005'],
    [0.125, 'kg', '0.125'],
    [0.33, 'l', '0.33'],
  ] as const)('writes %d %s as "%s"', (quantity, unitKey, expected) => {
    expect(formatQuantityField({ quantity, quantityMax: null }, UNITS[unitKey])).toBe(expected);
  });
});
