import * as fc from 'fast-check';

import { parseDurationField } from '../parse-duration';

describe('parseDurationField', () => {
  it.each([
    ['55', 55],
    [' ~20-25 ', 20],
    ['0', 0],
    ['1:30', 90],
    ['1:30 min', 1.5],
    ['00:45:00', 45],
    ['PT1H30M', 90],
    ['P0DT0H20M', 20],
    ['P30M', 30],
    ['PT1H30', 90],
    ['PT15-20M', 15],
    ['PT1.5H', 90],
    ['20 to 25 minutes', 20],
    ['1 hr 15 min', 75],
    ['1½ hours', 90],
    ['half an hour', 30],
    ['ten minutes', 10],
    ['30 secs', 0.5],
    ['20 Minuten', 20],
    ['15 mins, plus 2 hours chilling', 15],
    ['3 days', 3 * 24 * 60],
  ])('reads "%s" as %d minutes', (text, expectedMinutes) => {
    expect(parseDurationField(text)).toBe(expectedMinutes * 60);
  });

  it.each(['', 'overnight', 'PT', '200°C', '5 cm', '2 minced cloves', '1/0'])('finds no duration in "%s"', (text) => {
    expect(parseDurationField(text)).toBeNull();
  });

  it('returns null or whole seconds for any text', async () => {
    const fragment = fc.constantFrom(...'P|PT|T|H|M|S|D|W|Y|0|1|30|9999|.|,|:|-|/| '.split('|'));
    const isoText = fc.string({ unit: fragment, maxLength: 6 }).map((text) => `P${text}`);
    await fc.assert(
      fc.property(fc.oneof(isoText, fc.string({ unit: fragment }), fc.string({ unit: 'binary' })), (text) => {
        expect(String(parseDurationField(text))).toMatch(/^(?:null|\d+)$/);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
