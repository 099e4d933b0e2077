import { getItemKey } from '../item-key';

describe('getItemKey', () => {
  it.each([
    ['olive', 'olives'],
    ['cheese', 'cheeses'],
    ['pie', 'pies'],
    ['loaf', 'loaves'],
    ['quiche', 'quiches'],
    ['mousse', 'mousses'],
    ['avocado', 'avocadoes'],
    ['Jalapeño', ' jalapenos '],
    ['self-raising flour', 'self raising flour'],
  ])('gives "%s" and "%s" one key', (firstName, secondName) => {
    expect(getItemKey(firstName)).toBe(getItemKey(secondName));
  });

  it.each([
    ['cookies', 'cookie'],
    ['berries', 'berry'],
    ['chillies', 'chilli'],
    ['roes', 'roe'],
    ['heroes', 'hero'],
    ['molasses', 'molasses'],
    ['hummus', 'hummus'],
  ])('gives "%s" the stored key "%s"', (name, expected) => {
    expect(getItemKey(name)).toBe(expected);
  });

  it.each([
    ['pasta', 'paste'],
    ['peas', 'pears'],
    ['bass', 'base'],
    ['豆腐', '豆'],
  ])('keeps "%s" and "%s" apart', (firstName, secondName) => {
    expect(getItemKey(firstName)).not.toBe(getItemKey(secondName));
  });
});
