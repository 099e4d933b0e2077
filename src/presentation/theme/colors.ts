const LIGHT_COLORS = {
  background: '#EEF3EC',
  surface: '#FAFCF8',
  text: '#14201A',
  mutedText: '#55665B',
  primary: '#1F6B45',
  onPrimary: '#FFFFFF',
  primaryTint: '#D9EBDD',
  cardOutline: '#DCE3DA',
  inputOutline: '#76877B',
  segmentTrack: '#DCE3DA',
  selectedSegment: '#FAFCF8',
  danger: '#B3261E',
  favourite: '#D6335A',
  warningFill: '#FCF1D3',
  warningText: '#6E4A00',
  /** The primary colour on a `text` fill, as in a toast. */
  inversePrimary: '#6FD39B',
  onCardColor: '#08130C',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0E1712',
  surface: '#1C2921',
  text: '#EEF4EF',
  mutedText: '#9DB0A3',
  primary: '#6FD39B',
  onPrimary: '#08130C',
  primaryTint: '#1F3D2C',
  cardOutline: '#2E3E34',
  inputOutline: '#6F8476',
  segmentTrack: '#27362D',
  selectedSegment: '#44594C',
  danger: '#F6A39C',
  favourite: '#FB7185',
  warningFill: '#332A10',
  warningText: '#F5D98A',
  inversePrimary: '#1F6B45',
  onCardColor: '#08130C',
};

export const COLORS_BY_SCHEME: Readonly<Record<ColorScheme, Colors>> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Tell the dishes of a timeline apart, in both schemes. A dish's name is always beside its colour. */
export const DISH_COLORS = ['#E8833A', '#3D9BD9', '#D9B022', '#B06FD6', '#E05780', '#2BB3A8', '#9A7B5B', '#7FA83A'];

/** Colours that are the same in both schemes. */
export const FIXED_COLORS = {
  scrim: 'rgba(4, 10, 7, 0.6)',
  onScrim: '#FFFFFF',
  viewerBackground: '#000000',
  pattern: 'rgba(255, 255, 255, 0.3)',
} as const;
