const COUNT_FORMAT = new Intl.NumberFormat('en-GB');

/** Returns `count` with its noun, such as "1 recipe" or "1,200 recipes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${COUNT_FORMAT.format(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
