import { computeColumnLayout, getUnitColumnLength, getUnitFieldWidth } from '../column-layout';

it.each([
  [['g', 'tsp'], 6],
  [['g', 'teaspoon'], 8],
  [['teaspoon', 'heaped tablespoons'], 8],
])('sizes the column of the units %j for %i characters', (units, expectedLength) => {
  expect(getUnitColumnLength(units)).toBe(expectedLength);
});

it.each([
  [390, 1, { isStacked: false, fontSize: 15 }],
  [320, 1, { isStacked: false, fontSize: 13 }],
  [390, 1.3, { isStacked: false, fontSize: 13 }],
  [390, 2, { isStacked: true, fontSize: 15 }],
  [820, 2, { isStacked: false, fontSize: 15 }],
])('at %i points and a font scale of %d has the layout %j', (windowWidth, fontScale, expectedLayout) => {
  expect(computeColumnLayout(6, windowWidth, fontScale)).toMatchObject(expectedLayout);
});

it.each([
  ['200', 110],
  ['200–250', 44],
])('beside the quantity %s makes the unit at least %i points wide', (quantityText, expectedWidth) => {
  expect(getUnitFieldWidth(computeColumnLayout(11, 390, 1), quantityText)).toBe(expectedWidth);
});

it('fits "tablespoons" and a name in the 236 points that a window of 320 leaves', () => {
  const { amountWidth, nameWidth } = computeColumnLayout('tablespoons'.length, 320, 1);

  expect(amountWidth + nameWidth).toBeLessThanOrEqual(236);
});
