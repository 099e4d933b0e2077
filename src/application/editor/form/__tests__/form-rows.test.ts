import { parseTimerSeconds, parseWholeNumber } from '../form-rows';

describe('parseWholeNumber', () => {
  it.each([
    [' 12 ', 12],
    ['１２', 12],
    ['0', 0],
    [' ', null],
    ['1.5', NaN],
    ['-1', NaN],
    ['1e3', NaN],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseWholeNumber(text)).toBe(expected);
  });
});

describe('parseTimerSeconds', () => {
  it.each([
    ['2', '05', 125],
    ['2', '', 120],
    ['', '90', 90],
    ['', '', null],
    ['two', '5', NaN],
  ])('reads "%s" minutes and "%s" seconds as %s', (minutes, seconds, expected) => {
    expect(parseTimerSeconds({ minutes, seconds })).toBe(expected);
  });
});
