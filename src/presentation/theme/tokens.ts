export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { checkbox: 6, control: 12, card: 16, panel: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 52,
  checkbox: 24,
  stepNumber: 28,
  floatingButton: 56,
  tabBar: 56,
  thumbnail: 84,
  /** The widest that a column of text or controls gets on a tablet. */
  contentWidth: 720,
} as const;

export const FONT_SIZES = { body: 15, caption: 13 } as const;

export const ICON_SIZES = { small: 16, medium: 20, large: 24, hero: 36 } as const;

export const COVER_ASPECT_RATIO = 4 / 3;

export const MOTION = {
  pressScale: 0.97,
  sheetInMs: 260,
  sheetOutMs: 220,
  imageFadeMs: 180,
  toastMs: 4000,
  actionToastMs: 8000,
} as const;

export const SHADOWS = {
  card: '0 2px 6px rgba(8, 19, 12, 0.06)',
  floating: '0 4px 12px rgba(8, 19, 12, 0.25)',
} as const;

/** Centres a column and limits its width. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: SIZES.contentWidth, alignSelf: 'center' } as const;

/** The layout of a row in a card. */
export const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.sm,
} as const;
