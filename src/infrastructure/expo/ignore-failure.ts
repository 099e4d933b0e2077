/** For effects that are optional and that the user cannot repair: they fail without the hardware or an activity. */
export function ignoreFailure(effect: Promise<void>): void {
  effect.catch(() => undefined);
}
