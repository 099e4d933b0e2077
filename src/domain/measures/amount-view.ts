export const UNIT_SYSTEMS = ['asWritten', 'metric', 'us'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** How the amounts of a recipe are shown. The stored recipe never changes. */
export interface AmountView {
  /** The positive multiplier of every stored quantity. */
  readonly scaleFactor: number;
  readonly unitSystem: UnitSystem;
}
