import { CARD_COLORS } from '@domain/recipes/card-style';

import { COLORS_BY_SCHEME } from '../colors';

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'primaryTint'],
  ['text', 'selectedSegment'],
  ['mutedText', 'segmentTrack'],
  ['mutedText', 'background'],
  ['mutedText', 'surface'],
  ['mutedText', 'primaryTint'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['primary', 'primaryTint'],
  ['danger', 'background'],
  ['danger', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['warningText', 'warningFill'],
  ['inversePrimary', 'text'],
] as const;

const GRAPHIC_PAIRS = [
  ['inputOutline', 'background'],
  ['inputOutline', 'surface'],
  ['favourite', 'surface'],
] as const;

it('computes a contrast ratio of 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('makes the selected segment lighter than its track', () => {
    expect(getLuminance(colors.selectedSegment)).toBeGreaterThan(getLuminance(colors.segmentTrack));
  });

  it.each(GRAPHIC_PAIRS)('gives a %s graphic on %s a contrast of 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });

  it.each(Object.entries(CARD_COLORS))('gives the check mark on %s a contrast of 3', (_name, cardColor) => {
    expect(getContrastRatio(colors.onCardColor, cardColor)).toBeGreaterThanOrEqual(3);
  });
});
