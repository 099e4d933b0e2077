import { computeUnitColumnWidth } from '../column-widths';

it.each([
  [{ width: 390, fontScale: 1 }, 115],
  [{ width: 340, fontScale: 1 }, 89],
  [{ width: 320, fontScale: 1 }, 68],
  [{ width: 390, fontScale: 2 }, 136],
])('in a window of %j makes the unit column %i points wide', (window, expectedWidth) => {
  const rows = ['g', 'teaspoon', 'tablespoons'].map((unit) => ({ unit }));

  expect(computeUnitColumnWidth(rows, window)).toBe(expectedWidth);
});
