export const CARD_COLORS = {
  tomato: '#E4644F',
  apricot: '#EE9145',
  saffron: '#EFC04A',
  olive: '#A9B552',
  basil: '#5FA66B',
  mint: '#6EC2AE',
  sky: '#6BA9DC',
  blueberry: '#6674C8',
  plum: '#9A6BBF',
  raspberry: '#DE6C98',
  cocoa: '#A0785A',
  slate: '#7D8A93',
} as const;

export type CardColorName = keyof typeof CARD_COLORS;

export const CARD_PATTERNS = ['none', 'dots', 'stripes', 'checks', 'gingham', 'waves'] as const;

export type CardPattern = (typeof CARD_PATTERNS)[number];

export interface CardStyle {
  /** A colour in `#RRGGBB` notation. */
  readonly cardColor: string;
  readonly cardPattern: CardPattern;
}

export const DEFAULT_CARD_STYLE: CardStyle = { cardColor: CARD_COLORS.tomato, cardPattern: 'gingham' };

/** Returns `cardStyle` in the colour that is `offset` entries after its own in the palette, which wraps around. */
export function rotateCardColor(cardStyle: CardStyle, offset: number): CardStyle {
  const colors: readonly string[] = Object.values(CARD_COLORS);
  const index = (colors.indexOf(cardStyle.cardColor) + offset) % colors.length;
  return { ...cardStyle, cardColor: colors[index] ?? cardStyle.cardColor };
}

/** Returns the style of a new recipe. Until the cook has chosen one, the colour varies with `title`. */
export function getNewCardStyle(lastCardStyle: CardStyle | null, title: string): CardStyle {
  return lastCardStyle ?? rotateCardColor(DEFAULT_CARD_STYLE, title.length);
}
