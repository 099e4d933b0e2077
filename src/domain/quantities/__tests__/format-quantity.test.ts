import { formatQuantity, formatQuantityRange } from '../format-quantity';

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
    [0.125 / 99, '0.001'],
    [0.00097, '0.001'],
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
