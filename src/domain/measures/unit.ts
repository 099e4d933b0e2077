import mapValues from 'lodash/mapValues';

/** Where a recipe was written, which decides the size of its pint, its cup and its tablespoon. */
export type Region = 'us' | 'uk' | 'au';

interface UnitDefinition {
  /** A `container` is sold in many sizes. A `portion` is a part of a food, or an amount judged by eye. */
  readonly kind: 'mass' | 'volume' | 'length' | 'container' | 'portion';
  /** Grams, millilitres or centimetres in one unit; 1 for a container or a portion. */
  readonly baseAmount: number;
  /** Null for a unit that every system uses, such as a spoon. */
  readonly system: 'metric' | 'us' | 'imperial' | null;
  /** True for a unit that is an amount without a number, as in "pinch of salt". */
  readonly isStandalone?: boolean;
  /** True for a unit that means "to taste" without a number, and is then not scaled. */
  readonly isSeasoning?: boolean;
}

const CONTAINER: UnitDefinition = { kind: 'container', baseAmount: 1, system: null };
const PORTION: UnitDefinition = { kind: 'portion', baseAmount: 1, system: null };
const STANDALONE_PORTION: UnitDefinition = { ...PORTION, isStandalone: true };
const SEASONING: UnitDefinition = { ...STANDALONE_PORTION, isSeasoning: true };

const UNIT_DEFINITIONS = {
  mg: { kind: 'mass', baseAmount: 0.001, system: 'metric' },
  g: { kind: 'mass', baseAmount: 1, system: 'metric' },
  dag: { kind: 'mass', baseAmount: 10, system: 'metric' },
  hg: { kind: 'mass', baseAmount: 100, system: 'metric' },
  'metric pound': { kind: 'mass', baseAmount: 500, system: 'metric' },
  kg: { kind: 'mass', baseAmount: 1000, system: 'metric' },
  oz: { kind: 'mass', baseAmount: 28.35, system: 'us' },
  lb: { kind: 'mass', baseAmount: 453.6, system: 'us' },

  ml: { kind: 'volume', baseAmount: 1, system: 'metric' },
  cl: { kind: 'volume', baseAmount: 10, system: 'metric' },
  dl: { kind: 'volume', baseAmount: 100, system: 'metric' },
  l: { kind: 'volume', baseAmount: 1000, system: 'metric' },
  krm: { kind: 'volume', baseAmount: 1, system: null },
  tsp: { kind: 'volume', baseAmount: 5, system: null },
  dsp: { kind: 'volume', baseAmount: 10, system: null },
  tbsp: { kind: 'volume', baseAmount: 15, system: null },
  'fl oz': { kind: 'volume', baseAmount: 30, system: 'us' },
  cup: { kind: 'volume', baseAmount: 240, system: 'us' },
  pint: { kind: 'volume', baseAmount: 480, system: 'us' },
  quart: { kind: 'volume', baseAmount: 960, system: 'us' },
  gallon: { kind: 'volume', baseAmount: 3840, system: 'us' },

  mm: { kind: 'length', baseAmount: 0.1, system: 'metric' },
  cm: { kind: 'length', baseAmount: 1, system: 'metric' },
  inch: { kind: 'length', baseAmount: 2.54, system: 'us' },

  bag: CONTAINER,
  bar: CONTAINER,
  basket: CONTAINER,
  block: CONTAINER,
  bottle: CONTAINER,
  box: CONTAINER,
  can: CONTAINER,
  carton: CONTAINER,
  container: CONTAINER,
  envelope: CONTAINER,
  jar: CONTAINER,
  loaf: CONTAINER,
  pack: CONTAINER,
  pouch: CONTAINER,
  punnet: CONTAINER,
  sachet: CONTAINER,
  sleeve: CONTAINER,
  tub: CONTAINER,
  tube: CONTAINER,

  ball: PORTION,
  branch: PORTION,
  bulb: PORTION,
  bunch: STANDALONE_PORTION,
  bundle: PORTION,
  chunk: PORTION,
  clove: PORTION,
  cube: PORTION,
  dash: SEASONING,
  dollop: STANDALONE_PORTION,
  drizzle: SEASONING,
  drop: SEASONING,
  ear: PORTION,
  glass: PORTION,
  glug: SEASONING,
  handful: STANDALONE_PORTION,
  head: PORTION,
  jigger: PORTION,
  'knife tip': PORTION,
  knob: STANDALONE_PORTION,
  ladle: PORTION,
  leaf: PORTION,
  link: PORTION,
  mug: PORTION,
  piece: STANDALONE_PORTION,
  pinch: SEASONING,
  pod: PORTION,
  rasher: PORTION,
  rib: PORTION,
  scoop: PORTION,
  sheet: PORTION,
  shot: PORTION,
  slab: PORTION,
  slice: PORTION,
  spear: PORTION,
  splash: SEASONING,
  spoon: PORTION,
  sprig: STANDALONE_PORTION,
  square: PORTION,
  squeeze: SEASONING,
  stalk: PORTION,
  stem: PORTION,
  stick: PORTION,
  strip: PORTION,
  wedge: PORTION,
  wineglass: PORTION,
} as const satisfies Record<string, UnitDefinition>;

export type UnitKey = keyof typeof UNIT_DEFINITIONS;

export interface Unit extends UnitDefinition {
  /** Two spellings denote the same unit when their keys are equal. */
  readonly key: UnitKey;
}

export const UNITS: Readonly<Record<UnitKey, Unit>> = mapValues(UNIT_DEFINITIONS, (definition, key) => ({
  ...definition,
  key: key as UnitKey,
}));

const COMMONWEALTH_UNITS: readonly Unit[] = [
  { ...UNITS.pint, baseAmount: 568, system: 'imperial' },
  { ...UNITS.quart, baseAmount: 1136, system: 'imperial' },
  { ...UNITS.gallon, baseAmount: 4546, system: 'imperial' },
  { ...UNITS['fl oz'], baseAmount: 28.4 },
];

const REGIONAL_UNITS: Readonly<Record<Region, readonly Unit[]>> = {
  us: [],
  uk: COMMONWEALTH_UNITS,
  au: [...COMMONWEALTH_UNITS, { ...UNITS.cup, baseAmount: 250 }, { ...UNITS.tbsp, baseAmount: 20 }],
};

/** Returns `unit` in the size that it has in `region`. Without a region, that is the US size. */
export function getRegionalUnit(unit: Unit, region: Region | null): Unit {
  return REGIONAL_UNITS[region ?? 'us'].find(({ key }) => key === unit.key) ?? unit;
}

export function isWeightOrVolume(unit: Unit | null | undefined): boolean {
  return unit?.kind === 'mass' || unit?.kind === 'volume';
}

export function isCountUnit(unit: Unit | null | undefined): boolean {
  return unit?.kind === 'container' || unit?.kind === 'portion';
}
