import * as fc from 'fast-check';

import { findAmountGroups } from '@domain/parsing/tokens/find-amounts';
import { createTokenLine } from '@domain/parsing/tokens/token-line';

import { getAmountRole } from '../amount-role';
import { splitLineAmount } from '../line-amount';
import { splitNote } from '../split-note';

/** Returns how often the readers look at a token of `text`. */
function countTokenReads(text: string): number {
  let readCount = 0;
  const plainLine = createTokenLine(text, 'en');
  const tokens = plainLine.tokens.map(
    (token) =>
      new Proxy(token, {
        get(target, property) {
          readCount++;
          return Reflect.get(target, property);
        },
      }),
  );
  const line = plainLine.withTokens(tokens);
  const fields = { line, nameIndex: 0, hasQuantity: true, mainUnit: null };

  splitNote(splitLineAmount(line).rest);
  for (const group of findAmountGroups(line)) getAmountRole(fields, group);
  return readCount;
}

describe('the ingredient-line reader', () => {
  it('does about twice the work on a line that is twice as long', async () => {
    const word = fc.constantFrom(
      ...'(|)|1|1/2|two|a|g|cups|cm|x|,|:|-|/|or|and|of|plus|large|raw|chopped|juice|eggs'.split('|'),
    );
    await fc.assert(
      fc.property(
        fc.constantFrom('', '2 ', '1 cup milk '),
        fc.array(word, { minLength: 2, maxLength: 4 }),
        (prefix, words) => {
          const countReads = (repeatCount: number) =>
            countTokenReads(prefix + `${words.join(' ')} `.repeat(repeatCount));
          expect(countReads(400)).toBeLessThan(2.3 * countReads(200));
        },
      ),
      {
        seed: 1,
        numRuns: 60,
        examples: [
          ['', ['1', '(']],
          ['2 ', ['eggs', ',']],
        ],
      },
    );
  });
});
