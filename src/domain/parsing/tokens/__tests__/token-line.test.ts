import { createTokenLine } from '../token-line';

describe('TokenLine', () => {
  it('splits at separators without empty runs', () => {
    const line = createTokenLine(', red onion,, dill', 'en');

    const runs = line.split((index) => line.hasAt(index, ','));

    expect(runs.map((run) => run.getText())).toEqual(['red onion', 'dill']);
  });

  it.each([
    ['icing (powdered (fine)) sugar', 'icing sugar'],
    ['rye flour (sifted', 'rye flour'],
    ['lime(s) [ripe]', 'lime(s)'],
  ])('removes the brackets of "%s"', (text, expected) => {
    expect(createTokenLine(text, 'en').removeBrackets().joinTokens()).toBe(expected);
  });
});
