import { getTinScaleFactor, type Tin } from '../tin';

const ROUND_TIN: Tin = { shape: 'round', width: 20, length: 20, unit: 'cm', count: 1 };

it.each<[Tin, number]>([
  [{ ...ROUND_TIN, count: 2 }, 2],
  [{ shape: 'round', width: 8, length: 8, unit: 'inch', count: 1 }, 1],
  [{ shape: 'round', width: 30, length: 30, unit: 'cm', count: 1 }, 2.25],
  [{ shape: 'square', width: 20, length: 20, unit: 'cm', count: 1 }, 1.25],
  [{ shape: 'round', width: 9, length: 9, unit: 'inch', count: 1 }, 1.31],
  [{ shape: 'rectangular', width: 9, length: 13, unit: 'inch', count: 1 }, 2.4],
])('scales a 20 cm round tin to %j by %d', (targetTin, expectedFactor) => {
  expect(getTinScaleFactor(ROUND_TIN, targetTin)).toBe(expectedFactor);
});
