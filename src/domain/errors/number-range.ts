export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
