import * as fc from 'fast-check';

import { formatQuantityField } from '@domain/measures/format-quantity';

import { parseQuantityField } from '../parse-quantity';

describe('parseQuantityField', () => {
  it.each([
    ['2', 2],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['1/2', 0.5],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['11/2', 5.5],
    [' 1\u00a01⁄2 ', 1.5],
    ['1,000', 1000],
    ['0,125', 0.125],
  ])('reads "%s" g as %d', (text, quantity) => {
    expect(parseQuantityField(text, 'g')).toEqual({ range: { quantity, quantityMax: null } });
  });

  it.each(['2-3', '2 - 3', '2–3', '2 to 3', '2 TO 3'])('reads "%s" as a range', (text) => {
    expect(parseQuantityField(text, '')).toEqual({ range: { quantity: 2, quantityMax: 3 } });
  });

  it('reads an empty field as no quantity', () => {
    expect(parseQuantityField(' ', 'g')).toEqual({ range: { quantity: null, quantityMax: null } });
  });

  it.each([
    ['1,250', 'kg'],
    ['1,250', 'L'],
    ['1.000', 'g'],
  ])('reports "%s" %s as ambiguous', (text, unit) => {
    expect(parseQuantityField(text, unit)).toEqual({ errorCode: 'ambiguous' });
  });

  it.each(['some', '1/0', '3-2', '-1', '1e3', '2 cups', '1..5'])('reports "%s" as invalid', (text) => {
    expect(parseQuantityField(text, '')).toEqual({ errorCode: 'invalid' });
  });

  it.each(['0', '2000000'])('reports "%s" as out of range', (text) => {
    expect(parseQuantityField(text, '')).toEqual({ errorCode: 'outOfRange' });
  });

  it('reads back the quantity that formatQuantityField wrote', async () => {
    const quantities = fc.oneof(
      fc.double({ min: 0.0001, max: 1_000_000, noNaN: true }),
      fc.integer({ min: 1, max: 99_999 }).map((value) => value / 1000),
      fc.integer({ min: 1, max: 999 }).map((value) => value / 24),
    );
    await fc.assert(
      fc.property(quantities, fc.constantFrom('', 'g', 'kg'), (quantity, unit) => {
        const range = { quantity, quantityMax: null };
        expect(parseQuantityField(formatQuantityField(range), unit)).toEqual({
          range: { quantity: expect.closeTo(quantity, 5), quantityMax: null },
        });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
