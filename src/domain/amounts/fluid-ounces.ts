import { findUnit } from '@domain/quantities/units';
import { createWordSet } from '@domain/text/word-lists';

import type { Measure } from './convert-measure';

const LIQUIDS = createWordSet(`
  water milk buttermilk broth stock juice vinegar wine beer ale lager stout cider champagne prosecco sherry port sake
  vermouth gin vodka rum tequila mezcal whisky whiskey bourbon scotch brandy cognac liqueur campari cointreau
  tonic seltzer cola lemonade
`);

function isLiquid(productName: string): boolean {
  const words = productName.toLowerCase().trim().split(' ');
  return LIQUIDS.has(words.at(-1) ?? '') && !/^(?:condensed|dried|dry|powdered)$/.test(words.at(-2) ?? '');
}

/**
 * Returns the equivalent `measures` with ounces read as fluid ounces if `productName` is a liquid, as in "2 oz gin".
 * In "8 oz (225 g) water" the other measure shows that the liquid is weighed.
 */
export function resolveFluidOunces<T extends Measure>(measures: readonly T[], productName: string): readonly T[] {
  const [weight, otherWeight] = measures.filter(({ unitDefinition }) => unitDefinition.dimension === 'mass');
  if (weight?.unitDefinition.key !== 'oz' || otherWeight !== undefined || !isLiquid(productName)) return measures;
  const unitDefinition = findUnit('fl oz') ?? weight.unitDefinition;
  return measures.map((measure) => (measure === weight ? { ...measure, unitDefinition } : measure));
}
