/** Returns whether `error` is an Expo module's error with one of `codes`. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && codes.some((code) => code === error.code);
}
